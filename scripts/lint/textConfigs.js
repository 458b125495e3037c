const noLiteralText = require('./noLiteralText');
const validMessage = require('./validMessage');

/** Files whose words are data: the content of a project, or vocabulary that input is matched with. */
const DATA_FILES = [
  'src/domain/geodesy/catalogue/searchCatalogue.ts',
  'src/features/map/style/fontNames.ts',
  'src/features/sample/{constructionSamples,controlSamples,sampleNotes}.ts',
  'src/formats/points/{headerNames,tableDeclarations}.ts',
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
    files: [
      ...DATA_FILES,
      'src/{storage,platform}/**/*.ts',
      'src/{calculators/propagation,features/updates}/**/*.{ts,tsx}',
    ],
    rules: { 'text/no-literal-text': 'off' },
  },
];

module.exports = { TEXT_CONFIGS };
