import type { ChangeSet } from '@/model/changeSet';
import { type Collections, mapCollections } from '@/model/collections';
import type { Project } from '@/model/project';
import type { ProjectContents } from '@/model/projectContents';
import { createPagedPoints } from '@/storage/points/pagedPoints';

import type { ProjectReader } from './projectReader';

/** Reads `project` as one that has no records, so that commands can build it before it is stored. */
export function createEmptyReader(project: Project): ProjectReader {
  const listNone = async (): Promise<never[]> => [];
  const findNone = async (): Promise<null> => null;
  return {
    getProject: async () => ({ ...project, calculationCount: 0, noteCount: 0, pointCount: 0 }),
    getPoints: async () => createPagedPoints([]).list,
    listCalculations: listNone,
    listDependencies: listNone,
    listDatasets: listNone,
    listRecords: listNone,
    listNotes: listNone,
    listDeletions: listNone,
    getCalculation: findNone,
    getDataset: findNone,
    getDeletion: findNone,
  };
}

/** The contents that `changes` gives an empty project. */
export function convertToContents(project: Project, changes: ChangeSet): ProjectContents {
  return {
    project: { ...project, ...changes.project },
    calculations: changes.calculations?.put ?? [],
    notes: changes.notes?.put ?? [],
    points: changes.points?.put ?? [],
    datasets: changes.datasets?.put ?? [],
    records: mapCollections<Collections>((name) => changes.records?.[name]?.put),
  };
}
