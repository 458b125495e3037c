import { readContents } from '../../../support/importFile';
import { openRawProject } from '../../../support/rawFiles/rawProject';

/** The unadjusted levels that follow the benchmark of a level book. */
function listReducedLevels({ result }) {
  const { columns, rows } = result.report.tables.find(({ key }) => key === 'levels');
  const [nameIndex, levelIndex] = ['point', 'reduced_level'].map((key) =>
    columns.findIndex((column) => column.key === key),
  );
  return rows.slice(1).map((row) => ({ name: row[nameIndex], z: row[levelIndex] }));
}

export async function runFile({ bytes, encoding }) {
  const contents = readContents(bytes, { encoding: encoding ?? undefined });
  const readings = contents.survey.levelLines
    .flatMap(({ setups }) => setups.flat())
    .map((reading) => ({ ...reading, point: reading.name }));
  const { levelBooks } = await (await openRawProject()).planContents(contents);
  return {
    readingCount: readings.length,
    firstReading: readings[0],
    lastReading: readings.at(-1),
    levels: levelBooks.flatMap(listReducedLevels),
  };
}
