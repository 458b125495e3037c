import * as z from 'zod/mini';

import { findAdjacentPeg, type StakeLine } from '@/domain/stakeout/stakeLine';
import { findStationDistance } from '@/domain/stakeout/stakeTarget';
import type { LineDesignLink } from '@/model/stakedPeg';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import { usePegParameter } from './usePegParameter';
import { usePoleReader } from './usePoleReader';

export interface PegStation {
  /** Null guides to the nearest position on the line. */
  station: LineDesignLink['station'];
  /** The distance of the current peg, or of the pole when no peg is chosen. */
  readDistance: () => number | null;
  selectChainage: (chainage: number | null) => void;
  /** Undefined at that end of the line. */
  createStepHandler: (direction: 1 | -1) => (() => void) | undefined;
}

const distanceSchema = z.nullable(z.number());

export function getDefaultPegInterval(lengthUnit: LengthUnit): number {
  return (lengthUnit === 'm' ? 10 : 25) * METRES_PER_UNIT[lengthUnit];
}

/** The chainage being staked on `line`, which steps by `interval` metres. */
export function usePegStation(
  line: StakeLine | null,
  interval: number,
  targetKey: string,
): PegStation {
  const readPosition = usePoleReader();
  const [distance, setDistance] = usePegParameter('pegDistance', targetKey, distanceSchema, null);
  const readDistance = (): number | null => {
    const position = readPosition();
    return distance ?? (line && position && line.findNearestStation(position).distance);
  };
  return {
    station:
      line && distance !== null
        ? { chainage: line.computeStation(distance).chainage, distance }
        : null,
    readDistance,
    selectChainage: (chainage) =>
      setDistance(
        line && chainage !== null
          ? findStationDistance(line, { chainage, distance: readDistance() ?? 0 })
          : null,
      ),
    createStepHandler(direction) {
      if (
        !line ||
        (distance !== null && findAdjacentPeg(line, distance, interval, direction) === null)
      )
        return undefined;
      return () => {
        const start = readDistance();
        const endDistance = line.keyDistances[direction > 0 ? line.keyDistances.length - 1 : 0];
        setDistance(
          start === null ? 0 : (findAdjacentPeg(line, start, interval, direction) ?? endDistance),
        );
      };
    },
  };
}
