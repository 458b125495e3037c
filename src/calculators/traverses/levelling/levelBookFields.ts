import type { Fields, InputOf } from '@/calculators/core/fields';
import { msg } from '@/core/message';

const CUT_SHEET_SECTION = msg('Cut sheet');
const METHOD_SECTION = msg('Method and tolerance');

export const LEVEL_BOOK_FIELDS = {
  opening: {
    kind: 'choice',
    label: msg('Starts on'),
    options: [
      { value: 'level', label: msg('A known level') },
      { value: 'point', label: msg('A project point') },
    ],
  },
  startLevel: {
    kind: 'length',
    label: msg('Benchmark level'),
    visibleWhen: { opening: ['level'] },
  },
  startPoint: {
    kind: 'point',
    label: msg('Benchmark'),
    elevation: 'required',
    visibleWhen: { opening: ['point'] },
  },
  readings: {
    kind: 'table',
    label: msg('Staff readings'),
    hint: msg(
      'Inter is an intermediate sight. A change point has its foresight and backsight on one row. An inverted staff is negative.',
    ),
    rowLabel: msg('Reading'),
    getRowNoun: (count) => msg('{count, plural, one {reading} other {readings}}', { count }),
    minRows: 2,
    maxRows: 10_000,
    columns: {
      name: { kind: 'text', label: msg('Point'), isNarrow: true },
      backsight: { kind: 'length', label: msg('Backsight'), isOptional: true, isNarrow: true },
      intermediate: { kind: 'length', label: msg('Inter'), isOptional: true, isNarrow: true },
      foresight: { kind: 'length', label: msg('Foresight'), isOptional: true, isNarrow: true },
      setupLength: {
        kind: 'length',
        label: msg('Setup length'),
        sign: 'positive',
        isOptional: true,
        visibleWhen: { toleranceBasis: ['setupLengths'] },
      },
      designLevel: {
        kind: 'length',
        label: msg('Design level'),
        isOptional: true,
        visibleWhen: { design: ['typed'] },
      },
    },
  },
  closing: {
    kind: 'choice',
    label: msg('Closes on'),
    options: [
      { value: 'start', label: msg('The same benchmark') },
      { value: 'level', label: msg('Another level') },
      { value: 'point', label: msg('Another point') },
      { value: 'none', label: msg('Not closed') },
    ],
  },
  closeLevel: { kind: 'length', label: msg('Closing level'), visibleWhen: { closing: ['level'] } },
  closePoint: {
    kind: 'point',
    label: msg('Closing benchmark'),
    elevation: 'required',
    visibleWhen: { closing: ['point'] },
  },
  design: {
    kind: 'choice',
    label: msg('Design levels'),
    options: [
      { value: 'none', label: msg('None') },
      { value: 'typed', label: msg('Typed') },
      { value: 'points', label: msg('Project points') },
    ],
    section: CUT_SHEET_SECTION,
  },
  designPoints: {
    kind: 'pointSet',
    label: msg('Design points'),
    hint: msg('A point’s elevation is the design level of the reading with the same name'),
    minCount: 1,
    visibleWhen: { design: ['points'] },
    section: CUT_SHEET_SECTION,
  },
  method: {
    kind: 'choice',
    label: msg('Reduction'),
    options: [
      { value: 'riseFall', label: msg('Rise and fall') },
      { value: 'collimation', label: msg('Height of collimation') },
    ],
    section: METHOD_SECTION,
  },
  toleranceBasis: {
    kind: 'choice',
    label: msg('Allowed misclosure from'),
    options: [
      { value: 'setups', label: msg('Number of setups') },
      { value: 'runLength', label: msg('Length of the run') },
      { value: 'setupLengths', label: msg('Length of each setup') },
    ],
    section: METHOD_SECTION,
  },
  runLength: {
    kind: 'length',
    label: msg('Run length'),
    sign: 'positive',
    visibleWhen: { toleranceBasis: ['runLength'] },
    section: METHOD_SECTION,
  },
  setupConstant: {
    kind: 'number',
    label: msg('Millimetres × √setups'),
    sign: 'positive',
    defaultText: '5',
    visibleWhen: { toleranceBasis: ['setups'] },
    section: METHOD_SECTION,
  },
  distanceConstant: {
    kind: 'number',
    label: msg('Millimetres × √km'),
    hint: msg('12 mm × √km equals 0.05 ft × √miles'),
    sign: 'positive',
    defaultText: '12',
    visibleWhen: { toleranceBasis: ['runLength', 'setupLengths'] },
    section: METHOD_SECTION,
  },
} as const satisfies Fields;

export type LevelBookInput = InputOf<typeof LEVEL_BOOK_FIELDS>;
