import { Asset } from 'expo-asset';
import type { Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { MapCamera } from '@/domain/tiles/viewport';
import type { MapViewProps } from '@/services/map';

import { MapContext, retainOverlays } from './MapOverlay';

const CONTAINER_STYLE = { position: 'absolute', inset: 0, overflow: 'hidden' } as const;

/** Returning to one of these would interrupt the gesture that has followed it. */
const reportedCameras = new WeakSet<MapCamera>();

export function MapView(props: MapViewProps): ReactElement {
  const { mapStyle, fonts, camera, children } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [hasStyle, setHasStyle] = useState(false);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    let isMounted = true;
    let createdMap: MapLibreMap | undefined;
    import('./createMap')
      .then(({ createMap }) => {
        if (!isMounted || !containerRef.current) return;
        createdMap = createMap(containerRef.current, getProps().onGestureEnd !== undefined);
        forwardEvents(createdMap, () => getProps());
        createdMap.once('style.load', () => setHasStyle(true));
        setMap(createdMap);
      })
      .catch(() => getProps().onStartFailure());
    return () => {
      isMounted = false;
      createdMap?.remove();
    };
  }, []);

  useEffect(() => {
    if (reportedCameras.has(camera)) return;
    map?.jumpTo({
      center: [camera.centre.longitude, camera.centre.latitude],
      zoom: camera.zoom,
      bearing: camera.bearing ?? 0,
    });
  }, [map, camera]);

  useEffect(() => {
    const fontFaces = Object.entries(fonts).map(([name, assetModule]) => [
      name,
      new URL(Asset.fromModule(assetModule).uri, location.href).href,
    ]);
    const style = { ...mapStyle, 'font-faces': Object.fromEntries(fontFaces) };
    map?.setStyle(style as StyleSpecification, { transformStyle: retainOverlays });
  }, [map, mapStyle, fonts]);

  return (
    <>
      <div ref={containerRef} style={CONTAINER_STYLE} />
      {map && hasStyle && <MapContext value={map}>{children}</MapContext>}
    </>
  );
}

function forwardEvents(map: MapLibreMap, getProps: () => MapViewProps): void {
  let isGestureActive = false;
  const startGesture = (): void => {
    isGestureActive = true;
  };
  // The movement that a single wheel step starts carries no `originalEvent`.
  map.on('wheel', startGesture);
  map.on('movestart', (event) => {
    if (event.originalEvent) startGesture();
  });
  map.on('moveend', () => {
    if (!isGestureActive) return;
    isGestureActive = false;
    const { lat, lng } = map.getCenter().wrap();
    const camera = { centre: { latitude: lat, longitude: lng }, zoom: map.getZoom() };
    reportedCameras.add(camera);
    getProps().onGestureEnd?.(camera);
  });
  map.on('click', ({ lngLat }) => {
    getProps().onPress?.({ latitude: lngLat.lat, longitude: lngLat.lng });
  });
  map.on('error', (event) => {
    if ('sourceId' in event) getProps().onTileFailure(String(event.sourceId));
  });
  map.on('dataloading', () => map.getCanvas().setAttribute('aria-busy', 'true'));
  map.on('idle', () => map.getCanvas().setAttribute('aria-busy', 'false'));
}
