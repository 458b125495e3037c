import { formatEntry } from '@/quantities/formatEntry';
import { parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

import { findCompassBearing } from './compassWords';
import { type Clause, getTokenValue } from './tokenizeClause';

/** Lengths that are not the length of the course: widths, offsets and marks that it passes. */
const OTHER_LENGTHS = new RegExp(
  [
    String.raw`L\d+ (?:wide|in width|(?:public |private )?(?:roadway|road|street|alley|lane|easement|strip))`,
    String.raw`L\d+ (?:distant |perpendicular )?(?:(?:north|south|east|west)[a-z]* )?(?:of|from|therefrom)\b`,
    String.raw`(?:width of|\bto an?) L\d+`,
    String.raw`\bat(?: a distance of)? L\d+(?=.* L\d)`,
  ].join('|'),
  'g',
);
const OTHER_BEARINGS =
  /\b(?:which|whence|witness|reference)\b[^B]{0,240}bears B\d+(?: (?:(?:for )?a distance of )?L\d+)?/g;
/** In order of preference. */
const LENGTH_PATTERNS = [
  /(?:total (?:distance|length)|in all)(?: a(?: total)? distance)?(?: of)? [LN]\d+|L\d+ in all/,
  /(?<!\bto an? .*)distance of L\d+/,
  /L\d+|(?:distance of|[BA]\d+) N\d+(?= ?(?:$|[.;"]|to\b|along\b))/,
];
/** A cardinal direction that is the course, not part of a name such as "the north line". */
const CARDINAL_COURSE =
  /(?:^|\b(?:then|thence|due|run|running|continue|continuing) )(north|east|south|west) (?![BAN]\d|line|side|of\b)|\b(north|east|south|west) (?:(?:for )?a distance of )?L\d|^(?:thence )?L\d+ (north|east|south|west)\b/;
/** A partial reading of these would be a plausible but wrong call. */
const UNREADABLE_PATTERNS = [
  // Two courses.
  /B\d+.* B\d+ (?:a distance of )?L\d/,
  /L\d+ [^L]*(?:\bB\d+ [^BL]*|(?<!the )\b(?:north|south|east|west|[nsew]) )L\d/,
  // A quadrant bearing with a damaged figure.
  /^[^B]*(?<!the |said )\b(?:north|south|[ns])\.? [NA]\d+ [^B]{0,24}\b(?:east|west|[ew])\b/,
  // A length in a unit that has no single definition, or whose second part has no unit.
  /^[^L]*N\d+ (?:varas?|vrs?|arpents?|paces|steps)\b/,
  /^[^L]*L\d+ and N\d/,
  // A damaged total, after the distance to a mark that the course passes.
  /(?<!L\d+ )\b(?:in all|total distance)\b(?![a-z ]{0,24}(?:L\d|(?:of|all) N\d))/,
];
const DEFLECTION = /\b(?:deflect|turn)[a-z]* (?:[a-z]+ ){0,6}A\d+/;
const CONTINUATION = /\btangent (?:to|with|thereto)\b|\b(?:same|last described) (?:course|bearing)/;

function readBearing(
  clause: Clause,
  text: string,
  entryBearing: number | null,
  format: EntryFormat,
): string | null {
  const formatBearing = (bearing: number | null): string | null =>
    bearing === null ? null : formatEntry(bearing, 'bearing', format);
  const quadrant = /B\d+/.exec(text);
  if (quadrant) return getTokenValue(clause, quadrant[0]);
  const angle = /A\d+/.exec(text);
  if (!angle) {
    const isContinued = CONTINUATION.test(text) && !/\bno[nt][ -]?tangent/.test(text);
    return formatBearing(isContinued ? entryBearing : findCompassBearing(text, CARDINAL_COURSE));
  }
  const angleText = getTokenValue(clause, angle[0]);
  if (!DEFLECTION.test(text)) {
    // Beside a compass point or the word "angle" it is not a whole-circle bearing.
    const isRelative =
      /\b(?:north|south|[ns]\.?|angle(?: of)?) A\d|A\d+ (?:north|south|east|west|[ew])\b/.test(
        text,
      );
    return isRelative ? null : angleText;
  }
  const side = /\b(left|right)\b/.exec(text)?.[1];
  const deflection = parseEntry(angleText, 'angle', format);
  if (!side || !deflection.ok || entryBearing === null || /interior|exterior/.test(text))
    return null;
  return formatBearing(entryBearing + (side === 'right' ? deflection.value : -deflection.value));
}

/** The cells of a straight call. `entryBearing` is the direction in which the previous call ends. */
export function readLine(
  clause: Clause,
  entryBearing: number | null,
  format: EntryFormat,
): Record<string, string> | null {
  if (/^N\d+ [LN]\d+$/.test(clause.text))
    return { type: 'line', bearing: clause.values[0], distance: clause.values[1] };
  const text = clause.text
    .replace(/ ?(?:\([^()]*\)|\[[^[\]]*\])/g, '')
    .replace(OTHER_BEARINGS, '')
    .replace(OTHER_LENGTHS, '');
  if (UNREADABLE_PATTERNS.some((pattern) => pattern.test(text))) return null;
  const bearing = readBearing(clause, text, entryBearing, format);
  const length = LENGTH_PATTERNS.map((pattern) => pattern.exec(text)?.[0]).find(Boolean);
  if (bearing === null || !length) return null;
  return { type: 'line', bearing, distance: getTokenValue(clause, length.replace(/^[BA]\d+/, '')) };
}
