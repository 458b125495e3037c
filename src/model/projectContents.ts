import type { Calculation } from './calculation';
import type { Collections } from './collections';
import type { Dataset } from './dataset';
import type { Note } from './note';
import type { SurveyPoint } from './point';
import type { Project } from './project';

/** A project with all of its records. */
export interface ProjectContents {
  project: Project;
  calculations: readonly Calculation[];
  notes: readonly Note[];
  /** In order of creation. */
  points: readonly SurveyPoint[];
  datasets: readonly Dataset[];
  records?: Collections;
}
