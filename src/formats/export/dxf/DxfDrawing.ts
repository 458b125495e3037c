import {
  Circle,
  type CommonEntityOptions,
  type DxfBlock,
  DxfDocument,
  Dxfier,
  DxfLayer,
  Face,
  Insert,
  LayerFlags,
  LWPolyline,
  LWPolylineFlags,
  Point,
  Polyline as Polyline3d,
  PolylineFlags,
  SeqEnd,
  Text,
  TextHorizontalAlignment,
  TextVerticalAlignment,
  Units,
  type vec3_t as DxfPosition,
} from '@tarikjabiri/dxf';

import { RADIANS_PER_DEGREE } from '@/core/angles';
import { getBoundsCentre } from '@/domain/geometry/bounds';
import { type Bounds, computeExtent } from '@/domain/geometry/plane';
import { type BlockInstance, type LineworkText } from '@/model/datasets/linework';
import type { Polyline, Vertex } from '@/model/geometry';
import type { LineType } from '@/model/layer';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import { findColorIndex } from '../../dxf/colors';
import { createNameRegistry } from '../nameRegistry';
import { encodeLabel, sanitizeLayerName } from './dxfText';

/** The registered application whose extended data holds a point's name and code. */
const APPLICATION_NAME = 'SURVEY_POINT';
const UNIT_CODES: Record<LengthUnit, Units> = {
  m: Units.Meters,
  ft: Units.Feet,
  'us-ft': Units.USSurveyFeet,
};
/** AutoCAD colour indices that show on both a black and a white background. */
const AUTOMATIC_COLORS = [7, 1, 3, 150, 6, 30, 4, 200];
/** Values of `$PDMODE`. */
const POINT_MODES = { dot: 0, cross: 3 };
/** Dashes, gaps (negative) and dots (0), in text heights. */
const LINE_PATTERNS: Record<Exclude<LineType, 'solid'>, { name: string; elements: number[] }> = {
  dashed: { name: 'DASHED', elements: [2, -1] },
  dotted: { name: 'DOT', elements: [0, -0.75] },
  dashDot: { name: 'DASHDOT', elements: [3, -0.75, 0, -0.75] },
};
const LINES_PER_CHUNK = 10_000;

export interface DxfLayerStyle {
  /** An AutoCAD colour index. The default is white with a suffix, and otherwise the next of a cycle. */
  colorIndex?: number;
  lineType?: LineType;
  isFrozen?: boolean;
}

/** `color` is `#rrggbb`, and overrides that of the layer. */
type Colored<Item> = Item & { color?: string };
type TextLayout = Partial<Pick<LineworkText, 'height' | 'rotation' | 'align' | 'verticalAlign'>>;

const HORIZONTAL_ALIGNMENTS = {
  centre: TextHorizontalAlignment.Center,
  right: TextHorizontalAlignment.Right,
};
const VERTICAL_ALIGNMENTS = {
  middle: TextVerticalAlignment.Middle,
  top: TextVerticalAlignment.Top,
};

function createOptions(layerName: string, color: string | undefined): CommonEntityOptions {
  return { layerName, colorNumber: color === undefined ? undefined : findColorIndex(color) };
}

/** The library writes a polyline's SEQEND on layer 0, with no option for another. */
class EntityDxfier extends Dxfier {
  private isSequenceEnd = false;
  private lastLayerName: string | undefined;

  override type(entityType: string): void {
    this.isSequenceEnd = entityType === 'SEQEND';
    super.type(entityType);
  }

  override layerName(layerName?: string): void {
    if (!this.isSequenceEnd) this.lastLayerName = layerName;
    super.layerName(this.lastLayerName);
  }
}

/** The library writes the target of the viewport, groups 17 and 27, as the origin. */
class TableDxfier extends EntityDxfier {
  constructor(private readonly viewTarget: DxfPosition) {
    super();
  }

  override push(code: number, value?: string | number): void {
    super.push(code, code === 17 ? this.viewTarget.x : code === 27 ? this.viewTarget.y : value);
  }
}

/**
 * Takes metres and writes `lengthUnit`. Each entity is serialized when it is added, because the
 * library's own `stringify` serializes a whole drawing in one call, which cannot yield.
 */
export class DxfDrawing {
  private readonly document = new DxfDocument();
  /** Keyed in upper case: layer names ignore case. */
  private readonly layerNames = new Map<string, string>();
  private readonly chunks: string[] = [];
  private output = new EntityDxfier();
  private colorCount = 0;
  /** A dot suits a drawing whose points have symbols. */
  pointMode: keyof typeof POINT_MODES = 'cross';
  private readonly reserveBlockName = createNameRegistry();
  /** Receives entities in place of model space while `defineBlock` runs. */
  private openBlock: DxfBlock | null = null;

