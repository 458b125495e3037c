import { dequal } from 'dequal/lite';

import { type Message, msg } from '@/core/message';
import {
  type CodeLibrary,
  COMMAND_TYPES,
  type CommandType,
  type FeatureKind,
  type FieldCode,
} from '@/model/codeLibrary';
import { getNameKey } from '@/model/pointNames';

import { translateLibraryText } from './defaultLibrary';
import { getGrammar, listSpellings } from './grammar';

export const MAX_SPELLING_LENGTH = 30;

/** Limits a description, a layer, the name of an attribute and each of its choices. */
export const MAX_LIBRARY_TEXT_LENGTH = 80;

/** A new code is drawn on a layer of its own name until it is given another. */
export function createFieldCode(code: string, kind: FeatureKind = 'point'): FieldCode {
  return {
    code,
    aliases: [],
    description: '',
    kind,
    layer: code,
    color: 'black',
    lineType: 'solid',
    symbol: kind === 'line' ? 'dot' : 'cross',
    surfaceRole: 'ground',
    attributes: [],
  };
}

/** The distinct words of a list that is separated by spaces, commas or semicolons, in upper case. */
export function parseSpellings(text: string): string[] {
  return [...new Set(text.toUpperCase().match(/[^\s,;]+/g))];
}

/** Punctuation alone is not a code. */
export function hasCodeCharacter(text: string): boolean {
  return /[\w\u00c0-\uffff]/.test(text);
}

export function validateSpelling(spelling: string): Message | null {
  if (spelling.length > MAX_SPELLING_LENGTH) {
    return msg('A code or command has at most {count} characters', { count: MAX_SPELLING_LENGTH });
  }
  return /^[^\s/,;]+$/.test(spelling)
    ? null
    : msg('“{spelling}” must be one word, without a slash, comma or semicolon', { spelling });
}

/** The first error of `spellings` for a code that replaces `replacedCode`. */
export function validateCodeSpellings(
  library: CodeLibrary,
  spellings: string[],
  replacedCode?: string,
): Message | null {
  for (const spelling of spellings) {
    const owner = getGrammar(library).codesBySpelling.get(spelling);
    const name =
      owner &&
      owner.code !== replacedCode &&
      (translateLibraryText(owner.description) || owner.code);
    const error = name
      ? msg('{spelling} is already used for {name}', { spelling, name })
      : validateSpelling(spelling);
    if (error) return error;
  }
  return null;
}

/** The first error in the spellings of the command `type`. */
export function validateCommand(
  commands: CodeLibrary['commands'],
  type: CommandType,
): Message | null {
  for (const spelling of commands[type]) {
    const isShared = COMMAND_TYPES.some(
      (other) => other !== type && commands[other].includes(spelling),
    );
    const error = isShared
      ? msg('{spelling} is used for two commands', { spelling })
      : validateSpelling(spelling);
    if (error) return error;
  }
  return null;
}

export function findLayerCode(
  { codes }: Pick<CodeLibrary, 'codes'>,
  layer: string,
): FieldCode | undefined {
  return codes.find((fieldCode) => getNameKey(fieldCode.layer) === getNameKey(layer));
}

/**
 * Adds `addedCodes`, each in place of the code of its name. They take their spellings from other
 * codes, and the first of them on each layer gives that layer its style.
 */
export function mergeCodes(library: CodeLibrary, addedCodes: readonly FieldCode[]): CodeLibrary {
  const takenSpellings = new Set(addedCodes.flatMap(listSpellings));
  const codes = new Map<string, FieldCode>();
  const addedNames = new Set(addedCodes.map(({ code }) => code));
  for (const fieldCode of library.codes) {
    const [code, ...aliases] = listSpellings(fieldCode).filter(
      (spelling) => !takenSpellings.has(spelling),
    );
    if (addedNames.has(fieldCode.code)) codes.set(fieldCode.code, fieldCode);
    else if (code) codes.set(code, { ...fieldCode, code, aliases });
  }
  for (const fieldCode of addedCodes) codes.set(fieldCode.code, fieldCode);

  const layerStyles = new Map(
    addedCodes
      .map(({ layer, color, lineType }) => [getNameKey(layer), { layer, color, lineType }] as const)
      .reverse(),
  );
  const styledCodes = Array.from(codes.values(), (code) => ({
    ...code,
    ...layerStyles.get(getNameKey(code.layer)),
  }));
  return { ...library, codes: styledCodes };
}

/** Saves `fieldCode` in the position of `replacedCode`, which it may rename. */
export function replaceCode(
  library: CodeLibrary,
  replacedCode: string,
  fieldCode: FieldCode,
): CodeLibrary {
  const codes = library.codes.map((other) => (other.code === replacedCode ? fieldCode : other));
  return mergeCodes({ ...library, codes }, [fieldCode]);
}

export function removeCode(library: CodeLibrary, code: string): CodeLibrary {
  return { ...library, codes: library.codes.filter((fieldCode) => fieldCode.code !== code) };
}

export function addAlias(library: CodeLibrary, code: string, alias: string): CodeLibrary {
  const fieldCode = library.codes.find((candidate) => candidate.code === code);
  if (!fieldCode || listSpellings(fieldCode).includes(alias)) return library;
  return mergeCodes(library, [{ ...fieldCode, aliases: [...fieldCode.aliases, alias] }]);
}

/** Codes, and the commands that their source states. */
export interface PartialLibrary {
  codes: FieldCode[];
  commands: Partial<CodeLibrary['commands']>;
}

/** The commands of `added` replace those of `library`, and take their spellings from the others. */
export function mergeLibraries(library: CodeLibrary, addedLibrary: PartialLibrary): CodeLibrary {
  const takenSpellings = Object.values(addedLibrary.commands).flat();
  const commands = { ...library.commands };
  for (const type of COMMAND_TYPES) {
    commands[type] =
      addedLibrary.commands[type] ??
      commands[type].filter((spelling) => !takenSpellings.includes(spelling));
  }
  return { ...mergeCodes(library, addedLibrary.codes), commands };
}

export interface LibraryDifference {
  addedCodes: string[];
  changedCodes: string[];
  removedCodes: string[];
  changedCommands: CommandType[];
}

export function compareLibraries(
  oldLibrary: CodeLibrary,
  newLibrary: CodeLibrary,
): LibraryDifference {
  const [oldCodes, newCodes] = [oldLibrary, newLibrary].map(
    ({ codes }) => new Map(codes.map((fieldCode) => [fieldCode.code, fieldCode])),
  );
  const newNames = [...newCodes.keys()];
  return {
    addedCodes: newNames.filter((code) => !oldCodes.has(code)),
    changedCodes: newNames.filter(
      (code) => oldCodes.has(code) && !dequal(oldCodes.get(code), newCodes.get(code)),
    ),
    removedCodes: [...oldCodes.keys()].filter((code) => !newCodes.has(code)),
    changedCommands: COMMAND_TYPES.filter(
      (type) => !dequal(oldLibrary.commands[type], newLibrary.commands[type]),
    ),
  };
}
