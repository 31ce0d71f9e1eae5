import { Pressable, View } from 'react-native';
import type { MapAdapter, PinMapProps } from '@/adapters/map';

/** A test moves it with `fireEvent(screen.getByLabelText('map'), 'regionChange', region)`. */
function PinMap({ pins, selectedPinId, onSelectPin }: PinMapProps) {
  return (
    <View aria-label="map">
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="radio"
          aria-label={pin.accessibilityLabel}
          aria-checked={pin.id === selectedPinId}
          onPress={() => onSelectPin(pin.id)}
        />
      ))}
    </View>
  );
}

export const createFakeMap = (): MapAdapter => ({ isAvailable: true, PinMap });
