import type { GridConversion } from '@/domain/geodesy/change/gridConversion';
import { computeBearing, computePolarPoint } from '@/domain/geometry/plane';
import type { InstrumentSetup } from '@/model/fieldBook';

/** Metres. A given bearing is carried to another grid along a sight of this length. */
const BEARING_BASELINE = 100;

/** `setup` on another grid. The review of the change then applies the new scale factor. */
export function convertSetup(
  setup: InstrumentSetup,
  convertPoint: GridConversion,
): InstrumentSetup {
  const control = setup.control.map((point) => {
    const { e, n } = convertPoint(point) ?? point;
    return { ...point, e, n };
  });
  const [station] = setup.control;
  if (!station || (setup.method !== 'bearing' && setup.method !== 'circle'))
    return { ...setup, control };
  const [start, end] = [station, computePolarPoint(station, setup.bearing, BEARING_BASELINE)].map(
    (point) => convertPoint(point),
  );
  return { ...setup, control, bearing: start && end ? computeBearing(start, end) : setup.bearing };
}
