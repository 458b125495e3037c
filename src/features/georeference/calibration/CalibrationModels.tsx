import type { ReactElement } from 'react';

import type { Calibration } from '@/model/georeference';
import { Choice, type ChoiceOption } from '@/ui/Choice';
import { Disclosure } from '@/ui/Disclosure';

interface CalibrationModelsProps {
  calibration: Calibration;
  onChange: (change: Partial<Calibration>) => void;
}

const HORIZONTAL_OPTIONS: ChoiceOption<Calibration['horizontalModel']>[] = [
  { value: 'automatic', label: 'Auto' },
  { value: 'shift', label: 'Shift' },
  { value: 'rigid', label: 'Rotate' },
  { value: 'similarity', label: 'Scale' },
];

const HORIZONTAL_HINTS: Record<Calibration['horizontalModel'], string> = {
  automatic:
    'Adds a rotation, and from three marks a scale, only where the GPS accuracy can resolve it',
  shift: 'Keeps the north and the scale of the coordinate system',
  rigid: 'Shift and rotation. Needs two marks.',
  similarity: 'Shift, rotation and scale (Helmert). Needs two marks, and a third as a check.',
};

const VERTICAL_OPTIONS: ChoiceOption<Calibration['verticalModel']>[] = [
  { value: 'shift', label: 'Constant' },
  { value: 'plane', label: 'Tilted plane' },
];

export function CalibrationModels({ calibration, onChange }: CalibrationModelsProps): ReactElement {
  const { horizontalModel, verticalModel } = calibration;
  return (
    <Disclosure
      title="Method"
      shouldOpen={horizontalModel !== 'automatic' || verticalModel !== 'shift'}
    >
      <Choice
        label="Position fit"
        hint={HORIZONTAL_HINTS[horizontalModel]}
        options={HORIZONTAL_OPTIONS}
        value={horizontalModel}
        onChange={(value) => onChange({ horizontalModel: value })}
      />
      <Choice
        label="Height fit"
        hint="Use a tilted plane only with three or more benchmarks around the site"
        options={VERTICAL_OPTIONS}
        value={verticalModel}
        onChange={(value) => onChange({ verticalModel: value })}
      />
    </Disclosure>
  );
}
