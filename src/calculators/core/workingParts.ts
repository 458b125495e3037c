import { type Phrase, type RichText } from '@/core/message';
import { type Quantity, type QuantityKind } from '@/core/quantity';
import type { WorkingStep } from '@/model/report';

/** A template tag that keeps its quantities, so that they take the project's units when shown. */
export function buildPhrase(texts: TemplateStringsArray, ...values: (Quantity | Phrase)[]): Phrase {
  const parts: Phrase = [];
  texts.forEach((text, index) => {
    const value = values[index] ?? [];
    if (Array.isArray(value)) parts.push(text, ...value);
    else parts.push(text, value);
  });
  return parts.filter(Boolean);
}

export function createStep(
  title: RichText,
  formula: RichText,
  substitution: Phrase,
  result: Quantity,
): WorkingStep {
  return { title, formula, substitution, result };
}

/** Gives each of `values` the same `kind`. */
export function createQuantities(kind: QuantityKind, ...values: number[]): Quantity[] {
  return values.map((value) => ({ kind, value }));
}
