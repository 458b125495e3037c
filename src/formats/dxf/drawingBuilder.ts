import { type Job, scaleProgress } from '@/core/job';
import { type Message, msg, t } from '@/core/message';
import { repeatInSlices } from '@/core/slices';
import { transformBlockLine, transformBlockText } from '@/domain/geometry/blocks';
import type { Block, BlockInstance, LineworkLine, LineworkText } from '@/model/datasets/linework';
import type { Surface } from '@/model/datasets/surface';

import { addFace } from '../import/addFace';
import { createContents, type FileContents } from '../import/fileContents';
import { findDrawingLimitError } from '../import/limits';
import type { DxfEntity } from './entities';
import type { EntityStyle, LayerTable } from './layerTable';
import { applyLabels, type DxfPoint } from './pointLabels';
import { createInstance, type DxfVertex, type Transform } from './transform';

/** The part of a block that is on the chosen layers. */
interface BlockSelection {
  block: Block;
  vertexCount: number;
  instances: BlockInstance[];
}

interface BlockUsage {
  /** By the layer of the instance. */
  instanceCounts: Map<string, number>;
  /** By whether the layer of the instance is chosen. */
  selections: Map<boolean, BlockSelection>;
}

/** Collects the geometry of the chosen layers in world coordinates, and counts that of all layers. */
export class DrawingBuilder {
  private readonly lines: LineworkLine[] = [];
  private readonly texts: LineworkText[] = [];
  private readonly points: DxfPoint[] = [];
  private readonly blockPoints: DxfPoint[] = [];
  private readonly meshes = new Map<string, { surface: Surface; indices: Map<string, number> }>();
  private readonly blockUsages = new Map<Block, BlockUsage>();
  private readonly unreadGroups = new Map<
    string,
    { type: string; layer: string; reason: Message; lineNumbers: Set<number> }
  >();
  private readonly size = { pointCount: 0, vertexCount: 0, drawnVertexCount: 0 };
  /** Once set, nothing more is stored, so that memory stays bounded while the layers are counted. */
  private limitError: Message | null = null;

  constructor(private readonly layers: LayerTable) {}

  /** Entities of one type, layer and reason form one item. One in a block counts once. */
  reportEntity({ type, lineNumber }: DxfEntity, layer: string, reason: Message): void {
    const key = `${type} ${layer} ${reason.id} ${String(reason.values?.name)}`;
    const group = this.unreadGroups.get(key) ?? { type, layer, reason, lineNumbers: new Set() };
    if (!group.lineNumbers.has(lineNumber)) this.layers.getLayer(layer).objectCount++;
    group.lineNumbers.add(lineNumber);
    this.unreadGroups.set(key, group);
  }

  addPoint(point: DxfPoint, layer: string, isBlock: boolean): void {
    if (!this.countObject(layer, 0)) return;
    const count = (isBlock ? this.blockPoints : this.points).push(point);
    this.size.pointCount = Math.max(this.size.pointCount, count);
  }

  addLine(line: LineworkLine): void {
    if (this.countObject(line.layer, line.vertices.length)) this.lines.push(line);
  }

  addText(text: LineworkText): void {
    if (this.countObject(text.layer, 1)) this.texts.push(text);
  }

