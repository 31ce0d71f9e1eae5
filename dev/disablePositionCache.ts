/** In a browser, expo-location accepts a cached position of any age. A phone reads a new one. */
export function disablePositionCache(): void {
  const { geolocation } = navigator;
  const getCurrentPosition = geolocation.getCurrentPosition.bind(geolocation);
  geolocation.getCurrentPosition = (onPosition, onError, options) =>
    getCurrentPosition(onPosition, onError, { ...options, maximumAge: 0 });
}
