import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { type LatLng, Marker } from 'react-native-maps';
import type { MapAdapter, MapPin, PinMapProps } from '@/adapters/map';
import { ClusterPin } from '@/components/booking/ClusterPin';
import { RatingPin } from '@/components/booking/RatingPin';
import { colors } from '@/theme';

const CLUSTER_RADIUS = 56;

/** Above this zoom, pins that are 30 m apart no longer overlap, and nearer ones are one pin. */
const MAX_CLUSTER_ZOOM = 17;

// The library passes `accessibilityLabel` to no native marker. Both maps announce a marker's `title`.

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
      title={pin.accessibilityLabel}
      onPress={onPress}
      pinColor={isSelected ? colors.danger : colors.accent}
      tracksViewChanges={false}
      zIndex={isSelected ? 1 : 0}
    >
      {Platform.OS === 'ios' ? <RatingPin pin={pin} isSelected={isSelected} /> : null}
    </Marker>
  );
}

interface Cluster {
  id: number;
  geometry: { coordinates: [longitude: number, latitude: number] };
  properties: { point_count: number };
  onPress: () => void;
}

function ClusterMarker({ cluster: { geometry, properties, onPress } }: { cluster: Cluster }) {
  const { t } = useTranslation();
  const [longitude, latitude] = geometry.coordinates;
  return (
    <Marker
      coordinate={{ latitude, longitude }}
      title={t('booking.search.clusterLabel', { count: properties.point_count })}
      onPress={onPress}
      tracksViewChanges={false}
    >
      <ClusterPin count={properties.point_count} />
    </Marker>
  );
}

function renderCluster(cluster: Cluster) {
  // An id is reused for another cluster after the pins change, and a mounted marker does not redraw.
  return (
    <ClusterMarker key={`${cluster.id} ${cluster.properties.point_count}`} cluster={cluster} />
  );
}

function PinMap(props: PinMapProps) {
  const { initialRegion, pins, selectedPinId, onSelectPin, onRegionChange, bottomPadding } = props;
  // The map also reports its first layout as a region change, and only Android flags a gesture.
  const wasTouchedRef = useRef(false);
  // Android throws on padding that is set before its map has loaded.
  const [canSetPadding, setCanSetPadding] = useState(Platform.OS === 'ios');
  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={() => (wasTouchedRef.current = true)}>
      <ClusteredMapView
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        onMapReady={() => setCanSetPadding(true)}
        mapPadding={
          canSetPadding ? { top: 0, left: 0, right: 0, bottom: bottomPadding } : undefined
        }
        radius={CLUSTER_RADIUS}
        maxZoom={MAX_CLUSTER_ZOOM}
        spiralEnabled={false}
        renderCluster={renderCluster}
        onRegionChangeComplete={(region, details) => {
          if (wasTouchedRef.current || details?.isGesture) onRegionChange(region);
        }}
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
              key={`${pin.id} ${pin.label} ${isSelected}`}
              pin={pin}
              isSelected={isSelected}
              onPress={() => onSelectPin(pin.id)}
              coordinate={{ latitude: pin.lat, longitude: pin.lng }}
              cluster={!isSelected}
            />
          );
        })}
      </ClusteredMapView>
    </View>
  );
}

export const deviceMap: MapAdapter = {
  get isAvailable() {
    if (Platform.OS === 'ios') return true;
    // Google Maps crashes on mount without an API key. Expo Go holds react-native-maps 1.27, which
    // on Android overwrites a marker when another is inserted before it.
    return Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true && !isRunningInExpoGo();
  },
  PinMap,
};
