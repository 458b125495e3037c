import { defineCalculator } from '@/calculators/core/definition';
import { getAppliedFactor } from '@/calculators/core/distanceScale';
import { msg } from '@/core/message';
import { computeTraverse } from '@/domain/traverse/traverse';

import { buildStationPoints, identifyStations, STATION_NAME_FIELDS } from './stations';
import { findTraverseBlunders } from './traverseBlunders';
import { buildStationTable, buildTraverseGeometry, summarizeTraverse } from './traverseReport';
import { buildTraverseWorking } from './traverseWorking';

export const traverseCalculator = defineCalculator({
  type: 'traverse',
  label: msg('Traverse'),
  summary: msg('Adjust bearings and distances by Bowditch, and check the closure'),
  inputVersion: 1,
  outputKind: 'marks',
  usesScale: 'choice',
  fields: {
    start: { kind: 'point', label: msg('Start') },
    legs: {
      kind: 'table',
      label: msg('Legs'),
      rowLabel: msg('Leg'),
      getRowNoun: (count) => msg('{count, plural, one {leg} other {legs}}', { count }),
      minRows: 1,
      maxRows: 200,
      columns: {
        bearing: { kind: 'bearing', label: msg('Bearing') },
        distance: { kind: 'length', label: msg('Distance'), sign: 'positive' },
        name: { kind: 'text', label: msg('To station'), visibleWhen: { hasNames: [true] } },
      },
    },
    closeOnStart: { kind: 'toggle', label: msg('Closed on start'), defaultValue: true },
    close: {
      kind: 'point',
      label: msg('Closing point'),
      hint: msg('Leave blank for an open traverse'),
      isOptional: true,
      visibleWhen: { closeOnStart: [false] },
    },
    ...STATION_NAME_FIELDS,
  },
  computeResult: ({ start, legs, closeOnStart, close }, { scale }) =>
    computeTraverse({
      start,
      legs,
      close: closeOnStart ? start : close,
      scaleFactor: getAppliedFactor(scale),
      rule: 'bowditch',
    }),
  buildReport(traverse, input, { tolerances }) {
    const identities = identifyStations(traverse, input, input.legs);
    const geometry = buildTraverseGeometry(traverse, identities);
    return {
      geometry,
      ...summarizeTraverse(traverse, geometry, 'bowditch', tolerances.closureDenominator),
      tables: [buildStationTable(traverse, identities)],
      working: buildTraverseWorking(traverse, identities),
      points: buildStationPoints(traverse, identities),
    };
  },
  findSuggestions: (traverse, _input, { tolerances }, draft) =>
    findTraverseBlunders(traverse, draft, tolerances.closureDenominator),
  example: {
    title: msg('Five-leg loop'),
    texts: {
      start: { name: 'CP1', e: '1000', n: '1000' },
      legs: [
        { bearing: '63.2606', distance: '134.172' },
        { bearing: '118.1815', distance: '147.661' },
        { bearing: '201.4805', distance: '161.549' },
        { bearing: '277.0720', distance: '161.238' },
        { bearing: '347.5419', distance: '143.171' },
      ],
    },
  },
});
