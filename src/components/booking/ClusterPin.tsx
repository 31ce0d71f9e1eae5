import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { colors, radii, sizes } from '@/theme';

export function ClusterPin({ count }: { count: number }) {
  return (
    // Flattened, the count would be laid out after Android has rasterised the marker.
    <View collapsable={false} style={styles.pin}>
      <Text variant="smallStrong" color="onDark" maxFontSizeMultiplier={1}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.accentSoft,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
