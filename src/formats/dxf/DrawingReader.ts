import { type Job, scaleProgress } from '@/core/job';
import { type Message, msg } from '@/core/message';
import type { Block } from '@/model/datasets/linework';
import { METRES_PER_UNIT } from '@/quantities/units';

import { type FileContents, ImportError } from '../import/fileContents';
import { assertVertexCount, isCoordinate } from '../import/limits';
import { decodeString, readExtendedData } from './decodeText';
import { DrawingBuilder } from './drawingBuilder';
import { type DxfEntity, EntityParser, getName, getNumber, GROUP } from './entities';
import { type EntityStyle, LayerTable } from './layerTable';
import { readBlockPoint, readPoint } from './readPoint';
import { INVALID_COORDINATES, readLine, readShape } from './readShape';
import { readText, TEXT_TYPES } from './readText';
import {
  combineTransforms,
  IDENTITY,
  readInsertTransform,
  readPlaneTransform,
  type Transform,
} from './transform';

/** Where an entity is drawn: in model space, or inside inserted blocks. */
interface Placement {
  transform: Transform;
  /** Inherited by entities on layer 0. */
  style: EntityStyle;
  blocks: DxfEntity[];
}

interface BlockParts {
  /** The lines and text, which are stored once. */
  symbol: Block;
  /** Points, faces and nested blocks, which are read for each INSERT. */
  entities: DxfEntity[];
}

const MODEL_SPACE: Placement = { transform: IDENTITY, style: { layer: '0' }, blocks: [] };
const INSTANCE_STYLE: EntityStyle = { layer: '' };
const PLACED_TYPES = new Set(['POINT', '3DFACE', 'INSERT']);
const INVISIBLE_ATTRIBUTE_FLAG = 1;
const CONSTANT_ATTRIBUTE_FLAG = 2;
const MAX_BLOCK_DEPTH = 16;
const ENTITIES_PER_STEP = 100;

/** By the value of `$INSUNITS`. */
const METRES_PER_DRAWING_UNIT = new Map([
  [1, METRES_PER_UNIT.ft / 12],
  [2, METRES_PER_UNIT.ft],
  [4, 0.001],
  [5, 0.01],
  [6, 1],
  [7, 1000],
  [10, METRES_PER_UNIT.ft * 3],
  [14, 0.1],
  [21, METRES_PER_UNIT['us-ft']],
]);

function readUnit({ values }: DxfEntity): number | null {
  const index = values.findIndex((value) => value.trim().toUpperCase() === '$INSUNITS');
  return index < 0 ? null : (METRES_PER_DRAWING_UNIT.get(Number(values[index + 1])) ?? null);
}

/** Why CAD does not show `entity` in the model; null when it does. */
function findHiddenReason(entity: DxfEntity): Message | null {
  if (getNumber(entity, GROUP.paperSpace) === 1) return msg('It is on a layout, not in the model');
  const isInvisible =
    getNumber(entity, GROUP.invisibility) === 1 ||
    (entity.type.startsWith('ATT') && getNumber(entity, GROUP.flags) & INVISIBLE_ATTRIBUTE_FLAG);
  return isInvisible ? msg('It is invisible in the drawing') : null;
}

/** Reads the model space of an ASCII DXF file of any version, from chunks of its text. */
export class DrawingReader {
  private readonly parser = new EntityParser();
  private readonly layers: LayerTable;
  private readonly builder: DrawingBuilder;
  /** BLOCK entities by upper-case name. Their `children` are the entities that they hold. */
  private readonly blocks = new Map<string, DxfEntity>();
  private readonly blockParts = new Map<DxfEntity, BlockParts>();
  private section: string | null = null;
  private openBlock: DxfEntity | null = null;
  private metresPerUnit: number | null = null;
  private declaredSystem: string | null = null;
  /** Instances and the entities placed with them. Bounds the work of nested arrays. */
  private placementCount = 0;

  constructor(excludedLayers?: readonly string[]) {
    this.layers = new LayerTable(excludedLayers);
    this.builder = new DrawingBuilder(this.layers);
  }

  *readChunk(text: string, isLast = false): Job<void> {
    let entityCount = 0;
    for (const entity of this.parser.parseChunk(text, isLast)) {
      if (++entityCount % ENTITIES_PER_STEP === 0) yield this.parser.progress;
      const { type } = entity;
      if (type === 'SECTION') {
        this.section = getName(entity).toUpperCase();
        if (this.section === 'HEADER') this.metresPerUnit = readUnit(entity);
      } else if (type === 'ENDSEC') this.section = null;
      else if (this.section === 'ENTITIES' || this.section === null) {
        // The app draws the symbols and labels of its own points again from those points.
        if (readExtendedData(entity).annotates) continue;
        if (type === 'INSERT') yield* this.addInsert(entity, MODEL_SPACE);
        else this.addEntity(entity, MODEL_SPACE);
      } else if (type === 'LAYER') this.layers.defineLayer(entity);
      else if (type === 'BLOCK') {
        this.openBlock = entity;
        this.blocks.set(getName(entity).toUpperCase(), entity);
      } else if (type === 'ENDBLK') this.openBlock = null;
      else this.openBlock?.children.push(entity);
    }
  }

  *finishContents(): Job<FileContents> {
    yield* scaleProgress(this.readChunk('', true), 0, 0);
    if (this.section !== null) {
      throw new ImportError(msg('The file is incomplete: it ends part-way through'));
    }
    const { metresPerUnit, declaredSystem } = this;
    return { ...(yield* this.builder.finishContents()), metresPerUnit, declaredSystem };
  }

