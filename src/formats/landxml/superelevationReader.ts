import { sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import { computeSum } from '@/core/statistics';
import { computeSweep, sliceElements } from '@/domain/alignment/elements';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import type { Alignment } from '@/model/datasets/alignment';
import type { SuperelevationStation } from '@/model/datasets/road';

import { findChild, getChildText, listElements, type XmlElement } from '../xml/element';
import { LandXmlError, type ReadContext, readNumbers } from './document';

/** The stations of one curve: from normal crossfall, through full superelevation, and back. */
interface CurveRotation {
  entry: SuperelevationStation[];
  full: SuperelevationStation[];
  exit: SuperelevationStation[];
}

/** The schema allows a rate as a ratio or in percent. No curve is banked by 0.2% or by 20%. */
const MAX_RATIO = 0.2;

/** The change of direction between two distances, positive to the right. */
export function computeCurveSweep(alignment: Alignment, from: number, to: number): number {
  const elements = sliceElements(alignment, from - LENGTH_TOLERANCE, to + LENGTH_TOLERANCE);
  return computeSum(elements, computeSweep);
}

function readRotation(
  element: XmlElement,
  { document, startStation }: ReadContext,
  alignment: Alignment,
): CurveRotation {
  const readValue = (name: string): number | undefined => {
    const child = findChild(element, name);
    return child && readNumbers(child)[0];
  };
  const requireChild = (name: string): number => {
    const value = readValue(name);
    if (value === undefined)
      throw new LandXmlError(
        msg('{name} has no {attribute}', { name: element.name, attribute: name }),
      );
    return value;
  };
  const convertStation = (station: number): number =>
    station * document.metresPerUnit - startStation;
  const fullDistances = ['FullSuperSta', 'RunoffSta'].map(requireChild).map(convertStation);
  const statedRate = Math.abs(requireChild('FullSuperelev'));
  const rate = statedRate < MAX_RATIO ? 100 * statedRate : statedRate;

  // Programs disagree on the sign of the rate, so the low side is the inside of the curve.
  const sweep = computeCurveSweep(alignment, fullDistances[0], fullDistances[1]);
  if (sweep === 0) throw new LandXmlError(msg('Its full superelevation is not on a curve'));
  const isRightLow = sweep > 0 !== (getChildText(element, 'AdverseSE') === 'adverse');
  const createStation = (
    startDistance: number,
    high: number | null,
    low: number | null,
  ): SuperelevationStation =>
    isRightLow
      ? { startDistance, left: high, right: low, followingSide: 'right' }
      : { startDistance, left: low, right: high, followingSide: 'left' };
  const readStations = (name: string, high: number | null): SuperelevationStation[] => {
    const station = readValue(name);
    return station === undefined ? [] : [createStation(convertStation(station), high, null)];
  };
  const rotation = {
    entry: [...readStations('BeginRunoutSta', null), ...readStations('BeginRunoffSta', 0)],
    full: fullDistances.map((distance) => createStation(distance, rate, -rate)),
    exit: [...readStations('StartofRunoutSta', 0), ...readStations('EndofRunoutSta', null)],
  };
  if (!isInOrder([...rotation.entry, ...rotation.full, ...rotation.exit]))
    throw new LandXmlError(msg('Its stations are out of order'));
  return rotation;
}

function isInOrder(stations: readonly SuperelevationStation[]): boolean {
  return stations.every(
    ({ startDistance }, index) => index === 0 || startDistance >= stations[index - 1].startDistance,
  );
}

function isNormalCrossfall(station: SuperelevationStation | undefined): boolean {
  return station?.left === null && station.right === null;
}

/** Curves with no normal crossfall between them are joined by one plane, which rotates evenly. */
function joinRotations(
  rotations: CurveRotation[],
  { warnings }: ReadContext,
): SuperelevationStation[] {
  let joinedCount = 0;
  rotations.slice(1).forEach((next, index) => {
    const previous = rotations[index];
    const hasCrown = isNormalCrossfall(previous.exit.at(-1)) && isNormalCrossfall(next.entry[0]);
    if (hasCrown && isInOrder([...previous.exit, ...next.entry])) return;
    const { startDistance, left, right } = previous.full[1];
    previous.full[1] = { startDistance, left, right };
    previous.exit = next.entry = [];
    joinedCount++;
  });
  const stations = rotations.flatMap(({ entry, full, exit }) => [...entry, ...full, ...exit]);
  if (!isInOrder(stations)) throw new LandXmlError(msg('Its stations are out of order'));
  if (joinedCount > 0) {
    const message = msg(
      '{count, plural, one {# pair of curves has} other {# pairs of curves have}} no normal crossfall between them. The road rotates evenly from one full superelevation to the next.',
      { count: joinedCount },
    );
    warnings.push({ code: 'joinedSuperelevation', message });
  }
  if (stations.length > 0 && ![stations[0], stations.at(-1)].every(isNormalCrossfall)) {
    const message = msg(
      'The first or last curve has no run-out station, so its crossfall holds to that end of the road.',
    );
    warnings.push({ code: 'openSuperelevation', message });
  }
  return stations;
}

/** One faulty curve leaves out all of them, because a road with only some would look complete. */
export function readSuperelevation(
  context: ReadContext,
  alignment: Alignment,
): SuperelevationStation[] {
  try {
    const rotations = listElements(context.source, 'Superelevation')
      // A curve that keeps its normal crossfall is written as an empty element.
      .filter(({ children }) =>
        children.some(({ name }) => name !== 'Feature' && name !== 'AdverseSE'),
      )
      .map((element) => readRotation(element, context, alignment));
    return joinRotations(
      sortByKey(rotations, ({ full }) => full[0].startDistance),
      context,
    );
  } catch (error) {
    if (!(error instanceof LandXmlError)) throw error;
    const message = msg('The superelevation is left out. {reason}', {
      reason: [error.reason].flat(),
    });
    context.warnings.push({ code: 'superelevationRefused', message });
    return [];
  }
}
