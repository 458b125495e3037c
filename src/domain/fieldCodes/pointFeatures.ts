import { msg } from '@/core/message';

import {
  type BuildContext,
  type CodedGeometry,
  createCodedLine,
  findNamedPoint,
  type StringNode,
} from './codedDrawing';
import { type CodeEntry, findCommand } from './parseCode';

function addTree(
  context: BuildContext,
  geometry: CodedGeometry,
  { point, entry }: StringNode,
): void {
  const { e, n, z } = point;
  const [trunk = 0, spread = findCommand(entry, 'size')?.distances[0] ?? 0] = entry.dimensions;
  for (const diameter of [trunk, spread]) {
    const radius = (diameter * context.metresPerUnit) / 2;
    if (radius > 0) geometry.circles.push({ e, n, z, radius, layer: entry.fieldCode.layer });
  }
}

/** The level in metres of each invert of a manhole whose cover is at `coverLevel`. */
export function computeInvertLevels(
  entry: CodeEntry,
  coverLevel: number,
  metresPerUnit: number,
): number[] {
  if (entry.fieldCode.kind !== 'manhole') return [];
  return entry.dimensions.filter((dip) => dip >= 0).map((dip) => coverLevel - dip * metresPerUnit);
}

function addInverts(
  context: BuildContext,
  geometry: CodedGeometry,
  { point, entry }: StringNode,
): void {
  if (entry.dimensions.length === 0) return;
  if (point.z === null) {
    const message = msg('The dip gives no invert level: the point has no elevation');
    context.warnings.push({ point, message });
    return;
  }
  const text = computeInvertLevels(entry, point.z, context.metresPerUnit)
    .flatMap((value) => [', ', msg('IL {level}', { level: { kind: 'length', value } })])
    .slice(1);
  if (text.length > 0)
    geometry.texts.push({ e: point.e, n: point.n, text, layer: entry.fieldCode.layer });
}

/** Adds what one code of a point draws apart from its string. */
export function addPointFeatures(
  context: BuildContext,
  geometry: CodedGeometry,
  node: StringNode,
): void {
  const { point, entry } = node;
  const { e, n, z } = point;
  if (entry.dimensions.some((dimension) => dimension < 0)) {
    const message = msg('A negative size after {code} is ignored', { code: entry.stringName });
    context.warnings.push({ point, message });
  }
  if (entry.fieldCode.kind === 'tree') addTree(context, geometry, node);
  if (entry.fieldCode.kind === 'manhole') addInverts(context, geometry, node);
  for (const command of entry.commands) {
    if (command.type === 'circle') {
      const radius = command.distances[0] * context.metresPerUnit;
      const vertices = [-radius, radius].map((shift) => ({ e: e + shift, n, z, bulge: 1 }));
      geometry.lines.push(
        createCodedLine(entry, { vertices, isClosed: true }, { path: null, sourcePoints: [point] }),
      );
    }
    const target = command.type === 'join' && findNamedPoint(context, node, command);
    if (target) {
      const vertices = [
        { e, n, z },
        { e: target.e, n: target.n, z: target.z },
      ];
      const sourcePoints = [point, target];
      geometry.lines.push(
        createCodedLine(entry, { vertices, isClosed: false }, { path: null, sourcePoints }),
      );
    }
  }
}
