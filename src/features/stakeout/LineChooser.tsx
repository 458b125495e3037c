import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/core/message';
import { countLinesByLayer, searchLines } from '@/domain/stakeout/lineSearch';
import { getLineName } from '@/domain/stakeout/stakeTarget';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import type { Dataset } from '@/model/dataset';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { OptionRow } from '@/ui/OptionRow';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { CONTENT_COLUMN_STYLE, SPACING } from '@/ui/theme';

import { selectTarget } from './stakeParameters';

/** Lists the lines of imported linework. */
export function LineChooser({
  dataset,
}: {
  dataset: Dataset & { kind: 'linework' };
}): ReactElement {
  const { id: projectId } = useCurrentProject();
  const { lines } = dataset.content;
  const [searchText, setSearchText] = useState('');
  const [chosenLayer, setChosenLayer] = useState<string | null>(null);
  const [isChoosingLayer, setIsChoosingLayer] = useState(false);
  const searchKey = useDeferredValue(searchText);
  const lineIndices = useMemo(
    () => searchLines(lines, chosenLayer, searchKey),
    [lines, chosenLayer, searchKey],
  );
  const layers = useMemo(() => countLinesByLayer(lines), [lines]);
  const describeCount = (count: number): string =>
    t('{count, plural, one {# line} other {# lines}}', { count });
  const getLayerLabel = (layer: string | null): string =>
    layer === null ? t('All layers') : layer || t('No layer');

  function renderLine(index: number): ReactElement {
    const { layer, vertices, isClosed } = lines[index];
    const name = getLineName(lines[index], index);
    const parameters = { datasetId: dataset.id, lineIndex: String(index) };
    return (
      <ListRow
        title={name}
        detail={[
          layer,
          t('{vertexCount} vertices', { vertexCount: vertices.length }),
          isClosed && t('closed'),
        ]
          .filter(Boolean)
          .join(' · ')}
        accessory={
          <Button
            label={t('Vertices')}
            accessibilityLabel={t('Vertices of {name}', { name })}
            onPress={() => selectTarget({ ...parameters, vertexIndex: '0' })}
          />
        }
        onPress={() => selectTarget(parameters)}
      />
    );
  }

  const actions = (
    <>
      <Button label={t('Change target')} isExpanded onPress={() => selectTarget({})} />
      <Button
        label={t('Pick on the map')}
        isExpanded
        onPress={() => router.dismissTo(`${getProjectRoute(projectId)}?tab=map`)}
      />
    </>
  );
  return (
    <Screen title={t('Stake out')} subtitle={dataset.name} actions={actions} isFullBleed>
      <Column gap="sm" style={styles.filters}>
        <TextField
          label={t('Search by name, layer or line number')}
          hint={describeCount(lineIndices.length)}
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
        {layers.length > 1 && (
          <Button
            label={getLayerLabel(chosenLayer)}
            icon={Layers}
            onPress={() => setIsChoosingLayer(true)}
          />
        )}
      </Column>
      <List items={lineIndices} getKey={String} renderItem={renderLine} />
      {isChoosingLayer && (
        <Sheet title={t('Layer')} isFullBleed onClose={() => setIsChoosingLayer(false)}>
          <List<[string | null, number]>
            items={[[null, lines.length], ...layers]}
            getKey={([layer]) => JSON.stringify(layer)}
            renderItem={([layer, count]) => (
              <OptionRow
                title={getLayerLabel(layer)}
                detail={describeCount(count)}
                isChecked={layer === chosenLayer}
                onPress={() => {
                  setChosenLayer(layer);
                  setIsChoosingLayer(false);
                }}
              />
            )}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { ...CONTENT_COLUMN_STYLE, paddingVertical: SPACING.sm },
});
