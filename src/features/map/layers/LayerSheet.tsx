import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLabel, type Message, msg, t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { reportWrite } from '@/features/data';
import { SNAP_KINDS, type SnapKind } from '@/model/projectView';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { List } from '@/ui/List';
import { OptionRow } from '@/ui/OptionRow';
import { ScrollArea } from '@/ui/ScrollArea';
import { Sheet } from '@/ui/Sheet';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/ui/theme';

import { LayerOptions } from '../baseMap/LayerOptions';
import { SNAP_LABELS } from '../scene/highlight';
import { useProjectView } from '../useProjectView';
import { LayerList, type LayerListProps } from './LayerList';

const TABS = [
  { value: 'layers', label: msg('Layers') },
  { value: 'snaps', label: msg('Snaps') },
  { value: 'baseMap', label: msg('Base map') },
] as const;

const SNAP_DETAILS: Record<SnapKind, Message> = {
  point: msg('A point, a computed station or a symbol'),
  end: msg('An end or corner of a line'),
  middle: msg('Halfway along a side or arc'),
  centre: msg('The centre of a circle or arc'),
  intersection: msg('Where two lines cross'),
  nearest: msg('Anywhere on a line, which selects the line'),
};

function SnapList(): ReactElement {
  const [{ disabledSnaps }, updateView] = useProjectView();
  const toggleSnap = (snap: SnapKind): void =>
    void reportWrite(
      updateView((view) => ({
        disabledSnaps: SNAP_KINDS.filter(
          (kind) => view.disabledSnaps.includes(kind) !== (kind === snap),
        ),
      })),
    );
  return (
    <List
      items={SNAP_KINDS}
      getKey={String}
      renderItem={(snap) => (
        <OptionRow
          title={formatLabel(SNAP_LABELS[snap])}
          detail={formatLabel(SNAP_DETAILS[snap])}
          isChecked={!disabledSnaps.includes(snap)}
          onPress={() => toggleSnap(snap)}
        />
      )}
    />
  );
}

/** The layers, snaps and base map, which every map of the project shares. */
export function LayerSheet(props: LayerListProps): ReactElement {
  const projectId = useCurrentProject().id;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('layers');
  const hasImportedLayers = props.geometry.figures.some(
    ({ dataset, calculationType }) => dataset && calculationType === null,
  );
  return (
    <Sheet title={t('Layers')} isFullBleed onClose={props.onClose}>
      <View style={styles.tabs}>
        <Choice role="tab" label={t('Map options')} options={TABS} value={tab} onChange={setTab} />
        {tab === 'layers' && hasImportedLayers && (
          <Button
            label={t('Imported layers')}
            icon={Layers}
            variant="plain"
            onPress={() => {
              props.onClose();
              router.navigate(getProjectRoute(projectId, 'layers'));
            }}
          />
        )}
      </View>
      {tab === 'layers' && <LayerList {...props} />}
      {tab === 'snaps' && <SnapList />}
      {tab === 'baseMap' && (
        <ScrollArea>
          <LayerOptions />
          <Button
            label={t('Download offline map area')}
            icon={Download}
            onPress={() => {
              props.onClose();
              router.push({ pathname: '/offline-maps', params: { projectId } });
            }}
          />
        </ScrollArea>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ tabs: { ...CONTENT_COLUMN_STYLE, paddingBottom: SPACING.sm } });
