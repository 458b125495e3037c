import type { Accuracy } from '@/domain/geodesy/coordinateAccuracy';
import type { GnssSolution } from '@/model/observation';

import { type NmeaPosition, parseSentence } from './parseSentence';

/** A GGA position with the GST and GSA values that belong to it. */
export interface NmeaEpoch extends NmeaPosition, GnssSolution {
  accuracy: Accuracy;
}

const DAY_MS = 86_400_000;
/** Receivers can send GST and GSA less often than GGA. */
const MAX_GST_AGE_MS = 2000;
const MAX_GSA_AGE_MS = 10_000;
/** Many receivers never report more in GGA. */
const GGA_SATELLITE_LIMIT = 12;
const UNKNOWN_ACCURACY: Accuracy = { horizontal: null, vertical: null };

/** The time with `timeOfDay` that is nearest to `referenceTime`. All are in milliseconds. */
export function resolveTimeOfDay(timeOfDay: number, referenceTime: number): number {
  return timeOfDay + Math.round((referenceTime - timeOfDay) / DAY_MS) * DAY_MS;
}

function computeInterval(firstTimeOfDay: number, secondTimeOfDay: number): number {
  return Math.abs(resolveTimeOfDay(firstTimeOfDay, secondTimeOfDay) - secondTimeOfDay);
}

type Constellation = { satelliteCount: number; pdop: number | null };

/** Joins the sentences of each epoch, which receivers send in different orders. */
export class EpochAssembler {
  private position: NmeaPosition | null = null;
  private estimate: { timeOfDay: number; accuracy: Accuracy } | null = null;
  /** The sum of consecutive GSA sentences, one for each satellite system. */
  private partialConstellation: Constellation | null = null;
  private constellation: (Constellation & { timeOfDay: number }) | null = null;

  /** Returns true when `text` starts an epoch or gives the current one its accuracy. */
  addSentence(text: string): boolean {
    const sentence = parseSentence(text);
    if (sentence?.type === 'GSA') {
      const previousCount = this.partialConstellation?.satelliteCount ?? 0;
      const pdop = sentence.pdop ?? this.partialConstellation?.pdop ?? null;
      this.partialConstellation = { satelliteCount: previousCount + sentence.satelliteCount, pdop };
      return false;
    }
    if (sentence?.type === 'GGA') this.setPosition(sentence.position);
    if (this.partialConstellation && this.position) {
      this.constellation = { ...this.partialConstellation, timeOfDay: this.position.timeOfDay };
    }
    this.partialConstellation = null;
    if (sentence?.type !== 'GST') return sentence !== null;
    this.estimate = sentence;
    return sentence.timeOfDay === this.position?.timeOfDay;
  }

  /** Null while the receiver has no fix. */
  getEpoch(): NmeaEpoch | null {
    const { position } = this;
    if (!position) return null;
    const selectRecent = <Value extends { timeOfDay: number }>(
      value: Value | null,
      maxAgeMs: number,
    ): Value | null =>
      value && computeInterval(value.timeOfDay, position.timeOfDay) <= maxAgeMs ? value : null;
    const constellation = selectRecent(this.constellation, MAX_GSA_AGE_MS);
    const { horizontal, vertical } =
      selectRecent(this.estimate, MAX_GST_AGE_MS)?.accuracy ?? UNKNOWN_ACCURACY;
    return {
      ...position,
      accuracy: {
        horizontal: horizontal && Math.max(horizontal, position.roundingError.horizontal),
        vertical: vertical && Math.max(vertical, position.roundingError.vertical),
      },
      pdop: constellation?.pdop ?? null,
      satelliteCount:
        position.satelliteCount === GGA_SATELLITE_LIMIT
          ? Math.max(GGA_SATELLITE_LIMIT, constellation?.satelliteCount ?? 0)
          : position.satelliteCount,
    };
  }

  private setPosition(position: NmeaPosition | null): void {
    // The accuracy of a fixed epoch must not be shown for the float epoch that follows it.
    const isTypeChanged = position?.fixType !== this.position?.fixType;
    if (isTypeChanged && this.estimate?.timeOfDay !== position?.timeOfDay) this.estimate = null;
    this.position = position;
  }
}
