import { isSystemSet } from '@/application/import/importSettings';
import { formatLabel, type Label, msg, t } from '@/core/message';
import { isSameSystem } from '@/domain/geodesy/change/editGeoreference';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { describeUnit } from '@/features/georeference/labels';
import { type CoordinateSystem, DEFAULT_GEOREFERENCE } from '@/model/georeference';
import type { HeightReference } from '@/model/observation';
import { METRES_PER_UNIT } from '@/quantities/units';

import type { Option } from '../tables/Question';
import type { PlanProps } from './questionProps';

const UNIT_LABELS: [number, Label][] = [
  [1, msg('Metres')],
  [METRES_PER_UNIT.ft, msg('International feet')],
  [METRES_PER_UNIT['us-ft'], msg('US survey feet')],
  [0.001, msg('Millimetres')],
  [0.01, msg('Centimetres')],
  [0.0254, msg('Inches')],
];
/** The units after these occur only in drawings. */
const SURVEY_UNIT_COUNT = 3;

const HEIGHT_LABELS: Record<HeightReference, { label: Label; detail: Label }> = {
  projectDatum: { label: msg("The project's datum"), detail: msg('Reduced levels') },
  seaLevel: { label: msg('Sea level'), detail: msg('A geoid model has already been applied') },
  ellipsoid: {
    label: msg('The ellipsoid'),
    detail: msg('Raw GPS heights, to be converted with the geoid'),
  },
};

function isSameUnit(first: number, second: number): boolean {
  return Math.abs(first - second) < 1e-8;
}

export function getUnitLabel(metresPerUnit: number): string {
  const match = UNIT_LABELS.find(([size]) => isSameUnit(size, metresPerUnit));
  return formatLabel(match?.[1]) ?? t('In {unit}', { unit: describeUnit(metresPerUnit) });
}

export function describeStatedUnit(metresPerUnit: number | null): string {
  if (metresPerUnit === null) return t('The file does not say.');
  return metresPerUnit === METRES_PER_UNIT.ft
    ? t('The file says feet, which programs also write for US survey feet.')
    : t('CAD and GIS programs often state inches or millimetres, whatever the drawing is in.');
}

export function listUnitOptions({ contents, plan, answers, onChange }: PlanProps): Option[] {
  const { metresPerUnit, system, questions } = plan.converter.settings;
  const selectedSize = answers.metresPerUnit ?? (questions.includes('unit') ? NaN : metresPerUnit);
  const listedUnits =
    contents.format === 'DXF' ? UNIT_LABELS : UNIT_LABELS.slice(0, SURVEY_UNIT_COUNT);
  const sizes = listedUnits.map(([size]) => size);
  sizes.push(metresPerUnit, contents.metresPerUnit ?? 1);
  if (system.kind === 'projected') sizes.push(system.metresPerUnit);
  return sizes
    .filter((size, index) => sizes.findIndex((other) => isSameUnit(size, other)) === index)
    .map((size) => ({
      label: getUnitLabel(size),
      detail: isSameUnit(size, contents.metresPerUnit ?? NaN) ? t('Stated in the file') : undefined,
      isSelected: isSameUnit(size, selectedSize),
      onSelect: () => onChange({ metresPerUnit: size }),
    }));
}

export function listHeightOptions({ plan, answers, onChange }: PlanProps): Option[] {
  const { heightReference, questions } = plan.converter.settings;
  const selectedReference =
    answers.heightReference ?? (questions.includes('heightReference') ? null : heightReference);
  return (Object.keys(HEIGHT_LABELS) as HeightReference[]).map((value) => ({
    ...HEIGHT_LABELS[value],
    isSelected: value === selectedReference,
    onSelect: () => onChange({ heightReference: value }),
  }));
}

export function listPositionOptions({ plan, onChange }: PlanProps): Option[] {
  return [false, true].map((isGeographic) => ({
    label: isGeographic ? t('Latitude and longitude') : t('Easting and northing'),
    isSelected: isGeographic === plan.converter.settings.isGeographic,
    onSelect: () => onChange({ isGeographic }),
  }));
}

export function listSystemOptions(
  { plan, answers, onChange }: PlanProps,
  projectSystem: CoordinateSystem,
  openPicker: () => void,
): Option[] {
  const { system, questions } = plan.converter.settings;
  const selectedSystem = answers.system ?? (questions.includes('system') ? null : system);
  const choices: [CoordinateSystem, string, string][] = isSystemSet(projectSystem)
    ? [[projectSystem, getSystemName(projectSystem), t('The same as the project')]]
    : [
        [{ kind: 'local' }, t('Local grid'), t('Site or assumed coordinates')],
        [
          DEFAULT_GEOREFERENCE.system,
          t('Not known yet'),
          t('Keep the numbers and set the system later'),
        ],
      ];
  const options = choices.map(([value, label, detail]) => ({
    label,
    detail,
    isSelected: selectedSystem !== null && isSameSystem(value, selectedSystem),
    onSelect: () => onChange({ system: value }),
  }));
  const other = options.some(({ isSelected }) => isSelected) ? null : selectedSystem;
  const pickerOption = {
    label: other ? getSystemName(other) : t('Choose a system'),
    detail: other ? t('Tap to choose another') : t('A national grid, state plane or UTM zone'),
    isSelected: other !== null,
    onSelect: openPicker,
  };
  return [pickerOption, ...options];
}
