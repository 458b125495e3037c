import { addProtocol, AJAXError, Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';

import { MAX_ZOOM, MIN_ZOOM } from '@/domain/tiles/viewport';

import { findStoredTile, STORED_TILE_PROTOCOL } from './tileStore';

/** Creates a map with no style. Throws where WebGL is unavailable. */
export function createMap(container: HTMLElement, isInteractive: boolean): MapLibreMap {
  setWorkerUrl('/maplibre-gl-worker.mjs');
  addProtocol(STORED_TILE_PROTOCOL, async ({ url, type }) => {
    const response = await findStoredTile(url.slice(`${STORED_TILE_PROTOCOL}://`.length));
    if (response) return { data: await response.arrayBuffer() };
    // After a 404 MapLibre enlarges a coarser tile. A blurred image is evidently coarse, whereas
    // generalized vector geometry would look exact and lie tens of metres from the truth.
    if (type === 'image') throw new AJAXError(404, 'Not Found', url, new Blob());
    return { data: new ArrayBuffer(0) };
  });

  const map = new MapLibreMap({
    container,
    interactive: isInteractive,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    touchPitch: false,
    boxZoom: false,
    attributionControl: false,
    // Grid labels move after each pan, and would blink if they faded.
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // A map with no MapLibre controls needs only these rules of the library's style sheet.
  Object.assign(map.getCanvas().style, {
    position: 'absolute',
    touchAction: 'none',
    cursor: 'grab',
  });
  return map;
}
