import { type Job, scaleProgress } from '@/core/job';
import { findSpanIndex } from '@/domain/alignment/alignment';
import { evaluateProfile, listGradeChanges } from '@/domain/alignment/profile';
import type { SectionPoint } from '@/domain/earthworks/crossSection';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { listSectionDistances } from '@/domain/roads/listSectionDistances';
import { computeRoadSection, getTemplatedRoad, type RoadSection } from '@/domain/roads/roadSection';
import { SIDE_SIGNS, traceLayer } from '@/domain/roads/sectionLevels';
import type { Alignment } from '@/model/datasets/alignment';
import { findPartName, ROAD_SIDES, type RoadDesign } from '@/model/datasets/road';
import { formatTrimmed } from '@/quantities/formatNumber';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import { BATTER_FEATURE_CODE } from '../../landxml/sectionBatters';
import { createElement, type XmlElement } from '../../xml/element';
import { formatLength } from './writeDocument';

interface SectionContext {
  road: RoadDesign;
  /** Offsets and stations are written as grid lengths. */
  scaleFactor: number;
  unit: LengthUnit;
}

const SECTION_DECIMALS = 5;

function formatSectionPoint(
  { offset, level }: SectionPoint,
  { scaleFactor, unit }: SectionContext,
): string {
  return [offset * scaleFactor, level]
    .map((value) => formatTrimmed(value / METRES_PER_UNIT[unit], SECTION_DECIMALS))
    .join(' ');
}

/** The `code` of a point is the name of its string, and `desc` the kind of the strip inside it. */
function buildFinishedSurface(section: RoadSection, context: SectionContext): XmlElement {
  const [left, right] = ROAD_SIDES.map((side) =>
    section[side].strings.map(({ id, kind, offset, level }) =>
      createElement(
        'CrossSectPnt',
        { code: findPartName(context.road.strings, id), desc: kind },
        formatSectionPoint({ offset: SIDE_SIGNS[side] * offset, level }, context),
      ),
    ),
  );
  const centreText = formatSectionPoint({ offset: 0, level: section.centreLevel }, context);
  return createElement('DesignCrossSectSurf', { name: 'Top', state: 'proposed' }, [
    ...left.reverse(),
    createElement('CrossSectPnt', { code: 'CL' }, centreText),
    ...right,
  ]);
}

/** The underside of each layer, from the top down. */
function buildLayers(section: RoadSection, context: SectionContext): XmlElement[] {
  const layers = section.layers.map(({ id, depth }) => ({
    name: findPartName(context.road.layers, id),
    depth,
  }));
  // Over a taper between different pavements, the formation is under no one layer.
  if (section.pavementDepth > (layers.at(-1)?.depth ?? 0))
    layers.push({ name: 'Datum', depth: section.pavementDepth });
  return layers.map(({ name, depth }, index) => {
    const typicalThickness = formatLength(depth - (layers[index - 1]?.depth ?? 0), context.unit);
    const points = traceLayer(section, depth)
      .map((point) => formatSectionPoint(point, context))
      .filter((text, textIndex, texts) => text !== texts[textIndex - 1])
      .map((text) => createElement('CrossSectPnt', {}, text));
    return createElement(
      'DesignCrossSectSurf',
      { name, state: 'proposed', typicalThickness },
      points,
    );
  });
}

function buildDesign(section: RoadSection, context: SectionContext): XmlElement[] {
  const batters = ROAD_SIDES.flatMap((side) => {
    const properties = Object.entries(section[side].batter ?? {}).map(([label, slope]) =>
      createElement('Property', { label, value: formatTrimmed(slope, SECTION_DECIMALS) }),
    );
    return properties.length > 0
      ? createElement('Feature', { code: BATTER_FEATURE_CODE, name: side }, properties)
      : [];
  });
  return [buildFinishedSurface(section, context), ...buildLayers(section, context), ...batters];
}

function buildGround(ground: readonly SectionPoint[], context: SectionContext): XmlElement {
  const text = ground.map((point) => formatSectionPoint(point, context)).join(' ');
  return createElement('CrossSectSurf', { name: 'Ground', state: 'existing' }, [
    createElement('PntList2D', {}, text),
  ]);
}

/** The `CrossSects` of a road, whose levels include its superelevation and widening, or nothing. */
export function* buildCrossSections(alignment: Alignment, unit: LengthUnit): Job<XmlElement[]> {
  const { road, scaleFactor, startChainage } = alignment;
  if (!road) return [];
  const context = { road, scaleFactor, unit };
  const gradeChanges = listGradeChanges(alignment.profile);
  const grounds = road.groundSections.map((item) => ({ ...item, startDistance: item.distance }));
  const hasTemplate = getTemplatedRoad(alignment) !== null;
  // Other programs join the sections with straight lines.
  const interval = (unit === 'm' ? 10 : 25) * METRES_PER_UNIT[unit];
  const distances = hasTemplate
    ? yield* scaleProgress(listSectionDistances(alignment, road, interval), 0, 0.2)
    : grounds.map(({ distance }) => distance);
  const elements: XmlElement[] = [];
  for (const [index, distance] of distances.entries()) {
    yield 0.2 + (0.8 * index) / distances.length;
    const profilePoint = hasTemplate && evaluateProfile(gradeChanges, distance);
    const section = profilePoint && computeRoadSection(road, distance, profilePoint.z);
    const ground = grounds.at(findSpanIndex(grounds, distance + LENGTH_TOLERANCE));
    const hasGround = ground && Math.abs(ground.distance - distance) <= LENGTH_TOLERANCE;
    const children = [
      ...(hasGround ? [buildGround(ground.ground, context)] : []),
      ...(section ? buildDesign(section, context) : []),
    ];
    const sta = formatLength(startChainage + distance * scaleFactor, unit);
    if (children.length > 0) elements.push(createElement('CrossSect', { sta }, children));
  }
  return elements.length > 0 ? [createElement('CrossSects', {}, elements)] : [];
}
