import { t } from '@/core/message';
import type { ConvertedCoordinates } from '@/domain/geodesy/convertCoordinates';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { formatUtmZone } from '@/domain/geodesy/utmZone';
import type { PlanePoint } from '@/model/geometry';
import { formatAngle } from '@/quantities/formatAngle';
import { type DisplayFormat, orderAxes } from '@/quantities/units';
import { type LabelledValue, labelQuantity } from '@/ui/labelledValue';

import type { InputKind } from './useConverterInput';

export interface CoordinateGroup {
  title: string;
  values: LabelledValue[];
}

/** 0.00001″ is 0.3 mm. */
const SECOND_DECIMAL_COUNT = 5;

function formatSexagesimal(
  degrees: number,
  positiveLetter: string,
  negativeLetter: string,
): string {
  const letter = degrees < 0 ? negativeLetter : positiveLetter;
  return `${formatAngle(Math.abs(degrees), 'dms', SECOND_DECIMAL_COUNT)} ${letter}`;
}

function listGridValues({ e, n }: PlanePoint, format: DisplayFormat): LabelledValue[] {
  return orderAxes(
    format.axisOrder,
    labelQuantity('E', { kind: 'easting', value: e }, format),
    labelQuantity('N', { kind: 'northing', value: n }, format),
  );
}

/** The forms of one position other than the one typed, with the most useful first. */
export function describeCoordinates(
  { position, utm, gridPoint }: ConvertedCoordinates,
  inputKind: InputKind,
  grid: ProjectGrid,
  format: DisplayFormat,
): CoordinateGroup[] {
  if (!position) return [];
  const { latitude, longitude } = position;
  const isGridUtm =
    utm !== null &&
    grid.code === formatUtmZone(utm.zone) &&
    !grid.isCalibrated &&
    format.lengthUnit === 'm';
  const groups: CoordinateGroup[] = [];
  if (gridPoint && inputKind !== 'grid' && !(inputKind === 'utm' && isGridUtm)) {
    const title = grid.isCalibrated ? t('{name}, calibrated', { name: grid.name }) : grid.name;
    groups.push({ title, values: listGridValues(gridPoint, format) });
  }
  if (inputKind !== 'geographic') {
    groups.push({
      title: t('Decimal degrees'),
      values: [
        labelQuantity(t('Latitude'), { kind: 'degrees', value: latitude }, format),
        labelQuantity(t('Longitude'), { kind: 'degrees', value: longitude }, format),
      ],
    });
  }
  if (utm && inputKind !== 'utm' && !isGridUtm) {
    groups.push({
      title: t('WGS 84 / UTM zone {utmZone}', { utmZone: formatUtmZone(utm.zone) }),
      values: listGridValues(utm.point, { ...format, lengthUnit: 'm' }),
    });
  }
  groups.push({
    title: t('Degrees, minutes and seconds'),
    values: [
      { label: t('Latitude'), value: formatSexagesimal(latitude, 'N', 'S') },
      { label: t('Longitude'), value: formatSexagesimal(longitude, 'E', 'W') },
    ],
  });
  return groups;
}
