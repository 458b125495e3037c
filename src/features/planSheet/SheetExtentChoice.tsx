import type { ReactElement } from 'react';

import { listPlanLayers } from '@/application/geometry/readPlanContents';
import { sortByKey } from '@/core/lists';
import { msg, t } from '@/core/message';
import type { FigureSummary } from '@/model/figure';
import { getLayerId, parseLayerId } from '@/model/layer';
import { Choice } from '@/ui/Choice';

import type { SheetOptionsProps } from './SheetLayoutOptions';

const EXTENT_OPTIONS = [
  { value: 'all', label: msg('Everything') },
  { value: 'points', label: msg('The points') },
];
const MAX_LAYER_COUNT = 24;

export function SheetExtentChoice({
  figures,
  options: { extent, extentLayer, layerOverrides },
  onChange,
}: SheetOptionsProps & { figures: readonly FigureSummary[] }): ReactElement {
  const chosenId = extentLayer && getLayerId(extentLayer.figureId, extentLayer.name);
  const layers = sortByKey(figures, ({ calculationType }) => Number(calculationType === null))
    .flatMap((figure) => (figure.isStale ? [] : listPlanLayers(figure, layerOverrides)))
    .filter(({ isVisible }) => isVisible)
    .filter(({ id }, index) => index < MAX_LAYER_COUNT || id === chosenId);
  return (
    <Choice
      label={t('Area to cover')}
      options={[...EXTENT_OPTIONS, ...layers.map(({ id, name }) => ({ value: id, label: name }))]}
      value={layers.find(({ id }) => id === chosenId)?.id ?? extent}
      onChange={(value) =>
        onChange(
          value === 'all' || value === 'points'
            ? { extent: value, extentLayer: undefined }
            : { extentLayer: parseLayerId(value) },
        )
      }
    />
  );
}
