import type { ReactElement } from 'react';

import { formatLabel, type Label, msg, t } from '@/core/message';
import type { Calibration } from '@/model/georeference';
import { Choice, type ChoiceOption } from '@/ui/Choice';
import { Disclosure } from '@/ui/Disclosure';

interface CalibrationModelsProps {
  calibration: Calibration;
  onChange: (change: Partial<Calibration>) => void;
}

const HORIZONTAL_OPTIONS: ChoiceOption<Calibration['horizontalModel']>[] = [
  { value: 'automatic', label: msg('Auto') },
  { value: 'shift', label: msg('Shift') },
  { value: 'rigid', label: msg('Rotate') },
  { value: 'similarity', label: msg('Scale') },
];

const HORIZONTAL_HINTS: Record<Calibration['horizontalModel'], Label> = {
  automatic: msg(
    'Adds a rotation, and from three marks a scale, only where the GPS accuracy can resolve it',
  ),
  shift: msg('Keeps the north and the scale of the coordinate system'),
  rigid: msg('Shift and rotation. Needs two marks.'),
  similarity: msg('Shift, rotation and scale (Helmert). Needs two marks, and a third as a check.'),
};

const VERTICAL_OPTIONS: ChoiceOption<Calibration['verticalModel']>[] = [
  { value: 'shift', label: msg('Constant') },
  { value: 'plane', label: msg('Tilted plane') },
];

export function CalibrationModels({ calibration, onChange }: CalibrationModelsProps): ReactElement {
  const { horizontalModel, verticalModel } = calibration;
  return (
    <Disclosure
      title={t('Method')}
      shouldOpen={horizontalModel !== 'automatic' || verticalModel !== 'shift'}
    >
      <Choice
        label={t('Position fit')}
        hint={formatLabel(HORIZONTAL_HINTS[horizontalModel])}
        options={HORIZONTAL_OPTIONS}
        value={horizontalModel}
        onChange={(value) => onChange({ horizontalModel: value })}
      />
      <Choice
        label={t('Height fit')}
        hint={t('Use a tilted plane only with three or more benchmarks around the site')}
        options={VERTICAL_OPTIONS}
        value={verticalModel}
        onChange={(value) => onChange({ verticalModel: value })}
      />
    </Disclosure>
  );
}
