import * as z from 'zod/mini';

import { pointSchema, type SurveyPoint } from './point';

/**
 * A page of points as one array for each property. A property that is the same for the whole page
 * has one element, which halves the text and the validation of an imported page.
 */
export type PointColumns = { [Key in keyof SurveyPoint]-?: SurveyPoint[Key][] };

const POINT_KEYS = Object.keys(pointSchema.shape) as (keyof SurveyPoint)[];

const columnSchemas = Object.fromEntries(
  POINT_KEYS.map((key) => [key, z.array(pointSchema.shape[key])]),
) as { [Key in keyof SurveyPoint]-?: z.ZodMiniArray<(typeof pointSchema.shape)[Key]> };

export const pointColumnsSchema: z.ZodMiniType<PointColumns> = z
  .object(columnSchemas)
  .check(
    z.refine((columns) =>
      POINT_KEYS.every((key) => [1, columns.id.length].includes(columns[key].length)),
    ),
  );

export function convertToColumns(points: readonly SurveyPoint[]): PointColumns {
  const entries = POINT_KEYS.map((key) => {
    const firstValue = points[0][key];
    const isConstant = points.every((point) => point[key] === firstValue);
    return [key, isConstant ? [firstValue] : points.map((point) => point[key])];
  });
  return Object.fromEntries(entries);
}

export function convertToPoints(columns: PointColumns): SurveyPoint[] {
  const { projectId, name, code, e, n, source, observation } = columns;
  const { z: elevation, positionOrigin, levelOrigin, createdAt } = columns;
  return columns.id.map((id, index): Required<SurveyPoint> => ({
    id,
    projectId: projectId[index % projectId.length],
    name: name[index % name.length],
    code: code[index % code.length],
    e: e[index % e.length],
    n: n[index % n.length],
    z: elevation[index % elevation.length],
    source: source[index % source.length],
    observation: observation[index % observation.length],
    positionOrigin: positionOrigin[index % positionOrigin.length],
    levelOrigin: levelOrigin[index % levelOrigin.length],
    createdAt: createdAt[index % createdAt.length],
  }));
}
