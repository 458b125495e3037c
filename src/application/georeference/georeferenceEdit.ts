import { t } from '@/core/message';
import { createControlLink, getEditedCalibration } from '@/domain/geodesy/calibration/linkedPairs';
import {
  addAppliedPair,
  createCalibrationPair,
  replaceCalibration,
  replaceSystem,
} from '@/domain/geodesy/change/editGeoreference';
import type { GridCandidate } from '@/domain/geodesy/identifyGrid';
import {
  type CoordinateSystem,
  type Georeference,
  type GridKind,
  type GridReference,
  type ProjectedSystem,
} from '@/model/georeference';
import type { GnssObservation } from '@/model/observation';
import { createPoint, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { Project } from '@/model/project';

/** An edit that can move points. */
export type GeoreferenceEdit =
  | { kind: 'system'; system: CoordinateSystem }
  | {
      kind: 'identifiedSystem';
      candidate: Pick<GridCandidate, 'system' | 'point' | 'metresPerUnit' | 'axisOrder'>;
      /** The fix on the mark whose plan coordinates are `candidate.point`. */
      observation: GnssObservation;
      shouldCalibrate: boolean;
      /** Unless it is empty, the mark is also stored as a point. */
      markName: string;
    }
  | {
      kind: 'datumShift';
      values: Partial<Pick<ProjectedSystem, 'datumShiftId' | 'isReceiverOnDatum'>>;
    }
  /** A `reference` from `storeGridFile` adds or replaces a grid file. Without one it is removed. */
  | { kind: 'gridFile'; gridKind: GridKind; reference?: GridReference }
  /** Changes nothing but the points that were stored while a grid file was missing. */
  | { kind: 'recompute' }
  /** Applies the calibration as `planCalibrationEdit` left it. */
  | { kind: 'calibration' };

export interface EditResult {
  georeference: Georeference;
  /** A point in the new grid to store in the same write. */
  addedPoint?: SurveyPoint;
  /** The unit in which the new grid, or the plan that identified it, is published. */
  metresPerUnit?: number;
  /** The plan that identified the grid has the other order of axes than the project. */
  hasSwappedAxes?: boolean;
}

function applyIdentifiedSystem(
  project: Project,
  {
    candidate,
    observation,
    shouldCalibrate,
    markName,
  }: GeoreferenceEdit & { kind: 'identifiedSystem' },
): EditResult {
  const { system, point, metresPerUnit, axisOrder } = candidate;
  const name = markName.trim();
  const addedPoint = name
    ? createPoint({ ...point, projectId: project.id, name, source: 'typed', createdAt: Date.now() })
    : undefined;
  const knownValues = { ...point, z: null };
  const pair = createCalibrationPair({
    ...knownValues,
    ...createControlLink(knownValues, addedPoint),
    name: name || t('Known mark'),
    observation,
    observedPointId: null,
  });
  const georeference = replaceSystem(project.georeference, system);
  return {
    georeference: shouldCalibrate ? addAppliedPair(georeference, pair) : georeference,
    addedPoint,
    metresPerUnit,
    hasSwappedAxes: axisOrder === 'ne',
  };
}

/** Undefined for a local grid, which has no unit, and for a change of UTM zone, which keeps it. */
function findNewMetresPerUnit(
  previousSystem: CoordinateSystem,
  system: CoordinateSystem,
): number | undefined {
  if (system.kind === 'projected') return system.metresPerUnit;
  return system.kind === 'utm' && previousSystem.kind !== 'utm' ? 1 : undefined;
}

export function applyGeoreferenceEdit(
  project: Project,
  points: PointList,
  edit: GeoreferenceEdit,
): EditResult {
  const { georeference } = project;
  switch (edit.kind) {
    case 'system':
      return {
        georeference: replaceSystem(georeference, edit.system),
        metresPerUnit: findNewMetresPerUnit(georeference.system, edit.system),
      };
    case 'identifiedSystem':
      return applyIdentifiedSystem(project, edit);
    case 'datumShift': {
      const { system } = georeference;
      if (system.kind !== 'projected') return { georeference };
      const grids = georeference.grids && { geoid: georeference.grids.geoid };
      return { georeference: { ...georeference, grids, system: { ...system, ...edit.values } } };
    }
    case 'gridFile': {
      const grids = { ...georeference.grids, [edit.gridKind]: edit.reference };
      return { georeference: { ...georeference, grids } };
    }
    case 'recompute':
      return { georeference };
    case 'calibration':
      return {
        georeference: replaceCalibration(georeference, getEditedCalibration(georeference, points)),
      };
  }
}
