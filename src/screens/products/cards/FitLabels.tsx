import type { TFunction } from 'i18next';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { formatGroup } from '@/components/products/formatGroup';
import { LineBox } from '@/components/ui/LineBox';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, CONTROL_MAX_FONT_SCALE, radii, spacing } from '@/theme';

type Fit = Schemas['FitSummary'];

const WARNING = { color: 'warning', icon: WarningIcon } as const;
const MISMATCH = { color: 'textSecondary', icon: MinusCircleIcon } as const;

interface MatchBadgeProps {
  fit: Fit;
  /** Named in preference to the user's other concerns. */
  concern?: Schemas['ConcernKey'];
}

/** Overlaps the bottom edge of the image before it. Renders nothing unless the product fits. */
export function MatchBadge({ fit, concern = fit.matchedConcerns[0] }: MatchBadgeProps) {
  const { t } = useTranslation();
  if (fit.skinType === null || fit.mismatchReasons.length > 0) return null;
  const label = concern ? t(`products.card.concern.${concern}`) : t('products.card.match');
  return (
    <Row gap="xs" style={styles.badge}>
      <CheckCircleIcon size={15} weight="fill" color={colors.success} />
      <Text
        variant="captionStrong"
        color="success"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

function describeMismatch(t: TFunction, { mismatchReasons, conflicts: [conflict] }: Fit) {
  if (conflict) {
    const group = formatGroup(t, conflict.group);
    return { ...WARNING, label: t('products.card.contains', { group }) };
  }
  if (mismatchReasons.includes('no_ingredient_list')) {
    return { ...WARNING, label: t('products.card.no_ingredient_list') };
  }
  const reason = (['skin_type', 'tone', 'budget'] as const).find((candidate) =>
    mismatchReasons.includes(candidate),
  );
  return reason && { ...MISMATCH, label: t(`products.card.${reason}`) };
}

/** The gravest reason against the product, if there is one. */
export function MismatchLabel({ fit }: { fit: Fit }) {
  const { t } = useTranslation();
  const mismatch = describeMismatch(t, fit);
  if (!mismatch) return null;
  return (
    <Row gap="xs" style={styles.mismatch}>
      <LineBox variant="captionStrong">
        <mismatch.icon size={15} weight="fill" color={colors[mismatch.color]} />
      </LineBox>
      <Text variant="captionStrong" color={mismatch.color} style={styles.label}>
        {mismatch.label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -spacing.xl,
    marginBottom: -spacing.xs,
    paddingVertical: 3,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.successTint,
  },
  mismatch: { alignItems: 'flex-start' },
  label: { flexShrink: 1 },
});
