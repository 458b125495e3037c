import { router, useLocalSearchParams } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Globe from 'lucide-react-native/icons/globe';
import Import from 'lucide-react-native/icons/import';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Ruler from 'lucide-react-native/icons/ruler';
import Share from 'lucide-react-native/icons/share';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { msg, t } from '@/core/message';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { UnreadableRecordsNotice } from '@/features/backup/UnreadableRecordsNotice';
import { CalculationsActions, CalculationsTab } from '@/features/calculations/CalculationsTab';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { useDatasets } from '@/features/data';
import { NotesActions, NotesTab } from '@/features/notes/NotesTab';
import { PointsActions, PointsTab } from '@/features/points/PointsTab';
import { LENGTH_UNIT_SYMBOLS } from '@/quantities/units';
import { IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { ParentRouteContext, Screen } from '@/ui/Screen';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/ui/theme';

import { ProjectMenu } from './ProjectMenu';

const TABS = [
  {
    value: 'calculations',
    label: msg('Calculations'),
    Content: CalculationsTab,
    Actions: CalculationsActions,
  },
  { value: 'notes', label: msg('Notes'), Content: NotesTab, Actions: NotesActions },
  { value: 'points', label: msg('Points'), Content: PointsTab, Actions: PointsActions },
];

export function ProjectScreen(): ReactElement {
  const project = useCurrentProject();
  const parameters = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find(({ value }) => value === parameters.tab) ?? TABS[0];
  const systemName = getSystemName(project.georeference.system);
  const hasImportedLayers = useDatasets(project.id).data?.some(
    ({ calculationId }) => !calculationId,
  );
  const openRoute = (path: ProjectPath): void => router.navigate(getProjectRoute(project.id, path));
  const headerActions = (
    <>
      <IconButton label={t('Plan')} icon={MapIcon} onPress={() => openRoute('plan')} />
      <ProjectMenu
        project={project}
        label={t('Project menu')}
        items={[
          { label: t('Stake out'), icon: Navigation, onPress: () => openRoute('stakeout') },
          { label: t('Import'), icon: Import, onPress: () => openRoute('import') },
          {
            label: t('Export'),
            detail: t('CAD, GIS and instrument files, and the project report'),
            icon: Share,
            onPress: () => openRoute('export'),
          },
          ...(hasImportedLayers
            ? [{ label: t('Imported layers'), icon: Layers, onPress: () => openRoute('layers') }]
            : []),
          { label: t('Codes'), icon: Tags, onPress: () => openRoute('codes') },
          {
            label: t('Coordinate system'),
            detail: systemName,
            icon: Globe,
            onPress: () => openRoute('coordinate-system'),
          },
          { label: t('Units and tolerances'), icon: Ruler, onPress: () => openRoute('settings') },
          {
            label: t('Recently deleted'),
            icon: ArchiveRestore,
            onPress: () => openRoute('deleted'),
          },
          {
            label: t('Convert coordinates'),
            icon: ArrowLeftRight,
            onPress: () => openRoute('converter'),
          },
        ]}
        onDelete={() => router.dismissTo('/')}
      />
    </>
  );
  return (
    <ParentRouteContext value="/">
      <Screen
        title={project.name}
        subtitle={`${systemName} · ${LENGTH_UNIT_SYMBOLS[project.units.lengthUnit]}`}
        headerActions={headerActions}
        actions={<tab.Actions />}
        isFullBleed
      >
        <View style={styles.tabs}>
          <Choice
            role="tab"
            label={t('Project contents')}
            options={TABS}
            value={tab.value}
            onChange={(value) => router.setParams({ tab: value })}
          />
          <UnreadableRecordsNotice projectId={project.id} />
        </View>
        <tab.Content />
      </Screen>
    </ParentRouteContext>
  );
}

const styles = StyleSheet.create({
  tabs: {
    ...CONTENT_COLUMN_STYLE,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
