import { appendToGroup, sampleItems, sortByKey } from '@/core/lists';
import { msg, type RichText } from '@/core/message';
import { computeMaximum } from '@/core/statistics';
import { computeSignedArea } from '@/domain/area/ring';
import { listDiagonals, type MarkLine, measureMarkLine } from '@/domain/buildings/buildingPlan';
import type { OffsetMark } from '@/domain/buildings/offsetMarks';
import { listAllLines } from '@/domain/geometry/blocks';
import { applySimilarity, getRotation } from '@/domain/geometry/similarity';
import type { Geometry, PlanePoint, Station } from '@/model/geometry';
import type { OutputPoint } from '@/model/report';
import type { Shape, Sketch } from '@/model/sketch';

import type { ReportContent } from '../core/definition';
import { drawPolylines, drawStation } from '../core/drawGeometry';
import type { InputPoint } from '../core/fields';
import { createKnownStation, createLine, createOutputStation } from '../core/geometryParts';
import { createOutputPoint, createValue, omitEmptyValues } from '../core/reportParts';
import { createMarker, createPath, createPlanSketch } from '../core/sketchParts';
import type { BuildingInput } from './buildingFields';
import { buildBuildingTables } from './buildingTables';
import type { BuildingResult } from './computeBuilding';

/** The map draws the rest. */
const MAX_SKETCH_ITEM_COUNT = 500;

function listBoundaries(input: BuildingInput): InputPoint[][] {
  return [
    [input.frontStart, input.frontEnd],
    [input.sideStart, input.sideEnd],
  ].flatMap(([start, end]) => (start && end ? [[start, end]] : []));
}

function buildBuildingGeometry(
  { linework }: BuildingResult,
  input: BuildingInput,
  points: OutputPoint[],
): Geometry {
  const control = listBoundaries(input)
    .flat()
    .concat((input.pairs ?? []).map(({ target }) => target));
  return {
    // The map finds each in the dataset by its index. A drawing is a figure of its own, with its layers.
    lines: input.drawing
      ? []
      : linework.lines.map((line) => createLine('feature', line.vertices, line.isClosed)),
    stations: [
      ...points.map(createOutputStation),
      ...control.map((point) => createKnownStation(point)),
    ],
  };
}

function drawBuilding(
  result: BuildingResult,
  stations: readonly Station[],
  boundaries: readonly PlanePoint[][],
  dimensions: readonly MarkLine[],
): Sketch {
  const drawConstruction = (ends: PlanePoint[], label?: RichText): Shape =>
    createPath(
      'construction',
      ends.map((end) => applySimilarity(result.similarity, end)),
      label,
    );
  const profileLines = new Map<string | undefined, OffsetMark[]>();
  for (const mark of result.profileMarks) appendToGroup(profileLines, mark.lineName, mark);
  const offsetKeys = new Set<string | null>(
    [...result.pegs, ...result.profileMarks].map(({ key }) => key),
  );
  return createPlanSketch(msg('Plan'), [
    ...[...profileLines.values()].map((marks) => drawConstruction(marks)),
    ...sampleItems(stations, MAX_SKETCH_ITEM_COUNT).map((station) =>
      offsetKeys.has(station.outputKey)
        ? createMarker('construction', station)
        : drawStation(station),
    ),
    ...dimensions.map((line) =>
      drawConstruction([line.start, line.end], [{ kind: 'length', value: measureMarkLine(line) }]),
    ),
    ...drawPolylines('result', sampleItems(listAllLines(result.linework), MAX_SKETCH_ITEM_COUNT)),
    ...boundaries.map((ends) => createPath('known', ends)),
  ]);
}

export function buildBuildingReport(result: BuildingResult, input: BuildingInput): ReportContent {
  const { plan, similarity, fit } = result;
  const points = [...plan.marks, ...result.pegs, ...result.profileMarks].map(
    (mark): OutputPoint => ({
      ...createOutputPoint(
        mark.key,
        mark.name,
        { ...applySimilarity(similarity, mark), z: input.level },
        mark.code,
      ),
      isDesign: true,
    }),
  );
  const geometry = buildBuildingGeometry(result, input, points);
  const diagonals = sortByKey(listDiagonals(plan.corners), (line) => -measureMarkLine(line)).slice(
    0,
    1,
  );
  const values = omitEmptyValues([
    ...diagonals.map((line) =>
      createValue(
        'diagonal',
        msg('Diagonal {name}', { name: line.name }),
        'length',
        measureMarkLine(line),
      ),
    ),
    createValue('misclosure', msg('Misclosure'), 'length', result.misclosure),
    createValue(
      'largest_residual',
      msg('Largest residual'),
      'length',
      fit ? computeMaximum(fit.residuals, ({ length }) => length) : null,
    ),
    createValue(
      'area',
      msg('Area'),
      'area',
      input.drawing ? null : Math.abs(computeSignedArea(plan.corners)),
    ),
    createValue('point_count', msg('Points'), 'count', points.length),
    createValue(
      'rotation',
      msg('Rotation'),
      'angle',
      input.placement === 'none' ? null : getRotation(similarity),
    ),
  ]);
  return {
    headline: values.slice(0, 3),
    values: values.slice(3),
    geometry,
    sketches: [
      drawBuilding(result, geometry.stations, listBoundaries(input), [
        ...(input.walls ? plan.lines : []),
        ...diagonals,
      ]),
    ],
    tables: buildBuildingTables(result, input),
    points,
    method: msg(
      '{placement, select, points {The building is shifted and rotated onto the site points by least squares, and keeps its dimensions. A residual is the placed mark minus its site point.} setbacks {The front wall is parallel to the front boundary. Each setback is measured square to its boundary.} other {The building keeps its own coordinates. An outline or grid starts at E 0, N 0, with wall 1 or line A running north.}}',
      { placement: input.placement },
    ),
  };
}
