import * as z from 'zod/mini';

import { attributesSchema, type PointAttribute, pointSchema, type SurveyPoint } from './point';

type RequiredKey = Exclude<keyof SurveyPoint, 'attributes'>;

/**
 * A page of points as one array for each property. A property that is the same for the whole page
 * has one element, which halves the text and the validation of an imported page.
 */
export type PointColumns = { [Key in RequiredKey]: SurveyPoint[Key][] } & {
  /** Omitted when no point of the page has attributes. */
  attributes?: (PointAttribute[] | null)[];
};

const POINT_KEYS = Object.keys(pointSchema.shape).filter(
  (key) => key !== 'attributes',
) as RequiredKey[];

const columnSchemas = Object.fromEntries(
  POINT_KEYS.map((key) => [key, z.array(pointSchema.shape[key])]),
) as { [Key in RequiredKey]: z.ZodMiniArray<(typeof pointSchema.shape)[Key]> };

export const pointColumnsSchema: z.ZodMiniType<PointColumns> = z
  .object({ ...columnSchemas, attributes: z.optional(z.array(z.nullable(attributesSchema))) })
  .check(
    z.refine((columns) =>
      Object.values(columns).every(({ length }) => length === 1 || length === columns.id.length),
    ),
  );

export function convertToColumns(points: readonly SurveyPoint[]): PointColumns {
  const entries = POINT_KEYS.map((key): [string, unknown[]] => {
    const firstValue = points[0][key];
    const isConstant = points.every((point) => point[key] === firstValue);
    return [key, isConstant ? [firstValue] : points.map((point) => point[key])];
  });
  if (points.some((point) => point.attributes)) {
    entries.push(['attributes', points.map((point) => point.attributes ?? null)]);
  }
  return Object.fromEntries(entries) as PointColumns;
}

export function convertToPoints(columns: PointColumns): SurveyPoint[] {
  const { projectId, name, code, e, n, source, observation } = columns;
  const { z: elevation, positionOrigin, levelOrigin, attributes, createdAt } = columns;
  const points = columns.id.map((id, index): SurveyPoint => ({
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
  for (let index = 0; attributes && index < points.length; index++) {
    const pointAttributes = attributes[index % attributes.length];
    if (pointAttributes) points[index].attributes = pointAttributes;
  }
  return points;
}
