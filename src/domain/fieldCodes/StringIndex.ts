import { sortByKey } from '@/core/lists';
import { requireValue } from '@/core/outcome';

import { closesRectangle, type StringRun } from './buildPath';
import { type OpenLine, type StringNode } from './codedDrawing';
import { type CodeEntry, findCommand } from './parseCode';

export interface IndexedRun extends StringRun {
  /** The index in the project of the point of each node. */
  pointIndices: number[];
}

/** The centre of a circle joins no line. */
function joinsString(entry: CodeEntry): boolean {
  return entry.fieldCode.kind === 'line' && !findCommand(entry, 'circle');
}

function endsLine({ commands }: CodeEntry, nodeCount: number): boolean {
  return commands.some(
    (command) =>
      command.type === 'end' ||
      command.type === 'close' ||
      (command.type === 'rectangle' && closesRectangle(command, nodeCount)),
  );
}

function isInCurve(nodes: readonly StringNode[]): boolean {
  for (let index = nodes.length - 1; index >= 0; index--) {
    if (findCommand(nodes[index].entry, 'beginCurve')) return true;
    if (findCommand(nodes[index].entry, 'endCurve')) break;
  }
  return false;
}

/** Divides points into the runs of their strings. Points are pushed and popped in stack order. */
export class StringIndex {
  private readonly runsByString = new Map<string, IndexedRun[]>();
  /** The last run of each string whose last run has not ended, with its description once read. */
  private readonly openRuns = new Map<string, { run: IndexedRun; line?: OpenLine }>();

  /** Returns the run that gained a node, or null when `node` joins no string. */
  pushNode(node: StringNode, pointIndex: number, isRestarted: boolean): IndexedRun | null {
    const { entry } = node;
    if (!joinsString(entry)) return null;
    let runs = this.runsByString.get(entry.stringName);
    if (!runs) this.runsByString.set(entry.stringName, (runs = []));
    let run = runs.at(-1);
    if (!run || run.isEnded || isRestarted || findCommand(entry, 'begin')) {
      runs.push((run = { nodes: [], pointIndices: [], isEnded: false }));
    }
    run.nodes.push(node);
    run.pointIndices.push(pointIndex);
    run.isEnded = endsLine(entry, run.nodes.length);
    this.setLastRun(entry.stringName, run);
    return run;
  }

  /** Reverses the `pushNode` of `entry`. Returns the run that lost a node, which may now be empty. */
  popNode(entry: CodeEntry): IndexedRun | null {
    if (!joinsString(entry)) return null;
    const runs = requireValue(this.runsByString.get(entry.stringName), 'runs');
    const run = runs[runs.length - 1];
    run.nodes.pop();
    run.pointIndices.pop();
    run.isEnded = false;
    if (run.nodes.length === 0) runs.pop();
    this.setLastRun(entry.stringName, runs.at(-1));
    return run;
  }

  /** Most recently measured first. */
  listOpenLines(): OpenLine[] {
    const entries = sortByKey(
      [...this.openRuns],
      ([, { run }]) => -run.pointIndices[run.nodes.length - 1],
    );
    return entries.map(([stringName, openRun]) => {
      const { nodes } = openRun.run;
      const lastPoint = nodes[nodes.length - 1].point;
      return (openRun.line ??= {
        stringName,
        lastPoint,
        pointCount: nodes.length,
        isInCurve: isInCurve(nodes),
      });
    });
  }

  private setLastRun(stringName: string, run: IndexedRun | undefined): void {
    if (run && !run.isEnded) this.openRuns.set(stringName, { run });
    else this.openRuns.delete(stringName);
  }
}
