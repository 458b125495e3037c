import type { Store } from '@/storage/store';

/** What a command can read: the store, or a `PendingProject`. */
export type ProjectReader = Pick<
  Store,
  | 'getProject'
  | 'getPoints'
  | 'listCalculations'
  | 'getCalculation'
  | 'listDependencies'
  | 'listDatasets'
  | 'getDataset'
  | 'listRecords'
  | 'listNotes'
  | 'listDeletions'
  | 'getDeletion'
>;
