import { sampleItems } from '@/core/lists';

export interface M5Record {
  /** `PI` for a point and `TI` for text. */
  type: string;
  /** The 27 characters that hold the text, or a point's name and code. */
  label: string;
  /** By type identifier, such as `SD`. */
  values: Map<string, { text: string; unit: string }>;
}

/** Zero-based positions in `M5Record.label`. */
export interface M5Layout {
  nameIndex: number;
  codeIndex: number;
}

const INFORMATION_LENGTH = 31;
const NAME_LENGTH = 12;
const CODE_LENGTH = 5;
/** The factory layout, and that of an Elta which has the code after the name. */
const KNOWN_LAYOUTS: M5Layout[] = [
  { nameIndex: 15, codeIndex: 10 },
  { nameIndex: 7, codeIndex: 19 },
];
const LAYOUT_SAMPLE_SIZE = 200;

/** Null for a line that is not a whole M5 record, or whose columns have moved. */
export function parseM5Record(line: string): M5Record | null {
  const [format, , information, ...blocks] = line.split('|');
  if (!format.includes('M5') || blocks.length < 4 || information.length > INFORMATION_LENGTH)
    return null;
  const values: M5Record['values'] = new Map();
  for (const block of blocks.slice(0, 3)) {
    const [text, unit = ''] = block.slice(2).trim().split(' ');
    if (text) values.set(block.slice(0, 2).trim(), { text, unit });
  }
  return { type: information.slice(0, 2), label: information.slice(4), values };
}

/** For a file without a header. Names are right-aligned, so their last column is always filled. */
export function detectM5Layout(lines: readonly string[]): M5Layout | null {
  const labels = sampleItems(lines, LAYOUT_SAMPLE_SIZE).flatMap((line) => {
    const record = parseM5Record(line);
    return record?.type === 'PI' && record.label.trim() ? record.label : [];
  });
  return (
    KNOWN_LAYOUTS.find(
      ({ nameIndex }) =>
        labels.filter((label) => label[nameIndex + NAME_LENGTH - 1] > ' ').length >
        0.9 * labels.length,
    ) ?? null
  );
}

/** Without a layout, the first word is the name. */
export function splitM5Label(
  label: string,
  layout: M5Layout | null,
): { name: string; code: string } {
  if (!layout) {
    const [name, ...codeWords] = label.trim().split(/ +/);
    return { name, code: codeWords.join(' ') };
  }
  const { nameIndex, codeIndex } = layout;
  return {
    name: label.slice(nameIndex, nameIndex + NAME_LENGTH).trim(),
    code: label.slice(codeIndex, codeIndex + CODE_LENGTH).trim(),
  };
}
