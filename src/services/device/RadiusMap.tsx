import Constants from 'expo-constants';
import { useContext, type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { ColorSchemeContext, useThemeColors } from '@/src/hooks/useTheme';
import { measureMapView, METERS_PER_DEGREE } from './mapGeometry';
import { SchematicMap } from './SchematicMap';
import type { Coordinates, RadiusMapProps } from './types';

/** MapKit throws for a region that reaches past a pole. */
const MAX_SPAN_DEGREES = 20;

function toLatLng({ lat, lng }: Coordinates): { latitude: number; longitude: number } {
  return { latitude: lat, longitude: lng };
}

function TileMap(props: RadiusMapProps): ReactElement {
  const colors = useThemeColors();
  const colorScheme = useContext(ColorSchemeContext);
  const center = toLatLng(props.center);
  const spanDegrees = Math.min(
    (2 * measureMapView(props).halfSpanM) / METERS_PER_DEGREE,
    MAX_SPAN_DEGREES,
  );

  return (
    <View style={styles.container}>
      <MapView
        style={StyleSheet.absoluteFill}
        region={{ ...center, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees }}
        userInterfaceStyle={colorScheme}
        toolbarEnabled={false}
      >
        <Circle
          center={center}
          radius={props.radiusM}
          strokeColor={colors.link}
          fillColor={`${colors.link}29`}
        />
        {props.position && (
          <Marker coordinate={toLatLng(props.position)} anchor={{ x: 0.5, y: 0.5 }}>
            <View
              style={[
                styles.dot,
                { backgroundColor: colors.primary, borderColor: colors.onPrimary },
              ]}
            />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

/** On Android the map crashes in a build without an API key. */
export function selectRadiusMap(): ComponentType<RadiusMapProps> {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey
    ? TileMap
    : SchematicMap;
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
  dot: { width: 20, height: 20, borderRadius: 10, borderWidth: 3 },
});
