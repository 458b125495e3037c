import { computeSinCos } from '@/core/angles';
import { appendToGroup } from '@/core/lists';
import { computeMaximum } from '@/core/statistics';

import { type Rectangle, type ScreenPoint, type Size } from './screenPlane';

/** A rectangle that is rotated clockwise about its centre by `rotation` degrees. */
export interface Box extends Size {
  centre: ScreenPoint;
  rotation: number;
}

const CELL_SIZE = 3;
const LINE_CELL = 1;
const RESERVED_CELL = 2;
const BUCKET_SIZE = 48;
const BUCKET_ROW_LENGTH = 0x1000;

export function createBox({ x, y, width, height }: Rectangle): Box {
  return { centre: { x: x + width / 2, y: y + height / 2 }, width, height, rotation: 0 };
}

export function listCorners({ centre, width, height, rotation }: Box): ScreenPoint[] {
  const { sin, cos } = computeSinCos(rotation);
  const getCorner = (along: number, across: number): ScreenPoint => ({
    x: centre.x + (along * cos - across * sin) / 2,
    y: centre.y + (along * sin + across * cos) / 2,
  });
  return [
    getCorner(-width, -height),
    getCorner(width, -height),
    getCorner(width, height),
    getCorner(-width, height),
  ];
}

/** The range of x that a convex polygon covers in the row of cells whose upper edge is `rowTop`. */
function findRowSpan(
  corners: readonly ScreenPoint[],
  rowTop: number,
): { min: number; max: number } {
  const span = { min: Infinity, max: -Infinity };
  for (let index = 0; index < corners.length; index++) {
    const start = corners[index];
    const end = corners[(index + 1) % corners.length];
    const top = Math.max(Math.min(start.y, end.y), rowTop);
    const bottom = Math.min(Math.max(start.y, end.y), rowTop + CELL_SIZE);
    if (top > bottom || start.y === end.y) continue;
    const slope = (end.x - start.x) / (end.y - start.y);
    const topX = start.x + (top - start.y) * slope;
    const bottomX = start.x + (bottom - start.y) * slope;
    span.min = Math.min(span.min, topX, bottomX);
    span.max = Math.max(span.max, topX, bottomX);
  }
  return span;
}

/** A raster of what has been drawn, so that a collision test costs the same in any figure. */
export class OccupancyGrid {
  readonly area: Rectangle;
  private readonly columnCount: number;
  private readonly cells: Uint8Array;
  private readonly markerBuckets = new Map<number, ScreenPoint[]>();

  constructor(area: Rectangle) {
    this.area = area;
    this.columnCount = Math.floor(Math.max(area.width, 0) / CELL_SIZE) + 1;
    const rowCount = Math.floor(Math.max(area.height, 0) / CELL_SIZE) + 1;
    this.cells = new Uint8Array(this.columnCount * rowCount);
  }

  /** Marks a line, which a label covers only where it has no better position. */
  addLine(points: readonly ScreenPoint[]): void {
    const { area, cells, columnCount } = this;
    for (let index = 1; index < points.length; index++) {
      const start = points[index - 1];
      const deltaX = points[index].x - start.x;
      const deltaY = points[index].y - start.y;
      const stepCount = Math.ceil(Math.max(Math.abs(deltaX), Math.abs(deltaY)) / CELL_SIZE);
      for (let step = 0; step < stepCount; step++) {
        const column = Math.floor((start.x + (deltaX * step) / stepCount - area.x) / CELL_SIZE);
        const row = Math.floor((start.y + (deltaY * step) / stepCount - area.y) / CELL_SIZE);
        const cellIndex = row * columnCount + column;
        if (column >= 0 && column < columnCount && cells[cellIndex] === 0)
          cells[cellIndex] = LINE_CELL;
      }
    }
  }

  /** Marks every free cell as a line, for a drawing too dense to mark line by line. */
  coverWithLines(): void {
    const { cells } = this;
    for (let index = 0; index < cells.length; index++) cells[index] ||= LINE_CELL;
  }

  /** Marks a symbol or text, which no label may cover. */
  reserveBox(box: Box): void {
    this.scanRows(box, (startIndex, endIndex) => {
      this.cells.fill(RESERVED_CELL, startIndex, endIndex);
      return true;
    });
  }

