import { computeDeclination } from '@/domain/stakeout/declination';

// NOAA's WMM2025 test values at sea level, for the epochs 2025.0 and 2027.5.
test.each([
  ['2025-01-01T00:00Z', 80, 0, 1.28],
  ['2025-01-01T00:00Z', 0, 120, -0.16],
  ['2025-01-01T00:00Z', -80, -120, 68.78],
  ['2027-07-02T12:00Z', 80, 0, 2.59],
  ['2027-07-02T12:00Z', 0, 120, -0.24],
  ['2027-07-02T12:00Z', -80, -120, 68.49],
])('the declination on %s at %d, %d is %d°', (date, latitude, longitude, expectedDeclination) => {
  expect(computeDeclination({ latitude, longitude }, Date.parse(date))).toBeCloseTo(
    expectedDeclination,
    2,
  );
});
