import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

export function FactRow({ label, value, note }: { label: string; value: string; note?: string }) {
  return (
    <Row accessible gap="md" style={styles.row}>
      <Text variant="small" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Column isFlexible>
        <Text variant="smallStrong">{value}</Text>
        {note && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, alignItems: 'flex-start' },
  label: { width: '40%' },
});
