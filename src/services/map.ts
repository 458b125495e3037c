import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactNode } from 'react';

import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import type { MapCamera } from '@/domain/tiles/viewport';

export interface MapViewProps {
  mapStyle: StyleSpecification;
  /** The bundled font file for each `text-font` name. Must keep its identity. */
  fonts: Record<string, number | string>;
  /** The map moves to each new object, except one that it has passed to `onGestureEnd`. */
  camera: MapCamera;
  /** Called when the map comes to rest after a gesture. */
  onGestureEnd?(camera: MapCamera): void;
  onPress?(position: GeographicPosition): void;
  /** The renderer cannot start, for example without WebGL. */
  onStartFailure(): void;
  /** A tile of the style's source `sourceId` failed. A tile that does not exist is no failure. */
  onTileFailure(sourceId: string): void;
  /** `MapOverlay` elements, drawn over the style in the order in which they mount. */
  children?: ReactNode;
}

export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** `data` and `layers` are sent to the renderer whenever their identity changes. */
export interface MapOverlayProps {
  id: string;
  data: FeatureCollection;
  layers: OverlayLayer[];
}

/** Downloaded tiles, uncompressed, under paths of the form `directory/name`. */
export interface TileStore {
  /** The URL template through which `MapView` reads the tiles at `pathTemplate`. */
  getUrlTemplate(pathTemplate: string): string;
  /** In bytes; null when the tile is not stored. */
  getTileSize(path: string): Promise<number | null>;
  /** Atomic: an interrupted write leaves no partial tile at `path`. */
  writeTile(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Does nothing when the tile is not stored. */
  deleteTile(path: string): Promise<void>;
}

export type TileResponse = Pick<Response, 'status' | 'headers' | 'body'>;

export interface MapServices {
  MapView: ComponentType<MapViewProps>;
  MapOverlay: ComponentType<MapOverlayProps>;
  tileStore: TileStore;
  /** Sends one GET request that identifies the app and carries no cookies. */
  requestTile(url: string, signal: AbortSignal): Promise<TileResponse>;
}
