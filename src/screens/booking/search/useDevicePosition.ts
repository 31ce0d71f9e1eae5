import { useQuery } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import * as Location from 'expo-location';

type DevicePosition =
  | { status: 'found'; coordinates: { lat: number; lng: number } }
  | { status: 'denied' | 'unavailable' };

const MAX_POSITION_AGE_MS = minutesToMilliseconds(10);

/** Three decimals are about 100 m, which is enough precision for the search. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

async function findDevicePosition(): Promise<DevicePosition> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    const [lat, lng] = [roundCoordinate(coords.latitude), roundCoordinate(coords.longitude)];
    return { status: 'found', coordinates: { lat, lng } };
  } catch {
    // Location services are off, or there is no signal.
    return { status: 'unavailable' };
  }
}

export type DevicePositionQuery = ReturnType<typeof useDevicePosition>;

/** Requests the permission on mount, and again only on `refetch`. The result stays in memory. */
export function useDevicePosition() {
  return useQuery({
    queryKey: ['devicePosition'],
    queryFn: findDevicePosition,
    staleTime: 'static',
    gcTime: 0,
  });
}
