import { formatQuantity } from '@/quantities/formatQuantity';
import { METRIC_UNITS } from '@/quantities/units';

test.each([
  ['chainage', 1999.9996, { chainageFormat: 'kilometre' }, '2+000.000 m'],
  ['chainage', -53.59, { chainageFormat: 'kilometre' }, '-0+053.590 m'],
  [
    'chainage',
    1234.56 * 0.3048,
    { chainageFormat: 'hundred', lengthUnit: 'ft', decimals: 2 },
    '12+34.56 ft',
  ],
  ['length', 1200, { lengthUnit: 'us-ft' }, '3937.000 US ft'],
  ['bearing', 210.5, { angleFormat: 'quadrant' }, 'S30°30\'00"W'],
  ['bearing', 359.99999, { angleFormat: 'quadrant' }, 'N0°00\'00"E'],
  ['bearing', 359.99999, { angleFormat: 'gon' }, '0.0000 gon'],
  ['bearing', 359.99999, { angleFormat: 'decimal' }, '0.0000°'],
  ['angle', -0.00001, {}, '0°00\'00"'],
  ['smallAngle', 0.01, {}, '36.0"'],
  ['smallAngle', -503970 / 3600, {}, `-139°59'30"`],
  ['smallLength', 0.0003, {}, '0.0003 m'],
  ['smallAngle', 0.009, { angleFormat: 'gon' }, '10.0 mgon'],
  ['degrees', -33.8688, { decimals: 2 }, '-33.86880000°'],
  ['landArea', 5000, {}, '0.500 ha'],
  ['landArea', 4046.8564224, { landAreaUnit: 'acre' }, '1.0000 acres'],
  ['volume', 0.764554857984, { volumeUnit: 'yd3' }, '1.000 yd³'],
  ['ratio', 20001.0000001, {}, '1:20001'],
])('formats the %s %d', (kind, value, format, expectedText) => {
  expect(formatQuantity({ kind, value }, { ...METRIC_UNITS, decimals: 3, ...format })).toBe(
    expectedText,
  );
});
