import { computeSum } from '@/core/statistics';
import { findControlPoint } from '@/domain/fieldBook/orientInstrument';
import { isBacksight, reduceInstrumentSetup } from '@/domain/fieldBook/reduceInstrumentSetup';
import { getTargetId } from '@/domain/fieldBook/sets';
import { computeDistance } from '@/domain/geometry/plane';
import type {
  ControlPoint,
  InstrumentSetup,
  Pointing,
  PointingOffset,
  PointingValues,
  SetupRecords,
  Taping,
} from '@/model/fieldBook';

/** Each returns its argument when the record keeps its lengths. */
export interface FieldBookReinterpretation {
  reinterpretSetup(setup: InstrumentSetup): InstrumentSetup;
  reinterpretPointing(pointing: Pointing): Pointing;
  reinterpretTaping(taping: Taping): Taping;
}

function scaleOffset(offset: PointingOffset, ratio: number, distanceRatio: number): PointingOffset {
  if (offset.kind === 'twoPrism')
    return {
      ...offset,
      distance: offset.distance * distanceRatio,
      extension: offset.extension * ratio,
    };
  if (offset.kind !== 'distance') return offset;
  return { ...offset, out: offset.out * ratio, right: offset.right * ratio, up: offset.up * ratio };
}

/** `distanceRatio` applies to the measured distances, and `ratio` to the other lengths. */
function scalePointing<Values extends PointingValues & Pick<Pointing, 'original'>>(
  values: Values,
  ratio: number,
  distanceRatio = ratio,
): Values {
  const { distance, targetHeight, offset, original } = values;
  return {
    ...values,
    distance: distance && distance * distanceRatio,
    targetHeight: targetHeight * ratio,
    ...(offset && { offset: scaleOffset(offset, ratio, distanceRatio) }),
    ...(original && { original: scalePointing(original, ratio, distanceRatio) }),
  };
}

function scaleSetup<
  Values extends Pick<InstrumentSetup, 'instrumentHeight' | 'corrections' | 'original'>,
>(values: Values, ratio: number): Values {
  const { instrumentHeight, corrections, original } = values;
  return {
    ...values,
    instrumentHeight: instrumentHeight * ratio,
    corrections: { ...corrections, prismConstant: corrections.prismConstant * ratio },
    ...(original && { original: scaleSetup(original, ratio) }),
  };
}

function scaleTaping({ measurement, ...taping }: Taping, ratio: number): Taping {
  if (measurement.kind === 'faces') {
    const faces = measurement.faces.map((face) => ({ ...face, distance: face.distance * ratio }));
    return { ...taping, measurement: { ...measurement, faces } };
  }
  const [first, second] = measurement.distances;
  return { ...taping, measurement: { ...measurement, distances: [first * ratio, second * ratio] } };
}

/** Metres. The sum of the differences between the measured and known lengths of the backsights. */
function computeBacksightMisfit({ setup, pointings }: SetupRecords, ratio: number): number {
  const reduction = reduceInstrumentSetup({
    setup,
    pointings: pointings.filter(isBacksight).map((pointing) => scalePointing(pointing, ratio)),
  });
  if (!reduction.ok) return Infinity;
  return computeSum(reduction.value.backsights, (sight) => {
    const point = findControlPoint(setup, getTargetId(sight));
    return point && sight.horizontalDistance !== null
      ? Math.abs(sight.horizontalDistance - computeDistance(reduction.value.station, point))
      : 0;
  });
}

/**
 * Lengths that were entered with misread coordinates were misread by the same `unitRatio`, unless
 * their file stated its unit or their backsights fit the new coordinates as they are.
 * `reinterpretControl` returns null for a point whose records keep their lengths.
 */
export function reinterpretFieldBook(
  book: readonly SetupRecords[],
  unitRatio: number,
  reinterpretControl: (point: ControlPoint) => ControlPoint | null,
): FieldBookReinterpretation {
  const hasMisreadControl = ({ control: [first] }: Taping | InstrumentSetup): boolean =>
    unitRatio !== 1 && Boolean(first && reinterpretControl(first));
  const fitsNewControl = ({ setup, pointings }: SetupRecords): boolean => {
    const control = setup.control.map((point) => reinterpretControl(point) ?? point);
    const records = { setup: { ...setup, control }, pointings };
    // Two kinds of foot fit about equally well, which is no evidence.
    return 2 * computeBacksightMisfit(records, 1) < computeBacksightMisfit(records, unitRatio);
  };
  const candidates = book.filter(({ setup }) => !setup.hasStatedUnit && hasMisreadControl(setup));
  // The setups of one raw file have one unit, and one time of creation.
  const correctTimes = new Set(
    candidates.filter(fitsNewControl).map(({ setup }) => setup.createdAt),
  );
  const misreadIds = new Set(
    candidates.flatMap(({ setup }) => (correctTimes.has(setup.createdAt) ? [] : setup.id)),
  );
  return {
    reinterpretSetup: (setup) => (misreadIds.has(setup.id) ? scaleSetup(setup, unitRatio) : setup),
    reinterpretPointing: (pointing) =>
      misreadIds.has(pointing.setupId)
        ? scalePointing(pointing, unitRatio, pointing.hasStatedUnit ? 1 : unitRatio)
        : pointing,
    reinterpretTaping: (taping) =>
      hasMisreadControl(taping) ? scaleTaping(taping, unitRatio) : taping,
  };
}
