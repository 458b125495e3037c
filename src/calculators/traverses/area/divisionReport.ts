import { createOutputPoint, createValue } from '@/calculators/core/reportParts';
import { buildTable, createPointColumns, NAME_COLUMN } from '@/calculators/core/reportTables';
import { msg } from '@/core/message';
import { computeSum } from '@/core/statistics';
import { getSideName, type Parcel } from '@/domain/area/area';
import { areCoincident } from '@/domain/geometry/coincidence';
import { computeDistance, computeLineOffset } from '@/domain/geometry/plane';
import type { Geometry } from '@/model/geometry';
import type { Report } from '@/model/report';

import { createKnownStation, createLine, createOutputStation } from '../../core/geometryParts';
import type { AreaInput } from './areaFields';
import type { Division } from './computeAreaResult';

export function buildDivisionReport(
  parcel: Parcel,
  { part, area, bearing, ends, rule }: Division,
  { cutPoint }: AreaInput,
  scaleFactor: number,
): Pick<Report, 'values' | 'tables' | 'points'> & { geometry: Geometry } {
  const knownPoints = cutPoint?.pointId ? [...parcel.corners, cutPoint] : parcel.corners;
  const matches = ends.map((end) => knownPoints.find((point) => areCoincident(point, end)));
  const marks = ends.map((end, index) => {
    const knownCorner = matches[index];
    const newCount = matches.slice(0, index + 1).filter((match) => !match).length;
    const sideLength = parcel.sides[end.sideIndex].length / scaleFactor;
    return {
      ...end,
      key: `cut-${index + 1}`,
      name: knownCorner?.name ?? `X${newCount}`,
      isNew: !knownCorner,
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
  const stations = points.map(createOutputStation);
  if (cutPoint && ends.every((end) => !areCoincident(end, cutPoint)))
    stations.push(createKnownStation(cutPoint));
  const lines = [
    createLine('division', part, true),
    ...segments.map((segment) => createLine('division', segment)),
  ];
  return { values, tables: [table], points, geometry: { lines, stations } };
}
