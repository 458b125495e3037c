import {
  DxfDocument,
  Dxfier,
  DxfLayer,
  Face,
  LWPolyline,
  LWPolylineFlags,
  Point,
  Polyline as Polyline3d,
  PolylineFlags,
  SeqEnd,
  Text,
  Units,
  type vec3_t as DxfPosition,
} from '@tarikjabiri/dxf';

import type { Bounds } from '@/domain/geometry/plane';
import type { Polyline, Vertex } from '@/model/geometry';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import { encodeLabel, sanitizeLayerName } from './dxfText';

/** The registered application whose extended data holds a point's name and code. */
const APPLICATION_NAME = 'SURVEY_POINT';
const UNIT_CODES: Record<LengthUnit, Units> = {
  m: Units.Meters,
  ft: Units.Feet,
  'us-ft': Units.USSurveyFeet,
};
/** AutoCAD colour indices that show on both a black and a white background. */
const LAYER_COLORS = [7, 1, 3, 150, 6, 30, 4, 200];
/** `$PDMODE` for a diagonal cross. */
const CROSS_POINT_MODE = 3;
const LINES_PER_CHUNK = 10_000;

/**
 * Takes metres and writes `lengthUnit`. Each entity is serialized when it is added, because the
 * library's own `stringify` serializes a whole drawing in one call, which cannot yield.
 */
export class DxfDrawing {
  private readonly document = new DxfDocument();
  /** Keyed in upper case: layer names ignore case. */
  private readonly layerNames = new Map<string, string>();
  private readonly chunks: string[] = [];
  private output = new Dxfier();
  private colorCount = 0;

  constructor(
    private readonly lengthUnit: LengthUnit,
    readonly textHeight: number,
  ) {}

  /** Creates the layer on first use and returns its name in the file. Layers with a suffix are white. */
  getLayer(name: string, suffix = '', color = suffix ? LAYER_COLORS[0] : null): string {
    const layerName = sanitizeLayerName(name) + suffix;
    const key = layerName.toUpperCase();
    const existingName = key === '0' ? key : this.layerNames.get(key);
    if (existingName) return existingName;
    const layerColor = color ?? LAYER_COLORS[this.colorCount++ % LAYER_COLORS.length];
    // `addLayer` searches the whole table, which is quadratic when each point has its own code.
    const { layerTable } = this.document.tables;
    const layer = new DxfLayer(layerName, layerColor, 'Continuous');
    layer.ownerObjectHandle = layerTable.handle;
    layerTable.records.push(layer);
    this.layerNames.set(key, layerName);
    return layerName;
  }

  addPoint(layerName: string, position: Vertex, extendedData: string[]): void {
    const { x, y, z } = this.convertPosition(position);
    this.addEntity(new Point(x, y, z, { layerName }));
    // The library's `ExtendedData.string` drops the last character of its value.
    this.output.push(1001, APPLICATION_NAME);
    for (const text of extendedData) this.output.push(1000, text);
  }

  addText(layerName: string, position: Vertex, text: string): void {
    const height = this.convertLength(this.textHeight);
    this.addEntity(
      new Text(this.convertPosition(position), height, encodeLabel(text), { layerName }),
    );
  }

  /** Keeps arcs, at one elevation. */
  addPlanPolyline(layerName: string, { vertices, isClosed }: Polyline, elevation: number): void {
    const points = vertices.map((vertex) => ({
      point: this.convertPosition(vertex),
      bulge: vertex.bulge || undefined,
    }));
    const flags = isClosed ? LWPolylineFlags.Closed : LWPolylineFlags.None;
    this.addEntity(
      new LWPolyline(points, { layerName, flags, elevation: this.convertLength(elevation) }),
    );
  }

  /** Keeps the elevation of each vertex, with straight segments. */
  addSpatialPolyline(layerName: string, { vertices, isClosed }: Polyline): void {
    const points = vertices.map((vertex) => ({ point: this.convertPosition(vertex) }));
    const flags = PolylineFlags.Polyline3D | (isClosed ? PolylineFlags.Closed : 0);
    const polyline = new Polyline3d(points, { layerName, flags });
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
    this.setHeader(bounds);
    const opening = new Dxfier();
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
    header.setVariable('$PDMODE', { 70: CROSS_POINT_MODE });
    header.setVariable('$PDSIZE', { 40: this.convertLength(this.textHeight / 2) });
    // The handle of an entity that is never written exceeds every handle in the file.
    header.setVariable('$HANDSEED', { 5: new SeqEnd().handle });
    document.setViewCenter(this.convertPosition({ e: (minE + maxE) / 2, n: (minN + maxN) / 2 }));
    const size = Math.max(maxE - minE, maxN - minN) + 30 * this.textHeight;
    document.activeVPort.viewHeight = this.convertLength(size);
  }

  private addEntity(entity: Point | Text | LWPolyline | Polyline3d | Face): void {
    if (this.output.lines.length >= LINES_PER_CHUNK) {
      this.chunks.push(this.output.stringify());
      this.output = new Dxfier();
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
