import { router } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';

import { UnreadableRecordsNotice } from '@/features/backup/UnreadableRecordsNotice';
import { listProjectCounts } from '@/features/currentProject/projectCounts';
import { ProjectNameSheet } from '@/features/currentProject/ProjectNameSheet';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useProjects, useSettings, useStore } from '@/features/data';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { createProject, type ProjectSummary } from '@/model/project';
import { formatDateTime } from '@/quantities/formatText';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { ProjectMenu } from './ProjectMenu';

function ProjectRow({ project }: { project: ProjectSummary }): ReactElement {
  const { id, name, updatedAt, lastBackupAt } = project;
  return (
    <ListRow
      title={name}
      icon={Crosshair}
      accessory={<ProjectMenu project={project} label={`Actions for ${name}`} />}
      onPress={() => router.navigate(getProjectRoute(id))}
    >
      <Text variant="strongLabel" color="accent">
        {listProjectCounts(project).join(' · ')}
      </Text>
      <Text variant="label">{`Updated ${formatDateTime(updatedAt)}`}</Text>
      <Text variant="label">
        {lastBackupAt === null ? 'Never backed up' : `Backed up ${formatDateTime(lastBackupAt)}`}
      </Text>
    </ListRow>
  );
}

export function ProjectsScreen(): ReactElement {
  const store = useStore();
  const { units } = useSettings();
  const projects = useProjects();
  const [isCreating, setIsCreating] = useState(false);
  if (!projects.data) return <QueryFallbackScreen query={projects} />;
  return (
    <Screen
      title="Projects"
      isRoot
      isFullBleed
      headerActions={
        <IconButton label="Settings" icon={Settings} onPress={() => router.navigate('/settings')} />
      }
      actions={
        <Button
          label="Create project"
          icon={Plus}
          variant="primary"
          isExpanded
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <List
        items={projects.data}
        getKey={(project) => project.id}
        renderItem={(project) => <ProjectRow project={project} />}
        header={<UnreadableRecordsNotice />}
        empty={
          <EmptyState
            icon={Crosshair}
            title="No projects yet"
            message="A project holds one job's points, calculations and notes. Everything stays on this device."
          >
            <Button label="Open a sample project" onPress={() => router.navigate('/sample')} />
            <Button
              label="Restore a backup"
              variant="plain"
              onPress={() => router.navigate('/backup')}
            />
          </EmptyState>
        }
      />
      {isCreating && (
        <ProjectNameSheet
          title="New project"
          submitLabel="Create"
          saveName={(name) => store.addProject(createProject(name, units, Date.now()))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
