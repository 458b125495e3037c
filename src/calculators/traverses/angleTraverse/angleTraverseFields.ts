import type { Fields, InputOf } from '@/calculators/core/fields';
import { msg } from '@/core/message';
import { DEFAULT_REFRACTION_COEFFICIENT } from '@/domain/traverse/reduction';

import { STATION_NAME_FIELDS } from '../traverse/stations';

const BOOKING_SECTION = msg('Two faces, slope distances and heights');

export const ANGLE_TRAVERSE_FIELDS = {
  shape: {
    kind: 'choice',
    label: msg('Traverse type'),
    options: [
      { value: 'loop', label: msg('Loop') },
      { value: 'link', label: msg('Link') },
      { value: 'open', label: msg('Open') },
    ],
  },
  start: { kind: 'point', label: msg('Start'), elevation: 'optional' },
  orientation: {
    kind: 'choice',
    label: msg('Orientation'),
    options: [
      { value: 'point', label: msg('Backsight point') },
      { value: 'bearing', label: msg('Backsight bearing') },
      { value: 'firstLeg', label: msg('First leg bearing') },
    ],
  },
  backsight: { kind: 'point', label: msg('Backsight'), visibleWhen: { orientation: ['point'] } },
  backsightBearing: {
    kind: 'bearing',
    label: msg('Bearing to the backsight'),
    visibleWhen: { orientation: ['bearing'] },
  },
  firstBearing: {
    kind: 'bearing',
    label: msg('Bearing of the first leg'),
    visibleWhen: { orientation: ['firstLeg'] },
  },
  hasTwoFaces: {
    kind: 'toggle',
    label: msg('Two faces'),
    hint: msg('Adds the face right (FR) readings'),
    section: BOOKING_SECTION,
  },
  hasBacksightReadings: {
    kind: 'toggle',
    label: msg('Backsight readings'),
    hint: msg('For a circle that was not zeroed. Angle is then the reading on the foresight.'),
    section: BOOKING_SECTION,
  },
  hasSlopeDistances: {
    kind: 'toggle',
    label: msg('Slope distances with zenith angles'),
    hint: msg('Distance is then along the slope. A level sight is 90° (100 gon).'),
    section: BOOKING_SECTION,
  },
  carriesHeights: {
    kind: 'toggle',
    label: msg('Carry heights'),
    hint: msg('With instrument and target heights, curvature and refraction'),
    visibleWhen: { hasSlopeDistances: [true] },
    section: BOOKING_SECTION,
  },
  refractionCoefficient: {
    kind: 'number',
    label: msg('Coefficient of refraction'),
    defaultText: String(DEFAULT_REFRACTION_COEFFICIENT),
    visibleWhen: { carriesHeights: [true] },
    section: BOOKING_SECTION,
  },
  setups: {
    kind: 'table',
    label: msg('Setups'),
    hint: msg(
      'From the start: the clockwise angle from backsight to foresight, and the distance to the foresight. The closing angle is a last row with no distance.',
    ),
    rowLabel: msg('Setup'),
    getRowNoun: (count) => msg('{count, plural, one {setup} other {setups}}', { count }),
    minRows: 1,
    maxRows: 201,
    columns: {
      backsightLeft: {
        kind: 'angle',
        label: msg('Backsight'),
        isOptional: true,
        visibleWhen: { hasBacksightReadings: [true] },
      },
      backsightRight: {
        kind: 'angle',
        label: msg('Backsight FR'),
        isOptional: true,
        visibleWhen: { hasBacksightReadings: [true], hasTwoFaces: [true] },
      },
      angle: { kind: 'angle', label: msg('Angle'), sign: 'nonNegative', isOptional: true },
      angleRight: {
        kind: 'angle',
        label: msg('Angle FR'),
        sign: 'nonNegative',
        isOptional: true,
        visibleWhen: { hasTwoFaces: [true] },
      },
      zenith: {
        kind: 'angle',
        label: msg('Zenith'),
        sign: 'positive',
        isOptional: true,
        visibleWhen: { hasSlopeDistances: [true] },
      },
      zenithRight: {
        kind: 'angle',
        label: msg('Zenith FR'),
        sign: 'positive',
        isOptional: true,
        visibleWhen: { hasSlopeDistances: [true], hasTwoFaces: [true] },
      },
      distance: { kind: 'length', label: msg('Distance'), sign: 'positive', isOptional: true },
      instrumentHeight: {
        kind: 'length',
        label: msg('Instrument height'),
        isOptional: true,
        visibleWhen: { carriesHeights: [true] },
      },
      targetHeight: {
        kind: 'length',
        label: msg('Target height'),
        isOptional: true,
        visibleWhen: { carriesHeights: [true] },
      },
      name: { kind: 'text', label: msg('To station'), visibleWhen: { hasNames: [true] } },
    },
  },
  loopSight: {
    kind: 'choice',
    label: msg('Closing angle is turned to'),
    options: [
      { value: 'backsight', label: msg('The backsight') },
      { value: 'firstLeg', label: msg('The first foresight') },
    ],
    visibleWhen: { shape: ['loop'], orientation: ['point', 'bearing'] },
  },
  close: {
    kind: 'point',
    label: msg('Closing point'),
    elevation: 'optional',
    visibleWhen: { shape: ['link'] },
  },
  linkSight: {
    kind: 'choice',
    label: msg('Closing sight'),
    options: [
      { value: 'point', label: msg('To a point') },
      { value: 'bearing', label: msg('On a bearing') },
      { value: 'none', label: msg('None') },
    ],
    visibleWhen: { shape: ['link'] },
  },
  closingReference: {
    kind: 'point',
    label: msg('Closing foresight'),
    visibleWhen: { linkSight: ['point'] },
  },
  closingBearing: {
    kind: 'bearing',
    label: msg('Closing bearing'),
    visibleWhen: { linkSight: ['bearing'] },
  },
  rule: {
    kind: 'choice',
    label: msg('Adjustment'),
    options: [
      { value: 'bowditch', label: msg('Bowditch') },
      { value: 'transit', label: msg('Transit') },
    ],
    visibleWhen: { shape: ['loop', 'link'] },
    section: msg('Options'),
  },
  ...STATION_NAME_FIELDS,
} as const satisfies Fields;

export type AngleTraverseForm = InputOf<typeof ANGLE_TRAVERSE_FIELDS>;
