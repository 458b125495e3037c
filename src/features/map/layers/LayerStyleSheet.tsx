import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { COLOR_LABELS, LINE_TYPE_LABELS } from '@/features/codes/codeLabels';
import type { SwatchStyle } from '@/features/codes/CodeSwatch';
import { SwatchChoice } from '@/features/codes/library/SwatchChoice';
import { type Layer, type LayerStyle } from '@/model/layer';
import { Sheet } from '@/ui/Sheet';

interface LayerStyleSheetProps {
  layer: Layer;
  onChange: (changes: Partial<LayerStyle>) => void;
  onClose: () => void;
}

export function getSwatchStyle({ color, lineType }: LayerStyle): SwatchStyle {
  return { kind: 'line', symbol: 'dot', color, lineType };
}

export function LayerStyleSheet({ layer, onChange, onClose }: LayerStyleSheetProps): ReactElement {
  return (
    <Sheet title={layer.name} onClose={onClose}>
      <SwatchChoice
        label={t('Colour')}
        labels={COLOR_LABELS}
        value={layer.color}
        getStyle={(color) => getSwatchStyle({ ...layer, color })}
        onChange={(color) => onChange({ color })}
      />
      <SwatchChoice
        label={t('Line style')}
        labels={LINE_TYPE_LABELS}
        value={layer.lineType}
        getStyle={(lineType) => getSwatchStyle({ ...layer, lineType })}
        onChange={(lineType) => onChange({ lineType })}
      />
    </Sheet>
  );
}
