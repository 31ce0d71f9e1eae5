import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { colors, spacing } from '@/theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card whose children are separated by dividers. */
export function ListCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListRowProps {
  title: string;
  description?: string;
  icon?: Icon;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the caret of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading ??
        (icon && <IconTile icon={icon} size={40} tone={isDestructive ? 'danger' : 'accent'} />)}
      <Column isFlexible>
        <Text variant="cardTitle" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {description && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <CaretRightIcon size={16} color={colors.outline} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  divider: { height: 1 },
  row: {
    minHeight: 56,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
