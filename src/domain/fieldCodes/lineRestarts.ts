import { completeJob, type Job } from '@/core/job';
import { appendToGroup } from '@/core/lists';
import { repeatInSlices } from '@/core/slices';
import type { CodeLibrary } from '@/model/codeLibrary';
import { createId } from '@/model/id';
import type { LineEdit, RestartEdit } from '@/model/lineEdit';
import { isPlotted, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import { getNodeKey, getNodeLink } from './applyLineEdits';
import type { StringNode } from './codedDrawing';
import type { DrawingRules } from './CodedDrawingBuilder';
import { parseCode } from './parseCode';
import { StringIndex } from './StringIndex';

type LineRules = Pick<DrawingRules, 'library' | 'edits'>;
type PointLookup = Pick<PointList, 'all' | 'findById'>;

/** By `getNodeKey`: the id of the point before a node in its line, or undefined at the start of a line. */
export type PreviousIds = Map<string, string | undefined>;

/** Returns a function that finds the latest `restart` edit of a node, given the points that exist. */
export function createRestartFinder(
  edits: readonly LineEdit[],
): (node: StringNode, points: PointLookup) => RestartEdit | undefined {
  const restarts = new Map<string, RestartEdit[]>();
  for (const edit of edits)
    if (edit.type === 'restart') appendToGroup(restarts, edit.node.pointId, edit);
  return ({ point, entry }, points) =>
    restarts
      .get(point.id)
      ?.findLast(
        ({ node, deletedPointId = '' }) =>
          node.key === entry.key && !points.findById(deletedPointId),
      );
}

function listNodes(library: CodeLibrary, point: SurveyPoint | undefined): StringNode[] {
  return point?.code && isPlotted(point)
    ? parseCode(library, point.code).entries.map((entry) => ({ point, entry }))
    : [];
}

/** How `points` are joined. A point that fails `isKept` is skipped, so that its neighbours join. */
export function* indexPreviousIds(
  { library, edits }: LineRules,
  points: PointLookup,
  isKept: (pointId: string) => boolean,
): Job<PreviousIds> {
  const findRestart = createRestartFinder(edits);
  const strings = new StringIndex();
  const previousIds: PreviousIds = new Map();
  const lastKeptIds = new Map<object, string>();
  yield* repeatInSlices(points.all.length, (index) => {
    for (const node of listNodes(library, points.all[index])) {
      const run = strings.pushNode(node, index, findRestart(node, points));
      if (!run || !isKept(node.point.id)) continue;
      previousIds.set(getNodeKey(getNodeLink(node)), lastKeptIds.get(run));
      lastKeptIds.set(run, node.point.id);
    }
  });
  return previousIds;
}

/**
 * The edits that join those of `points` that pass `isEditable` as in `expectedIds`. A node starts a
 * line where its expected previous point no longer ends one.
 */
export function* listJoiningEdits(
  { library, edits }: LineRules,
  points: PointLookup,
  expectedIds: PreviousIds,
  isEditable: (pointId: string) => boolean = () => true,
): Job<RestartEdit[]> {
  const findRestart = createRestartFinder(edits);
  const strings = new StringIndex();
  const newEdits: RestartEdit[] = [];
  yield* repeatInSlices(points.all.length, (index) => {
    for (const node of listNodes(library, points.all[index])) {
      const link = getNodeLink(node);
      const previousPointId = expectedIds.get(getNodeKey(link));
      let restart = findRestart(node, points);
      if (isEditable(link.pointId) && strings.findPreviousId(node, restart) !== previousPointId) {
        restart = { id: createId(), type: 'restart', node: link, previousPointId };
        newEdits.push(restart);
      }
      strings.pushNode(node, index, restart);
    }
  });
  return newEdits;
}

/** The edits that keep every other line as it is when a point that begins or ends one is deleted. */
export function listRestartEdits(
  rules: LineRules,
  points: PointList,
  deletedIds: ReadonlySet<string>,
): LineEdit[] {
  const editedIds = new Set(
    rules.edits.flatMap((edit) =>
      edit.type === 'restart' ? [edit.node.pointId, edit.previousPointId] : [],
    ),
  );
  // One deletion is restored as a whole, so any of its points stands for all.
  const deletedPointId = [...deletedIds].find(
    (id) =>
      editedIds.has(id) ||
      listNodes(rules.library, points.findById(id)).some(({ entry }) => entry.commands.length > 0),
  );
  if (!deletedPointId) return [];
  const isKept = (id: string): boolean => !deletedIds.has(id);
  const keptPoints: PointLookup = {
    all: points.all.filter(({ id }) => isKept(id)),
    findById: (id) => (isKept(id) ? points.findById(id) : undefined),
  };
  const expectedIds = completeJob(indexPreviousIds(rules, points, isKept));
  return completeJob(listJoiningEdits(rules, keptPoints, expectedIds)).map((edit) => ({
    ...edit,
    deletedPointId,
  }));
}
