import { FEET_AND_INCHES_PREFIX } from '../parseFeetAndInches';

/** The notation whose own signs are not operators: `45-30-15`, `24'-6 1/2"` or `1+234.56`. */
export type Notation = 'angle' | 'geographic' | 'length' | 'chainage' | 'number';

const OPERATORS = new Map([
  ['+', '+'],
  ['-', '-'],
  ['−', '-'],
  ['*', '*'],
  ['×', '*'],
  ['/', '/'],
  ['÷', '/'],
  ['(', '('],
  [')', ')'],
]);

const HYPHENATED_ANGLE = /^[NSEW]? ?\d+(?:[-°d: ]\d+)+/i;
const OPERAND_PREFIXES: Record<Notation, RegExp[]> = {
  angle: [HYPHENATED_ANGLE],
  geographic: [HYPHENATED_ANGLE],
  length: [FEET_AND_INCHES_PREFIX],
  chainage: [/^\d+(?:\+\d+)+/, FEET_AND_INCHES_PREFIX],
  number: [],
};

/** `10 -5` is two numbers and not a difference, so it stays one operand, which fails to parse. */
const OPERAND_REMAINDER = /^(?: [+-](?=[\d.])|[^-−+*×/÷()])*/;

export function isOperator(token: string): boolean {
  return OPERATORS.has(token);
}

/** Splits `text` into ASCII operators, brackets and the texts of operands. */
export function tokenizeExpression(text: string, notation: Notation): string[] {
  const rest = text.trim();
  if (rest === '') return [];
  const operator = OPERATORS.get(rest[0]);
  if (operator) return [operator, ...tokenizeExpression(rest.slice(1), notation)];
  const prefix =
    OPERAND_PREFIXES[notation].map((pattern) => pattern.exec(rest)?.[0]).find(Boolean) ?? '';
  const operand = prefix + (OPERAND_REMAINDER.exec(rest.slice(prefix.length))?.[0] ?? '');
  return [operand.trim(), ...tokenizeExpression(rest.slice(operand.length), notation)];
}
