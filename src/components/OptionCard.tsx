import type { Icon } from 'phosphor-react-native';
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
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({
  title,
  description,
  icon,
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
      {icon && <IconTile icon={icon} />}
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
