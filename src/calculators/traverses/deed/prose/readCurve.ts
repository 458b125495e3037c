import { computeSinCos } from '@/core/angles';
import { formatEntry } from '@/quantities/formatEntry';
import { parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

import { COMPASS_POINT, findCompassBearing } from './compassWords';
import { type Clause, getTokenValue } from './tokenizeClause';

type Turn = 'left' | 'right';

type Element =
  | 'radius'
  | 'arc'
  | 'delta'
  | 'chord'
  | 'chordBearing'
  | 'tangentBearing'
  | 'tangentLength'
  | 'toCentre'
  | 'fromCentre'
  | 'radial';

type Elements = Partial<Record<Element, string>>;

export interface CurveContext {
  /** The end of the previous clause, which can introduce the curve. */
  introduction: Clause | null;
  previousCells: Record<string, string> | null;
  /** The direction in which the previous call ends. */
  entryBearing: number | null;
  format: EntryFormat;
}

const LENGTH = String.raw`(?:of |is |being )?([LN]\d+)`;
const BEARING = String.raw`(?:[a-z]+ ){0,9}([BA]\d+)`;
const FOLLOWING_LENGTH = String.raw`(?: (?:and |for |with )?(?:a )?(?:(?:distance|length) (?:of )?)?([LN]\d+))?`;

/** Each pattern removes its match, so the labelled forms come before the general ones. */
const ELEMENT_PATTERNS = (
  [
    [String.raw`(?:angle|delta|δ|\bd) (?:of |is )?(A\d+)`, 'delta'],
    [
      String.raw`(?:cent(?:er|re)|radius point) (?:[a-z]+ ){0,4}(?:bears|lies|bearing) (B\d+)${FOLLOWING_LENGTH}`,
      'toCentre',
      'radius',
    ],
    [String.raw`(?:radius|\brad\.?|\br) (?:length |distance |of which )?${LENGTH}`, 'radius'],
    [String.raw`(L\d+) radius`, 'radius'],
    [
      String.raw`radial (?:line |bearing )?(?:from (?:said|which|this) point|to (?:the|its) cent(?:er|re)|in\b) ${BEARING}`,
      'toCentre',
    ],
    [
      String.raw`(?:radial (?:line |bearing )?to|to which (?:point |beginning )?a radial) ${BEARING}`,
      'fromCentre',
    ],
    [String.raw`radial ${BEARING}`, 'radial'],
    [String.raw`tangent (?:which |that )?(?:bearing|bears) (?:of )?(B\d+)`, 'tangentBearing'],
    [String.raw`(?:tangent|\bt) (?:length |distance )?(?:of )?(L\d+)`, 'tangentLength'],
    [
      String.raw`(?:chord|\bch?|\blc|\bcd) (?:length |distance )?${LENGTH}(?: (?:[a-z]+ ){0,4}(B\d+))?`,
      'chord',
      'chordBearing',
    ],
    [String.raw`(?:chord|\bcb|\bchb?) ${BEARING}${FOLLOWING_LENGTH}`, 'chordBearing', 'chord'],
    [String.raw`(B\d+) (?:a distance of )?(L\d+) \(?chord`, 'chordBearing', 'chord'],
    [String.raw`(?:\barc|\bl) (?:length |distance )?${LENGTH}`, 'arc'],
    [String.raw`(?:length|distance) ${LENGTH}`, 'arc'],
    [String.raw`(L\d+)(?! wide| roadway|\d)`, 'arc'],
    [String.raw`(A\d+)`, 'delta'],
  ] satisfies [string, ...Element[]][]
).map(([source, ...elements]) => ({ pattern: new RegExp(source), elements }));

const FOLLOWING_COURSE = /B\d+.*; (?:(?!chord|\bc[bh]|bear)[^B;])*B\d+ [^B]*L\d/;
const CONCAVITY = new RegExp(`concaved? (?:to(?:wards?)? )?(?:the )?${COMPASS_POINT}`);
const HEADING = new RegExp(
  `(?:^|\\b(?:thence|run|running|continue|continuing|in an?) )${COMPASS_POINT}|${COMPASS_POINT}(?:erly)? (?:L\\d+ )?along`,
);
const TURN =
  /\b(?:to the|curve|curving|arc) (left|right)\b|\b(left|right)(?:[ -]hand)? curve|\b(counter|anti)?[ -]?clockwise/;
/** A compass point that is nearer than about 20° to the heading does not tell the side. */
const MIN_SIDE_SINE = 0.35;

function readElements(clause: Clause): { elements: Elements; remainder: string } {
  const found: Elements = {};
  let remainder = clause.text;
  for (const { pattern, elements } of ELEMENT_PATTERNS) {
    const match = pattern.exec(remainder);
    if (!match) continue;
    remainder = remainder.replace(match[0], '|');
    elements.forEach((element, index) => {
      if (match[index + 1]) found[element] ??= getTokenValue(clause, match[index + 1]);
    });
  }
  return { elements: found, remainder };
}

function parseBearingText(text: string | undefined, format: EntryFormat): number | null {
  const reading = parseEntry(text ?? '', 'bearing', format);
  return reading.ok ? reading.value : null;
}

/** Deeds state a radial line in either direction, so a stated concavity overrides its wording. */
function findCentreBearing(
  { toCentre, fromCentre, radial }: Elements,
  concavity: number | null,
  format: EntryFormat,
): number | null {
  const bearing = parseBearingText(toCentre ?? fromCentre ?? radial, format);
  if (bearing === null || toCentre) return bearing;
  if (concavity !== null)
    return computeSinCos(bearing - concavity).cos >= 0 ? bearing : bearing + 180;
  return fromCentre ? bearing + 180 : null;
}

function findStatedTurn(text: string, previousTurn: string | undefined): Turn | null {
  const match = TURN.exec(text);
  if (match) return (match[1] ?? match[2] ?? (match[3] ? 'left' : 'right')) as Turn;
  if (previousTurn !== 'left' && previousTurn !== 'right') return null;
  if (/\breverse/.test(text)) return previousTurn === 'left' ? 'right' : 'left';
  return /\bcompound/.test(text) ? previousTurn : null;
}

function findSide(heading: number | null, towardsCentre: number | null): Turn | null {
  if (heading === null || towardsCentre === null) return null;
  const { sin } = computeSinCos(towardsCentre - heading);
  if (Math.abs(sin) < MIN_SIDE_SINE) return null;
  return sin > 0 ? 'right' : 'left';
}

/** The cells of a curved call; null when the words do not fix its size, turn and direction. */
export function readCurve(clause: Clause, context: CurveContext): Record<string, string> | null {
  const { introduction, previousCells, entryBearing, format } = context;
  const own = readElements(clause);
  // A further bearing and length are a straight call whose "thence" is missing or damaged.
  if (own.elements.chordBearing && FOLLOWING_COURSE.test(clause.text)) return null;
  // An unlabelled length in the introduction belongs to the description of the corner.
  const introduced = introduction ? readElements(introduction).elements : {};
  if (!/\barc (?:length|distance)/.test(introduction?.text ?? '')) delete introduced.arc;
  const elements = { ...introduced, ...own.elements };
  const text = `${clause.text} | ${introduction?.text ?? ''}`;
  const continuesCurve =
    !introduction &&
    !elements.radius &&
    /\b(?:said|same) curve/.test(text) &&
    previousCells?.radius;
  if (continuesCurve) elements.radius = previousCells.radius;
  const unlabelledBearing = /B\d+/.exec(own.remainder)?.[0];
  if (unlabelledBearing && elements.chord)
    elements.chordBearing ??= getTokenValue(clause, unlabelledBearing);

  const { radius, arc, delta, chord, chordBearing } = elements;
  const concavity = findCompassBearing(text, CONCAVITY);
  const statedCentre = findCentreBearing(elements, concavity, format);
  const tangentBearing = parseBearingText(elements.tangentBearing, format);
  const isTangent =
    !/\b(?:no[nt][ -]?tangent|cusp)/.test(text) && !unlabelledBearing && !elements.radial;
  const turn =
    findStatedTurn(continuesCurve ? `${text} compound` : text, previousCells?.type) ??
    findSide(parseBearingText(chordBearing, format), concavity ?? statedCentre) ??
    findSide(findCompassBearing(clause.text, HEADING), concavity ?? statedCentre) ??
    findSide(tangentBearing ?? (isTangent ? entryBearing : null), statedCentre ?? concavity);
  if (!turn) return null;

  const centre =
    statedCentre ??
    (tangentBearing === null ? null : tangentBearing + (turn === 'right' ? 90 : -90));
  if (!chordBearing && centre === null && !isTangent) return null;
  const radialBearing =
    centre === null || chordBearing ? undefined : formatEntry(centre, 'bearing', format);
  if ([radius, arc, delta, chord].filter(Boolean).length < 2) return null;
  const hasDetails = delta || chord || chordBearing || radialBearing;
  const cells: Record<string, string> = { type: turn, elements: hasDetails ? 'all' : 'tangent' };
  const values = { radius, arc, delta, chord, chordBearing, radialBearing };
  for (const [key, value] of Object.entries(values)) if (value) cells[key] = value;
  return cells;
}
