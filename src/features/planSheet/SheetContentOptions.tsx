import { type ReactElement } from 'react';

import {
  isSiteFigure,
  listPlanLayers,
  OTHER_POINTS_LAYER_ID,
} from '@/application/geometry/readPlanContents';
import { sortByKey } from '@/core/lists';
import { msg, t } from '@/core/message';
import { describeFigureKind } from '@/features/datasets/datasetKinds';
import { DISTANCE_BASIS_OPTIONS } from '@/features/forms/options';
import type { FigureSummary } from '@/model/figure';
import type { Layer } from '@/model/layer';
import { indexLayerOverrides, type LayerOverride, overrideLayers } from '@/model/projectView';
import { Choice } from '@/ui/Choice';
import { Column, Section } from '@/ui/layout';
import { OptionRow } from '@/ui/OptionRow';
import { Pager } from '@/ui/Pager';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { usePage } from '@/ui/usePage';

import type { SheetOptionsProps } from './SheetLayoutOptions';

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
    (figure) => Number(figure.calculationType !== null) + Number(!isSiteFigure(figure)),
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
  const { items, pagerProps } = usePage(
    listLayerRows(figures, options.layerOverrides),
    ROWS_PER_PAGE,
  );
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
        hint={t('Marks are control, boundary marks, manholes and uncoded points')}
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
      {figures.some(({ dataset }) => dataset?.kind === 'surface') ? (
        <Toggle
          label={t('Trim contours')}
          hint={t('None across unsurveyed ground at the edge')}
          value={options.trimsContours}
          onChange={(trimsContours) => onChange({ trimsContours })}
        />
      ) : (
        <Text variant="label">{t('For contours, add a surface to the project with New.')}</Text>
      )}
      <Section title={t('Layers')}>
        <Pager label={t('layers')} {...pagerProps} />
        <Column gap="none">
          {items.map(({ id, name, detail, isVisible }) => (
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
      </Section>
    </>
  );
}
