import type { Job } from '@/core/job';
import { isSamePosition } from '@/domain/geometry/coincidence';
import type { Surface } from '@/model/datasets/surface';
import { formatCount } from '@/quantities/formatText';

import { addFace } from '../import/addFace';
import { createContents, createFilePoint, type FileContents } from '../import/fileContents';
import { assertPointCount } from '../import/limits';
import {
  applyLabels,
  type DxfLabel,
  type DxfPoint,
  type LabelKind,
  parseHeightLabel,
} from './pointLabels';
import type { DxfShape } from './readShape';
import type { DxfVertex } from './transform';

/** What the attributes or extended data of an entity say about its point. */
export type PointFields = Partial<Record<LabelKind, string>>;

/** Collects the geometry of a drawing in world coordinates. */
export class DrawingBuilder {
  readonly contents = createContents('DXF');
  readonly labels: DxfLabel[] = [];
  private readonly points: DxfPoint[] = [];
  private readonly blockPoints: DxfPoint[] = [];
  private readonly meshes = new Map<string, { surface: Surface; indices: Map<string, number> }>();
  private readonly reportedLineNumbers = new Set<number>();

  /** An entity in a block is reported once, however often the block is inserted. */
  reportEntity(lineNumber: number, subject: string, reason: string): void {
    if (this.reportedLineNumbers.has(lineNumber)) return;
    this.reportedLineNumbers.add(lineNumber);
    this.contents.unreadItems.push({ lineNumber, subject, reason });
  }

  addPoint(
    { e, n, z }: DxfVertex,
    layer: string,
    fields: PointFields,
    { type, lineNumber }: { type: string; lineNumber: number },
  ): void {
    // The app's own extended data has a name, and says when a Z of 0 stands for no elevation.
    const isOwnPoint = type === 'POINT' && fields.name !== undefined;
    const hasHeight = z !== 0 || (isOwnPoint && fields.height === undefined);
    const height = hasHeight ? z : parseHeightLabel(fields.height ?? '');
    const code = fields.code ?? (isOwnPoint || layer === '0' ? '' : layer);
    const point = createFilePoint({ name: fields.name, code, e, n, height, lineNumber });
    assertPointCount((type === 'POINT' ? this.points : this.blockPoints).push(point as DxfPoint));
  }

  /** Returns false when the shape has no length in plan. */
  addLine({ vertices: path, isClosed }: DxfShape, layer: string): boolean {
    const vertices = path.filter(
      (vertex, index) => index === path.length - 1 || !isSamePosition(vertex, path[index + 1]),
    );
    const isLoop =
      vertices.length > 2 && isSamePosition(vertices[0], vertices[vertices.length - 1]);
    if (isLoop) vertices.pop();
    if (vertices.length < 2) return false;
    const isFlat = vertices.every(({ z }) => z === 0);
    this.contents.lines.push({
      name: '',
      layer,
      vertices: isFlat ? vertices.map((vertex) => ({ ...vertex, z: null })) : vertices,
      isClosed: isClosed || isLoop,
    });
    return true;
  }

  /** The faces of one layer form one surface. Returns false for fewer than three corners. */
  addFace({ vertices }: DxfShape, layer: string): boolean {
    const corners = new Map(
      vertices.map((vertex) => [`${vertex.e} ${vertex.n} ${vertex.z}`, vertex]),
    );
    if (corners.size < 3) return false;
    const mesh = this.meshes.get(layer) ?? {
      surface: { coordinates: [], triangles: [] } as Surface,
      indices: new Map<string, number>(),
    };
    this.meshes.set(layer, mesh);
    const { surface, indices } = mesh;
    const cornerIndices = Array.from(corners, ([key, { e, n, z }]) => {
      const index = indices.get(key) ?? surface.coordinates.push(e, n, z) / 3 - 1;
      indices.set(key, index);
      return index;
    });
    addFace(surface, cornerIndices);
    return true;
  }

  /** Survey programs draw a POINT under the block that carries its attributes. */
  private mergePoints(): DxfPoint[] {
    if (this.blockPoints.length === 0) return this.points;
    const getKey = ({ e, n }: DxfPoint): string => `${e} ${n}`;
    const blockPointsByKey = new Map(this.blockPoints.map((point) => [getKey(point), point]));
    const separatePoints = this.points.filter((point) => {
      const blockPoint = blockPointsByKey.get(getKey(point));
      if (blockPoint) blockPoint.height = point.height ?? blockPoint.height;
      return !blockPoint;
    });
    return this.blockPoints.concat(separatePoints);
  }

  *finishContents(): Job<FileContents> {
    const { contents } = this;
    const points = this.mergePoints();
    const { unusedLabels, heightCount } = yield* applyLabels(points, this.labels);
    for (const { lineNumber, text } of unusedLabels) {
      this.reportEntity(lineNumber, `Text "${text.slice(0, 40)}"`, 'It does not label a point');
    }
    if (heightCount > 0) {
      contents.notes.push(
        `The elevation of ${formatCount(heightCount, 'point')} drawn at Z = 0 is taken from the text beside it`,
      );
    }
    const flatCount = points.filter(({ height }) => height === null).length;
    if (flatCount > 0) {
      contents.notes.push(`No elevation is stored for ${formatCount(flatCount, 'point')} at Z = 0`);
    }
    contents.points = points;
    contents.surfaces = Array.from(this.meshes, ([name, mesh]) => ({
      name,
      content: mesh.surface,
    }));
    contents.surfaceCount = contents.surfaces.length;
    return contents;
  }
}
