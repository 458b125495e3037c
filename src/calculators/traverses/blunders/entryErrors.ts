import { normalizeBearing } from '@/core/angles';
import { type Label, msg } from '@/core/message';
import { formatEntry } from '@/quantities/formatEntry';
import { parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

const DIGIT_RUN = /\d+/;
const DECIMAL_NUMBER = /^(\D*?)(\d*)(?:[.,](\d*))?(\D*)$/;
/** A point that is misplaced by one or two digits. An omitted point is tried as well. */
const POINT_SHIFTS = [-2, -1, 1, 2];

export interface Entry {
  kind: 'bearing' | 'angle' | 'length';
  text: string;
  format: EntryFormat;
}

/** What the user may have meant to type. */
export interface Correction {
  /** Names the entry error for the user. */
  cause: Label;
  text: string;
  value: number;
  /** Relative probability: each kind of error has about 1, shared among its variants. */
  prior: number;
}

function readValue({ kind, format }: Entry, text: string): number | null {
  const parseResult = parseEntry(text, kind, format);
  return parseResult.ok ? parseResult.value : null;
}

function readCorrections(
  entry: Entry,
  cause: Label,
  texts: readonly string[],
  prior: number,
): Correction[] {
  return texts.flatMap((text) => {
    const value = readValue(entry, text);
    return value === null ? [] : [{ cause, text, value, prior }];
  });
}

function isQuadrantText(text: string): boolean {
  return /^\s*[NS]/i.test(text);
}

function createAngleCorrection(
  entry: Entry,
  cause: Label,
  degrees: number,
  prior: number,
): Correction {
  const { kind, format } = entry;
  const keepsQuadrant = format.angleFormat === 'dms' && isQuadrantText(entry.text);
  const value = normalizeBearing(degrees);
  const text = formatEntry(
    value,
    kind,
    keepsQuadrant ? { ...format, angleFormat: 'quadrant' } : format,
  );
  return { cause, text, value, prior };
}

/** Adds the leading zeros that the user need not type: 102° can be mistyped as 12°. */
function padLeadingZeros({ kind, text }: Entry): string {
  const width = kind !== 'length' && isQuadrantText(text) ? 2 : 3;
  return text.replace(/\d+|(?=[.,]\d)/, (digits) => digits.padStart(width, '0'));
}

export function trimLeadingZeros(text: string): string {
  return text.replace(DIGIT_RUN, (digits) => digits.replace(/^0+(?=\d)/, ''));
}

function replaceCharacter(text: string, index: number, character: string | number): string {
  return text.slice(0, index) + character + text.slice(index + 1);
}

/**
 * The value is linear in each digit, so one parse gives all nine variants of a position. Some of
 * them are out of range, such as 70 minutes; the caller parses those that it proposes.
 */
function listWrongDigits(
  entry: Entry,
  value: number,
  text: string,
  indices: readonly number[],
): Correction[] {
  const corrections: Correction[] = [];
  const prior = 1 / (9 * indices.length);
  for (const index of indices) {
    const typedDigit = Number(text[index]);
    const step = typedDigit === 0 ? 1 : -1;
    const steppedValue = readValue(entry, replaceCharacter(text, index, typedDigit + step));
    if (steppedValue === null) continue;
    const weight = (steppedValue - value) * step;
    const head = text.slice(0, index);
    const tail = text.slice(index + 1);
    for (let digit = 0; digit <= 9; digit++) {
      if (digit === typedDigit) continue;
      corrections.push({
        cause: msg('One wrong digit'),
        text: head + digit + tail,
        value: value + weight * (digit - typedDigit),
        prior,
      });
    }
  }
  return corrections;
}

function listTranspositions(entry: Entry, text: string, indices: readonly number[]): Correction[] {
  const texts = indices.slice(1).flatMap((second, order) => {
    const first = indices[order];
    if (text[first] === text[second]) return [];
    return [replaceCharacter(replaceCharacter(text, first, text[second]), second, text[first])];
  });
  return readCorrections(entry, msg('Two digits transposed'), texts, 1 / indices.length);
}

function listPointShifts(entry: Entry): Correction[] {
  const match = DECIMAL_NUMBER.exec(entry.text);
  if (!match) return [];
  const [, prefix, whole, fraction, suffix] = match;
  const shifts = fraction === undefined ? [-4, -3, ...POINT_SHIFTS] : POINT_SHIFTS;
  const padding = '0000';
  const digits = padding + whole + (fraction ?? '') + padding;
  const texts = shifts.map((shift) => {
    const index = padding.length + whole.length + shift;
    const number = `0${digits.slice(0, index)}.${digits.slice(index)}`.replace(/\.?0*$/, '');
    return prefix + number + suffix;
  });
  return readCorrections(entry, msg('Decimal point misplaced'), texts, 1 / shifts.length);
}

function listUnitErrors(entry: Entry): Correction[] {
  const [cause, unit] =
    entry.format.lengthUnit === 'm'
      ? [msg('Feet entered as metres'), 'ft']
      : [msg('Metres entered as feet'), 'm'];
  return readCorrections(entry, cause, [`${entry.text} ${unit}`], 1);
}

function listNotationErrors(entry: Entry): Correction[] {
  const { text, format } = entry;
  const isPacked = format.angleFormat === 'dms' || format.angleFormat === 'quadrant';
  const value = readValue(
    { ...entry, format: { ...format, angleFormat: isPacked ? 'decimal' : 'dms' } },
    text,
  );
  if (value === null) return [];
  const cause = isPacked
    ? msg('Decimal degrees entered as degrees, minutes and seconds')
    : format.angleFormat === 'gon'
      ? msg('Degrees, minutes and seconds entered as gon')
      : msg('Degrees, minutes and seconds entered as decimal degrees');
  return [createAngleCorrection(entry, cause, value, 1)];
}

function listDirectionErrors(entry: Entry, value: number): Correction[] {
  if (entry.kind === 'angle') {
    return [
      createAngleCorrection(entry, msg('Angle measured the other way round'), 360 - value, 1),
      createAngleCorrection(entry, msg('Reading taken on the other face'), value + 180, 1),
    ];
  }
  return [
    createAngleCorrection(entry, msg('Bearing reversed'), value + 180, 1),
    createAngleCorrection(entry, msg('Wrong quadrant'), 180 - value, 1 / 2),
    createAngleCorrection(entry, msg('Wrong quadrant'), 360 - value, 1 / 2),
  ];
}

/** Every text from which one entry error gives `entry`, whose parsed value is `value`. */
export function listCorrections(entry: Entry, value: number): Correction[] {
  const text = padLeadingZeros(entry);
  const indices: number[] = [];
  for (let index = 0; index < text.length; index++) {
    if (text[index] >= '0' && text[index] <= '9') indices.push(index);
  }
  return listWrongDigits(entry, value, text, indices).concat(
    listTranspositions(entry, text, indices),
    listPointShifts(entry),
    entry.kind === 'length'
      ? listUnitErrors(entry)
      : [...listNotationErrors(entry), ...listDirectionErrors(entry, value)],
  );
}
