import * as z from 'zod/mini';

import { ROAD_SIDES } from './datasets/road';
import { gnssObservationSchema } from './observation';
import { timeSchema } from './valueSchemas';

const lineLinkSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('points'), fromPointId: z.string(), toPointId: z.string() }),
  z.object({ kind: z.literal('alignment'), datasetId: z.string() }),
  z.object({
    kind: z.literal('linework'),
    datasetId: z.string(),
    lineIndex: z.int(),
    /** Limits the line to one of its segments. */
    segmentIndex: z.optional(z.int()),
  }),
]);

export const roadLinkSchema = z.object({
  part: z.enum(['centreline', 'string', 'batter']),
  side: z.enum(ROAD_SIDES),
  stringId: z.nullable(z.string()),
  /** The pavement layer whose underside is staked; null for the finished surface. */
  layerId: z.nullable(z.string()),
  /** Null takes the batter from the level of the ground at the stake. */
  earthwork: z.nullable(z.enum(['cut', 'fill'])),
  /** Overrides both slopes of the template's batter. */
  slope: z.nullable(z.number()),
  /** Set for an offset stake: the point that was stored with its catch stake. */
  catchPointId: z.nullable(z.string()),
});

export const lineDesignLinkSchema = z.object({
  kind: z.literal('line'),
  line: lineLinkSchema,
  /** Null for a peg at any chainage. `distance` selects among repeats of `chainage`. */
  station: z.nullable(z.object({ chainage: z.number(), distance: z.number() })),
  /** Metres to the right of the line. */
  offset: z.number(),
  /** Percent slope away from the line; negative falls. */
  crossfall: z.number(),
  /** Metres. Further from the line, the level at this offset is held. */
  edgeOffset: z.nullable(z.number()),
  /** Metres below the design level. */
  depth: z.number(),
  /**
   * Ground metres in one metre of chainage or offset: 1 unless grid distances were staked. It holds
   * on any grid. An alignment has a scale of its own.
   */
  groundFactor: z.number(),
  /** Set for a road with a template. From a string or a catch point, `offset` is measured outwards. */
  road: z.optional(roadLinkSchema),
});

const designLinkSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('point'), pointId: z.string() }),
  z.object({
    kind: z.literal('vertex'),
    datasetId: z.string(),
    lineIndex: z.int(),
    vertexIndex: z.int(),
  }),
  lineDesignLinkSchema,
  z.object({ kind: z.literal('surface'), datasetId: z.string(), depth: z.number() }),
]);

/** One member for each kind of instrument. */
const pegMeasurementSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('gnss'), observation: gnssObservationSchema }),
  z.object({ kind: z.literal('totalStation'), setupId: z.string(), pointingId: z.string() }),
]);

export const stakedPegSchema = z.object({
  id: z.string(),
  measurement: pegMeasurementSchema,
  design: designLinkSchema,
  /** The design's name at the time, which is shown once the design has been deleted. */
  name: z.string(),
  /** The point that was stored with the peg. A later peg that supersedes this one takes it over. */
  pointId: z.string(),
  isSuperseded: z.boolean(),
  /** Metres. */
  tolerance: z.number(),
  levelTolerance: z.nullable(z.number()),
  createdAt: timeSchema,
});

export type LineLink = z.infer<typeof lineLinkSchema>;
export type RoadLink = z.infer<typeof roadLinkSchema>;
export type LineDesignLink = z.infer<typeof lineDesignLinkSchema>;
/** What was staked, by id. */
export type DesignLink = z.infer<typeof designLinkSchema>;
export type PegMeasurement = z.infer<typeof pegMeasurementSchema>;

/** A measurement of a placed peg. Its coordinates and deviations are derived, never stored. */
export type StakedPeg = z.infer<typeof stakedPegSchema>;

/** The points and datasets that `designs` are read from. */
export function listDesignSources(designs: readonly DesignLink[]): {
  pointIds: string[];
  datasetIds: string[];
} {
  const [pointIds, datasetIds] = [new Set<string>(), new Set<string>()];
  for (const design of designs) {
    const link = design.kind === 'line' ? design.line : design;
    if (link.kind === 'point') pointIds.add(link.pointId);
    else if (link.kind === 'points') pointIds.add(link.fromPointId).add(link.toPointId);
    else datasetIds.add(link.datasetId);
    if (design.kind === 'line' && design.road?.catchPointId) pointIds.add(design.road.catchPointId);
  }
  return { pointIds: [...pointIds], datasetIds: [...datasetIds] };
}
