import { type Job, scaleProgress } from '@/core/job';
import { msg, t } from '@/core/message';
import { createFailure, createSuccess, type Outcome, type Warning } from '@/core/outcome';
import {
  buildSurface,
  type BuiltSurface,
  type HeightConflict,
} from '@/domain/surface/buildSurface';
import { findEnclosingLine } from '@/domain/surface/findEnclosingLine';
import { measureSurface, type SurfaceMeasures } from '@/domain/surface/measureSurface';
import type { Surface } from '@/model/datasets/surface';
import { getMeasuredLevel } from '@/model/point';
import { describeNameList } from '@/quantities/formatText';

import type { CalculationContext } from '../core/definition';
import type { InputPoint } from '../core/fields';
import { warnByName } from '../core/reportParts';
import { listRowPoints } from './lineSources';
import { readBoundary } from './readBoundary';
import { readBreaklines } from './readBreaklines';
import type { SurfaceInput, VolumeInput } from './surfaceFields';

export interface ResolvedSurface extends BuiltSurface {
  measures: SurfaceMeasures;
  /** The points that their codes leave out. */
  excludedNames: string[];
  /** The pegs that are left out because they have only design levels. */
  pegNames: string[];
  /** Otherwise its edge is the convex hull, or as it was saved. */
  hasBoundary: boolean;
}

/** Square metres. Less is the rounding error of points on one line. */
export const MIN_PLAN_AREA = 1e-4;

/** Pegs alone make a design surface, but among measured points they distort the ground. */
function listUnlevelledPegs(points: readonly InputPoint[]): InputPoint[] {
  if (points.every((point) => getMeasuredLevel(point) === null)) return [];
  return points.filter((point) => getMeasuredLevel(point) !== point.z);
}

function listDataWarnings({ heightlessNames, conflicts }: BuiltSurface): Warning[] {
  const listPairs = (type: HeightConflict['type']): string[] => [
    ...new Set(
      conflicts
        .filter((conflict) => conflict.type === type)
        .map(({ usedName, otherName }) =>
          otherName === usedName
            ? t('{usedName} with itself', { usedName })
            : t('{usedName} with {otherName}', { usedName, otherName }),
        ),
    ),
  ];
  return [
    ...warnByName('noHeight', msg('Left out, with no height'), heightlessNames),
    ...warnByName(
      'duplicate',
      msg('Same position but different heights, so the first is used'),
      listPairs('duplicate'),
    ),
    ...warnByName(
      'crossingBreaklines',
      msg('Breaklines cross, and the first gives the height there'),
      listPairs('crossing'),
    ),
  ];
}

/** A linked surface with its faces as they are. One without area fails at `fieldKey`. */
export function* resolveSavedSurface(
  surface: Surface,
  fieldKey: string,
  scaleFactor: number,
): Job<Outcome<ResolvedSurface>> {
  const measures = yield* measureSurface(surface, scaleFactor);
  // The area is NaN when a face names a vertex that does not exist.
  return measures.planArea >= MIN_PLAN_AREA
    ? createSuccess({
        surface,
        measures,
        breaklines: [],
        heightlessNames: [],
        excludedNames: [],
        pegNames: [],
        hasBoundary: false,
        conflicts: [],
      })
    : createFailure('noArea', [fieldKey], msg('This surface has no usable triangles'));
}

/** Builds or reads the surface of `input`. Its areas are in grid lengths divided by `scaleFactor`. */
export function* resolveSurface(
  input: SurfaceInput & Partial<Pick<VolumeInput, 'base'>>,
  scaleFactor: number,
  readCodedGround: CalculationContext['readCodedGround'],
): Job<Outcome<ResolvedSurface>> {
  if (input.surface)
    return yield* resolveSavedSurface(input.surface.content, 'surface', scaleFactor);

  const chosenPoints = input.points ?? listRowPoints(input.typedPoints ?? [], t('Point'));
  const codedGround = input.usesCodeLibrary
    ? yield* scaleProgress(readCodedGround(chosenPoints), 0, 0.03)
    : null;
  const libraryLines = codedGround?.breaklines ?? [];
  const excludedIds = new Set<string | null>(codedGround?.excludedPointIds);
  const includedPoints = chosenPoints.filter(({ pointId }) => !excludedIds.has(pointId));
  const pegs = new Set(listUnlevelledPegs(includedPoints));
  const pegNames = [...pegs].map(({ name }) => name);
  const points = codedGround ? includedPoints.filter((point) => !pegs.has(point)) : includedPoints;
  const excludedNames = chosenPoints
    .filter(({ pointId }) => excludedIds.has(pointId))
    .map(({ name }) => name);
  const pointsPath = [input.points ? 'points' : 'typedPoints'];
  const breaklines = yield* scaleProgress(
    readBreaklines(input, chosenPoints, libraryLines),
    0.03,
    0.05,
  );
  if (!breaklines.ok) return breaklines;
  const boundary = readBoundary(input, chosenPoints, libraryLines);
  if (!boundary.ok) return boundary;
  // The coded toe of a stockpile can be concave.
  const toeJob = findEnclosingLine(input.base === 'own' ? libraryLines : [], points);
  const ring = boundary.value ?? (yield* scaleProgress(toeJob, 0.05, 0.05));
  const data = { points, breaklines: breaklines.value, boundary: ring };
  const builtSurface = yield* scaleProgress(buildSurface(data), 0.05, 0.85);
  const measures = yield* scaleProgress(measureSurface(builtSurface.surface, scaleFactor), 0.85, 1);
  if (measures.planArea >= MIN_PLAN_AREA) {
    const omissions = { excludedNames, pegNames: codedGround ? pegNames : [] };
    return createSuccess({ ...builtSurface, measures, ...omissions, hasBoundary: ring !== null }, [
      ...listDataWarnings(builtSurface),
      ...breaklines.warnings,
      ...warnByName(
        'designLevel',
        msg('Used with design levels, not measured ones'),
        codedGround ? [] : pegNames,
      ),
    ]);
  }
  if (points.length < 3 && points.length < chosenPoints.length) {
    const message = msg('The code library leaves out {names}. Turn it off to use them.', {
      names: describeNameList(excludedNames.concat(pegNames)),
    });
    return createFailure('excludedPoints', ['usesCodeLibrary'], message);
  }
  if (points.filter(({ z }) => z !== null).length < 3) {
    const [warning] = warnByName('noHeight', msg('These have none'), builtSurface.heightlessNames);
    return createFailure(
      'tooFewPoints',
      pointsPath,
      warning
        ? msg('A surface needs at least 3 points with heights. {message}', {
            message: warning.message,
          })
        : msg('A surface needs at least 3 points with heights'),
    );
  }
  return boundary.value
    ? createFailure('noArea', ['boundary'], msg('None of the ground is inside this boundary'))
    : createFailure(
        'collinear',
        pointsPath,
        msg('These points are in one line. Add a point to one side.'),
      );
}
