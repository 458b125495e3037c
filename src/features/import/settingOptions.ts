import { isSystemSet } from '@/application/import/importSettings';
import { isSameSystem } from '@/domain/geodesy/change/editGeoreference';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { describeUnit } from '@/features/georeference/labels';
import { type CoordinateSystem, DEFAULT_GEOREFERENCE } from '@/model/georeference';
import type { HeightReference } from '@/model/observation';
import { METRES_PER_UNIT } from '@/quantities/units';

import type { Option, PlanProps } from './questionProps';

const UNIT_LABELS: [number, string][] = [
  [1, 'Metres'],
  [METRES_PER_UNIT.ft, 'International feet'],
  [METRES_PER_UNIT['us-ft'], 'US survey feet'],
  [0.001, 'Millimetres'],
  [0.01, 'Centimetres'],
  [0.0254, 'Inches'],
];
/** The units after these occur only in drawings. */
const SURVEY_UNIT_COUNT = 3;

const HEIGHT_LABELS: Record<HeightReference, { label: string; detail: string }> = {
  projectDatum: { label: "The project's datum", detail: 'Reduced levels' },
  seaLevel: { label: 'Sea level', detail: 'A geoid model has already been applied' },
  ellipsoid: { label: 'The ellipsoid', detail: 'Raw GPS heights, to be converted with EGM96' },
};

function isSameUnit(first: number, second: number): boolean {
  return Math.abs(first - second) < 1e-8;
}

export function getUnitLabel(metresPerUnit: number): string {
  const match = UNIT_LABELS.find(([size]) => isSameUnit(size, metresPerUnit));
  return match?.[1] ?? `In ${describeUnit(metresPerUnit)}`;
}

export function describeStatedUnit(metresPerUnit: number | null): string {
  if (metresPerUnit === null) return 'The file does not say.';
  return metresPerUnit === METRES_PER_UNIT.ft
    ? 'The file says feet, which programs also write for US survey feet.'
    : 'CAD and GIS programs often state inches or millimetres, whatever the drawing is in.';
}

export function listUnitOptions({ contents, plan, answers, onChange }: PlanProps): Option[] {
  const { metresPerUnit, system, questions } = plan.converter.settings;
  const selected = answers.metresPerUnit ?? (questions.includes('unit') ? NaN : metresPerUnit);
  const listed = contents.format === 'DXF' ? UNIT_LABELS : UNIT_LABELS.slice(0, SURVEY_UNIT_COUNT);
  const sizes = listed.map(([size]) => size);
  sizes.push(metresPerUnit, contents.metresPerUnit ?? 1);
  if (system.kind === 'projected') sizes.push(system.metresPerUnit);
  return sizes
    .filter((size, index) => sizes.findIndex((other) => isSameUnit(size, other)) === index)
    .map((size) => ({
      label: getUnitLabel(size),
      detail: isSameUnit(size, contents.metresPerUnit ?? NaN) ? 'Stated in the file' : undefined,
      isSelected: isSameUnit(size, selected),
      onSelect: () => onChange({ metresPerUnit: size }),
    }));
}

export function listHeightOptions({ plan, answers, onChange }: PlanProps): Option[] {
  const { heightReference, questions } = plan.converter.settings;
  const selected =
    answers.heightReference ?? (questions.includes('heightReference') ? null : heightReference);
  return (Object.keys(HEIGHT_LABELS) as HeightReference[]).map((value) => ({
    ...HEIGHT_LABELS[value],
    isSelected: value === selected,
    onSelect: () => onChange({ heightReference: value }),
  }));
}

export function listPositionOptions({ plan, onChange }: PlanProps): Option[] {
  return [false, true].map((isGeographic) => ({
    label: isGeographic ? 'Latitude and longitude' : 'Easting and northing',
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
  const selected = answers.system ?? (questions.includes('system') ? null : system);
  const choices: [CoordinateSystem, string, string][] = isSystemSet(projectSystem)
    ? [[projectSystem, getSystemName(projectSystem), 'The same as the project']]
    : [
        [{ kind: 'local' }, 'Local grid', 'Site or assumed coordinates'],
        [DEFAULT_GEOREFERENCE.system, 'Not known yet', 'Keep the numbers and set the system later'],
      ];
  const options = choices.map(([value, label, detail]) => ({
    label,
    detail,
    isSelected: selected !== null && isSameSystem(value, selected),
    onSelect: () => onChange({ system: value }),
  }));
  const other = options.some(({ isSelected }) => isSelected) ? null : selected;
  const pickerOption = {
    label: other ? getSystemName(other) : 'Choose a system',
    detail: other ? 'Tap to choose another' : 'A national grid, state plane or UTM zone',
    isSelected: other !== null,
    onSelect: openPicker,
  };
  return [pickerOption, ...options];
}
