import type { SurveyPoint } from './point';

/** A project's points. A write that changes them produces a new `PointList`. */
export interface PointList {
  /** In order of creation. */
  all: readonly SurveyPoint[];
  findById(id: string): SurveyPoint | undefined;
  /** Ignores case and outer spaces. */
  findByName(name: string): SurveyPoint | undefined;
  /** `all` as it would be after writing `updates`, in which null deletes a point. */
  listUpdated(updates: ReadonlyMap<string, SurveyPoint | null>): readonly SurveyPoint[];
}
