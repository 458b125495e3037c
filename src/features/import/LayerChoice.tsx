import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { sortByKey } from '@/core/lists';
import { t } from '@/core/message';
import type { FileLayer } from '@/formats/import/fileContents';
import { getNameKey, getNameSortKey } from '@/model/pointNames';
import { formatNameList } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { OptionRow } from '@/ui/OptionRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { createStyleHook, RADIUS, SPACING } from '@/ui/theme';

import type { AnswerProps } from './questionProps';

const MIN_SEARCHABLE_COUNT = 9;

function describeLayer({ objectCount, vertexCount, isHidden }: FileLayer): string {
  return [
    t('{objectCount, plural, one {# object} other {# objects}}', { objectCount }),
    vertexCount >= 10_000 && t('{vertexCount} vertices', { vertexCount }),
    isHidden && t('Hidden in CAD'),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface LayerSheetProps {
  layers: readonly FileLayer[];
  onApply: (excludedLayers: string[]) => void;
  onClose: () => void;
}

function LayerSheet({ layers, onApply, onClose }: LayerSheetProps): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [includedLayers, setIncludedLayers] = useState(
    () => new Set(layers.filter(({ isIncluded }) => isIncluded)),
  );
  const sortedLayers = useMemo(
    () => sortByKey(layers, ({ name }) => getNameSortKey(name)),
    [layers],
  );
  const shownLayers = sortedLayers.filter(({ name }) =>
    getNameKey(name).includes(getNameKey(query)),
  );

  function setIncluded(changedLayers: FileLayer[], isIncluded: boolean): void {
    const nextLayers = new Set(includedLayers);
    for (const layer of changedLayers) nextLayers[isIncluded ? 'add' : 'delete'](layer);
    setIncludedLayers(nextLayers);
  }

  const applyButton = (
    <Button
      label={t('Use {count, plural, one {# layer} other {# layers}}', {
        count: includedLayers.size,
      })}
      variant="primary"
      isExpanded
      disabledReason={includedLayers.size === 0 ? t('Choose at least one layer') : null}
      onPress={() => {
        onClose();
        if (layers.every((layer) => layer.isIncluded === includedLayers.has(layer))) return;
        onApply(layers.filter((layer) => !includedLayers.has(layer)).map(({ name }) => name));
      }}
    />
  );
  const header = (
    <Column gap="sm" style={styles.header}>
      {layers.length >= MIN_SEARCHABLE_COUNT && (
        <TextField label={t('Find a layer')} value={query} onChangeText={setQuery} />
      )}
      <Row isWrapping>
        <Button label={t('Select all')} onPress={() => setIncluded(shownLayers, true)} />
        <Button label={t('Select none')} onPress={() => setIncluded(shownLayers, false)} />
      </Row>
    </Column>
  );
  return (
    <Sheet title={t('Layers to import')} actions={applyButton} isFullBleed onClose={onClose}>
      <List
        items={shownLayers}
        getKey={({ name }) => name}
        header={header}
        empty={<Text color="mutedText">{t('No layer has that name.')}</Text>}
        renderItem={(layer) => (
          <OptionRow
            title={layer.name}
            detail={describeLayer(layer)}
            isChecked={includedLayers.has(layer)}
            accessory={
              <View
                style={[styles.swatch, layer.color !== null && { backgroundColor: layer.color }]}
              />
            }
            onPress={() => setIncluded([layer], !includedLayers.has(layer))}
          />
        )}
      />
    </Sheet>
  );
}

/** The layers of a drawing. The choice applies when its sheet closes, since the file is then read again. */
export function LayerChoice({
  layers,
  answers: { readOptions },
  onChange,
}: AnswerProps & { layers: readonly FileLayer[] }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const excludedNames = layers.filter(({ isIncluded }) => !isIncluded).map(({ name }) => name);
  if (layers.length < 2 && excludedNames.length === 0) return null;
  const count = layers.length;
  return (
    <>
      <ListRow
        icon={Layers}
        title={t('{includedCount} of {count, plural, one {# layer} other {# layers}}', {
          includedCount: count - excludedNames.length,
          count,
        })}
        detail={
          excludedNames.length > 0
            ? t('Not imported: {names}', { names: formatNameList(excludedNames) })
            : formatNameList(layers.map(({ name }) => name))
        }
        accessory={
          <Button
            label={t('Choose')}
            accessibilityLabel={t('Choose layers')}
            onPress={() => setIsOpen(true)}
          />
        }
      />
      {isOpen && (
        <LayerSheet
          layers={layers}
          onApply={(excludedLayers) =>
            onChange({ readOptions: { ...readOptions, excludedLayers } })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { paddingBottom: SPACING.sm },
  swatch: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.text,
  },
}));
