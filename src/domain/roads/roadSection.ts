import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import type { Warning } from '@/core/outcome';
import { findMaximum } from '@/core/statistics';
import type { Alignment } from '@/model/datasets/alignment';
import {
  type Batter,
  type HalfTemplate,
  type RoadDesign,
  type RoadSide,
  type RoadTemplate,
  type SuperelevationStation,
  type TemplateString,
} from '@/model/datasets/road';

import { findSpanIndex } from '../alignment/alignment';
import type { SectionPoint } from '../earthworks/crossSection';
import { LENGTH_TOLERANCE } from '../geometry/coincidence';

/** `offset` is measured outwards from the centreline, so it is positive on both sides. */
export interface SectionString extends SectionPoint, Pick<TemplateString, 'id' | 'kind'> {}

export interface HalfSection {
  strings: SectionString[];
  batter: Batter | null;
}

/** The finished surface of a road at one distance. */
export interface RoadSection extends Record<RoadSide, HalfSection> {
  centreLevel: number;
  layers: RoadTemplate['layers'];
  pavementDepth: number;
}

interface StationSpan<Row> {
  from: Row;
  to: Row;
  fraction: number;
}

/** Files state the stations of their sections to the millimetre. */
const END_TOLERANCE = 4 * LENGTH_TOLERANCE;
const MAX_ROUNDING_LIFT = 0.01;

/** Null for an alignment that has only a centreline, or only superelevation. */
export function getTemplatedRoad({ road }: Alignment): RoadDesign | null {
  return road && road.templateStations.length > 0 ? road : null;
}

/** The first and last rows are held beyond the ends. `rows` is not empty. */
function findStationSpan<Row extends { startDistance: number }>(
  rows: readonly Row[],
  distance: number,
): StationSpan<Row> {
  const index = findSpanIndex(rows, distance);
  const from = rows[index];
  const to = rows[index + 1] ?? from;
  const length = to.startDistance - from.startDistance;
  return {
    from,
    to,
    fraction: length > 0 ? Math.max(0, distance - from.startDistance) / length : 0,
  };
}

function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** A string that only one of the templates has tapers to nothing at the other. */
function interpolateHalf(from: HalfTemplate, to: HalfTemplate, fraction: number): HalfTemplate {
  if (from === to || fraction === 0) return from;
  const strings: TemplateString[] = [];
  const addString = (
    { id, kind }: TemplateString,
    start?: TemplateString,
    end?: TemplateString,
  ): void => {
    strings.push({
      id,
      kind,
      width: interpolateValue(start?.width ?? 0, end?.width ?? 0, fraction),
      rise: interpolateValue(start?.rise ?? 0, end?.rise ?? 0, fraction),
    });
  };
  const remainingStrings = [...to.strings];
  for (const start of from.strings) {
    const matchIndex = remainingStrings.findIndex(({ id }) => id === start.id);
    for (const end of remainingStrings.splice(0, matchIndex)) addString(end, undefined, end);
    addString(start, start, matchIndex < 0 ? undefined : remainingStrings.shift());
  }
  for (const end of remainingStrings) addString(end, undefined, end);
  const batter =
    from.batter && to.batter
      ? {
          cutSlope: interpolateValue(from.batter.cutSlope, to.batter.cutSlope, fraction),
          fillSlope: interpolateValue(from.batter.fillSlope, to.batter.fillSlope, fraction),
        }
      : (from.batter ?? to.batter);
  return { strings, batter };
}

/** The crossfall, in percent, of a lane whose template gives it `normalCrossfall`. */
function computeLaneCrossfall(
  { from, to, fraction }: StationSpan<SuperelevationStation>,
  side: RoadSide,
  normalCrossfall: number,
): number {
  const interpolateSide = (key: RoadSide): number =>
    interpolateValue(from[key] ?? normalCrossfall, to[key] ?? normalCrossfall, fraction);
  return from.followingSide === side
    ? Math.min(normalCrossfall, -interpolateSide(side === 'left' ? 'right' : 'left'))
    : interpolateSide(side);
}

/**
 * The template at `distance`, widened, and with its lanes rotated about the centreline. Null outside
 * the template stations. `road` has at least one of those.
 */
export function computeRoadSection(
  road: RoadDesign,
  distance: number,
  profileLevel: number,
): RoadSection | null {
  const span = findStationSpan(road.templateStations, distance);
  if (distance < span.from.startDistance - END_TOLERANCE) return null;
  if (distance > span.to.startDistance + END_TOLERANCE) return null;
  const { fraction } = span;
  const from = road.templates[span.from.templateIndex];
  const to = road.templates[span.to.templateIndex];
  const rotation = road.superelevation.length > 0 && findStationSpan(road.superelevation, distance);
  const widening = road.widening.length > 0 && findStationSpan(road.widening, distance);
  const centreLevel = profileLevel + interpolateValue(from.lift, to.lift, fraction);

  const computeHalf = (side: RoadSide): HalfSection => {
    const half = interpolateHalf(from[side], to[side], fraction);
    let extraWidth = widening
      ? interpolateValue(widening.from[side], widening.to[side], widening.fraction)
      : 0;
    let offset = 0;
    let level = centreLevel;
    const strings = half.strings.map(({ id, kind, width, rise }) => {
      if (kind === 'lane' && width > 0) {
        const normalCrossfall = (100 * rise) / width;
        const crossfall = rotation
          ? computeLaneCrossfall(rotation, side, normalCrossfall)
          : normalCrossfall;
        offset += width + extraWidth;
        level += ((width + extraWidth) * crossfall) / 100;
        extraWidth = 0;
      } else {
        offset += width;
        level += rise;
      }
      return { id, kind, offset, level };
    });
    return { strings, batter: half.batter };
  };

  return {
    centreLevel,
    left: computeHalf('left'),
    right: computeHalf('right'),
    layers:
      from === to || fraction === 0
        ? from.layers
        : from.layers.flatMap(({ id, depth }) => {
            const end = to.layers.find((layer) => layer.id === id);
            return end ? { id, depth: interpolateValue(depth, end.depth, fraction) } : [];
          }),
    pavementDepth: interpolateValue(
      from.layers.at(-1)?.depth ?? 0,
      to.layers.at(-1)?.depth ?? 0,
      fraction,
    ),
  };
}

/** An imported design can be a layer below the profile, such as the sub-ballast of a railway. */
export function listLiftWarnings({ templates }: RoadDesign): Warning[] {
  const lift =
    templates.length > 0 ? findMaximum(templates, (template) => Math.abs(template.lift)).lift : 0;
  const message = msg(
    'Levels follow the imported cross-sections, which are up to {height} {isBelow, select, true {below} other {above}} the profile',
    { height: { kind: 'length', value: Math.abs(lift) }, isBelow: lift < 0 },
  );
  return includeIf(Math.abs(lift) > MAX_ROUNDING_LIFT, { code: 'sectionsLifted', message });
}
