import { createRandom } from '../random';

/**
 * Every sample stands 1.5 m above S1 (1000, 2000, 50), with B1 100 m to the east. Point 101 is 20 m
 * away on bearing 180°30′ at a zenith angle of 60°, under a 1.8 m pole.
 */
export const EXPECTED_SHOT = { e: 999.8489, n: 1982.6802, z: 59.7 };

function joinLines(...lines) {
  return `${lines.join('\r\n')}\r\n`;
}

function buildSdr(header, nameWidth, numberWidth) {
  const formatRecord = (type, names, numbers, code = '') =>
    type +
    names.map((name) => name.padStart(nameWidth)).join('') +
    numbers.map((number) => String(number).padEnd(numberWidth)).join('') +
    code;
  return joinLines(
    '\x02',
    header,
    formatRecord('08KI', ['B1'], [2000, 1100, 50]),
    formatRecord('02TP', ['S1'], [2000, 1000, 50, 1.5]),
    formatRecord('07TP', ['S1', 'B1'], [90, 10]),
    '03NM1.800',
    formatRecord('09F1', ['S1', '101'], ['20.0000000', 60, 100.5], 'EP'),
    '\x0300000',
  );
}

export function formatM5Line(information, ...values) {
  const blocks = [0, 1, 2].map((index) => {
    const [identifier = '', text = '', unit = ''] = values[index]?.split(' ') ?? [];
    return `${identifier.padEnd(2)} ${text.padStart(14)} ${unit.padEnd(4)}`;
  });
  const label = Array.isArray(information)
    ? `PI1 ${' '.repeat(10)}${information[1].padEnd(5)}${information[0].padStart(12)}`
    : `TI  ${information.padEnd(27)}`;
  return ['For M5', 'Adr 00001', label, ...blocks, ' '].join('|');
}

export const RAW_SAMPLES = {
  'GSI-8': joinLines(
    '110001+000000S1 84..10+01000000 85..10+02000000 86..10+00050000 88..10+00001500 ',
    '110002+00000101 21.324+18030000 22.324+06000000 31..00+00020000 87..10+00001800 71....+000000EP ',
  ),
  'GSI-16': joinLines(
    '*110001+00000000000000S1 84..16+0000000010000000 85..16+0000000020000000 86..16+0000000000500000 88..16+0000000000015000 ',
    '*110002+0000000000000101 21.322+0000000020055556 22.322+0000000006666667 31..08+0000000002000000 87..10+0000000000001800 71....+00000000000000EP ',
  ),
  RW5: joinLines(
    'JB,NMSITE,DT01-05-2026,TM09:00:00',
    'MO,AD0,UN1,SF1.00000000,EC0,EO0.0,AU0',
    'SP,PNB1,N 2000.000,E 1100.000,EL50.000,--CP',
    'OC,OPS1,N 2000.000,E 1000.000,EL50.000,--CP',
    'LS,HI1.500,HR1.800',
    'BK,OPS1,BPB1,BS,BC10.0000',
    'SS,OPS1,FP101,AR100.3000,ZE60.0000,SD20.000,--EP',
  ),
  SDR33: buildSdr('00NMSDR33 V04-04.02     05-Jan-26 08:00 113111', 16, 16),
  SDR2x: buildSdr('00NMSDR20     V03-05    05-Jan-26 08:00 113111', 4, 10),
  'Nikon RAW': joinLines(
    'CO,Nikon RAW data format V2.00',
    'CO,Dist Units: Metres',
    'CO,Angle Units: DDDMMSS',
    'CO,Zero VA: Compass',
    'CO,Coord Order: ENZ',
    'MP,S1,,1000.000,2000.000,50.000,CP',
    'ST,S1,,B1,,1.500,90.0000,0.0000',
    'SS,101,1.800,20.000,90.3000,30.0000,09:00:00,EP',
  ),
  'GTS-6':
    "_'S1_(CP_)1.500_+B1_ ?+00100000m0900000+0000000d+00100000t60+00+00103_*CP_,1.500_+101_ ?+00020000m0600000+0903000d+00017321t60+00+00103_*EP_,1.800_",
  'GTS-7': joinLines(
    'JOB     SITE,',
    'UNITS   M,D',
    'STN     S1,1.500,CP',
    'XYZ     1000.000,2000.000,50.000',
    'BKB     B1,90.0000,10.0000',
    'SS      101,1.800,EP',
    'SD      100.3000,60.0000,20.000',
  ),
  M5: joinLines(
    formatM5Line('KN STAT'),
    formatM5Line(['B1', 'A'], '', 'Hz 10.0000 DMS', 'V1 90.0000 DMS'),
    formatM5Line(['S1', 'S'], 'Y 1000.000 m', 'X 2000.000 m', 'Z 50.000 m'),
    formatM5Line('', '', 'Om 80.0000 DMS'),
    formatM5Line('POLAR'),
    formatM5Line('INPUT', 'th 1.800 m', 'ih 1.500 m'),
    formatM5Line(['101', 'EP'], 'SD 20.000 m', 'Hz 180.3000 DMS', 'V1 60.0000 DMS'),
  ),
  JobXML: joinLines(
    '<JOBFile><FieldBook>',
    '<PointRecord ID="1"><Name>S1</Name><Grid><North>2000</North><East>1000</East><Elevation>50</Elevation></Grid></PointRecord>',
    '<AtmosphereRecord ID="2"><PPM>100</PPM></AtmosphereRecord>',
    '<StationRecord ID="3"><StationName>S1</StationName><TheodoliteHeight>1.5</TheodoliteHeight><AtmosphereID>2</AtmosphereID></StationRecord>',
    '<BackBearingRecord ID="4"><BackSight>B1</BackSight><Face1HorizontalCircle>10</Face1HorizontalCircle><OrientationCorrection>80</OrientationCorrection></BackBearingRecord>',
    '<TargetRecord ID="5"><PrismConstant>-0.03</PrismConstant><TargetHeight>1.8</TargetHeight></TargetRecord>',
    '<PointRecord ID="6"><Name>101</Name><Code>EP</Code><StationID>3</StationID><BackBearingID>4</BackBearingID><TargetID>5</TargetID>',
    '<Circle><HorizontalCircle>280.5</HorizontalCircle><VerticalCircle>300</VerticalCircle><EDMDistance>20.028</EDMDistance></Circle></PointRecord>',
    '</FieldBook></JOBFile>',
  ),
  FBK: joinLines(
    'UNITS FOOT DMS',
    'UNITS METER DMS ! The last one holds',
    'NEZ "S1" 2000 1000 50 "CP"',
    'AZ "S1" "B1" 90.0000',
    'STN "S1" 1.5',
    'BS "B1" 10.0000',
    'PRISM 1.8',
    'F1 VA 101 100.3000 20.000 60.0000 "EP"',
  ),
};

