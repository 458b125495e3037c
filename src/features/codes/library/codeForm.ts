import { formatLabel, type Message, msg } from '@/core/message';
import { translateLibraryText } from '@/domain/fieldCodes/defaultLibrary';
import {
  hasCodeCharacter,
  MAX_LIBRARY_TEXT_LENGTH,
  parseSpellings,
  validateCodeSpellings,
} from '@/domain/fieldCodes/editLibrary';
import { ATTRIBUTE_SEPARATOR_PATTERN } from '@/formats/codes/libraryColumns';
import { type CodeLibrary, type FieldCode } from '@/model/codeLibrary';
import { getNameKey } from '@/model/pointNames';

/** Lists are held as typed. */
export interface CodeFormValues extends Omit<FieldCode, 'aliases' | 'attributes'> {
  aliases: string;
  attributes: { name: string; choices: string }[];
}

export function getCodeFormValues(fieldCode: FieldCode): CodeFormValues {
  return {
    ...fieldCode,
    description: translateLibraryText(fieldCode.description),
    aliases: fieldCode.aliases.join(' '),
    attributes: fieldCode.attributes.map(({ name, choices }) => ({
      name,
      choices: choices.join('; '),
    })),
  };
}

/** A comma separates choices too, unless it is a decimal comma or the list has semicolons. */
function splitChoices(text: string): string[] {
  const choices = text.split(text.includes(';') ? ';' : /,(?!\d)/);
  return [...new Set(choices.map((choice) => choice.trim()).filter(Boolean))];
}

export function parseCodeForm(values: CodeFormValues): FieldCode {
  const code = values.code.trim().toUpperCase();
  return {
    ...values,
    code,
    aliases: parseSpellings(values.aliases).filter((alias) => alias !== code),
    description: values.description.trim(),
    layer: values.layer.trim() || code,
    symbol: values.kind === 'line' ? 'dot' : values.symbol,
    surfaceRole:
      values.kind !== 'line' && values.surfaceRole === 'breakline' ? 'ground' : values.surfaceRole,
    attributes: values.attributes
      .map(({ name, choices }) => ({ name: name.trim(), choices: splitChoices(choices) }))
      .filter(({ name, choices }) => name || choices.length > 0),
  };
}

function validateAttributes(attributes: FieldCode['attributes']): Message | null {
  const names = attributes.map(({ name }) => getNameKey(name));
  if (names.includes('') || new Set(names).size < names.length)
    return msg('Give each attribute its own name');
  const texts = attributes.flatMap(({ name, choices }) => [name, ...choices]);
  if (texts.some(({ length }) => length > MAX_LIBRARY_TEXT_LENGTH)) {
    return msg('A name or choice has at most {count} characters', {
      count: MAX_LIBRARY_TEXT_LENGTH,
    });
  }
  return texts.some((text) => ATTRIBUTE_SEPARATOR_PATTERN.test(text))
    ? msg('A name or choice cannot hold ; = or |')
    : null;
}

export function validateCodeForm(
  values: CodeFormValues,
  library: CodeLibrary,
  replacedCode: string,
): Record<string, string> {
  const { code, aliases, attributes } = parseCodeForm(values);
  const errors = {
    code: hasCodeCharacter(code)
      ? validateCodeSpellings(library, [code], replacedCode)
      : msg('Enter a code'),
    aliases: validateCodeSpellings(library, aliases, replacedCode),
    attributes: validateAttributes(attributes),
  };
  return Object.fromEntries(
    Object.entries(errors).flatMap(([key, error]) => (error ? [[key, formatLabel(error)]] : [])),
  );
}
