import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import { checkJob } from '@/application/jobCheck/checkJob';
import { PendingProject } from '@/application/pendingProject';
import { createEmptyReader } from '@/application/unsavedProject';
import { CALCULATORS } from '@/calculators/registry';
import { readDescription } from '@/calculators/traverses/deed/prose/readDescription';
import { wrapBytes } from '@/core/byteSource';
import { runInLanguage } from '@/core/language';
import { t } from '@/core/message';
import { loadCatalogue } from '@/domain/geodesy/catalogue/catalogue';
import { searchCatalogue } from '@/domain/geodesy/catalogue/searchCatalogue';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { buildSampleProject } from '@/features/sample/buildSampleProject';
import { readImportSource } from '@/formats/import/readImportFile';
import { loadLanguage } from '@/locales/languages';
import { buildProjectDocuments } from '@/reports/document/projectDocuments';
import { layoutSketch } from '@/reports/drawing/layoutSketch';
import { renderPdf } from '@/reports/pdf/renderPdf';
import { renderReportCsv } from '@/reports/renderReportCsv';

import { buildBackupFile, parseBackupFile } from '../support/backupFile';
import { buildExampleProject } from '../support/exampleProject';
import {
  buildLinework,
  buildPyramid,
  buildRoad,
  buildSitePoints,
  exportSite,
} from '../support/exportSite';
import { SAMPLE_FILES } from '../support/importSamples';
import { exportProjectDxf, layoutProjectPlan } from '../support/projectDrawings';
import { createRandom } from '../support/random';
import { RAW_SAMPLES } from '../support/rawFiles/rawSamples';
import { RECORD_TIME } from '../support/records';
import { METRIC_DISPLAY_FORMAT } from '../support/reports';
import { runValidCalculator } from '../support/runCalculator';

const WRITER_IDS = [
  'dxf',
  'landXml',
  'pnezd',
  'penzd',
  'fullCsv',
  'shapefile',
  'kml',
  'geoJson',
  'gpx',
];
const DEED_TEXT = `Beginning at a ½” rebar; thence N 45°30'15" E, 1,320.25 feet to an iron pin; thence along a curve to the right having a radius of 50.00 feet, an arc length of 78.54 feet; thence South 10 degrees 5 minutes West 200 feet to the point of beginning.`;

function runCalculatorExamples() {
  const format = METRIC_DISPLAY_FORMAT;
  return CALCULATORS.map((definition) => {
    const { result } = runValidCalculator(definition, definition.example.texts);
    const sketches = result.report.sketches.map((sketch) =>
      layoutSketch(sketch, { width: 358, maxHeight: 390, format }),
    );
    return { result, csv: renderReportCsv(result.report, format), sketches };
  });
}

function readDeed() {
  return readDescription(DEED_TEXT, {
    angleFormat: 'quadrant',
    lengthUnit: 'us-ft',
    decimalSeparator: '.',
  });
}

async function searchSystems() {
  const catalogue = await loadCatalogue();
  return ['27700', 'colorado central', 'Côte d’Ivoire', 'TÜRKİYE', 'utm 56s'].map((query) =>
    searchCatalogue(catalogue, query, null).map(({ entry }) => entry.epsgCode),
  );
}

async function importFile(content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const { contents, failure } = await readImportSource(wrapBytes(bytes), {});
  if (!contents) throw new Error(`The file was refused: ${JSON.stringify(failure)}`);
  return contents;
}

function importSampleFiles({ archives }) {
  const files = [
    ...Object.values(SAMPLE_FILES),
    ...Object.values(RAW_SAMPLES),
    ...archives.map((text) => fromBase64(text)),
  ];
  return Promise.all(files.map(importFile));
}

async function exportEveryFormat() {
  const contents = {
    points: buildSitePoints(),
    figures: [buildLinework(), buildPyramid(), buildRoad()],
  };
  const files = {};
  for (const writerId of WRITER_IDS) {
    const outcome = await exportSite(writerId, contents);
    if (!outcome.ok) throw new Error(`Writer ${writerId} failed with ${outcome.errors[0].code}`);
    const content = outcome.value;
    files[writerId] = typeof content === 'string' ? content : await importFile(content);
  }
  return files;
}

function restoreBackup() {
  return parseBackupFile(buildBackupFile([buildExampleProject()]).content);
}

async function renderProjectPdf({ fonts }) {
  const contents = { ...buildExampleProject(), figures: [] };
  const { project } = contents;
  const format = METRIC_DISPLAY_FORMAT;
  const grid = await loadProjectGrid(project.georeference);
  const documents = buildProjectDocuments(contents, { project, grid, format }, RECORD_TIME);
  const readFont = async (name) => fromBase64(fonts[name]);
  return toBase64(
    await renderPdf(documents, { projectName: project.name, format, paperSize: 'a4', readFont }),
  );
}

/** The field book, the network adjustment, coded lines, Check job and the drawings. */
async function runSampleJob() {
  const { project, records, ...lists } = await buildSampleProject(RECORD_TIME);
  const convertToPuts = (itemLists) =>
    Object.fromEntries(Object.entries(itemLists).map(([name, put]) => [name, { put }]));
  const reader = new PendingProject(createEmptyReader(project)).addChanges({
    ...convertToPuts(lists),
    records: convertToPuts(records),
  });
  const store = {
    ...reader,
    getGeometry: async (id) => (await reader.getCalculation(id)).result.geometry,
    // The sample has no imported drawing.
    getLineDirectory: async () => null,
  };
  const driver = { store, projectId: project.id };
  const { openFindings } = await checkJob(store, project.id);
  return {
    points: lists.points.map(({ name, e, n, z }) => ({ name, e, n, z })),
    findings: openFindings.map(({ kind, title }) => ({ kind, title })),
    dxf: await importFile(await exportProjectDxf(driver)),
    plan: await layoutProjectPlan(driver),
  };
}

async function formatPlurals() {
  const languages = await Promise.all(['en', 'es', 'fr'].map(loadLanguage));
  return languages.map((language) =>
    runInLanguage(language, () =>
      [0, 1, 2].map((count) => t('{count, plural, one {# point} other {# points}}', { count })),
    ),
  );
}

const WORKLOADS = {
  job: runSampleJob,
  languages: formatPlurals,
  calculators: runCalculatorExamples,
  deed: readDeed,
  catalogue: searchSystems,
  import: importSampleFiles,
  export: exportEveryFormat,
  backup: restoreBackup,
  pdf: renderProjectPdf,
};

export const WORKLOAD_NAMES = Object.keys(WORKLOADS);

/** Returns JSON data that is the same on every engine. `workloadFiles` holds base64 text. */
export async function runWorkload(name, workloadFiles) {
  // Record ids come from Math.random, and dates depend on the engine's locale data.
  Math.random = createRandom(1).nextUniform;
  Intl.DateTimeFormat = class {
    resolvedOptions = () => ({ locale: 'en' });
    format = (time) => new Date(time).toISOString();
  };
  return JSON.parse(JSON.stringify(await WORKLOADS[name](workloadFiles)));
}
