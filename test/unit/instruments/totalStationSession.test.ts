import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { TotalStationSession } from '@/features/instruments/totalStation/TotalStationSession';
import { PROTOCOLS } from '@/formats/instruments/protocols/protocols';

import { createSimulatedTransport } from '../../../dev/instruments';
import { SIMULATED_SIGHTS } from '../../../dev/instruments/simulatedTotalStation';
import { createInstrumentServices, FAKE_LINK } from '../../fakes/instruments';

const TOPCON_ACK = '\x06006\x03\r\n';
const TOPCON_DATA = '?+00041951m0860312+1035120d+00041852t60+00+00103\x03\r\n';
const NIKON_ACK = '\x01TC\x06\x04\r\n';

function buildNikonReply(data) {
  const body = `TC\x02${data}\x03`;
  const sum = Buffer.from(body).reduce((total, byte) => total + byte, 0);
  return `${NIKON_ACK}\x01${body}${String.fromCharCode((sum & 63) + 32)}\x04\r\n`;
}
const NIKON_PREAMBLE = [buildNikonReply('CND:I 1000  C2MDVXNO  S '), NIKON_ACK];

const matchDms = (degrees, minutes, seconds) =>
  expect.closeTo(degrees + minutes / 60 + seconds / 3600, 9);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openSession(services = createInstrumentServices(), link = FAKE_LINK) {
  const session = new TotalStationSession(services.transports);
  session.connection.setLink(link);
  await jest.advanceTimersByTimeAsync(0);
  const startMeasurement = (protocol, request) =>
    session
      .measureSight(protocol, { hasDistance: true, footUnit: 'us-ft', ...request })
      .catch(({ fault, code }) => ({ fault, code }));
  return { session, control: services.instrumentControl, startMeasurement };
}

/** The instrument answers each command with the next of `replies`, one byte at a time. */
async function measureSight(protocol, replies, request) {
  const { control, startMeasurement } = await openSession();
  control.getReply = () => replies[control.sentTexts.length - 1];
  const result = startMeasurement(protocol, request);
  await jest.runAllTimersAsync();
  return { ...(await result), commands: control.sentTexts };
}

test.each([
  {
    protocol: 'geocom',
    replies: ['%R1P,0,1:0\r\n', '%R1P,0,1:0,0.9973,1.6134,1.3581\r\n'],
    commands: ['%R1Q,2008,1:1,1\r\n', '%R1Q,2108,1:15000,1\r\n'],
    readings: {
      direction: matchDms(57, 8, 27.9),
      zenith: matchDms(92, 26, 27.6),
      distance: 1.3581,
    },
  },
  {
    protocol: 'gsiOnline',
    replies: ['?\r\n21.324+24943030 22.324+08336237 31..06+00073493 \r\n'],
    commands: ['GET/M/WI21/WI22/WI31\r\n'],
    readings: { direction: matchDms(249, 43, 3), zenith: matchDms(83, 36, 23.7), distance: 7.3493 },
  },
  {
    protocol: 'sokkia',
    replies: ['0003860 0890446 2421636 \r\n'],
    commands: ['\x11', '\x12'],
    readings: { direction: matchDms(242, 16, 36), zenith: matchDms(89, 4, 46), distance: 3.86 },
  },
  {
    protocol: 'topcon',
    replies: [TOPCON_ACK, TOPCON_ACK + TOPCON_DATA.replace('419', '418'), TOPCON_DATA],
    commands: ['Z34093\x03\r\n', 'C067\x03\r\n', '\x15021\x03\r\n', TOPCON_ACK],
    readings: { direction: matchDms(103, 51, 20), zenith: matchDms(86, 3, 12), distance: 41.951 },
  },
  {
    protocol: 'nikon',
    replies: [...NIKON_PREAMBLE, buildNikonReply(' SD:000419512 HA:010351205 VA:008603120')],
    commands: [
      expect.stringContaining('?CND'),
      expect.stringContaining('$DNX'),
      '\x01CT\x02$MSR\x03R\x04\r\n',
    ],
    readings: {
      direction: matchDms(103, 51, 20.5),
      zenith: matchDms(86, 3, 12),
      distance: 41.9512,
    },
  },
])(
  '$protocol sends its commands and reads the reply',
  async ({ protocol, replies, ...expected }) => {
    expect(await measureSight(protocol, replies)).toMatchObject(expected);
  },
);

test.each([
  ['geocom', ['%R1P,0,1:0,1.5707963268,1.6\r\n']],
  ['gsiOnline', ['*21.322+0000000010000000 22.322+0000000009900000 \r']],
  ['sokkia', ['0000000 0890446 0900000 \r\n']],
  ['topcon', [TOPCON_ACK, `${TOPCON_ACK}<0905356+0900000-0032d090\x03`]],
  ['nikon', [NIKON_PREAMBLE[0], buildNikonReply(' HA:009000000')]],
])('%s reads angles without a distance', async (protocol, replies) => {
  expect(await measureSight(protocol, replies, { hasDistance: false })).toMatchObject({
    readings: { direction: 90, distance: null },
  });
});

test("GSI in gon and feet takes the project's foot", async () => {
  const { readings } = await measureSight('gsiOnline', [
    '21.322+05000000 22.322+30000000 31..01+03937000 \r\n',
  ]);
  expect(readings).toEqual({ direction: 45, zenith: 270, distance: expect.closeTo(1200, 9) });
});

