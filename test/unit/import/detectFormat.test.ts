import { readContents, readFile } from '../../support/importFile';
import { formatText } from '../../support/traverses/reports';

test.each([
  ['Trimble DC', '00NMSC V10-70       000005-Jan-26 08:00 113111'],
  ['Zeiss R4/R5', 'For R4|KR 1|SD 25.312 m |Hz 45.1020 DMS |V1 91.0510 DMS |'],
  [
    'ST/SS raw data',
    'ST,S2,1.636,S1\nSS,1,389.4092,96.6598,43.175,1.8\nSS,2,385.1540,96.6601,31.506,1.8',
  ],
  [
    'NMEA log',
    '\xb5\x62\x01\x07$GNGGA,090000.00,3352.128,S,15112.558,E,4,12,0.7,25.1,M,22.4,M,,*44',
  ],
  ['PDF', '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n1 0 obj'],
  ['one part of a shapefile', "\0\0'\n\0\0\0\0\xe8\x03"],
  ['.xls', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1'],
  ['no other format', '\x89PNG\r\n\x1a\n\0\0\0\x01 1 2'],
  ['no other format', 'Please find the points attached.'],
])('%s is named and refused, with no question about its encoding', (name, text) => {
  const { contents, failure, undecodableExcerpt } = readFile(Buffer.from(text, 'latin1'));
  expect(formatText(failure)).toContain(name);
  expect([contents, undecodableExcerpt]).toEqual([null, null]);
});

test.each([
  'STN 1000.5 2000.5 3.5\nSD 1001.5 2001.5 3.5',
  '110001,1000.5,2000.5,3.5\nJOB,1001.5,2001.5,3.5',
])('points named like instrument records are read: %j', (text) =>
  expect(readContents(text).points).toHaveLength(2),
);
