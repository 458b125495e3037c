import { findCrossings } from '@/domain/area/crossings';
import { computeDistance } from '@/domain/geometry/plane';
import { flattenPolyline } from '@/domain/geometry/polyline';
import type { Job } from '@/domain/job';
import { sortByKey } from '@/domain/lists';
import { createFailure, createSuccess, requireValue, type Outcome } from '@/domain/outcome';
import type { Breakline, SurfacePoint } from '@/domain/surface/buildSurface';
import { POSITION_TOLERANCE } from '@/domain/surface/tolerance';
import type { Linework } from '@/model/datasets/linework';
import { getNameKey, getNameSortKey } from '@/model/pointNames';
import { formatNameList } from '@/quantities/formatText';

import type { InputPoint } from '../core/fields';
import { warnByName } from '../core/reportParts';
import type { SurfaceInput } from './surfaceFields';

type ImportedLine = Linework['lines'][number];

/** Metres between an imported arc and its chords. */
const ARC_TOLERANCE = 0.005;

function splitList(text: string | null): string[] {
  return (text ?? '')
    .split(/[,;]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

function listCodedPoints(points: readonly InputPoint[], code: string): InputPoint[] {
  const codeKey = getNameKey(code);
  const coded = points.filter((point) => point.code !== null && getNameKey(point.code) === codeKey);
  return sortByKey(coded, ({ name }) => getNameSortKey(name));
}

/** The points of a table. An unnamed one is called after its row. */
export function listRowPoints(rows: { point: InputPoint }[], rowLabel: string): InputPoint[] {
  return rows.map(({ point }, index) => ({
    ...point,
    name: point.name || `${rowLabel} ${index + 1}`,
  }));
}

function readPointLines(rows: NonNullable<SurfaceInput['breaklinePoints']>): Outcome<Breakline[]> {
  const rowPoints = listRowPoints(rows, 'Line point');
  const lines: Breakline[] = [];
  let startIndex = 0;
  for (const [index, { join }] of rows.entries()) {
    if (join === 'continue' && index < rows.length - 1) continue;
    if (index === startIndex) {
      return createFailure(
        'tooFewPoints',
        ['breaklinePoints'],
        `The line at ${rowPoints[index].name} needs a second point`,
      );
    }
    const points = rowPoints.slice(startIndex, index + 1);
    const name = `${points[0].name} to ${rowPoints[index].name}`;
    lines.push({ name, points: join === 'close' ? [...points, points[0]] : points });
    startIndex = index + 1;
  }
  return createSuccess(lines);
}

/** The lines whose layer or name is listed, or all when none is. Unnamed ones are numbered as on the plan. */
function selectLines(
  { lines }: Linework,
  filters: string[],
  fieldKey: string,
): Outcome<ImportedLine[]> {
  const named = lines.map((line, index) => ({ ...line, name: line.name || `Line ${index + 1}` }));
  const isMatch = ({ name, layer }: ImportedLine, filter: string): boolean =>
    [name, layer].some((text) => getNameKey(text) === getNameKey(filter));
  const unmatched = filters.find((filter) => !named.some((line) => isMatch(line, filter)));
  if (unmatched) {
    const choices = formatNameList([...new Set(named.map(({ name, layer }) => layer || name))]);
    return createFailure(
      'unknownLayer',
      [fieldKey],
      `No layer or line is called ${unmatched}. This linework has ${choices}.`,
    );
  }
  return createSuccess(
    filters.length === 0
      ? named
      : named.filter((line) => filters.some((filter) => isMatch(line, filter))),
  );
}

function listLinePoints(line: ImportedLine): SurfacePoint[] {
  return flattenPolyline(line, ARC_TOLERANCE).map(({ e, n, z }) => ({
    name: line.name,
    e,
    n,
    z: z ?? null,
  }));
}

function* readImportedLines(linework: Linework, filters: string[]): Job<Outcome<Breakline[]>> {
  const selected = selectLines(linework, filters, 'breaklineLayers');
  if (!selected.ok) return selected;
  const lines: Breakline[] = [];
  const flatNames: string[] = [];
  const zeroNames: string[] = [];
  for (const [index, line] of selected.value.entries()) {
    yield index / selected.value.length;
    const points = listLinePoints(line);
    // CAD writes a 2D line at height 0, so such a line is used only when the user names it.
    const isAtZero = points.every(({ z }) => z === 0);
    if (points.some(({ z }) => z === null) || (isAtZero && filters.length === 0)) {
      flatNames.push(line.name);
      continue;
    }
    if (isAtZero) zeroNames.push(line.name);
    lines.push({ name: line.name, points });
  }
  return createSuccess(lines, [
    ...warnByName('lineWithoutHeights', 'Lines left out, with no heights', flatNames),
    ...warnByName('lineAtZero', 'Used at height 0, but may be 2D lines', zeroNames),
  ]);
}

export function* readBreaklines(
  input: SurfaceInput,
  points: readonly InputPoint[],
): Job<Outcome<Breakline[]>> {
  const codedLines: Breakline[] = [];
  for (const fieldKey of ['breaklineCodes', 'loopCodes'] as const) {
    for (const code of splitList(input[fieldKey])) {
      yield 0;
      const coded = listCodedPoints(points, code);
      if (coded.length < 2)
        return createFailure(
          'unknownCode',
          [fieldKey],
          `Fewer than 2 of the ground points have the code ${code}`,
        );
      codedLines.push({
        name: code,
        points: fieldKey === 'loopCodes' ? [...coded, coded[0]] : coded,
      });
    }
  }
  const pointLines = readPointLines(input.breaklinePoints ?? []);
  if (!pointLines.ok) return pointLines;
  const imported = yield* readImportedLines(
    input.breaklineLinework?.content ?? { lines: [] },
    splitList(input.breaklineLayers),
  );
  if (!imported.ok) return imported;
  return createSuccess(codedLines.concat(pointLines.value, imported.value), imported.warnings);
}

/** Imported linework bounds the surface in plan only: its heights are often 0 or of another design. */
function readImportedBoundary(linework: Linework, filter: string | null): Outcome<SurfacePoint[]> {
  const selected = selectLines(linework, filter ? [filter] : [], 'boundaryLayer');
  if (!selected.ok) return selected;
  const closedLines = selected.value.filter(
    ({ isClosed, vertices }) =>
      isClosed ||
      (vertices.length > 3 &&
        computeDistance(vertices[0], vertices[vertices.length - 1]) < POSITION_TOLERANCE),
  );
  if (closedLines.length === 0) {
    return createFailure(
      'noClosedLine',
      ['boundaryLayer'],
      `${filter || 'This linework'} has no closed line`,
    );
  }
  if (closedLines.length > 1) {
    const names = formatNameList(
      closedLines.map(({ name, layer }) => (layer ? `${name} (${layer})` : name)),
    );
    return createFailure('ambiguous', ['boundaryLayer'], `Name one of the closed lines: ${names}`);
  }
  return createSuccess(
    listLinePoints(closedLines[0]).map(({ e, n }, index) => ({
      name: `vertex ${index + 1}`,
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
      'A boundary needs at least 3 different points',
    );
  const [crossing] = findCrossings(ring);
  if (!crossing) return createSuccess(ring);
  const [first, second] = crossing.map(
    (index) => `${ring[index].name} to ${ring[(index + 1) % ring.length].name}`,
  );
  return createFailure(
    'selfCrossing',
    [fieldKey],
    `The boundary crosses itself: ${first} meets ${second}`,
  );
}

export function readBoundary(
  input: SurfaceInput,
  points: readonly InputPoint[],
): Outcome<SurfacePoint[] | null> {
  if (input.boundaryPoints)
    return validateRing(listRowPoints(input.boundaryPoints, 'Corner'), 'boundaryPoints');
  if (input.boundaryLinework) {
    const corners = readImportedBoundary(input.boundaryLinework.content, input.boundaryLayer);
    return corners.ok ? validateRing(corners.value, 'boundaryLinework') : corners;
  }
  if (input.boundary !== 'code') return createSuccess(null);
  const code = requireValue(input.boundaryCode, 'boundaryCode');
  const path = ['boundaryCode'];
  if (input.surface)
    return createFailure('noCodes', path, 'A saved surface has no codes. Use points or linework.');
  if (code === '') return createFailure('blank', path, 'Enter the code');
  const coded = listCodedPoints(points, code);
  if (coded.length === 0)
    return createFailure('unknownCode', path, `None of the ground points has the code ${code}`);
  return validateRing(coded, 'boundaryCode');
}