test.each([
  ['geocom', ['%R1P,0,1:0\r\n', '%R1P,0,1:1284,1,1.6,20\r\n']],
  ['nikon', [...NIKON_PREAMBLE, buildNikonReply(' SD:000200000 HA#010351205 VA#008603120')]],
])('%s marks a shot without its tilt correction', async (protocol, replies) => {
  expect(await measureSight(protocol, replies)).toMatchObject({
    isUncorrected: true,
    readings: { distance: 20 },
  });
});

test.each([
  ['geocom', 'noDistance', ['%R1P,0,1:0\r\n', '%R1P,0,1:1285,1,1.6,0\r\n']],
  ['geocom', 'busy', ['%R1P,0,0:1293\r\n']],
  ['geocom', 'rejected', ['%R1P,3081,1:0\r\n']],
  ['geocom', 'other', ['%R1P,0,1:8710\r\n']],
  ['geocom', 'unreadable', ['%R1P,0,1:0\r\n', '%R1P,0,1:0,1,x,20\r\n']],
  ['geocom', 'unreadable', ['%R1P,0,1:0\r\n', '%R1P,0,7:0,1,1.6,20\r\n']],
  ['gsiOnline', 'noDistance', ['@E139\r\n']],
  ['gsiOnline', 'noDistance', ['21.324+24943030 22.324+08336237 31..06+00000000 \r\n']],
  ['gsiOnline', 'noAngle', ['@E158\r\n']],
  ['gsiOnline', 'unreadable', ['21.324+24943030 22.324+08336237 31..06+0007349\r\n']],
  ['sokkia', 'noDistance', ['E200 0890446 2421636\r\n']],
  ['sokkia', 'noAngle', ['0003860 E114 2421636\r\n']],
  ['sokkia', 'unsupportedUnits', ['0003860 0989772 2691963\r\n']],
  ['sokkia', 'unreadable', ['003860 0890446 2421636\r\n']],
  ['topcon', 'rejected', ['\x15021\x03']],
  ['topcon', 'timeout', [TOPCON_ACK, TOPCON_ACK]],
  ['nikon', 'unsupportedUnits', [buildNikonReply('CND:I 1000  C2FDVXNO  S ')]],
  [
    'nikon',
    'unreadable',
    [
      ...NIKON_PREAMBLE,
      buildNikonReply(' SD:000419512 HA:010351205 VA:008603120').replace('419', '418'),
    ],
  ],
  ['nikon', 'timeout', [...NIKON_PREAMBLE, NIKON_ACK]],
  ...Object.keys(PROTOCOLS).flatMap((protocol) => [
    [protocol, 'timeout', []],
    [protocol, 'unreadable', ['\xfe\x80\x1cx\xf8\r\n']],
  ]),
])('%s reports %s for %j', async (protocol, fault, replies) => {
  expect(await measureSight(protocol, replies)).toMatchObject({ fault });
});

test('a cancelled shot stops the instrument, and its reply is not taken for the next shot', async () => {
  const { session, control, startMeasurement } = await openSession();
  const cancelledResult = startMeasurement('sokkia');
  session.cancelMeasurement();
  expect(await cancelledResult).toMatchObject({ fault: 'cancelled' });
  control.emitText('0003860 0890446 2421636\r\n');
  const result = startMeasurement('sokkia');
  await jest.advanceTimersByTimeAsync(1000);
  control.dropLink();
  expect(await result).toMatchObject({ fault: 'disconnected' });
  expect(control.sentTexts).toEqual(['\x11', '\x12', '\x11']);
});

test('the simulated total station answers in every protocol', async () => {
  const link = { ...FAKE_LINK, transportId: 'simulator', deviceId: 'Simulated total station' };
  const { startMeasurement } = await openSession(
    { transports: [createSimulatedTransport(null)] },
    link,
  );
  for (const [index, protocol] of Object.keys(PROTOCOLS).entries()) {
    const result = startMeasurement(protocol);
    await jest.runAllTimersAsync();
    for (const [key, value] of Object.entries(SIMULATED_SIGHTS[index]))
      expect((await result).readings[key]).toBeCloseTo(value, 9);
  }
});

const gts6Path = path.join(
  process.env.REFERENCE_DIR ?? 'test/reference',
  'files/gts6/gts210-minta.gt6',
);

if (existsSync(gts6Path)) {
  test('real Topcon messages give the horizontal distance that they state', async () => {
    const matches = [
      ...readFileSync(gts6Path, 'latin1').matchAll(
        /\?\+\d{8}m\d{7}\+\d{7}d\+(\d{8})t..\+\d\d\+\d{5}/g,
      ),
    ];
    expect(matches.length).toBeGreaterThan(10);
    for (const [message, millimetres] of matches) {
      const { readings } = await measureSight('topcon', [
        TOPCON_ACK,
        `${TOPCON_ACK}${message}\x03`,
      ]);
      const horizontalDistance =
        readings.distance * Math.abs(Math.sin((readings.zenith * Math.PI) / 180));
      expect(horizontalDistance).toBeCloseTo(millimetres / 1000, 2);
    }
  });
}
