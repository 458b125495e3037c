import { sampleItems, sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import { clampValue } from '@/core/numbers';
import { requireValue } from '@/core/outcome';
import type { Centreline } from '@/domain/alignment/centreline';
import type { SectionPoint } from '@/domain/earthworks/crossSection';
import { computeRoadSection, getTemplatedRoad, type RoadSection } from '@/domain/roads/roadSection';
import { getHinge, SIDE_SIGNS, traceLayer } from '@/domain/roads/sectionLevels';
import type { Alignment } from '@/model/datasets/alignment';
import { findPartName, ROAD_SIDES, type RoadDesign, type RoadSide } from '@/model/datasets/road';
import type { PlanePoint } from '@/model/geometry';
import { type Report, type ReportTable } from '@/model/report';
import { type Shape, type Sketch, type SketchFrame } from '@/model/sketch';
import { formatTrimmed } from '@/quantities/formatNumber';
import type { EntryFormat } from '@/quantities/units';

import { formatNameLength } from '../core/outputNames';
import { buildTable } from '../core/reportTables';
import { createMarker, createPath } from '../core/sketchParts';

const PAVEMENT_SHADE = 0.12;
const MAX_TEMPLATE_SKETCH_COUNT = 12;
const DRAWN_BATTER_HEIGHT = 1;

export const SECTION_FRAME: SketchFrame = {
  type: 'chart',
  horizontalAxis: { label: msg('Offset'), kind: 'length' },
  verticalAxis: { label: msg('Level'), kind: 'length' },
};

export function convertToChart({ offset, level }: SectionPoint): PlanePoint {
  return { e: offset, n: level };
}

/** The pavement layers, the finished surface, and the strings of `labelledSides` with their names. */
export function drawRoadSection(
  road: RoadDesign,
  section: RoadSection,
  labelledSides: readonly RoadSide[],
): Shape[] {
  const surface = traceLayer(section, 0).map(convertToChart);
  const labelledIds = new Set<string>();
  const markers = labelledSides.flatMap((side) =>
    section[side].strings.flatMap(({ id, offset, level }) => {
      if (labelledIds.has(id)) return [];
      labelledIds.add(id);
      return createMarker(
        'result',
        { e: SIDE_SIGNS[side] * offset, n: level },
        findPartName(road.strings, id),
      );
    }),
  );
  return [
    ...section.layers.map(({ depth }): Shape => ({
      type: 'path',
      role: 'result',
      shade: PAVEMENT_SHADE,
      isBorderless: true,
      isClosed: true,
      vertices: [...surface, ...traceLayer(section, depth).map(convertToChart).reverse()],
    })),
    createPath('result', surface),
    ...markers,
  ];
}

/** The start of the cut and of the fill slope on each side. */
function drawBatters(section: RoadSection): Shape[] {
  return ROAD_SIDES.flatMap((side) => {
    const { batter } = section[side];
    const hinge = convertToChart(getHinge(section, side));
    const drawSlope = (role: 'cut' | 'fill', slope: number, rise: number): Shape =>
      createPath(
        role,
        [hinge, { e: hinge.e + SIDE_SIGNS[side] * slope * Math.abs(rise), n: hinge.n + rise }],
        msg('1 in {slope}', { slope: formatTrimmed(slope, 2) }),
      );
    return batter
      ? [
          drawSlope('cut', batter.cutSlope, DRAWN_BATTER_HEIGHT),
          drawSlope('fill', batter.fillSlope, -DRAWN_BATTER_HEIGHT),
        ]
      : [];
  });
}

/** Each template where it first applies. Without a profile, levels are above the centreline. */
function drawTemplates(road: RoadDesign, centreline: Centreline, format: EntryFormat): Sketch[] {
  const distances = new Map<number, number>();
  for (const { templateIndex, startDistance } of road.templateStations)
    if (!distances.has(templateIndex)) distances.set(templateIndex, startDistance);
  return sampleItems([...distances], MAX_TEMPLATE_SKETCH_COUNT).map(
    ([templateIndex, startDistance]) => {
      const position = centreline.computePosition(startDistance);
      const templateStations = [{ startDistance, templateIndex }];
      const section = requireValue(
        computeRoadSection({ ...road, templateStations }, startDistance, position.z ?? 0),
        'section',
      );
      const { name } = road.templates[templateIndex];
      const chainage = formatNameLength(position.chainage, format);
      return {
        title: name
          ? msg('{name} section at {chainage}', { name, chainage })
          : msg('Section at {chainage}', { chainage }),
        frame: SECTION_FRAME,
        shapes: [...drawRoadSection(road, section, ['right', 'left']), ...drawBatters(section)],
      };
    },
  );
}

/** Every string at each chainage where the template, the crossfall or the width starts or ends a change. */
function buildStringTable(road: RoadDesign, centreline: Centreline): ReportTable {
  const distances = new Set(
    [...road.templateStations, ...road.superelevation, ...road.widening].map(({ startDistance }) =>
      clampValue(startDistance, 0, centreline.length),
    ),
  );
  const rows = sortByKey([...distances], (distance) => distance).flatMap((distance) => {
    const { chainage, z } = centreline.computePosition(distance);
    const section = computeRoadSection(road, distance, z ?? 0);
    return road.strings.flatMap(({ id, name }) => {
      const [left, right] = ROAD_SIDES.map((side) =>
        section?.[side].strings.find((item) => item.id === id),
      );
      return left || right ? { chainage, name, left, right, hasLevel: z !== null } : [];
    });
  });
  return buildTable('strings', msg('Strings at each change'), rows, [
    ['chainage', msg('Chainage'), 'chainage', (row) => row.chainage],
    ['string', msg('String'), 'text', (row) => row.name],
    ['left_offset', msg('Left offset'), 'length', (row) => row.left?.offset],
    ['left_level', msg('Left level'), 'length', (row) => (row.hasLevel ? row.left?.level : null)],
    ['right_offset', msg('Right offset'), 'length', (row) => row.right?.offset],
    [
      'right_level',
      msg('Right level'),
      'length',
      (row) => (row.hasLevel ? row.right?.level : null),
    ],
  ]);
}

/** Empty for an alignment that has no template. */
export function buildTemplateReport(
  alignment: Alignment,
  centreline: Centreline,
  format: EntryFormat,
): Pick<Report, 'sketches' | 'tables'> {
  const road = getTemplatedRoad(alignment);
  return {
    sketches: road ? drawTemplates(road, centreline, format) : [],
    tables: road?.strings.length ? [buildStringTable(road, centreline)] : [],
  };
}
