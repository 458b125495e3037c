import { computeXorChecksum } from '@/formats/nmea/sentenceReader';
import type { LocationSample } from '@/services/location';

/** Metres. A receiver's coarse built-in geoid, which differs from the app's. */
const GEOID_SEPARATION = 19.6;

function encodeSentence(fields: (string | number)[]): string {
  const body = fields.join(',');
  return `$${body}*${computeXorChecksum(body).toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

function encodeCoordinate(degrees: number, degreeDigitCount: number, hemispheres: string): string {
  const minutes = Math.round(Math.abs(degrees) * 60e7) / 1e7;
  const degreeText = String(Math.floor(minutes / 60)).padStart(degreeDigitCount, '0');
  return `${degreeText}${(minutes % 60).toFixed(7).padStart(10, '0')},${hemispheres[degrees < 0 ? 1 : 0]}`;
}

/** The GGA, GSA and GST sentences of one epoch. `coords.altitude` is ellipsoidal; `quality` is that of GGA. */
export function encodeEpoch(
  { coords, timestamp }: Pick<LocationSample, 'coords' | 'timestamp'>,
  quality: number,
): string {
  const time = new Date(timestamp).toISOString().slice(11, 22).replaceAll(':', '');
  const position = [
    encodeCoordinate(coords.latitude, 2, 'NS'),
    encodeCoordinate(coords.longitude, 3, 'EW'),
  ];
  const height = [
    ((coords.altitude ?? 0) - GEOID_SEPARATION).toFixed(3),
    'M',
    GEOID_SEPARATION,
    'M',
  ];
  const axisSigma = ((coords.accuracy ?? 0) / Math.SQRT2).toFixed(4);
  return [
    ['GNGGA', time, ...position, quality, 12, 0.7, ...height, '1.0', '0001'],
    ['GNGSA,A,3,02,05,07,13,15,18,20,23,29,30,,,1.3,0.7,1.1,1'],
    ['GNGSA,A,3,01,04,09,11,19,21,27,36,,,,,1.3,0.7,1.1,3'],
    ['GNGST', time, ',,,', axisSigma, axisSigma, (coords.altitudeAccuracy ?? 0).toFixed(3)],
  ]
    .map(encodeSentence)
    .join('');
}
