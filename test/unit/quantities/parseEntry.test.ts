import fc from 'fast-check';

import { formatLabel } from '@/core/message';
import { describeEntry, formatEntry } from '@/quantities/formatEntry';
import { parseEntry } from '@/quantities/parseEntry';
import { ANGLE_FORMATS, LENGTH_UNITS } from '@/quantities/units';

import { METRIC_ENTRY_FORMAT } from '../../support/runCalculator';

const PROPERTY_OPTIONS = { seed: 11, numRuns: 400 };

function parseText(text, kind, format = {}) {
  return parseEntry(text, kind, { ...METRIC_ENTRY_FORMAT, ...format });
}

test('reads every whole-minute bearing, with or without its trailing zero', () => {
  const misreadTexts = [];
  for (let minuteCount = 0; minuteCount < 360 * 60; minuteCount++) {
    const minutes = String(minuteCount % 60).padStart(2, '0');
    const text = `${Math.floor(minuteCount / 60)}.${minutes.replace(/0$/, '')}`;
    if (!(Math.abs(parseText(text, 'bearing').value * 60 - minuteCount) < 1e-9))
      misreadTexts.push(text);
  }
  expect(misreadTexts).toEqual([]);
});

test.each([
  ['134,164', 'length', { decimalSeparator: ',' }, 134.164],
  ['0,125', 'length', {}, 0.125],
  ['1234,567', 'length', {}, 1234.567],
  ['6.250.948,345', 'length', {}, 6250948.345],
  ['6 250 948,345', 'length', {}, 6250948.345],
  ["2'600'000.5", 'length', {}, 2600000.5],
  ['10 ch', 'length', {}, 201.168],
  ['100lk', 'length', {}, 20.1168],
  ['4 rods', 'length', {}, 20.1168],
  ['3937ft', 'length', { lengthUnit: 'us-ft' }, 1200],
  ['1 ac', 'area', {}, 4046.8564224],
  ['0.5ha', 'area', { lengthUnit: 'ft' }, 5000],
  ['-2.5 %', 'percent', {}, -2.5],
  ['1+234,5', 'chainage', {}, 1234.5],
  ['N45.3000E', 'bearing', { angleFormat: 'quadrant' }, 45.5],
  ['N0W', 'bearing', {}, 0],
  ['100g', 'bearing', {}, 90],
  ['45d30m', 'bearing', { angleFormat: 'gon' }, 45.5],
  ['33°52\'07.68"S', 'latitude', {}, -33.8688],
  ['-33.8688', 'latitude', {}, -33.8688],
  ['W 104 59 24', 'longitude', {}, -104.99],
])('reads %s as a %s', (text, kind, format, expectedValue) => {
  expect(parseText(text, kind, format).value).toBeCloseTo(expectedValue, 8);
});

test.each([
  ['1e3', 'length'],
  ['-', 'length'],
  ['12 34', 'length'],
  ['1,23,456', 'length'],
  ['99999999999', 'length'],
  ['45.5°30', 'bearing'],
  ['45 61', 'bearing'],
  ['N45', 'bearing'],
  ['91', 'latitude'],
  ['-33S', 'latitude'],
  ['1+2+3', 'chainage'],
])('rejects %s as a %s', (text, kind) => {
  expect(parseText(text, kind).ok).toBe(false);
});

test('offers both readings of an ambiguous comma', () => {
  expect(parseText('134,164', 'length').alternatives).toEqual(['134.164', '134164']);
  expect(parseText('1,320 ft', 'length').alternatives).toEqual(['1.320 ft', '1320 ft']);
});

test('states how packed text was read', () => {
  const { value } = parseText('12.34567', 'bearing');
  expect(describeEntry(value, 'bearing', METRIC_ENTRY_FORMAT)).toBe('12°34\'56.7"');
});

test('a formatted bearing reads back within 0.0001" in every format', () => {
  const property = fc.property(
    fc.double({ min: 0, max: 359.9999, noNaN: true }),
    fc.constantFrom(...ANGLE_FORMATS),
    (bearing, angleFormat) => {
      const text = formatEntry(bearing, 'bearing', { ...METRIC_ENTRY_FORMAT, angleFormat });
      expect(
        Math.abs(parseText(text, 'bearing', { angleFormat }).value - bearing) * 3600,
      ).toBeLessThan(1e-4);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a formatted length reads back within a micrometre in every unit', () => {
  const property = fc.property(
    fc.double({ min: -1e7, max: 1e7, noNaN: true }),
    fc.constantFrom(...LENGTH_UNITS),
    (length, lengthUnit) => {
      const text = formatEntry(length, 'length', { ...METRIC_ENTRY_FORMAT, lengthUnit });
      expect(Math.abs(parseText(text, 'length', { lengthUnit }).value - length)).toBeLessThan(1e-6);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any text gives a finite value or a message', () => {
  const texts = fc.string({
    unit: fc.constantFrom(...'0123456789.,+- °\'"NSEWmftge'),
    maxLength: 10,
  });
  const kinds = fc.constantFrom('bearing', 'angle', 'latitude', 'length', 'chainage', 'area');
  const property = fc.property(texts, kinds, (text, kind) => {
    const parseResult = parseText(text, kind);
    expect(
      parseResult.ok
        ? Number.isFinite(parseResult.value)
        : formatLabel(parseResult.message).length > 0,
    ).toBe(true);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 3000 });
});
