import { computeCalculation } from '@/calculators/core/computeCalculation';
import { createDraft } from '@/calculators/core/draft';
import { CALCULATORS } from '@/calculators/registry';
import { completeJob } from '@/core/job';
import { formatLabel } from '@/core/message';
import { createSnapshot } from '@/model/point';

import {
  buildCalculation,
  buildDataset,
  buildNote,
  buildPoint,
  buildPoints,
  buildProject,
  RECORD_TIME,
} from './records';
import { METRIC_ENTRY_FORMAT } from './runCalculator';

export const EXAMPLE_NOTE_BODY = 'Ø300 pipe, 5/8" rod\r\n測量 📍';

function computeExample(project, definition) {
  const { type, inputVersion, fields, example } = definition;
  const draft = createDraft(fields, METRIC_ENTRY_FORMAT, example.texts);
  const context = { tolerances: project.tolerances, getCombinedFactor: () => null };
  const outcome = completeJob(computeCalculation(definition, draft, context));
  if (!outcome.ok) throw new Error(`The example of "${type}" fails with ${outcome.errors[0].code}`);
  const { result, dataset } = outcome;
  const calculation = buildCalculation(project.id, {
    type,
    title: formatLabel(example.title),
    status: 'computed',
    inputVersion,
    draft,
    result,
  });
  const datasets = dataset
    ? [buildDataset(project.id, { ...dataset, calculationId: calculation.id })]
    : [];
  return { calculation, datasets };
}

function buildObservedPoint(projectId) {
  return buildPoint(projectId, 'CP1', {
    e: 334368.634,
    n: 6250948.345,
    source: 'gnss',
    observation: {
      latitude: -33.8688,
      longitude: 151.2093,
      rawHeight: null,
      heightReference: 'ellipsoid',
      poleHeight: 1.8,
      horizontalAccuracy: 0.012,
      verticalAccuracy: null,
      mocked: true,
      fixTime: RECORD_TIME,
      sampleCount: 5,
      spread: 0.004,
    },
  });
}

/** A project with the computed example of every calculator, and every kind of record and link. */
export function buildExampleProject() {
  const project = buildProject({
    georeference: { system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } } },
  });
  const examples = CALCULATORS.map((definition) => computeExample(project, definition));
  const observedPoint = buildObservedPoint(project.id);
  const snapshot = createSnapshot(observedPoint);

  const linkedDraft = buildCalculation(project.id, { title: 'Draft with links' });
  const origin = { calculationId: linkedDraft.id, key: 'station-1' };
  const surface = buildDataset(project.id, { calculationId: linkedDraft.id });
  linkedDraft.draft.values = {
    point: { type: 'point', name: 'CP1', e: '334368.634', n: '-0.', z: '', link: snapshot },
    pointSet: { type: 'pointSet', points: [snapshot] },
    dataset: {
      type: 'dataset',
      link: { datasetId: surface.id, name: surface.name, revision: surface.revision },
    },
  };
  const vertices = [
    { e: 0, n: 0, bulge: 0.25 },
    { e: 10, n: 0, z: 1.5 },
  ];
  const linework = buildDataset(project.id, {
    kind: 'linework',
    name: 'Kerbs',
    content: { lines: [{ name: 'K1', layer: 'KERB', vertices, isClosed: false }] },
  });

  return {
    project,
    calculations: [linkedDraft, ...examples.map(({ calculation }) => calculation)],
    notes: [buildNote(project.id, { body: EXAMPLE_NOTE_BODY })],
    points: [
      observedPoint,
      buildPoint(project.id, 'STN1', {
        z: 0,
        source: 'computed',
        positionOrigin: origin,
        levelOrigin: origin,
      }),
      ...buildPoints(project.id, 200),
    ],
    datasets: [surface, linework, ...examples.flatMap(({ datasets }) => datasets)],
  };
}
