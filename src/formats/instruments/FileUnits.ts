import type { SpatialPoint } from '@/model/geometry';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import { type InstrumentOptions, type InstrumentQuestion } from './rawSurvey';
import { type AngleUnit, createPosition, parseAngleField, parseNumberField } from './recordValues';

/** The units in force in an instrument file. Using one that the file has not stated adds a question. */
export class FileUnits {
  /** `feet` does not say which foot. */
  length: LengthUnit | 'feet' | undefined;
  angle: AngleUnit | undefined;
  /** That of the last length that was read. */
  usedLengthUnit: LengthUnit = 'm';

  constructor(
    private readonly options: InstrumentOptions,
    private readonly questions: Set<InstrumentQuestion>,
  ) {}

  getMetresPerUnit(): number {
    const { length, options } = this;
    if (length === undefined) {
      this.questions.add('lengthUnit');
      this.usedLengthUnit = options.lengthUnit ?? 'm';
    } else if (length === 'feet') {
      this.questions.add('footUnit');
      this.usedLengthUnit = options.footUnit ?? 'ft';
    } else {
      this.usedLengthUnit = length;
    }
    return METRES_PER_UNIT[this.usedLengthUnit];
  }

  /** Metres; null for a missing or blank field. */
  parseLength(text: string | undefined): number | null {
    const value = parseNumberField(text);
    return value === null ? null : value * this.getMetresPerUnit();
  }

  /** Degrees; null for a missing or blank field. */
  parseAngle(text: string | undefined): number | null {
    if (!text) return null;
    if (!this.angle) this.questions.add('angleUnit');
    // Gon accepts the widest range, so no record is rejected while the question is open.
    return parseAngleField(text, this.angle ?? this.options.angleUnit ?? 'gon');
  }

  /** Null when both plan coordinates are blank. */
  parsePosition(easting?: string, northing?: string, height?: string): SpatialPoint | null {
    return createPosition(
      this.parseLength(easting),
      this.parseLength(northing),
      this.parseLength(height),
    );
  }
}
