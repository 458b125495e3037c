import type { Calculation } from '@/model/calculation';
import type { Dataset } from '@/model/dataset';
import { createId } from '@/model/id';
import type { Note } from '@/model/note';
import { createPoint, type SurveyPoint } from '@/model/point';
import { createProject, type Project } from '@/model/project';
import type { ProjectContents } from '@/model/projectContents';
import { METRIC_UNITS } from '@/quantities/units';

import { createRandom } from './random';

export const RECORD_TIME = Date.UTC(2026, 2, 14, 9, 30);

export function buildProject(values: Partial<Project> = {}): Project {
  return { ...createProject('Road A', METRIC_UNITS, RECORD_TIME), ...values };
}

export function buildPoint(projectId: string, name: string, values: Partial<SurveyPoint> = {}) {
  return createPoint({
    projectId,
    name,
    e: 1000,
    n: 2000,
    source: 'typed',
    createdAt: RECORD_TIME,
    ...values,
  });
}

/** Imported points P1 to P`pointCount`, scattered over 1 km² with UTM-sized coordinates. */
export function buildPoints(projectId: string, pointCount: number, seed = 1): SurveyPoint[] {
  const { nextUniform } = createRandom(seed);
  const codes = ['GND', 'KERB', 'FENCE', 'TREE', null];
  return Array.from({ length: pointCount }, (_, index) =>
    buildPoint(projectId, `P${index + 1}`, {
      code: codes[index % codes.length],
      e: nextUniform(334_000, 335_000),
      n: nextUniform(6_250_000, 6_251_000),
      z: nextUniform(20, 60),
      source: 'imported',
    }),
  );
}

export function buildNote(projectId: string, values: Partial<Note> = {}): Note {
  return {
    id: createId(),
    projectId,
    title: 'Control',
    body: 'Found 5/8" iron rod at the north corner.',
    createdAt: RECORD_TIME,
    updatedAt: RECORD_TIME,
    ...values,
  };
}

/** An empty draft unless `values` says otherwise. */
export function buildCalculation(
  projectId: string,
  values: Partial<Calculation> = {},
): Calculation {
  return {
    id: createId(),
    projectId,
    type: 'traverse',
    title: 'Traverse 1',
    status: 'draft',
    createdAt: RECORD_TIME,
    updatedAt: RECORD_TIME,
    inputVersion: 1,
    draft: {
      format: { angleFormat: 'dms', lengthUnit: 'm', decimalSeparator: '.' },
      distanceBasis: null,
      values: {},
    },
    result: null,
    ...values,
  };
}

/** A surface of one triangle unless `values` says otherwise. */
export function buildDataset(projectId: string, values: Partial<Dataset> = {}) {
  return {
    id: createId(),
    projectId,
    name: 'Existing ground',
    revision: createId(),
    calculationId: null,
    createdAt: RECORD_TIME,
    kind: 'surface',
    content: { coordinates: [0, 0, 10, 20, 0, 11, 0, 20, 12], triangles: [0, 1, 2] },
    ...values,
  } as Dataset;
}

export function buildProjectContents(values: Partial<ProjectContents> = {}): ProjectContents {
  return {
    project: buildProject(),
    calculations: [],
    notes: [],
    points: [],
    datasets: [],
    ...values,
  };
}
