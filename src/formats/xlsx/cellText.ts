import { ImportError } from '../import/fileContents';
import { DAMAGED_FILE } from '../import/zipArchive';
import { listElements, type XmlElement } from '../xml/element';

interface WorkbookTables {
  sharedStrings: readonly string[];
  styleSheet: XmlElement | null;
  hasEpoch1904: boolean;
}

/** Excel keeps 15 significant digits, and writes binary noise after them. */
const SIGNIFICANT_DIGITS = 15;
const MILLISECONDS_PER_DAY = 86_400_000;
/** The built-in date and time formats, including the East Asian ones. */
const DATE_FORMAT_ID = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
/** Quoted text, a bracketed colour, locale or elapsed unit, and an escaped, padding or fill character. */
const FORMAT_LITERAL = /"[^"]*"|\[[^[\]]*\]|[\\_*]./g;

/** For each cell style, whether it shows a number as a date or time. */
function listDateStyles(styleSheet: XmlElement): boolean[] {
  const formatCodes = new Map(
    listElements(styleSheet, 'numFmts', 'numFmt').map(({ attributes }) => [
      attributes.numFmtId,
      attributes.formatCode,
    ]),
  );
  return listElements(styleSheet, 'cellXfs', 'xf').map(({ attributes: { numFmtId = '' } }) => {
    const formatCode = formatCodes.get(numFmtId);
    return formatCode === undefined
      ? DATE_FORMAT_ID.test(numFmtId)
      : /[dhmsy]/i.test(formatCode.replace(FORMAT_LITERAL, ''));
  });
}

/** A control character is stored as `_x000D_`. */
function unescapeText(text: string): string {
  return text.replace(/_x([\dA-F]{4})_/g, (_, digits) => String.fromCharCode(parseInt(digits, 16)));
}

/** Returns the function that gives the text of `cell`, whose stored value is `value`. */
export function createCellFormatter({
  sharedStrings,
  styleSheet,
  hasEpoch1904,
}: WorkbookTables): (value: string, cell: XmlElement) => string {
  const dateStyles = styleSheet ? listDateStyles(styleSheet) : [];
  const epoch = hasEpoch1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  return (value, { attributes: { t: type = 'n', s: styleIndex = 0 } }) => {
    const number = Number(value);
    if (type === 's') {
      if (!(number in sharedStrings)) throw new ImportError(DAMAGED_FILE);
      return unescapeText(sharedStrings[number]);
    }
    if (type === 'b') return String(number === 1);
    if (type !== 'n' || !Number.isFinite(number) || value.trim() === '') return unescapeText(value);
    // A spreadsheet's date has no time zone. `toJSON` gives null beyond the range of a date.
    const dateText =
      dateStyles[Number(styleIndex)] &&
      new Date(epoch + Math.round(number * MILLISECONDS_PER_DAY)).toJSON();
    return dateText
      ? dateText.replace(/(T00:00:00)?\.\d+Z$/, '').replace(number < 1 ? /^.*T/ : '', '')
      : String(Number(number.toPrecision(SIGNIFICANT_DIGITS)));
  };
}
