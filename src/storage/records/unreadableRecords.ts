import type { RecordTable } from '../database/schema';
import type { UnreadableRecord } from '../store';

const SUBJECTS: Record<RecordTable, UnreadableRecord['subject']> = {
  settings: 'settings',
  projects: 'project',
  calculations: 'calculation',
  drafts: 'calculation',
  point_sets: 'calculation',
  results: 'result',
  notes: 'note',
  point_pages: 'points',
  datasets: 'dataset',
  dataset_payloads: 'dataset',
  geometries: 'result',
  line_directories: 'dataset',
  line_pages: 'dataset',
  record_pages: 'points',
  dependencies: 'result',
  deletions: 'deletion',
  deleted_records: 'deletion',
};

/** The unreadable rows found so far, each listed once. */
export class UnreadableRecords {
  private readonly recordsByKey = new Map<string, UnreadableRecord>();

  constructor(private readonly onChange: () => void) {}

  listRecords(): UnreadableRecord[] {
    return [...this.recordsByKey.values()];
  }

  addRecord(table: RecordTable, details: Omit<UnreadableRecord, 'subject'>): UnreadableRecord {
    const key = `${table}/${details.id}`;
    const record = { subject: SUBJECTS[table], ...details };
    if (!this.recordsByKey.has(key)) {
      this.recordsByKey.set(key, record);
      this.onChange();
    }
    return record;
  }

  removeRecord(table: RecordTable, id: string): void {
    if (this.recordsByKey.delete(`${table}/${id}`)) this.onChange();
  }
}
