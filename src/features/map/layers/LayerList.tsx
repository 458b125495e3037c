import Scan from 'lucide-react-native/icons/scan';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { formatLabel, t } from '@/core/message';
import { CodeSwatch } from '@/features/codes/CodeSwatch';
import { reportWrite } from '@/features/data';
import { describeFigureKind } from '@/features/datasets/datasetKinds';
import type { FigureSummary } from '@/model/figure';
import type { Bounds } from '@/model/geometry';
import { getLayerId, type Layer, type LayerStyle } from '@/model/layer';
import { getNameSortKey } from '@/model/pointNames';
import { overrideLayers } from '@/model/projectView';
import { Button, IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/List';
import { OptionRow } from '@/ui/OptionRow';
import { SearchField } from '@/ui/SearchField';
import { SPACING, TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { BUILT_IN_LAYER_NAMES, BUILT_IN_LAYERS, listVisibleNames } from '../scene/mapScene';
import { useProjectView } from '../useProjectView';
import { getSwatchStyle, LayerStyleSheet } from './LayerStyleSheet';

export interface LayerListProps {
  geometry: ProjectGeometry;
  pointBounds: Bounds | null;
  onZoom: (bounds: Bounds) => void;
  onClose: () => void;
}

interface LayerEntry {
  id: string;
  name: string;
  detail?: string;
  isVisible: boolean;
  bounds: Bounds | null;
  /** Set when the layer has a colour and a line style. */
  layer?: Layer;
}

/** A longer list can be searched, and shown or hidden at once. */
const MAX_UNSEARCHED_LAYER_COUNT = 6;

function describeFigure(figure: FigureSummary): string {
  if (figure.calculationType === null && figure.dataset?.kind === 'linework') return figure.name;
  const kind = describeFigureKind(figure);
  return figure.isStale ? t('{kind}, stale', { kind }) : kind;
}

/** Drawings, then calculations. */
function listFigureEntries(figures: readonly FigureSummary[]): LayerEntry[] {
  return [...figures]
    .sort(
      (first, second) =>
        Number(first.calculationType !== null) - Number(second.calculationType !== null),
    )
    .flatMap((figure) => {
      const detail = describeFigure(figure);
      return figure.layers
        .map((layer) => ({ ...layer, detail, layer }))
        .sort((first, second) =>
          getNameSortKey(first.name) < getNameSortKey(second.name) ? -1 : 1,
        );
    });
}

export function LayerList({
  geometry,
  pointBounds,
  onZoom,
  onClose,
}: LayerListProps): ReactElement {
  const [{ layerOverrides }, updateView] = useProjectView();
  const [searchText, setSearchText] = useState('');
  const [styledId, setStyledId] = useState<string | null>(null);
  const figureEntries = useMemo(() => listFigureEntries(geometry.figures), [geometry.figures]);
  const styledLayer = figureEntries.find(({ id }) => id === styledId)?.layer;

  const visibleNames = listVisibleNames(layerOverrides);
  const builtInEntries = BUILT_IN_LAYER_NAMES.map((name): LayerEntry => ({
    id: getLayerId(null, name),
    name: formatLabel(BUILT_IN_LAYERS[name].label),
    isVisible: visibleNames.has(name),
    bounds: name === 'points' ? pointBounds : null,
  }));
  const searchKey = searchText.trim().toLowerCase();
  const matches = figureEntries.filter(({ name, detail }) =>
    `${name} ${detail}`.toLowerCase().includes(searchKey),
  );

  const changeLayers = (entries: readonly { id: string }[], changes: Partial<LayerStyle>): void => {
    const ids = entries.map(({ id }) => id);
    void reportWrite(
      updateView((view) => ({ layerOverrides: overrideLayers(view.layerOverrides, ids, changes) })),
    );
  };

  const renderEntry = (entry: LayerEntry): ReactElement => {
    const { id, name, detail, isVisible, bounds, layer } = entry;
    const buttons = bounds && (
      <Row gap="none">
        {layer && (
          <Touchable
            role="button"
            aria-label={t('Style of {name}', { name })}
            style={styles.sample}
            onPress={() => setStyledId(id)}
          >
            <CodeSwatch style={getSwatchStyle(layer)} />
          </Touchable>
        )}
        <IconButton
          label={t('Zoom to {name}', { name })}
          icon={Scan}
          onPress={() => {
            if (!isVisible) changeLayers([entry], { isVisible: true });
            onZoom(bounds);
            onClose();
          }}
        />
      </Row>
    );
    return (
      <OptionRow
        title={name}
        detail={detail}
        isChecked={isVisible}
        accessory={buttons}
        onPress={() => changeLayers([entry], { isVisible: !isVisible })}
      />
    );
  };

  const header = (
    <Column gap="sm" style={styles.header}>
      <SearchField label={t('Search layers')} value={searchText} onChangeText={setSearchText} />
      <Row>
        <Button
          label={searchKey ? t('Show these') : t('Show all')}
          isExpanded
          onPress={() => changeLayers(matches, { isVisible: true })}
        />
        <Button
          label={searchKey ? t('Hide these') : t('Hide all')}
          isExpanded
          onPress={() => changeLayers(matches, { isVisible: false })}
        />
      </Row>
    </Column>
  );

  return (
    <>
      <List
        items={searchKey ? matches : [...builtInEntries, ...matches]}
        getKey={({ id }) => id}
        header={figureEntries.length > MAX_UNSEARCHED_LAYER_COUNT ? header : null}
        renderItem={renderEntry}
      />
      {styledLayer && (
        <LayerStyleSheet
          layer={styledLayer}
          onChange={(changes) => changeLayers([styledLayer], changes)}
          onClose={() => setStyledId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  sample: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
