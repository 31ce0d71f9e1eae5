import { StyleSheet, View } from 'react-native';
import { colors, getFacePalette, radii } from '@/theme';

export function ToneSwatch({ tone, size }: { tone: number; size: number }) {
  const style = { width: size, height: size, backgroundColor: getFacePalette(tone).skin };
  return <View style={[styles.swatch, style]} />;
}

const styles = StyleSheet.create({
  swatch: { borderRadius: radii.pill, borderWidth: 1, borderColor: colors.borderStrong },
});
