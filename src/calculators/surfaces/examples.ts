import type { DraftTexts } from '../core/definition';

/** Each row is an easting, a northing and an elevation. */
function createTypedGround(rows: number[][]): DraftTexts {
  const typedPoints = rows.map((row, index) => {
    const [e, n, z] = row.map(String);
    return { point: { name: `S${index + 1}`, e, n, z } };
  });
  return { source: 'typed', typedPoints };
}

export const EXAMPLE_STOCKPILE = createTypedGround([
  [1000, 2009, 50.1],
  [1004, 2016, 50.2],
  [1013, 2020, 50.3],
  [1024, 2019, 50.3],
  [1031, 2012, 50.2],
  [1029, 2004, 50.1],
  [1019, 2000, 50],
  [1007, 2001, 50],
  [1008, 2009, 53.6],
  [1014, 2013, 54.3],
  [1022, 2012, 54.1],
  [1018, 2007, 54.4],
  [1016, 2010, 55.2],
]);

export const EXAMPLE_HILLSIDE = createTypedGround([
  [970, 1975, 49.2],
  [1035, 1968, 48.1],
  [1105, 1980, 47.4],
  [965, 2030, 53.1],
  [1010, 2012, 51.6],
  [1048, 2028, 50.7],
  [1112, 2035, 49.3],
  [978, 2082, 55.8],
  [1030, 2060, 53.9],
  [1066, 2090, 52.4],
  [1108, 2084, 50.6],
]);