  constructor(
    private readonly lengthUnit: LengthUnit,
    readonly textHeight: number,
  ) {}

  /** Creates the layer on first use and returns its name in the file. */
  getLayer(name: string, suffix = '', style: DxfLayerStyle = {}): string {
    const layerName = sanitizeLayerName(name) + suffix;
    const key = layerName.toUpperCase();
    const existingName = key === '0' ? key : this.layerNames.get(key);
    if (existingName) return existingName;
    const { lineType = 'solid', isFrozen } = style;
    const colorIndex =
      style.colorIndex ??
      AUTOMATIC_COLORS[suffix ? 0 : this.colorCount++ % AUTOMATIC_COLORS.length];
    // `addLayer` searches the whole table, which is quadratic when each point has its own code.
    const { layerTable } = this.document.tables;
    const layer = new DxfLayer(
      layerName,
      colorIndex,
      lineType === 'solid' ? 'Continuous' : LINE_PATTERNS[lineType].name,
      isFrozen ? LayerFlags.Frozen : LayerFlags.None,
    );
    layer.ownerObjectHandle = layerTable.handle;
    layerTable.records.push(layer);
    this.layerNames.set(key, layerName);
    return layerName;
  }

  addPoint(layerName: string, position: Vertex, extendedData: string[]): void {
    const { x, y, z } = this.convertPosition(position);
    this.addEntity(new Point(x, y, z, { layerName }));
    this.addExtendedData(extendedData);
  }

  /** Attaches to the last entity of model space. */
  addExtendedData(extendedData: string[]): void {
    // The library's `ExtendedData.string` drops the last character of its value.
    this.output.push(1001, APPLICATION_NAME);
    for (const text of extendedData) this.output.push(1000, text);
  }

  /** Marks the last entity as a symbol, label or leader of a point, which Import skips. */
  markAnnotation(): void {
    this.addExtendedData(['annotates=point']);
  }

  addCircle(layerName: string, centre: Vertex, radius: number): void {
    this.addEntity(
      new Circle(this.convertPosition(centre), this.convertLength(radius), { layerName }),
    );
  }

  addText(
    layerName: string,
    position: Vertex,
    text: string,
    layout: Colored<TextLayout> = {},
  ): void {
    const { height = this.textHeight, rotation, align, verticalAlign, color } = layout;
    const anchor = this.convertPosition(position);
    const entity = new Text(
      anchor,
      this.convertLength(height),
      encodeLabel(text),
      createOptions(layerName, color),
    );
    entity.rotation = rotation && Number(rotation.toFixed(6));
    entity.horizontalAlignment = align && HORIZONTAL_ALIGNMENTS[align];
    entity.verticalAlignment = verticalAlign && VERTICAL_ALIGNMENTS[verticalAlign];
    if (align || verticalAlign) entity.secondAlignmentPoint = anchor;
    this.addEntity(entity);
  }

  /** The entities that `drawContents` adds form the block. Returns its name in the file. */
  defineBlock(name: string, drawContents: () => void): string {
    const { blocks, objects } = this.document;
    const blockName = this.reserveBlockName(sanitizeLayerName(name));
    this.openBlock = blocks.addBlock(blockName, objects, false);
    drawContents();
    this.openBlock = null;
    return blockName;
  }

  /** The axes of `instance` must be perpendicular: an INSERT has no shear. */
  addInsert(
    layerName: string,
    blockName: string,
    instance: Omit<BlockInstance, 'blockIndex' | 'layer'>,
  ): void {
    const { ee, en, ne, nn, zz, color } = instance;
    const x = Math.hypot(ee, ne);
    this.addEntity(
      new Insert(blockName, this.convertPosition(instance), {
        ...createOptions(layerName, color),
        scaleFactor: { x, y: (ee * nn - en * ne) / x, z: zz },
        rotationAngle: Math.atan2(ne, ee) / RADIANS_PER_DEGREE,
      }),
    );
  }

  /** Keeps arcs, at one elevation. */
  addPlanPolyline(
    layerName: string,
    { vertices, isClosed, color }: Colored<Polyline>,
    elevation: number,
  ): void {
    const points = vertices.map((vertex) => ({
      point: this.convertPosition(vertex),
      bulge: vertex.bulge || undefined,
    }));
    // Without Plinegen, a segment that is shorter than its line type's pattern is drawn solid.
    const flags = LWPolylineFlags.Plinegen | (isClosed ? LWPolylineFlags.Closed : 0);
    this.addEntity(
      new LWPolyline(points, {
        ...createOptions(layerName, color),
        flags,
        elevation: this.convertLength(elevation),
      }),
    );
  }

