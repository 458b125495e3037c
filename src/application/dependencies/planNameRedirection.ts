import { dequal } from 'dequal/lite';

import { getRows, setRows } from '@/calculators/core/editDraft';
import { openCalculation } from '@/calculators/openCalculation';
import { levelBookCalculator } from '@/calculators/traverses/levelling/levelBookCalculator';
import type { Calculation } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import { isPlotted, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { getNameKey } from '@/model/pointNames';

import { planCalculation } from '../calculations/planCalculationSave';
import { planCodeRedirection } from '../codes/planCodeRedirection';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';
import { isSameLocation } from './storedOutputs';

interface Rename {
  before: SurveyPoint;
  after: SurveyPoint;
}

/** Keyed by `getNameKey` of the old name. */
type NewNames = ReadonlyMap<string, string>;

export function listRenames(points: PointList, changes: ChangeSet): Rename[] {
  return (changes.points?.put ?? []).flatMap((after) => {
    const before = points.findById(after.id);
    return before && before.name !== after.name ? { before, after } : [];
  });
}

function indexNewNames(renames: readonly Rename[]): NewNames {
  return new Map(renames.map(({ before, after }) => [getNameKey(before.name), after.name]));
}

function keepsLocation({ before, after }: Rename): boolean {
  return !before.positionOrigin?.isRelocated && isPlotted(after) && isSameLocation(before, after);
}

/** Renames the rows of a level book, and the links of the points that follow those rows. */
async function planLevelBookRows(
  reader: ProjectReader,
  levelBook: Calculation,
  newNames: NewNames,
): Promise<ChangeSet> {
  const openedBook = openCalculation(levelBook);
  if (!openedBook) return {};
  const { id, projectId, draft, status, updatedAt } = openedBook.calculation;
  const oldRows = getRows(draft, 'readings');
  const rows = oldRows.map((row) => {
    const name = newNames.get(getNameKey(row.cells.name as string));
    return name ? { ...row, cells: { ...row.cells, name } } : row;
  });
  if (rows.every((row, index) => row === oldRows[index])) return {};
  const calculation: Calculation = {
    ...openedBook.calculation,
    draft: setRows(draft, 'readings', rows),
    status: status === 'draft' ? status : 'stale',
    updatedAt: Math.max(Date.now(), updatedAt + 1),
  };
  const outcome =
    status === 'computed' ? await planCalculation(reader, { ...openedBook, calculation }) : null;
  const put = (await reader.getPoints(projectId)).all.flatMap((point) => {
    const link = point.levelOrigin;
    const name = link?.calculationId === id && newNames.get(getNameKey(link.name ?? ''));
    return name ? { ...point, levelOrigin: { ...link, name } } : [];
  });
  return {
    ...(outcome?.ok ? outcome.value : { calculations: { put: [calculation] } }),
    points: { put },
  };
}

/** An accepted network finds the point of a level book row by the name of the row. */
async function planNetworkRowLinks(
  reader: ProjectReader,
  projectId: string,
  newNames: NewNames,
): Promise<ChangeSet> {
  const put = (await reader.listRecords(projectId, 'acceptedNetworks')).flatMap((network) => {
    const levelRuns = network.scope.levelRuns.map((run) => ({
      ...run,
      links: run.links.map((link) => ({
        ...link,
        name: newNames.get(getNameKey(link.name)) ?? link.name,
      })),
    }));
    return dequal(levelRuns, network.scope.levelRuns)
      ? []
      : { ...network, scope: { ...network.scope, levelRuns } };
  });
  return { records: { acceptedNetworks: { put } } };
}

/**
 * Updates what refers to points by name, after `renames` have been applied to `reader`. A staff reading
 * belongs to its location, so its row keeps the old name of a point that has moved.
 */
export async function planNameRedirection(
  reader: ProjectReader,
  projectId: string,
  renames: readonly Rename[],
): Promise<ChangeSet> {
  const project = new PendingProject(reader);
  project.addChanges(await planCodeRedirection(project, projectId, indexNewNames(renames)));
  const rowNames = indexNewNames(renames.filter(keepsLocation));
  if (rowNames.size === 0) return project.getChanges();
  const summaries = (await project.listCalculations(projectId)).filter(
    ({ type }) => type === levelBookCalculator.type,
  );
  for (const levelBook of await readRecords(summaries, project.getCalculation))
    project.addChanges(await planLevelBookRows(project, levelBook, rowNames));
  return project.addChanges(await planNetworkRowLinks(project, projectId, rowNames)).getChanges();
}
