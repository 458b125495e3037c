import { formatLabel, type Message, msg, t } from '@/core/message';
import {
  type ColumnSummary,
  type RecordRole,
  type TableAmbiguities,
} from '@/formats/table/tableLayout';

const COLUMN_USE_LABELS: Record<Exclude<ColumnSummary['use'], RecordRole>, Message> = {
  name: msg('Name'),
  easting: msg('Easting'),
  northing: msg('Northing'),
  height: msg('Elevation'),
  code: msg('Code'),
  latitude: msg('Latitude'),
  longitude: msg('Longitude'),
  latitudeMinutes: msg('Minutes of latitude'),
  latitudeSeconds: msg('Seconds of latitude'),
  latitudeHemisphere: msg('North or south'),
  longitudeMinutes: msg('Minutes of longitude'),
  longitudeSeconds: msg('Seconds of longitude'),
  longitudeHemisphere: msg('East or west'),
  attribute: msg('Attribute'),
  unused: msg('Not used'),
};

export function describeColumnUse(use: ColumnSummary['use']): string {
  const labels: Partial<Record<ColumnSummary['use'], Message>> = {
    ...COLUMN_USE_LABELS,
    system: msg('Coordinate system'),
    unit: msg('Unit'),
    heightReference: msg('Kind of height'),
  };
  return formatLabel(labels[use] ?? msg('GPS record'));
}

export function getColumnName({ header }: Pick<TableAmbiguities, 'header'>, index: number): string {
  return header?.[index] || t('Column {number}', { number: index + 1 });
}
