import { expect, it, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { MapPin } from '@/adapters/map';
import { deviceMap } from './map';

// Only the native views are mocked, so the real clustering library runs.
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual<typeof import('react-native')>('react-native');
  // The native maps announce a marker by its title.
  const Marker = ({ title, ...props }) => <View aria-label={title} {...props} />;
  const MapView = (props) => <View aria-label="map" {...props} />;
  return { __esModule: true, default: MapView, Marker };
});
jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const REGION = { latitude: -8.05, longitude: -34.9, latitudeDelta: 0.2, longitudeDelta: 0.2 };

function createPin(id: string, lat: number): MapPin {
  return { id, lat, lng: -34.9, isShared: false, label: '4,9', accessibilityLabel: id };
}

function renderMap(selectedPinId?: string, onRegionChange = jest.fn()) {
  const onSelectPin = jest.fn();
  const pins = [
    createPin('a', -8.05),
    createPin('b', -8.0501),
    createPin('c', -8.0502),
    createPin('far', -8.14),
  ];
  render(
    <deviceMap.PinMap
      initialRegion={REGION}
      pins={pins}
      selectedPinId={selectedPinId}
      onSelectPin={onSelectPin}
      onRegionChange={onRegionChange}
      bottomPadding={0}
    />,
  );
  return onSelectPin;
}

it.each([true, false])(
  'with hasGoogleMapsApiKey %s, is available unless Android lacks the key',
  (hasKey) => {
    Object.assign(Constants.expoConfig?.extra ?? {}, { hasGoogleMapsApiKey: hasKey });

    expect(deviceMap.isAvailable).toBe(hasKey || Platform.OS === 'ios');
  },
);

it('in Expo Go, is available on iOS only', () => {
  Object.assign(Constants.expoConfig?.extra ?? {}, { hasGoogleMapsApiKey: true });
  jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);

  expect(deviceMap.isAvailable).toBe(Platform.OS === 'ios');
});

it('groups neighbouring pins into a cluster that shows their count', () => {
  renderMap();

  expect(screen.getByLabelText(/^3 endereços/)).toHaveTextContent('3');
  expect(screen.queryByLabelText('a')).toBeNull();
});

it('keeps the selected pin out of its cluster', () => {
  renderMap('a');

  expect(screen.getByLabelText('a')).toBeTruthy();
  expect(screen.getByText('2')).toBeTruthy();
});

it('reports the pin that the user presses', () => {
  const onSelectPin = renderMap();

  fireEvent.press(screen.getByLabelText('far'));

  expect(onSelectPin).toHaveBeenCalledWith('far');
});

it('draws the rating in the pin on iOS only', () => {
  renderMap();

  expect(screen.queryAllByText('4,9')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

it('reports a region only after the user has touched the map', () => {
  const onRegionChange = jest.fn();
  renderMap(undefined, onRegionChange);
  const movedRegion = { ...REGION, latitude: -8.1 };

  fireEvent(screen.getByLabelText('map'), 'regionChangeComplete', REGION, {});
  fireEvent(screen.getByLabelText('map'), 'touchStart');
  fireEvent(screen.getByLabelText('map'), 'regionChangeComplete', movedRegion, {});

  expect(onRegionChange.mock.calls).toEqual([[movedRegion]]);
});
