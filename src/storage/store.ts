import type { JobOptions } from '@/core/job';
import type { Calculation, CalculationSummary } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import { COLLECTION_NAMES, type CollectionItem, type CollectionName } from '@/model/collections';
import type { Dataset, DatasetSummary } from '@/model/dataset';
import { type LineDirectory, type LinePage } from '@/model/datasets/linePages';
import { type Deletion, type DeletionSummary } from '@/model/deletion';
import type { DependencyEntry } from '@/model/dependency';
import type { Geometry } from '@/model/geometry';
import type { Note } from '@/model/note';
import type { PointList } from '@/model/pointList';
import type { Project, ProjectSummary } from '@/model/project';
import type { ProjectContents } from '@/model/projectContents';
import type { ProjectView } from '@/model/projectView';
import type { Settings } from '@/model/settings';

/** A function runs inside the write queue, so what it reads cannot change before the commit. */
export type ChangeSource = ChangeSet | (() => ChangeSet | Promise<ChangeSet>);

export const PROJECT_SUBJECTS = [
  'project',
  'calculations',
  'notes',
  'points',
  'datasets',
  'dependencies',
  'deletions',
  ...COLLECTION_NAMES,
] as const;

export type RecordSubject =
  'calculation' | 'geometry' | 'dataset' | 'lineDirectory' | 'linePage' | 'deletion';

/** Identifies the result of one read method: its subject, then its argument. */
export type ReadKey =
  | readonly ['settings' | 'projects' | 'unreadableRecords']
  | readonly [(typeof PROJECT_SUBJECTS)[number], projectId: string]
  | readonly [RecordSubject, recordId: string];

interface WriteOptions extends JobOptions {
  /** For a conversion that the user did not ask for. */
  keepsUpdatedAt?: boolean;
}

export type ChangeListener = (changedKeys: readonly ReadKey[]) => void | Promise<void>;

/** A stored record that fails validation. It stays in the database unchanged. */
export interface UnreadableRecord {
  subject:
    'settings' | 'project' | 'calculation' | 'result' | 'note' | 'points' | 'dataset' | 'deletion';
  id: string;
  /** Empty for the settings. */
  projectId: string;
  reason: 'damaged' | 'newerVersion';
}

/** All of the user's data, as plain immutable objects. A write resolves only once it is durable. */
export interface Store {
  getSettings(): Promise<Settings>;
  updateSettings(update: (settings: Settings) => Settings): Promise<void>;

  /** Projects, calculations and notes are listed with the most recently updated first. */
  listProjects(): Promise<ProjectSummary[]>;
  getProject(projectId: string): Promise<ProjectSummary | null>;
  addProject(project: Project): Promise<void>;
  /** Also deletes every record of the project. */
  deleteProject(projectId: string): Promise<void>;

  listCalculations(projectId: string): Promise<CalculationSummary[]>;
  /** Rejects with `UnreadableRecordError`, as does `getDataset`. Lists omit such records. */
  getCalculation(calculationId: string): Promise<Calculation | null>;
  /** One entry for each calculation that has a result, in no particular order. */
  listDependencies(projectId: string): Promise<readonly DependencyEntry[]>;
  /** Most recent first. */
  listDeletions(projectId: string): Promise<DeletionSummary[]>;
  getDeletion(deletionId: string): Promise<Deletion | null>;
  /** The geometry of a calculation's result, read without its draft or report. */
  getGeometry(calculationId: string): Promise<Geometry | null>;
  listNotes(projectId: string): Promise<Note[]>;
  getPoints(projectId: string): Promise<PointList>;
  listDatasets(projectId: string): Promise<DatasetSummary[]>;
  getDataset(datasetId: string): Promise<Dataset | null>;
  /** What a dataset draws, in pages that can be read without the dataset. */
  getLineDirectory(datasetId: string): Promise<LineDirectory | null>;
  getLinePage(datasetId: string, pageIndex: number): Promise<LinePage | null>;
  /** In order of creation. */
  listRecords<Name extends CollectionName>(
    projectId: string,
    name: Name,
  ): Promise<readonly CollectionItem<Name>[]>;

  /**
   * Applies the changes atomically, updates the project's `updatedAt` and returns the inverse
   * changes, which undo the write. Rejects, and changes nothing, if two points would share a name.
   * A large write reports progress and can be cancelled through `options`.
   */
  write(projectId: string, changes: ChangeSource, options?: WriteOptions): Promise<ChangeSet>;

  /** Reads every readable record of a project with no write in between. */
  getProjectContents(projectId: string, options?: JobOptions): Promise<ProjectContents>;
  /** Adds all of the projects, with their times unchanged, or none. Never replaces a record. */
  addProjectContents(projects: readonly ProjectContents[], options?: JobOptions): Promise<void>;
  /** Sets `lastBackupAt` and leaves `updatedAt` unchanged. */
  recordBackup(projectIds: readonly string[], time: number): Promise<void>;

  /** Changes how a project is shown. It leaves `updatedAt` unchanged and has no inverse. */
  updateView(projectId: string, update: (view: ProjectView) => Partial<ProjectView>): Promise<void>;

  /** The unreadable records that reads have found since the store was opened. */
  listUnreadableRecords(): Promise<UnreadableRecord[]>;
  /** A write resolves after its listeners have settled. Returns the function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
}
