import type { ByteSource } from '@/core/byteSource';
import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { mapWithProgress, scaleJobOptions } from '@/core/progress';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { createStationPdf, type PdfRequest } from '@/features/pdf/pdfFiles';
import { buildFileName } from '@/formats/fileName';
import type { Photo } from '@/model/photo';
import { linkPhotos } from '@/model/photoLinks';
import type { SurveyPoint } from '@/model/point';
import type { StationContents } from '@/reports/document/stationDocuments';
import { type PhotoContents, writePhotoArchive } from '@/reports/photos/writePhotoArchive';
import type { OutputFile } from '@/services/device';
import type { BlobStore } from '@/storage/blobStore/blobStore';
import type { Store } from '@/storage/store';

/** A PDF is built in memory, and a photo takes about 1 MB. */
const MAX_PDF_PHOTO_COUNT = 200;
const MIME_TYPES = { zip: 'application/zip', kmz: 'application/vnd.google-earth.kmz' };

export type PhotoExtension = 'pdf' | keyof typeof MIME_TYPES;

/** The points that get a station description, and the photos that are exported. */
export interface PhotoSelection {
  pointIds: readonly string[];
  photos: readonly Photo[];
}

export interface PhotoFileRequest extends PdfRequest {
  store: Store;
  blobStore: BlobStore;
}

function listStations(
  { photos, notes, images }: PhotoContents,
  points: readonly SurveyPoint[],
): StationContents[] {
  return points.map((point) => ({
    point,
    notes: notes.filter(({ pointId }) => pointId === point.id),
    pictures: photos
      .filter((item) => item.point?.id === point.id)
      .map(({ photo }) => ({ photo, jpeg: images.get(photo.image?.blobId ?? '') })),
  }));
}

/** The outcome's warnings say what the file lacks. An archive holds every point of the project. */
export async function buildPhotoFile(
  extension: PhotoExtension,
  selection: PhotoSelection,
  request: PhotoFileRequest,
): Promise<Outcome<OutputFile>> {
  const { store, blobStore, project, settings, jobOptions = {} } = request;
  if (extension === 'pdf' && selection.photos.length > MAX_PDF_PHOTO_COUNT)
    return createFailure(
      'tooLarge',
      [],
      msg('A PDF holds up to {count} photos. Search for fewer, then export.', {
        count: MAX_PDF_PHOTO_COUNT,
      }),
    );

  const blobIds = [...new Set(selection.photos.flatMap(({ image }) => image?.blobId ?? []))];
  const images = new Map<string, ByteSource>();
  await mapWithProgress(
    blobIds,
    scaleJobOptions(jobOptions, 0, 0.3),
    async (blobId, stepOptions) => {
      const source = await blobStore.openIntactBlob(project.id, blobId, stepOptions);
      if (source) images.set(blobId, source);
    },
  );
  const missingCount = blobIds.length - images.size;
  const warnings = includeIf(missingCount > 0, {
    code: 'missingPhotos',
    message: msg(
      '{count, plural, one {# photo is} other {# photos are}} missing or damaged, and left out.',
      { count: missingCount },
    ),
  });

  const [points, notes] = await Promise.all([
    store.getPoints(project.id),
    store.listNotes(project.id),
  ]);
  const contents = {
    photos: linkPhotos(selection.photos, points, notes),
    points: points.all,
    notes,
    images,
  };
  const writeOptions = scaleJobOptions(jobOptions, 0.3, 1);
  if (extension === 'pdf') {
    const stations = listStations(
      contents,
      selection.pointIds.flatMap((id) => points.findById(id) ?? []),
    );
    return createSuccess(
      await createStationPdf(stations, points.all, { ...request, jobOptions: writeOptions }),
      warnings,
    );
  }
  const time = Date.now();
  const context = {
    project,
    grid: await loadProjectGrid(project.georeference),
    format: { ...project.units, decimals: settings.decimals },
  };
  const outcome = await writePhotoArchive(extension, contents, context, time, writeOptions);
  if (!outcome.ok) return outcome;
  const name = buildFileName({ projectName: project.name, type: 'photos', time, extension });
  return createSuccess({ name, mimeType: MIME_TYPES[extension], content: outcome.value }, [
    ...warnings,
    ...outcome.warnings,
  ]);
}
