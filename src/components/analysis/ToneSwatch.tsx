import { StyleSheet, View } from 'react-native';
import { colors, radii, skinToneColors } from '@/theme';

export function ToneSwatch({ tone, size }: { tone: number; size: number }) {
  const style = { width: size, height: size, backgroundColor: skinToneColors[tone - 1] };
  return <View style={[styles.swatch, style]} />;
}

const styles = StyleSheet.create({
  swatch: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.borderStrong },
});
