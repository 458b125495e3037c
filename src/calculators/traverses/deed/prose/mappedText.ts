export interface TextRange {
  start: number;
  end: number;
}

/** One replacement: the range that it fills, and the range that it replaced. */
interface Edit extends TextRange {
  replaced: TextRange;
}

/** A template with `$1` to `$9`, or a function of the match. */
export type Replacement = string | ((match: RegExpExecArray) => string);

/** The last of `edits`, which are in order, that starts at or before `index`. */
function findEdit(edits: readonly Edit[], index: number): Edit | undefined {
  let [low, high] = [0, edits.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (edits[middle].start <= index) low = middle + 1;
    else high = middle;
  }
  return edits[low - 1];
}

/** Text under a series of replacements, whose positions map back to the source. */
export class MappedText {
  text: string;
  /** The edits of each `replace`, latest first. */
  private readonly passes: Edit[][] = [];

  constructor(readonly source: string) {
    this.text = source;
  }

  /** `pattern` must be global. `replacement` can call `getSourceRange` for its match. */
  replace(pattern: RegExp, replacement: Replacement): this {
    const edits: Edit[] = [];
    let output = '';
    let offset = 0;
    for (const match of this.text.matchAll(pattern)) {
      const text =
        typeof replacement === 'string'
          ? replacement.replace(/\$(\d)/g, (_, group: string) => match[Number(group)] ?? '')
          : replacement(match);
      output += this.text.slice(offset, match.index) + text;
      offset = match.index + match[0].length;
      if (text.length === match[0].length && text === match[0].toLowerCase()) continue;
      const replacedRange = { start: match.index, end: offset };
      edits.push({
        start: output.length - text.length,
        end: output.length,
        replaced: replacedRange,
      });
    }
    this.text = output + this.text.slice(offset);
    if (edits.length > 0) this.passes.unshift(edits);
    return this;
  }

  /** The source of the characters from `start` up to `end`, which must be greater. */
  getSourceRange(start: number, end = start + 1): TextRange {
    return { start: this.mapIndex(start, false), end: this.mapIndex(end - 1, true) + 1 };
  }

  private mapIndex(index: number, isLast: boolean): number {
    return this.passes.reduce((position, edits) => {
      const edit = findEdit(edits, position);
      if (!edit) return position;
      if (position >= edit.end) return position - edit.end + edit.replaced.end;
      return isLast ? edit.replaced.end - 1 : edit.replaced.start;
    }, index);
  }
}