  /** Keeps the elevation of each vertex, with straight segments. */
  addSpatialPolyline(layerName: string, { vertices, isClosed, color }: Colored<Polyline>): void {
    const points = vertices.map((vertex) => ({ point: this.convertPosition(vertex) }));
    const flags = PolylineFlags.Polyline3D | (isClosed ? PolylineFlags.Closed : 0);
    const polyline = new Polyline3d(points, { ...createOptions(layerName, color), flags });
    for (const vertex of polyline.vertices) vertex.layerName = layerName;
    this.addEntity(polyline);
  }

  addTriangle(layerName: string, corners: Vertex[]): void {
    const [first, second, third] = corners.map((corner) => this.convertPosition(corner));
    this.addEntity(new Face(first, second, third, third, { layerName }));
  }

  /** The drawing opens zoomed to `bounds`. */
  serialize(bounds: Bounds): string {
    const { header, classes, tables, blocks, objects } = this.document;
    tables.addAppId(APPLICATION_NAME);
    for (const { name, elements } of Object.values(LINE_PATTERNS))
      tables.addLType(
        name,
        name,
        elements.map((length) => this.convertLength(length * this.textHeight)),
      );
    this.setHeader(bounds);
    const opening = new TableDxfier(this.setView(bounds));
    for (const section of [header, classes, tables, blocks]) section.dxfy(opening);
    opening.start('ENTITIES');
    this.output.end();
    objects.dxfy(this.output);
    return [opening.stringify(), ...this.chunks, this.output.stringify(), ''].join('\n');
  }

  private setHeader({ minE, minN, maxE, maxN }: Bounds): void {
    const { document } = this;
    const { header } = document;

    document.setUnits(UNIT_CODES[this.lengthUnit]);
    // The version implies UTF-8, but ezdxf's recovery mode reads it only beside a code page.
    header.setVariable('$DWGCODEPAGE', { 3: 'ANSI_1252' });
    header.setVariable('$MEASUREMENT', { 70: this.lengthUnit === 'm' ? 1 : 0 });
    header.setVariable('$PDMODE', { 70: POINT_MODES[this.pointMode] });
    for (const [name, e, n] of [
      ['$EXTMIN', minE, minN],
      ['$EXTMAX', maxE, maxN],
    ] as const)
      header.setVariable(name, { 10: this.convertLength(e), 20: this.convertLength(n), 30: 0 });
    header.setVariable('$PDSIZE', { 40: this.convertLength(this.textHeight / 2) });
    // The handle of an entity that is never written exceeds every handle in the file.
    header.setVariable('$HANDSEED', { 5: new SeqEnd().handle });
  }

  /**
   * Returns the target, from which the DXF reference measures the view's centre. LibreCAD ignores the
   * target and takes twice the centre for the upper right corner, so the two are chosen to suit both.
   */
  private setView(bounds: Bounds): DxfPosition {
    const { e, n } = getBoundsCentre(bounds);
    const height = computeExtent(bounds) + 30 * this.textHeight;
    // The library's view is twice as wide as it is high.
    const centre = { e: (e + height) / 2, n: (n + height / 2) / 2 };
    this.document.setViewCenter(this.convertPosition(centre));
    this.document.activeVPort.viewHeight = this.convertLength(height);
    return this.convertPosition({ e: e - centre.e, n: n - centre.n });
  }

  private addEntity(entity: Circle | Point | Text | LWPolyline | Polyline3d | Face | Insert): void {
    if (this.openBlock) {
      // A symbol on a dashed layer would otherwise be dashed.
      entity.lineType = 'Continuous';
      return void this.openBlock.addEntity(entity);
    }
    if (this.output.lines.length >= LINES_PER_CHUNK) {
      this.chunks.push(this.output.stringify());
      this.output = new EntityDxfier();
    }
    entity.ownerBlockRecord = this.document.modelSpace.blockRecord.handle;
    entity.dxfy(this.output);
  }

  /** Six decimals, which JavaScript prints without an exponent. */
  private convertLength(metres: number): number {
    return Math.round((metres / METRES_PER_UNIT[this.lengthUnit]) * 1e6) / 1e6;
  }

  private convertPosition({ e, n, z }: Vertex): DxfPosition {
    return { x: this.convertLength(e), y: this.convertLength(n), z: this.convertLength(z ?? 0) };
  }
}
