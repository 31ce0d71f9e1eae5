import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { ListCard } from './List';
import { Column } from './Stack';
import { Text } from './Text';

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
