import { createDraft, createLinkedPoint } from '@/calculators/core/draft';
import type { Fields } from '@/calculators/core/fields';
import { normalizeBearing } from '@/core/angles';
import { findControlPoint } from '@/domain/fieldBook/orientInstrument';
import { getSetupReduction } from '@/domain/fieldBook/reduceInstrumentSetup';
import { getTargetId } from '@/domain/fieldBook/sets';
import { computeBearing } from '@/domain/geometry/plane';
import type { Draft } from '@/model/draft';
import type { SetupRecords } from '@/model/fieldBook';
import { createSnapshot, isPlotted, type PlottedPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { formatEntry } from '@/quantities/formatEntry';
import type { EntryFormat } from '@/quantities/units';

/** A Radiation or Set-out list draft with the station and orientation of `records`. Null when it cannot take them. */
export function createSetupDraft(
  fields: Fields,
  records: SetupRecords,
  points: PointList,
  format: EntryFormat,
): Draft | null {
  const reduction = getSetupReduction(records);
  const findPoint = (id: string): PlottedPoint | null => {
    const point = points.findById(id);
    return point && isPlotted(point) ? point : null;
  };
  const station = findPoint(records.setup.stationPointId);
  if (!('backsight' in fields) || !reduction.ok || !station) return null;
  const { backsights, zeroBearing } = reduction.value;
  const sight = backsights.find((candidate) =>
    findControlPoint(records.setup, getTargetId(candidate)),
  );
  const backsight = sight && findPoint(getTargetId(sight));
  const draft = createDraft(fields, format, {
    hasHeights: station.z !== null,
    instrumentHeight: formatEntry(records.setup.instrumentHeight, 'length', format),
    ...(backsight
      ? {
          backsightReading: formatEntry(
            normalizeBearing(computeBearing(station, backsight) - zeroBearing),
            'angle',
            format,
          ),
        }
      : { orientation: 'bearing', backsightBearing: formatEntry(zeroBearing, 'bearing', format) }),
  });
  draft.values.station = createLinkedPoint(createSnapshot(station), format);
  if (backsight) draft.values.backsight = createLinkedPoint(createSnapshot(backsight), format);
  return draft;
}
