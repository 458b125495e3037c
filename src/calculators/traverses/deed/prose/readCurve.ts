import { computeSinCos, normalizeSignedAngle } from '@/core/angles';
import { msg } from '@/core/message';
import { resolveCurveCall } from '@/domain/deed/curveCall';
import type { Course } from '@/domain/geometry/course';
import { formatEntry } from '@/quantities/formatEntry';
import type { EntryFormat } from '@/quantities/units';

import {
  type CallContext,
  type Cells,
  type ParsedCall,
  parseText,
  parseToken,
  readBearingText,
} from './callContext';
import { COMPASS_POINT, findCompassBearing, isTowards } from './compassWords';
import { type CurveElements, readCurveElements } from './curveElements';

type Turn = 'left' | 'right';

const CONCAVITY = new RegExp(
  `(?:concaved?|convex) (?:to(?:wards?)? )?(?:the )?${COMPASS_POINT}[a-z]*`,
);
const HEADING = new RegExp(
  `(?:^|\\b(?:run|running|continue|continuing|in an?) )${COMPASS_POINT}|${COMPASS_POINT}(?:erly)? (?:L\\d+ )?along`,
);
const TURN =
  /\b(?:to the|curve|curving|arc) (left|right)\b|\b(left|right)(?:[ -]hand)? curve|\b(counter|anti)?[ -]?clockwise/;
const CHORD_DEFLECTION = /chord (?:[a-z]+ ){0,3}deflect[^;]{0,40}?\b(left|right)\b/;
/** In degrees. Covers a chord bearing that is rounded to the minute, and a short chord to 0.01. */
const TANGENCY_TOLERANCE = 0.1;

/** The course of a curved call; null when its cells do not give one. */
export function resolveCurveCells(
  cells: Cells,
  entryBearing: number | null,
  format: EntryFormat,
): Course | null {
  const course = resolveCurveCall(
    {
      type: cells.type as Turn,
      radius: parseText(cells.radius, 'length', format) || null,
      arc: parseText(cells.arc, 'length', format) || null,
      delta: parseText(cells.delta, 'angle', format) || null,
      chord: parseText(cells.chord, 'length', format) || null,
      chordBearing: parseText(cells.chordBearing, 'bearing', format),
      radialBearing: parseText(cells.radialBearing, 'bearing', format),
      extent: null,
    },
    entryBearing,
  );
  return course.ok ? course.value : null;
}

function parseBearing(token: string | undefined, context: CallContext): number | null {
  return parseText((token && readBearingText(token, context)) ?? '', 'bearing', context.format);
}

/** Deeds state a radial line in either direction, so a stated concavity overrides its wording. */
function findCentreBearing(
  { toCentre, fromCentre, radial }: CurveElements,
  concavity: number | null,
  context: CallContext,
): number | null {
  const bearing = parseBearing(toCentre ?? fromCentre ?? radial, context);
  if (bearing === null || toCentre) return bearing;
  if (concavity !== null)
    return computeSinCos(bearing - concavity).cos >= 0 ? bearing : bearing + 180;
  return fromCentre ? bearing + 180 : null;
}

/** The compass bearing towards the centre. */
function findConcavity(text: string): number | null {
  const bearing = findCompassBearing(text, CONCAVITY);
  return bearing !== null && CONCAVITY.exec(text)?.[0].startsWith('convex')
    ? bearing + 180
    : bearing;
}

function findStatedTurn(text: string, previousTurn: string | undefined): Turn | null {
  const match = TURN.exec(text.replace(CHORD_DEFLECTION, ''));
  if (match) return (match[1] ?? match[2] ?? (match[3] ? 'left' : 'right')) as Turn;
  if (previousTurn !== 'left' && previousTurn !== 'right') return null;
  if (/\breverse/.test(text)) return previousTurn === 'left' ? 'right' : 'left';
  return /\bcompound/.test(text) ? previousTurn : null;
}

function findSide(heading: number | null, towardsCentre: number | null): Turn | null {
  if (heading === null || towardsCentre === null) return null;
  if (isTowards(heading + 90, towardsCentre)) return 'right';
  return isTowards(heading - 90, towardsCentre) ? 'left' : null;
}

/** The turn with which a tangent curve of the size in `cells` has their chord bearing. */
function findTangentTurn(cells: Cells, { entryBearing, format }: CallContext): Turn | null {
  const chordBearing = parseText(cells.chordBearing, 'bearing', format);
  const isMatch = (type: Turn): boolean => {
    const course = resolveCurveCells({ ...cells, type, chordBearing: '' }, entryBearing, format);
    return (
      course !== null &&
      chordBearing !== null &&
      Math.abs(normalizeSignedAngle(course.bearing - chordBearing)) < TANGENCY_TOLERANCE
    );
  };
  const turns = (['left', 'right'] as const).filter(isMatch);
  return turns.length === 1 ? turns[0] : null;
}

