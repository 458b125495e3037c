const noLiteralText = require('./noLiteralText');
const validMessage = require('./validMessage');

/** Files whose words are data: the content of a project, or vocabulary that input is matched with. */
const DATA_FILES = [
  'src/formats/codes/libraryColumns.ts',
  'src/domain/fieldCodes/defaultLibrary.ts',
  'src/calculators/traverses/deed/prose/*.ts',
  'src/domain/{alignment/keyPoints,curves/curveSetOut,geodesy/catalogue/searchCatalogue}.ts',
  'src/formats/{csv/asciiText,export/writeXml,export/landxml/writeDocument}.ts',
  'src/features/map/style/fontNames.ts',
  'src/formats/grids/*.ts',
  'src/formats/instruments/{instrumentFormats,readers/*}.ts',
  'src/formats/export/instruments/{uploadFormats,writeRw5}.ts',
  'src/formats/{table/headerWords,points/tableDeclarations,export/shapefile/writePrj}.ts',
  'src/formats/paste/headerVocabulary.ts',
  'src/locales/{catalogIndex,languages}.ts',
  'src/quantities/{formatAngle,units}.ts',
];

const TEXT_CONFIGS = [
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: {
      text: { rules: { 'no-literal-text': noLiteralText, 'valid-message': validMessage } },
    },
    rules: { 'text/no-literal-text': 'error', 'text/valid-message': 'error' },
  },
  {
    files: ['src/{quantities,domain,calculators}/**/*.ts'],
    rules: { 'text/no-literal-text': ['error', { isStored: true }] },
  },
  {
    files: ['src/formats/**/*.ts', 'src/features/map/{overlays,style}/**/*.ts'],
    rules: { 'text/no-literal-text': ['error', { allowsKeywords: true }] },
  },
  {
    files: [...DATA_FILES, 'src/{storage,platform}/**/*.ts'],
    rules: { 'text/no-literal-text': 'off' },
  },
];

module.exports = { TEXT_CONFIGS };
