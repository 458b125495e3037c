import { router, useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { msg, t } from '@/core/message';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { MissingFilesRow } from '@/features/backup/MissingFilesRow';
import { UnreadableRecordsNotice } from '@/features/backup/UnreadableRecordsNotice';
import { CalculationsTab, NewCalculationButton } from '@/features/calculations/CalculationsTab';
import { QuickCalculationScreen } from '@/features/calculations/quick/QuickCalculationScreen';
import { useCurrentProject, useIsQuickProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useProjectView, useViewRecorder } from '@/features/map/useProjectView';
import { MapPane } from '@/features/mapTab/MapPane';
import { SelectionActions } from '@/features/mapTab/SelectionActions';
import { useMapSelection } from '@/features/mapTab/useMapSelection';
import { NotesActions, NotesTab } from '@/features/notes/NotesTab';
import { PointSelectionActions } from '@/features/points/PointSelectionActions';
import { PointsActions, PointsTab } from '@/features/points/PointsTab';
import { useSelectionStore } from '@/features/points/selection';
import { LENGTH_UNIT_SYMBOLS } from '@/quantities/units';
import { Button, HeaderButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Row } from '@/ui/layout';
import { ParentRouteContext, Screen } from '@/ui/Screen';
import {
  CONTENT_COLUMN_STYLE,
  createStyleHook,
  LIST_PANE_WIDTH,
  MAX_CONTENT_WIDTH,
  SPACING,
  useIsWideLayout,
} from '@/ui/theme';

import { ProjectMenu } from './ProjectMenu';

const TABS = [
  { value: 'calculations', label: msg('Calculations'), Content: CalculationsTab, Actions: null },
  { value: 'notes', label: msg('Notes'), Content: NotesTab, Actions: NotesActions },
  { value: 'points', label: msg('Points'), Content: PointsTab, Actions: PointsActions },
  { value: 'map', label: msg('Map'), Content: null, Actions: null },
];

const MAX_PHONE_WIDTH = 480;
/** In a narrower window the four tabs need the screen margin. */
const MIN_WIDTH_FOR_MARGIN = 350;

/** Measure, Stake out and New are on every tab, under the tab's own actions. */
function ProjectActions({ tab }: { tab: (typeof TABS)[number] }): ReactElement {
  const styles = useStyles();
  const { id: projectId, capture } = useCurrentProject();
  const measurePath = capture.instrument === 'totalStation' ? 'total-station' : 'capture';
  const hasOneRow = useWindowDimensions().width >= MAX_CONTENT_WIDTH;
  const { selection } = useSelectionStore();
  if (selection && tab.value === 'points') return <PointSelectionActions selection={selection} />;
  return (
    <>
      {tab.Actions && (
        <Row style={hasOneRow ? styles.inlineTabActions : styles.tabActions}>
          <tab.Actions />
        </Row>
      )}
      <Button
        label={t('Measure')}
        variant={tab.value === 'points' || tab.value === 'map' ? 'primary' : 'secondary'}
        isExpanded
        onPress={() => router.navigate(getProjectRoute(projectId, measurePath))}
      />
      <Button
        label={t('Stake out')}
        isExpanded
        onPress={() => router.navigate(getProjectRoute(projectId, 'stakeout'))}
      />
      <NewCalculationButton isPrimary={tab.value === 'calculations'} />
    </>
  );
}

function ProjectTabsScreen(): ReactElement {
  const project = useCurrentProject();
  const parameters = useLocalSearchParams<{ tab?: string }>();
  const [{ tab: lastTab }] = useProjectView();
  const tab = TABS.find(({ value }) => value === (parameters.tab ?? lastTab)) ?? TABS[0];
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  // A phone on its side has no height to spare for a row of tabs.
  const hasHeaderTabs = width > 1.5 * height && height < MAX_PHONE_WIDTH;
  const isWide = useIsWideLayout() && !hasHeaderTabs;

  const hasMap = isWide || !tab.Content;
  const mapSelection = useMapSelection();
  const recordView = useViewRecorder();
  const isTabRecorded = tab.value === (lastTab ?? TABS[0].value);
  useEffect(() => {
    if (!isTabRecorded) recordView({ tab: tab.value });
  }, [isTabRecorded, tab, recordView]);
  const systemName = getSystemName(project.georeference.system);
  const tabChoice = (
    <Choice
      role="tab"
      label={t('Project contents')}
      options={TABS}
      value={tab.value}
      onChange={(value) => {
        mapSelection.setPicks([]);
        router.setParams({ tab: value });
      }}
    />
  );
  return (
    <ParentRouteContext value="/">
      <Screen
        title={project.name}
        subtitle={`${systemName} · ${LENGTH_UNIT_SYMBOLS[project.units.lengthUnit]}`}
        headerActions={
          <>
            {hasHeaderTabs && tabChoice}
            <HeaderButton
              icon={ShieldCheck}
              label={width > MAX_PHONE_WIDTH ? t('Check job') : t('Check')}
              accessibilityLabel={t('Check job')}
              onPress={() => router.navigate(getProjectRoute(project.id, 'check'))}
            />
            <ProjectMenu />
          </>
        }
        actions={
          hasMap && mapSelection.picks.length > 0 ? (
            <SelectionActions selection={mapSelection} />
          ) : (
            <ProjectActions tab={tab} />
          )
        }
        isFullBleed
      >
        <View
          style={[
            !hasHeaderTabs && styles.tabs,
            isWide && styles.wideTabs,
            width < MIN_WIDTH_FOR_MARGIN && styles.narrowTabs,
          ]}
        >
          {!hasHeaderTabs && tabChoice}
          <UnreadableRecordsNotice projectId={project.id} />
          <MissingFilesRow />
        </View>
        <View style={[styles.panes, hasMap && styles.mapPanes]}>
          {tab.Content && (
            <View style={isWide ? styles.listPane : styles.pane}>
              <tab.Content />
            </View>
          )}
          {hasMap && (
            <View style={styles.pane}>
              <MapPane
                selection={mapSelection}
                isPanelBeside={(isWide || hasHeaderTabs) && !tab.Content}
              />
            </View>
          )}
        </View>
      </Screen>
    </ParentRouteContext>
  );
}

export function ProjectScreen(): ReactElement {
  return useIsQuickProject() ? <QuickCalculationScreen /> : <ProjectTabsScreen />;
}

const useStyles = createStyleHook((colors) => ({
  tabs: {
    ...CONTENT_COLUMN_STYLE,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  wideTabs: { alignSelf: 'flex-start', maxWidth: LIST_PANE_WIDTH },
  narrowTabs: { paddingHorizontal: SPACING.sm },
  tabActions: { width: '100%' },
  inlineTabActions: { flexGrow: 2 },
  panes: { flex: 1, flexDirection: 'row' },
  mapPanes: { borderTopWidth: 1, borderColor: colors.rule },
  pane: { flex: 1 },
  listPane: {
    width: LIST_PANE_WIDTH,
    paddingTop: SPACING.sm,
    borderRightWidth: 1,
    borderColor: colors.rule,
  },
}));
