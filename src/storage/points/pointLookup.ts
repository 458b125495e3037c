import type { SurveyPoint } from '@/model/point';

const MAX_OVERLAY_SIZE = 1000;

/**
 * An immutable lookup of points by key, built on first use. A small change shares the map of its
 * predecessor under an overlay, so a capture does not index the whole project again.
 */
export class PointLookup {
  private pointsByKey: Map<string, SurveyPoint> | null = null;
  /** An undefined value marks a removed key. */
  private overlay = new Map<string, SurveyPoint | undefined>();

  constructor(
    private readonly points: readonly SurveyPoint[],
    private readonly getKey: (point: SurveyPoint) => string,
  ) {}

  findPoint(key: string): SurveyPoint | undefined {
    if (this.overlay.has(key)) return this.overlay.get(key);
    if (!this.pointsByKey) {
      this.pointsByKey = new Map();
      for (const point of this.points) this.pointsByKey.set(this.getKey(point), point);
    }
    return this.pointsByKey.get(key);
  }

  /** `points` is this lookup's list without `oldPoints` and with `newPoints`. */
  deriveLookup(
    points: readonly SurveyPoint[],
    oldPoints: readonly SurveyPoint[],
    newPoints: readonly SurveyPoint[],
  ): PointLookup {
    const lookup = new PointLookup(points, this.getKey);
    if (!this.pointsByKey || 2 * (oldPoints.length + newPoints.length) > points.length)
      return lookup;
    const overlay = new Map(this.overlay);
    for (const point of oldPoints) overlay.set(this.getKey(point), undefined);
    for (const point of newPoints) overlay.set(this.getKey(point), point);
    if (overlay.size <= MAX_OVERLAY_SIZE) {
      lookup.pointsByKey = this.pointsByKey;
      lookup.overlay = overlay;
    } else {
      const pointsByKey = (lookup.pointsByKey = new Map(this.pointsByKey));
      overlay.forEach((point, key) =>
        point ? pointsByKey.set(key, point) : pointsByKey.delete(key),
      );
    }
    return lookup;
  }
}
