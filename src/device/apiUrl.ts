import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 3000;

/** `EXPO_PUBLIC_API_URL`, or in development the API on the computer that runs Metro. */
export function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;

  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('A release build requires EXPO_PUBLIC_API_URL.');
  return `http://${metroAddress.replace(/:\d+$/, '')}:${DEVELOPMENT_API_PORT}`;
}
