import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Values read from a sample file equal its text to this absolute tolerance. */
const FILE_TOLERANCE = { default: 1e-6 };

function listDirectory(directory) {
  return existsSync(directory) ? readdirSync(directory).sort() : [];
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** cases/<name>.json runs through <name>.ts. */
function readCaseSuites(referenceDirectory) {
  const caseDirectory = path.join(referenceDirectory, 'cases');
  return listDirectory(caseDirectory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => ({
      name: path.basename(fileName, '.json'),
      cases: readJson(path.join(caseDirectory, fileName)),
    }));
}

/** files/<format>/expected.json runs through files/<format>.ts. */
function readFileSuites(referenceDirectory) {
  return listDirectory(path.join(referenceDirectory, 'files'))
    .map((format) => `files/${format}`)
    .filter((name) => existsSync(path.join(referenceDirectory, name, 'expected.json')))
    .map((name) => ({
      name,
      cases: readJson(path.join(referenceDirectory, name, 'expected.json')).map(
        ({
          file: fileName,
          axisOrder = null,
          encoding = null,
          tolerance = FILE_TOLERANCE,
          note: _note,
          ...expected
        }) => ({
          id: fileName,
          expected,
          tolerance,
          sampleFile: {
            fileName,
            bytes: [...readFileSync(path.join(referenceDirectory, name, fileName))],
            axisOrder,
            encoding,
          },
        }),
      ),
    }));
}

function readGridFiles(referenceDirectory) {
  const directory = path.join(referenceDirectory, 'grids');
  return Object.fromEntries(
    listDirectory(directory).map((name) => [name, [...readFileSync(path.join(directory, name))]]),
  );
}

/** The suites and grid files under `referenceDirectory`, as JSON data for any engine. */
export function readSuites(referenceDirectory) {
  return {
    suites: [...readCaseSuites(referenceDirectory), ...readFileSuites(referenceDirectory)],
    gridFiles: readGridFiles(referenceDirectory),
  };
}
