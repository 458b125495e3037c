import { computeSinCos } from '@/core/angles';

import { COMPASS_POINT } from './compassWords';
import type { TokenizedText } from './tokenizeText';

const NAME_END =
  /(?:^| )(?:[BAL]\d|(?:a distance|and|to|for|at|along|parallel|forming|about|part of the)\b|[;(])/;
const STREET =
  /(\S+) (?:(?:st|nd|rd|th) )?(street|avenue|road|lane|drive|boulevard|highway|place|alley)\b|\bavenue [a-z]\b/;
const SIDE = new RegExp(
  `${COMPASS_POINT}[a-z]* (?:boundary |property |lot )?(?:line|side|boundary)`,
);
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'];
const NUMBERED_COURSE = new RegExp(
  `^(?:the |said ){0,2}(${ORDINALS.join('|')})[ -](?:[a-z]+ ){0,2}(?:course|line)`,
);
const FILLER = /\b(?:the|said|aforesaid|of|thereof)\b|\./g;
/** Directions within 1" are one. */
const MAX_SINE = 5e-6;

export function areParallel(firstBearing: number, secondBearing: number): boolean {
  return Math.abs(computeSinCos(firstBearing - secondBearing).sin) < MAX_SINE;
}

interface LineName {
  /** "west" in "the west line of Lot 3". Both sides of a street have the same direction, and no side. */
  side: string;
  owner: string;
}

/** The directions of the streets and lot lines that earlier calls follow. */
export class NamedLines {
  /** The bearing is null for a line that calls follow in more than one direction. */
  private readonly bearings = new Map<string, number | null>();
  /** The bearing of each course so far; null for a curve and for one that was not read. */
  readonly courseBearings: (number | null)[] = [];

  constructor(private readonly tokens: TokenizedText) {}

  /** `words` start with the name. Undefined for an unknown line, and null for one that bends. */
  findBearing(words: string): number | null | undefined {
    const ordinal = NUMBERED_COURSE.exec(words)?.[1];
    if (ordinal) return this.courseBearings[ORDINALS.indexOf(ordinal)] ?? null;
    const { side, owner } = this.parseName(words);
    return this.bearings.get(`${side}|${owner}`);
  }

  addLine(words: string, bearing: number): void {
    const { side, owner } = this.parseName(words);
    if (side === '' && owner === '') return;
    const knownBearing = this.bearings.get(`${side}|${owner}`);
    const isStraight =
      knownBearing === undefined || (knownBearing !== null && areParallel(bearing, knownBearing));
    this.bearings.set(`${side}|${owner}`, isStraight ? bearing : null);
    // "Said west line" is the last one.
    if (side !== '') this.bearings.set(`${side}|`, isStraight ? bearing : null);
  }

  private parseName(words: string): LineName {
    const name = words
      .split(NAME_END, 1)[0]
      .replace(/N\d+/g, (token) => this.tokens.getFigure(token).value);
    const owner = name.replace(SIDE, '').replace(FILLER, '').replace(/ +/g, ' ').trim();
    const street = STREET.exec(owner);
    return street ? { side: '', owner: street[0] } : { side: SIDE.exec(name)?.[1] ?? '', owner };
  }
}
