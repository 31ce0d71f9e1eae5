import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { colors, spacing } from '@/theme';
import { Card } from './Card';
import { CheckCircle } from './CheckCircle';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface OptionCardProps {
  title: string;
  description?: string;
  icon?: Icon;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({
  title,
  description,
  icon,
  leading,
  role = 'radio',
  isSelected,
  onPress,
}: OptionCardProps) {
  const { haptics } = useAdapters();
  return (
    <Card
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={[styles.card, isSelected && styles.selected]}
    >
      {leading ?? (icon && <IconTile icon={icon} tone={isSelected ? 'onTint' : 'accent'} />)}
      <Column isFlexible>
        <Text variant="cardTitle">{title}</Text>
        {description && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
      <CheckCircle isChecked={isSelected} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
});
