import { ENGLISH, type Language } from '@/core/language';
import { compileMessage, type MessageArguments, type MessageElement } from '@/core/messageFormat';

/** One English wording of a message: a single branch of each of its plurals and selects. */
interface Variant {
  /** Regular expression source, with a group for each of `argumentNames`. */
  pattern: string;
  argumentNames: string[];
  /** The arguments that select the branches. */
  selectors: MessageArguments;
  literalLength: number;
}

const LITERAL_ELEMENT_TYPE = 0;
const EMPTY_VARIANT: Variant = { pattern: '', argumentNames: [], selectors: {}, literalLength: 0 };
const SAMPLE_COUNTS: Partial<Record<string, number>> = { one: 1, other: 99 };
/** Bounds the backtracking of a pattern. No method or warning of version 1 is as long. */
const MAX_TEXT_LENGTH = 1000;
const WORD_PATTERN = /[a-z]{2}/;
const PROSE_PATTERN = /\b[a-z]{2,} [a-z]{2,}|\. [A-Z]/;
/** Arguments that hold the user's own names. */
const NAME_ARGUMENT_PATTERN = /names?$|^(from|to)$/i;

function expandElement(variant: Variant, element: MessageElement, countName: string): Variant[] {
  if ('options' in element) {
    const isPlural = 'pluralType' in element;
    return Object.entries(element.options).flatMap(([key, { value }]) => {
      const selector = isPlural ? (SAMPLE_COUNTS[key] ?? Number(key.slice(1))) : key;
      const selectors = { ...variant.selectors, [element.value]: selector };
      return listVariants(value, { ...variant, selectors }, isPlural ? element.value : countName);
    });
  }
  if (element.type === LITERAL_ELEMENT_TYPE) {
    const pattern = variant.pattern + element.value.replace(/[^\w\s]/g, '\\$&');
    return [{ ...variant, pattern, literalLength: variant.literalLength + element.value.length }];
  }
  const [name, group] = 'value' in element ? [element.value, '(.+?)'] : [countName, '(\\d+)'];
  return [
    {
      ...variant,
      pattern: variant.pattern + group,
      argumentNames: [...variant.argumentNames, name],
    },
  ];
}

function listVariants(
  elements: MessageElement[],
  prefix = EMPTY_VARIANT,
  countName = '',
): Variant[] {
  return elements.reduce(
    (variants, element) =>
      variants.flatMap((variant) => expandElement(variant, element, countName)),
    [prefix],
  );
}

/**
 * Format version 1 stored its reports as formatted English. `translateText` finds the message that
 * gives such a text, recovers its arguments and formats its translation. Other text stays English.
 */
export function createLanguage(code: string, catalog: Readonly<Record<string, string>>): Language {
  const translations = new Map(Object.entries(catalog));
  const variantsById = new Map<string, (Variant & { id: string; expression: RegExp })[]>();
  const translatedTexts = new Map<string, string>();
  let templates: { id: string; prefix: string; suffix: string }[] | undefined;

  function listMatches(text: string): (Variant & { id: string; captures: string[] })[] {
    templates ??= [...translations.keys()].flatMap((id) => {
      const literals = id.split(/[{}']/);
      return id.includes('{')
        ? { id, prefix: literals[0], suffix: literals[literals.length - 1] }
        : [];
    });
    return templates
      .filter(({ prefix, suffix }) => text.startsWith(prefix) && text.endsWith(suffix))
      .flatMap(({ id }) => {
        const variants =
          variantsById.get(id) ??
          listVariants(compileMessage(id, ENGLISH.code).getAst())
            // A message of punctuation alone would match almost any text.
            .filter(({ pattern }) => /(^|[^\\])[a-z]/i.test(pattern))
            .map((variant) => ({ ...variant, id, expression: new RegExp(`^${variant.pattern}$`) }));
        variantsById.set(id, variants);
        return variants;
      })
      .flatMap((variant) => {
        const match = variant.expression.exec(text);
        return match ? { ...variant, captures: match.slice(1) } : [];
      })
      .sort((first, second) => second.literalLength - first.literalLength);
  }

  function translateArgument(name: string, capture: string): string | null {
    const isVerbatim = NAME_ARGUMENT_PATTERN.test(name) || !WORD_PATTERN.test(capture);
    return (
      (isVerbatim ? null : translateMessage(capture)) ??
      (PROSE_PATTERN.test(capture) ? null : capture)
    );
  }

  function translateMessage(text: string): string | null {
    if (translations.has(text) && !text.includes('{'))
      return String(compileMessage(catalog[text], code).format());
    for (const { id, argumentNames, selectors, captures } of listMatches(text)) {
      const entries = argumentNames.map((name, index) => [
        name,
        translateArgument(name, captures[index]),
      ]);
      if (entries.some(([, value]) => value === null)) continue;
      return String(
        compileMessage(catalog[id], code).format({ ...selectors, ...Object.fromEntries(entries) }),
      );
    }
    return null;
  }

  /** A message can span sentences, so the longest run that matches one is taken. */
  function translateSentences(sentences: string[]): string[] {
    if (sentences.length === 0) return [];
    for (let count = sentences.length; count > 0; count--) {
      const translation = translateMessage(sentences.slice(0, count).join(' '));
      if (translation !== null) return [translation, ...translateSentences(sentences.slice(count))];
    }
    const terms = sentences[0].split(' = ').map((term) => translateMessage(term) ?? term);
    return [terms.join(' = '), ...translateSentences(sentences.slice(1))];
  }

  function translateText(text: string): string {
    if (text.length > MAX_TEXT_LENGTH || !WORD_PATTERN.test(text)) return text;
    const translation =
      translatedTexts.get(text) ??
      translateSentences(text.replaceAll('. ', '.\0').split('\0')).join(' ');
    translatedTexts.set(text, translation);
    return translation;
  }

  return { code, translations, translateText };
}
