import { msg } from '@/core/message';

import { createParseFailure, createParseSuccess, type ParseResult } from '../parseResult';
import { isOperator } from './tokenizeExpression';

/** A bare number can be a quantity in the field's notation, or a factor. Its operator decides. */
export interface Operand {
  quantity: ParseResult;
  factor: ParseResult;
}

const INCOMPLETE_FAILURE = createParseFailure('syntax', msg('A number is missing from this sum'));
const BRACKET_FAILURE = createParseFailure('syntax', msg('Check the brackets in this sum'));

function applyOperator(operator: string, left: ParseResult, right: ParseResult): ParseResult {
  if (!left.ok) return left;
  if (!right.ok) return right;
  if (operator === '+') return createParseSuccess(left.value + right.value);
  if (operator === '-') return createParseSuccess(left.value - right.value);
  if (operator === '*') return createParseSuccess(left.value * right.value);
  return right.value === 0
    ? createParseFailure('range', msg('Cannot divide by 0'))
    : createParseSuccess(left.value / right.value);
}

/**
 * Evaluates `tokens` with the usual precedence. Where either side of a product can be the factor,
 * it is the right side, unless that has a fraction and `prefersLeftFactor` is set.
 */
export function evaluateTokens(
  tokens: readonly string[],
  parseOperand: (text: string) => Operand,
  prefersLeftFactor: boolean,
): ParseResult {
  let index = 0;

  function combineOperands(left: Operand, operator: string, right: Operand): Operand {
    const factor = applyOperator(operator, left.factor, right.factor);
    if (operator === '+' || operator === '-')
      return { factor, quantity: applyOperator(operator, left.quantity, right.quantity) };
    const quantity = applyOperator(operator, left.quantity, right.factor);
    if (operator === '/') return { factor, quantity };
    const commuted = applyOperator(operator, left.factor, right.quantity);
    const hasFraction = right.factor.ok && !Number.isInteger(right.factor.value);
    const isCommuted = commuted.ok && (!quantity.ok || (prefersLeftFactor && hasFraction));
    return { factor, quantity: isCommuted ? commuted : quantity };
  }

  function readPrimary(): Operand {
    const token = tokens[index++];
    if (token === '+' || token === '-') {
      const zero = createParseSuccess(0);
      return combineOperands({ quantity: zero, factor: zero }, token, readPrimary());
    }
    if (token === '(') {
      const sum = readSum();
      return tokens[index++] === ')' ? sum : { quantity: BRACKET_FAILURE, factor: BRACKET_FAILURE };
    }
    return token === undefined || isOperator(token)
      ? { quantity: INCOMPLETE_FAILURE, factor: INCOMPLETE_FAILURE }
      : parseOperand(token);
  }

  function readChain(operators: readonly string[], readOperand: () => Operand): Operand {
    let result = readOperand();
    while (operators.includes(tokens[index]))
      result = combineOperands(result, tokens[index++], readOperand());
    return result;
  }

  function readSum(): Operand {
    return readChain(['+', '-'], () => readChain(['*', '/'], readPrimary));
  }

  const { quantity } = readSum();
  return quantity.ok && index < tokens.length ? BRACKET_FAILURE : quantity;
}
