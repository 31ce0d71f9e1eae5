import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

export function FactRow({ label, value, note }: { label: string; value: string; note?: string }) {
  const isStacked = useIsLargeText();
  return (
    <Column accessible style={[styles.fact, !isStacked && styles.row]}>
      <Text variant="small" color="textSecondary" style={!isStacked && styles.label}>
        {label}
      </Text>
      <Column isFlexible={!isStacked}>
        <Text variant="smallStrong">{value}</Text>
        {note && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { width: '40%' },
});
