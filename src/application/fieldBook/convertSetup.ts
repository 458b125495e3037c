import type { GridConversion } from '@/domain/geodesy/change/gridConversion';
import { computeBearing, computeDistance, computePolarPoint } from '@/domain/geometry/plane';
import type { InstrumentSetup } from '@/model/fieldBook';

/** Metres. A given bearing and scale factor are carried to another grid along a sight of this length. */
const BASELINE_LENGTH = 100;

/** `setup` on another grid. The review of the change then applies the new combined factor. */
export function convertSetup(
  setup: InstrumentSetup,
  convertPoint: GridConversion,
): InstrumentSetup {
  const { method, bearing, corrections } = setup;
  const [origin] = setup.control;
  if (!origin) return setup;
  const control = setup.control.map((point) => {
    const { e, n } = convertPoint(point) ?? point;
    return { ...point, e, n };
  });
  const target = computePolarPoint(origin, bearing, BASELINE_LENGTH);
  const [start, end] = [convertPoint(origin), convertPoint(target)];
  // `convertPoint` returns a calibration mark as it is, which gives no rotation or scale.
  if (!start || !end || start === origin || end === target) return { ...setup, control };
  const scaleRatio = computeDistance(start, end) / BASELINE_LENGTH;
  return {
    ...setup,
    control,
    bearing: method === 'bearing' || method === 'circle' ? computeBearing(start, end) : bearing,
    corrections: {
      ...corrections,
      scaleFactor: corrections.scaleFactor && corrections.scaleFactor * scaleRatio,
    },
  };
}
