export type QuadrantKey = 'NE' | 'SE' | 'SW' | 'NW';
export type CharacterKey = `${number}` | '.' | ',' | '+';
export type OperatorKey = 'add' | 'subtract' | 'multiply' | 'divide';
export type EditKey =
  | CharacterKey
  | QuadrantKey
  | OperatorKey
  | 'bracket'
  | 'feetInches'
  | 'fraction'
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

export const OPERATOR_GLYPHS: Record<OperatorKey, string> = {
  add: '+',
  subtract: '−',
  multiply: '×',
  divide: '÷',
};

const TEXT_BEFORE_OPERAND = /^.*(?: [+−×÷] |\()/;
const OPERAND_END = / [+−×÷] |\)|$/;
const QUADRANT_PREFIX = /^\s*[NS-]?/i;
const QUADRANT_SUFFIX = /[EW]?\s*$/i;

/** Each press of a unit key selects the next suffix. No suffix means the field's own unit. */
const UNIT_SUFFIXES = {
  lengthUnit: ['', 'm', 'ft', 'ch', 'lk', 'rd', 'mm'],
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

/** Applies `edit` to the operand at the end of the selection, as if it were the whole text. */
function editOperand(
  { text, start, end }: EditState,
  edit: (operand: EditState) => EditState,
): EditState {
  const offset = TEXT_BEFORE_OPERAND.exec(text.slice(0, end))?.[0].length ?? 0;
  const operandEnd = end + text.slice(end).search(OPERAND_END);
  const operand = edit({
    text: text.slice(offset, operandEnd),
    start: Math.max(0, start - offset),
    end: end - offset,
  });
  return createCaretState(
    text.slice(0, offset) + operand.text + text.slice(operandEnd),
    offset + operand.end,
  );
}

/** Inserts after the selection, and after a unit, inch mark or quadrant letter that follows it. */
function appendToOperand({ text, end }: EditState, insertion: string): EditState {
  return insertText(createCaretState(text, end + text.slice(end).search(/[^a-z"]|$/i)), insertion);
}

function insertBracket(state: EditState): EditState {
  const precedingText = state.text.slice(0, state.start);
  if (/(^|[-+−×÷(])\s*$/.test(precedingText)) return insertText(state, '(');
  const { text, end } = appendToOperand(state, ')');
  const isOpen = precedingText.split('(').length > precedingText.split(')').length;
  return isOpen ? createCaretState(text, end) : createCaretState(`(${text}`, end + 1);
}

function toggleSign({ text, end }: EditState): EditState {
  return text.startsWith('-')
    ? createCaretState(text.slice(1), Math.max(0, end - 1))
    : createCaretState(`-${text}`, end + 1);
}

/** Marks feet, then inches. A second press in a row changes the foot mark to an inch mark. */
function insertLengthMark({ text, end }: EditState): EditState {
  const precedingText = text.slice(0, end);
  if (precedingText.endsWith("' ")) return insertText({ text, start: end - 2, end }, '"');
  return insertText(createCaretState(text, end), precedingText.includes("'") ? '"' : "' ");
}

/** Makes the digits before the caret the numerator of a fraction of an inch. */
function insertFraction({ text, end }: EditState): EditState {
  const precedingText = text.slice(0, end).replace(/"(?=\d)/, ' ');
  return createCaretState(`${precedingText}/"`, precedingText.length + 1);
}

function selectNextSuffix({ text }: EditState, suffixes: readonly string[]): EditState {
  const digits = text.replace(/[a-z ]*$/i, '');
  const suffixIndex = suffixes.indexOf(text.slice(digits.length).trim());
  return createCaretState(digits + suffixes[(suffixIndex + 1) % suffixes.length], digits.length);
}

/** The caret stays between the letters, so the quadrant can come before or after the digits. */
function setQuadrant({ text }: EditState, key: QuadrantKey): EditState {
  const angleText = text.replace(QUADRANT_PREFIX, '').replace(QUADRANT_SUFFIX, '');
  return createCaretState(key[0] + angleText + key[1], angleText.length + 1);
}

export function applyKey(state: EditState, key: EditKey): EditState {
  const { text, start, end } = state;
  switch (key) {
    case 'clear':
      return createCaretState('', 0);
    case 'backspace': {
      const previousIndex = text.slice(0, start).search(/( [+−×÷] |' |.|^)$/);
      return insertText({ text, start: start === end ? previousIndex : start, end }, '');
    }
    case 'add':
    case 'subtract':
    case 'multiply':
    case 'divide':
      return appendToOperand(state, ` ${OPERATOR_GLYPHS[key]} `);
    case 'bracket':
      return insertBracket(state);
    case 'sign':
      return editOperand(state, toggleSign);
    case 'feetInches':
      return editOperand(state, insertLengthMark);
    case 'fraction':
      return editOperand(state, insertFraction);
    case 'symbol':
      return insertText(
        state,
        getNextSymbol(text.slice(0, start).replace(TEXT_BEFORE_OPERAND, '')),
      );
    case 'lengthUnit':
    case 'areaUnit':
      return editOperand(state, (operand) => selectNextSuffix(operand, UNIT_SUFFIXES[key]));
    case 'NE':
    case 'SE':
    case 'SW':
    case 'NW':
      return editOperand(state, (operand) => setQuadrant(operand, key));
    default:
      return insertText(state, key);
  }
}
