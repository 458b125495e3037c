import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { ScaleFactors } from '@/domain/geodesy/projectGrid';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { LENGTH_UNIT_SYMBOLS, METRES_PER_UNIT } from '@/quantities/units';
import { type LabelledValue, labelQuantity } from '@/ui/labelledValue';
import { ValueList } from '@/ui/Readout';

interface GridFactorListProps {
  convergence: number | null;
  factors: ScaleFactors | null;
}

/** In the project's unit. */
const EXAMPLE_DISTANCE = 1000;

export function GridFactorList({ convergence, factors }: GridFactorListProps): ReactElement {
  const format = useDisplayFormat();
  const { lengthUnit } = format;
  const values: LabelledValue[] = [];
  if (convergence !== null) {
    values.push(labelQuantity(t('Convergence'), { kind: 'angle', value: convergence }, format));
  }
  if (factors) {
    const { gridFactor, heightFactor, combinedFactor } = factors;
    values.push(
      labelQuantity(t('Grid scale factor'), { kind: 'factor', value: gridFactor }, format),
      labelQuantity(t('Height factor'), { kind: 'factor', value: heightFactor }, format),
      labelQuantity(t('Combined factor'), { kind: 'factor', value: combinedFactor }, format),
      labelQuantity(
        t('{exampleDistance} {lengthUnitSymbol} ground, on the grid', {
          exampleDistance: EXAMPLE_DISTANCE,
          lengthUnitSymbol: LENGTH_UNIT_SYMBOLS[lengthUnit],
        }),
        { kind: 'length', value: EXAMPLE_DISTANCE * METRES_PER_UNIT[lengthUnit] * combinedFactor },
        format,
      ),
    );
  }
  return <ValueList values={values} />;
}
