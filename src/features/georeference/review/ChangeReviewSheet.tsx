import { type ReactElement, useMemo, useState } from 'react';

import type { GeoreferenceAnswers } from '@/application/georeference/planGeoreferenceChange';
import {
  type GeoreferencePreview,
  getKeptRecords,
  suggestReinterpretation,
} from '@/application/georeference/previewGeoreferenceChange';
import { t } from '@/core/message';
import { countRecords } from '@/domain/geodesy/change/convertRecords';
import { changesNumbers, type Reinterpretation } from '@/domain/geodesy/change/reinterpretRecords';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Toggle } from '@/ui/Toggle';

import { LENGTH_UNIT_NAMES } from '../labels';
import { ConversionQuestion, RecomputationEffect, UnconvertibleNotice } from './ChangeEffects';
import { ReinterpretationQuestion } from './ReinterpretationQuestion';

interface ChangeReviewSheetProps {
  title: string;
  preview: GeoreferencePreview;
  onApply: (answers: GeoreferenceAnswers) => void;
  onClose: () => void;
}

export function ChangeReviewSheet({
  title,
  preview,
  onApply,
  onClose,
}: ChangeReviewSheetProps): ReactElement {
  const { project, recomputation, conversion, changesSystem, suggestedUnits } = preview;
  const { lengthUnit, axisOrder } = suggestedUnits;
  const canConvert = countRecords(conversion) > 0;
  // Either answer is common for a new system. A calibration normally fits GPS to the control.
  const [shouldConvert, setShouldConvert] = useState(canConvert && changesSystem ? null : false);
  const [acceptedUnits, setAcceptedUnits] = useState(suggestedUnits);
  const suggestion = useMemo(
    () => suggestReinterpretation(preview, shouldConvert === true),
    [preview, shouldConvert],
  );
  const [overrides, setOverrides] = useState<Partial<Reinterpretation>>({});
  const reinterpretation = { ...suggestion, ...overrides };
  const movesGridRecords = shouldConvert || changesNumbers(reinterpretation);

  const actions = (
    <>
      <Button label={t('Cancel')} isExpanded onPress={onClose} />
      <Button
        label={t('Apply')}
        variant="primary"
        isExpanded
        disabledReason={shouldConvert === null ? t('Choose Keep or Convert first') : null}
        onPress={() =>
          onApply({ shouldConvert: shouldConvert === true, acceptedUnits, reinterpretation })
        }
      />
    </>
  );
  return (
    <Sheet title={title} actions={actions} onClose={onClose}>
      {lengthUnit && (
        <Toggle
          label={t('Work in {lengthUnitName}', { lengthUnitName: LENGTH_UNIT_NAMES[lengthUnit] })}
          hint={
            lengthUnit === 'm'
              ? t('With hectares and cubic metres. The project is in {lengthUnitName} now.', {
                  lengthUnitName: LENGTH_UNIT_NAMES[project.units.lengthUnit],
                })
              : t('With acres and cubic yards. The project is in {lengthUnitName} now.', {
                  lengthUnitName: LENGTH_UNIT_NAMES[project.units.lengthUnit],
                })
          }
          value={Boolean(acceptedUnits.lengthUnit)}
          onChange={(isOn) =>
            setAcceptedUnits({ ...acceptedUnits, lengthUnit: isOn ? lengthUnit : null })
          }
        />
      )}
      {axisOrder && (
        <Toggle
          label={axisOrder === 'ne' ? t('Put the northing first') : t('Put the easting first')}
          hint={t('In the order that you typed from the plan')}
          value={Boolean(acceptedUnits.axisOrder)}
          onChange={(isOn) =>
            setAcceptedUnits({ ...acceptedUnits, axisOrder: isOn ? axisOrder : null })
          }
        />
      )}
      <RecomputationEffect recomputation={recomputation} />
      {canConvert && (
        <ConversionQuestion
          conversion={conversion}
          shouldConvert={shouldConvert}
          onChange={(answer) => {
            setShouldConvert(answer);
            setOverrides({});
          }}
        />
      )}
      {(changesSystem || shouldConvert) && !changesNumbers(suggestion) && (
        <UnconvertibleNotice conversion={conversion} />
      )}
      {shouldConvert !== null && (
        <ReinterpretationQuestion
          preview={preview}
          records={getKeptRecords(preview, shouldConvert)}
          suggestion={suggestion}
          value={reinterpretation}
          onChange={setOverrides}
        />
      )}
      {movesGridRecords && project.calculationCount > 0 && (
        <Notice
          status="warning"
          message={t(
            'Calculations change too. One whose typed bearings or shift fit only the old grid stays as typed, and its stored points stop following it.',
          )}
        />
      )}
      {changesSystem && preview.endsCalibration && (
        <Notice
          status="info"
          message={t(
            'The horizontal calibration belongs to the previous grid, so its marks are switched off. You can switch them on again in Site calibration.',
          )}
        />
      )}
    </Sheet>
  );
}
