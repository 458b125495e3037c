import { type Label, msg, t } from '@/core/message';
import type { HeightReference } from '@/model/observation';

export const HEIGHT_REFERENCE_OPTIONS: { value: HeightReference; label: Label; detail: Label }[] = [
  {
    value: 'ellipsoid',
    label: msg('Ellipsoidal height'),
    detail: msg('The receiver applies no geoid. This app applies EGM96 or your geoid file.'),
  },
  {
    value: 'seaLevel',
    label: msg('Height above sea level'),
    detail: msg('The receiver applies its built-in geoid. This app applies none.'),
  },
  {
    value: 'projectDatum',
    label: msg('Height on the project datum'),
    detail: msg(
      'The receiver is set to the same datum as your levels, so cut and fill can be shown.',
    ),
  },
];

/** Metres. Longer than any pole or mast, so a height typed in centimetres is refused. */
const MAX_POLE_HEIGHT = 30;

export const POLE_HEIGHT_RULE = {
  kind: 'length',
  sign: 'nonNegative',
  validateValue: (height: number) =>
    height > MAX_POLE_HEIGHT ? t('Too high for a pole. Check the unit.') : null,
} as const;
