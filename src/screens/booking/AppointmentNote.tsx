import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/theme';

export function AppointmentNote({ note }: { note: string | null }) {
  if (note === null) return null;
  return (
    <Text variant="small" color="textSecondary" style={styles.note}>
      {note}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.accentSoft },
});
