import { includeIf } from '@/core/lists';
import { computeSum } from '@/core/statistics';
import type { SpatialPoint } from '@/model/geometry';
import { formatFixed } from '@/quantities/formatNumber';
import type { LengthUnit } from '@/quantities/units';

/** A point whose name and code fit the format, with coordinates in the project's unit. */
export interface UploadPoint extends SpatialPoint {
  name: string;
  code: string;
}

export interface UploadHeader {
  /** Fits like a point's name. */
  jobName: string;
  lengthUnit: LengthUnit;
  time: number;
}

/** A coordinate file that an instrument reads. */
export interface UploadFormat {
  /** Global. Matches each character that a name or code cannot hold. */
  invalidCharacters: RegExp;
  /** The format cannot tell leading zeros from padding. */
  isZeroPadded?: boolean;
  formatPoint: (point: UploadPoint, index: number, lengthUnit: LengthUnit) => string;
  /** Adds the lines that surround the points. */
  wrapLines?: (lines: string[], header: UploadHeader) => string[];
}

export const UPLOAD_FIELD_WIDTH = 16;
const DECIMALS = 4;
const MAX_GSI_BLOCK_NUMBER = 9999;

function formatCoordinate(value: number | null): string {
  return value === null ? '' : formatFixed(value, DECIMALS);
}

export const GSI_UPLOAD: UploadFormat = {
  invalidCharacters: /[^ -~]/g,
  isZeroPadded: true,
  formatPoint({ name, code, e, n, z }, index, lengthUnit) {
    const padData = (text: string): string => text.padStart(UPLOAD_FIELD_WIDTH, '0');
    const formatWord = (wordIndex: number, value: number): string => {
      const count = Math.round(value * 10 ** DECIMALS);
      return `${wordIndex}..1${lengthUnit === 'm' ? 6 : 7}${count < 0 ? '-' : '+'}${padData(String(Math.abs(count)))}`;
    };
    const blockNumber = String((index % MAX_GSI_BLOCK_NUMBER) + 1).padStart(4, '0');
    const words = [`*11${blockNumber}+${padData(name)}`, formatWord(81, e), formatWord(82, n)];
    if (z !== null) words.push(formatWord(83, z));
    if (code) words.push(`71....+${padData(code)}`);
    return [...words, ''].join(' ');
  },
};

/** Such as `05-Jan-26 08:00`, in UTC. */
function formatSdrTime(time: number): string {
  const [, day, month, year, clock] = new Date(time).toUTCString().split(' ');
  return `${day}-${month}-${year.slice(2)} ${clock.slice(0, 5)}`;
}

function sumCharacterCodes(line: string): number {
  let sum = 0;
  for (let index = 0; index < line.length; index++) sum += line.charCodeAt(index);
  return sum;
}

export const SDR33_UPLOAD: UploadFormat = {
  invalidCharacters: /[^ -~]/g,
  formatPoint: ({ name, code, e, n, z }) =>
    [
      '08KI',
      name.padStart(UPLOAD_FIELD_WIDTH),
      ...[...[n, e, z].map(formatCoordinate), code].map((text) => text.padEnd(UPLOAD_FIELD_WIDTH)),
    ].join(''),
  wrapLines(lines, { jobName, lengthUnit, time }) {
    const records = [
      `00NMSDR33 V04-04.02     ${formatSdrTime(time)} 1${lengthUnit === 'm' ? 1 : 2}3111`,
      ...includeIf(lengthUnit === 'us-ft', '13DU3:US Feet:'),
      `10NM${jobName.padEnd(UPLOAD_FIELD_WIDTH)}121111`,
    ].concat(lines);
    const checksum = computeSum(records, sumCharacterCodes) % 0x10000;
    return ['\x02'].concat(records, `\x03${String(checksum).padStart(5, '0')}`);
  },
};

export const GTS7_UPLOAD: UploadFormat = {
  invalidCharacters: /[^ -~]|,/g,
  formatPoint: ({ name, code, e, n, z }) => [name, ...[e, n, z].map(formatCoordinate), code].join(),
};
