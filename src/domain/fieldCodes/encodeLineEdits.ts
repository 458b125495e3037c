import { type Job, scaleProgress } from '@/core/job';
import { mapInSlices, mapInSteps } from '@/core/slices';
import { getCrewName } from '@/model/crew';
import type { Vertex } from '@/model/geometry';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import { getNodeKey, getNodeLink } from './applyLineEdits';
import type { CodedLine, StringNode } from './codedDrawing';
import { CodedDrawingBuilder, type DrawingRules } from './CodedDrawingBuilder';
import { addCommand, removeCommand } from './composeCode';
import { listCodedLines } from './drawingQueries';
import { listPathNodes } from './lineEditing';
import { findCommand } from './parseCode';

export interface EncodedEdits {
  /** The codes that differ from the observed ones, by point id. */
  codes: Map<string, string>;
  /** The lines that `codes` draw differently from the edits, such as a curve that was reordered. */
  inexactLineNames: string[];
}

interface NodePair {
  start: StringNode;
  end: StringNode;
  /** The same in either direction. */
  key: string;
}

function listPairs<Item>(items: readonly Item[], isClosed: boolean): [Item, Item][] {
  return (isClosed ? items : items.slice(0, -1)).map((item, index) => [
    item,
    items[(index + 1) % items.length],
  ]);
}

function listNodePairs({ path }: CodedLine): NodePair[] {
  return (path ? listPairs(listPathNodes(path), path.isClosed) : []).map(([start, end]) => ({
    start,
    end,
    key: [start, end].map(getNodeLink).map(getNodeKey).sort().join(),
  }));
}

/** Each is the same in either direction. */
function listSegmentKeys({ vertices, isClosed }: CodedLine): string[] {
  const formatVertex = ({ e, n }: Vertex): string => `${e.toFixed(5)} ${n.toFixed(5)}`;
  return listPairs(vertices, isClosed).map((ends) =>
    [...ends.map(formatVertex).sort(), Math.abs(ends[0].bulge ?? 0).toFixed(6)].join(),
  );
}

function* flatMapLines<Item>(
  lines: readonly CodedLine[],
  listItems: (line: CodedLine) => Item[],
): Job<Item[]> {
  return (yield* scaleProgress(mapInSteps(lines, listItems), 0, 0)).flat();
}

/** The names of the `lines` that have a segment which `otherLines` lack. */
function* listUnmatchedNames(lines: CodedLine[], otherLines: CodedLine[]): Job<string[]> {
  const otherKeys = new Set(yield* flatMapLines(otherLines, listSegmentKeys));
  return yield* flatMapLines(lines, (line) =>
    listSegmentKeys(line).every((key) => otherKeys.has(key)) ? [] : [line.name],
  );
}

/**
 * Gives the codes from which a program without `rules.edits` draws the edited lines: an end command
 * for each removed segment, and a join command for each added one. It reports no progress.
 */
export function* encodeLineEdits(points: PointList, rules: DrawingRules): Job<EncodedEdits> {
  const { library, edits } = rules;
  const codes = new Map<string, string>();
  if (edits.length === 0 && !points.all.some(getCrewName)) return { codes, inexactLineNames: [] };
  function* buildLines(builder: CodedDrawingBuilder, all: PointList['all']): Job<CodedLine[]> {
    return listCodedLines(yield* scaleProgress(builder.buildDrawing({ ...points, all }), 0, 0));
  }
  const getCode = ({ id, code }: SurveyPoint): string => codes.get(id) ?? code ?? '';
  // A point file has no attributes, and so no crews to keep strings apart.
  const filePoints = yield* scaleProgress(
    mapInSlices(points.all, (point) => ({ ...point, attributes: undefined })),
    0,
    0,
  );
  const uneditedBuilder = new CodedDrawingBuilder({ ...rules, edits: [] });
  const editedLines = yield* buildLines(new CodedDrawingBuilder(rules), points.all);
  const editedPairs = yield* flatMapLines(editedLines, listNodePairs);
  const addedPairs = new Map(editedPairs.map((pair) => [pair.key, pair]));

  for (const line of yield* buildLines(uneditedBuilder, filePoints)) {
    yield 0;
    const pairs = listNodePairs(line);
    const isWhole = pairs.every(({ key }) => addedPairs.has(key));
    for (const { start, key } of pairs) {
      const { point, entry } = start;
      // After a break, a close command would return to the wrong point.
      if (isWhole || (addedPairs.has(key) && !findCommand(entry, 'close'))) addedPairs.delete(key);
      else {
        const openCode = removeCommand(library, getCode(point), entry.key, 'close');
        codes.set(point.id, addCommand(library, openCode, entry.key, 'end'));
      }
    }
  }
  for (const { start, end } of addedPairs.values()) {
    const { point, entry } = end;
    codes.set(point.id, addCommand(library, getCode(point), entry.key, 'join', start.point.name));
  }

  const recodedLines = yield* buildLines(
    uneditedBuilder,
    filePoints.map((point) => (codes.has(point.id) ? { ...point, code: getCode(point) } : point)),
  );
  const inexactNames = new Set([
    ...(yield* listUnmatchedNames(editedLines, recodedLines)),
    ...(yield* listUnmatchedNames(recodedLines, editedLines)),
  ]);
  return { codes, inexactLineNames: [...inexactNames] };
}
