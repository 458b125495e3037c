import { normalizeSignedAngle } from '@/core/angles';
import { t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import type { PlanePoint, SpatialPoint } from '@/model/geometry';
import type { Georeference } from '@/model/georeference';
import { isStatedLevel } from '@/model/observation';

import { applyInverseSimilarity, applySimilarity } from '../geometry/similarity';
import { type BaseGrid, createLocalGrid, createUtmGrid } from './baseGrid';
import {
  EMPTY_CALIBRATION_FIT,
  fitCalibration,
  isHorizontalPair,
} from './calibration/fitCalibration';
import { addInQuadrature, createTransformationAccuracy } from './coordinateAccuracy';
import { isDatumShiftUnknown } from './datumShift';
import { computeHeightFactor } from './ellipsoid';
import { isNearSite } from './geographicArea';
import { computeMarkElevation, type Geoid } from './geoid';
import { applyGrids, type DatumTransform, type LoadedGridFiles } from './grids/appliedGrids';
import { createProjectedGrid } from './projectedGrid';
import type { GeographicPosition, ProjectGrid, ScaleFactors } from './projectGrid';
import { type Projection, type ProjectionFactory } from './projection';
import { getSystemCode, getSystemName } from './systemNames';

/** The data that loads on demand. Each may be null for a georeference that does not need it. */
export interface GridResources {
  geoid: Geoid | null;
  createProjection: ProjectionFactory | null;
  gridFiles?: LoadedGridFiles;
}

/** Assumed origins, such as 1000/1000 or 10000/10000, and the jobs around them stay under this. */
const MAX_ASSUMED_COORDINATE_METRES = 15_000;

export function isNearGridZero({ e, n }: PlanePoint): boolean {
  return Math.max(Math.abs(e), Math.abs(n)) < MAX_ASSUMED_COORDINATE_METRES;
}

function createBaseGrid(
  { system, site, calibration }: Georeference,
  { geoid, createProjection }: GridResources,
): BaseGrid | null {
  if (system.kind === 'utm') return system.zone && createUtmGrid(system.zone);
  if (system.kind === 'projected') {
    const projection = requireValue(createProjection, 'createProjection')(system.definition);
    // Without a shift the projection still gives scale factors, and a base for a calibration.
    const isReceiverOnDatum = system.isReceiverOnDatum || isDatumShiftUnknown(system, site);
    return createProjectedGrid({ ...system, isReceiverOnDatum }, projection);
  }
  const origin = calibration?.pairs.find(isHorizontalPair)?.observation;
  if (!origin || !geoid) return null;
  const elevation = computeMarkElevation(origin, geoid) ?? 0;
  return createLocalGrid(origin, elevation + geoid.getHeight(origin));
}

type GridMapping = Pick<BaseGrid, 'convertToGrid' | 'convertToGeographic'>;

function createShiftedMapping(
  projection: Projection,
  { shiftToDatum, shiftFromDatum }: DatumTransform,
): GridMapping {
  return {
    convertToGrid(position) {
      const shiftedPosition = shiftToDatum(position);
      return shiftedPosition && projection.convertToGrid(shiftedPosition);
    },
    convertToGeographic(point) {
      const position = projection.convertToGeographic(point);
      return position && shiftFromDatum(position);
    },
  };
}

export function createProjectGrid(
  georeference: Georeference,
  resources: GridResources,
): ProjectGrid {
  const { system, calibration, site, siteHeight, grids: gridFiles = {} } = georeference;
  const grids = applyGrids(georeference, resources.gridFiles ?? {});
  const geoid = grids.geoid ?? resources.geoid;
  // Scale factors need a position only to metres, so they depend on no grid file.
  const base = createBaseGrid(georeference, resources);
  const mapping =
    system.kind === 'projected' && grids.datumTransform && resources.createProjection
      ? createShiftedMapping(resources.createProjection(system.definition), grids.datumTransform)
      : base;
  const isLocal = system.kind === 'local';
  // Stored coordinates stay calibrated while a file is unreadable. The built-in model then gives the
  // fit's name, scale and accuracy, and `mapping` and `geoid` still give no coordinates.
  const unreadableKinds = grids.listErrors().map(({ kind }) => kind);
  const fittedGeoid = unreadableKinds.includes('geoid') ? resources.geoid : geoid;
  const calibrationFit =
    calibration && fittedGeoid
      ? fitCalibration(calibration, {
          base: unreadableKinds.includes('shift') ? base : mapping,
          geoid: fittedGeoid,
          isOriented: !isLocal,
          hasGeoidGrid: grids.geoid !== null,
        })
      : EMPTY_CALIBRATION_FIT;
  const { horizontal, vertical } = calibrationFit;
  const needsCalibration =
    !horizontal &&
    mapping === base &&
    (isLocal || (system.kind === 'projected' && isDatumShiftUnknown(system, site)));

  function convertToGrid(position: GeographicPosition): PlanePoint | null {
    const point = mapping && !needsCalibration ? mapping.convertToGrid(position) : null;
    return point && horizontal ? applySimilarity(horizontal.similarity, point) : point;
  }

  function locatePoint(point: PlanePoint, through: GridMapping | null): GeographicPosition | null {
    const basePoint = horizontal ? applyInverseSimilarity(horizontal.similarity, point) : point;
    const position = through?.convertToGeographic(basePoint);
    if (!base || !position) return null;
    return base.isInArea(position, basePoint) || isNearSite(site, position) ? position : null;
  }

  /** Height above the WGS 84 ellipsoid of a point whose elevation is `z`. */
  function computeEllipsoidalHeight(position: GeographicPosition, z: number | null): number {
    if (z === null && siteHeight?.reference === 'ellipsoid') return siteHeight.value;
    const correction = (vertical.seaLevel ?? vertical.projectDatum)?.getCorrection(position) ?? 0;
    const elevation = z === null ? (siteHeight?.value ?? 0) : z - correction;
    return elevation + requireValue(resources.geoid, 'geoid').getHeight(position);
  }

  function getScaleFactors(point: SpatialPoint): ScaleFactors | null {
    const position = isLocal ? null : locatePoint(point, base);
    const distortion = position && base?.computeDistortion(position);
    if (!base || !position || !distortion) return null;
    // Some systems, such as the British National Grid, have their zero inside their area of use.
    if (isNearGridZero(point) && !isNearSite(site, position)) return null;
    const height =
      computeEllipsoidalHeight(position, point.z) + base.computeEllipsoidSeparation(position);
    const heightFactor = computeHeightFactor(position.latitude, height);
    const gridFactor = distortion.scaleFactor * (horizontal?.scale ?? 1);
    return { gridFactor, heightFactor, combinedFactor: gridFactor * heightFactor };
  }

  const getTransformationAccuracy = createTransformationAccuracy(georeference, calibrationFit);

  return {
    // A grid is cached, and is named in the language of each screen, PDF or file.
    get name() {
      return getSystemName(system);
    },
    code: getSystemCode(system),
    getHeightDatumName(reference) {
      if (reference === 'projectDatum' || vertical[reference]) return t('Site datum');
      const file = reference === 'ellipsoid' && gridFiles.geoid;
      return file ? file.datumName || file.name : 'EGM96';
    },
    gridFiles,
    listGridErrors: grids.listErrors,
    needsCalibration,
    isCalibrated: horizontal !== null,
    calibrationFit,
    isHeightOnDatum: (reference) =>
      reference === 'projectDatum' ||
      vertical[reference] !== null ||
      (reference === 'ellipsoid' && grids.geoid !== null),
    getTransformationAccuracy,
    getAccuracy(observation) {
      const { horizontalAccuracy, verticalAccuracy, heightReference } = observation;
      const { horizontal, vertical } = getTransformationAccuracy(heightReference, observation);
      return {
        horizontal: addInQuadrature(horizontalAccuracy, horizontal),
        vertical: addInQuadrature(verticalAccuracy, vertical),
      };
    },
    convertToGrid,
    convertToGeographic: (point) => (needsCalibration ? null : locatePoint(point, mapping)),
    reduceObservation(observation) {
      const point = convertToGrid(observation);
      const elevation = geoid && computeMarkElevation(observation, geoid);
      const heightFit = isStatedLevel(observation) ? null : vertical[observation.heightReference];
      const correction = heightFit?.getCorrection(observation) ?? 0;
      return {
        e: point?.e ?? null,
        n: point?.n ?? null,
        z: elevation === null ? null : elevation + correction,
      };
    },
    getCombinedFactor: (point) => getScaleFactors(point)?.combinedFactor ?? null,
    getScaleFactors,
    getConvergence(position) {
      const distortion = base?.computeDistortion(position);
      if (!distortion) return null;
      return normalizeSignedAngle(distortion.convergence - (horizontal?.rotation ?? 0));
    },
  };
}
