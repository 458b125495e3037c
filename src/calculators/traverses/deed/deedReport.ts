import { type CalculationContext, type ReportContent } from '@/calculators/core/definition';
import { createValue } from '@/calculators/core/reportParts';
import { buildTable, createPointColumns } from '@/calculators/core/reportTables';
import { createPath } from '@/calculators/core/sketchParts';
import { includeIf } from '@/core/lists';
import { joinSentences, type Label, msg } from '@/core/message';
import { computeMaximum } from '@/core/statistics';
import { listRecordCourses } from '@/domain/deed/deed';
import { compareMonuments, type Placement } from '@/domain/deed/monuments';
import { writeDescription } from '@/domain/deed/writeDescription';
import { computeSegmentArea } from '@/domain/geometry/arc';
import type { Course } from '@/domain/geometry/course';
import { computeDistance, computePolarPoint, ORIGIN } from '@/domain/geometry/plane';
import type { Geometry } from '@/model/geometry';
import type { Check, OutputPoint, ReportTable, ReportValue } from '@/model/report';
import type { Shape, Sketch } from '@/model/sketch';

import { drawGeometry } from '../../core/drawGeometry';
import {
  createKeyStation,
  createKnownStation,
  createLine,
  createOutputStation,
} from '../../core/geometryParts';
import {
  buildClosureCheck,
  buildClosureHeadline,
  buildLimitCheck,
  buildMisclosureValues,
} from '../closureReport';
import { createCurveColumns } from '../curveColumns';
import { drawMisclosure } from '../misclosureShapes';
import type { DeedResult, FoundMonument } from './computeDeedResult';
import type { DeedInput } from './deedFields';

/** In degrees. Two swapped monuments fit exactly, with the figure turned by about 180°. */
const MAX_ROTATION = 120;

function buildCallTable({ deed, cornerNames, placement }: DeedResult): ReportTable {
  const { path } = placement ?? deed;
  const hasCurves = deed.courses.some((course) => course.curve);
  return buildTable('calls', msg('Record calls'), listRecordCourses(deed), [
    [
      'line',
      msg('Call'),
      'text',
      (_, index) =>
        msg('{from} to {to}', {
          from: cornerNames[index],
          to: cornerNames[index + 1] ?? cornerNames[0],
        }),
    ],
    ['record_bearing', msg('Bearing'), 'bearing', (course) => course.bearing],
    [
      'record_distance',
      hasCurves ? msg('Distance or chord') : msg('Distance'),
      'length',
      (course) => course.distance,
    ],
    ...createCurveColumns(),
    [
      'segment_area',
      msg('Segment area'),
      'area',
      (_, index) => {
        const { curve } = deed.courses[index];
        return curve && Math.abs(computeSegmentArea(curve));
      },
    ],
    ...createPointColumns<Course>('delta', [msg('Record ΔE'), msg('Record ΔN')], (_, index) =>
      computePolarPoint(ORIGIN, deed.courses[index].bearing, deed.courses[index].distance),
    ),
    ...createPointColumns(
      'end',
      placement ? [msg('End E'), msg('End N')] : [msg('From beginning E'), msg('From beginning N')],
      (_, index) => path[index + 1],
    ),
  ]);
}

