import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import { useProject, useProjects } from '@/features/data';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { type ProjectSummary, QUICK_PROJECT_ID } from '@/model/project';
import { formatDateTime } from '@/quantities/formatText';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { Badge } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { CrewRow } from './CrewRow';
import { openMerge } from './pendingMerge';
import { RestoreNotice } from './RestoreNotice';
import { RestoreSheet } from './RestoreSheet';
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice';
import { useBackup } from './useBackup';
import { useRestore } from './useRestore';

function BackupBadge({ project }: { project: ProjectSummary }): ReactElement {
  const { lastBackupAt, updatedAt } = project;
  if (lastBackupAt === null) return <Badge status="warning" label={t('Never backed up')} />;
  if (updatedAt > lastBackupAt) return <Badge status="warning" label={t('Changed since backup')} />;
  return <Badge status="success" label={t('Up to date')} />;
}

function BackupRow({
  project,
  onBackUp,
}: {
  project: ProjectSummary;
  onBackUp: () => void;
}): ReactElement {
  const { name, lastBackupAt } = project;
  return (
    <ListRow
      title={name}
      detail={
        lastBackupAt === null
          ? null
          : t('Backed up {dateTime}', { dateTime: formatDateTime(lastBackupAt) })
      }
      accessory={
        <IconButton
          label={t('Back up {name}', { name })}
          icon={Share}
          variant="secondary"
          onPress={onBackUp}
        />
      }
    >
      <Column style={styles.badge}>
        <BackupBadge project={project} />
      </Column>
    </ListRow>
  );
}

export function BackupScreen(): ReactElement {
  const query = useProjects();
  const hasQuickCalculations = Boolean(useProject(QUICK_PROJECT_ID).data?.calculationCount);
  const { backUpProjects, sheet: backupSheet } = useBackup();
  const { state, chooseFile, restoreBackup, cancelRestore } = useRestore();
  const projects = query.data;
  if (!projects) return <QueryFallbackScreen query={query} />;

  const hasProjects = projects.length > 0;
  const allIds = [
    ...projects.map(({ id }) => id),
    ...includeIf(hasQuickCalculations, QUICK_PROJECT_ID),
  ];
  const actions = (
    <>
      <Button
        label={t('Restore')}
        accessibilityLabel={t('Restore from a file')}
        variant={hasProjects ? 'secondary' : 'primary'}
        isExpanded
        onPress={chooseFile}
      />
      {allIds.length > 0 && (
        <Button
          label={t('Back up all')}
          icon={Share}
          variant="primary"
          isExpanded
          onPress={() => backUpProjects(allIds)}
        />
      )}
    </>
  );
  const header = (
    <Column style={styles.header}>
      <RestoreNotice state={state} />
      <UnreadableRecordsNotice />
      {hasProjects && (
        <Text color="mutedText">
          {t(
            'Your projects are only on this device. Back them up, then save or send the file somewhere else.',
          )}
        </Text>
      )}
      <CrewRow />
    </Column>
  );
  return (
    <Screen title={t('Back up and restore')} isFullBleed actions={actions}>
      <List
        // A new key scrolls back to the header, which shows the outcome of a restore.
        key={state.status}
        items={projects}
        getKey={(project) => project.id}
        renderItem={(project) => (
          <BackupRow project={project} onBackUp={() => backUpProjects([project.id])} />
        )}
        header={header}
        empty={
          <EmptyState
            icon={ArchiveRestore}
            title={t('Restore your projects')}
            message={t('Choose a backup file made by this app on any phone or in a browser.')}
          />
        }
      />
      {state.status === 'prepared' && (
        <RestoreSheet
          backup={state.backup}
          onRestore={() => restoreBackup(state.backup)}
          onMerge={(projectId) => openMerge(projectId, state.file)}
          onClose={cancelRestore}
        />
      )}
      {backupSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  badge: { marginTop: SPACING.xs },
});
