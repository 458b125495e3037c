import type { JobOptions } from '@/core/job';
import type { Label } from '@/core/message';
import type { Outcome } from '@/core/outcome';
import type { ChangeSet } from '@/model/changeSet';
import type { DependencyEntry } from '@/model/dependency';

import type { ProjectReader } from '../projectReader';
import type { Dependencies } from './readDependencies';

/** A kind of derived value that the dependency index tracks. */
export interface Derivation {
  /** An unchanged entry must keep its identity. */
  listEntries(reader: ProjectReader, projectId: string): Promise<readonly DependencyEntry[]>;
  /** How a review names the entry, and the project route at which the user can correct it. */
  describeEntry(reader: ProjectReader, projectId: string, id: string): Promise<EntryDescription>;
  /** Whether the result fails a check, for a kind that stores no report. */
  hasFailedCheck?(reader: ProjectReader, projectId: string, id: string): Promise<boolean>;
  /** Brings the entry up to date with its sources. The update then moves the points that follow it. */
  planRefresh(
    reader: ProjectReader,
    projectId: string,
    id: string,
    options: JobOptions,
    readCurrentDependencies: () => Promise<Dependencies>,
  ): Promise<Outcome<ChangeSet>>;
}

export interface EntryDescription {
  title: Label;
  path: string;
  /** See `CalculatorDefinition.outputKind`. */
  locatesMarks: boolean;
}
