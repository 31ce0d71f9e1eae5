import type { Icon } from 'phosphor-react-native';
import { Switch } from 'react-native-paper';
import { ListRow } from '@/components/ui/List';
import { colors } from '@/theme';

interface SwitchRowProps {
  icon: Icon;
  title: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          color={colors.accent}
          value={value}
          onValueChange={onChange}
        />
      }
    />
  );
}
