import type { DatasetPayload } from '@/model/dataset';
import type { ReportTable, ReportValue } from '@/model/report';
import { formatTableTitle } from '@/quantities/formatText';

import { createValue } from '../core/reportParts';
import { buildTable, COORDINATE_COLUMNS } from '../core/reportTables';
import type { ContourDrawing } from './contourSketch';
import type { ResolvedSurface } from './resolveSurface';
import type { SurfaceInput } from './surfaceFields';

const MAX_TABLE_ROW_COUNT = 200;

export function describeSurface(
  { surface, breaklines }: ResolvedSurface,
  input: SurfaceInput,
): ReportValue[] {
  return [
    ...(input.surface ? [createValue('surface', 'Surface', 'text', input.surface.name)] : []),
    createValue('point_count', 'Surface points', 'count', surface.coordinates.length / 3),
    createValue('triangle_count', 'Triangles', 'count', surface.triangles.length / 3),
    ...(breaklines.length > 0
      ? [createValue('breakline_count', 'Breaklines', 'count', breaklines.length)]
      : []),
  ];
}

export function describeSurfaceMethod(input: SurfaceInput): string {
  if (input.surface) return 'The saved triangles are used unchanged.';
  const limit = input.boundary === 'none' ? 'their convex hull' : 'the boundary';
  return `The points are joined in Delaunay triangles that follow any breaklines, within ${limit}.`;
}

/** The details behind the warnings on the ground data. */
export function buildDataTables({ conflicts, heightlessNames }: ResolvedSurface): ReportTable[] {
  return [
    buildTable(
      'conflicts',
      formatTableTitle('Height conflicts', conflicts.length, MAX_TABLE_ROW_COUNT),
      conflicts.slice(0, MAX_TABLE_ROW_COUNT),
      [
        ['used', 'Used', 'text', (row) => row.usedName],
        ['not_used', 'Not used', 'text', (row) => row.otherName],
        ['difference', 'Difference', 'length', (row) => row.otherLevel - row.usedLevel],
        ['used_level', 'Level used', 'length', (row) => row.usedLevel],
        ['cause', 'Cause', 'text', (row) => row.type],
        ...COORDINATE_COLUMNS,
      ],
    ),
    buildTable(
      'left_out',
      formatTableTitle('Points left out', heightlessNames.length, MAX_TABLE_ROW_COUNT),
      heightlessNames.slice(0, MAX_TABLE_ROW_COUNT),
      [
        ['point', 'Point', 'text', (name) => name],
        ['cause', 'Cause', 'text', () => 'no height'],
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