function buildFitTables(
  { deed, cornerNames, monuments, scaleFactor }: DeedResult,
  { path, rotation }: Placement,
): ReportTable[] {
  const lines = compareMonuments(deed.path, monuments, rotation, scaleFactor);
  return [
    buildTable('record_measured', msg('Record against measured'), lines, [
      [
        'line',
        msg('Line'),
        'text',
        (line) =>
          msg('{from} to {to}', {
            from: cornerNames[line.fromCornerIndex],
            to: cornerNames[line.toCornerIndex],
          }),
      ],
      ['record_distance', msg('Record'), 'length', ({ record }) => record.distance],
      ['measured_distance', msg('Measured'), 'length', ({ measured }) => measured.distance],
      [
        'distance_difference',
        msg('Difference'),
        'length',
        ({ record, measured }) => measured.distance - record.distance,
      ],
      ['record_bearing', msg('Record bearing'), 'bearing', ({ record }) => record.bearing],
      ['measured_bearing', msg('Measured bearing'), 'bearing', ({ measured }) => measured.bearing],
      [
        'bearing_difference',
        msg('Difference after rotation'),
        'smallAngle',
        (line) => line.bearingDifference,
      ],
    ]),
    buildTable('monuments', msg('Monuments from the fitted corners'), monuments, [
      ['corner', msg('Corner'), 'text', ({ cornerIndex }) => cornerNames[cornerIndex]],
      ['monument', msg('Monument'), 'text', ({ name }) => name || null],
      [
        'residual',
        msg('Distance'),
        'length',
        (monument) => computeDistance(path[monument.cornerIndex], monument),
      ],
      ...createPointColumns<FoundMonument>(
        'residual',
        [msg('ΔE'), msg('ΔN')],
        ({ e, n, cornerIndex }) => ({
          e: e - path[cornerIndex].e,
          n: n - path[cornerIndex].n,
        }),
      ),
      ['in_fit', msg('In the fit'), 'text', ({ isHeld }) => (isHeld ? msg('yes') : msg('no'))],
    ]),
  ];
}

function findLargestResidual(monuments: readonly FoundMonument[], { path }: Placement): number {
  return computeMaximum(monuments, (monument) =>
    computeDistance(path[monument.cornerIndex], monument),
  );
}

function buildFitValues({ monuments }: DeedResult, placement: Placement): ReportValue[] {
  const largestResidual = findLargestResidual(monuments, placement);
  return [
    createValue('rotation', msg('Rotation, record to grid'), 'angle', placement.rotation),
    createValue(
      'largest_residual',
      msg('Largest distance from a monument'),
      'length',
      largestResidual,
    ),
  ];
}

/** The limit on the residual of a held monument is the misclosure that the deed is allowed. */
function buildFitChecks({ deed, monuments, placement }: DeedResult, denominator: number): Check[] {
  const heldMonuments = monuments.filter((monument) => monument.isHeld);
  if (!placement || heldMonuments.length < 2) return [];
  const check = buildLimitCheck('monument_fit', msg('Fit to monuments'), 'length', {
    value: findLargestResidual(heldMonuments, placement),
    limit: deed.closure.totalLength / denominator,
  });
  if (Math.abs(placement.rotation) > MAX_ROTATION) {
    const detail = msg(
      'The figure is turned by {rotation}. The monuments may be swapped, or the bearings reversed',
      { rotation: { kind: 'angle', value: placement.rotation } },
    );
    return [{ ...check, isPassed: false, detail }];
  }
  const detail = check.isPassed
    ? msg('Off by up to {residual}', { residual: check.detail })
    : msg('Off by up to {residual}. Check the corner numbers', { residual: check.detail });
  return [{ ...check, detail }];
}

/** A deed outside its tolerance stays an open line, so that no export forces it to close. */
function buildDeedGeometry(result: DeedResult, input: DeedInput, isClosed: boolean): Geometry {
  const { deed, cornerNames, monuments, placement } = result;
  const { path } = placement ?? deed;
  const corners = placement
    ? buildCornerPoints(result, input).map(createOutputStation)
    : cornerNames.map((name, index) => createKeyStation(name, path[index]));
  // A typed point of beginning is the first corner.
  const marks = input.start && !input.start.pointId ? [] : monuments;
  return {
    lines: [createLine('boundary', isClosed ? path.slice(0, -1) : path, isClosed)],
    stations: [...corners, ...marks.map((monument) => createKnownStation(monument))],
  };
}