/** A clockwise 100 m square from A through B, C and D, whose last leg is 10 mm too long. A fence is shot from B. */
export const SQUARE_TRAVERSE = joinLines(
  'MO,AD0,UN1,SF1.00000000,EC0,EO0.0,AU0',
  'SP,PNRO,N 1900.000,E 1000.000,EL50.000,--CP',
  'OC,OPA,N 2000.000,E 1000.000,EL50.000,--CP',
  'LS,HI1.500,HR1.500',
  ...[
    ['A', 'RO', 'B', 180, 100],
    ['B', 'A', 'C', 270, 100],
    ['C', 'B', 'D', 270, 100],
    ['D', 'C', 'A', 270, 100.01],
    ['A', 'D', 'RO', 90, 100],
  ].flatMap(([station, backsight, foresight, angle, distance]) => [
    `BK,OP${station},BP${backsight},BS,BC0.0000`,
    `TR,OP${station},FP${foresight},AR${angle}.0000,ZE90.0000,SD${distance},--CP`,
    ...(station === 'B'
      ? [1, 2, 3].map(
          (number) => `SS,OPB,FP${number},AR${280 + 20 * number}.0000,ZE90.0000,SD40,--FENCE`,
        )
      : []),
  ]),
);

/** RW5 with 500 random shots from each station of an open traverse. */
export function buildRw5Survey(pointingCount, seed) {
  const { nextUniform } = createRandom(seed);
  const formatAngle = (minimum, range) =>
    `${minimum + Math.floor(nextUniform() * range)}.${[0, 1].map(() => String(Math.floor(nextUniform() * 60)).padStart(2, '0')).join('')}`;
  const lines = [
    'MO,AD0,UN1,SF1.00000000,EC1,EO0.0,AU0',
    'SP,PNS0,N 1900,E 1000,EL50',
    'SP,PNS1,N 2000,E 1000,EL50',
  ];
  for (let index = 0; index < pointingCount; index++) {
    const number = Math.floor(index / 500) + 1;
    if (index % 500 === 0) {
      lines.push(
        `OC,OPS${number}`,
        'LS,HI1.550,HR1.800',
        `BK,OPS${number},BPS${number - 1},BS,BC0.0000`,
        `TR,OPS${number},FPS${number + 1},AR${formatAngle(170, 20)},ZE90.0000,SD80.000,--CP`,
      );
    } else {
      lines.push(
        `SS,OPS${number},FP${index},AR${formatAngle(0, 360)},ZE${formatAngle(85, 10)},SD${(2 + 98 * nextUniform()).toFixed(3)},--NS`,
      );
    }
  }
  return `${lines.join('\r\n')}\r\n`;
}

/** GSI-16 with 500 random level shots from each station, each with the instrument's coordinates. */
export function buildGsiSurvey(pointingCount, seed) {
  const { nextUniform } = createRandom(seed);
  const formatLine = (words) =>
    `*${words.map(([prefix, value]) => `${prefix}+${String(value).padStart(16, '0')}`).join(' ')} \r\n`;
  const lines = [];
  for (let index = 0; index < pointingCount; index++) {
    const easting = 1_000_000 + 80_000 * Math.floor(index / 500);
    if (index % 500 === 0)
      lines.push(
        formatLine([
          ['110001', `S${index}`],
          ['84..10', easting],
          ['85..10', 2_000_000],
          ['86..10', 50_000],
          ['88..10', 1500],
        ]),
      );
    const direction = Math.floor(nextUniform() * 4e7);
    const distance = 2000 + Math.floor(nextUniform() * 98_000);
    const angle = (direction / 2e7) * Math.PI;
    lines.push(
      formatLine([
        ['110001', index + 1],
        ['21.322', direction],
        ['22.322', 1e7],
        ['31..00', distance],
        ['87..10', 1500],
        ['81..00', Math.round(easting + distance * Math.sin(angle))],
        ['82..00', Math.round(2_000_000 + distance * Math.cos(angle))],
        ['83..00', 50_000],
        ['71....', 'NS'],
      ]),
    );
  }
  return lines.join('');
}
