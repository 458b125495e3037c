import { sortByKey } from '@/core/lists';
import { t } from '@/core/message';
import { computeMinimum, computeRunningTotals } from '@/core/statistics';
import { interpolateLevel, type SectionPoint } from '@/domain/earthworks/crossSection';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { SIDE_SIGNS } from '@/domain/roads/sectionLevels';
import {
  type Batter,
  type HalfTemplate,
  ROAD_SIDES,
  type RoadSide,
  type RoadTemplate,
} from '@/model/datasets/road';
import { findSuffixedName } from '@/model/pointNames';

import type { SectionBatters } from './sectionBatters';
import type { SectionSurface } from './sectionSurfaces';

/** The codes of the point where a batter meets the ground of the design survey. */
const CATCH_CODE = /^(tie|daylight|catch)/i;
/** Metres. Carlson moves the ends of a layer 0.001 of its unit off the centreline. */
const MATCH_TOLERANCE = 0.003;

/** The underside of `layer` at a vertex; null where it has no vertex at `offset`. */
function findUnderside({ points }: SectionSurface, offset: number): number | null {
  const matches = points.filter((point) => Math.abs(point.offset - offset) < MATCH_TOLERANCE);
  return matches.length > 0 ? computeMinimum(matches, ({ level }) => level) : null;
}

function getCentreLevel(surface: SectionSurface): number {
  return findUnderside(surface, 0) ?? interpolateLevel(surface.points, 0);
}

/** `subgrade` is the lowest surface under `top`, if there is one. */
function convertHalf(
  top: SectionSurface,
  subgrade: SectionSurface | undefined,
  side: RoadSide,
  batter: Batter | null,
): HalfTemplate {
  const centre = { offset: 0, level: interpolateLevel(top.points, 0) };
  const depth = subgrade ? centre.level - getCentreLevel(subgrade) : 0;
  const points = top.points.filter(({ offset }) => SIDE_SIGNS[side] * offset > LENGTH_TOLERANCE);
  if (side === 'left') points.reverse();
  const half: HalfTemplate = { strings: [], batter };
  let inner: SectionPoint = centre;
  for (const [index, point] of points.entries()) {
    const [width, rise] = [Math.abs(point.offset - inner.offset), point.level - inner.level];
    const innerWidth = Math.abs(inner.offset);
    inner = point;
    if (index === points.length - 1 && !point.kind && CATCH_CODE.test(point.code)) {
      // The section shows one of the two slopes, which then serves for both.
      const slope = width / Math.abs(rise);
      if (Math.abs(rise) > LENGTH_TOLERANCE) half.batter = { cutSlope: slope, fillSlope: slope };
      break;
    }
    const underside = (subgrade && findUnderside(subgrade, point.offset)) ?? Infinity;
    const isPaved = Math.abs(point.level - underside - depth) < MATCH_TOLERANCE;
    const isForeslope = subgrade?.points.some(
      ({ offset }) => SIDE_SIGNS[side] * offset > innerWidth + MATCH_TOLERANCE,
    );
    const name = point.code || t('String {number}', { number: index + 1 });
    const id = findSuffixedName(name, (candidate) =>
      half.strings.some((item) => item.id === candidate),
    );
    const kind = point.kind ?? (isPaved ? 'shoulder' : isForeslope ? 'foreslope' : 'verge');
    // No strip is a lane, because the levels already include the superelevation.
    half.strings.push({ id, kind: kind === 'lane' ? 'shoulder' : kind, width, rise });
  }
  return half;
}

/**
 * The highest of the design `surfaces` gives the strings, whose ids are their names. The others are
 * pavement layers if the file states them so or the lowest is parallel to it; otherwise they are added
 * to `unreadNames`. `lift` is the level of the centreline.
 */
export function convertToTemplate(
  surfaces: readonly SectionSurface[],
  batters: SectionBatters,
  unreadNames: Set<string>,
): RoadTemplate {
  const [top, ...layers] = sortByKey(surfaces, (surface) => -getCentreLevel(surface));
  const lift = interpolateLevel(top.points, 0);
  const [left, right] = ROAD_SIDES.map((side) =>
    convertHalf(top, layers.at(-1), side, batters[side] ?? null),
  );
  const isStated =
    top.points.some(({ kind }) => kind) && layers.every(({ thickness }) => thickness);
  const statedDepths = computeRunningTotals(layers.map(({ thickness }) => thickness ?? 0));
  const isParallel =
    isStated || [left, right].every(({ strings }) => strings[0]?.kind === 'shoulder');
  if (!isParallel) for (const { name } of layers) unreadNames.add(name);
  return {
    name: '',
    lift,
    left,
    right,
    layers: isParallel
      ? layers.map((layer, index) => ({
          id: layer.name,
          depth: isStated ? statedDepths[index + 1] : lift - getCentreLevel(layer),
        }))
      : [],
  };
}
