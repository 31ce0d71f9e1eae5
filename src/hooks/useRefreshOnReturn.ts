import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** Calls `refreshData` when the user returns to the screen, which stays mounted while it is covered. */
export function useRefreshOnReturn(refreshData: (() => unknown) | undefined): void {
  const navigation = use(NavigationContext);
  const onReturn = useEffectEvent(() => void refreshData?.());

  useEffect(() => {
    let hasLeft = false;
    const removeListeners = [
      navigation?.addListener('blur', () => (hasLeft = true)),
      navigation?.addListener('focus', () => hasLeft && onReturn()),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener?.());
  }, [navigation]);
}
