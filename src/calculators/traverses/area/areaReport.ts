import { type CalculationContext, type ReportContent } from '@/calculators/core/definition';
import { createValue } from '@/calculators/core/reportParts';
import { buildTable, createPointColumns } from '@/calculators/core/reportTables';
import { includeIf } from '@/core/lists';
import { joinSentences, msg } from '@/core/message';
import { getSideName, type Parcel } from '@/domain/area/area';
import { computeCrossProduct } from '@/domain/area/ring';
import { writeDescription } from '@/domain/deed/writeDescription';
import { computeSegmentArea } from '@/domain/geometry/arc';
import { scaleCourse } from '@/domain/geometry/course';
import type { Report, ReportTable, ReportValue } from '@/model/report';
import type { Shape } from '@/model/sketch';

import { drawGeometry } from '../../core/drawGeometry';
import { createKnownStation, createLine } from '../../core/geometryParts';
import { createCurveColumns } from '../curveColumns';
import type { AreaInput } from './areaFields';
import { listAreaSteps } from './areaWorking';
import type { AreaResult } from './computeAreaResult';
import { describeUncertainty } from './describeUncertainty';
import { buildDivisionReport } from './divisionReport';

const HEADLINE_COUNT = 3;

/** In order of importance. The keys without a prefix always hold the grid values. */
function buildValues({ area, perimeter, areaSigma }: Parcel, factor: number | null): ReportValue[] {
  const uncertainty =
    areaSigma === null
      ? []
      : [
          createValue(
            'area_uncertainty_1_sigma',
            msg('Uncertainty ± (1σ, 68%)'),
            'area',
            areaSigma / (factor ?? 1),
          ),
        ];
  if (factor === null) {
    return [
      createValue('area', msg('Area'), 'area', area),
      ...uncertainty,
      createValue('land_area', msg('Land area'), 'landArea', area),
      createValue('perimeter', msg('Perimeter'), 'length', perimeter),
    ];
  }
  return [
    createValue('ground_area', msg('Ground area'), 'area', area / factor ** 2),
    ...uncertainty,
    createValue('ground_land_area', msg('Ground land area'), 'landArea', area / factor ** 2),
    createValue('area', msg('Grid area'), 'area', area),
    createValue('land_area', msg('Grid land area'), 'landArea', area),
    createValue('ground_perimeter', msg('Ground perimeter'), 'length', perimeter / factor),
    createValue('perimeter', msg('Grid perimeter'), 'length', perimeter),
    createValue('combined_factor', msg('Combined factor'), 'factor', factor),
  ];
}

function buildSideTable(
  { corners, ring, sides, isClockwise }: Parcel,
  factor: number | null,
): ReportTable {
  const hasArcs = sides.some((side) => side.curve);
  const gridLabel = hasArcs ? msg('Grid length or chord') : msg('Grid length');
  const unscaledLabel = hasArcs ? msg('Length or chord') : msg('Length');
  return buildTable('sides', msg('Sides'), sides, [
    ['side', msg('Side'), 'text', (_, index) => getSideName(corners, index)],
    ['bearing', msg('Bearing'), 'bearing', (side) => side.bearing],
    [
      'ground_length',
      hasArcs ? msg('Ground length or chord') : msg('Ground length'),
      'length',
      (side) => factor && side.distance / factor,
    ],
    ['length', factor === null ? unscaledLabel : gridLabel, 'length', (side) => side.distance],
    ...createCurveColumns({ isGrid: factor !== null }),
    [
      'segment_area',
      msg('Segment area'),
      'area',
      ({ curve }) => curve && computeSegmentArea(curve) * (isClockwise ? 1 : -1),
    ],
    ['point', msg('From point'), 'text', (_, index) => corners[index].name],
    ...createPointColumns('point', [msg('E'), msg('N')], (_, index) => corners[index]),
    ['cross_product', msg('Cross product'), 'area', (_, index) => computeCrossProduct(ring, index)],
  ]);
}

function drawCrossings({ ring, crossings }: Parcel): Shape[] {
  return [...new Set(crossings.flat())].map((index) => {
    const { e, n } = ring[(index + 1) % ring.length];
    return { type: 'path', role: 'error', vertices: [ring[index], { e, n }], isClosed: false };
  });
}

function buildPassages(
  { parcel, scaleFactor }: AreaResult,
  input: AreaInput,
  context: CalculationContext,
): Report['passages'] {
  const passages: Report['passages'] = [];
  const uncertainty = describeUncertainty(parcel, context);
  if (uncertainty && !uncertainty.isWarning)
    passages.push({
      key: 'area_with_its_uncertainty',
      title: msg('Area with its uncertainty'),
      text: uncertainty.text,
    });
  if (input.hasDescription) {
    const text = writeDescription({
      start: parcel.ring[0],
      cornerNames: parcel.corners.map((corner) => corner.name),
      courses: parcel.sides.map((side) => scaleCourse(side, 1 / scaleFactor)),
      area: parcel.area / scaleFactor ** 2,
      scaleFactor,
    });
    passages.push({ key: 'description', title: msg('Description'), text });
  }
  return passages;
}

export function buildAreaReport(
  result: AreaResult,
  input: AreaInput,
  context: CalculationContext,
): ReportContent {
  const { parcel, division, scaleFactor } = result;
  const { combinedFactor } = context.scale;
  const values = buildValues(parcel, combinedFactor);
  const cut = division && buildDivisionReport(parcel, division, input, scaleFactor);
  const geometry = {
    lines: [createLine('boundary', parcel.ring, true), ...(cut?.geometry.lines ?? [])],
    stations: [
      ...(cut?.geometry.stations ?? []),
      ...parcel.corners.map((corner, index) =>
        createKnownStation({ ...corner, pointId: input.points[index].point.pointId }),
      ),
    ],
  };
  const shapes = [...drawGeometry(geometry), ...drawCrossings(parcel)];
  const legend = [
    ...includeIf(parcel.crossings.length > 0, {
      role: 'error',
      label: msg('Sides that meet'),
    } as const),
    ...includeIf(cut !== null, { role: 'cut', shade: 0.25, label: msg('Part cut off') } as const),
  ];
  return {
    headline: values.slice(0, HEADLINE_COUNT),
    values: [...(cut?.values ?? []), ...values.slice(HEADLINE_COUNT)],
    geometry,
    sketches: [{ title: msg('Area'), frame: { type: 'project' }, shapes, legend }],
    tables: [...(cut?.tables ?? []), buildSideTable(parcel, combinedFactor)],
    working: { tables: [], steps: listAreaSteps(parcel, combinedFactor) },
    passages: buildPassages(result, input, context),
    points: cut?.points ?? [],
    method: joinSentences([
      msg(
        'Shoelace formula: half the sum of the cross products, with coordinates taken from the first point.',
      ),
      ...includeIf(
        parcel.sides.some((side) => side.curve),
        msg('The segment between each arc and its chord is added or subtracted.'),
      ),
      ...includeIf(
        combinedFactor !== null,
        msg('Ground area is grid area divided by the square of the combined factor.'),
      ),
    ]),
  };
}
