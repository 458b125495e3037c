import { planImport } from '@/application/import/planImport';
import { wrapBytes } from '@/core/byteSource';
import { completeJob } from '@/core/job';
import { readImportFile, readImportSource } from '@/formats/import/readImportFile';
import { getNameKey } from '@/model/pointNames';

import { buildProject, RECORD_TIME } from './records';

/** Reads text, as a UTF-8 file, or bytes. */
export function readFile(content, options = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return completeJob(readImportFile(new Uint8Array(bytes), options));
}

/** Like `readFile`, through the asynchronous entry point that reads a DXF in chunks. */
export function readSource(content, options = {}) {
  return readImportSource(wrapBytes(new Uint8Array(Buffer.from(content))), options);
}

/** Like `readFile`, but throws unless the file can be imported. */
export function readContents(content, options = {}) {
  const { contents, failure, undecodableExcerpt } = readFile(content, options);
  if (failure) throw new Error(`The file was refused: ${JSON.stringify(failure)}`);
  if (undecodableExcerpt) throw new Error(`The file has undecodable text: ${undecodableExcerpt}`);
  return contents;
}

/** The reference runner of the formats whose expected values are counts. */
export function countContents({ bytes, encoding }) {
  const { contents, failure } = readFile(bytes, { encoding: encoding ?? undefined });
  if (!contents) throw new Error(`The file was refused: ${JSON.stringify(failure)}`);
  const { points, parcelCount, alignmentCount, surfaceCount } = contents;
  return { pointCount: points.length, parcelCount, alignmentCount, surfaceCount };
}

/** Reads `content` and plans its import into a project with the given values and `points`. */
export function planFile(
  content,
  {
    project = {},
    points = [],
    datasets = [],
    readOptions = {},
    contents = readContents(content, readOptions),
    ...answers
  } = {},
) {
  const pointsByName = new Map(points.map((point) => [getNameKey(point.name), point]));
  const reader = {
    getProject: async () => buildProject({ id: 'site', ...project }),
    getPoints: async () => ({
      all: points,
      findByName: (name) => pointsByName.get(getNameKey(name)),
    }),
    listDatasets: async () => datasets,
    getDataset: async (datasetId) => datasets.find(({ id }) => id === datasetId),
    listRecords: async () => [],
    listCalculations: async () => [],
    listDeletions: async () => [],
  };
  return planImport(reader, {
    projectId: project.id ?? 'site',
    fileName: 'site.dat',
    contents,
    answers: { readOptions, ...answers },
    time: RECORD_TIME,
  });
}
