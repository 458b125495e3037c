import * as z from 'zod/mini';

export const ROAD_SIDES = ['left', 'right'] as const;
export const STRING_KINDS = ['lane', 'shoulder', 'kerb', 'verge', 'foreslope', 'ditch'] as const;

/** A string or a pavement layer. Templates, calculations and staked pegs link it by `id`. */
const roadPartSchema = z.object({ id: z.string(), name: z.string() });

/** A strip of the cross-section. Its outer edge is the string. */
const templateStringSchema = z.object({
  id: z.string(),
  /**
   * Only a lane takes superelevation and widening. The pavement lies under lanes, shoulders and
   * kerbs. Under a foreslope it continues at their crossfall until it reaches the surface.
   */
  kind: z.enum(STRING_KINDS),
  width: z.number(),
  /** Of the outer edge above the inner edge, without superelevation. */
  rise: z.number(),
});

/** Horizontal distance for each unit of height; 0 is a vertical face. */
const batterSchema = z.object({ cutSlope: z.number(), fillSlope: z.number() });

const halfTemplateSchema = z.object({
  /** Outwards from the centreline. The last is the hinge of the batter. */
  strings: z.array(templateStringSchema),
  batter: z.nullable(batterSchema),
});

const roadTemplateSchema = z.object({
  name: z.string(),
  /** Of the centreline above the profile. */
  lift: z.number(),
  left: halfTemplateSchema,
  right: halfTemplateSchema,
  /** From the top down. `depth` is that of the underside, below the finished surface. */
  layers: z.array(z.object({ id: z.string(), depth: z.number() })),
});

const superelevationStationSchema = z.object({
  startDistance: z.number(),
  /** Percent; negative falls away from the centreline. Null is the template's own crossfall. */
  left: z.nullable(z.number()),
  right: z.nullable(z.number()),
  /** Up to the next station, this side keeps its crossfall until the other is in its plane. */
  followingSide: z.optional(z.enum(ROAD_SIDES)),
});

/** Each list of stations is in order of distance, and its values are linear between them. */
export const roadDesignSchema = z.object({
  strings: z.array(roadPartSchema),
  layers: z.array(roadPartSchema),
  /** An imported cross-section is a template with one station. */
  templates: z.array(roadTemplateSchema),
  /** There is no cross-section before the first or after the last. */
  templateStations: z.array(z.object({ startDistance: z.number(), templateIndex: z.int() })),
  superelevation: z.array(superelevationStationSchema),
  /** Metres added to the first lane of each side. */
  widening: z.array(z.object({ startDistance: z.number(), left: z.number(), right: z.number() })),
  /** Imported sections of the existing ground, each in order of increasing offset. */
  groundSections: z.array(
    z.object({
      distance: z.number(),
      ground: z.array(z.object({ offset: z.number(), level: z.number() })).check(z.minLength(1)),
    }),
  ),
});

export type RoadSide = (typeof ROAD_SIDES)[number];
export type RoadPart = z.infer<typeof roadPartSchema>;
export type TemplateString = z.infer<typeof templateStringSchema>;
export type Batter = z.infer<typeof batterSchema>;
export type HalfTemplate = z.infer<typeof halfTemplateSchema>;
export type RoadTemplate = z.infer<typeof roadTemplateSchema>;
export type SuperelevationStation = z.infer<typeof superelevationStationSchema>;
/** The cross-sections of an alignment, in metres. */
export type RoadDesign = z.infer<typeof roadDesignSchema>;

export const EMPTY_ROAD: RoadDesign = {
  strings: [],
  layers: [],
  templates: [],
  templateStations: [],
  superelevation: [],
  widening: [],
  groundSections: [],
};

export function findPartName(parts: readonly RoadPart[], id: string | null): string | undefined {
  return parts.find((part) => part.id === id)?.name;
}
