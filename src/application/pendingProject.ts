import { type Calculation, type CalculationSummary } from '@/model/calculation';
import {
  applyUpdates,
  type ChangeSet,
  type CollectionChanges,
  hasChanges,
  indexUpdates,
  type RecordChanges,
} from '@/model/changeSet';
import { type CollectionItem, type CollectionName, mapCollections } from '@/model/collections';
import { type Dataset, type DatasetSummary } from '@/model/dataset';
import { type Deletion, type DeletionSummary } from '@/model/deletion';
import { buildDependencyEntry, type DependencyEntry } from '@/model/dependency';
import type { Note } from '@/model/note';
import type { SurveyPoint } from '@/model/point';
import { getNameKey } from '@/model/pointNames';

import type { ProjectReader } from './projectReader';

type Updates<Item> = Map<string, Item | null>;

function addUpdates<Item extends { id: string }>(
  updates: Updates<Item>,
  changes?: RecordChanges<Item>,
): void {
  for (const [id, item] of indexUpdates(changes)) updates.set(id, item);
}

function convertToChanges<Item>(
  updates: Updates<Item> | undefined,
): RecordChanges<Item> | undefined {
  if (!updates?.size) return undefined;
  return {
    put: [...updates.values()].filter((item) => item !== null),
    removeIds: [...updates.keys()].filter((id) => updates.get(id) === null),
  };
}

/** A project as it would be after some changes, so that commands compose into one write. */
export class PendingProject implements ProjectReader {
  private project: ChangeSet['project'];
  private readonly calculations: Updates<Calculation> = new Map();
  private readonly entries: Updates<DependencyEntry> = new Map();
  private readonly notes: Updates<Note> = new Map();
  private readonly points: Updates<SurveyPoint> = new Map();
  private readonly pointIdsByName = new Map<string, string>();
  private readonly datasets: Updates<Dataset> = new Map();
  private readonly deletions: Updates<Deletion> = new Map();
  private readonly records = new Map<CollectionName, Updates<CollectionItem>>();
  /** Derivations cache by the identity of these lists, which lasts until the list next changes. */
  private readonly recordLists = new Map<CollectionName, readonly CollectionItem[]>();
  private allPoints: readonly SurveyPoint[] | undefined;

  constructor(private readonly base: ProjectReader) {}

  addChanges(changes: ChangeSet): this {
    if (changes.project) this.project = { ...this.project, ...changes.project };
    addUpdates(this.calculations, changes.calculations);
    for (const [id, calculation] of indexUpdates(changes.calculations)) {
      this.entries.set(id, calculation && buildDependencyEntry(calculation));
    }
    addUpdates(this.notes, changes.notes);
    addUpdates(this.datasets, changes.datasets);
    addUpdates(this.deletions, changes.deletions);
    addUpdates(this.points, changes.points);
    for (const { id, name } of changes.points?.put ?? [])
      this.pointIdsByName.set(getNameKey(name), id);
    if (hasChanges(changes.points)) this.allPoints = undefined;
    for (const name of Object.keys(changes.records ?? {}) as CollectionName[]) {
      const updates = this.records.get(name) ?? new Map();
      addUpdates<CollectionItem>(updates, changes.records?.[name]);
      this.records.set(name, updates);
      this.recordLists.delete(name);
    }
    return this;
  }

  getChanges(): ChangeSet {
    return {
      project: this.project,
      calculations: convertToChanges(this.calculations),
      notes: convertToChanges(this.notes),
      points: convertToChanges(this.points),
      datasets: convertToChanges(this.datasets),
      deletions: convertToChanges(this.deletions),
      records: mapCollections<CollectionChanges>((name) =>
        convertToChanges(this.records.get(name)),
      ),
    };
  }

  /** The entry of a calculation that these changes write, without listing the others. */
  findChangedEntry(calculationId: string): DependencyEntry | undefined {
    return this.entries.get(calculationId) ?? undefined;
  }

  getProject: ProjectReader['getProject'] = async (projectId) => {
    const project = await this.base.getProject(projectId);
    return project && this.project ? { ...project, ...this.project } : project;
  };

  getPoints: ProjectReader['getPoints'] = async (projectId) => {
    const basePoints = await this.base.getPoints(projectId);
    const listAll = (): readonly SurveyPoint[] =>
      (this.allPoints ??= basePoints.listUpdated(this.points));
    const findById = (id = ''): SurveyPoint | undefined =>
      this.points.has(id) ? (this.points.get(id) ?? undefined) : basePoints.findById(id);
    const findByName = (name: string): SurveyPoint | undefined =>
      [this.pointIdsByName.get(getNameKey(name)), basePoints.findByName(name)?.id]
        .map(findById)
        .find((point) => point && getNameKey(point.name) === getNameKey(name));
    return {
      // Built on demand: most steps of an update only look points up.
      get all(): readonly SurveyPoint[] {
        return listAll();
      },
      findById,
      findByName,
      listUpdated: (updates) => basePoints.listUpdated(new Map([...this.points, ...updates])),
    };
  };

  listCalculations: ProjectReader['listCalculations'] = async (projectId) => [
    ...applyUpdates<CalculationSummary>(
      await this.base.listCalculations(projectId),
      this.calculations,
    ),
  ];

  getCalculation: ProjectReader['getCalculation'] = async (id) =>
    this.calculations.has(id) ? (this.calculations.get(id) ?? null) : this.base.getCalculation(id);

  listDependencies: ProjectReader['listDependencies'] = async (projectId) =>
    applyUpdates(await this.base.listDependencies(projectId), this.entries);

  listDatasets: ProjectReader['listDatasets'] = async (projectId) => [
    ...applyUpdates<DatasetSummary>(await this.base.listDatasets(projectId), this.datasets),
  ];

  getDataset: ProjectReader['getDataset'] = async (id) =>
    this.datasets.has(id) ? (this.datasets.get(id) ?? null) : this.base.getDataset(id);

  listNotes: ProjectReader['listNotes'] = async (projectId) => [
    ...applyUpdates(await this.base.listNotes(projectId), this.notes),
  ];

  listDeletions: ProjectReader['listDeletions'] = async (projectId) => [
    ...applyUpdates<DeletionSummary>(await this.base.listDeletions(projectId), this.deletions),
  ];

  getDeletion: ProjectReader['getDeletion'] = async (id) =>
    this.deletions.has(id) ? (this.deletions.get(id) ?? null) : this.base.getDeletion(id);

  listRecords = async <Name extends CollectionName>(
    projectId: string,
    name: Name,
  ): Promise<readonly CollectionItem<Name>[]> => {
    const items =
      this.recordLists.get(name) ??
      applyUpdates<CollectionItem>(
        await this.base.listRecords(projectId, name),
        this.records.get(name) ?? new Map(),
      );
    this.recordLists.set(name, items);
    return items as readonly CollectionItem<Name>[];
  };
}
