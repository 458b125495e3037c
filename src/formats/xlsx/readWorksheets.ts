import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { computeSum } from '@/core/statistics';

import { ImportError } from '../import/fileContents';
import { DAMAGED_FILE, type ZipContents } from '../import/zipArchive';
import { createTableRow, type TableRow } from '../table/splitRows';
import { findChild, listElements, type XmlElement } from '../xml/element';
import { type ElementConsumer, parseXml } from '../xml/parseXml';
import { createCellFormatter } from './cellText';

export interface Worksheet {
  name: string;
  rows: TableRow[];
}

/** 200,000 rows of 50 columns. */
const MAX_CELL_COUNT = 10_000_000;

/** `B7` gives 1. */
function parseColumnIndex(reference: string): number {
  const letters = /^[A-Z]{1,3}(?=\d)/.exec(reference)?.[0];
  if (!letters) throw new ImportError(DAMAGED_FILE);
  return [...letters].reduce((number, letter) => 26 * number + parseInt(letter, 36) - 9, 0) - 1;
}

/** Passes each element called `name` to `handleValue`, with its text runs joined and no phonetic guide. */
function createValueConsumer(
  name: 'si' | 'c',
  handleValue: (text: string, element: XmlElement) => void,
): ElementConsumer {
  let [text, formula] = ['', ''];
  return (element, parent) => {
    if (element.name === name) {
      // A numeric formula that was saved without its result must not pass for an empty cell.
      handleValue(text || (element.attributes.t === 'str' ? '' : formula), element);
      [text, formula] = ['', ''];
    } else if (element.name === 'f') {
      formula = `=${element.text}`;
    } else if (element.name === 'v' || (element.name === 't' && parent.name !== 'rPh')) {
      text += element.text;
    }
    return true;
  };
}

/** The sheets that have a value, from the XML entries of an `.xlsx` file (ECMA-376, part 1). */
export function* readWorksheets(entries: ZipContents): Job<Worksheet[]> {
  const byteCount = computeSum(Object.values(entries), ({ length }) => length);
  const parsedPaths = new Set<string>();
  let progress = 0;
  function* parseEntry(path: string, consumeElement?: ElementConsumer): Job<XmlElement> {
    if (!(path in entries) || parsedPaths.has(path)) throw new ImportError(DAMAGED_FILE);
    parsedPaths.add(path);
    const start = progress;
    progress += entries[path].length / byteCount;
    const job = parseXml(legacyHookDecode(entries[path]), consumeElement);
    const outcome = yield* scaleProgress(job, start, progress);
    if (!outcome.ok) throw new ImportError(DAMAGED_FILE);
    return outcome.value;
  }

  const workbook = yield* parseEntry('xl/workbook.xml');
  const parts = (yield* parseEntry('xl/_rels/workbook.xml.rels')).children.map(
    ({ attributes: { Id: id, Type: type = '', Target: target = '' } }) => ({
      id,
      type,
      path: `xl/${target.replace(/^\/xl\//, '')}`,
    }),
  );
  const [stringsPath, stylesPath] = ['/sharedStrings', '/styles'].map(
    (suffix) => parts.find(({ type, path }) => type.endsWith(suffix) && path in entries)?.path,
  );
  const sharedStrings: string[] = [];
  const consumeString = createValueConsumer('si', (text) => sharedStrings.push(text));
  if (stringsPath) yield* parseEntry(stringsPath, consumeString);
  const formatCell = createCellFormatter({
    sharedStrings,
    styleSheet: stylesPath ? yield* parseEntry(stylesPath) : null,
    hasEpoch1904: /^(1|true)$/.test(findChild(workbook, 'workbookPr')?.attributes.date1904 ?? ''),
  });

  const worksheets: Worksheet[] = [];
  let cellCount = 0;
  for (const { attributes } of listElements(workbook, 'sheets', 'sheet')) {
    const rows: TableRow[] = [];
    let cells: string[] = [];
    let [rowNumber, columnIndex] = [0, -1];
    const consumeCell = createValueConsumer('c', (text, cell) => {
      columnIndex = cell.attributes.r ? parseColumnIndex(cell.attributes.r) : columnIndex + 1;
      if (text === '') return;
      for (; cells.length <= columnIndex; cellCount++) cells.push('');
      if (cellCount > MAX_CELL_COUNT) {
        throw new ImportError(
          msg('The sheets span more than 10 million cells. Copy the points to a new workbook'),
        );
      }
      cells[columnIndex] = formatCell(text, cell);
    });
    const partId = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
    const path = parts.find(({ id }) => id === partId)?.path ?? '';
    yield* parseEntry(path, (element, parent) => {
      if (element.name !== 'row') return consumeCell(element, parent);
      rowNumber = Number(element.attributes.r) || rowNumber + 1;
      const row = createTableRow(rowNumber, cells.filter(Boolean).join(' | '), cells);
      if (row) rows.push(row);
      [cells, columnIndex] = [[], -1];
      return true;
    });
    if (rows.length > 0) worksheets.push({ name: attributes.name ?? '', rows });
  }
  return worksheets;
}
