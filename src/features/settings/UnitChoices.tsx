import { Fragment, type ReactElement, type ReactNode } from 'react';

import { type Label, msg } from '@/core/message';
import { applyLengthUnit, type LengthUnit, type Units } from '@/quantities/units';
import { Choice, type ChoiceOption } from '@/ui/Choice';

type UnitChoiceTable = {
  [Key in keyof Units]-?: { label: Label; options: ChoiceOption<Required<Units>[Key]>[] };
};

export const UNIT_CHOICES: UnitChoiceTable = {
  angleFormat: {
    label: msg('Bearing entry format'),
    options: [
      { value: 'dms', label: msg('DMS') },
      { value: 'decimal', label: msg('Decimal') },
      { value: 'gon', label: msg('Gon') },
      { value: 'quadrant', label: msg('Quadrant') },
    ],
  },
  lengthUnit: {
    label: msg('Length'),
    options: [
      { value: 'm', label: msg('Metre') },
      { value: 'ft', label: msg('Int. foot') },
      { value: 'us-ft', label: msg('US survey foot') },
    ],
  },
  footFormat: {
    label: msg('Show lengths as'),
    options: [
      { value: 'decimal', label: msg('Decimal feet') },
      { value: 'inches', label: msg('Feet and inches') },
    ],
  },
  axisOrder: {
    label: msg('Coordinate order'),
    options: [
      { value: 'en', label: msg('E, N') },
      { value: 'ne', label: msg('N, E') },
    ],
  },
  landAreaUnit: {
    label: msg('Land area'),
    options: [
      { value: 'ha', label: msg('Hectares') },
      { value: 'acre', label: msg('Acres') },
    ],
  },
  volumeUnit: {
    label: msg('Volume'),
    options: [
      { value: 'm3', label: msg('Cubic metres') },
      { value: 'yd3', label: msg('Cubic yards') },
    ],
  },
  chainageFormat: {
    label: msg('Chainage'),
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
  /** Shown under the choice of length unit. */
  lengthNotice?: ReactNode;
  onChange: (change: Partial<Units>) => void;
}

export function UnitChoices({
  units,
  omittedKey,
  lengthNotice,
  onChange,
}: UnitChoicesProps): ReactElement[] {
  const changeUnit = (key: keyof Units, value: string): void => {
    if (key !== 'lengthUnit') return onChange({ [key]: value });
    const { lengthUnit, landAreaUnit, volumeUnit } = applyLengthUnit(units, value as LengthUnit);
    onChange({ lengthUnit, landAreaUnit, volumeUnit });
  };
  const isShown = (key: keyof Units): boolean =>
    key !== omittedKey && (key !== 'footFormat' || units.lengthUnit !== 'm');
  return UNIT_KEYS.filter(isShown).map((key) => (
    <Fragment key={key}>
      <Choice<string>
        {...UNIT_CHOICES[key]}
        value={units[key] ?? UNIT_CHOICES[key].options[0].value}
        onChange={(value) => changeUnit(key, value)}
      />
      {key === 'lengthUnit' && lengthNotice}
    </Fragment>
  ));
}
