import type { HeightReference } from '@/model/observation';

export const HEIGHT_REFERENCE_OPTIONS: { value: HeightReference; label: string; detail: string }[] =
  [
    {
      value: 'ellipsoid',
      label: 'Ellipsoidal height',
      detail: 'The receiver applies no geoid. This app applies EGM96.',
    },
    {
      value: 'seaLevel',
      label: 'Height above sea level',
      detail: 'The receiver applies its built-in geoid. This app applies none.',
    },
    {
      value: 'projectDatum',
      label: 'Height on the project datum',
      detail: 'The receiver is set to the same datum as your levels, so cut and fill can be shown.',
    },
  ];

/** Metres. Longer than any pole or mast, so a height typed in centimetres is refused. */
const MAX_POLE_HEIGHT = 30;

export const POLE_HEIGHT_RULE = {
  kind: 'length',
  sign: 'nonNegative',
  validateValue: (height: number) =>
    height > MAX_POLE_HEIGHT ? 'Too high for a pole. Check the unit.' : null,
} as const;
