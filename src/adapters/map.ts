import type { ComponentType } from 'react';

export interface MapPin {
  id: string;
  lat: number;
  lng: number;
  /** Several professionals work here, and `label` is their number instead of a rating. */
  isShared: boolean;
  label: string;
  accessibilityLabel: string;
}

/** A centre and the span around it, in degrees. */
export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface PinMapProps {
  /** Read on mount only. */
  initialRegion: MapRegion;
  pins: MapPin[];
  /** This pin is never part of a cluster. */
  selectedPinId: string | undefined;
  onSelectPin: (id: string) => void;
  /** Reports the visible region after the user moves the map. */
  onRegionChange: (region: MapRegion) => void;
  /** The height that the screen covers at the bottom of the map. */
  bottomPadding: number;
}

export interface MapAdapter {
  /** False where `PinMap` must not be mounted. */
  isAvailable: boolean;
  /** Fills its parent, and groups pins that overlap into clusters. */
  PinMap: ComponentType<PinMapProps>;
}