/** Undefined when the text states none, and null when it states one that cannot be read. */
function readChordBearing(
  text: string,
  elements: CurveElements,
  context: CallContext,
): string | null | undefined {
  if (elements.chordBearing) return readBearingText(elements.chordBearing, context);
  if (!elements.chordDeflection) return undefined;
  const side = CHORD_DEFLECTION.exec(text)?.[1];
  const angle = parseToken(elements.chordDeflection, 'angle', context);
  // After a curve, the "previous course" can be its chord or its tangent.
  const { entryBearing, previousCells, format } = context;
  if (!side || angle === null || entryBearing === null || previousCells?.type !== 'line')
    return null;
  return formatEntry(entryBearing + (side === 'right' ? angle : -angle), 'bearing', format);
}

/** The elements of the clause and its introduction, and the figures that are none of them. */
function collectElements(
  clauseText: string,
  { introduction, tokens }: CallContext,
): { elements: CurveElements; unusedTokens: string[] } {
  const own = readCurveElements(clauseText);
  const introductionElements = readCurveElements(introduction).elements;
  // An unlabelled length in the introduction belongs to the description of the corner.
  if (!/\b(?:arc|length)\b(?! of an? )/.test(introduction)) delete introductionElements.arc;
  const elements = { ...introductionElements, ...own.elements };
  if (elements.chord)
    elements.chordBearing ??= own.otherTokens.find((token) => token.startsWith('B'));
  const getValue = (token: string | undefined): string | undefined =>
    token && tokens.getFigure(token).value;
  const values = new Set(Object.values(elements).map(getValue));
  const candidates = [...own.otherTokens, ...Object.values(introductionElements)];
  return { elements, unusedTokens: candidates.filter((token) => !values.has(getValue(token))) };
}

/** A curved call; null when the words do not fix its size, turn and direction. */
export function readCurve(clauseText: string, context: CallContext): ParsedCall | null {
  const { introduction, previousCells, entryBearing, format, tokens } = context;
  const { elements, unusedTokens } = collectElements(clauseText, context);
  const text = `${clauseText} | ${introduction}`;
  const cells: Cells = {};
  const continuesCurve =
    !introduction &&
    !elements.radius &&
    /\b(?:said|same) curve/.test(text) &&
    previousCells?.radius;
  if (continuesCurve) cells.radius = previousCells.radius;
  for (const key of ['radius', 'arc', 'delta', 'chord'] as const) {
    const token = elements[key];
    const value =
      token && (key === 'delta' ? tokens.getFigure(token).value : tokens.getLengthText(token));
    if (value === null) return null;
    if (value) cells[key] = value;
  }
  const chordBearing = readChordBearing(text, elements, context);
  if (chordBearing === null || /\bspiral/.test(clauseText)) return null;
  const call = {
    usedTokens: Object.values(elements).filter(Boolean),
    usedPhrases: [],
    unusedTokens,
  };
  const { chord, arc = chord, radius, delta } = cells;
  if (chordBearing && chord && arc === chord && !radius && !delta && !elements.degreeOfCurve) {
    return {
      ...call,
      cells: { type: 'line', bearing: chordBearing, distance: chord },
      note: msg('Only the chord of this curve is given, so the call is straight'),
    };
  }
  if (Object.keys(cells).length < 2) return null;
  if (chordBearing) cells.chordBearing = chordBearing;

  const concavity = findConcavity(text);
  const statedCentre = findCentreBearing(elements, concavity, context);
  const tangentBearing = parseBearing(elements.tangentBearing, context);
  const { radial, toCentre, fromCentre } = elements;
  const isTangent =
    !/\b(?:no[nt][ -]?tangent|cusp)/.test(text) &&
    !(radial ?? toCentre ?? fromCentre ?? elements.tangentBearing);
  const turn =
    findStatedTurn(continuesCurve ? `${text} compound` : text, previousCells?.type) ??
    findSide(parseText(chordBearing, 'bearing', format), concavity ?? statedCentre) ??
    findSide(findCompassBearing(clauseText, HEADING), concavity ?? statedCentre) ??
    findSide(tangentBearing ?? (isTangent ? entryBearing : null), statedCentre ?? concavity) ??
    findTangentTurn(cells, context);
  if (!turn) {
    const note = msg(
      'The description does not say which way this curve turns. Choose it in its row',
    );
    return chordBearing
      ? { ...call, cells: { elements: 'all', ...cells }, note, lacksTurn: true }
      : null;
  }

  const centre =
    statedCentre ??
    (tangentBearing === null ? null : tangentBearing + (turn === 'right' ? 90 : -90));
  if (!chordBearing && centre === null && !isTangent) return null;
  if (!chordBearing && centre !== null)
    cells.radialBearing = formatEntry(centre, 'bearing', format);
  const hasDetails = Object.keys(cells).some((key) => key !== 'radius' && key !== 'arc');
  return {
    ...call,
    cells: { type: turn, elements: hasDetails ? 'all' : 'tangent', ...cells },
    usedPhrases: [
      (TURN.exec(text) ?? CONCAVITY.exec(text) ?? /\b(?:reverse|compound)/.exec(text))?.[0],
    ],
  };
}
