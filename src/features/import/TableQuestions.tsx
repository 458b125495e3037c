import { msg, t, type Label } from '@/core/message';
import type { ReactElement } from 'react';

import { hasKnownArea, measureBoundsDistance } from '@/application/import/checkPositions';
import { convertPlanePoint } from '@/application/import/convertPoints';
import type { ImportPlan } from '@/application/import/planImport';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { parseCellNumber } from '@/formats/points/cellValues';
import type { CoordinateOrder, TableLayout } from '@/formats/points/tableLayout';
import { formatFixed } from '@/quantities/formatNumber';
import { formatQuantity } from '@/quantities/formatQuantity';
import { type DisplayFormat, orderAxes } from '@/quantities/units';

import { SampleRows } from './PreviewTables';
import { Question } from './Question';
import type { PlanProps } from './questionProps';

const ORDER_LABELS: Record<CoordinateOrder, Label> = {
  en: msg('Easting first'),
  ne: msg('Northing first'),
  latLon: msg('Latitude first'),
  lonLat: msg('Longitude first'),
};

/** How the two cells of `texts` read in `order`, and where that puts their point. */
function describeOrder(
  order: CoordinateOrder,
  [first, second]: string[],
  { decimalSeparator }: TableLayout,
  { converter, projectBounds }: ImportPlan,
  format: DisplayFormat,
): string {
  if (order === 'latLon') return t('Latitude {first}, longitude {second}', { first, second });
  if (order === 'lonLat') return t('Latitude {second}, longitude {first}', { second, first });
  const texts = orderAxes(order, first, second);
  const lines = [`E ${texts[0]}, N ${texts[1]}`];
  const [e, n] = texts.map((text) => parseCellNumber(text, decimalSeparator));
  if (e === null || n === null || converter.settings.isGeographic) return lines[0];
  const point = convertPlanePoint(converter, { e, n });
  const position = point && converter.grid.convertToGeographic(point);
  if (position) {
    const { latitude, longitude } = position;
    lines.push(
      t('Latitude {latitude}°, longitude {longitude}°', {
        latitude: formatFixed(latitude, 4),
        longitude: formatFixed(longitude, 4),
      }),
    );
  } else if (hasKnownArea(converter.georeference, converter.grid)) {
    lines.push(t('Outside the area of {name}', { name: converter.grid.name }));
  }
  if (point && projectBounds) {
    const value = measureBoundsDistance(projectBounds, point);
    const distance = formatQuantity({ kind: 'length', value }, { ...format, decimals: 0 });
    lines.push(t('{distance} from the project', { distance }));
  }
  return lines.join('\n');
}

/** The decimal separator and the order of the coordinates, where a point file does not tell. */
export function TableQuestions({
  contents: { layout },
  plan,
  answers: { readOptions },
  onChange,
}: PlanProps): ReactElement | null {
  const format = useDisplayFormat();
  if (!layout) return null;
  const { ambiguousNumber, unlabelledPair: pair, sampleRows } = layout;
  const orders = (Object.keys(ORDER_LABELS) as CoordinateOrder[]).slice(
    0,
    pair?.canBeDegrees ? 4 : 2,
  );
  const pairTexts = pair?.indices.map((index) => sampleRows[0][index] ?? '') ?? [];
  return (
    <>
      {ambiguousNumber !== null && (
        <Question
          title={t('What does {ambiguousNumber} mean?', { ambiguousNumber })}
          options={([',', '.'] as const).map((decimalSeparator) => ({
            label: String(parseCellNumber(ambiguousNumber, decimalSeparator)),
            detail:
              decimalSeparator === ','
                ? t('The file has decimal commas')
                : t('The file has decimal points'),
            isSelected: decimalSeparator === readOptions.decimalSeparator,
            onSelect: () => onChange({ readOptions: { ...readOptions, decimalSeparator } }),
          }))}
        />
      )}
      {pair && plan.converter.settings.questions.includes('coordinateOrder') && (
        <Question
          title={t('Which coordinate comes first?')}
          hint={
            pair.order && !readOptions.coordinateOrder
              ? t('The file does not say. Your last answer is selected.')
              : t('The file does not say.')
          }
          options={orders.map((coordinateOrder) => ({
            label: ORDER_LABELS[coordinateOrder],
            detail: describeOrder(coordinateOrder, pairTexts, layout, plan, format),
            isSelected: coordinateOrder === (readOptions.coordinateOrder ?? pair.order),
            onSelect: () => onChange({ readOptions: { ...readOptions, coordinateOrder } }),
          }))}
        >
          <SampleRows layout={layout} />
        </Question>
      )}
    </>
  );
}