  /** The faces of one layer form one surface. Returns false for fewer than three corners. */
  addFace(vertices: DxfVertex[], layer: string): boolean {
    const corners = new Map(
      vertices.map((vertex) => [`${vertex.e} ${vertex.n} ${vertex.z}`, vertex]),
    );
    if (corners.size < 3) return false;
    if (!this.countObject(layer, 1)) return true;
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

  addInstance(block: Block, transform: Transform, style: EntityStyle): void {
    const usage: BlockUsage = this.blockUsages.get(block) ?? {
      instanceCounts: new Map(),
      selections: new Map(),
    };
    this.blockUsages.set(block, usage);
    usage.instanceCounts.set(style.layer, (usage.instanceCounts.get(style.layer) ?? 0) + 1);
    const { isIncluded } = this.layers.getLayer(style.layer);
    const selection = usage.selections.get(isIncluded) ?? this.selectLayers(block, isIncluded);
    usage.selections.set(isIncluded, selection);
    if (selection.vertexCount === 0 || this.limitError) return;
    this.size.vertexCount++;
    this.size.drawnVertexCount += selection.vertexCount;
    this.limitError = findDrawingLimitError(this.size);
    selection.instances.push(createInstance(transform, style));
  }

  *finishContents(): Job<FileContents> {
    this.countBlocks();
    const layers = this.layers.listUsedLayers();
    const limitError = this.limitError ?? findDrawingLimitError(this.size);
    if (limitError) return createContents('DXF', { layers, limitError });
    const { blocks, instances } = yield* scaleProgress(this.resolveBlocks(), 0, 0);
    const points = this.mergePoints();
    const texts = yield* applyLabels(points, this.texts);
    const layerColors = layers.flatMap(({ name, color, isIncluded }) =>
      color && isIncluded ? { layer: name, color } : [],
    );
    const surfaces = Array.from(this.meshes, ([name, mesh]) => ({ name, content: mesh.surface }));
    return createContents('DXF', {
      points,
      lines: this.lines,
      drawing: { texts, blocks, instances, layerColors },
      layers,
      surfaces,
      surfaceCount: surfaces.length,
      unreadItems: this.listUnreadItems(),
      notes: listHeightNotes(points),
    });
  }

  /** Returns whether to store the object. */
  private countObject(layerName: string, vertexCount: number): boolean {
    const layer = this.layers.getLayer(layerName);
    layer.objectCount++;
    layer.vertexCount += vertexCount;
    if (!layer.isIncluded || this.limitError) return false;
    this.size.vertexCount += vertexCount;
    this.limitError = findDrawingLimitError(this.size);
    return true;
  }

  private selectLayers(block: Block, isInstanceIncluded: boolean): BlockSelection {
    const isIncluded = ({ layer }: EntityStyle): boolean =>
      layer === '' ? isInstanceIncluded : this.layers.getLayer(layer).isIncluded;
    const lines = block.lines.filter(isIncluded);
    const texts = block.texts.filter(isIncluded);
    const vertexCount = lines.reduce((sum, { vertices }) => sum + vertices.length, texts.length);
    return { block: { name: block.name, lines, texts }, vertexCount, instances: [] };
  }

  /** Each instance is one object on every layer that it draws on. A block used once is its items. */
  private countBlocks(): void {
    for (const [{ lines, texts }, { instanceCounts }] of this.blockUsages) {
      const totalCount = [...instanceCounts.values()].reduce((sum, count) => sum + count);
      const [firstLayerName] = instanceCounts.keys();
      const items = [...lines, ...texts];
      for (const item of items) {
        const layer = this.layers.getLayer(item.layer || firstLayerName);
        layer.vertexCount += 'vertices' in item ? item.vertices.length : 1;
        if (totalCount === 1) layer.objectCount++;
      }
      if (totalCount === 1) continue;
      for (const itemLayer of new Set(items.map(({ layer }) => layer))) {
        for (const [name, count] of itemLayer
          ? [[itemLayer, totalCount] as const]
          : instanceCounts) {
          this.layers.getLayer(name).objectCount += count;
        }
      }
    }
  }

  /** Expands the blocks that are used once, such as a bound reference drawing, and numbers the rest. */
  private *resolveBlocks(): Job<{ blocks: Block[]; instances: BlockInstance[] }> {
    const blocks: Block[] = [];
    const allInstances: BlockInstance[] = [];
    for (const { selections } of this.blockUsages.values()) {
      for (const { block, instances } of selections.values()) {
        if (instances.length === 1) {
          yield* repeatInSlices(block.lines.length, (index) =>
            this.lines.push(transformBlockLine(instances[0], block.lines[index])),
          );
          for (const text of block.texts) this.texts.push(transformBlockText(instances[0], text));
        } else if (instances.length > 1) {
          const blockIndex = blocks.push(block) - 1;
          for (const instance of instances) allInstances.push({ ...instance, blockIndex });
        }
      }
    }
    return { blocks, instances: allInstances };
  }

  /** Survey programs draw a POINT under the block that carries its attributes. */
  private mergePoints(): DxfPoint[] {
    if (this.blockPoints.length === 0) return this.points;
    const getKey = ({ e, n }: DxfPoint): string => `${e} ${n}`;
    const blockPointsByKey = new Map(this.blockPoints.map((point) => [getKey(point), point]));
    const separatePoints = this.points.filter((point) => {
      const blockPoint = blockPointsByKey.get(getKey(point));
      if (blockPoint && point.height !== null) {
        blockPoint.height = point.height;
        blockPoint.isHeightFromText = false;
      }
      return !blockPoint;
    });
    return this.blockPoints.concat(separatePoints);
  }

  private listUnreadItems(): FileContents['unreadItems'] {
    return [...this.unreadGroups.values()]
      .filter(({ layer }) => this.layers.getLayer(layer).isIncluded)
      .map(({ type, layer, reason, lineNumbers }) => {
        const [lineNumber] = lineNumbers;
        const subject = t(
          '{count, plural, one {{type} on layer {layer}} other {{type} on layer {layer} (# in all)}}',
          { type: type.slice(0, 40), layer, count: lineNumbers.size },
        );
        return { lineNumber, subject, reason };
      });
  }
}

function listHeightNotes(points: DxfPoint[]): Message[] {
  const labelledCount = points.filter(({ isHeightFromText }) => isHeightFromText).length;
  const flatCount = points.filter(({ height }) => height === null).length;
  return [
    labelledCount > 0 &&
      msg(
        'The elevation of {count, plural, one {# point} other {# points}} drawn at Z = 0 is taken from the text beside it',
        { count: labelledCount },
      ),
    flatCount > 0 &&
      msg('No elevation is stored for {count, plural, one {# point} other {# points}} at Z = 0', {
        count: flatCount,
      }),
  ].filter((note) => note !== false);
}