  private addEntity(entity: DxfEntity, placement: Placement): void {
    const style = this.layers.readStyle(entity, placement.style);
    const reason = findHiddenReason(entity) ?? this.addGeometry(entity, style, placement.transform);
    if (reason) this.builder.reportEntity(entity, style.layer, reason);
  }

  /** Returns the reason why the entity is left out, or null. Lines occur in model space only. */
  private addGeometry(entity: DxfEntity, style: EntityStyle, transform: Transform): Message | null {
    const { builder } = this;
    if (TEXT_TYPES.has(entity.type)) {
      const text = readText(entity, style, transform);
      if ('id' in text) return text;
      this.declaredSystem ??= readExtendedData(entity).system?.trim() ?? null;
      builder.addText(text);
    } else if (PLACED_TYPES.has(entity.type)) {
      const shape = readShape(entity, transform);
      if ('id' in shape) return shape;
      if (entity.type === 'POINT') {
        builder.addPoint(readPoint(entity, shape.vertices[0], style.layer), style.layer, false);
      } else if (!builder.addFace(shape.vertices, style.layer)) {
        return msg('It has fewer than three corners');
      }
    } else {
      const line = readLine(entity, style);
      if ('id' in line) return line;
      builder.addLine(line);
    }
    return null;
  }

  private *addInsert(insert: DxfEntity, parent: Placement): Job<void> {
    const style = this.layers.readStyle(insert, parent.style);
    const shape = findHiddenReason(insert) ?? readShape(insert, parent.transform);
    if ('id' in shape) return this.builder.reportEntity(insert, style.layer, shape);
    const point = readBlockPoint(insert, shape.vertices[0], style.layer);
    if (point) return this.builder.addPoint(point, style.layer, true);
    const placement = { ...parent, style };
    for (const attribute of insert.children) this.addEntity(attribute, placement);
    const reason = yield* this.placeBlock(insert, placement);
    if (reason) this.builder.reportEntity(insert, style.layer, reason);
  }

  /** Returns the reason why the block is left out, or null. */
  private *placeBlock(insert: DxfEntity, parent: Placement): Job<Message | null> {
    const name = getName(insert);
    const block = this.blocks.get(name.toUpperCase());
    if (!block?.children.length) {
      return msg('The block {name} is empty or in another file', { name });
    }
    if (parent.blocks.includes(block) || parent.blocks.length >= MAX_BLOCK_DEPTH) {
      return msg('The block {name} contains itself or is nested too deeply', { name });
    }
    const { style } = parent;
    const { symbol, entities } =
      this.blockParts.get(block) ?? (yield* this.divideBlock(block, style));
    const blocks = [...parent.blocks, block];
    const plane = combineTransforms(parent.transform, readPlaneTransform(insert) ?? IDENTITY);
    const columnCount = Math.max(1, getNumber(insert, GROUP.columnCount) || 1);
    const cellCount = columnCount * Math.max(1, getNumber(insert, GROUP.rowCount) || 1);
    const cellSize = entities.reduce((sum, { children }) => sum + 1 + children.length, 1);
    assertVertexCount((this.placementCount += cellCount * cellSize));
    for (let index = 0; index < cellCount; index++) {
      const rowIndex = Math.floor(index / columnCount);
      const cell = readInsertTransform(insert, block, index % columnCount, rowIndex);
      const transform = combineTransforms(plane, cell);
      const { ee, en, ne, nn, zz, shift } = transform;
      const isValid = [ee, en, ne, nn, zz, shift.e, shift.n, shift.z].every(isCoordinate);
      if (!isValid || ee * nn === en * ne) return INVALID_COORDINATES;
      this.builder.addInstance(symbol, transform, style);
      for (const entity of entities) {
        if (entity.type === 'INSERT') yield* this.addInsert(entity, { transform, style, blocks });
        else this.addEntity(entity, { transform, style, blocks });
        yield this.parser.progress;
      }
      yield this.parser.progress;
    }
    return null;
  }

  /** An unread entity on layer 0 is reported on the layer of `firstStyle`, that of the first INSERT. */
  private *divideBlock(block: DxfEntity, firstStyle: EntityStyle): Job<BlockParts> {
    const symbol: Block = { name: decodeString(getName(block)), lines: [], texts: [] };
    const entities: DxfEntity[] = [];
    const hasPoints = block.children.some(({ type }) => type === 'POINT');
    for (const [index, entity] of block.children.entries()) {
      if (index % ENTITIES_PER_STEP === 0) yield this.parser.progress;
      const { type } = entity;
      // The ATTRIB of each INSERT replaces a variable attribute's definition.
      if (type === 'ATTDEF' && !(getNumber(entity, GROUP.flags) & CONSTANT_ATTRIBUTE_FLAG))
        continue;
      const isText = TEXT_TYPES.has(type);
      if (PLACED_TYPES.has(type) || (isText && hasPoints)) {
        entities.push(entity);
        continue;
      }
      const style = this.layers.readStyle(entity, INSTANCE_STYLE);
      const item =
        findHiddenReason(entity) ??
        (isText ? readText(entity, style, IDENTITY) : readLine(entity, style));
      if ('id' in item) this.builder.reportEntity(entity, style.layer || firstStyle.layer, item);
      else if ('text' in item) symbol.texts.push(item);
      else symbol.lines.push(item);
    }
    const parts = { symbol, entities };
    this.blockParts.set(block, parts);
    return parts;
  }
}
