import type { Icon } from 'phosphor-react-native';
import { StyleSheet } from 'react-native';
import { LineBox } from '@/components/ui/LineBox';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { type ColorName, colors } from '@/theme';

interface IconLineProps {
  icon: Icon;
  color?: ColorName;
  text: string;
}

export function IconLine({ icon: LineIcon, color = 'accent', text }: IconLineProps) {
  return (
    <Row gap="sm" style={styles.line}>
      <LineBox variant="small">
        <LineIcon size={18} color={colors[color]} />
      </LineBox>
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, text: { flex: 1 } });
