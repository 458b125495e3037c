import * as z from 'zod/mini';

import { idSchema, timeSchema } from './valueSchemas';

export const MAX_CAPTION_LENGTH = 200;
export const MAX_ANNOTATION_TEXT_LENGTH = 60;

/** Fractions of the picture's width and height, from its top left corner. */
const picturePointSchema = z.object({ x: z.number(), y: z.number() });

const annotationSchema = z.object({
  kind: z.enum(['arrow', 'tie', 'text', 'line']),
  /** A text has one vertex, an arrow or a tie two, and a line two or more. */
  vertices: z.array(picturePointSchema).check(z.minLength(1)),
  /** For a tie, the object that it was measured from. */
  text: z.string(),
  /** The length of a tie, in metres. */
  distance: z.nullable(z.number()),
});

const blobIdSchema = z.string().check(z.regex(/^[0-9a-f]{64}$/));

export const photoSchema = z.object({
  id: idSchema,
  /** At most one of `pointId` and `noteId` is set. With neither, it belongs to the project. */
  pointId: z.nullable(z.string()),
  noteId: z.nullable(z.string()),
  /** JPEG files in the project's scope of the `BlobStore`. Null for a sketch on a blank page. */
  image: z.nullable(z.object({ blobId: blobIdSchema, thumbnailId: blobIdSchema })),
  /** Width divided by height. */
  aspectRatio: z.number().check(z.positive()),
  caption: z.string(),
  annotations: z.array(annotationSchema),
  createdAt: timeSchema,
});

export type PicturePoint = z.infer<typeof picturePointSchema>;
export type Annotation = z.infer<typeof annotationSchema>;
/** A photo or a sketch. Annotations never alter the image. */
export type Photo = z.infer<typeof photoSchema>;
export type PhotoOwner = Pick<Photo, 'pointId' | 'noteId'>;

export function listPhotoBlobIds({ image }: Photo): string[] {
  return image ? [image.blobId, image.thumbnailId] : [];
}
