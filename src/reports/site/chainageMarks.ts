import { msg, type RichText } from '@/core/message';
import { createCentreline } from '@/domain/alignment/centreline';
import { listStations } from '@/domain/alignment/stations';
import type { Alignment } from '@/model/datasets/alignment';
import type { PlanePoint } from '@/model/geometry';
import { formatValue, getDisplayUnit } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';

/** In display units, ascending. */
const CHAINAGE_STEPS = [10, 50, 100, 500, 1000, 5000, 10_000, 50_000];
/** In dp. */
const MIN_MARK_SPACING = 56;

const MAX_MARK_COUNT = 2000;

/** Round chainages along an alignment, spaced for a `scale` in dp per metre. */
export function listChainageMarks(
  alignment: Alignment,
  scale: number,
  format: DisplayFormat,
): (PlanePoint & { label: RichText })[] {
  const { length, zones, computePosition } = createCentreline(alignment);
  const { size } = getDisplayUnit('chainage', format);
  const interval = CHAINAGE_STEPS.map((step) => step * size).find(
    (step) => step * scale >= MIN_MARK_SPACING && length / step < MAX_MARK_COUNT,
  );
  const stations = interval ? listStations({ zones, interval, keyPoints: [] }) : null;
  return (stations?.ok ? stations.value : []).map(({ distance, chainage: value }) => {
    const { e, n } = computePosition(distance);
    const chainage = formatValue({ kind: 'chainage', value }, { ...format, decimals: 0 });
    return { e, n, label: msg('Ch {chainage}', { chainage }) };
  });
}
