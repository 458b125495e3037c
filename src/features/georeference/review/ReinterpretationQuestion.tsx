import type { ReactElement } from 'react';

import type { GeoreferencePreview } from '@/application/georeference/previewGeoreferenceChange';
import { t } from '@/core/message';
import type { GridRecords } from '@/domain/geodesy/change/convertRecords';
import {
  changesNumbers,
  findReinterpretedExample,
  type Reinterpretation,
} from '@/domain/geodesy/change/reinterpretRecords';
import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { describePosition } from '@/features/points/describePosition';
import { METRES_PER_UNIT } from '@/quantities/units';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { describeUnit } from '../labels';

interface ReinterpretationQuestionProps {
  preview: GeoreferencePreview;
  /** The records that keep their numbers. */
  records: GridRecords;
  suggestion: Reinterpretation;
  value: Reinterpretation;
  onChange: (value: Reinterpretation) => void;
}

/** Offers to read numbers that were entered in another unit or order as the new grid has them. */
export function ReinterpretationQuestion({
  preview,
  records,
  suggestion,
  value,
  onChange,
}: ReinterpretationQuestionProps): ReactElement | null {
  const format = useDisplayFormat();
  if (!changesNumbers(suggestion)) return null;
  const metresPerUnit = suggestion.unitRatio * METRES_PER_UNIT[format.lengthUnit];
  const lengthUnit = findLengthUnit(metresPerUnit) ?? format.lengthUnit;
  const example = findReinterpretedExample(records, value, preview.grid);
  return (
    <Column gap="xs">
      {suggestion.unitRatio !== 1 && (
        <Toggle
          label={t('The numbers are in {unit}', { unit: describeUnit(metresPerUnit) })}
          hint={t('They were entered while the project was in {unit}', {
            unit: describeUnit(METRES_PER_UNIT[format.lengthUnit]),
          })}
          value={value.unitRatio !== 1}
          onChange={(isOn) => onChange({ ...value, unitRatio: isOn ? suggestion.unitRatio : 1 })}
        />
      )}
      {suggestion.swapsAxes && (
        <Toggle
          label={t('Swap E and N')}
          hint={t('They fit this grid the other way round')}
          value={value.swapsAxes}
          onChange={(swapsAxes) => onChange({ ...value, swapsAxes })}
        />
      )}
      <Text variant="strongLabel" color={example ? 'text' : 'warning'}>
        {example
          ? t('{name} will be at {position}', {
              name: example.name,
              position: describePosition(
                { ...example, observation: null },
                { ...format, lengthUnit },
              ),
            })
          : t('Read like this they are outside the grid, and stay as they are.')}
      </Text>
    </Column>
  );
}
