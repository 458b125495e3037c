import type { GeographicPosition } from '@/domain/geodesy/projectGrid';

export interface LivePosition extends GeographicPosition {
  /** Radius in metres; null when unknown. */
  horizontalAccuracy: number | null;
}

/** An external store, so that a fix renders only the components that subscribe to it. */
export interface PositionFeed {
  subscribe(listener: () => void): () => void;
  /** Returns the same object until the next fix. Null hides the marker. */
  getPosition(): LivePosition | null;
}
