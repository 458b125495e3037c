import { sortByKey } from '@/core/lists';
import { type CodeLibrary, type CommandType, type FieldCode } from '@/model/codeLibrary';
import type { SurveyPoint } from '@/model/point';
import { getNameKey, getNameSortKey } from '@/model/pointNames';

import { STAKED_POINT_CODE } from '../stakeout/pointOrder';
import type { CodedDrawing } from './codedDrawing';
import { formatCodeNumber, replaceWords, splitCodeText } from './codeText';
import { findCommandSpelling, findFieldCode } from './grammar';
import { type CodeEntry, type Command, findCommand, parseCode } from './parseCode';

/** Removes `removedCount` words at `wordIndex`, and inserts `addedWords` there. */
function spliceWords(
  text: string,
  wordIndex: number,
  removedCount: number,
  addedWords: string[] = [],
): string {
  const { words, note } = splitCodeText(text);
  words.splice(wordIndex, removedCount, ...addedWords);
  return words.join(' ') + (note && ` / ${note}`);
}

function removeCommands(text: string, commands: Command[]): string {
  return sortByKey(commands, ({ wordIndex }) => -wordIndex).reduce(
    (result, command) => spliceWords(result, command.wordIndex, command.text.split(' ').length),
    text,
  );
}

/** Puts `code` in place of the first code of `text`, known or not, and keeps its other words and note. */
export function replaceFirstCode(library: CodeLibrary, text: string, code: string): string {
  const entry = parseCode(library, text).entries.at(0);
  return spliceWords(text, entry && hasLeadingCommands(entry) ? entry.wordIndex : 0, 1, [code]);
}

function hasLeadingCommands(firstEntry: CodeEntry): boolean {
  return firstEntry.commands.at(0)?.wordIndex === 0;
}

function findEntry(library: CodeLibrary, text: string, entryKey: string): CodeEntry | undefined {
  return parseCode(library, text).entries.find(({ key }) => key === entryKey);
}

export function removeCommand(
  library: CodeLibrary,
  text: string,
  entryKey: string,
  type: CommandType,
): string {
  const commands = findEntry(library, text, entryKey)?.commands ?? [];
  return removeCommands(
    text,
    commands.filter((command) => command.type === type),
  );
}

/** Adds a command on the side of its code that `text` uses. `pointName` is the argument of a join. */
export function addCommand(
  library: CodeLibrary,
  text: string,
  entryKey: string,
  type: CommandType,
  pointName = '',
): string {
  const entry = findEntry(library, text, entryKey);
  const spelling = findCommandSpelling(library, type);
  if (!entry || !spelling) return text;
  const offset = hasLeadingCommands(parseCode(library, text).entries[0]) ? 0 : 1;
  return spliceWords(text, entry.wordIndex + offset, 0, [spelling + pointName]);
}

/** Redirects the commands that join or recall a point by name. `findNewName` takes a `getNameKey`. */
export function renameCodePoints(
  library: CodeLibrary,
  text: string,
  findNewName: (nameKey: string) => string | undefined,
): string {
  const commands = parseCode(library, text).entries.flatMap((entry) =>
    entry.commands.filter(({ pointName }) => pointName),
  );
  if (commands.length === 0) return text;
  return replaceWords(text, (word, wordIndex) => {
    const pointName = commands.find(
      (command) => command.wordIndex + command.text.split(' ').length - 1 === wordIndex,
    )?.pointName;
    const newName = pointName && findNewName(getNameKey(pointName));
    // A command cannot hold a name of several words, so it is left to be flagged.
    return pointName && newName && !/[\s/]/.test(newName)
      ? word.slice(0, -pointName.length) + newName
      : word;
  });
}

/** Returns `point` itself when its code names none of `newNames`, which is keyed by `getNameKey`. */
export function redirectPointCode<Point extends { code: string | null }>(
  library: CodeLibrary,
  point: Point,
  newNames: ReadonlyMap<string, string>,
): Point {
  if (!point.code || newNames.size === 0) return point;
  const code = renameCodePoints(library, point.code, (nameKey) => newNames.get(nameKey));
  return code === point.code ? point : { ...point, code };
}

