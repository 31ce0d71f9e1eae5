import type { TFunction } from 'i18next';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { formatGroup } from '@/components/products/formatGroup';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme';

type Fit = Schemas['FitSummary'];

const MATCH = { color: 'success', icon: CheckCircleIcon } as const;
const WARNING = { color: 'warning', icon: WarningIcon } as const;
const MISMATCH = { color: 'textSecondary', icon: MinusCircleIcon } as const;

/** The gravest reason against the product, or else the match. */
function describeVerdict(t: TFunction, { mismatchReasons, conflicts, skinType }: Fit) {
  const [conflict] = conflicts;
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
  if (reason) return { ...MISMATCH, label: t(`products.card.${reason}`) };
  const isMatch = skinType !== null && mismatchReasons.length === 0;
  return isMatch ? { ...MATCH, label: t('products.card.match') } : undefined;
}

export function FitLabel({ fit }: { fit: Fit }) {
  const { t } = useTranslation();
  const verdict = describeVerdict(t, fit);
  if (!verdict) return null;
  return (
    <Row gap="xs" style={styles.row}>
      <View style={styles.icon}>
        <verdict.icon size={15} weight="fill" color={colors[verdict.color]} />
      </View>
      <Text variant="captionStrong" color={verdict.color} style={styles.label}>
        {verdict.label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  icon: { paddingTop: 1 },
  label: { flexShrink: 1 },
});
