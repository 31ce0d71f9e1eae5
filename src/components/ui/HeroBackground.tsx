import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { heroGradient } from '@/theme';

/** Fills its parent with the navy gradient. The parent clips it with `overflow: 'hidden'`. */
export function HeroBackground() {
  return (
    <LinearGradient
      colors={heroGradient}
      locations={[0, 0.45, 1]}
      start={{ x: 1, y: 0 }}
      end={{ x: 0.1, y: 0.9 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
