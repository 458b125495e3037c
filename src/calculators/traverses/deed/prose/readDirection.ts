import { type Message, msg } from '@/core/message';
import { formatEntry } from '@/quantities/formatEntry';

import { type CallContext, parseToken, readBearingText } from './callContext';
import { COMPASS_POINT, findCompassBearing, isTowards } from './compassWords';
import { areParallel } from './namedLines';

/** The direction of a straight call, and what gave it. */
export interface Direction {
  text: string;
  token?: string;
  phrases?: (string | undefined)[];
  note?: Message;
  isAssumed?: boolean;
}

const CARDINAL = '(north|east|south|west)';
const VERB = String.raw`(?:^|\b(?:due|true|run|runs|running|continue|continuing|extending|proceed|go) )`;
/** A cardinal direction that is the course, not part of a name such as "the north line". */
const LEADING_CARDINAL = new RegExp(
  String.raw`${VERB}${CARDINAL}(?= (?:L\d|(?:along|on|upon|with|parallel|perpendicular|at|a|for|and|in|following|across|through|crossing|leaving|about|approximately)\b))|^L\d+ (?:due )?${CARDINAL}\b`,
);
const TRAILING_CARDINAL = new RegExp(String.raw`\b${CARDINAL} (?:(?:for )?a distance of )?L\d+`);
const HEADING = new RegExp(
  String.raw`(?:${VERB}|\bin an? (?:general )?)${COMPASS_POINT}(?:erly|wardly|wards?)?\b|\b${COMPASS_POINT}(?:erly|wardly)(?= (?:L\d|a distance|along|parallel|at right))`,
);
const PARALLEL = /\bparallel (?:(?:with|to) (?:and )?|thereto)/;
const PERPENDICULAR =
  /\b(?:at (?:a )?right angles?|perpendicular(?:ly)?)(?: (?:to|with|from) (?!the (?:left|right)\b)| thereto)?/;
const ALONG = /\b(?:along|upon|on) (?!an? (?:line|course|bearing))/;
const LAST_COURSE = /^(?:the |said ){0,2}(?:last|previous|preceding|prior)\b/;
const ANGLE =
  /\b(deflect|turn|interior|exterior|included|angle)[a-z]* (?:[a-z]+ ){0,6}(A\d+)|(A\d+) (?:to the )?(?:left|right)\b/;
const CONTINUATION =
  /\btangent (?:to|with|thereto)\b|\b(?:same|last described) (?:course|bearing|direction)|^(?:and )?continuing(?= (?:(?:for|an?|further|additional|distance|of) )*L\d)/;
const NATURAL_BOUNDARY = /\b(?:creek|river|branch|brook|stream|shore|meander|ditch|ridge|bank)/;

export const RELATION = new RegExp(`${PARALLEL.source}|${PERPENDICULAR.source}|${ANGLE.source}`);

function createDirection(
  bearing: number,
  { format }: CallContext,
  details: Omit<Direction, 'text'>,
): Direction {
  return { text: formatEntry(bearing, 'bearing', format), ...details };
}

function getFollowingText({ 0: words, index, input }: RegExpExecArray): string {
  return input.slice(index + words.length);
}

/** 1 for right, -1 for left and 0 when `text` says neither. */
function readTurnSign(text: string): number {
  const side = /\b(left|right)\b(?! angle)/.exec(text)?.[1];
  return side ? (side === 'right' ? 1 : -1) : 0;
}

/** Whether `name` is that of the last course, or of a line that it follows. */
function isLastCourse(name: string, entryBearing: number, { namedLines }: CallContext): boolean {
  if (/^[^L]{0,60}\b(?:last|previous|preceding|prior)/.test(name))
    return !/^[^L]{0,60}\bchord/.test(name);
  const bearing = namedLines.findBearing(name) ?? null;
  return bearing !== null && areParallel(bearing, entryBearing);
}

