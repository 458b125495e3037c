import type { ReactElement } from 'react';

import { useUnreadableRecords } from '@/features/data';
import { formatCount } from '@/quantities/formatText';
import type { UnreadableRecord } from '@/storage/store';
import { Notice } from '@/ui/Notice';

function describeSubject(subject: UnreadableRecord['subject'], recordCount: number): string {
  if (subject === 'settings') return 'the settings';
  if (subject === 'points') return 'some points';
  return subject === 'dataset'
    ? 'a surface, alignment or linework'
    : formatCount(recordCount, subject);
}

/** Renders nothing while every record is readable. Without `projectId`, covers all projects. */
export function UnreadableRecordsNotice({
  projectId,
}: {
  projectId?: string;
}): ReactElement | null {
  const { data: allRecords = [] } = useUnreadableRecords();
  const records = allRecords.filter((record) => !projectId || record.projectId === projectId);
  if (records.length === 0) return null;

  const subjects = [...new Set(records.map(({ subject }) => subject))].map((subject) =>
    describeSubject(subject, records.filter((record) => record.subject === subject).length),
  );
  const remedy = records.some(({ reason }) => reason === 'newerVersion')
    ? 'A newer version of the app saved this data. Update the app to see it.'
    : 'This data is damaged. Restore a backup to get it back.';
  return (
    <Notice
      status="warning"
      title={`Could not read ${subjects.join(', ')}`}
      message={`${remedy} Nothing has been erased.`}
    />
  );
}
