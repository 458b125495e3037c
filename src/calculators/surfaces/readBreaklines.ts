import type { Job } from '@/core/job';
import { msg, t } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import type { Breakline } from '@/domain/surface/buildSurface';
import type { Linework } from '@/model/datasets/linework';
import { getNameKey } from '@/model/pointNames';

import type { InputPoint } from '../core/fields';
import { warnByName } from '../core/reportParts';
import {
  listCodedPoints,
  listLinePoints,
  listRowPoints,
  selectLines,
  splitList,
} from './lineSources';
import type { SurfaceInput } from './surfaceFields';

function readPointLines(rows: NonNullable<SurfaceInput['breaklinePoints']>): Outcome<Breakline[]> {
  const rowPoints = listRowPoints(rows, t('Line point'));
  const lines: Breakline[] = [];
  let startIndex = 0;
  for (const [index, { join }] of rows.entries()) {
    if (join === 'continue' && index < rows.length - 1) continue;
    if (index === startIndex) {
      return createFailure(
        'tooFewPoints',
        ['breaklinePoints'],
        msg('The line at {name} needs a second point', { name: rowPoints[index].name }),
      );
    }
    const points = rowPoints.slice(startIndex, index + 1);
    const name = t('{from} to {to}', { from: points[0].name, to: rowPoints[index].name });
    lines.push({ name, points: join === 'close' ? [...points, points[0]] : points });
    startIndex = index + 1;
  }
  return createSuccess(lines);
}

function* readImportedLines(linework: Linework, filters: string[]): Job<Outcome<Breakline[]>> {
  const selectionOutcome = selectLines(linework, filters, 'breaklineLayers');
  if (!selectionOutcome.ok) return selectionOutcome;
  const lines: Breakline[] = [];
  const flatNames: string[] = [];
  const zeroNames: string[] = [];
  for (const [index, line] of selectionOutcome.value.entries()) {
    yield index / selectionOutcome.value.length;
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
    ...warnByName('lineWithoutHeights', msg('Lines left out, with no heights'), flatNames),
    ...warnByName('lineAtZero', msg('Used at height 0, but may be 2D lines'), zeroNames),
  ]);
}

/** A code that `input` names is joined as it says, in place of its lines in `libraryLines`. */
export function* readBreaklines(
  input: SurfaceInput,
  points: readonly InputPoint[],
  libraryLines: readonly Breakline[],
): Job<Outcome<Breakline[]>> {
  const codedLines: Breakline[] = [];
  for (const fieldKey of ['breaklineCodes', 'loopCodes'] as const) {
    for (const code of splitList(input[fieldKey])) {
      yield 0;
      // Joining these would bridge the gaps at which the surveyor ended the line.
      if (libraryLines.filter(({ name }) => getNameKey(name) === getNameKey(code)).length > 1)
        continue;
      const codedPoints = listCodedPoints(points, code, libraryLines);
      if (codedPoints.length < 2)
        return createFailure(
          'unknownCode',
          [fieldKey],
          msg('Fewer than 2 of the ground points have the code {code}', { code }),
        );
      codedLines.push({
        name: code,
        points: fieldKey === 'loopCodes' ? [...codedPoints, codedPoints[0]] : codedPoints,
      });
    }
  }
  const pointLines = readPointLines(input.breaklinePoints ?? []);
  if (!pointLines.ok) return pointLines;
  const importOutcome = yield* readImportedLines(
    input.breaklineLinework?.content ?? { lines: [] },
    splitList(input.breaklineLayers),
  );
  if (!importOutcome.ok) return importOutcome;
  const namedKeys = new Set(codedLines.map(({ name }) => getNameKey(name)));
  const otherLines = libraryLines.filter(({ name }) => !namedKeys.has(getNameKey(name)));
  return createSuccess(
    codedLines.concat(otherLines, pointLines.value, importOutcome.value),
    importOutcome.warnings,
  );
}