/** A deflection, or an angle between this course and the last, whose side the words must settle. */
function readAngle(match: RegExpExecArray, context: CallContext): Direction | null {
  const { input: text } = match;
  const token = match[2] ?? match[3];
  const angle = parseToken(token, 'angle', context);
  const { entryBearing } = context;
  const reference = /^ (?:(?:to the )?(?:left|right) )?(?:with|from) /.exec(
    getFollowingText(match),
  );
  if (angle === null || entryBearing === null) return null;
  if (reference && !isLastCourse(getFollowingText(reference), entryBearing, context)) return null;
  const sideSign = Number(/\binterior/.test(text)) - Number(/\bexterior/.test(text));
  const isDeflection = sideSign === 0 && (/\b(?:deflect|turn)/.test(text) || !match[1]);
  const computeBearing = (sign: number): number =>
    entryBearing + sign * (isDeflection ? angle : 180 - angle);
  const heading = findCompassBearing(text, HEADING);
  let signs = [1, -1].filter(
    (sign) => heading === null || isTowards(computeBearing(sign), heading),
  );
  const turnSign = readTurnSign(text);
  if (isDeflection && turnSign !== 0) signs = signs.filter((sign) => sign === turnSign);
  // "An angle of 80° to the right" is a deflection to some writers and an angle from the back sight to others.
  else if (sideSign === 0 && turnSign !== 0 && angle !== 90) return null;
  else if (signs.length > 1)
    signs = signs.filter((sign) => sign === sideSign * context.interiorSign);
  if (signs.length !== 1) return null;
  if (sideSign !== 0) context.interiorSign = signs[0] * sideSign;
  return createDirection(computeBearing(signs[0]), context, {
    token,
    phrases: [HEADING.exec(text)?.[0], match[0], /\b(?:left|right)\b/.exec(text)?.[0]],
    note: msg('Turned from the previous call'),
  });
}

/** The bearing of a line that `match`, of `PARALLEL` or `PERPENDICULAR`, refers to. */
function findReferenceBearing(
  match: RegExpExecArray,
  context: CallContext,
): number | null | undefined {
  const name = getFollowingText(match);
  const isNamed = match[0].endsWith(' ') && !LAST_COURSE.test(name);
  return isNamed ? context.namedLines.findBearing(name) : context.entryBearing;
}

/** The course runs either way on this bearing. Undefined when it refers to no known line. */
function findAxis(
  text: string,
  context: CallContext,
): { bearing: number | null; phrase: string } | undefined {
  for (const [pattern, angle] of [
    [PARALLEL, 0],
    [PERPENDICULAR, 90],
  ] as const) {
    const match = pattern.exec(text);
    const bearing = match ? findReferenceBearing(match, context) : undefined;
    if (match && bearing !== undefined)
      return { bearing: bearing === null ? null : bearing + angle, phrase: match[0] };
  }
  const along = context.canAssume && ALONG.exec(text);
  const bearing = along ? context.namedLines.findBearing(getFollowingText(along)) : undefined;
  return along && bearing !== undefined ? { bearing, phrase: along[0] } : undefined;
}

function readRelatedDirection(text: string, context: CallContext): Direction | null {
  const axis = findAxis(text, context);
  if (!axis || axis.bearing === null || /\b(?:due|nearly|approximately|about) (?!L\d)/.test(text))
    return null;
  const turnSign = readTurnSign(text);
  const { entryBearing } = context;
  const heading =
    findCompassBearing(text, HEADING) ??
    (turnSign && entryBearing !== null ? entryBearing + 90 * turnSign : null);
  const bearing = [axis.bearing, axis.bearing + 180].find(
    (value) => heading !== null && isTowards(value, heading),
  );
  if (bearing === undefined) return null;
  return createDirection(bearing, context, {
    phrases: [HEADING.exec(text)?.[0], axis.phrase],
    note: msg('Direction taken from an earlier call'),
  });
}

