import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Globe from 'lucide-react-native/icons/globe';
import Import from 'lucide-react-native/icons/import';
import Ruler from 'lucide-react-native/icons/ruler';
import Share from 'lucide-react-native/icons/share';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { useBackup } from '@/features/backup/useBackup';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { MenuButton } from '@/ui/MenuSheet';

export function ProjectMenu(): ReactElement {
  const project = useCurrentProject();
  const { backUpProjects, sheet: backupSheet } = useBackup();
  const openRoute = (path: ProjectPath): void => router.navigate(getProjectRoute(project.id, path));
  return (
    <>
      <MenuButton
        label={t('Project menu')}
        title={project.name}
        items={[
          {
            label: t('Import'),
            detail: t('Points, drawings, raw files, or another crew’s work'),
            icon: Import,
            onPress: () => openRoute('import'),
          },
          {
            label: t('Export'),
            detail: t('Plan sheet, report, and CAD, GIS or instrument files'),
            icon: Share,
            onPress: () => openRoute('export'),
          },
          {
            label: t('Coordinate system'),
            detail: getSystemName(project.georeference.system),
            icon: Globe,
            onPress: () => openRoute('coordinate-system'),
          },
          { label: t('Units and tolerances'), icon: Ruler, onPress: () => openRoute('settings') },
          { label: t('Codes'), icon: Tags, onPress: () => openRoute('codes') },
          {
            label: t('Recently deleted'),
            icon: ArchiveRestore,
            onPress: () => openRoute('deleted'),
          },
          { label: t('Back up'), icon: Archive, onPress: () => backUpProjects([project.id]) },
        ]}
      />
      {backupSheet}
    </>
  );
}
