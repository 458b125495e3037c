import { appendToGroup } from '@/core/lists';
import { createId } from '@/model/id';
import type { LineEdit } from '@/model/lineEdit';
import { isPlotted, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import { getNodeLink } from './applyLineEdits';
import type { StringNode } from './codedDrawing';
import type { DrawingRules } from './CodedDrawingBuilder';
import { findCommand, parseCode } from './parseCode';
import { type IndexedRun, StringIndex } from './StringIndex';

type RestartEdit = Extract<LineEdit, { type: 'restart' }>;

/** Returns a test for whether a `restart` edit starts a line at a node, given the points that exist. */
export function createRestartTest(
  edits: readonly LineEdit[],
): (node: StringNode, points: PointList) => boolean {
  const restarts = new Map<string, RestartEdit[]>();
  for (const edit of edits)
    if (edit.type === 'restart') appendToGroup(restarts, edit.node.pointId, edit);
  return ({ point, entry }, points) =>
    restarts
      .get(point.id)
      ?.some(
        ({ node, deletedPointId }) => node.key === entry.key && !points.findById(deletedPointId),
      ) ?? false;
}

/** The edits that keep two lines apart when the point that ends one or begins the other is deleted. */
export function listRestartEdits(
  { library, edits }: Pick<DrawingRules, 'library' | 'edits'>,
  points: PointList,
  deletedIds: ReadonlySet<string>,
): LineEdit[] {
  const isRestarted = createRestartTest(edits);
  const listNodes = (point: SurveyPoint | undefined): StringNode[] =>
    point && isPlotted(point)
      ? parseCode(library, point.code).entries.map((entry) => ({ point, entry }))
      : [];
  const deletedNodes = [...deletedIds].flatMap((id) => listNodes(points.findById(id)));
  if (!deletedNodes.some((node) => node.entry.commands.length > 0 || isRestarted(node, points)))
    return [];

  const strings = new StringIndex();
  /** Of the last kept node of each string whose line goes on, with a point deleted since then. */
  const openEnds = new Map<string, { run: IndexedRun; deletedPointId?: string }>();
  return points.all.flatMap(listNodes).flatMap((node): LineEdit[] => {
    const run = strings.pushNode(node, 0, isRestarted(node, points));
    const openEnd = openEnds.get(node.entry.stringName);
    if (!run) return [];
    if (deletedIds.has(node.point.id)) {
      if (openEnd) openEnd.deletedPointId = node.point.id;
      return [];
    }
    if (run.isEnded) openEnds.delete(node.entry.stringName);
    else openEnds.set(node.entry.stringName, { run });
    if (!openEnd?.deletedPointId || openEnd.run === run || findCommand(node.entry, 'begin'))
      return [];
    return [
      {
        id: createId(),
        type: 'restart',
        node: getNodeLink(node),
        deletedPointId: openEnd.deletedPointId,
      },
    ];
  });
}
