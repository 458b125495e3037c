import type { ImportAnswers } from '@/application/import/importSettings';
import { type ImportPlan, planImport } from '@/application/import/planImport';
import { planRawImport, type RawImportPlan } from '@/application/import/raw/planRawImport';
import type { ByteSource } from '@/core/byteSource';
import { type JobOptions, runJob } from '@/core/job';
import { scaleJobOptions } from '@/core/progress';
import { ImportError } from '@/formats/import/fileContents';
import type { FileReadResult } from '@/formats/import/readImportFile';
import type { Project } from '@/model/project';
import type { Sketch } from '@/model/sketch';
import type { Store } from '@/storage/store';

import { buildPreviewSketch } from './previewSketch';

export interface ImportSource {
  name: string;
  /** A file, or pasted text. */
  content: ByteSource | string;
}

export interface PreviewRequest {
  source: ImportSource;
  answers: ImportAnswers;
  project: Project;
}

export interface Preview {
  request: PreviewRequest;
  reading: FileReadResult;
  /** At most one plan is set. Neither is while the file cannot be read, or needs an answer to be read. */
  plan: ImportPlan | null;
  rawPlan: RawImportPlan | null;
  sketch: Sketch | null;
}

const READING_SHARE = 0.6;

/** Reads the file again only when an answer that affects reading has changed since `previous`. */
export async function preparePreview(
  store: Store,
  request: PreviewRequest,
  previous: Preview | null,
  jobOptions: JobOptions,
): Promise<Preview> {
  const { source, answers, project } = request;

  const isRead =
    previous?.request.source === source &&
    previous.request.answers.readOptions === answers.readOptions;
  let readResult = isRead ? previous.reading : null;
  if (!readResult) {
    const { readImportSource } = await import('@/formats/import/readImportFile');
    const options = { ...answers.readOptions, fileName: source.name };
    readResult = await readImportSource(
      source.content,
      options,
      scaleJobOptions(jobOptions, 0, READING_SHARE),
    );
  }
  const { contents, failure, undecodableExcerpt } = readResult;
  // A new file with nothing to show or ask needs no preview.
  if (failure && !contents && previous?.request.source !== source) throw new ImportError(failure);
  const preview = { request, reading: readResult, plan: null, rawPlan: null, sketch: null };
  if (!contents || failure || undecodableExcerpt || hasOpenInstrumentQuestion(preview))
    return preview;

  const importRequest = {
    projectId: project.id,
    fileName: source.name,
    contents,
    answers,
    time: Date.now(),
  };
  const planOptions = scaleJobOptions(jobOptions, isRead ? 0 : READING_SHARE, 1);
  const { signal } = jobOptions;
  if (contents.survey) {
    const rawPlan = await planRawImport(store, importRequest, planOptions);
    return {
      ...preview,
      rawPlan,
      sketch: await runJob(buildPreviewSketch(rawPlan.points), { signal }),
    };
  }
  const plan = await planImport(store, importRequest, planOptions);
  const sketch = await runJob(buildPreviewSketch(plan.names.points, plan.layers.datasets), {
    signal,
  });
  return { ...preview, plan, sketch };
}

export function hasOpenInstrumentQuestion({ request, reading }: Preview): boolean {
  return (reading.contents?.instrumentQuestions ?? []).some(
    (key) => !request.answers.readOptions[key],
  );
}
