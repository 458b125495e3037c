import type { ReactElement } from 'react';

import { applyLengthUnit, type LengthUnit, type Units } from '@/quantities/units';
import { Choice, type ChoiceOption } from '@/ui/Choice';

type UnitChoiceTable = {
  [Key in keyof Units]: { label: string; options: ChoiceOption<Units[Key]>[] };
};

export const UNIT_CHOICES: UnitChoiceTable = {
  angleFormat: {
    label: 'Bearing entry format',
    options: [
      { value: 'dms', label: 'DMS' },
      { value: 'decimal', label: 'Decimal' },
      { value: 'gon', label: 'Gon' },
      { value: 'quadrant', label: 'Quadrant' },
    ],
  },
  lengthUnit: {
    label: 'Length',
    options: [
      { value: 'm', label: 'Metre' },
      { value: 'ft', label: 'Int. foot' },
      { value: 'us-ft', label: 'US survey foot' },
    ],
  },
  axisOrder: {
    label: 'Coordinate order',
    options: [
      { value: 'en', label: 'E, N' },
      { value: 'ne', label: 'N, E' },
    ],
  },
  landAreaUnit: {
    label: 'Land area',
    options: [
      { value: 'ha', label: 'Hectares' },
      { value: 'acre', label: 'Acres' },
    ],
  },
  volumeUnit: {
    label: 'Volume',
    options: [
      { value: 'm3', label: 'Cubic metres' },
      { value: 'yd3', label: 'Cubic yards' },
    ],
  },
  chainageFormat: {
    label: 'Chainage',
    options: [
      { value: 'plain', label: '1234.56' },
      { value: 'kilometre', label: '1+234.56' },
      { value: 'hundred', label: '12+34.56' },
    ],
  },
};

const UNIT_KEYS = Object.keys(UNIT_CHOICES) as (keyof Units)[];

interface UnitChoicesProps {
  units: Units;
  omittedKey?: keyof Units;
  onChange: (change: Partial<Units>) => void;
}

export function UnitChoices({ units, omittedKey, onChange }: UnitChoicesProps): ReactElement[] {
  const changeUnit = (key: keyof Units, value: string): void => {
    if (key !== 'lengthUnit') return onChange({ [key]: value });
    const { lengthUnit, landAreaUnit, volumeUnit } = applyLengthUnit(units, value as LengthUnit);
    onChange({ lengthUnit, landAreaUnit, volumeUnit });
  };
  return UNIT_KEYS.filter((key) => key !== omittedKey).map((key) => (
    <Choice<string>
      key={key}
      {...UNIT_CHOICES[key]}
      value={units[key]}
      onChange={(value) => changeUnit(key, value)}
    />
  ));
}
