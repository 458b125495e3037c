import { type Job, scaleProgress } from '@/core/job';
import { msg, type RichText } from '@/core/message';
import { isSamePosition } from '@/domain/geometry/coincidence';
import type { SpatialPoint } from '@/model/geometry';
import type { PointAttribute } from '@/model/point';

import {
  createContents,
  createFilePoint,
  type FileContents,
  type FileFormat,
  ImportError,
} from '../import/fileContents';
import { isCoordinate } from '../import/limits';
import type { TableOptions } from '../table/tableLayout';
import { applyAttributeRoles } from './attributeRoles';
import { createLineLabeller } from './lineLabeller';

/** What a GIS format says about a feature besides its coordinates. */
export interface FeatureLabel {
  /** With its name and code among them. */
  attributes: PointAttribute[];
  /** The layer of a line whose attributes give none. */
  layer: string;
  /** Identifies the feature in the list of what is left out. */
  subject: string;
  lineNumber: number | null;
}

export const FEATURES_PER_STEP = 200;
/** The share of a reader's progress that collecting its features takes. */
export const COLLECTING_SHARE = 0.7;
export const NO_GEOMETRY = msg('It has no point, line or polygon');
const UNREADABLE_COORDINATES = msg('Its coordinates are missing, unreadable or out of range');

export function createDatumError(datumName: string): ImportError {
  return new ImportError(
    msg('The file has latitudes and longitudes on {datumName}. Export it on WGS 84 or a grid', {
      datumName,
    }),
  );
}

export function isInDegreeRange({ e, n }: SpatialPoint): boolean {
  return Math.abs(e) <= 180 && Math.abs(n) <= 90;
}

/** Builds the contents of a GeoJSON, KML, GPX or shape file. In a geographic one, `e` is the longitude. */
export class FeatureCollector {
  readonly contents: FileContents;
  private readonly labelLine = createLineLabeller();

  constructor(format: FileFormat, declarations: Partial<FileContents>) {
    this.contents = createContents(format, declarations);
  }

  private isValidPosition(position: SpatialPoint): boolean {
    const { e, n, z } = position;
    if (z !== null && !isCoordinate(z)) return false;
    return this.contents.isGeographic
      ? isInDegreeRange(position)
      : isCoordinate(e) && isCoordinate(n);
  }

  reportFeature({ lineNumber, attributes, subject }: FeatureLabel, reason: RichText): void {
    const name = attributes.find(([key]) => key.toLowerCase() === 'name')?.[1] ?? '';
    this.contents.unreadItems.push({ lineNumber, subject: `${subject} ${name}`.trim(), reason });
  }

  addPoint(label: FeatureLabel, position: SpatialPoint | undefined): void {
    if (!position || !this.isValidPosition(position)) {
      this.reportFeature(label, UNREADABLE_COORDINATES);
      return;
    }
    const { attributes, lineNumber } = label;
    const { e, n, z: height } = position;
    this.contents.points.push(
      createFilePoint(
        this.contents.isGeographic
          ? { attributes, lineNumber, height, longitude: e, latitude: n }
          : { attributes, lineNumber, height, e, n },
      ),
    );
  }

  addLine(label: FeatureLabel, positions: SpatialPoint[], isRing = false): void {
    if (!positions.every((position) => this.isValidPosition(position))) {
      this.reportFeature(label, UNREADABLE_COORDINATES);
    } else if (positions.length < 2) {
      this.reportFeature(label, msg('A line needs at least two points'));
    } else {
      const isLoop =
        positions.length > 3 && isSamePosition(positions[0], positions[positions.length - 1]);
      this.contents.lines.push({
        ...this.labelLine(label.attributes, label.layer),
        vertices: isLoop ? positions.slice(0, -1) : positions,
        isClosed: isLoop || isRing,
      });
    }
  }

  /** `isLabelled` is that of `applyAttributeRoles`. */
  *completeContents(options: TableOptions, isLabelled = false): Job<FileContents> {
    return yield* scaleProgress(
      applyAttributeRoles(this.contents, options, isLabelled),
      COLLECTING_SHARE,
      1,
    );
  }
}
