import type { Calculation } from './calculation';
import type { Dataset } from './dataset';
import type { Note } from './note';
import type { SurveyPoint } from './point';
import type { Project } from './project';

export interface RecordChanges<Item> {
  /** Creates each record, or replaces the record with the same `id`. */
  put?: readonly Item[];
  removeIds?: readonly string[];
}

/** One atomic change to one project. */
export interface ChangeSet {
  project?: Partial<Omit<Project, 'id' | 'createdAt' | 'updatedAt'>>;
  calculations?: RecordChanges<Calculation>;
  notes?: RecordChanges<Note>;
  points?: RecordChanges<SurveyPoint>;
  datasets?: RecordChanges<Dataset>;
}
