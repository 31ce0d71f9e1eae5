import { Pressable } from 'react-native';
import type { MapAdapter, PinMapProps } from '@/adapters/map';

function PinMap({ pins, selectedPinId, onSelectPin }: PinMapProps) {
  return pins.map((pin) => (
    <Pressable
      key={pin.id}
      role="radio"
      aria-label={pin.accessibilityLabel}
      aria-checked={pin.id === selectedPinId}
      onPress={() => onSelectPin(pin.id)}
    />
  ));
}

export const createFakeMap = (): MapAdapter => ({ isAvailable: true, PinMap });