function drawDeed({ deed, monuments, placement }: DeedResult, geometry: Geometry): Sketch {
  const { path } = placement ?? deed;
  const misclosure = drawMisclosure(path, path[0], deed.closure);
  // These paths are not stroked: they only position the labels.
  const callShapes = deed.courses.map(({ curve, bearing, length }, index): Shape => {
    const { e, n } = path[index + 1];
    const direction = curve ? msg('Arc') : ({ kind: 'bearing', value: bearing } as const);
    return {
      type: 'path',
      role: 'construction',
      vertices: [path[index], { e, n }],
      isClosed: false,
      isBorderless: true,
      label: msg('{direction} {length}', { direction, length: { kind: 'length', value: length } }),
    };
  });
  return {
    title: msg('Deed, with record calls'),
    frame: { type: placement ? 'project' : 'local' },
    ...misclosure,
    shapes: [
      ...drawGeometry(geometry),
      ...misclosure.shapes,
      ...callShapes,
      ...(monuments.length > 1 ? monuments : []).map((monument) =>
        createPath('error', [path[monument.cornerIndex], monument]),
      ),
    ],
  };
}

/** A corner that is held alone on a project point is that point, so it is not an output. */
function buildCornerPoints(
  { cornerNames, monuments, placement }: DeedResult,
  { calls, start }: DeedInput,
): OutputPoint[] {
  if (!placement) return [];
  const heldMonuments = monuments.filter((monument) => monument.isHeld);
  const linkedIndex =
    heldMonuments.length === 1 && heldMonuments[0].pointId ? heldMonuments[0].cornerIndex : null;
  return cornerNames.flatMap((name, index) => {
    const { e, n } = placement.path[index];
    const key = start && index === 0 ? 'start' : (calls[index]?.rowId ?? 'end');
    return index === linkedIndex ? [] : [{ key, name, code: null, e, n, z: null }];
  });
}

function describeMethod({ monuments }: DeedResult): Label {
  const heldCount = monuments.filter((monument) => monument.isHeld).length;
  return joinSentences([
    msg(
      'The calls are computed as recorded and never adjusted. The area includes the arcs, with a straight side across the misclosure.',
    ),
    ...includeIf(
      heldCount === 1,
      msg('The figure is held at one corner, with its record bearings taken as grid bearings.'),
    ),
    ...includeIf(
      heldCount > 1,
      msg(
        'The figure is rotated and shifted onto {heldCount} monuments by least squares, with the scale fixed at the factor applied.',
        { heldCount },
      ),
    ),
  ]);
}

export function buildDeedReport(
  result: DeedResult,
  input: DeedInput,
  { tolerances }: CalculationContext,
): ReportContent {
  const { deed, cornerNames, monuments, placement, scaleFactor } = result;
  const { closure, area } = deed;
  const fit = monuments.length > 1 ? placement : null;
  const [precision, misclosure] = buildClosureHeadline(closure);
  const start = placement?.path[0] ?? null;
  const closureCheck = buildClosureCheck(closure, tolerances.closureDenominator);
  const geometry = buildDeedGeometry(result, input, closureCheck.isPassed);
  return {
    headline: [
      createValue('area', msg('Area'), 'area', area),
      createValue('land_area', msg('Land area'), 'landArea', area),
      misclosure,
    ],
    values: [
      precision,
      ...buildMisclosureValues(closure),
      createValue('perimeter', msg('Perimeter'), 'length', closure.totalLength),
      ...(fit ? buildFitValues(result, fit) : []),
    ],
    checks: [closureCheck, ...buildFitChecks(result, tolerances.closureDenominator)],
    ...(placement && { geometry }),
    sketches: [drawDeed(result, geometry)],
    tables: [...(fit ? buildFitTables(result, fit) : []), buildCallTable(result)],
    passages: input.hasDescription
      ? [
          {
            key: 'description',
            title: msg('Description'),
            text: writeDescription({
              start,
              cornerNames,
              courses: listRecordCourses(deed),
              area,
              scaleFactor,
            }),
          },
        ]
      : [],
    points: buildCornerPoints(result, input),
    method: describeMethod(result),
  };
}
