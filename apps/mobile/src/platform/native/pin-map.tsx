import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { Coordinates, PinMapProps } from '../location.ts';

const CITY_SPAN_DEGREES = 0.08;
const STREET_SPAN_DEGREES = 0.01;

function NativePinMap({ initialCenter, pin, onPinChange }: PinMapProps): ReactElement {
  const spanDegrees = pin ? STREET_SPAN_DEGREES : CITY_SPAN_DEGREES;
  const { latitude, longitude } = pin ?? initialCenter;
  const movePin = (event: { nativeEvent: { coordinate: Coordinates } }): void =>
    onPinChange(event.nativeEvent.coordinate);
  return (
    <MapView
      initialRegion={{
        latitude,
        longitude,
        latitudeDelta: spanDegrees,
        longitudeDelta: spanDegrees,
      }}
      onPress={movePin}
      onPoiClick={movePin}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {pin && <Marker coordinate={pin} draggable onDragEnd={movePin} />}
    </MapView>
  );
}

// Google Maps crashes the app if it mounts without an API key. Apple Maps needs none.
const isMapAvailable =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

export const PinMap = isMapAvailable ? NativePinMap : undefined;
