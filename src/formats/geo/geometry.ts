import { type Label, msg, t } from '@/core/message';
import { isSamePosition } from '@/domain/geometry/coincidence';
import type { SpatialPoint } from '@/model/geometry';

import { createFilePoint, type FileContents } from '../import/fileContents';
import { isCoordinate } from '../import/limits';

/** What GeoJSON, KML and GPX say about a feature besides its coordinates. */
export interface FeatureLabel {
  name: string;
  code: string;
  layer: string;
  /** Identifies a feature that has no name. */
  subject: string;
  lineNumber: number | null;
}

export const FEATURES_PER_STEP = 200;

const UNREADABLE_COORDINATES = msg('Its coordinates are missing, unreadable or out of range');

export function isInDegreeRange({ e, n }: SpatialPoint): boolean {
  return Math.abs(e) <= 180 && Math.abs(n) <= 90;
}

function isValidPosition(contents: FileContents, position: SpatialPoint): boolean {
  const { e, n, z } = position;
  if (z !== null && !isCoordinate(z)) return false;
  return contents.isGeographic ? isInDegreeRange(position) : isCoordinate(e) && isCoordinate(n);
}

export function reportFeature(contents: FileContents, label: FeatureLabel, reason: Label): void {
  const { lineNumber, name, subject } = label;
  contents.unreadItems.push({ lineNumber, subject: `${subject} ${name}`.trim(), reason });
}

/** In a geographic file `e` of `position` is the longitude and `n` the latitude. */
export function addPoint(
  contents: FileContents,
  label: FeatureLabel,
  position: SpatialPoint | undefined,
): void {
  if (!position || !isValidPosition(contents, position)) {
    reportFeature(contents, label, UNREADABLE_COORDINATES);
    return;
  }
  const { name, code, lineNumber } = label;
  const { e, n, z: height } = position;
  contents.points.push(
    createFilePoint(
      contents.isGeographic
        ? { name, code, lineNumber, height, longitude: e, latitude: n }
        : { name, code, lineNumber, height, e, n },
    ),
  );
}

export function addLine(
  contents: FileContents,
  label: FeatureLabel,
  positions: SpatialPoint[],
  isRing = false,
): void {
  if (!positions.every((position) => isValidPosition(contents, position))) {
    reportFeature(contents, label, UNREADABLE_COORDINATES);
  } else if (positions.length < 2) {
    reportFeature(contents, label, t('A line needs at least two points'));
  } else {
    const last = positions[positions.length - 1];
    const isLoop = positions.length > 3 && isSamePosition(positions[0], last);
    contents.lines.push({
      name: label.name,
      layer: label.layer,
      vertices: isLoop ? positions.slice(0, -1) : positions,
      isClosed: isLoop || isRing,
    });
  }
}
