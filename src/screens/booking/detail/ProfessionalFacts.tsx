import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Professional } from '@/api/professionals';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/formatting/numbers';
import { colors, spacing } from '@/theme';
import { formatDistance } from '../formatDistance';

interface ProfessionalFactsProps {
  professional: Professional;
  distanceKm: number | undefined;
}

export function ProfessionalFacts({ professional, distanceKm }: ProfessionalFactsProps) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount } = professional;
  const facts: { value: string; label: string }[] = [
    {
      value: ratingAvg === null ? '–' : formatNumber(ratingAvg, 1),
      label: t('booking.detail.averageRating'),
    },
    {
      value: formatNumber(ratingCount),
      label: t('booking.detail.reviewCount', { count: ratingCount }),
    },
  ];
  if (distanceKm !== undefined) {
    facts.push({ value: formatDistance(distanceKm), label: t('booking.detail.distance') });
  }
  return (
    <Card style={styles.card}>
      <Row>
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
      <Row gap="xs" style={styles.address}>
        <MapPinIcon size={16} color={colors.accent} />
        <Text variant="small" style={styles.addressText}>
          {`${professional.addressArea} · ${professional.city}`}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingHorizontal: spacing.md, gap: spacing.md },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  address: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    justifyContent: 'center',
  },
  addressText: { flexShrink: 1 },
});
