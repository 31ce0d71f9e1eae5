import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { registerFooter } from '@/store/toast';

/** The state of a screen's footer height. Toasts stay above it while the screen is focused. */
export function useFooterHeight(hasFooter: boolean) {
  const navigation = use(NavigationContext);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!hasFooter || !navigation) return;
    let releaseFooter = navigation.isFocused() ? registerFooter(height) : undefined;
    const removeListeners = [
      navigation.addListener('focus', () => (releaseFooter = registerFooter(height))),
      navigation.addListener('blur', () => releaseFooter?.()),
    ];
    return () => {
      removeListeners.forEach((removeListener) => removeListener());
      releaseFooter?.();
    };
  }, [navigation, hasFooter, height]);

  return [height, setHeight] as const;
}
