import {
  Camera,
  type CameraRef,
  type LngLat,
  LogManager,
  Map as MapLibreMap,
} from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '@/domain/tiles/viewport';
import { createId } from '@/model/id';
import type { MapViewProps } from '@/services/map';

const tileFailureListeners = new Set<(sourceId: string) => void>();

/** MapLibre Native reports a failed tile only in its log, which has one handler for all maps. */
function subscribeToTileFailures(listener: (sourceId: string) => void): () => void {
  tileFailureListeners.add(listener);
  LogManager.onLog(({ message }) => {
    const sourceId = /Failed to load tile \S+ for source ([\w-]+)/.exec(message)?.[1];
    if (sourceId) tileFailureListeners.forEach((notify) => notify(sourceId));
    return sourceId !== undefined;
  });
  return () => void tileFailureListeners.delete(listener);
}

/** `downloadAsync` gives a bundled asset the `file://` URL that MapLibre Native can read. */
async function loadFontFaces(fonts: MapViewProps['fonts']): Promise<Record<string, string>> {
  const fontFaces: Record<string, string> = {};
  for (const [name, assetModule] of Object.entries(fonts)) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    fontFaces[name] = asset.localUri ?? asset.uri;
  }
  return fontFaces;
}

function convertCamera({ centre, zoom, bearing = 0 }: MapCamera): {
  center: LngLat;
  zoom: number;
  bearing: number;
} {
  return { center: [centre.longitude, centre.latitude], zoom, bearing };
}

export function MapView(props: MapViewProps): ReactElement | null {
  const { mapStyle, fonts } = props;
  const [fontFaces, setFontFaces] = useState<Record<string, string> | null>(null);
  const handleStartFailure = useEffectEvent(() => props.onStartFailure());
  const handleTileFailure = useEffectEvent((sourceId: string) => props.onTileFailure(sourceId));

  useEffect(() => subscribeToTileFailures((sourceId) => handleTileFailure(sourceId)), []);
  useEffect(() => {
    loadFontFaces(fonts).then(setFontFaces, () => handleStartFailure());
  }, [fonts]);

  const style = useMemo(
    () =>
      fontFaces && {
        id: createId(),
        json: JSON.stringify({ ...mapStyle, 'font-faces': fontFaces }),
      },
    [mapStyle, fontFaces],
  );
  // Each style gets a new native map: Android restores the overlays of a restyled map in hash order.
  return style && <StyledMap key={style.id} {...props} styleJson={style.json} />;
}

function StyledMap(props: MapViewProps & { styleJson: string }): ReactElement {
  const { camera } = props;
  const cameraRef = useRef<CameraRef>(null);
  const reportedCameraRef = useRef<MapCamera>(null);
  const isGestureActiveRef = useRef(false);
  const [initialViewState] = useState(() => convertCamera(camera));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    // `jumpTo` throws before the native view exists.
    if (isLoaded && camera !== reportedCameraRef.current) {
      cameraRef.current?.jumpTo(convertCamera(camera));
    }
  }, [isLoaded, camera]);

  return (
    <MapLibreMap
      style={StyleSheet.absoluteFill}
      mapStyle={props.styleJson}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onDidFailLoadingMap={() => {
        if (!isLoaded) props.onStartFailure();
      }}
      onPress={({ nativeEvent: { lngLat } }) => {
        props.onPress?.({ longitude: lngLat[0], latitude: lngLat[1] });
      }}
      onRegionWillChange={({ nativeEvent: { userInteraction } }) => {
        if (userInteraction) isGestureActiveRef.current = true;
      }}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) => {
        if (!isGestureActiveRef.current) return;
        isGestureActiveRef.current = false;
        reportedCameraRef.current = { centre: { longitude: center[0], latitude: center[1] }, zoom };
        props.onGestureEnd?.(reportedCameraRef.current);
      }}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      {props.children}
    </MapLibreMap>
  );
}
