import { msg, t } from '@/core/message';
import { createFailure, createSuccess, type Outcome, requireValue } from '@/core/outcome';
import { getSideName } from '@/domain/area/area';
import { findCrossings } from '@/domain/area/crossings';
import { computeDistance } from '@/domain/geometry/plane';
import { type Breakline, type SurfacePoint } from '@/domain/surface/buildSurface';
import { POSITION_TOLERANCE } from '@/domain/surface/tolerance';
import type { Linework } from '@/model/datasets/linework';
import { describeNameList } from '@/quantities/formatText';

import type { InputPoint } from '../core/fields';
import { listCodedPoints, listLinePoints, listRowPoints, selectLines } from './lineSources';
import type { SurfaceInput } from './surfaceFields';

/** Imported linework bounds the surface in plan only: its heights are often 0 or of another design. */
function readImportedBoundary(linework: Linework, filter: string | null): Outcome<SurfacePoint[]> {
  const selectionOutcome = selectLines(linework, filter ? [filter] : [], 'boundaryLayer');
  if (!selectionOutcome.ok) return selectionOutcome;
  const closedLines = selectionOutcome.value.filter(
    ({ isClosed, vertices }) =>
      isClosed ||
      (vertices.length > 3 &&
        computeDistance(vertices[0], vertices[vertices.length - 1]) < POSITION_TOLERANCE),
  );
  if (closedLines.length === 0) {
    return createFailure(
      'noClosedLine',
      ['boundaryLayer'],
      msg('{filter} has no closed line', { filter: filter || msg('This linework') }),
    );
  }
  if (closedLines.length > 1) {
    const names = describeNameList(
      closedLines.map(({ name, layer }) => (layer ? `${name} (${layer})` : name)),
    );
    return createFailure(
      'ambiguous',
      ['boundaryLayer'],
      msg('Name one of the closed lines: {names}', { names }),
    );
  }
  return createSuccess(
    listLinePoints(closedLines[0]).map(({ e, n }, index) => ({
      name: t('vertex {number}', { number: index + 1 }),
      e,
      n,
      z: null,
    })),
  );
}

/** Drops repeated corners, and refuses a ring that crosses itself. */
function validateRing(corners: SurfacePoint[], fieldKey: string): Outcome<SurfacePoint[]> {
  const ring = corners.filter(
    (corner, index) =>
      computeDistance(corner, corners[(index + 1) % corners.length]) >= POSITION_TOLERANCE,
  );
  if (ring.length < 3)
    return createFailure(
      'tooFewPoints',
      [fieldKey],
      msg('A boundary needs at least 3 different points'),
    );
  const [crossing] = findCrossings(ring);
  if (!crossing) return createSuccess(ring);
  const [first, second] = crossing.map((index) => getSideName(ring, index));
  return createFailure(
    'selfCrossing',
    [fieldKey],
    msg('The boundary crosses itself: {first} meets {second}', { first, second }),
  );
}

export function readBoundary(
  input: SurfaceInput,
  points: readonly InputPoint[],
  libraryLines: readonly Breakline[],
): Outcome<SurfacePoint[] | null> {
  if (input.boundaryPoints)
    return validateRing(listRowPoints(input.boundaryPoints, t('Corner')), 'boundaryPoints');
  if (input.boundaryLinework) {
    const corners = readImportedBoundary(input.boundaryLinework.content, input.boundaryLayer);
    return corners.ok ? validateRing(corners.value, 'boundaryLinework') : corners;
  }
  if (input.boundary !== 'code') return createSuccess(null);
  const code = requireValue(input.boundaryCode, 'boundaryCode');
  const path = ['boundaryCode'];
  if (input.surface)
    return createFailure(
      'noCodes',
      path,
      msg('A saved surface has no codes. Use points or linework.'),
    );
  if (code === '') return createFailure('blank', path, msg('Enter the code'));
  const codedPoints = listCodedPoints(points, code, libraryLines);
  if (codedPoints.length === 0)
    return createFailure(
      'unknownCode',
      path,
      msg('None of the ground points has the code {code}', { code }),
    );
  return validateRing(codedPoints, 'boundaryCode');
}
