import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import type { TileMapProps } from '../../services';
import { colours, sizes } from '../../ui/theme';

const METRES_PER_DEGREE = 111_000;
const MIN_SPAN_M = 300;
/** The map's height in accuracy radii. */
const SPAN_RADIUS_COUNT = 3;
const PROBE_SIZE = 64;
const CIRCLE_FILL_COLOUR = `${colours.lagoon}40`;

/** A fixed map with a pin and an accuracy circle. `fallback` covers it until its tiles load. */
export function MapKitMap({ lat, lon, accuracyM = 0, fallback }: TileMapProps) {
  const mapRef = useRef<MapView>(null);
  const [hasTiles, setHasTiles] = useState(false);
  const centre = { latitude: lat, longitude: lon };
  const spanDegrees = Math.max(MIN_SPAN_M, SPAN_RADIUS_COUNT * accuracyM) / METRES_PER_DEGREE;
  const region = { ...centre, latitudeDelta: spanDegrees, longitudeDelta: spanDegrees };

  // With MapKit the library reports neither loaded nor failed tiles. A snapshot rejects without them.
  function probeTiles() {
    mapRef.current
      ?.takeSnapshot({ region, width: PROBE_SIZE, height: PROBE_SIZE, result: 'base64' })
      .then(() => setHasTiles(true))
      .catch(() => setHasTiles(false));
  }

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        accessibilityElementsHidden={!hasTiles}
        region={region}
        scrollEnabled={false}
        zoomEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={probeTiles}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={centre}
          radius={accuracyM}
          fillColor={CIRCLE_FILL_COLOUR}
          strokeColor={colours.lagoon}
          strokeWidth={sizes.border}
        />
        <Marker coordinate={centre} pinColor={colours.accent} />
      </MapView>
      {!hasTiles && <View style={styles.fallback}>{fallback}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  fallback: { flex: 1, backgroundColor: colours.surface },
});
