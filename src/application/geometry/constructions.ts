import type { DraftTexts } from '@/calculators/core/definition';
import { findCalculator } from '@/calculators/registry';
import { t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { computeDistance } from '@/domain/geometry/plane';
import type { PointList } from '@/model/pointList';
import { isSharedLine } from '@/model/sharedValues';
import { formatTrimmed } from '@/quantities/formatNumber';
import { METRES_PER_UNIT } from '@/quantities/units';

import { createCalculation } from '../calculations/createCalculation';
import { planCalculation } from '../calculations/planCalculationSave';
import type { PendingProject } from '../pendingProject';
import { readProject } from '../readRecords';
import { createPickDraft, listLineCorners, type PickPath } from './createPickDraft';
import type { MapPick } from './mapPick';

interface Construction {
  type: string;
  title: string;
  path: PickPath;
  texts?: DraftTexts;
  /** Grid metres from the start of `path`. */
  chainage?: number;
}

/** Adds a computed calculation to `project`. Resolves to its id, or to null when it has no result. */
export async function addConstruction(
  project: PendingProject,
  projectId: string,
  { type, title, path, texts, chainage }: Construction,
): Promise<string | null> {
  const definition = requireValue(findCalculator(type), `Calculator ${type}`);
  const { angleFormat, lengthUnit } = (await readProject(project, projectId)).units;
  const format = { angleFormat, lengthUnit, decimalSeparator: '.' } as const;
  const positionTexts = chainage !== undefined && {
    positions: [{ chainage: formatTrimmed(chainage / METRES_PER_UNIT[lengthUnit], 4) }],
  };
  const points = await project.getPoints(projectId);
  const draft = requireValue(
    createPickDraft(definition, path, format, points, { ...texts, ...positionTexts }),
    'draft',
  );
  if (positionTexts) draft.distanceBasis = 'grid';
  const calculation = createCalculation(definition, { projectId, title, draft });
  const outcome = await planCalculation(project, { calculation, definition });
  if (!outcome.ok) return null;
  project.addChanges(outcome.value);
  return calculation.id;
}

/** Whether a draft that holds only the ends of `side` follows them. */
function hasLinkedEnds({ corners, pickedLine }: PickPath): boolean {
  return (
    corners.every(({ pick }) => pick.point) ||
    Boolean(pickedLine?.figure.calculationType && isSharedLine(pickedLine.line))
  );
}

/** The calculation that gives a position on straight sides between project points or computed corners. */
export function findConstruction(
  { snap, line, crossedLine, e, n }: MapPick,
  points: PointList,
): Construction | null {
  if (!line || !['middle', 'intersection', 'nearest'].includes(snap)) return null;
  const sides = [line, crossedLine ?? []]
    .flat()
    .map((side) => listLineCorners(side, points, false));
  if (sides.some((side) => side.codedLine || !hasLinkedEnds(side))) return null;
  const corners = sides.flatMap((side) => side.corners);
  if (corners.some(({ curve }) => curve)) return null;
  const path = { corners, isClosed: false };
  const [a, b, c, d] = corners.map(({ pick }) => pick.name);
  if (snap === 'nearest') {
    const chainage = computeDistance(corners[0].pick, { e, n });
    return { type: 'line-arc', title: t('Point on {a}–{b}', { a, b }), path, chainage };
  }
  return crossedLine
    ? {
        type: 'intersection',
        title: t('Crossing of {a}–{b} and {c}–{d}', { a, b, c, d }),
        path,
        texts: { method: 'line-line' },
      }
    : { type: 'inverse', title: t('Middle of {a}–{b}', { a, b }), path };
}
