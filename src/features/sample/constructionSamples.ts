import type { SampleCalculation } from './sampleCalculation';

const ROAD = 'Access road';
const GROUND = 'Existing ground';
const WAREHOUSE_CORNERS = ['W1', 'W2', 'W3', 'W4'].map((point) => ({ point }));

/** Surfaces, the road and the warehouse. Each reads only the control and what precedes it. */
export const CONSTRUCTION_SAMPLES: SampleCalculation[] = [
  { type: 'surface', title: GROUND, texts: { points: 'GROUND,PEG', contourInterval: '1' } },
  {
    type: 'surface-volume',
    title: 'Topsoil stockpile',
    texts: {
      points: 'TOE,TOP',
      contourInterval: '1',
      loopCodes: 'TOP',
      boundary: 'code',
      boundaryCode: 'TOE',
    },
  },
  {
    type: 'alignment',
    title: ROAD,
    texts: {
      pis: [
        { point: 'IP1' },
        { point: 'IP2', radius: '60' },
        { point: 'IP3', radius: '60' },
        { point: 'IP4' },
      ],
      profile: [
        { chainage: '0', level: '32.6' },
        { chainage: '70', level: '33.65', length: '40' },
        { chainage: '145', level: '36.65' },
      ],
      strings: [
        { kind: 'lane', name: 'Edge of seal', width: '3', crossfall: '-3' },
        { kind: 'verge', width: '0.5', crossfall: '-4' },
        { kind: 'batter', cutSlope: '2', fillSlope: '3' },
      ],
      layers: [
        { name: 'Asphalt', thickness: '0.05' },
        { name: 'Road base', thickness: '0.3' },
      ],
    },
  },
  {
    type: 'curve',
    title: 'Road curve at IP2',
    texts: {
      delta: '32.5407',
      radius: '60',
      piChainage: '49.652',
      interval: '10',
      pi: 'IP2',
      backPoint: 'IP1',
    },
  },
  {
    type: 'vertical-curve',
    title: 'Road sag curve',
    texts: {
      pviChainage: '70',
      pviLevel: '33.65',
      gradeIn: '1.5',
      gradeOut: '4',
      length: '40',
      interval: '10',
    },
  },
  {
    type: 'alignment-pegs',
    title: 'Centreline pegs',
    storeAs: { code: 'CL' },
    texts: { alignment: ROAD, interval: '20', hasKeyPoints: false, from: '20', to: '120' },
  },
  {
    type: 'as-staked',
    title: 'Pegs placed so far',
    texts: {
      tolerance: '0.02',
      pegs: ['CH20', 'CH40', 'CH60'].map((design) => ({ design, staked: `${design}-STK` })),
    },
  },
  {
    type: 'as-built',
    title: 'Pegs along and across the road',
    texts: {
      source: 'typed',
      designRows: ['CH20', 'CH40', 'CH60'].map((point) => ({ point })),
      measuredRows: ['CH60-STK', 'CH20-STK', 'CH40-STK'].map((point) => ({ point })),
    },
  },
  {
    type: 'cut-sheet',
    title: 'Cuts to subgrade',
    texts: { alignment: ROAD, points: 'STAKED', depth: '0.35' },
  },
  {
    type: 'chainage-offset',
    title: 'Manholes from the road',
    texts: { alignment: ROAD, find: 'chainage', points: [{ point: 'MH1' }, { point: 'MH2' }] },
  },
  {
    type: 'surface-sections',
    title: 'Road earthworks',
    texts: { surface: GROUND, alignment: ROAD, sideWidth: '10', to: '140', formation: 'road' },
  },
  {
    type: 'cross-sections',
    title: 'Sections at the entrance',
    texts: {
      formation: 'road',
      centreline: 'alignment',
      alignment: ROAD,
      shots: [
        { chainage: '0', offset: '-8', level: '32.50' },
        { offset: '0', level: '32.60' },
        { offset: '8', level: '32.72' },
        { chainage: '20', offset: '-8', level: '32.81' },
        { offset: '0', level: '32.97' },
        { offset: '8', level: '33.11' },
        { chainage: '40', offset: '-8', level: '33.07' },
        { offset: '0', level: '33.24' },
        { offset: '8', level: '33.41' },
      ],
    },
  },
  {
    type: 'volume',
    title: 'Table drain',
    texts: {
      sections: [
        { chainage: '0', cutArea: '0.8', fillArea: '0' },
        { chainage: '20', cutArea: '1.6', fillArea: '0' },
        { chainage: '40', cutArea: '2.3', fillArea: '0.2' },
        { chainage: '60', cutArea: '1.1', fillArea: '0.7' },
        { chainage: '80', cutArea: '0.4', fillArea: '1.2' },
      ],
    },
  },
  {
    type: 'transformation',
    title: 'Warehouse from the building grid',
    storeAs: { code: 'BUILDING' },
    texts: {
      method: 'helmert',
      fitScale: 'toGrid',
      pairs: [
        { source: { e: '100', n: '100' }, target: 'C1' },
        { source: { e: '100', n: '246' }, target: 'C2' },
        { source: { e: '215', n: '100' }, target: 'C5' },
      ],
      points: [
        { point: { name: 'W1', e: '166', n: '202' } },
        { point: { name: 'W2', e: '166', n: '226' } },
        { point: { name: 'W3', e: '202', n: '226' } },
        { point: { name: 'W4', e: '202', n: '202' } },
      ],
    },
  },
  { type: 'area', title: 'Warehouse footprint', texts: { points: WAREHOUSE_CORNERS } },
  {
    type: 'offset-line',
    title: 'Warehouse profiles',
    texts: { points: WAREHOUSE_CORNERS, isClosed: true, offset: '2' },
  },
  {
    type: 'building',
    title: 'Warehouse grid',
    texts: {
      shape: 'grid',
      letterBays: [{ size: '12', count: '3' }],
      numberBays: [{ size: '8', count: '3' }],
      placement: 'points',
      pairs: [
        { mark: 'A1', target: 'W1' },
        { mark: 'A4', target: 'W2' },
        { mark: 'D4', target: 'W3' },
      ],
    },
  },
  {
    type: 'line-arc',
    title: 'Warehouse columns',
    texts: { start: 'W2', end: 'W3', task: 'divide', partCount: '3' },
  },
  {
    type: 'free-station',
    title: 'Spare station',
    storeAs: { name: 'S3', code: 'STN' },
    texts: {
      sights: [
        { point: 'T2', direction: '0.0000', distance: '76.394' },
        { point: 'T3', direction: '131.5203', distance: '67.300' },
        { point: 'S1', direction: '257.0230', distance: '70.297' },
      ],
    },
  },
  {
    type: 'set-out',
    title: 'Warehouse corners',
    texts: { station: 'S2', backsight: 'S1', targets: WAREHOUSE_CORNERS },
  },
];
