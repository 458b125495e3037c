import { requireValue } from '@/core/outcome';
import type { CodeLibrary } from '@/model/codeLibrary';

import { formatCodeNumber, parseCodeNumber, replaceWords } from './codeText';
import { parseCode } from './parseCode';

/** Multiplies each distance in `text` by `factor`, for a change of the project's unit. */
export function scaleCodeDistances(library: CodeLibrary, text: string, factor: number): string {
  const { distanceOffsets } = parseCode(library, text);
  if (distanceOffsets.size === 0) return text;
  return replaceWords(text, (word, index) => {
    const offset = distanceOffsets.get(index);
    if (offset === undefined) return word;
    const distance = requireValue(parseCodeNumber(word.slice(offset)), 'distance');
    return word.slice(0, offset) + formatCodeNumber(distance * factor);
  });
}

/** The two feet differ by less, which is 0.2 mm in 100 m. */
const MIN_SCALE_CHANGE = 1e-5;

/** Returns `point` itself when `scaleCodeDistances` leaves its code unchanged. */
export function scalePointCode<Point extends { code: string | null }>(
  library: CodeLibrary,
  point: Point,
  factor: number,
): Point {
  if (!point.code || Math.abs(factor - 1) < MIN_SCALE_CHANGE) return point;
  const code = scaleCodeDistances(library, point.code, factor);
  return code === point.code ? point : { ...point, code };
}