  /** A faster `reserveBox` for a marker, which extends `extent` each way from its centre. */
  reserveSquare(marker: ScreenPoint, extent: number): void {
    const { x, y } = marker;
    const bucketKey = Math.floor(y / BUCKET_SIZE) * BUCKET_ROW_LENGTH + Math.floor(x / BUCKET_SIZE);
    appendToGroup(this.markerBuckets, bucketKey, marker);
    const { area, cells, columnCount } = this;
    const startColumn = Math.max(Math.floor((x - extent - area.x) / CELL_SIZE), 0);
    const endColumn = Math.min(Math.floor((x + extent - area.x) / CELL_SIZE) + 1, columnCount);
    const startRow = Math.max(Math.floor((y - extent - area.y) / CELL_SIZE), 0);
    if (startColumn >= endColumn) return;
    for (let row = startRow; row <= (y + extent - area.y) / CELL_SIZE; row++) {
      cells.fill(RESERVED_CELL, row * columnCount + startColumn, row * columnCount + endColumn);
    }
  }

  /** Whether `isMatch` holds for a marker. It is called at least for those within `radius`. */
  hasMarker(
    { x, y }: ScreenPoint,
    radius: number,
    isMatch: (marker: ScreenPoint) => boolean,
  ): boolean {
    const firstColumn = Math.floor((x - radius) / BUCKET_SIZE);
    for (let row = Math.floor((y - radius) / BUCKET_SIZE); row * BUCKET_SIZE <= y + radius; row++) {
      for (let column = firstColumn; column * BUCKET_SIZE <= x + radius; column++) {
        if (this.markerBuckets.get(row * BUCKET_ROW_LENGTH + column)?.some(isMatch)) return true;
      }
    }
    return false;
  }

  /** The number of line cells under `box`; Infinity if it leaves the area or meets a reservation. */
  measureOverlap(box: Box): number {
    const { area, cells, columnCount } = this;
    const { centre, width, height } = box;
    // In a crowded drawing, the cell at the centre rejects most candidates.
    const centreRow = Math.floor((centre.y - area.y) / CELL_SIZE);
    const centreColumn = Math.floor((centre.x - area.x) / CELL_SIZE);
    if (cells[centreRow * columnCount + centreColumn] === RESERVED_CELL) return Infinity;
    const { sin, cos } = computeSinCos(box.rotation);
    const extentX = (Math.abs(width * cos) + Math.abs(height * sin)) / 2;
    const extentY = (Math.abs(width * sin) + Math.abs(height * cos)) / 2;
    const isInside =
      Math.abs(centre.x - area.x - area.width / 2) + extentX <= area.width / 2 &&
      Math.abs(centre.y - area.y - area.height / 2) + extentY <= area.height / 2;
    if (!isInside) return Infinity;
    let overlap = 0;
    const isFree = this.scanRows(box, (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index++) {
        if (cells[index] === RESERVED_CELL) return false;
        overlap += cells[index];
      }
      return true;
    });
    return isFree ? overlap : Infinity;
  }

  /** Visits the cells under `box`, row by row. Stops and returns false once `visitRow` does. */
  private scanRows(box: Box, visitRow: (startIndex: number, endIndex: number) => boolean): boolean {
    const { area, columnCount } = this;
    const { centre, width } = box;
    const corners = box.rotation === 0 ? null : listCorners(box);
    const extentY = corners ? computeMaximum(corners, ({ y }) => y) - centre.y : box.height / 2;
    const firstRow = Math.max(Math.floor((centre.y - extentY - area.y) / CELL_SIZE), 0);
    const lastRow = Math.min(
      (centre.y + extentY - area.y) / CELL_SIZE,
      this.cells.length / columnCount - 1,
    );
    let span = { min: centre.x - width / 2, max: centre.x + width / 2 };
    for (let row = firstRow; row <= lastRow; row++) {
      if (corners) span = findRowSpan(corners, area.y + row * CELL_SIZE);
      const startColumn = Math.max(Math.floor((span.min - area.x) / CELL_SIZE), 0);
      const endColumn = Math.min(Math.floor((span.max - area.x) / CELL_SIZE) + 1, columnCount);
      if (startColumn >= endColumn) continue;
      if (!visitRow(row * columnCount + startColumn, row * columnCount + endColumn)) return false;
    }
    return true;
  }
}
