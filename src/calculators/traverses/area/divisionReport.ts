import { createOutputPoint, createValue } from '@/calculators/core/reportParts';
import { buildTable, createPointColumns, NAME_COLUMN } from '@/calculators/core/reportTables';
import { createMarker, createPath } from '@/calculators/core/sketchParts';
import { msg } from '@/core/message';
import { computeSum } from '@/core/statistics';
import { getSideName, type Parcel } from '@/domain/area/area';
import { areCoincident } from '@/domain/geometry/coincidence';
import { computeDistance, computeLineOffset } from '@/domain/geometry/plane';
import type { Report } from '@/model/report';
import type { Shape } from '@/model/sketch';

import type { AreaInput } from './areaFields';
import type { Division } from './computeAreaResult';

export function buildDivisionReport(
  parcel: Parcel,
  { part, area, bearing, ends, rule }: Division,
  { cutPoint }: AreaInput,
  scaleFactor: number,
): Pick<Report, 'values' | 'tables' | 'points'> & { shapes: Shape[] } {
  const knownPoints = cutPoint?.pointId ? [...parcel.corners, cutPoint] : parcel.corners;
  const matches = ends.map((end) => knownPoints.find((point) => areCoincident(point, end)));
  const marks = ends.map((end, index) => {
    const known = matches[index];
    const newCount = matches.slice(0, index + 1).filter((match) => !match).length;
    const sideLength = parcel.sides[end.sideIndex].length / scaleFactor;
    return {
      ...end,
      key: `cut-${index + 1}`,
      name: known?.name ?? `X${newCount}`,
      isNew: !known,
      sideLength,
    };
  });
  const points = marks
    .filter((mark) => mark.isNew)
    .map((mark) => createOutputPoint(mark.key, mark.name, mark));
  const segments = ends.flatMap((end, index) => (index % 2 === 0 ? [[end, ends[index + 1]]] : []));
  const length = computeSum(segments, ([start, end]) => computeDistance(start, end));

  const basis = scaleFactor === 1 ? '' : msg(' (ground)');
  const values = [
    createValue(
      'cut_off_area',
      msg('Area cut off{basis}', { basis }),
      'area',
      area / scaleFactor ** 2,
    ),
    createValue(
      'remaining_area',
      msg('Area remaining{basis}', { basis }),
      'area',
      (parcel.area - area) / scaleFactor ** 2,
    ),
    createValue('cut_off_bearing', msg('Cut-off line bearing'), 'bearing', bearing),
    createValue(
      'cut_off_length',
      msg('Cut-off line length{basis}', { basis }),
      'length',
      length / scaleFactor,
    ),
  ];
  if (rule.type === 'parallel') {
    const { offset } = computeLineOffset(parcel.ring[rule.sideIndex], bearing, ends[0]);
    const label = msg('Offset from side {sideName}{basis}', {
      sideName: getSideName(parcel.corners, rule.sideIndex),
      basis,
    });
    const inwardOffset = (parcel.isClockwise ? offset : -offset) / scaleFactor;
    values.push(createValue('cut_off_offset', label, 'length', inwardOffset));
  }

  const table = buildTable('cut_off', msg('Ends of the cut-off line'), marks, [
    NAME_COLUMN,
    ...createPointColumns('point', [msg('E'), msg('N')], (_, index) => ends[index]),
    ['side', msg('On side'), 'text', (mark) => getSideName(parcel.corners, mark.sideIndex)],
    ['from_side_start', msg('From its start'), 'length', (mark) => mark.sideLength * mark.fraction],
    ['to_side_end', msg('To its end'), 'length', (mark) => mark.sideLength * (1 - mark.fraction)],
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
    ...segments.map((segment) => createPath('cut', segment)),
    ...points.map((point) => createMarker('result', point, point.name)),
  ];
  if (cutPoint && ends.every((end) => !areCoincident(end, cutPoint))) {
    shapes.push(createMarker('known', cutPoint, cutPoint.name));
  }
  return { values, tables: [table], points, shapes };
}
