import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '@/components/List';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

/** A card of rows under a small title. */
export function SettingsGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="sm">
      <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginLeft: spacing.xs },
});
