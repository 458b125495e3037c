import type { SampleCalculation } from './sampleCalculation';

/** Control, the boundary and site detail. Each reads only what precedes it. */
export const CONTROL_SAMPLES: SampleCalculation[] = [
  {
    type: 'traverse',
    title: 'Control loop',
    storeAs: { code: 'STN' },
    texts: {
      start: 'CP1',
      legs: [
        { bearing: '354.3728', distance: '96.977' },
        { bearing: '4.5412', distance: '92.449' },
        { bearing: '87.1728', distance: '131.260' },
        { bearing: '170.0131', distance: '97.578' },
        { bearing: '183.1815', distance: '93.657' },
        { bearing: '267.5247', distance: '141.518' },
      ],
    },
  },
  {
    type: 'angle-traverse',
    title: 'Link across the site',
    storeAs: { code: 'STN' },
    texts: {
      shape: 'link',
      start: 'T1',
      backsight: 'CP1',
      close: 'T4',
      closingReference: 'T5',
      stationPrefix: 'S',
      setups: [
        { angle: '278.1047', distance: '71.592' },
        { angle: '166.2701', distance: '43.975' },
        { angle: '194.1315', distance: '41.280' },
        { angle: '269.5001' },
      ],
    },
  },
  {
    type: 'tape',
    title: 'Angles of a triangle',
    texts: {
      quantity: 'angle',
      lines: [{ angle: '62.1430' }, { angle: '48.5045' }, { angle: '68.5450' }],
    },
  },
  {
    type: 'triangle',
    title: 'Diagonal of the slab',
    texts: { sideA: '12', sideB: '18', angleC: '90' },
  },
  {
    type: 'slope',
    title: 'Fall of the yard drain',
    texts: { horizontal: '24', notation: 'ratio', ratio: '-80' },
  },
  {
    type: 'two-peg-test',
    title: 'Check of the level',
    texts: {
      pegDistance: '50',
      middleA: '1.612',
      middleB: '1.094',
      setback: '5',
      endA: '1.738',
      endB: '1.221',
    },
  },
  {
    type: 'level-book',
    title: 'Levels from BM1',
    texts: {
      opening: 'point',
      startPoint: 'BM1',
      readings: [
        { name: 'BM1', backsight: '2.914' },
        { name: 'S1', foresight: '0.638', backsight: '3.342' },
        { name: 'S2', intermediate: '1.537' },
        { name: 'TP1', foresight: '0.485', backsight: '0.412' },
        { name: 'TP2', foresight: '3.176', backsight: '0.655' },
        { name: 'TP3', foresight: '2.804', backsight: '1.391' },
        { name: 'BM1', foresight: '1.608' },
      ],
    },
  },
  {
    type: 'deed',
    title: 'Lot 12 boundary',
    texts: {
      calls: [
        { bearing: '357.3000', distance: '146' },
        { type: 'right', radius: '15', arc: '23.562' },
        { bearing: '87.3000', distance: '94' },
        { bearing: '175.2200', distance: '161.11' },
        { bearing: '267.3000', distance: '115' },
      ],
      placement: 'monuments',
      monuments: ['1', '2', '3', '4', '5'].map((corner) => ({ corner, point: `C${corner}` })),
      cornerPrefix: 'R',
    },
  },
  {
    type: 'radiation',
    title: 'Compound fence',
    storeAs: { code: 'FENCE' },
    texts: {
      station: 'T5',
      backsight: 'CP1',
      shots: [
        { name: 'F1', angle: '20.3322', distance: '64.199' },
        { name: 'F2', angle: '32.5017', distance: '71.658' },
        { name: 'F3', angle: '51.0022', distance: '53.230' },
        { name: 'F4', angle: '59.4529', distance: '40.729' },
        { name: 'F5', angle: '48.2650', distance: '30.557' },
      ],
    },
  },
  {
    type: 'area',
    title: 'Site compound',
    texts: { points: ['F1', 'F2', 'F3', 'F4', 'F5'].map((point) => ({ point })) },
  },
  {
    type: 'intersection',
    title: 'Buried manhole',
    storeAs: { name: 'MH2', code: 'MANHOLE' },
    texts: { pointA: 'MH1', bearingA: '177.4300', pointB: 'F2', bearingB: '244.5000' },
  },
  { type: 'inverse', title: 'Sewer run', texts: { from: 'MH1', to: 'MH2' } },
  {
    type: 'circle',
    title: 'Existing turning circle',
    texts: { start: 'K1', middle: 'K2', end: 'K3' },
  },
];
