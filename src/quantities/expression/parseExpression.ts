import { msg } from '@/core/message';

import { parseNumber } from '../parseNumber';
import {
  BLANK_PARSE_FAILURE,
  createParseFailure,
  normalizeText,
  type ParseFailure,
  type ParseResult,
} from '../parseResult';
import type { EntryFormat } from '../units';
import { evaluateTokens, type Operand } from './evaluateTokens';
import { type Notation, tokenizeExpression } from './tokenizeExpression';

export interface ExpressionGrammar {
  notation: Notation;
  format: EntryFormat;
  /** Parses a text that turns out to have no operator. */
  parseLiteral: (text: string) => ParseResult;
  parseOperand: (text: string) => ParseResult;
  /** Applies the field's range to a computed value. */
  checkResult: (value: number) => ParseResult;
}

/** The keypad's minus. Unlike a hyphen, it never separates the parts of one value. */
const EXPLICIT_MINUS = ' − ';
/** Captures the preceding character, the feet, their mark, the inches and their mark, as in `24-6`. */
const HYPHENATED_FEET =
  /(^|[^\d.,])(\d+)('?)-((?:1[01]|0?[1-9])\.\d+|(?:1[01]|0?\d)(?:[ -]\d+\/\d+)?)("| ?ft)?(?= ?(?:[-−+*×/÷)]|$))/g;
/** Removes binary rounding error, so that `0.3 - 0.1 - 0.2` is 0 and not negative. */
const RESULT_DECIMALS = 11;

/** The spellings of what `text` can mean, with that of a single value first. */
function listSpellings(text: string, { notation, format }: ExpressionGrammar): string[] {
  if (notation === 'number') return [text];
  const hyphenatedText = text.replaceAll(' - ', '-');
  if (notation === 'geographic') return [hyphenatedText, text];
  // `180-45.3015` has decimal minutes, or is a difference.
  if (notation === 'angle')
    return [hyphenatedText, text, text.replace(/^(\d+)-(\d+\.\d{2,})$/, `$1${EXPLICIT_MINUS}$2`)];
  const markedText = text.replace(
    HYPHENATED_FEET,
    (match, start, feet, footMark, inches, suffix) =>
      format.lengthUnit !== 'm' || footMark || suffix ? `${start}${feet}' ${inches}"` : match,
  );
  const stationText = notation === 'chainage' ? text.replace(/^(-?\d+) ?\+ ?/, '$1+') : text;
  return [...[markedText, hyphenatedText, stationText].filter((item) => item !== text), text];
}

function evaluateSpelling(text: string, grammar: ExpressionGrammar): ParseResult[] {
  const tokens = tokenizeExpression(text, grammar.notation);
  if (tokens.length <= (/^[+-]/.test(text) ? 2 : 1)) return [grammar.parseLiteral(text)];

  const parseOperand = (operandText: string): Operand => {
    const quantity = grammar.parseOperand(operandText);
    const factor = parseNumber(operandText, grammar.format.decimalSeparator);
    const expandAlternatives = (result: ParseResult): ParseResult =>
      result.ok || !result.alternatives
        ? result
        : {
            ...result,
            alternatives: result.alternatives.map((item) => text.replace(operandText, item)),
          };
    return {
      quantity: expandAlternatives(quantity),
      factor:
        quantity.ok && !factor.ok
          ? createParseFailure('syntax', msg('Multiply or divide by a number with no unit'))
          : expandAlternatives(factor),
    };
  };
  // In ddd.mmss, the value of `2*45.3` depends on which side is the angle.
  return [false, true].map((prefersLeftFactor) => {
    const result = evaluateTokens(tokens, parseOperand, prefersLeftFactor);
    return result.ok ? grammar.checkResult(Number(result.value.toFixed(RESULT_DECIMALS))) : result;
  });
}

export interface Interpretation {
  spelling: string;
  value: number;
}

/** The distinct values that `text` can mean, of which there is at least one, or why it has none. */
export function parseExpression(
  text: string,
  grammar: ExpressionGrammar,
): Interpretation[] | ParseFailure {
  const normalizedText = text.split(EXPLICIT_MINUS).map(normalizeText).join(EXPLICIT_MINUS);
  const interpretations: Interpretation[] = [];
  let failure = BLANK_PARSE_FAILURE;
  for (const spelling of new Set(listSpellings(normalizedText, grammar))) {
    const results = evaluateSpelling(spelling, grammar);
    // The literal parsers also accept uneven spacing, as in `45- 30`.
    if (!spelling.includes(EXPLICIT_MINUS)) results.unshift(grammar.parseLiteral(spelling));
    for (const result of results) {
      if (!result.ok) {
        if (spelling === normalizedText) failure = result;
      } else if (interpretations.every(({ value }) => !areEqual(value, result.value))) {
        interpretations.push({ spelling, value: result.value });
      }
    }
  }
  return interpretations.length > 0 ? interpretations : failure;
}

function areEqual(first: number, second: number): boolean {
  return Math.abs(first - second) <= 1e-10 + 1e-14 * Math.abs(first);
}
