import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { escapeUTF8 } from 'entities/escape';

import { type ByteSource, createByteSource, wrapBytes } from '@/core/byteSource';
import { type JobOptions, runJob } from '@/core/job';
import { bindJobLanguage, ENGLISH } from '@/core/language';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { mapWithProgress, scaleJobOptions } from '@/core/progress';
import { writeCsv } from '@/formats/csv/writeCsv';
import { createKmlFormat } from '@/formats/export/geographic/kml';
import { writeMapFile } from '@/formats/export/geographic/writeMapFile';
import { createNameRegistry } from '@/formats/export/nameRegistry';
import { fitsInZip, type ZipSource, zipSources } from '@/formats/export/zipSources';
import { sanitizeFileName } from '@/formats/fileName';
import { writePointsCsv } from '@/formats/points/writePointsCsv';
import type { Note } from '@/model/note';
import type { LinkedPhoto } from '@/model/photoLinks';
import type { SurveyPoint } from '@/model/point';
import type { DisplayFormat } from '@/quantities/units';

import type { DocumentContext } from '../document/documentContext';
import { writePhotoSvg } from './writePhotoSvg';

export interface PhotoContents {
  photos: readonly LinkedPhoto[];
  points: readonly SurveyPoint[];
  notes: readonly Note[];
  /** By blob id. A missing file has no entry. */
  images: ReadonlyMap<string, ByteSource>;
}

interface PhotoFiles extends LinkedPhoto {
  /** The JPEG, then the annotated SVG. Either can be absent. */
  files: ZipSource[];
}

/** The width of a picture in a KML balloon, in pixels. */
const BALLOON_WIDTH = 480;

/** Generates the text again for each read, because it can embed a whole photo. */
async function createGeneratedSource(generateText: () => Promise<string>): Promise<ByteSource> {
  const generateBytes = async (): Promise<Uint8Array> => utf8fromStringLoose(await generateText());
  return createByteSource((await generateBytes()).length, async (start, end) =>
    (await generateBytes()).subarray(start, end),
  );
}

function listPhotoFiles(
  { photos, images }: PhotoContents,
  format: DisplayFormat,
  options: JobOptions,
): Promise<PhotoFiles[]> {
  const reserveName = createNameRegistry();
  return mapWithProgress(photos, options, async (linkedPhoto) => {
    const { photo, point, note } = linkedPhoto;
    const path = `photos/${reserveName(sanitizeFileName(point?.name ?? note?.title ?? '') || 'site')}`;
    const jpeg = images.get(photo.image?.blobId ?? '');
    const files = jpeg ? [{ name: `${path}.jpg`, content: jpeg }] : [];
    if (photo.annotations.length > 0) {
      const content = await createGeneratedSource(async () =>
        writePhotoSvg(photo, await jpeg?.readBytes(), format),
      );
      files.push({ name: `${path}.svg`, content });
    }
    return { ...linkedPhoto, files };
  });
}

function writePhotoIndex(photos: readonly PhotoFiles[]): string {
  const rows = photos.flatMap(({ files, photo, point, note }) =>
    files.map(({ name }) => [
      name,
      point?.name ?? '',
      note?.title ?? '',
      photo.caption,
      new Date(photo.createdAt).toISOString(),
    ]),
  );
  return writeCsv(['file', 'point', 'note', 'caption', 'timestamp'], rows);
}

/** HTML by point name. */
function buildBalloons(photos: readonly PhotoFiles[]): Map<string, string> {
  const balloons = new Map<string, string>();
  for (const { photo, point, files } of photos) {
    const file = files.at(-1);
    if (!point || !file) continue;
    // eslint-disable-next-line text/no-literal-text -- HTML syntax.
    const html = `<p><img src="${escapeUTF8(file.name)}" width="${BALLOON_WIDTH}"/><br/>${escapeUTF8(photo.caption)}</p>`;
    balloons.set(point.name, (balloons.get(point.name) ?? '') + html);
  }
  return balloons;
}

function createTextFile(name: string, text: string): ZipSource {
  return { name, content: wrapBytes(utf8fromStringLoose(text)) };
}

/** A zip has the points and an index as CSV. A KMZ has the points with their photos in balloons. */
export async function writePhotoArchive(
  extension: 'zip' | 'kmz',
  contents: PhotoContents,
  { project, grid, format }: DocumentContext,
  time: number,
  options: JobOptions = {},
): Promise<Outcome<ByteSource[]>> {
  const { points } = contents;
  const photos = await listPhotoFiles(contents, format, scaleJobOptions(options, 0, 0.2));
  const files = photos.flatMap((photo) => photo.files);
  const pointOptions = scaleJobOptions(options, 0.2, 0.3);
  const outcome =
    extension === 'zip'
      ? createSuccess(await runJob(writePointsCsv(points, grid, project.units), pointOptions))
      : await runJob(
          bindJobLanguage(
            ENGLISH,
            writeMapFile(
              { points, figures: [], project, grid },
              createKmlFormat(buildBalloons(photos)),
            ),
          ),
          pointOptions,
        );
  if (!outcome.ok) return outcome;
  files.unshift(createTextFile(extension === 'zip' ? 'points.csv' : 'doc.kml', outcome.value));
  if (extension === 'zip') files.push(createTextFile('photos.csv', writePhotoIndex(photos)));
  if (!fitsInZip(files))
    return createFailure(
      'tooLarge',
      [],
      msg('These photos exceed 4 GB. Search for fewer, then export.'),
    );
  return createSuccess(
    await zipSources(files, time, scaleJobOptions(options, 0.3, 1)),
    outcome.warnings,
  );
}
