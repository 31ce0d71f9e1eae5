import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors, type Tone, tones } from '@/theme';

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

/** A decoration beside a text. It is omitted with large text, which needs the width. */
export function IconTile({ icon: TileIcon, tone = 'accent', size = 44 }: IconTileProps) {
  if (useIsLargeText()) return null;
  const { color, background } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.36 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <TileIcon
        size={size / 2}
        weight="duotone"
        color={colors[color]}
        duotoneColor={colors[color]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
