import { RADIANS_PER_DEGREE } from '@/core/angles';
import { computeXorChecksum } from '@/formats/nmea/sentenceReader';

import type { SimulatedDevice } from './simulatedDevice';

const REPLY_DELAY_MS = 300;

interface Sight {
  direction: number;
  zenith: number;
  distance: number;
}

/** A backsight and four shots, which repeat. Angles are whole seconds. */
export const SIMULATED_SIGHTS: readonly Sight[] = [
  { direction: 0, zenith: 89.5125, distance: 50.002 },
  { direction: 42.2575, zenith: 91.205, distance: 18.346 },
  { direction: 103.855, zenith: 86.0525, distance: 41.951 },
  { direction: 198.41, zenith: 92.1875, distance: 22.76 },
  { direction: 307.7025, zenith: 90.6175, distance: 17.553 },
];

function encodeDigits(value: number, digitCount: number): string {
  return String(Math.round(value)).padStart(digitCount, '0');
}

/** dddmmss. */
function encodeAngle(degrees: number): string {
  const seconds = Math.round(degrees * 3600);
  return encodeDigits(
    Math.floor(seconds / 3600) * 10_000 + (Math.floor(seconds / 60) % 60) * 100 + (seconds % 60),
    7,
  );
}

function encodeTopconReply(data?: string): string {
  const frame = data ? `${data}${encodeDigits(computeXorChecksum(data), 3)}\x03\r\n` : '';
  return `\x06006\x03\r\n${frame}`;
}

function encodeNikonReply(data?: string): string {
  const body = `TC\x02${data}\x03`;
  const sum = [...body].reduce((total, character) => total + character.charCodeAt(0), 0);
  const frame = data ? `\x01${body}${String.fromCharCode((sum % 64) + 32)}\x04\r\n` : '';
  return `\x01TC\x06\x04\r\n${frame}`;
}

/** The first entry whose pattern matches a command gives its reply. */
function listReplies(
  { direction, zenith, distance }: Sight,
  command: string,
): { pattern: RegExp; reply: string; isReading?: boolean }[] {
  const [hz, v] = [direction, zenith].map(encodeAngle);
  const millimetres = encodeDigits(distance * 1000, 8);
  const horizontalMillimetres = encodeDigits(
    distance * Math.sin(zenith * RADIANS_PER_DEGREE) * 1000,
    8,
  );
  const geocomHeader = `%R1P,0,${/,(\d):/.exec(command)?.[1] ?? 0}:0`;
  const radians = [direction, zenith].map((degrees) => degrees * RADIANS_PER_DEGREE);
  return [
    {
      pattern: /^%R1Q,210[78]/,
      reply: `${geocomHeader},${radians},${distance}\r\n`,
      isReading: true,
    },
    { pattern: /^%R1Q/, reply: `${geocomHeader}\r\n` },
    {
      pattern: /^GET/,
      reply: `21.324+${hz}0 22.324+${v}0 31..00+${millimetres} \r\n`,
      isReading: true,
    },
    { pattern: /^[\x11\x13]/, reply: `${millimetres.slice(1)} ${v} ${hz} \r\n`, isReading: true },
    {
      pattern: /^C067/,
      reply: encodeTopconReply(`?+${millimetres}m${v}+${hz}d+${horizontalMillimetres}t60+00+00`),
      isReading: true,
    },
    { pattern: /^[ZN]\d/, reply: encodeTopconReply() },
    { pattern: /\?CND/, reply: encodeNikonReply('CND:I 1000  C2MDVXNO  S ') },
    { pattern: /\$DNX/, reply: encodeNikonReply() },
    {
      pattern: /\$MSR|\?HAN/,
      reply: encodeNikonReply(` SD:${millimetres}0 HA:0${hz}0 VA:0${v}0`),
      isReading: true,
    },
  ];
}

/** Answers in whichever protocol it is addressed. */
export function createSimulatedTotalStation(): SimulatedDevice {
  let sightIndex = 0;
  return {
    name: 'Simulated total station',
    startDevice(port) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      return {
        receiveText(command) {
          const sight = SIMULATED_SIGHTS[sightIndex % SIMULATED_SIGHTS.length];
          const entry = listReplies(sight, command).find(({ pattern }) => pattern.test(command));
          if (!entry) return;
          if (entry.isReading) sightIndex++;
          timer = setTimeout(() => port.sendText(entry.reply), REPLY_DELAY_MS);
        },
        stopDevice: () => clearTimeout(timer),
      };
    },
  };
}
