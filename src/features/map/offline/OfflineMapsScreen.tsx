import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import { getTileHost } from '@/domain/tiles/tileSource';
import { useSettings, useStore } from '@/features/data';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { LayerOptions } from '../baseMap/LayerOptions';
import { useIsConnected } from '../baseMap/useIsConnected';
import { AreaSheet } from './AreaSheet';
import { loadProjectArea, type NamedBox } from './loadProjectArea';
import { PendingDownload } from './PendingDownload';
import { RegionRow } from './RegionRow';
import { TileSourceSheet } from './TileSourceSheet';
import { useAreaDownload } from './useAreaDownload';

/** With the `projectId` parameter it opens on the area around that project. */
export function OfflineMapsScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const store = useStore();
  const { regions, pendingArea, customSource } = useSettings().map;
  const { state, startDownload, cancelDownload, removeArea } = useAreaDownload();
  const offlineReason = useIsConnected() === false ? t('Connect to the internet first.') : null;
  const [areaSheet, setAreaSheet] = useState<{ site: NamedBox | null } | null>(null);
  const [isEditingSource, setIsEditingSource] = useState(false);

  useEffect(() => {
    if (!projectId) return;
    void loadProjectArea(store, projectId)
      .catch(() => null)
      .then((site) => setAreaSheet({ site }));
  }, [store, projectId]);

  let actions = (
    <Button
      label={t('Choose an area')}
      icon={Download}
      variant="primary"
      isExpanded
      onPress={() => setAreaSheet({ site: null })}
    />
  );
  if (state.status === 'running') {
    actions = <Button label={t('Cancel')} isExpanded onPress={cancelDownload} />;
  } else if (pendingArea) {
    actions = (
      <>
        <Button label={t('Discard')} variant="danger" onPress={() => removeArea(pendingArea)} />
        <Button
          label={t('Resume')}
          variant="primary"
          isExpanded
          disabledReason={state.error?.code === 'sizeLimit' ? state.error.message : offlineReason}
          onPress={() => startDownload(pendingArea)}
        />
      </>
    );
  }

  return (
    <Screen title={t('Offline maps')} actions={actions}>
      {pendingArea && <PendingDownload area={pendingArea} state={state} />}
      <Section title={t('Downloaded areas')}>
        {regions.length === 0 ? (
          <Text color="mutedText">
            {t(
              'None yet. Download the area around a site before you leave, and its streets show with no signal. Your points and the grid always show.',
            )}
          </Text>
        ) : (
          <View>
            {regions.map((region) => (
              <RegionRow
                key={region.id}
                region={region}
                onShow={() => setAreaSheet({ site: region })}
                onDelete={() => removeArea(region)}
              />
            ))}
          </View>
        )}
      </Section>
      <Section title={t('Map source')}>
        <LayerOptions />
        <ListRow
          title={t('Tile address')}
          detail={
            customSource ? getTileHost(customSource.url) : t('Use your own imagery or tile server')
          }
          icon={Link}
          onPress={() => setIsEditingSource(true)}
        />
      </Section>
      {areaSheet && (
        <AreaSheet
          initialSite={areaSheet.site}
          disabledReason={
            pendingArea
              ? t('Finish or discard {name} first.', { name: pendingArea.name })
              : offlineReason
          }
          onDownload={(area) => {
            setAreaSheet(null);
            startDownload(area);
          }}
          onClose={() => setAreaSheet(null)}
        />
      )}
      {isEditingSource && <TileSourceSheet onClose={() => setIsEditingSource(false)} />}
    </Screen>
  );
}
