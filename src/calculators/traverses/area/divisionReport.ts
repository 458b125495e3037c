import { getSideName, type Parcel } from '@/domain/area/area';
import { computeDistance, computeLineOffset } from '@/domain/geometry/plane';
import type { Report } from '@/reports/report';
import type { Shape } from '@/reports/sketch';

import { buildTable, createColumn, createPointColumns, createReportValue } from '../reportParts';
import type { AreaInput } from './areaFields';
import type { Division } from './computeAreaResult';

/** An end of the line within this many metres of an input point is that point. */
const COINCIDENCE_DISTANCE = 0.0005;

export function buildDivisionReport(
  parcel: Parcel,
  { part, area, bearing, ends, rule }: Division,
  { cutPoint }: AreaInput,
  scaleFactor: number,
): Pick<Report, 'values' | 'tables' | 'points'> & { shapes: Shape[] } {
  const knownPoints = cutPoint?.pointId ? [...parcel.corners, cutPoint] : parcel.corners;
  const marks = ends.map((end, index) => {
    const known = knownPoints.find((point) => computeDistance(point, end) < COINCIDENCE_DISTANCE);
    const sideLength = parcel.sides[end.sideIndex].length / scaleFactor;
    return {
      ...end,
      key: `cut-${index + 1}`,
      name: known?.name ?? `X${index + 1}`,
      isNew: !known,
      sideLength,
    };
  });
  const points = marks
    .filter((mark) => mark.isNew)
    .map(({ key, name, e, n }) => ({ key, name, code: null, e, n, z: null }));
  const stretches = ends.flatMap((end, index) =>
    index % 2 === 0 ? [[end, ends[index + 1]].map(({ e, n }) => ({ e, n }))] : [],
  );
  const length = stretches.reduce((sum, [start, end]) => sum + computeDistance(start, end), 0);

  const basis = scaleFactor === 1 ? '' : ' (ground)';
  const values = [
    createReportValue('cut_off_area', `Area cut off${basis}`, 'area', area / scaleFactor ** 2),
    createReportValue(
      'remaining_area',
      `Area remaining${basis}`,
      'area',
      (parcel.area - area) / scaleFactor ** 2,
    ),
    createReportValue('cut_off_bearing', 'Cut-off line bearing', 'bearing', bearing),
    createReportValue(
      'cut_off_length',
      `Cut-off line length${basis}`,
      'length',
      length / scaleFactor,
    ),
  ];
  if (rule.type === 'parallel') {
    const { offset } = computeLineOffset(parcel.ring[rule.sideIndex], bearing, ends[0]);
    const label = `Offset from side ${getSideName(parcel.corners, rule.sideIndex)}${basis}`;
    const inwardOffset = (parcel.isClockwise ? offset : -offset) / scaleFactor;
    values.push(createReportValue('cut_off_offset', label, 'length', inwardOffset));
  }

  const table = buildTable('cut_off', 'Ends of the cut-off line', marks.length, [
    createColumn('point', 'Point', 'text', (index) => marks[index].name),
    ...createPointColumns('point', '', (index) => marks[index]),
    createColumn('side', 'On side', 'text', (index) =>
      getSideName(parcel.corners, marks[index].sideIndex),
    ),
    createColumn(
      'from_side_start',
      'From its start',
      'length',
      (index) => marks[index].sideLength * marks[index].fraction,
    ),
    createColumn(
      'to_side_end',
      'To its end',
      'length',
      (index) => marks[index].sideLength * (1 - marks[index].fraction),
    ),
  ]);
  const shapes: Shape[] = [
    {
      type: 'path',
      role: 'cut',
      vertices: [...part],
      isClosed: true,
      shade: 0.25,
      isBorderless: true,
    },
    ...stretches.map((vertices): Shape => ({
      type: 'path',
      role: 'cut',
      vertices,
      isClosed: false,
    })),
    ...points.map(({ e, n, name }): Shape => ({
      type: 'marker',
      role: 'result',
      e,
      n,
      label: name,
    })),
  ];
  if (cutPoint && ends.every((end) => computeDistance(end, cutPoint) >= COINCIDENCE_DISTANCE)) {
    shapes.push({
      type: 'marker',
      role: 'known',
      e: cutPoint.e,
      n: cutPoint.n,
      label: cutPoint.name,
    });
  }
  return { values, tables: [table], points, shapes };
}
