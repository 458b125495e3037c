import { appendToGroup, sortByKey } from '@/core/lists';
import { requireValue } from '@/core/outcome';
import { getCrewName } from '@/model/crew';
import type { RestartEdit } from '@/model/lineEdit';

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

function getLastPoint({ nodes }: IndexedRun): StringNode['point'] {
  return nodes[nodes.length - 1].point;
}

/**
 * Divides points into the runs of their strings. Each crew has its own open run of a string. Points
 * are pushed and popped in stack order.
 */
export class StringIndex {
  /** The run of each node, by string name and then by crew name. */
  private readonly runStacks = new Map<string, Map<string, IndexedRun[]>>();
  /** The run that the next shot on this device would continue, with its description once read. */
  private readonly openRuns = new Map<string, { run: IndexedRun; line?: OpenLine }>();

  /** Returns the run that gained a node, or null when `node` joins no string. */
  pushNode(node: StringNode, pointIndex: number, restart?: RestartEdit): IndexedRun | null {
    const { entry, point } = node;
    if (!joinsString(entry)) return null;
    const run = this.findContinuedRun(node, restart) ?? {
      nodes: [],
      pointIndices: [],
      isEnded: false,
    };
    run.nodes.push(node);
    run.pointIndices.push(pointIndex);
    run.isEnded = endsLine(entry, run.nodes.length);
    appendToGroup(this.getRunStacks(entry.stringName), getCrewName(point), run);
    this.updateOpenRun(entry.stringName);
    return run;
  }

  /** Reverses the `pushNode` of a node. Returns the run that lost it, which may now be empty. */
  popNode({ entry, point }: StringNode): IndexedRun | null {
    if (!joinsString(entry)) return null;
    const runs = this.getRunStacks(entry.stringName).get(getCrewName(point));
    const run = requireValue(runs?.pop(), 'run');
    run.nodes.pop();
    run.pointIndices.pop();
    run.isEnded = false;
    this.updateOpenRun(entry.stringName);
    return run;
  }

  /** The id of the point that `pushNode` would join `node` to. */
  findPreviousId(node: StringNode, restart?: RestartEdit): string | undefined {
    const run = joinsString(node.entry) ? this.findContinuedRun(node, restart) : undefined;
    return run && getLastPoint(run).id;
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

  private getRunStacks(stringName: string): Map<string, IndexedRun[]> {
    let stacks = this.runStacks.get(stringName);
    if (!stacks) this.runStacks.set(stringName, (stacks = new Map()));
    return stacks;
  }

  private findContinuedRun(
    { entry, point }: StringNode,
    restart: RestartEdit | undefined,
  ): IndexedRun | undefined {
    if (findCommand(entry, 'begin')) return undefined;
    if (!restart) return this.findOpenRun(entry.stringName, getCrewName(point));
    if (!restart.previousPointId) return undefined;
    return [...this.getRunStacks(entry.stringName).values()]
      .flat()
      .find((run) => !run.isEnded && getLastPoint(run).id === restart.previousPointId);
  }

  /** Undefined once the crew's last run has ended, or another crew has continued it. */
  private findOpenRun(stringName: string, crewName: string): IndexedRun | undefined {
    const run = this.getRunStacks(stringName).get(crewName)?.at(-1);
    return run && !run.isEnded && getCrewName(getLastPoint(run)) === crewName ? run : undefined;
  }

  private updateOpenRun(stringName: string): void {
    const run = this.findOpenRun(stringName, '');
    if (run) this.openRuns.set(stringName, { run });
    else this.openRuns.delete(stringName);
  }
}
