import { sortByKey } from '@/core/lists';
import {
  type CodeLibrary,
  COMMAND_TYPES,
  type CommandType,
  type FieldCode,
} from '@/model/codeLibrary';

/** A library indexed for parsing. */
export interface Grammar {
  codesBySpelling: ReadonlyMap<string, FieldCode>;
  /** Longest spelling first. */
  commandSpellings: readonly { spelling: string; type: CommandType }[];
}

const grammars = new WeakMap<CodeLibrary, Grammar>();

export function listSpellings({ code, aliases }: FieldCode): string[] {
  return [code, ...aliases];
}

export function getGrammar(library: CodeLibrary): Grammar {
  let grammar = grammars.get(library);
  if (!grammar) {
    const codeEntries = library.codes.flatMap((fieldCode) =>
      listSpellings(fieldCode).map((spelling) => [spelling, fieldCode] as const),
    );
    const spellings = COMMAND_TYPES.flatMap((type) =>
      library.commands[type].map((spelling) => ({ spelling, type })),
    );
    grammar = {
      codesBySpelling: new Map(codeEntries),
      commandSpellings: sortByKey(spellings, ({ spelling }) => -spelling.length),
    };
    grammars.set(library, grammar);
  }
  return grammar;
}

/** The longest code or alias that `word`, in upper case, starts with and follows with digits only. */
function findCodeSpelling(library: CodeLibrary, word: string): string | null {
  const { codesBySpelling } = getGrammar(library);
  for (let prefix = word; prefix; prefix = prefix.slice(0, -1)) {
    if (codesBySpelling.has(prefix)) return prefix;
    if (!/\d$/.test(prefix)) break;
  }
  return null;
}

export function findFieldCode(library: CodeLibrary, word: string): FieldCode | undefined {
  return getGrammar(library).codesBySpelling.get(findCodeSpelling(library, word) ?? '');
}

/** Undefined when codes override every spelling of the command. */
export function findCommandSpelling(library: CodeLibrary, type: CommandType): string | undefined {
  return library.commands[type].find((spelling) => !findFieldCode(library, spelling));
}
