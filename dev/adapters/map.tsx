import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import Supercluster from 'supercluster';
import type { MapAdapter, MapPin, MapRegion, PinMapProps } from '@/adapters/map';
import { ClusterPin } from '@/components/booking/ClusterPin';
import { RatingPin } from '@/components/booking/RatingPin';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/theme';

/** The width of the world at zoom 0, which is also supercluster's default extent. */
const WORLD_SIZE = 512;
const CLUSTER_RADIUS = 64;
const MARKER_WIDTH = 88;

/** A street grid in place of tiles, since the preview makes no request outside this machine. */
function StreetGrid() {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id="blocks"
          width={240}
          height={200}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(-8)"
        >
          <Rect x={92} y={76} width={56} height={48} rx={10} fill="#DCEEE3" />
          <Path d="M80 0V200M160 0V200M0 64H240M0 136H240" stroke={colors.card} strokeWidth={2} />
          <Path d="M4 0V200M0 4H240" stroke={colors.card} strokeWidth={7} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#blocks)" />
    </Svg>
  );
}

function groupPins(pins: MapPin[], zoom: number) {
  const index = new Supercluster<MapPin>({ radius: CLUSTER_RADIUS }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
  return index.getClusters([-180, -85, 180, 85], Math.floor(zoom));
}

function PinMap(props: PinMapProps) {
  const { initialRegion, pins, selectedPinId, onSelectPin, onRegionChange, bottomPadding } = props;
  const [layout, setLayout] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });
  const [region, setRegion] = useState(initialRegion);
  const visibleHeight = Math.max(1, layout.height - bottomPadding);
  const pixelsPerDegree = Math.min(
    Math.max(1, layout.width) / region.longitudeDelta,
    visibleHeight / region.latitudeDelta,
  );

  const getPosition = (lat: number, lng: number) => ({
    left: layout.width / 2 + (lng - region.longitude) * pixelsPerDegree - MARKER_WIDTH / 2,
    top: visibleHeight / 2 - (lat - region.latitude) * pixelsPerDegree - sizes.touchTarget / 2,
  });
  const zoomBy = (factor: number, center?: Pick<MapRegion, 'latitude' | 'longitude'>) => {
    const visibleRegion = {
      ...region,
      ...center,
      latitudeDelta: visibleHeight / pixelsPerDegree / factor,
      longitudeDelta: layout.width / pixelsPerDegree / factor,
    };
    setRegion(visibleRegion);
    onRegionChange(visibleRegion);
  };
  const renderPin = (pin: MapPin) => (
    <View key={pin.id} style={[styles.marker, getPosition(pin.lat, pin.lng)]}>
      <Touchable aria-label={pin.accessibilityLabel} onPress={() => onSelectPin(pin.id)}>
        <RatingPin pin={pin} isSelected={pin.id === selectedPinId} />
      </Touchable>
    </View>
  );
  const groups = groupPins(
    pins.filter((pin) => pin.id !== selectedPinId),
    Math.log2((pixelsPerDegree * 360) / WORLD_SIZE),
  );

  return (
    <View style={styles.map} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <StreetGrid />
      {groups.map(({ properties, geometry }) => {
        if (!('cluster' in properties)) return renderPin(properties);
        const [longitude = 0, latitude = 0] = geometry.coordinates;
        return (
          <View
            key={properties.cluster_id}
            style={[styles.marker, getPosition(latitude, longitude)]}
          >
            <Touchable onPress={() => zoomBy(2, { latitude, longitude })}>
              <ClusterPin count={properties.point_count} />
            </Touchable>
          </View>
        );
      })}
      {pins.filter((pin) => pin.id === selectedPinId).map(renderPin)}
      <Column gap="xs" style={styles.zoomButtons}>
        <IconButton icon={PlusIcon} accessibilityLabel="Zoom in" onPress={() => zoomBy(2)} />
        <IconButton icon={MinusIcon} accessibilityLabel="Zoom out" onPress={() => zoomBy(0.5)} />
      </Column>
    </View>
  );
}

export const browserMap: MapAdapter = { isAvailable: true, PinMap };

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: '#EDF1F6' },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  zoomButtons: { position: 'absolute', top: spacing.md, right: spacing.md },
});
