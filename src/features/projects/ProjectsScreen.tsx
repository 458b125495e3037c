import { router } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';

import { addProjectWithCodes } from '@/application/codes/addProjectWithCodes';
import { ensureQuickProject } from '@/application/quick/ensureQuickProject';
import { t } from '@/core/message';
import { StorageNotices } from '@/features/backup/StorageNotices';
import { listProjectCounts } from '@/features/currentProject/projectCounts';
import { ProjectNameSheet } from '@/features/currentProject/ProjectNameSheet';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { reportWrite, useProjects, useSettings, useStore } from '@/features/data';
import { usePhotoRecovery } from '@/features/photos/usePhotoRecovery';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { createProject, type ProjectSummary, QUICK_PROJECT_ID } from '@/model/project';
import { formatShortDateTime } from '@/quantities/formatText';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { ProjectRowMenu } from './ProjectRowMenu';

function ProjectRow({ project }: { project: ProjectSummary }): ReactElement {
  const { id, name, updatedAt, lastBackupAt } = project;
  return (
    <ListRow
      title={name}
      icon={Crosshair}
      accessory={<ProjectRowMenu project={project} />}
      onPress={() => router.navigate(getProjectRoute(id))}
    >
      <Text variant="strongLabel" color="accent">
        {listProjectCounts(project).join(' · ')}
      </Text>
      <Text variant="label">
        {t('Updated {dateTime}', { dateTime: formatShortDateTime(updatedAt) })}
      </Text>
      <Text variant="label">
        {lastBackupAt === null
          ? t('Never backed up')
          : t('Backed up {dateTime}', { dateTime: formatShortDateTime(lastBackupAt) })}
      </Text>
    </ListRow>
  );
}

export function ProjectsScreen(): ReactElement {
  usePhotoRecovery();
  const store = useStore();
  const { units } = useSettings();
  const projects = useProjects();
  const [isCreating, setIsCreating] = useState(false);
  if (!projects.data) return <QueryFallbackScreen query={projects} />;

  const openQuickCalculation = async (): Promise<void> => {
    if (await reportWrite(ensureQuickProject(store)))
      router.navigate(getProjectRoute(QUICK_PROJECT_ID));
  };
  return (
    <Screen
      title={t('Projects')}
      isRoot
      isFullBleed
      headerActions={
        <IconButton
          label={t('Settings')}
          icon={Settings}
          onPress={() => router.navigate('/settings')}
        />
      }
      actions={
        <>
          <Button label={t('Quick calculation')} isExpanded onPress={openQuickCalculation} />
          <Button
            label={t('Create project')}
            variant="primary"
            isExpanded
            onPress={() => setIsCreating(true)}
          />
        </>
      }
    >
      <List
        items={projects.data}
        getKey={(project) => project.id}
        renderItem={(project) => <ProjectRow project={project} />}
        header={<StorageNotices projects={projects.data} />}
        empty={
          <EmptyState
            icon={Crosshair}
            title={t('No projects yet')}
            message={t(
              "A project holds one job's points, calculations and notes. Everything stays on this device.",
            )}
          >
            <Button label={t('Open a sample project')} onPress={() => router.navigate('/sample')} />
            <Button
              label={t('Restore a backup')}
              variant="plain"
              onPress={() => router.navigate('/backup')}
            />
          </EmptyState>
        }
      />
      {isCreating && (
        <ProjectNameSheet
          title={t('New project')}
          submitLabel={t('Create')}
          saveName={(name) => addProjectWithCodes(store, createProject(name, units, Date.now()))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
