import fc from 'fast-check';

import { formatLabel } from '@/core/message';
import { formatQuantity } from '@/quantities/formatQuantity';
import { parseEntry, parseLiteral } from '@/quantities/parseEntry';
import { METRIC_UNITS } from '@/quantities/units';

import { METRIC_ENTRY_FORMAT as METRES } from '../../support/runCalculator';

const FEET = { ...METRES, lengthUnit: 'ft' };
const INCH_DISPLAY = { ...METRIC_UNITS, lengthUnit: 'ft', footFormat: 'inches', decimals: 3 };

test.each([
  ['24-6', 'length', METRES, 18],
  ['24 − 6', 'length', FEET, 18 * 0.3048],
  ['100-0.15', 'length', FEET, 99.85 * 0.3048],
  [`24'-6 1/2" + 5 1/2"`, 'length', FEET, 25 * 0.3048],
  [`24' 6" ÷ 2`, 'length', FEET, 12.25 * 0.3048],
  [`24' − 6"`, 'length', FEET, 23.5 * 0.3048],
  ['3/8"', 'length', METRES, 0.009525],
  ['3 × 2ft', 'length', METRES, 1.8288],
  ['10 × -2', 'number', METRES, -20],
  ['20*30', 'area', FEET, 55.741824],
  ['100/40', 'percent', METRES, 2.5],
  ['90 − 30', 'bearing', METRES, 60],
  ['10 − 30', 'bearing', METRES, 340],
  ['360-45.30', 'bearing', METRES, 314.5],
  ['45-30', 'bearing', METRES, 45.5],
  ['45-30-00+10-15-00', 'angle', METRES, 55.75],
  ['N 45 - 30 - 00 W', 'bearing', METRES, 314.5],
  ['S45E + 90', 'bearing', METRES, 225],
  ['45.30*2', 'angle', METRES, 91],
  ['1+200 − 50', 'chainage', METRES, 1150],
  ['1+200 + 50', 'chainage', METRES, 1250],
])('evaluates %s as a %s', (text, kind, format, expectedValue) => {
  expect(parseEntry(text, kind, format).value).toBeCloseTo(expectedValue, 9);
});

test.each([
  ['24-6', 'length', FEET, [`24' 6"`, '18']],
  ['24-6 + 1', 'length', FEET, ['25.5', '19']],
  [`24' - 6"`, 'length', FEET, [`24'-6"`, '23.5']],
  ['90 - 30', 'angle', METRES, [`90°30'00"`, `60°00'00"`]],
  ['180-45.30', 'angle', METRES, [`180°45'18"`, `134°30'00"`]],
  ['2*45.30', 'angle', METRES, [`90°36'00"`, `91°00'00"`]],
  ['1 + 200', 'chainage', METRES, ['1200', '201']],
  ['1,200+5', 'length', METRES, ['1.200+5', '1200+5']],
])('offers both readings of %s', (text, kind, format, expectedTexts) => {
  expect(parseEntry(text, kind, format).alternatives).toEqual(expectedTexts);
  expect(expectedTexts.every((item) => parseEntry(item, kind, format).ok)).toBe(true);
});

test.each([
  ['1/0', 'length', 'Cannot divide by 0'],
  ['6 + ', 'length', 'A number is missing from this sum'],
  ['6 − ', 'angle', 'A number is missing from this sum'],
  ['(2+3', 'length', 'Check the brackets in this sum'],
  ['2m*3m', 'length', 'Multiply or divide by a number with no unit'],
  [`5' 13"`, 'length', 'Inches must be below 12'],
  [`5' 61/2"`, 'length', 'Enter a fraction of an inch, such as 3/8'],
  ['1000.5 -2000.5', 'length', 'Enter a number, such as 12.345'],
  ['45-75-00', 'bearing', 'Minutes must be below 60'],
  ['300+100', 'angle', 'Angle must be within 360°'],
])('rejects %s as a %s', (text, kind, expectedMessage) => {
  expect(formatLabel(parseEntry(text, kind, METRES).message)).toBe(expectedMessage);
});

test('a text that is one value never takes another value without a question', () => {
  const numbers = fc.constantFrom('5', '45', '30', '200', '15.25');
  const separators = fc.constantFrom('-', ' - ', '- ', ' -', '+', ' + ', '+ ', ' ', '°', "'", ':');
  const texts = fc
    .tuple(numbers, fc.array(fc.tuple(separators, numbers), { maxLength: 2 }))
    .map((parts) => parts.flat(2).join(''));
  const kinds = fc.constantFrom('bearing', 'angle', 'latitude', 'length', 'chainage');
  const property = fc.property(texts, kinds, (text, kind) => {
    const literal = parseLiteral(text, kind, FEET);
    const entry = parseEntry(text, kind, FEET);
    if (literal.ok && entry.code !== 'ambiguous') expect(entry).toEqual(literal);
  });
  fc.assert(property, { seed: 19, numRuns: 3000 });
});

test.each([
  ['length', 24.5417, `24' 6 1/2"`],
  ['length', 0.9999, `1' 0"`],
  ['length', -0.015625, `-0' 0 3/16"`],
  ['length', -0.0001, `0' 0"`],
  ['easting', 24.5, '24.500 ft'],
])('shows the %s %f ft as %s', (kind, feet, expectedText) => {
  expect(formatQuantity({ kind, value: feet * 0.3048 }, INCH_DISPLAY)).toBe(expectedText);
});

test('a length in feet and inches reads back within 1/32 inch', () => {
  const property = fc.property(fc.integer({ min: -1e7, max: 1e7 }), (count) => {
    const value = count / 1e4;
    const text = formatQuantity({ kind: 'length', value }, INCH_DISPLAY);
    expect(Math.abs(parseEntry(text, 'length', FEET).value - value)).toBeLessThan(0.000794);
  });
  fc.assert(property, { seed: 19, numRuns: 400 });
});
