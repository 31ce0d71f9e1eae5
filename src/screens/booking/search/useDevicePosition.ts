import { useQuery } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import * as Location from 'expo-location';
import { useRefreshOnReturn } from '@/hooks/useRefreshOnReturn';
import { type Coordinates, getDistanceKm } from './coordinates';

type DevicePosition =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

const MAX_POSITION_AGE_MS = minutesToMilliseconds(2);

// Android's dialog for turning location on pauses the app, so closing it would start another read.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };

/** A shorter move keeps the previous position, because a new one restarts the search. */
const MIN_MOVE_KM = 0.5;

/** Three decimals are about 100 m, which is enough precision for the search. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

/** Only the first call, without `previous`, shows the system's prompt or accepts a cached position. */
async function findDevicePosition(previous: DevicePosition | undefined): Promise<DevicePosition> {
  try {
    const { granted } = previous
      ? await Location.getForegroundPermissionsAsync()
      : await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const cached =
      !previous && (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS }));
    const { coords } = cached || (await Location.getCurrentPositionAsync(POSITION_OPTIONS));
    const coordinates = {
      lat: roundCoordinate(coords.latitude),
      lng: roundCoordinate(coords.longitude),
    };
    const isSamePosition =
      previous?.status === 'found' &&
      getDistanceKm(previous.coordinates, coordinates) < MIN_MOVE_KM;
    return isSamePosition ? previous : { status: 'found', coordinates };
  } catch {
    // Location services are off, or there is no signal.
    return { status: 'unavailable' };
  }
}

export type DevicePositionState = ReturnType<typeof useDevicePosition>;

/** While `isNeeded`, reads the position on mount and on each return to the screen or the app. */
export function useDevicePosition(isNeeded: boolean) {
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['devicePosition'],
    queryFn: ({ client, queryKey }) => findDevicePosition(client.getQueryData(queryKey)),
    enabled: isNeeded,
    staleTime: 0,
    gcTime: 0,
  });
  useRefreshOnReturn(isNeeded ? refetch : undefined);

  /** Shows the system's prompt again, if it may still appear, or Android's dialog for turning location on. */
  async function requestPosition() {
    if (data?.status === 'denied') await Location.requestForegroundPermissionsAsync();
    if (data?.status === 'unavailable') {
      // It rejects when the user declines.
      await Location.enableNetworkProviderAsync().catch(() => undefined);
    }
    return (await refetch()).data?.status;
  }

  const coordinates = data?.status === 'found' ? data.coordinates : undefined;
  return { coordinates, isFetching, requestPosition };
}
