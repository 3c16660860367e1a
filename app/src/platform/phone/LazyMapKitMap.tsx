import { lazy, Suspense } from 'react';
import type { TileMapProps } from '../../services';

// Importing react-native-maps throws on Android, where its native module is not linked.
const MapKitMap = lazy(async () => ({ default: (await import('./MapKitMap')).MapKitMap }));

export function LazyMapKitMap(props: TileMapProps) {
  return (
    <Suspense fallback={props.fallback}>
      <MapKitMap {...props} />
    </Suspense>
  );
}
