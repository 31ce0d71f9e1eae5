import Constants from 'expo-constants';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { type LatLng, Marker } from 'react-native-maps';
import type { MapAdapter, MapPin, PinMapProps } from '@/adapters/map';
import { RatingPin } from '@/components/booking/RatingPin';
import { colors, fonts } from '@/theme';

const CLUSTER_RADIUS = 56;

interface PinMarkerProps {
  pin: MapPin;
  isSelected: boolean;
  onPress: () => void;
  /** `ClusteredMapView` reads `coordinate` and `cluster` from its direct children. */
  coordinate: LatLng;
  cluster: boolean;
}

/** Android rasterises a marker's view and can clip it, so it gets the platform's own pin. */
function PinMarker({ pin, isSelected, onPress, coordinate }: PinMarkerProps) {
  return (
    <Marker
      coordinate={coordinate}
      accessibilityLabel={pin.accessibilityLabel}
      onPress={onPress}
      pinColor={isSelected ? colors.danger : colors.accent}
      tracksViewChanges={false}
      zIndex={isSelected ? 1 : 0}
    >
      {Platform.OS === 'ios' ? <RatingPin label={pin.label} isSelected={isSelected} /> : null}
    </Marker>
  );
}

function PinMap({ initialRegion, pins, selectedPinId, onSelectPin, bottomPadding }: PinMapProps) {
  // Android throws on padding that is set before its map has loaded.
  const [canSetPadding, setCanSetPadding] = useState(Platform.OS === 'ios');
  return (
    <ClusteredMapView
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      onMapReady={() => setCanSetPadding(true)}
      mapPadding={canSetPadding ? { top: 0, left: 0, right: 0, bottom: bottomPadding } : undefined}
      radius={CLUSTER_RADIUS}
      clusterColor={colors.accent}
      clusterTextColor={colors.onDark}
      clusterFontFamily={fonts.semibold}
      spiderLineColor={colors.outline}
      animationEnabled={false}
      userInterfaceStyle="light"
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
    >
      {pins.map((pin) => {
        const isSelected = pin.id === selectedPinId;
        return (
          <PinMarker
            // A marker that does not track view changes redraws only when it is mounted again.
            key={`${pin.id} ${isSelected}`}
            pin={pin}
            isSelected={isSelected}
            onPress={() => onSelectPin(pin.id)}
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            cluster={!isSelected}
          />
        );
      })}
    </ClusteredMapView>
  );
}

export const deviceMap: MapAdapter = {
  // Google Maps crashes on mount without an API key. Apple Maps needs none.
  get isAvailable() {
    return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
  },
  PinMap,
};
