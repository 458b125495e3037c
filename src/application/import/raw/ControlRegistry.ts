import { sortByKey } from '@/core/lists';
import { computeDistance } from '@/domain/geometry/plane';
import type { RawPoint } from '@/formats/instruments/rawSurvey';
import { isPlotted, type PlottedPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { getNameKey } from '@/model/pointNames';

import { BatchBuilder, SAME_MARK_DISTANCE } from '../../fieldBook/planSetupBatch';
import { isWithinRecordTolerance, PositionComparison } from './comparePositions';
import type { RawAnswers } from './rawAnswers';

/** Metres. Covers coordinates that two records round differently. */
const MAX_ROUNDING_DIFFERENCE = 0.002;

/** Bounds the search among points of one name, which a file can use thousands of times. */
const MAX_CANDIDATE_COUNT = 50;

type StatedPoint = Omit<RawPoint, 'setupIndex'>;

/** Links the coordinates that a file states to points, and adds those that are new. */
export class ControlRegistry {
  /** Stated coordinates against the project's points of the same name. */
  readonly conflicts = new PositionComparison();
  /** The points that are where the file says. */
  readonly statedIds = new Set<string>();
  private readonly idsByName = new Map<string, Set<string>>();
  private readonly comparedIds = new Set<string>();

  constructor(
    private readonly builder: BatchBuilder,
    private readonly projectPoints: PointList,
    private readonly comparison: PositionComparison,
    private readonly action: RawAnswers['controlAction'],
  ) {}

  /** Afterwards the name of `stated` means the returned point. */
  registerPoint(stated: StatedPoint): PlottedPoint {
    const { name, code } = stated;
    const point =
      this.findFilePoint(stated) ??
      this.findProjectPoint(stated) ??
      this.builder.addKnownPoint(name, stated, { code, source: 'imported' });
    this.builder.selectPoint(name, point);
    const key = getNameKey(name);
    this.idsByName.set(key, (this.idsByName.get(key) ?? new Set<string>()).add(point.id));
    if (computeDistance(point, stated) <= SAME_MARK_DISTANCE) this.statedIds.add(point.id);
    return point;
  }

  /** A shot of the same mark, which keeps its link, or an earlier record of the same coordinates. */
  private findFilePoint(stated: StatedPoint): PlottedPoint | undefined {
    const { builder } = this;
    const earlierIds = [...(this.idsByName.get(getNameKey(stated.name)) ?? [])].slice(
      -MAX_CANDIDATE_COUNT,
    );
    for (const id of [builder.findPoint(stated.name)?.id ?? '', ...earlierIds]) {
      const point = builder.newPoints.get(id);
      if (!point || !isPlotted(point)) continue;
      const distance = computeDistance(point, stated);
      if (point.positionOrigin && distance <= SAME_MARK_DISTANCE) {
        this.compareOnce(this.comparison, stated, point);
        return point;
      }
      if (distance > MAX_ROUNDING_DIFFERENCE) continue;
      if (
        stated.z === null ||
        Math.abs(stated.z - (point.z ?? Infinity)) <= MAX_ROUNDING_DIFFERENCE
      )
        return point;
    }
    return undefined;
  }

  private findProjectPoint(stated: StatedPoint): PlottedPoint | undefined {
    const { projectPoints } = this;
    const namesake = projectPoints.findByName(stated.name);
    const isMatch = (point: PlottedPoint): boolean =>
      isWithinRecordTolerance(point, stated) && (point.z !== null || !stated.z);
    // An earlier import can have stored it with a suffix.
    for (
      let point = namesake, suffix = 2;
      point && suffix <= MAX_CANDIDATE_COUNT;
      point = projectPoints.findByName(`${stated.name}_${suffix++}`)
    )
      if (isPlotted(point) && isMatch(point)) return point;
    // An imported setup links the name to its point, which can have been renamed since.
    const linkedPoint = projectPoints.findById(this.builder.findPoint(stated.name)?.id ?? '');
    const [point] = sortByKey(
      [namesake, linkedPoint].filter((candidate) => candidate !== undefined).filter(isPlotted),
      (candidate) => computeDistance(candidate, stated),
    );
    if (!point) return undefined;
    if (isWithinRecordTolerance(point, stated)) return isMatch(point) ? point : undefined;
    this.compareOnce(this.conflicts, stated, point);
    return this.action === 'useProject' ? point : undefined;
  }

  private compareOnce(
    comparison: PositionComparison,
    stated: StatedPoint,
    point: PlottedPoint,
  ): void {
    if (!this.comparedIds.has(point.id)) comparison.addPair(stated, stated, point);
    this.comparedIds.add(point.id);
  }
}
