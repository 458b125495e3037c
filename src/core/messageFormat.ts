// Hermes has no Intl.PluralRules, and intl-messageformat requires the global.
import 'intl-pluralrules';

import { type Formatters, IntlMessageFormat } from 'intl-messageformat';

export type MessageArguments = Record<string, string | number | boolean>;
export type MessageElement = ReturnType<IntlMessageFormat['getAst']>[number];

export const ICU_SYNTAX = /[{}]|''/;

let numberFormat: Intl.NumberFormat | undefined;
const pluralRulesByCode: Record<string, Intl.PluralRules> = {};
const compiledMessages = new Map<string, IntlMessageFormat>();

function createFormatters(languageCode: string): Formatters {
  return {
    // The same in every language. A group separator would be ambiguous beside a decimal comma.
    getNumberFormat: () => (numberFormat ??= new Intl.NumberFormat('en', { useGrouping: false })),
    getDateTimeFormat: (locales, options) => new Intl.DateTimeFormat(locales, options),
    getPluralRules: () => (pluralRulesByCode[languageCode] ??= new Intl.PluralRules(languageCode)),
  };
}

/** Throws if `source` is not valid ICU MessageFormat. */
export function compileMessage(source: string, languageCode: string): IntlMessageFormat {
  const key = `${languageCode}:${source}`;
  let compiledMessage = compiledMessages.get(key);
  if (!compiledMessage) {
    compiledMessage = new IntlMessageFormat(source, languageCode, undefined, {
      formatters: createFormatters(languageCode),
      ignoreTag: true,
    });
    compiledMessages.set(key, compiledMessage);
  }
  return compiledMessage;
}
