import { type Message, msg } from '@/core/message';
import type { SpatialPoint } from '@/model/geometry';

import { areCoincident } from '../geometry/coincidence';
import { computeBearing, computePolarPoint } from '../geometry/plane';
import {
  type BuildContext,
  findNamedPoint,
  type Parallel,
  type StringNode,
  type StringPath,
  type StringVertex,
} from './codedDrawing';
import { computeEndBearing, fitCurve } from './curves';
import { type Command, findCommand } from './parseCode';
import { isSameParallel } from './pathLines';

const RECALLED_CORNER_INDEX = -1;

/** Added to a vertex's `cornerIndex` for the joint of the two arcs that follow it. */
const JOINT_CORNER_OFFSET = 1000;

export function isArcJoint({ cornerIndex }: StringVertex): boolean {
  return cornerIndex >= JOINT_CORNER_OFFSET + RECALLED_CORNER_INDEX;
}

/** Whether a rectangle command on the last of `nodeCount` nodes applies, and so closes the line. */
export function closesRectangle({ distances }: Command, nodeCount: number): boolean {
  return distances.length > 0 ? nodeCount === 2 && distances[0] !== 0 : nodeCount === 3;
}

interface CurveMark {
  index: number;
  command: Command;
}

/** Turns the nodes of one line into vertices, in a single pass. */
class PathBuilder {
  private readonly vertices: StringVertex[] = [];
  /** By the vertex that each follows. They are inserted last, so that indices stay valid. */
  private readonly joints = new Map<StringVertex, StringVertex>();
  private parallels: readonly Parallel[] = [];
  private curveStart: CurveMark | null = null;
  private arcMiddle: CurveMark | null = null;
  private firstArcMiddle: CurveMark | null = null;
  private isClosed = false;

  constructor(private readonly context: BuildContext) {}

  /** The commands that shape the whole line stay with `slot`. The others move with `node`. */
  addNode(node: StringNode, slot: StringNode, nodeCount: number): void {
    if (node.entry.commands.length + slot.entry.commands.length === 0) {
      this.addVertex(node.point, node, slot, 0);
      return;
    }
    this.startParallels(slot);
    const recall = findCommand(node.entry, 'recall');
    const recalledPoint = recall && findNamedPoint(this.context, node, recall);
    if (recalledPoint) this.addVertex(recalledPoint, node, slot, RECALLED_CORNER_INDEX);
    this.addVertex(node.point, node, slot, 0);
    this.markCurves(node);
    for (const command of node.entry.commands) {
      if (command.type === 'rightTurn') this.addRightTurns(node, command);
    }
    const rectangle = findCommand(slot.entry, 'rectangle');
    if (rectangle) this.addRectangle(slot, rectangle, nodeCount);
    const close = findCommand(slot.entry, 'close');
    if (!close) return;
    if (this.vertices.length > 2 || this.vertices[0].bulge) this.isClosed = true;
    else
      this.addWarning(
        slot,
        msg('{command} needs 3 points, so the line only ends', { command: close.text }),
      );
  }

  /** While the line is open, a curve that later points may complete gets no warning. */
  finishPath(isEnded: boolean): StringPath {
    const { vertices, joints, isClosed, curveStart } = this;
    if (curveStart && (isEnded || vertices.length > curveStart.index + 2)) {
      this.addArc(curveStart, curveStart.index + 1);
    }
    if (this.firstArcMiddle && isEnded) this.addArc(this.firstArcMiddle);
    if (this.arcMiddle && isEnded) this.addArc(this.arcMiddle);
    if (joints.size === 0) return { vertices, isClosed };
    return {
      vertices: vertices.flatMap((vertex) => [vertex, joints.get(vertex) ?? []].flat()),
      isClosed,
    };
  }

  private addWarning({ point }: StringNode, message: Message): void {
    this.context.warnings.push({ point, message });
  }

  private addVertex(
    { e, n, z }: SpatialPoint,
    node: StringNode,
    slot: StringNode,
    cornerIndex: number,
  ): void {
    const { parallels, arcMiddle } = this;
    this.vertices.push({ e, n, z, node, slot, cornerIndex, parallels, isReversed: false });
    this.arcMiddle = null;
    if (arcMiddle) this.addArc(arcMiddle);
  }

  private addCorner(corner: SpatialPoint): void {
    const { node, slot, cornerIndex } = this.vertices[this.vertices.length - 1];
    this.addVertex(corner, node, slot, cornerIndex + 1);
  }

  private startParallels(node: StringNode): void {
    const startedParallels: Parallel[] = [];
    for (const command of node.entry.commands) {
      const distance = command.distances[0] * this.context.metresPerUnit;
      if (command.type === 'parallel')
        startedParallels.push({ offset: distance, rise: 0, node, command });
      if (command.type !== 'raise') continue;
      if (startedParallels.length > 0)
        startedParallels[startedParallels.length - 1].rise = distance;
      else
        this.addWarning(
          node,
          msg('{command} is ignored: no parallel comes before it', { command: command.text }),
        );
    }
    const addedParallels = startedParallels.filter(
      (parallel) => !this.parallels.some((other) => isSameParallel(parallel, other)),
    );
    if (addedParallels.length > 0) this.parallels = [...this.parallels, ...addedParallels];
  }

