import { msg } from '@/core/message';

import { addCalculation } from './sampleCalculation';
import { acceptNetwork, bookSetup } from './sampleFieldBook';
import { capturePoints, stakePeg } from './sampleGnss';
import { addNotes } from './sampleNotes';
import {
  CAPTURED_POINTS,
  COMPOUND_SHOTS,
  FRONTAGE_SHOTS,
  listPileShots,
  SITE_STATIONS,
} from './samplePoints';
import type { SampleStep } from './sampleStep';

const CONTROL_STEPS = [
  addCalculation({
    type: 'traverse',
    title: msg('Control loop'),
    storedCode: 'STN',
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
  }),
  addCalculation({
    type: 'level-book',
    title: msg('Levels from BM1'),
    texts: {
      opening: 'point',
      startPoint: 'BM1',
      readings: [
        { name: 'BM1', backsight: '1.914' },
        { name: 'T1', foresight: '0.911', backsight: '2.642' },
        { name: 'TP1', foresight: '0.638', backsight: '2.842' },
        { name: 'T4', foresight: '0.716', backsight: '0.412' },
        { name: 'TP2', foresight: '3.176', backsight: '0.655' },
        { name: 'T5', foresight: '2.804', backsight: '1.391' },
        { name: 'BM1', foresight: '1.609' },
      ],
    },
  }),
];

const SURVEY_STEPS = [
  bookSetup({
    station: 'T1',
    instrumentHeight: 1.562,
    backsight: 'CP1',
    foresight: SITE_STATIONS[0],
  }),
  bookSetup({
    station: 'S1',
    instrumentHeight: 1.538,
    backsight: 'T1',
    foresight: SITE_STATIONS[1],
    listShots: () => FRONTAGE_SHOTS,
  }),
  bookSetup({
    station: 'S2',
    instrumentHeight: 1.581,
    backsight: 'S1',
    foresight: 'T4',
    listShots: () => COMPOUND_SHOTS,
  }),
  bookSetup({ station: 'T4', instrumentHeight: 1.549, backsight: 'S2', foresight: 'T5' }),
  acceptNetwork,
  capturePoints(CAPTURED_POINTS),
  addCalculation({
    type: 'deed',
    title: msg('Lot 12 boundary'),
    texts: {
      calls: [
        { bearing: '357.3000', distance: '146' },
        { type: 'right', radius: '15', arc: '23.562' },
        { bearing: '87.3000', distance: '94' },
        { bearing: '175.2200', distance: '161.11' },
        { bearing: '267.3000', distance: '115' },
      ],
      placement: 'monuments',
      monuments: ['1', '2', '3', '4', '5'].map((corner) => ({ corner, point: `M${corner}` })),
      cornerPrefix: 'R',
    },
  }),
  addCalculation({
    type: 'area',
    title: msg('Site compound'),
    texts: {
      points: COMPOUND_SHOTS.filter(({ code }) => code.startsWith('FENCE')).map(({ name }) => ({
        point: name,
      })),
    },
  }),
  addCalculation({
    type: 'surface',
    title: msg('Existing ground'),
    texts: { points: 'GROUND,PEG,FENCE', contourInterval: '0.5' },
  }),
  addCalculation({
    type: 'surface-volume',
    title: msg('Topsoil stockpile'),
    texts: { points: 'TOE,TB', contourInterval: '1', boundary: 'code', boundaryCode: 'TOE' },
  }),
];

const ROAD_STEPS = [
  addCalculation({
    type: 'alignment',
    title: msg('Access road'),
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
        { kind: 'lane', width: '3', crossfall: '-3' },
        { kind: 'verge', width: '0.5', crossfall: '-4' },
        { kind: 'batter', cutSlope: '2', fillSlope: '3' },
      ],
      layers: [
        { name: 'Asphalt', thickness: '0.05' },
        { name: 'Road base', thickness: '0.3' },
      ],
    },
  }),
  addCalculation({
    type: 'alignment-pegs',
    title: msg('Centreline pegs'),
    storedCode: 'RD',
    texts: { alignment: true, interval: '20', hasKeyPoints: false, from: '20', to: '120' },
  }),
  stakePeg('CH20', { e: -0.008, n: 0.002 }),
  stakePeg('CH40', { e: 0.004, n: -0.011 }),
  stakePeg('CH60', { e: 0.009, n: 0.006 }),
  addCalculation({
    type: 'cut-sheet',
    title: msg('Cuts to subgrade'),
    texts: { alignment: true, points: 'STAKED', depth: '0.35' },
  }),
  addCalculation({
    type: 'surface-sections',
    title: msg('Road earthworks'),
    texts: { surface: true, alignment: true, sideWidth: '10', to: '140', formation: 'road' },
  }),
];

const BUILDING_STEPS = [
  addCalculation({
    type: 'building',
    title: msg('Warehouse'),
    storedCode: 'COL',
    texts: {
      shape: 'grid',
      letterBays: [{ size: '24', count: '1' }],
      numberBays: [{ size: '12', count: '3' }],
      placement: 'setbacks',
      frontStart: 'M3',
      frontEnd: 'M4',
      frontSetback: '24',
      sideStart: 'M4',
      sideEnd: 'M5',
      sideSetback: '12',
    },
  }),
  bookSetup({ station: 'S2', instrumentHeight: 1.544, backsight: 'S1', listShots: listPileShots }),
  addCalculation({
    type: 'as-built',
    title: msg('Piles as built'),
    texts: {
      designPoints: 'COL',
      measuredPoints: 'PILE',
      tolerance: '0.075',
      axes: 'building',
      building: true,
    },
  }),
];

/** In the order of the job: each step reads only what precedes it. */
export const SAMPLE_STEPS: SampleStep[] = [
  ...CONTROL_STEPS,
  ...SURVEY_STEPS,
  ...ROAD_STEPS,
  ...BUILDING_STEPS,
  addNotes,
];
