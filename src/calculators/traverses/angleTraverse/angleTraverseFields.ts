import type { Fields, InputOf } from '@/calculators/core/fields';
import { DEFAULT_REFRACTION_COEFFICIENT } from '@/domain/traverse/reduction';

import { STATION_NAME_FIELDS } from '../traverse/stations';

const BOOKING_SECTION = 'Two faces, slope distances and heights';

export const ANGLE_TRAVERSE_FIELDS = {
  shape: {
    kind: 'choice',
    label: 'Traverse type',
    options: [
      { value: 'loop', label: 'Loop' },
      { value: 'link', label: 'Link' },
      { value: 'open', label: 'Open' },
    ],
  },
  start: { kind: 'point', label: 'Start', elevation: 'optional' },
  orientation: {
    kind: 'choice',
    label: 'Orientation',
    options: [
      { value: 'point', label: 'Backsight point' },
      { value: 'bearing', label: 'Backsight bearing' },
      { value: 'firstLeg', label: 'First leg bearing' },
    ],
  },
  backsight: { kind: 'point', label: 'Backsight', visibleWhen: { orientation: ['point'] } },
  backsightBearing: {
    kind: 'bearing',
    label: 'Bearing to the backsight',
    visibleWhen: { orientation: ['bearing'] },
  },
  firstBearing: {
    kind: 'bearing',
    label: 'Bearing of the first leg',
    visibleWhen: { orientation: ['firstLeg'] },
  },
  hasTwoFaces: {
    kind: 'toggle',
    label: 'Two faces',
    hint: 'Adds the face right (FR) readings',
    section: BOOKING_SECTION,
  },
  hasBacksightReadings: {
    kind: 'toggle',
    label: 'Backsight readings',
    hint: 'For a circle that was not zeroed. Angle is then the reading on the foresight.',
    section: BOOKING_SECTION,
  },
  hasSlopeDistances: {
    kind: 'toggle',
    label: 'Slope distances with zenith angles',
    hint: 'Distance is then along the slope. A level sight is 90° (100 gon).',
    section: BOOKING_SECTION,
  },
  carriesHeights: {
    kind: 'toggle',
    label: 'Carry heights',
    hint: 'With instrument and target heights, curvature and refraction',
    visibleWhen: { hasSlopeDistances: [true] },
    section: BOOKING_SECTION,
  },
  refractionCoefficient: {
    kind: 'number',
    label: 'Coefficient of refraction',
    defaultText: String(DEFAULT_REFRACTION_COEFFICIENT),
    visibleWhen: { carriesHeights: [true] },
    section: BOOKING_SECTION,
  },
  setups: {
    kind: 'table',
    label: 'Setups',
    hint: 'From the start: the clockwise angle from backsight to foresight, and the distance to the foresight. The closing angle is a last row with no distance.',
    rowLabel: 'Setup',
    minRows: 1,
    maxRows: 201,
    columns: {
      backsightLeft: {
        kind: 'angle',
        label: 'Backsight',
        isOptional: true,
        visibleWhen: { hasBacksightReadings: [true] },
      },
      backsightRight: {
        kind: 'angle',
        label: 'Backsight FR',
        isOptional: true,
        visibleWhen: { hasBacksightReadings: [true], hasTwoFaces: [true] },
      },
      angle: { kind: 'angle', label: 'Angle', sign: 'nonNegative', isOptional: true },
      angleRight: {
        kind: 'angle',
        label: 'Angle FR',
        sign: 'nonNegative',
        isOptional: true,
        visibleWhen: { hasTwoFaces: [true] },
      },
      zenith: {
        kind: 'angle',
        label: 'Zenith',
        sign: 'positive',
        isOptional: true,
        visibleWhen: { hasSlopeDistances: [true] },
      },
      zenithRight: {
        kind: 'angle',
        label: 'Zenith FR',
        sign: 'positive',
        isOptional: true,
        visibleWhen: { hasSlopeDistances: [true], hasTwoFaces: [true] },
      },
      distance: { kind: 'length', label: 'Distance', sign: 'positive', isOptional: true },
      instrumentHeight: {
        kind: 'length',
        label: 'Instrument height',
        isOptional: true,
        visibleWhen: { carriesHeights: [true] },
      },
      targetHeight: {
        kind: 'length',
        label: 'Target height',
        isOptional: true,
        visibleWhen: { carriesHeights: [true] },
      },
      name: { kind: 'text', label: 'To station', visibleWhen: { hasNames: [true] } },
    },
  },
  loopSight: {
    kind: 'choice',
    label: 'Closing angle is turned to',
    options: [
      { value: 'backsight', label: 'The backsight' },
      { value: 'firstLeg', label: 'The first foresight' },
    ],
    visibleWhen: { shape: ['loop'], orientation: ['point', 'bearing'] },
  },
  close: {
    kind: 'point',
    label: 'Closing point',
    elevation: 'optional',
    visibleWhen: { shape: ['link'] },
  },
  linkSight: {
    kind: 'choice',
    label: 'Closing sight',
    options: [
      { value: 'point', label: 'To a point' },
      { value: 'bearing', label: 'On a bearing' },
      { value: 'none', label: 'None' },
    ],
    visibleWhen: { shape: ['link'] },
  },
  closingReference: {
    kind: 'point',
    label: 'Closing foresight',
    visibleWhen: { linkSight: ['point'] },
  },
  closingBearing: {
    kind: 'bearing',
    label: 'Closing bearing',
    visibleWhen: { linkSight: ['bearing'] },
  },
  rule: {
    kind: 'choice',
    label: 'Adjustment',
    options: [
      { value: 'bowditch', label: 'Bowditch' },
      { value: 'transit', label: 'Transit' },
    ],
    visibleWhen: { shape: ['loop', 'link'] },
    section: 'Options',
  },
  ...STATION_NAME_FIELDS,
} as const satisfies Fields;

export type AngleTraverseForm = InputOf<typeof ANGLE_TRAVERSE_FIELDS>;
