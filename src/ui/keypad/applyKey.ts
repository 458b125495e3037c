export type QuadrantKey = 'NE' | 'SE' | 'SW' | 'NW';
export type CharacterKey = `${number}` | '.' | ',' | '+';
export type EditKey =
  | CharacterKey
  | QuadrantKey
  | 'sign'
  | 'symbol'
  | 'lengthUnit'
  | 'areaUnit'
  | 'backspace'
  | 'clear';

/** A field's text and its selection. */
export interface EditState {
  text: string;
  start: number;
  end: number;
}

const QUADRANT_PREFIX = /^\s*[NS-]?/i;
const QUADRANT_SUFFIX = /[EW]?\s*$/i;

/** Each press of a unit key selects the next suffix. No suffix means the field's own unit. */
const UNIT_SUFFIXES = {
  lengthUnit: ['', 'm', 'ft', 'ch', 'lk', 'rd'],
  areaUnit: ['', 'ha', 'ac'],
};

export function insertText({ text, start, end }: EditState, insertion: string): EditState {
  const caret = start + insertion.length;
  return { text: text.slice(0, start) + insertion + text.slice(end), start: caret, end: caret };
}

function createCaretState(text: string, caret: number): EditState {
  return { text, start: caret, end: caret };
}

/** The next of °, ' and " for the text before the caret. */
function getNextSymbol(precedingText: string): string {
  if (!precedingText.includes('°')) return '°';
  return precedingText.includes("'") ? '"' : "'";
}

export function applyKey(state: EditState, key: EditKey): EditState {
  const { text, start, end } = state;
  switch (key) {
    case 'clear':
      return createCaretState('', 0);
    case 'backspace':
      return insertText({ text, start: start === end ? Math.max(0, start - 1) : start, end }, '');
    case 'sign':
      return text.startsWith('-')
        ? createCaretState(text.slice(1), Math.max(0, end - 1))
        : createCaretState(`-${text}`, end + 1);
    case 'symbol':
      return insertText(state, getNextSymbol(text.slice(0, start)));
    case 'lengthUnit':
    case 'areaUnit': {
      const suffixes = UNIT_SUFFIXES[key];
      const digits = text.replace(/[a-z ]*$/i, '');
      const suffixIndex = suffixes.indexOf(text.slice(digits.length).trim());
      return createCaretState(
        digits + suffixes[(suffixIndex + 1) % suffixes.length],
        digits.length,
      );
    }
    case 'NE':
    case 'SE':
    case 'SW':
    case 'NW': {
      // The caret stays between the letters, so the quadrant can come before or after the digits.
      const angleText = text.replace(QUADRANT_PREFIX, '').replace(QUADRANT_SUFFIX, '');
      return createCaretState(key[0] + angleText + key[1], angleText.length + 1);
    }
    default:
      return insertText(state, key);
  }
}
