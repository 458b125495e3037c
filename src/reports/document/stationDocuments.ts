import { drawGeometry } from '@/calculators/core/drawGeometry';
import { createLine } from '@/calculators/core/geometryParts';
import { sortByKey } from '@/core/lists';
import { msg, t } from '@/core/message';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';
import { locatePoint } from '@/formats/points/writePointsCsv';
import type { Station } from '@/model/geometry';
import type { Note } from '@/model/note';
import { isPlotted, type PlottedPoint, type SurveyPoint } from '@/model/point';
import { type ReportTable, type ReportValue } from '@/model/report';
import type { DisplayFormat } from '@/quantities/units';

import { createTableBlock, formatReportValues } from './calculationDocument';
import { buildTitleBlock, type DocumentContext } from './documentContext';
import { SOURCE_NAMES } from './projectDocuments';
import { type Block, createSection, type Picture, type ReportDocument } from './reportDocument';

const NEIGHBOUR_COUNT = 5;
/** Metres. A nearer point is another measurement of the same mark. */
const MIN_NEIGHBOUR_DISTANCE = 0.1;

export interface StationContents {
  point: SurveyPoint;
  notes: readonly Note[];
  pictures: Picture[];
}

/** The nearest points at another location, nearest first. */
function findNeighbours(
  station: PlottedPoint,
  points: readonly SurveyPoint[],
): { point: PlottedPoint; distance: number }[] {
  let neighbours: { point: PlottedPoint; distance: number }[] = [];
  for (const point of points) {
    if (!isPlotted(point)) continue;
    const distance = computeDistance(station, point);
    if (
      distance >= (neighbours[NEIGHBOUR_COUNT - 1]?.distance ?? Infinity) ||
      distance < MIN_NEIGHBOUR_DISTANCE
    )
      continue;
    neighbours = sortByKey([...neighbours, { point, distance }], (item) => item.distance).slice(
      0,
      NEIGHBOUR_COUNT,
    );
  }
  return neighbours;
}

function buildLocationBlocks(
  station: SurveyPoint,
  points: readonly SurveyPoint[],
  format: DisplayFormat,
): Block[] {
  if (!isPlotted(station)) return [];
  const neighbours = findNeighbours(station, points);
  if (neighbours.length === 0) return [];
  const convertPoint = (point: PlottedPoint): Station => ({
    ...point,
    kind: point === station ? 'known' : 'computed',
    pointId: point.id,
    outputKey: null,
  });
  const shapes = drawGeometry({
    lines: neighbours.map(({ point }) => createLine('sight', [station, point])),
    stations: [station, ...neighbours.map(({ point }) => point)].map(convertPoint),
  });
  const table: ReportTable = {
    key: 'neighbours',
    title: '',
    columns: [
      { key: 'name', label: msg('To'), kind: 'text' },
      { key: 'code', label: msg('Code'), kind: 'text' },
      { key: 'bearing', label: msg('Bearing'), kind: 'bearing' },
      { key: 'distance', label: msg('Grid distance'), kind: 'length' },
    ],
    rows: neighbours.map(({ point, distance }) => [
      point.name,
      point.code,
      computeBearing(station, point),
      distance,
    ]),
  };
  return [
    {
      type: 'sketches',
      sketches: [{ title: msg('Nearest points'), frame: { type: 'project' }, shapes }],
    },
    createTableBlock(table, format),
  ];
}

function buildTieBlocks(pictures: readonly Picture[], format: DisplayFormat): Block[] {
  const rows = pictures.flatMap(({ photo }, index) =>
    photo.annotations
      .filter(({ kind }) => kind === 'tie')
      .map(({ text, distance }) => [text, String(index + 1), distance]),
  );
  const columns: ReportTable['columns'] = [
    { key: 'from', label: msg('Measured from'), kind: 'text' },
    { key: 'picture', label: msg('Picture'), kind: 'text' },
    { key: 'distance', label: msg('Distance'), kind: 'length' },
  ];
  return rows.length > 0
    ? [createTableBlock({ key: 'ties', title: '', columns, rows }, format)]
    : [];
}

function buildCoordinateBlocks(point: SurveyPoint, { grid, format }: DocumentContext): Block[] {
  const position = locatePoint(point, grid);
  const coordinates: ReportValue[] = [
    { key: 'easting', label: msg('E'), kind: 'easting', value: point.e },
    { key: 'northing', label: msg('N'), kind: 'northing', value: point.n },
    { key: 'elevation', label: msg('Elevation'), kind: 'length', value: point.z },
  ];
  const details: ReportValue[] = [
    { key: 'code', label: msg('Code'), kind: 'text', value: point.code },
    { key: 'source', label: msg('Source'), kind: 'text', value: SOURCE_NAMES[point.source] },
    { key: 'latitude', label: msg('Latitude'), kind: 'degrees', value: position?.latitude ?? null },
    {
      key: 'longitude',
      label: msg('Longitude'),
      kind: 'degrees',
      value: position?.longitude ?? null,
    },
    {
      key: 'accuracy',
      label: msg('Accuracy'),
      kind: 'length',
      value: point.observation && grid.getAccuracy(point.observation).horizontal,
    },
  ];
  const headline = formatReportValues(coordinates, format);
  const attributes = (point.attributes ?? []).map(([label, text]) => ({ label, text }));
  return [
    ...(headline.length > 0 ? [{ type: 'headline', values: headline } as const] : []),
    { type: 'values', values: [...formatReportValues(details, format), ...attributes] },
  ];
}

/** What a later crew needs to find a mark. `points` are those of the whole project. */
export function buildStationDocument(
  { point, notes, pictures }: StationContents,
  points: readonly SurveyPoint[],
  context: DocumentContext,
  time: number,
): ReportDocument {
  return {
    subject: t('Station description'),
    title: point.name,
    titleBlock: buildTitleBlock(context, time),
    blocks: [
      ...buildCoordinateBlocks(point, context),
      ...createSection(
        t('Field notes'),
        notes.map(({ title, body }) => ({ type: 'paragraph', title, text: body })),
      ),
      ...createSection(t('Ties'), buildTieBlocks(pictures, context.format)),
      ...createSection(
        t('Photos and sketches'),
        pictures.length > 0 ? [{ type: 'pictures', pictures }] : [],
      ),
      ...createSection(t('Location plan'), buildLocationBlocks(point, points, context.format)),
    ],
  };
}