  /** Null at the start of the line, and after a segment without length. */
  private findIncomingBearing(index: number): number | null {
    const [start, end] = [this.vertices[index - 1], this.vertices[index]];
    return start && !areCoincident(start, end) ? computeEndBearing(start, end) : null;
  }

  private markCurves(node: StringNode): void {
    const index = this.vertices.length - 1;
    const end = findCommand(node.entry, 'endCurve');
    if (end && this.curveStart)
      this.addCurve(this.curveStart, this.vertices.slice(this.curveStart.index));
    else if (end)
      this.addWarning(node, msg('{command} is ignored: no curve has begun', { command: end.text }));
    if (end) this.curveStart = null;

    const begin = findCommand(node.entry, 'beginCurve');
    if (begin && this.curveStart) this.addArc(this.curveStart, this.curveStart.index + 1);
    if (begin) this.curveStart = { index, command: begin };

    const middle = findCommand(node.entry, 'onCurve');
    if (middle && index === 0) this.firstArcMiddle = { index, command: middle };
    else if (middle) this.arcMiddle = { index, command: middle };
  }

  /** The arc through the vertex at `middleIndex` and its neighbours. */
  private addArc(mark: CurveMark, middleIndex = mark.index): void {
    const { vertices, isClosed } = this;
    const arcVertices = [middleIndex - 1, middleIndex, middleIndex + 1].map(
      (index) => vertices[isClosed ? (index + vertices.length) % vertices.length : index],
    );
    if (arcVertices.every(Boolean)) return this.addCurve(mark, arcVertices);
    const message = msg('{command} is ignored: an arc needs 3 points', {
      command: mark.command.text,
    });
    this.addWarning(vertices[mark.index].node, message);
  }

  private addCurve({ index, command }: CurveMark, curveVertices: StringVertex[]): void {
    const { node } = this.vertices[index];
    const values = { command: command.text };
    const incomingBearing = curveVertices.length === 2 ? this.findIncomingBearing(index) : 0;
    if (incomingBearing === null) {
      return this.addWarning(
        node,
        msg('{command} is ignored: a curve of 2 points needs a line before it', values),
      );
    }
    const spans = fitCurve(curveVertices, incomingBearing);
    if (!spans)
      return this.addWarning(
        node,
        msg('{command} is ignored: the points are in line or repeated', values),
      );
    spans.forEach(({ bulge, joint }, spanIndex) => {
      const [start, end] = [curveVertices[spanIndex], curveVertices[spanIndex + 1]];
      start.bulge = bulge;
      this.joints.delete(start);
      if (!joint) return;
      const z = start.z === null || end.z === null ? null : (start.z + end.z) / 2;
      const cornerIndex = start.cornerIndex + JOINT_CORNER_OFFSET;
      this.joints.set(start, { ...start, ...joint, z, cornerIndex });
    });
  }

  private addRightTurns(node: StringNode, command: Command): void {
    let bearing = this.findIncomingBearing(this.vertices.length - 1);
    if (bearing === null) {
      return this.addWarning(
        node,
        msg('{command} is ignored: it needs a line before it', { command: command.text }),
      );
    }
    for (const distance of command.distances) {
      const last = this.vertices[this.vertices.length - 1];
      bearing += distance < 0 ? -90 : 90;
      const length = Math.abs(distance) * this.context.metresPerUnit;
      if (length > 0) this.addCorner({ ...computePolarPoint(last, bearing, length), z: last.z });
    }
  }

  private addRectangle(node: StringNode, command: Command, nodeCount: number): void {
    const { vertices } = this;
    const [first, second, third] = vertices;
    if (
      !closesRectangle(command, nodeCount) ||
      vertices.length !== nodeCount ||
      areCoincident(first, second)
    ) {
      const message = msg(
        '{command} is ignored: give a width at the second point of a line, or none at the third',
        { command: command.text },
      );
      return this.addWarning(node, message);
    }
    this.isClosed = true;
    if (third) {
      const z =
        first.z === null || second.z === null || third.z === null
          ? null
          : first.z + third.z - second.z;
      return this.addCorner({
        e: first.e + third.e - second.e,
        n: first.n + third.n - second.n,
        z,
      });
    }
    const bearing = computeBearing(first, second) + 90;
    const width = command.distances[0] * this.context.metresPerUnit;
    for (const corner of [second, first]) {
      this.addCorner({ ...computePolarPoint(corner, bearing, width), z: corner.z });
    }
  }
}

/** The nodes of one line of a string, in order of observation. */
export interface StringRun {
  nodes: StringNode[];
  isEnded: boolean;
}

/** `nodes` replaces the run's own, position by position, when the line has been reordered. */
export function buildPath(context: BuildContext, run: StringRun, nodes = run.nodes): StringPath {
  const builder = new PathBuilder(context);
  nodes.forEach((node, index) => builder.addNode(node, run.nodes[index], index + 1));
  return builder.finishPath(run.isEnded);
}
