import { useNavigationState, useRoute } from '@react-navigation/native';

/** Whether the screen is the bottom of its stack, and so has none to go back to. */
export function useIsFirstScreen(): boolean {
  const { key } = useRoute();
  return useNavigationState((state) => state.routes[0]?.key === key);
}
