import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useUnreadableRecords } from '@/features/data';
import type { UnreadableRecord } from '@/storage/store';
import { Notice } from '@/ui/Notice';

function describeSubject(subject: UnreadableRecord['subject'], recordCount: number): string {
  if (subject === 'settings') return t('the settings');
  if (subject === 'points') return t('some points');
  if (subject === 'dataset') return t('a surface, alignment or linework');
  return t(
    '{subject, select, project {{recordCount, plural, one {# project} other {# projects}}} note {{recordCount, plural, one {# note} other {# notes}}} result {{recordCount, plural, one {# result} other {# results}}} other {{recordCount, plural, one {# calculation} other {# calculations}}}}',
    { subject, recordCount },
  );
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
    ? t('A newer version of the app saved this data. Update the app to see it.')
    : t('This data is damaged. Restore a backup to get it back.');
  return (
    <Notice
      status="warning"
      title={t('Could not read {subjects}', { subjects: subjects.join(', ') })}
      message={t('{remedy} Nothing has been erased.', { remedy })}
    />
  );
}
