import { METRIC_UNITS, type Units } from '@/quantities/units';

import { DEFAULT_MAP_SETTINGS, type MapSettings } from './mapSettings';

export const PAPER_SIZES = ['a4', 'letter'] as const;

export type PaperSize = (typeof PAPER_SIZES)[number];

export interface Settings {
  /** Defaults for new projects. */
  units: Units;
  /** Decimal places of displayed lengths, areas and volumes, from 2 to 4. */
  decimals: number;
  usesSystemKeyboard: boolean;
  paperSize: PaperSize;
  map: MapSettings;
}

export const DEFAULT_SETTINGS: Settings = {
  units: METRIC_UNITS,
  decimals: 3,
  usesSystemKeyboard: false,
  paperSize: 'a4',
  map: DEFAULT_MAP_SETTINGS,
};
