import * as z from 'zod/mini';

import { gnssObservationSchema } from './observation';
import { idSchema } from './valueSchemas';

const utmZoneSchema = z.object({
  number: z.int().check(z.minimum(1), z.maximum(60)),
  hemisphere: z.enum(['N', 'S']),
});

const areaSchema = z.object({
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});

const datumShiftSchema = z.object({
  /** For example `EPSG:1284`. A shift that has no code of its own uses its name. */
  id: z.string(),
  name: z.string(),
  /** The publisher's stated accuracy in metres; null when none is stated. */
  accuracy: z.nullable(z.number()),
  /** Null when the shift applies everywhere. */
  area: z.nullable(areaSchema),
  areaName: z.string(),
  /**
   * Grid datum to WGS 84, position vector convention, as in PROJ's `+towgs84`: three translations
   * in metres, three rotations in arc seconds and a scale difference in ppm.
   */
  parameters: z.array(z.number()).check(z.length(7)),
});

const projectedSystemSchema = z.object({
  kind: z.literal('projected'),
  /** Null for a pasted definition. */
  epsgCode: z.nullable(z.int()),
  name: z.string(),
  /** PROJ or WKT text. It is stored whole, so that a catalogue update never moves a project. */
  definition: z.string(),
  /** The length of the system's own unit. Stored coordinates are metres regardless. */
  metresPerUnit: z.number(),
  /** The area of use; null when the definition states none. */
  area: z.nullable(areaSchema),
  /** The shifts known in the area of use, most preferred first. */
  datumShifts: z.array(datumShiftSchema),
  /** Null until the first observed point or the user selects one of `datumShifts`. */
  datumShiftId: z.nullable(z.string()),
  /** The receiver's positions are already on the grid's datum, so no shift applies. */
  isReceiverOnDatum: z.boolean(),
});

const calibrationPairSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The stored point that `observation` was copied from; null for a live position. */
  observedPointId: z.nullable(z.string()),
  observation: gnssObservationSchema,
  /** The stored point whose coordinates and level the known values follow. */
  controlPointId: z.optional(z.string()),
  /** The known values that the user typed over or cleared, which do not follow that point. */
  typedValues: z.optional(z.array(z.enum(['position', 'level']))),
  /** The known coordinates in metres. A benchmark has only `z`. */
  e: z.nullable(z.number()),
  n: z.nullable(z.number()),
  z: z.nullable(z.number()),
  usesHorizontal: z.boolean(),
  usesVertical: z.boolean(),
});

export const calibrationSchema = z.object({
  pairs: z.array(calibrationPairSchema),
  /**
   * `rigid` adds a rotation to the shift, and `similarity` also a scale; both need two pairs.
   * `automatic` fits only what the accuracy of the observations can resolve.
   */
  horizontalModel: z.enum(['automatic', 'shift', 'rigid', 'similarity']),
  /** `plane` needs three pairs that are not collinear. */
  verticalModel: z.enum(['shift', 'plane']),
});

export const GRID_KINDS = ['shift', 'geoid'] as const;

const gridReferenceSchema = z.object({
  /** The file's content, in the shared scope of the blob store. */
  blobId: idSchema,
  fileName: z.string(),
  /** For example "OSTN15". */
  name: z.string(),
  /** The datum of the results: "OSGB36", "ODN". Empty when it is not known, as is `frameName`. */
  datumName: z.string(),
  /** The frame that the receiver must be in. */
  frameName: z.string(),
  /** The stated accuracy in metres; null when none is known. */
  accuracy: z.nullable(z.number()),
  /** The file shifts from the receiver's frame to the system's datum. Most do the opposite. */
  isReversed: z.optional(z.literal(true)),
});

export const georeferenceSchema = z.object({
  system: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('utm'),
      /** Null until the first observed point sets it. */
      zone: z.nullable(utmZoneSchema),
    }),
    z.object({ kind: z.literal('local') }),
    projectedSystemSchema,
  ]),
  /** A `shift` replaces the datum shift of a projected system, and a `geoid` replaces EGM96. */
  grids: z.optional(
    z.object({ shift: z.optional(gridReferenceSchema), geoid: z.optional(gridReferenceSchema) }),
  ),
  calibration: z.optional(calibrationSchema),
  /** Edits that are not applied yet. They affect no coordinates, and survive leaving the app. */
  calibrationDraft: z.optional(calibrationSchema),
  /** The first observed position, to 0.01°. */
  site: z.optional(z.object({ latitude: z.number(), longitude: z.number() })),
  /** The height in metres at which distances are scaled for a point that has no elevation. */
  siteHeight: z.optional(
    z.object({ value: z.number(), reference: z.enum(['ellipsoid', 'seaLevel']) }),
  ),
});

/** How a project's grid and heights relate to GNSS positions. */
export type Georeference = z.infer<typeof georeferenceSchema>;
export type CoordinateSystem = Georeference['system'];
export type ProjectedSystem = z.infer<typeof projectedSystemSchema>;
export type UtmZone = z.infer<typeof utmZoneSchema>;
/** A bounding box in degrees. `west` exceeds `east` when it crosses the antimeridian. */
export type GeographicArea = z.infer<typeof areaSchema>;
export type DatumShift = z.infer<typeof datumShiftSchema>;
export type GridKind = (typeof GRID_KINDS)[number];
export type GridReference = z.infer<typeof gridReferenceSchema>;
export type Calibration = z.infer<typeof calibrationSchema>;
/** A GNSS observation of a mark, with the mark's known coordinates. */
export type CalibrationPair = z.infer<typeof calibrationPairSchema>;

export const DEFAULT_GEOREFERENCE: Georeference = { system: { kind: 'utm', zone: null } };
