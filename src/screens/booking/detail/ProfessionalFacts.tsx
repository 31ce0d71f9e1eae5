import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Professional } from '@/api/professionals';
import { Card } from '@/components/ui/Card';
import { CompactArea } from '@/components/ui/CompactArea';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatList } from '@/formatting/lists';
import { formatNumber } from '@/formatting/numbers';
import { formatFee } from '@/formatting/practice';
import { useSearchPreferences } from '@/store/searchPreferences';
import { colors, spacing } from '@/theme';
import { describeOriginCity, type Distance, formatDistance } from '../formatDistance';
import { sortHealthPlans } from '../sortHealthPlans';

interface ProfessionalFactsProps {
  professional: Professional;
  distance: Distance | undefined;
}

/** The rating, the fee, the distance and the health plans, as far as they are known. */
export function ProfessionalFacts({ professional, distance }: ProfessionalFactsProps) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, feeCents, healthPlans } = professional;
  const chosenPlan = useSearchPreferences(({ healthPlan }) => healthPlan);
  const facts = [
    {
      value: ratingAvg === null ? t('booking.search.unrated') : formatNumber(ratingAvg, 1),
      label: t('booking.detail.reviewCount', { count: ratingCount }),
    },
    feeCents !== null && { value: formatFee(feeCents), label: t('booking.detail.fee') },
    distance !== undefined && {
      value: formatDistance(distance.distanceKm),
      label: distance.originCity
        ? describeOriginCity(t, distance.originCity)
        : t('booking.detail.fromYou'),
    },
  ].filter((fact) => fact !== false);

  return (
    <Card style={styles.card}>
      <CompactArea>
        <Row style={styles.facts}>
          {facts.map(({ value, label }, index) => (
            <Column key={label} accessible isFlexible style={index > 0 && styles.divided}>
              <Text variant="section" isCentered>
                {value}
              </Text>
              <Text variant="caption" color="textSecondary" isCentered>
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      </CompactArea>
      {healthPlans.length > 0 && (
        <Row gap="sm" style={styles.healthPlans}>
          <FirstAidIcon size={18} weight="duotone" color={colors.success} />
          <Text variant="small" style={styles.healthPlansText}>
            {t('booking.detail.accepts', {
              plans: formatList(t, sortHealthPlans(healthPlans, chosenPlan)),
            })}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingHorizontal: spacing.sm, gap: spacing.md },
  facts: { alignItems: 'stretch' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  healthPlans: {
    marginHorizontal: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  healthPlansText: { flex: 1 },
});
