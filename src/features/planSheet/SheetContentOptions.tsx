import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Column } from '@/ui/layout';
import { DISTANCE_BASIS_OPTIONS } from '@/features/forms/options';
import type { FigureSummary } from '@/model/figure';
import type { Layer } from '@/model/layer';
import type { LayerOverride } from '@/model/projectView';
import { OTHER_POINTS_LAYER_ID } from '@/application/geometry/readPlanContents';
import { OptionRow } from '@/ui/OptionRow';
import type { ReactElement } from 'react';
import { Section } from '@/ui/layout';
import type { SheetOptionsProps } from './SheetLayoutOptions';
import { Toggle } from '@/ui/Toggle';
import { describeFigureKind } from '@/features/datasets/datasetKinds';
import { indexLayerOverrides } from '@/model/projectView';
import { listPlanLayers } from '@/application/geometry/readPlanContents';
import { msg } from '@/core/message';
import { overrideLayers } from '@/model/projectView';
import { sortByKey } from '@/core/lists';
import { t } from '@/core/message';
import { useState } from 'react';
import { Text } from '@/ui/Text';

const LEVEL_OPTIONS = [
  { value: 'none', label: msg('None') },
  { value: 'spot', label: msg('Spot levels') },
  { value: 'all', label: msg('All') },
] as const;
const NAME_OPTIONS = [
  { value: 'none', label: msg('None') },
  { value: 'marks', label: msg('Marks') },
  { value: 'all', label: msg('All') },
] as const;
const DISTANCE_OPTIONS = [
  { value: 'none', label: msg('None') },
  ...DISTANCE_BASIS_OPTIONS,
] as const;
const ROWS_PER_PAGE = 60;

interface LayerRow extends Pick<Layer, 'id' | 'name' | 'isVisible'> {
  detail: string;
}

/** Drawings and coded layers, then calculations, with their working figures last. */
function listLayerRows(
  figures: readonly FigureSummary[],
  overrides: readonly LayerOverride[],
): LayerRow[] {
  const orderedFigures = sortByKey(
    figures.filter(({ isStale }) => !isStale),
    ({ calculationType, isWorking }) =>
      Number(calculationType !== null) + Number(isWorking === true),
  );
  return [
    {
      id: OTHER_POINTS_LAYER_ID,
      name: t('Other points'),
      detail: t('With no code from the library'),
      isVisible: indexLayerOverrides(overrides).get(OTHER_POINTS_LAYER_ID)?.isVisible ?? true,
    },
    ...orderedFigures.flatMap((figure) =>
      listPlanLayers(figure, overrides).map((layer) => ({
        ...layer,
        detail: layer.name === figure.name ? describeFigureKind(figure) : figure.name,
      })),
    ),
  ];
}

export function SheetContentOptions({
  figures,
  options,
  onChange,
}: SheetOptionsProps & { figures: readonly FigureSummary[] }): ReactElement {
  const [maxRowCount, setMaxRowCount] = useState(ROWS_PER_PAGE);
  const rows = listLayerRows(figures, options.layerOverrides);
  return (
    <>
      <Choice
        label={t('Levels')}
        options={LEVEL_OPTIONS}
        value={options.levels}
        onChange={(levels) => onChange({ levels })}
      />
      <Choice
        label={t('Point names')}
        hint={t('Marks are all points but shots on lines, trees and open ground')}
        options={NAME_OPTIONS}
        value={options.names}
        onChange={(names) => onChange({ names })}
      />
      <Choice
        label={t('Bearings and distances on boundaries')}
        options={DISTANCE_OPTIONS}
        value={options.boundaryDistances}
        onChange={(boundaryDistances) => onChange({ boundaryDistances })}
      />
      <Toggle
        label={t('Coordinate grid')}
        value={options.hasGrid}
        onChange={(hasGrid) => onChange({ hasGrid })}
      />
      <Section title={t('Layers')}>
        {!figures.some(({ dataset }) => dataset?.kind === 'surface') && (
          <Text variant="label">{t('For contours, add a surface to the project with New.')}</Text>
        )}
        <Column gap="none">
          {rows.slice(0, maxRowCount).map(({ id, name, detail, isVisible }) => (
            <OptionRow
              key={id}
              title={name}
              detail={detail}
              isChecked={isVisible}
              onPress={() =>
                onChange({
                  layerOverrides: overrideLayers(options.layerOverrides, [id], {
                    isVisible: !isVisible,
                  }),
                })
              }
            />
          ))}
        </Column>
        {rows.length > maxRowCount && (
          <Button
            label={t('Show more layers')}
            onPress={() => setMaxRowCount(maxRowCount + ROWS_PER_PAGE)}
          />
        )}
      </Section>
    </>
  );
}
