import { type Message, msg } from '@/core/message';
import {
  type CodeLibrary,
  type CommandType,
  type FeatureKind,
  type FieldCode,
} from '@/model/codeLibrary';

import { parseCodeNumber, removeStringNumber, splitCodeText } from './codeText';
import { findFieldCode, getGrammar } from './grammar';

export interface Command {
  type: CommandType;
  /** As typed, with its arguments. */
  text: string;
  /** The index of its first word. */
  wordIndex: number;
  /** In the project's length unit. */
  distances: number[];
  /** Of `join` and `recall`; otherwise empty. */
  pointName: string;
}

/** One library code of a point, with what applies to it. */
export interface CodeEntry {
  fieldCode: FieldCode;
  /** The code or alias with its string number, in upper case. */
  stringName: string;
  /** Unique among the entries of one point. */
  key: string;
  wordIndex: number;
  commands: Command[];
  /** A tree's trunk and spread, or a manhole's dips, in the project's length unit. */
  dimensions: number[];
}

export interface ParsedCode {
  entries: CodeEntry[];
  note: string;
  /** Words that stand where a code does and are not in the library, without string numbers. */
  unknownCodes: string[];
  warnings: Message[];
  /** For each word that holds a distance, by word index: the index of the distance in the word. */
  distanceOffsets: Map<number, number>;
}

const MAX_DIMENSION_COUNTS: Record<FeatureKind, number> = {
  point: 0,
  line: 0,
  tree: 2,
  manhole: 8,
};

/** The least and greatest number of distances of each command that takes any. */
const DISTANCE_COUNTS: Partial<Record<CommandType, [min: number, max: number]>> = {
  circle: [1, 1],
  rectangle: [0, 1],
  rightTurn: [1, Infinity],
  parallel: [1, 1],
  raise: [1, 1],
  size: [1, 1],
};

const POINT_COMMAND_TYPES: readonly CommandType[] = ['circle', 'join', 'size', 'continue'];

/** Most surveys repeat a few hundred texts. */
const MAX_CACHE_SIZE = 20_000;
const caches = new WeakMap<CodeLibrary, Map<string, ParsedCode>>();

function takesPointName(type: CommandType): boolean {
  return type === 'join' || type === 'recall';
}

/** Reads the words of one code in a single pass. */
class CodeParser {
  readonly result: ParsedCode;
  private readonly words: string[];
  private index = 0;

  constructor(
    private readonly library: CodeLibrary,
    text: string,
  ) {
    const { words, note } = splitCodeText(text);
    this.words = words;
    this.result = { entries: [], note, unknownCodes: [], warnings: [], distanceOffsets: new Map() };
  }

  parseWords(): ParsedCode {
    const { entries, unknownCodes } = this.result;
    let leadingCommands: Command[] | null = null;
    while (this.index < this.words.length) {
      const isFirstWord = this.index === 0;
      const word = this.words[this.index++].toUpperCase();
      const fieldCode = findFieldCode(this.library, word);
      if (fieldCode) {
        this.addEntry(fieldCode, word);
        this.attachCommands(leadingCommands?.splice(0) ?? []);
        continue;
      }
      const commands = this.readCommand(word);
      if (commands && isFirstWord) leadingCommands = [];
      if (commands && leadingCommands) leadingCommands.push(...commands);
      else if (commands) this.attachCommands(commands);
      else if (entries.length + unknownCodes.length === 0 || /^[A-Z]+\d+$/.test(word)) {
        unknownCodes.push(parseCodeNumber(word) === null ? removeStringNumber(word) : word);
        leadingCommands?.splice(0);
      }
    }
    this.attachCommands(leadingCommands ?? []);
    return this.result;
  }

  private addEntry(fieldCode: FieldCode, stringName: string): void {
    const { entries } = this.result;
    const repeatCount = entries.filter((entry) => entry.stringName === stringName).length;
    entries.push({
      fieldCode,
      stringName,
      key: repeatCount === 0 ? stringName : `${stringName} ${repeatCount}`,
      wordIndex: this.index - 1,
      commands: [],
      dimensions: this.readDistances(MAX_DIMENSION_COUNTS[fieldCode.kind]),
    });
  }

  private attachCommands(commands: Command[]): void {
    const entry = this.result.entries.at(-1);
    if (!entry) return;
    for (const command of commands) {
      if (entry.fieldCode.kind === 'line' || POINT_COMMAND_TYPES.includes(command.type)) {
        entry.commands.push(command);
      } else {
        const values = { command: command.text, code: entry.stringName };
        this.result.warnings.push(msg('{command} is ignored: {code} is not a line', values));
      }
    }
  }

  private readDistances(maxCount: number): number[] {
    const distances: number[] = [];
    while (distances.length < maxCount) {
      const distance = parseCodeNumber(this.words[this.index]);
      if (distance === null) break;
      distances.push(distance);
      this.result.distanceOffsets.set(this.index++, 0);
    }
    return distances;
  }

  /** Null when `word` is no command, and empty when it is a malformed one. */
  private readCommand(word: string): Command[] | null {
    const match = getGrammar(this.library).commandSpellings.find(({ spelling, type }) => {
      if (!word.startsWith(spelling)) return false;
      if (word === spelling || takesPointName(type)) return true;
      return type in DISTANCE_COUNTS && /^[+-]?[.,]?\d/.test(word.slice(spelling.length));
    });
    if (!match) return null;

    const { spelling, type } = match;
    const wordIndex = this.index - 1;
    const suffix = this.words[wordIndex].slice(spelling.length);
    const [minCount, maxCount] = DISTANCE_COUNTS[type] ?? [0, 0];
    const pointName = takesPointName(type) ? suffix || (this.words[this.index++] ?? '') : '';
    const attachedDistance = maxCount > 0 ? parseCodeNumber(suffix) : null;
    const distances = attachedDistance === null ? [] : [attachedDistance];
    if (attachedDistance !== null) this.result.distanceOffsets.set(wordIndex, spelling.length);
    distances.push(...this.readDistances(maxCount - distances.length));

    const text = this.words.slice(wordIndex, this.index).join(' ');
    const hasMalformedDistance = maxCount > 0 && suffix !== '' && attachedDistance === null;
    const { warnings } = this.result;
    if (takesPointName(type) && !pointName) {
      warnings.push(msg('{command} is ignored: it needs a point name', { command: text }));
    } else if (hasMalformedDistance || distances.length < minCount) {
      warnings.push(msg('{command} is ignored: it needs a distance', { command: text }));
    } else if ((type === 'circle' || type === 'size') && distances[0] <= 0) {
      warnings.push(msg('{command} is ignored: the size must be more than 0', { command: text }));
    } else {
      return [{ type, text, wordIndex, distances, pointName }];
    }
    return [];
  }
}

/** The result is shared between calls, and must not be modified. */
export function parseCode(library: CodeLibrary, text: string | null): ParsedCode {
  let cache = caches.get(library);
  if (!cache || cache.size > MAX_CACHE_SIZE) caches.set(library, (cache = new Map()));
  let parsedCode = cache.get(text ?? '');
  if (!parsedCode) {
    parsedCode = new CodeParser(library, text ?? '').parseWords();
    cache.set(text ?? '', parsedCode);
  }
  return parsedCode;
}

export function findCommand({ commands }: CodeEntry, type: CommandType): Command | undefined {
  return commands.length === 0 ? undefined : commands.find((command) => command.type === type);
}
