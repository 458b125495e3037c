import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { searchCalculators } from '@/calculators/searchCalculators';
import { bindJobLanguage, ENGLISH, runInLanguage, setLanguage } from '@/core/language';
import { formatLabel, msg, t } from '@/core/message';
import { translateLibraryText } from '@/domain/fieldCodes/defaultLibrary';
import { createLanguage } from '@/locales/createLanguage';
import { selectLanguageCode } from '@/locales/languages';
import { migrateResult } from '@/model/migrateResult';
import { formatRichText } from '@/quantities/formatQuantity';
import { METRIC_UNITS } from '@/quantities/units';
import { renderReportCsv } from '@/reports/renderReportCsv';

import { readCatalog } from '../../../scripts/messages/catalogFiles';
import { parseBackupFile } from '../../support/backupFile';
import { buildExampleProject } from '../../support/exampleProject';
import {
  buildCrossedArea,
  buildSitePoints,
  buildSiteProject,
  exportSite,
} from '../../support/exportSite';
import { buildPseudoCatalog } from '../../support/pseudoLocale';

const FORMAT = { ...METRIC_UNITS, decimals: 3 };
const PEG_COUNT_ID = '{count, plural, one {# peg} other {# pegs}}';
const french = createLanguage('fr', {
  Station: 'Mise en station',
  [PEG_COUNT_ID]: '{count, plural, one {# piquet} other {# piquets}}',
  '{name} is {distance} {isLeft, select, true {left} other {right}}':
    'À {isLeft, select, true {gauche} other {droite}} de {distance} : {name}',
  'Shared among {count, plural, one {# angle} other {# angles}}.':
    'Réparti sur {count, plural, one {# angle} other {# angles}}.',
});
const pseudoLanguage = createLanguage('fr', buildPseudoCatalog());

afterEach(() => setLanguage(ENGLISH));

test.each([
  [['fr-CA', 'en-CA'], 'fr'],
  [[undefined, 'ca-ES', 'es-ES'], 'es'],
  [['en', 'es-MX'], 'en'],
  [['tlh'], 'en'],
])('the tags %j select %s', (languageTags, expectedCode) => {
  expect(selectLanguageCode(languageTags)).toBe(expectedCode);
});

test('plurals follow the language, and numbers and user text do not', () => {
  setLanguage(french);
  expect([0, 12345].map((count) => t(PEG_COUNT_ID, { count }))).toEqual([
    '0 piquet',
    '12345 piquets',
  ]);
  expect([msg('Station'), 'Station', msg('constructor')].map(formatLabel)).toEqual([
    'Mise en station',
    'Station',
    'constructor',
  ]);
});

test('a job keeps its language, and the interface keeps its own between steps', () => {
  function* formatLater() {
    yield 0;
    return t('Station');
  }
  const job = bindJobLanguage(french, formatLater());
  job.next();
  expect(t('Station')).toBe('Station');
  expect(job.next().value).toBe('Mise en station');
});

test.each([
  ['Station', 'Mise en station'],
  [['Station is ', { kind: 'length', value: 1.5 }, ' left'], 'À gauche de 1.500 m : Station'],
  [["O'{B} is ", { kind: 'length', value: 2 }, ' right'], "À droite de 2.000 m : O'{B}"],
  ['No longer a message. Shared among 4 angles.', 'No longer a message. Réparti sur 4 angles.'],
])('the version 1 text %j is shown as %j', (detail, expectedText) => {
  const { report } = migrateResult({ report: { passages: [], checks: [{ detail }] } });
  expect(formatRichText(report.checks[0].detail, FORMAT)).toBe(formatRichText(detail, FORMAT));
  setLanguage(french);
  expect(formatRichText(report.checks[0].detail, FORMAT)).toBe(expectedText);
});

test('the reports of the version 1 sample are translated, with their numbers', () => {
  const bytes = gunzipSync(readFileSync('test/fixtures/upgrade/version-1.jsonl.gz'));
  const [{ calculations }] = parseBackupFile(new Uint8Array(bytes)).projects;
  const texts = calculations.flatMap(({ result: { report } }) => [
    report.method,
    ...[...report.headline, ...report.values].map(({ label }) => label),
    ...report.checks.flatMap(({ label, detail }) => [label, detail]),
    ...report.tables.flatMap(({ title, columns }) => [title, ...columns.map(({ label }) => label)]),
    ...report.sketches.flatMap(({ title, legend = [] }) => [
      title,
      ...legend.map(({ label }) => label),
    ]),
  ]);
  const formatTexts = () => texts.map((text) => formatRichText(text, FORMAT));
  const listNumbers = (text) => text.match(/-?\d+(\.\d+)?/g);
  const translations = runInLanguage(pseudoLanguage, formatTexts);
  expect(translations.map(listNumbers)).toEqual(formatTexts().map(listNumbers));
  expect(translations.filter((text) => /[a-z]{2}/.test(text))).toEqual([]);
});

test('every calculator stores the same report and writes the same CSV in another language', () => {
  const computeExamples = () =>
    buildExampleProject().calculations.flatMap(({ result }) =>
      result
        ? [
            renderReportCsv(result.report, METRIC_UNITS),
            result.report.points.map(({ name }) => name),
          ]
        : [],
    );
  expect(runInLanguage(pseudoLanguage, computeExamples)).toEqual(computeExamples());
});

test.each(['dxf', 'landXml', 'fullCsv', 'pnezd', 'gsi', 'kml', 'geoJson', 'gpx'])(
  'the %s file is the same in another language',
  async (writerId) => {
    const contents = {
      project: buildSiteProject(),
      points: buildSitePoints(),
      figures: [buildCrossedArea()],
    };
    const { value: expectedContent } = await exportSite(writerId, contents);
    setLanguage(pseudoLanguage);
    expect(await exportSite(writerId, contents)).toMatchObject({
      ok: true,
      value: expectedContent,
    });
  },
);

test.each([
  ['es', 'area', 'area'],
  ['es', 'interseccion', 'intersection'],
  ['es', 'CÍRCULO', 'circle'],
  ['fr', 'implantation liste', 'set-out'],
])('a search in %s for %s ignores accents and elision', (code, query, expectedType) => {
  setLanguage(createLanguage(code, readCatalog(code)));
  expect(searchCalculators(query)[0].type).toBe(expectedType);
});

test("the default code library is translated, and a user's description is not", () => {
  setLanguage(createLanguage('fr', readCatalog('fr')));
  expect(['Fence', 'Timber', 'Save'].map(translateLibraryText)).toEqual([
    'Clôture',
    'Bois',
    'Save',
  ]);
});
