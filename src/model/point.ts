import * as z from 'zod/mini';

import type { PointSnapshot } from './draft';
import type { PlanePoint } from './geometry';
import { createId } from './id';
import { gnssObservationSchema } from './observation';
import { idSchema, timeSchema } from './valueSchemas';

const POINT_SOURCES = ['gnss', 'typed', 'imported', 'computed'] as const;
export const MAX_POINT_NAME_LENGTH = 80;
export const MAX_POINT_CODE_LENGTH = 500;

const outputLinkSchema = z.object({
  calculationId: z.string(),
  key: z.string(),
  /** Set when the output is a peg, with a design level. */
  isDesign: z.optional(z.literal(true)),
  /** The output's name and code when the point last followed it. The point's own can differ. */
  name: z.optional(z.string()),
  code: z.optional(z.nullable(z.string())),
  /** `name` states a chainage. */
  hasChainageName: z.optional(z.literal(true)),
  /** The point awaits a new name, and has left the location that `name` denotes. */
  isRelocated: z.optional(z.literal(true)),
  /** On a level link: the elevation that the point gets back when the level is withdrawn. */
  previousZ: z.optional(z.nullable(z.number())),
  /** On a level link: an adjustment replaced the point's own elevation, which remains its input. */
  replacesGivenLevel: z.optional(z.literal(true)),
  /** The point's own coordinates, which an adjustment replaced and which remain its input. */
  givenPosition: z.optional(z.object({ e: z.number(), n: z.number() })),
  /** The user gave the point its elevation, so only the position follows. */
  hasOwnLevel: z.optional(z.literal(true)),
  /** The point was stored only to link a calculation to a map pick, so no query selects it. */
  isAuxiliary: z.optional(z.literal(true)),
  /** The user chose to keep the value as it is. The link remains only as a record of its source. */
  isDetached: z.optional(z.literal(true)),
});

/** A list and not an object, so that any name is safe and the order of a file's columns is kept. */
export const attributesSchema = z.array(z.tuple([z.string(), z.string()]));

export const pointSchema = z.object({
  id: z.string(),
  projectId: idSchema,
  name: z.string(),
  code: z.nullable(z.string()),
  /** Grid coordinates in metres. Both are null for an observation that has no grid position. */
  e: z.nullable(z.number()),
  n: z.nullable(z.number()),
  /** Elevation of the mark in metres. */
  z: z.nullable(z.number()),
  source: z.enum(POINT_SOURCES),
  /** When set, `e`, `n` and `z` derive from it, directly or through an adjustment. Null for a grid point. */
  observation: z.nullable(gnssObservationSchema),
  /** Set while the coordinates follow a calculation. Editing them clears it. */
  positionOrigin: z.nullable(outputLinkSchema),
  /** Set while `z` follows a level run; it then overrides an observed height. */
  levelOrigin: z.nullable(outputLinkSchema),
  /** Further columns of an imported table, or GIS attributes. Undefined when there are none. */
  attributes: z.optional(attributesSchema),
  createdAt: timeSchema,
});

export type PointAttribute = [name: string, value: string];

/** The output of a calculation that a point was stored from. */
export type OutputLink = z.infer<typeof outputLinkSchema>;

export type SurveyPoint = z.infer<typeof pointSchema>;

export type PlottedPoint = SurveyPoint & { e: number; n: number };

export function isPlotted(point: SurveyPoint): point is PlottedPoint {
  return point.e !== null && point.n !== null;
}

/** The id of the calculation that `link` follows; null when there is none or it is detached. */
export function getFollowedId(link: OutputLink | null): string | null {
  return link && !link.isDetached ? link.calculationId : null;
}

/** Whether `z` was levelled or typed, and so is not that of the output that gives the position. */
export function hasIndependentLevel({ levelOrigin, positionOrigin }: SurveyPoint): boolean {
  return levelOrigin !== null || positionOrigin?.hasOwnLevel === true;
}

/** Applies `convertPosition` to the given coordinates of adjusted control. Null keeps them. */
export function convertGivenPosition<Point extends SurveyPoint>(
  point: Point,
  convertPosition: (position: PlanePoint) => PlanePoint | null,
): Point {
  const link = point.positionOrigin;
  const position = link?.givenPosition && convertPosition(link.givenPosition);
  return position
    ? { ...point, positionOrigin: { ...link, givenPosition: { e: position.e, n: position.n } } }
    : point;
}

export function createPoint(
  values: Pick<SurveyPoint, 'projectId' | 'name' | 'e' | 'n' | 'source' | 'createdAt'> &
    Partial<SurveyPoint>,
): SurveyPoint {
  return {
    id: values.id ?? createId(),
    projectId: values.projectId,
    name: values.name.trim(),
    code: values.code?.trim() || null,
    e: values.e,
    n: values.n,
    z: values.z ?? null,
    source: values.source,
    observation: values.observation ?? null,
    positionOrigin: values.positionOrigin ?? null,
    levelOrigin: values.levelOrigin ?? null,
    ...(values.attributes?.length ? { attributes: values.attributes } : null),
    createdAt: values.createdAt,
  };
}

/**
 * The reported horizontal accuracy is taken as the standard deviation of each axis. This is
 * conservative: Android defines it as a 68% radius, which is 1.5 standard deviations.
 */
export function createSnapshot(point: PlottedPoint): PointSnapshot {
  const { id, name, code, e, n, z, observation } = point;
  return {
    pointId: id,
    name,
    code,
    e,
    n,
    z,
    sigma: observation?.horizontalAccuracy ?? null,
    ...(point.positionOrigin?.isDesign && !hasIndependentLevel(point) && { isDesign: true }),
  };
}

/** Compares every property of `createSnapshot`. A deep comparison is too slow for 50,000 points. */
export function isSameSnapshot(first: PointSnapshot, second: PointSnapshot): boolean {
  return (
    first.pointId === second.pointId &&
    first.name === second.name &&
    first.code === second.code &&
    first.e === second.e &&
    first.n === second.n &&
    first.z === second.z &&
    first.sigma === second.sigma &&
    first.isDesign === second.isDesign
  );
}

/** The elevation of `point`, or null when it has none or only a design level. */
export function getMeasuredLevel(point: Pick<PointSnapshot, 'z' | 'isDesign'>): number | null {
  return point.isDesign ? null : point.z;
}

/**
 * The elevation that a design or control position states. Control files and flat drawings write 0
 * for none, so exactly 0 is a level only where a calculation designed or measured it.
 */
export function getKnownLevel({
  z: elevation = null,
  positionOrigin,
  levelOrigin,
}: Partial<Pick<SurveyPoint, 'z' | 'positionOrigin' | 'levelOrigin'>>): number | null {
  return elevation === 0 && !levelOrigin && !positionOrigin?.isDesign ? null : elevation;
}
