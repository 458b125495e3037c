import { type Job, scaleProgress } from '@/core/job';
import { METRES_PER_UNIT } from '@/quantities/units';

import { type FileContents, ImportError } from '../import/fileContents';
import { assertVertexCount } from '../import/limits';
import { decodeString, readEntityText } from './decodeText';
import { DrawingBuilder, type PointFields } from './drawingBuilder';
import { type DxfEntity, getNumber, getText, GROUP, iterateEntities } from './entities';
import { findLabelKind } from './pointLabels';
import { type DxfShape, readShape } from './readShape';
import {
  combineTransforms,
  IDENTITY,
  readInsertTransform,
  readPlaneTransform,
  type Transform,
} from './transform';

interface Drawing {
  builder: DrawingBuilder;
  /** BLOCK entities by upper-case name. Their `children` are the entities that they hold. */
  blocks: Map<string, DxfEntity>;
  vertexCount: number;
  progress: number;
}

/** Where an entity is drawn: in model space, or inside inserted blocks. */
interface Placement {
  transform: Transform;
  /** Inherited by entities on layer 0. */
  layer: string;
  blocks: DxfEntity[];
}

const MODEL_SPACE: Placement = { transform: IDENTITY, layer: '0', blocks: [] };
const MAX_BLOCK_DEPTH = 16;
const ENTITIES_PER_STEP = 100;
const PARSING_SHARE = 0.8;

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

function getName(entity: DxfEntity): string {
  return getText(entity, GROUP.name).trim().toUpperCase();
}

function readUnit({ values }: DxfEntity): number | null {
  const index = values.findIndex((value) => value.trim() === '$INSUNITS');
  return index < 0 ? null : (METRES_PER_DRAWING_UNIT.get(Number(values[index + 1])) ?? null);
}

/** Reads the attributes of an INSERT, and the `name=`, `code=` and `elevation=` extended data. */
function readPointFields({ codes, values, children }: DxfEntity): PointFields {
  const fields: PointFields = {};
  values.forEach((value, index) => {
    const match = codes[index] === GROUP.extendedText && /^(name|code|elevation)=/.exec(value);
    const kind = match && findLabelKind(match[1]);
    // A string group holds 255 characters, so a long value repeats its key.
    if (kind) fields[kind] = (fields[kind] ?? '') + value.slice(match[0].length);
  });
  fields.name &&= decodeString(fields.name);
  fields.code &&= decodeString(fields.code);
  for (const attribute of children) {
    const kind = findLabelKind(getName(attribute));
    if (kind) fields[kind] ||= readEntityText(attribute);
  }
  return fields;
}

/** Returns the reason why the entity is left out, or null. */
function addShape(
  builder: DrawingBuilder,
  entity: DxfEntity,
  shape: DxfShape,
  layer: string,
): string | null {
  const { type, lineNumber } = entity;
  const [position] = shape.vertices;
  if (type === 'POINT' || type === 'INSERT') {
    builder.addPoint(position, layer, readPointFields(entity), entity);
  } else if (type === 'TEXT' || type === 'MTEXT') {
    const text = readEntityText(entity);
    const textHeight = Math.abs(getNumber(entity, GROUP.size)) || 1;
    const { e, n } = position;
    if (text !== '') builder.labels.push({ e, n, text, layer, textHeight, lineNumber });
  } else if (type === '3DFACE') {
    if (!builder.addFace(shape, layer)) return 'It has fewer than three corners';
  } else if (!builder.addLine(shape, layer)) return 'It has no length in plan';
  return null;
}

/** Returns the reason why the block is left out, or null. */
function* expandInsert(
  drawing: Drawing,
  insert: DxfEntity,
  { transform: parentTransform, layer, blocks }: Placement,
): Job<string | null> {
  const name = getName(insert);
  const block = drawing.blocks.get(name);
  if (!block?.children.length) return `The block ${name} is empty or in another file`;
  if (blocks.includes(block) || blocks.length >= MAX_BLOCK_DEPTH) {
    return `The block ${name} contains itself or is nested too deeply`;
  }
  const plane = combineTransforms(parentTransform, readPlaneTransform(insert) ?? IDENTITY);
  const columnCount = Math.max(1, getNumber(insert, GROUP.columnCount) || 1);
  const cellCount = columnCount * Math.max(1, getNumber(insert, GROUP.rowCount) || 1);
  assertVertexCount(cellCount * block.children.length);
  for (let index = 0; index < cellCount; index++) {
    const rowIndex = Math.floor(index / columnCount);
    const cell = readInsertTransform(insert, block, index % columnCount, rowIndex);
    const transform = combineTransforms(plane, cell);
    const placement = { transform, layer, blocks: [...blocks, block] };
    for (const entity of block.children) {
      yield* addEntity(drawing, entity, placement);
      yield drawing.progress;
    }
  }
  return null;
}

function* addEntity(drawing: Drawing, entity: DxfEntity, placement: Placement): Job<void> {
  const { type, lineNumber } = entity;
  const ownLayer = decodeString(getText(entity, GROUP.layer));
  const layer = ownLayer === '' || ownLayer === '0' ? placement.layer : ownLayer;
  const shape = readShape(entity, placement.transform);
  drawing.vertexCount += typeof shape === 'string' ? 1 : shape.vertices.length;
  assertVertexCount(drawing.vertexCount);
  if (type === 'ATTDEF' || type === 'VIEWPORT') return;

  let reason: string | null;
  if (getNumber(entity, GROUP.paperSpace) === 1) reason = 'It is on a layout, not in the model';
  else if (typeof shape === 'string') reason = shape;
  // A block with a name attribute is a survey point, and its geometry is only a symbol.
  else if (type === 'INSERT' && !readPointFields(entity).name) {
    reason = yield* expandInsert(drawing, entity, { ...placement, layer });
  } else reason = addShape(drawing.builder, entity, shape, layer);
  if (reason) drawing.builder.reportEntity(lineNumber, `${type} on layer ${layer}`, reason);
}

/** Reads the model space of an ASCII DXF file of any version. */
export function* readDxf(text: string): Job<FileContents> {
  const builder = new DrawingBuilder();
  const drawing: Drawing = { builder, blocks: new Map(), vertexCount: 0, progress: 0 };
  let section: string | null = null;
  let block: DxfEntity | null = null;
  let entityCount = 0;
  for (const entity of iterateEntities(text)) {
    drawing.progress = PARSING_SHARE * entity.progress;
    if (++entityCount % ENTITIES_PER_STEP === 0) yield drawing.progress;
    if (entity.type === 'SECTION') {
      section = getName(entity);
      if (section === 'HEADER') builder.contents.metresPerUnit = readUnit(entity);
    } else if (entity.type === 'ENDSEC') section = null;
    else if (section === 'ENTITIES') yield* addEntity(drawing, entity, MODEL_SPACE);
    else if (entity.type === 'BLOCK') {
      block = entity;
      drawing.blocks.set(getName(entity), entity);
    } else if (entity.type === 'ENDBLK') block = null;
    else block?.children.push(entity);
  }
  if (section !== null) throw new ImportError('The file is incomplete: it ends part-way through');
  return yield* scaleProgress(builder.finishContents(), PARSING_SHARE, 1);
}
