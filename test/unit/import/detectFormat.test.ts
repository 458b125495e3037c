import { readContents, readFile } from '../../support/importFile';
import { formatText } from '../../support/traverses/reports';

test.each([
  ['Leica GSI', '110001+00000101 21.102+11545200 22.102+09885300 31..00+00012345 '],
  ['Leica GSI', '\r*110001+0000000000000CP1 81..10+0000000001000000 82..10+0000000002000000 '],
  [
    'Carlson/TDS RW5',
    '-- Site\r\r\nJB,NMSITE,DT01-05-2026,TM09:00:00\r\r\nSP,PN1,N 100.0,E 200.0,EL10.0,--CP',
  ],
  ['Sokkia SDR', '\x02\n00NMSDR33 V04-04.02     05-Jan-26 08:00 111111\n13OO\xd2\xe5\xea'],
  ['Nikon RAW', 'CO,Nikon RAW data format V2.00\nSS,2,1.500,25.312,45.1020,91.0510,09:00:00,IP'],
  [
    'Topcon GTS-6',
    "_'1_(CP_)1.500_+2_ ?+00025312m0910510+0451020d+00025307t60+00+00103_*IP_,1.500",
  ],
  [
    'Topcon GTS-7',
    'JOB     SITE,\nUNITS   M,D\nSTN     1,1.500,\nSS      2,1.500,\nSD      45.1020,91.0510,25.312',
  ],
  [
    'Trimble/Zeiss M5',
    'For M5|Adr 00001|PI1   1|SD  25.312 m   |Hz  45.1020 DMS |V1  91.0510 DMS |',
  ],
  ['Trimble JobXML', '<?xml version="1.0"?>\n<!-- <kml> -->\n<JOBFile jobName="Site"/>'],
  ['Autodesk FBK', 'JOB "SITE"\nUNITS METER DMS\nSTN 1 1.500\nF1 VA 2 45.1020 25.312 91.0510'],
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
