import { planCalculation } from '@/application/calculations/planCalculationSave';
import { planPointEdit } from '@/application/points/planPointEdit';
import { createDraft, createLinkedPoint } from '@/calculators/core/draft';
import { findCalculator } from '@/calculators/registry';
import { createId } from '@/model/id';
import { createSnapshot } from '@/model/point';

import { METRIC_ENTRY_FORMAT } from '../runCalculator';

function createTitleTest(kind, title) {
  return (finding) => finding.kind === kind && finding.title.values.name === title;
}

export const BOOKING_MISTAKES = {
  staffReading({ pickItem }, { levelRun }) {
    pickItem(levelRun.readings.slice(1)).foresight += pickItem([0.03, -0.09, 0.1, 1]);
    return createTitleTest('failedCheck', 'Level run');
  },
  openLevelRun(_, { levelRun }) {
    levelRun.closing = 'none';
    levelRun.readings.at(-1).name = 'TBM';
    return createTitleTest('openRun', 'Level run');
  },
  correctionPostponed(_, work) {
    work.cornerShift = 0.3;
    return ({ kind }) => kind === 'staleResults';
  },
};

async function addCalculation({ project, projectId }, type, title, texts, values = {}) {
  const definition = findCalculator(type);
  const draft = createDraft(definition.fields, METRIC_ENTRY_FORMAT, texts);
  Object.assign(draft.values, values);
  const { inputVersion } = definition;
  const calculation = {
    id: createId(),
    projectId,
    type,
    title,
    status: 'draft',
    inputVersion,
    draft,
    result: null,
    createdAt: 0,
    updatedAt: 0,
  };
  project.addChanges((await planCalculation(project, { calculation, definition })).value);
}

/** A level loop of five setups, read to 1 mm, and an inverse between two typed corners. */
export async function addBookedWork(job) {
  const { random, terrain, plantMistake, addPoint, project } = job;
  const levels = [50, ...Array.from({ length: 4 }, () => random.nextUniform(49.5, 50.5)), 50];
  const readings = levels.map((_, index) => ({ name: index % 5 ? `TP${index}` : 'BM1' }));
  for (let index = 1; index < levels.length; index++) {
    const collimation = random.nextUniform(51.2, 51.8);
    readings[index - 1].backsight = collimation - levels[index - 1] + random.nextGaussian(0.001);
    readings[index].foresight = collimation - levels[index] + random.nextGaussian(0.001);
  }
  const work = { levelRun: { startLevel: '50', closing: 'start', readings }, cornerShift: 0 };
  plantMistake(BOOKING_MISTAKES, work);
  await addCalculation(job, 'level-book', 'Level run', {
    ...work.levelRun,
    readings: readings.map(({ name, backsight, foresight }) => ({
      name,
      backsight: backsight?.toFixed(3) ?? '',
      foresight: foresight?.toFixed(3) ?? '',
    })),
  });

  const corners = [
    await addPoint(terrain.createMark('IP1', 0.2, -0.15), 'IP'),
    await addPoint(terrain.createMark('IP2', 0.8, -0.15), 'IP'),
  ];
  const [from, to] = corners.map((corner) =>
    createLinkedPoint(createSnapshot(corner), METRIC_ENTRY_FORMAT),
  );
  await addCalculation(job, 'inverse', 'Frontage', {}, { from, to });
  if (work.cornerShift === 0) return;
  const { e, n, z } = corners[0];
  project.addChanges(
    await planPointEdit(project, corners[0], {
      position: { kind: 'grid', e: e + work.cornerShift, n, z },
    }),
  );
}