/** The first call takes its compass word as its bearing. So does a later one, while all are square. */
function assumeDirection(text: string, context: CallContext): Direction | null {
  const heading = findCompassBearing(text, HEADING);
  if (!context.canAssume || heading === null || NATURAL_BOUNDARY.test(text)) return null;
  const bearings = context.namedLines.courseBearings.filter((bearing) => bearing !== null);
  const details = { phrases: [HEADING.exec(text)?.[0]], isAssumed: true };
  if (bearings.length === 0) {
    return createDirection(heading, context, {
      ...details,
      note: msg('The description gives no bearing, so this one is assumed'),
    });
  }
  const isSquare = bearings.every((bearing) => areParallel(2 * heading, 2 * bearing));
  if (!isSquare || findAxis(text, context) || !(RELATION.test(text) || ALONG.test(text)))
    return null;
  return createDirection(heading, context, {
    ...details,
    note: msg('The description gives no angle, so this call is assumed square to the first'),
  });
}

/** Records the lines that a straight call on `bearing` follows or crosses at right angles. */
export function addNamedLines(text: string, bearing: number, { namedLines }: CallContext): void {
  const courseText = text.replace(/(L\d+ .*?)\bto\b.*/, '$1');
  for (const [pattern, angle] of [
    [ALONG, 0],
    [PARALLEL, 0],
    [PERPENDICULAR, 90],
  ] as const) {
    const match = pattern.exec(pattern === ALONG ? courseText : text);
    if (match?.[0].endsWith(' ') && !NATURAL_BOUNDARY.test(courseText))
      namedLines.addLine(getFollowingText(match), bearing + angle);
  }
}

export function readStatedDirection(token: string, context: CallContext): Direction | null {
  const text = readBearingText(token, context);
  const isTurned = !token.startsWith('B') && context.azimuthOrigin !== 0;
  const note = isTurned ? msg('An azimuth from south, turned by 180°') : undefined;
  return text === null ? null : { text, token, note };
}

/** An angle is an azimuth after that word, or where it stands alone before the length. */
function readAzimuth(text: string, context: CallContext): Direction | null {
  const match =
    /(?:^|\b(?:run|running|azimuth|bearing|course)(?: of)? )(A\d+)|(A\d+) (?:for )?(?:a distance of )?L\d/.exec(
      text,
    );
  const isBesideCompassPoint =
    /\b(?:north|south|[ns])[a-z]*\.? A\d|A\d+ (?:north|south|east|west|[ew]\b)|\bangle/.test(text);
  return match && !isBesideCompassPoint ? readStatedDirection(match[1] ?? match[2], context) : null;
}

/** Without a comma before it, the word can end a name such as "Market Street East". */
function findTrailingCardinal(
  text: string,
  isSetOff: (phrase: string) => boolean,
): RegExpExecArray | null {
  const match = TRAILING_CARDINAL.exec(text);
  if (!match || HEADING.test(text)) return null;
  return isSetOff(match[0]) || /\b(?:lines?|lands?|same|thereof) $/.test(text.slice(0, match.index))
    ? match
    : null;
}

/** `isSetOff` tells whether a comma precedes a phrase of `text` in the source. */
export function readDirection(
  text: string,
  context: CallContext,
  isSetOff: (phrase: string) => boolean,
): Direction | null {
  const token = /B\d+/.exec(text)?.[0];
  if (token) return readStatedDirection(token, context);
  if (/A\d/.test(text)) {
    const angle = ANGLE.exec(text);
    return angle ? readAngle(angle, context) : readAzimuth(text, context);
  }
  const continuation =
    !RELATION.test(text) && !/\bno[nt][ -]?tangent/.test(text) && CONTINUATION.exec(text);
  if (continuation) {
    const { entryBearing } = context;
    const heading = findCompassBearing(text, HEADING);
    if (entryBearing === null || (heading !== null && !isTowards(entryBearing, heading)))
      return null;
    return createDirection(entryBearing, context, {
      phrases: [continuation[0]],
      note: msg('Continues the previous call'),
    });
  }
  const relatedDirection = readRelatedDirection(text, context);
  if (relatedDirection) return relatedDirection;
  const cardinal = LEADING_CARDINAL.exec(text) ?? findTrailingCardinal(text, isSetOff);
  const bearing = cardinal && findCompassBearing(cardinal[0], new RegExp(CARDINAL));
  return cardinal && bearing !== null
    ? createDirection(bearing, context, { phrases: [cardinal[0]] })
    : assumeDirection(text, context);
}
