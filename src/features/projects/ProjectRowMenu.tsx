import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { useBackup } from '@/features/backup/useBackup';
import { listProjectCounts } from '@/features/currentProject/projectCounts';
import { ProjectNameSheet } from '@/features/currentProject/ProjectNameSheet';
import { useStore } from '@/features/data';
import type { ProjectSummary } from '@/model/project';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { MenuButton } from '@/ui/MenuSheet';

import { useProjectDeletion } from './useProjectDeletion';

export function ProjectRowMenu({ project }: { project: ProjectSummary }): ReactElement {
  const store = useStore();
  const { backUpProjects, sheet: backupSheet } = useBackup();
  const deleteProject = useProjectDeletion();
  const [openSheet, setOpenSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const [calculations, notes, points] = listProjectCounts(project);
  return (
    <>
      <MenuButton
        label={t('Actions for {name}', { name: project.name })}
        title={project.name}
        items={[
          { label: t('Back up'), icon: Archive, onPress: () => backUpProjects([project.id]) },
          { label: t('Rename'), icon: Pencil, onPress: () => setOpenSheet('rename') },
          {
            label: t('Delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {backupSheet}
      {openSheet === 'rename' && (
        <ProjectNameSheet
          title={t('Rename project')}
          submitLabel={t('Rename')}
          initialName={project.name}
          saveName={(name) => store.write(project.id, { project: { name } })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('Delete {name}?', { name: project.name })}
          message={t(
            'This also deletes its {calculations}, {notes} and {points}. It cannot be undone.',
            { calculations, notes, points },
          )}
          confirmLabel={t('Delete project')}
          isDestructive
          onConfirm={() => void deleteProject(project.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
