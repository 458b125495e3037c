import { includeIf } from '@/core/lists';
import { type Label, msg } from '@/core/message';
import type { DatasetPayload } from '@/model/dataset';
import type { ReportTable, ReportValue } from '@/model/report';
import { describeTableTitle } from '@/quantities/formatText';

import { createValue } from '../core/reportParts';
import { buildTable, COORDINATE_COLUMNS } from '../core/reportTables';
import type { ContourDrawing } from './contourSketch';
import type { ResolvedSurface } from './resolveSurface';
import type { SurfaceInput } from './surfaceFields';

const MAX_TABLE_ROW_COUNT = 200;

export function describeSurface(
  { surface, breaklines, excludedNames }: ResolvedSurface,
  input: SurfaceInput,
): ReportValue[] {
  return [
    ...(input.surface ? [createValue('surface', msg('Surface'), 'text', input.surface.name)] : []),
    createValue('point_count', msg('Surface points'), 'count', surface.coordinates.length / 3),
    createValue('triangle_count', msg('Triangles'), 'count', surface.triangles.length / 3),
    ...(breaklines.length > 0
      ? [createValue('breakline_count', msg('Breaklines'), 'count', breaklines.length)]
      : []),
    ...includeIf(
      excludedNames.length > 0,
      createValue(
        'excluded_count',
        msg('Points with excluded codes'),
        'count',
        excludedNames.length,
      ),
    ),
  ];
}

export function describeSurfaceMethod(
  { hasBoundary }: ResolvedSurface,
  input: SurfaceInput,
): Label {
  if (input.surface) return msg('The saved triangles are used unchanged.');
  return msg(
    'The points are joined in Delaunay triangles that follow any breaklines, within {boundary, select, none {their convex hull} other {the boundary}}.',
    { boundary: hasBoundary ? 'given' : 'none' },
  );
}

/** The details behind the warnings on the ground data. */
export function buildDataTables({
  conflicts,
  heightlessNames,
  excludedNames,
  pegNames,
}: ResolvedSurface): ReportTable[] {
  const omittedPoints = [
    ...heightlessNames.map((name) => ({ name, cause: msg('no height') })),
    ...excludedNames.map((name) => ({ name, cause: msg('excluded code') })),
    ...pegNames.map((name) => ({ name, cause: msg('peg not levelled') })),
  ];
  return [
    buildTable(
      'conflicts',
      describeTableTitle(msg('Height conflicts'), conflicts.length, MAX_TABLE_ROW_COUNT),
      conflicts.slice(0, MAX_TABLE_ROW_COUNT),
      [
        ['used', msg('Used'), 'text', (row) => row.usedName],
        ['not_used', msg('Not used'), 'text', (row) => row.otherName],
        ['difference', msg('Difference'), 'length', (row) => row.otherLevel - row.usedLevel],
        ['used_level', msg('Level used'), 'length', (row) => row.usedLevel],
        [
          'cause',
          msg('Cause'),
          'text',
          (row) => (row.type === 'duplicate' ? msg('duplicate') : msg('crossing')),
        ],
        ...COORDINATE_COLUMNS,
      ],
    ),
    buildTable(
      'left_out',
      describeTableTitle(msg('Points left out'), omittedPoints.length, MAX_TABLE_ROW_COUNT),
      omittedPoints.slice(0, MAX_TABLE_ROW_COUNT),
      [
        ['point', msg('Point'), 'text', (row) => row.name],
        ['cause', msg('Cause'), 'text', (row) => row.cause],
      ],
    ),
  ].filter(({ rows }) => rows.length > 0);
}

/** Null for a linked surface, which the project already has. */
export function buildSurfaceDataset(
  { surface }: ResolvedSurface,
  contours: ContourDrawing | null,
  input: SurfaceInput,
): DatasetPayload | null {
  return contours && !input.surface
    ? { kind: 'surface', content: { ...surface, contourInterval: contours.interval } }
    : null;
}
