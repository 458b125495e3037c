import { ENGLISH, getLanguage } from './language';
import { compileMessage, ICU_SYNTAX, type MessageArguments } from './messageFormat';
import type { Quantity } from './quantity';

/**
 * Interface text that has not been formatted yet. As in gettext, `id` is the English source, here in
 * ICU MessageFormat, so a stored message stays readable after the app stops using it.
 */
export interface Message {
  id: string;
  values?: Record<string, Label | number | boolean>;
}

/** A message whose quantities take the project's units when it is shown or exported. */
export interface RichMessage {
  id: string;
  values?: Record<string, RichText | Quantity | number | boolean>;
}

/** A string is shown verbatim: it is the user's own text, or text that is already formatted. */
export type Label = string | Message;

/** Independent parts, such as whole sentences, that are shown one after another. */
export type Phrase = (string | Quantity | RichMessage)[];

export type RichText = string | RichMessage | Phrase;

/** Declares a message. `id` must be a literal, so that it can be extracted for translation. */
export function msg(id: string, values?: Message['values']): Message;
export function msg(id: string, values: RichMessage['values']): RichMessage;
export function msg(id: string, values?: RichMessage['values']): RichMessage {
  return values ? { id, values } : { id };
}

export function renderText(
  text: RichText | Quantity,
  formatQuantity: (quantity: Quantity) => string,
): string {
  if (typeof text === 'string') return text;
  if (Array.isArray(text)) return text.map((part) => renderText(part, formatQuantity)).join('');
  if ('kind' in text) return formatQuantity(text);
  const language = getLanguage();
  const translation = language.translations.get(text.id);
  return translation === undefined
    ? language.translateText(formatMessage(text, text.id, ENGLISH.code, formatQuantity))
    : formatMessage(text, translation, language.code, formatQuantity);
}

function formatMessage(
  text: RichMessage,
  source: string,
  languageCode: string,
  formatQuantity: (quantity: Quantity) => string,
): string {
  // Most messages have no ICU syntax and need no parser.
  if (!ICU_SYNTAX.test(source)) return source;
  const values: MessageArguments = {};
  for (const [name, value] of Object.entries(text.values ?? {})) {
    values[name] = typeof value === 'object' ? renderText(value, formatQuantity) : value;
  }
  try {
    return String(compileMessage(source, languageCode).format(values));
  } catch {
    // Lint validates the ids in the source, but a restored backup can hold any id.
    return text.id;
  }
}

function rejectQuantity({ kind }: Quantity): never {
  throw new Error(`label holds a quantity of kind ${kind}; call formatRichText`);
}

export function formatLabel<Value extends Label | null | undefined>(
  label: Value,
): Value extends Label ? string : undefined;
export function formatLabel(label: Label | null | undefined): string | undefined {
  return label === null || label === undefined ? undefined : renderText(label, rejectQuantity);
}

/** Identifies `label` in every language, for use as a key. */
export function getLabelId(label: Label): string {
  return typeof label === 'string' ? label : label.id;
}

/** `sentences` are whole sentences, and there is at least one. */
export function joinSentences(sentences: readonly Label[]): Label;
export function joinSentences(sentences: readonly RichText[]): RichText;
export function joinSentences(sentences: readonly RichText[]): RichText {
  return sentences.reduce((first, second) => msg('{first} {second}', { first, second }));
}

/** `separator` is punctuation or a symbol. */
export function joinParts(parts: readonly Phrase[number][], separator: string): Phrase {
  return parts.flatMap((part, index) => (index === 0 ? [part] : [separator, part]));
}

/** Declares a message and formats it at once, for text that is shown and not stored. */
export function t(id: string, values?: Message['values']): string {
  return formatLabel({ id, values });
}
