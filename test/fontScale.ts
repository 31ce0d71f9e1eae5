import { Dimensions } from 'react-native';

/** Sets the system font scale that later renders read. */
export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
