import { dequal } from 'dequal/lite';

import { runJob } from '@/core/job';
import type { CodedDrawing } from '@/domain/fieldCodes/codedDrawing';
import { CodedDrawingBuilder, type DrawingRules } from '@/domain/fieldCodes/CodedDrawingBuilder';
import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import { resolveLineEdit } from '@/domain/fieldCodes/resolveLineEdit';
import type { CodeLibrary } from '@/model/codeLibrary';
import type { PointList } from '@/model/pointList';
import { METRES_PER_UNIT } from '@/quantities/units';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';

/** Only the open project is drawn repeatedly, so one builder is kept. */
let latestBuilder: CodedDrawingBuilder | null = null;
let buildQueue: Promise<unknown> = Promise.resolve();
const drawings = new WeakMap<
  PointList['all'],
  { rules: DrawingRules; drawing: Promise<CodedDrawing> }
>();

function areSameRules(first: DrawingRules, second: DrawingRules): boolean {
  return (
    first.library === second.library &&
    first.metresPerUnit === second.metresPerUnit &&
    first.edits.length === second.edits.length &&
    first.edits.every((edit, index) => dequal(edit, second.edits[index]))
  );
}

export async function readCodeLibrary(
  reader: ProjectReader,
  projectId: string,
): Promise<CodeLibrary> {
  const [library = DEFAULT_CODE_LIBRARY] = await reader.listRecords(projectId, 'codeLibraries');
  return library;
}

export async function readDrawingRules(
  reader: ProjectReader,
  projectId: string,
): Promise<DrawingRules> {
  const [{ units }, points, library, storedEdits] = await Promise.all([
    readProject(reader, projectId),
    reader.getPoints(projectId),
    readCodeLibrary(reader, projectId),
    reader.listRecords(projectId, 'lineEdits'),
  ]);
  const edits = storedEdits.map((edit) => resolveLineEdit(library, points, edit));
  return { library, edits, metresPerUnit: METRES_PER_UNIT[units.lengthUnit] };
}

/** What the codes of a project draw. It derives from the current points, and is never stored. */
export async function readCodedDrawing(
  reader: ProjectReader,
  projectId: string,
): Promise<CodedDrawing> {
  const [points, rules] = await Promise.all([
    reader.getPoints(projectId),
    readDrawingRules(reader, projectId),
  ]);
  const cachedDrawing = drawings.get(points.all);
  if (cachedDrawing && areSameRules(cachedDrawing.rules, rules)) return cachedDrawing.drawing;

  if (!latestBuilder || !areSameRules(latestBuilder.rules, rules))
    latestBuilder = new CodedDrawingBuilder(rules);
  const builder = latestBuilder;
  const buildDrawing = (): Promise<CodedDrawing> => runJob(builder.buildDrawing(points));
  const drawing = buildQueue.then(buildDrawing, buildDrawing);
  buildQueue = drawing;
  drawings.set(points.all, { rules, drawing });
  return drawing;
}
