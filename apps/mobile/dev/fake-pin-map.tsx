import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import type { PinMapProps } from '../src/platform/location.ts';
import { Icon } from '../src/ui/icon.tsx';
import { Text } from '../src/ui/text.tsx';
import { createStylesHook } from '../src/ui/theme.ts';
import { Touchable } from '../src/ui/touchable.tsx';

/** A press puts the pin at `initialCenter`. */
export function FakePinMap({ initialCenter, pin, onPinChange }: PinMapProps): ReactElement {
  return (
    <Touchable label="Map" onPress={() => onPinChange(initialCenter)} style={useStyles().map}>
      {pin && <Icon icon={MapPin} size={32} color="primary" />}
      <Text variant="caption" color="textMuted">
        The map appears on a phone
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  map: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentContainer,
  },
}));