/** A point cannot usefully have two of these. */
const EXCLUSIVE_TYPES: readonly CommandType[] = ['begin', 'end', 'close'];

/** Adds a command without arguments to the last code of `text`, or removes it if it is there. */
export function toggleCommand(library: CodeLibrary, text: string, type: CommandType): string {
  const entry = parseCode(library, text).entries.at(-1);
  const spelling = findCommandSpelling(library, type);
  if (!entry || !spelling) return text;
  const removedTypes = EXCLUSIVE_TYPES.includes(type) ? EXCLUSIVE_TYPES : [type];
  const rest = removeCommands(
    text,
    entry.commands.filter((command) => removedTypes.includes(command.type)),
  );
  return findCommand(entry, type) ? rest : spliceWords(rest, Infinity, 0, [spelling]);
}

/** Replaces the dimensions of `entry`, which was parsed from `text`. They are in the project's unit. */
export function replaceDimensions(text: string, entry: CodeEntry, dimensions: number[]): string {
  return spliceWords(
    text,
    entry.wordIndex + 1,
    entry.dimensions.length,
    dimensions.map(formatCodeNumber),
  );
}

/** The code for the shot after one coded `text`: the same, without commands and dimensions. */
export function getFollowingCode(library: CodeLibrary, text: string): string {
  const rest = removeCommands(
    text,
    parseCode(library, text).entries.flatMap(({ commands }) => commands),
  );
  return parseCode(library, rest)
    .entries.filter(({ dimensions }) => dimensions.length > 0)
    .reduceRight((result, entry) => replaceDimensions(result, entry, []), rest);
}

/** The first of `EP`, `EP1`, `EP2` and so on that no open line has, so that it starts a new one. */
export function findFreeStringName(
  { library, openLines }: CodedDrawing,
  fieldCode: FieldCode,
): string {
  const openNames = new Set(openLines.map(({ stringName }) => stringName));
  // Each open line and each other spelling rules out some numbers; digits 1 to 9 rule out all.
  for (let number = 0; number <= openNames.size + library.codes.length; number++) {
    const name = `${fieldCode.code}${number || ''}`;
    if (!openNames.has(name) && findFieldCode(library, name) === fieldCode) return name;
  }
  return fieldCode.code;
}

/** The keys that stand for `text`: its string names, or its whole text when it has other words. */
export function listKeyNames(library: CodeLibrary, text: string | null): string[] {
  const followingCode = getFollowingCode(library, text ?? '');
  const names = parseCode(library, followingCode).entries.map(({ stringName }) => stringName);
  return names.length < splitCodeText(followingCode).words.length ? [followingCode] : names;
}

/** Bounds the search for recent codes, so that its cost does not grow with the project. */
const MAX_SEARCHED_POINT_COUNT = 300;

/** Recent codes keep this share of the buttons, however many lines are open. */
const MIN_RECENT_SHARE = 0.25;

/**
 * At most `maxCount` string names or unknown codes for buttons: `selectedCode`, then open lines and
 * recent codes. They are sorted, so that each stays under the same thumb position when it is used.
 */
export function listQuickCodes(
  { library, openLines }: CodedDrawing,
  points: readonly SurveyPoint[],
  selectedCode: string | null,
  maxCount: number,
): string[] {
  const listNames = (text: string | null): string[] => listKeyNames(library, text);
  const recentTexts = points
    .slice(-MAX_SEARCHED_POINT_COUNT)
    .flatMap(({ code, source }) =>
      source === 'computed' || code === STAKED_POINT_CODE ? [] : code,
    );
  const openNames = openLines.slice(0, maxCount).map(({ stringName }) => stringName);
  const recentNames = [...new Set([...new Set(recentTexts.reverse())].flatMap(listNames))].filter(
    (name) => !openNames.includes(name),
  );
  const names = [
    listNames(selectedCode),
    recentNames.slice(0, Math.floor(maxCount * MIN_RECENT_SHARE)),
    openNames,
    recentNames,
  ];
  return sortByKey([...new Set(names.flat())].slice(0, maxCount), getNameSortKey);
}
