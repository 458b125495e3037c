import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CorruptDatabaseNotice } from '@/features/shell/CorruptDatabaseNotice';
import type { ProjectSummary } from '@/model/project';
import { Column } from '@/ui/layout';

import { InstallNotice } from './InstallNotice';
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice';

/** Every threat to the stored projects. It has no height while there is none. */
export function StorageNotices({
  projects,
}: {
  projects: readonly ProjectSummary[];
}): ReactElement {
  return (
    <Column>
      {/* Gives the first notice, if any, a gap above it. */}
      <View />
      <CorruptDatabaseNotice />
      <UnreadableRecordsNotice />
      <InstallNotice projectIds={projects.map(({ id }) => id)} />
    </Column>
  );
}
