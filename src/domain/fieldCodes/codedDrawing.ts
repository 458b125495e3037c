import { type Message, msg } from '@/core/message';
import { type CodeLibrary, type FieldCode } from '@/model/codeLibrary';
import {
  type Bounds,
  type Geometry,
  type GeometryCircle,
  type GeometryLine,
  type GeometryText,
  type Polyline,
  type Vertex,
} from '@/model/geometry';
import type { LineEdit } from '@/model/lineEdit';
import { isPlotted, type PlottedPoint, type SurveyPoint } from '@/model/point';

import { type CodeEntry, type Command } from './parseCode';

/** One code of one point, as a member of a string. */
export interface StringNode {
  point: PlottedPoint;
  entry: CodeEntry;
}

export interface Parallel {
  /** Metres to the right, in the direction of observation. */
  offset: number;
  /** Metres above the line. */
  rise: number;
  node: StringNode;
  command: Command;
}

export interface StringVertex extends Vertex {
  z: number | null;
  /** The node whose point or commands give this vertex. */
  node: StringNode;
  /** The node that was observed at this position of the string. It differs after a reordering. */
  slot: StringNode;
  /** 0 for the node's own point. */
  cornerIndex: number;
  /** The parallels that have started at or before this vertex. */
  parallels: readonly Parallel[];
  /** Whether the line runs against the direction of observation here. */
  isReversed: boolean;
}

export interface StringPath extends Polyline {
  vertices: StringVertex[];
}

export interface CodedLine extends GeometryLine {
  layer: string;
  name: string;
  fieldCode: FieldCode;
  /** What an edit of the line acts on. Null for a parallel, a circle and a line to a named point. */
  path: StringPath | null;
  /** The points of a circle or of a line to a named point; otherwise empty. */
  sourcePoints: readonly PlottedPoint[];
  /** For a parallel, with the part of the path that it runs beside, and every parallel of that path. */
  parallel?: Pick<Parallel, 'offset' | 'rise'> & { path: StringPath; all: readonly Parallel[] };
}

export interface CodeWarning {
  point: PlottedPoint;
  message: Message;
}

export interface CodedGeometry extends Geometry {
  lines: CodedLine[];
  circles: GeometryCircle[];
  texts: GeometryText[];
}

/** The features that start in one range of points. It keeps its identity until one of them changes. */
export interface DrawingChunk {
  geometry: CodedGeometry;
  /** Of the features and the coded points of each layer. */
  layerBounds: ReadonlyMap<string, Bounds>;
  warnings: CodeWarning[];
  /** The number of points by unknown code. */
  unknownCodeCounts: ReadonlyMap<string, number>;
  /** The points whose codes are all excluded from surfaces. */
  excludedPointIds: string[];
}

/** A string that its next point would continue. */
export interface OpenLine {
  stringName: string;
  lastPoint: PlottedPoint;
  pointCount: number;
  /** A curve has begun and not ended. */
  isInCurve: boolean;
}

export interface CodedLayer extends Pick<FieldCode, 'color' | 'lineType'> {
  name: string;
  bounds: Bounds;
}

/** Everything that a project's codes draw. */
export interface CodedDrawing {
  library: CodeLibrary;
  edits: readonly LineEdit[];
  metresPerUnit: number;
  chunks: readonly DrawingChunk[];
  /** Most recently measured first. */
  openLines: readonly OpenLine[];
}

/** What building a feature reads, and where it reports an inapplicable command. */
export interface BuildContext {
  metresPerUnit: number;
  findPoint(name: string): SurveyPoint | undefined;
  warnings: CodeWarning[];
}

export function isCodedLine(line: GeometryLine): line is CodedLine {
  return 'fieldCode' in line;
}

/** The distinct points that give `line`, in its order. */
export function listLinePoints({ path, parallel, sourcePoints }: CodedLine): PlottedPoint[] {
  const vertices = (path ?? parallel?.path)?.vertices;
  return [...new Set(vertices?.map(({ node }) => node.point) ?? sourcePoints)];
}

export function createCodedLine(
  { fieldCode, stringName }: CodeEntry,
  { vertices, isClosed }: Polyline,
  source: Pick<CodedLine, 'path' | 'sourcePoints' | 'parallel'>,
): CodedLine {
  return {
    kind: 'feature',
    layer: fieldCode.layer,
    name: stringName,
    fieldCode,
    vertices,
    isClosed,
    ...source,
  };
}

/** The plotted point that `command` names. Warns when there is none other than the node's own. */
export function findNamedPoint(
  context: BuildContext,
  { point }: StringNode,
  command: Command,
): PlottedPoint | null {
  const namedPoint = context.findPoint(command.pointName);
  if (namedPoint && namedPoint.id !== point.id && isPlotted(namedPoint)) return namedPoint;
  const values = { command: command.text, name: command.pointName };
  const message = msg('{command} is ignored: no other point is called {name}', values);
  context.warnings.push({ point, message });
  return null;
}
