import type { Fields, InputOf } from '@/calculators/core/fields';

const CUT_SHEET_SECTION = 'Cut sheet';
const METHOD_SECTION = 'Method and tolerance';

export const LEVEL_BOOK_FIELDS = {
  opening: {
    kind: 'choice',
    label: 'Starts on',
    options: [
      { value: 'level', label: 'A known level' },
      { value: 'point', label: 'A project point' },
    ],
  },
  startLevel: { kind: 'length', label: 'Benchmark level', visibleWhen: { opening: ['level'] } },
  startPoint: {
    kind: 'point',
    label: 'Benchmark',
    elevation: 'required',
    visibleWhen: { opening: ['point'] },
  },
  readings: {
    kind: 'table',
    label: 'Staff readings',
    hint: 'Inter is an intermediate sight. A change point has its foresight and backsight on one row. An inverted staff is negative.',
    rowLabel: 'Reading',
    minRows: 2,
    maxRows: 500,
    columns: {
      name: { kind: 'text', label: 'Point', isNarrow: true },
      backsight: { kind: 'length', label: 'Backsight', isOptional: true, isNarrow: true },
      intermediate: { kind: 'length', label: 'Inter', isOptional: true, isNarrow: true },
      foresight: { kind: 'length', label: 'Foresight', isOptional: true, isNarrow: true },
      setupLength: {
        kind: 'length',
        label: 'Setup length',
        sign: 'positive',
        isOptional: true,
        visibleWhen: { toleranceBasis: ['setupLengths'] },
      },
      designLevel: {
        kind: 'length',
        label: 'Design level',
        isOptional: true,
        visibleWhen: { design: ['typed'] },
      },
    },
  },
  closing: {
    kind: 'choice',
    label: 'Closes on',
    options: [
      { value: 'start', label: 'The same benchmark' },
      { value: 'level', label: 'Another level' },
      { value: 'point', label: 'Another point' },
      { value: 'none', label: 'Not closed' },
    ],
  },
  closeLevel: { kind: 'length', label: 'Closing level', visibleWhen: { closing: ['level'] } },
  closePoint: {
    kind: 'point',
    label: 'Closing benchmark',
    elevation: 'required',
    visibleWhen: { closing: ['point'] },
  },
  design: {
    kind: 'choice',
    label: 'Design levels',
    options: [
      { value: 'none', label: 'None' },
      { value: 'typed', label: 'Typed' },
      { value: 'points', label: 'Project points' },
    ],
    section: CUT_SHEET_SECTION,
  },
  designPoints: {
    kind: 'pointSet',
    label: 'Design points',
    hint: 'A point’s elevation is the design level of the reading with the same name',
    minCount: 1,
    visibleWhen: { design: ['points'] },
    section: CUT_SHEET_SECTION,
  },
  method: {
    kind: 'choice',
    label: 'Reduction',
    options: [
      { value: 'riseFall', label: 'Rise and fall' },
      { value: 'collimation', label: 'Height of collimation' },
    ],
    section: METHOD_SECTION,
  },
  toleranceBasis: {
    kind: 'choice',
    label: 'Allowed misclosure from',
    options: [
      { value: 'setups', label: 'Number of setups' },
      { value: 'runLength', label: 'Length of the run' },
      { value: 'setupLengths', label: 'Length of each setup' },
    ],
    section: METHOD_SECTION,
  },
  runLength: {
    kind: 'length',
    label: 'Run length',
    sign: 'positive',
    visibleWhen: { toleranceBasis: ['runLength'] },
    section: METHOD_SECTION,
  },
  setupConstant: {
    kind: 'number',
    label: 'Millimetres × √setups',
    sign: 'positive',
    defaultText: '5',
    visibleWhen: { toleranceBasis: ['setups'] },
    section: METHOD_SECTION,
  },
  distanceConstant: {
    kind: 'number',
    label: 'Millimetres × √km',
    hint: '12 mm × √km equals 0.05 ft × √miles',
    sign: 'positive',
    defaultText: '12',
    visibleWhen: { toleranceBasis: ['runLength', 'setupLengths'] },
    section: METHOD_SECTION,
  },
} as const satisfies Fields;

export type LevelBookInput = InputOf<typeof LEVEL_BOOK_FIELDS>;
