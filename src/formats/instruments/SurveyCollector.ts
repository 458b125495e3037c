import { dequal } from 'dequal/lite';

import { normalizeBearing } from '@/core/angles';
import { msg } from '@/core/message';
import { isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';
import {
  DEFAULT_SIGHT_CORRECTIONS,
  getFaceLeftDirection,
  isFaceRight,
} from '@/domain/fieldBook/reducePointing';
import {
  MAX_POINTING_COUNT,
  type PointingRole,
  type SightCorrections,
  type SightReadings,
} from '@/model/fieldBook';
import type { SpatialPoint } from '@/model/geometry';
import { MAX_POINT_CODE_LENGTH, MAX_POINT_NAME_LENGTH } from '@/model/point';
import { truncateText } from '@/quantities/formatText';

import { ImportError } from '../import/fileContents';
import { assertPointCount } from '../import/limits';
import {
  isSameCircleReading,
  type RawLevelLine,
  type RawOrientation,
  type RawPoint,
  type RawPointing,
  type RawSetup,
  type RawSurvey,
} from './rawSurvey';
import { RecordError, requireField } from './recordValues';

/** Metres. Several times the range of any total station. */
const MAX_SIGHT_LENGTH = 100_000;
/** Metres. Two distances to one prism agree within this. */
const MAX_REPEAT_DIFFERENCE = 0.02;
/** Leaves room for a suffix such as `_200000`. */
const MAX_NAME_LENGTH = MAX_POINT_NAME_LENGTH - 7;

function normalizeName(name = ''): string {
  return name.length > MAX_NAME_LENGTH ? truncateText(name.trim(), MAX_NAME_LENGTH) : name.trim();
}

export function normalizeRawCode(code = ''): string | null {
  return (
    (code.length > MAX_POINT_CODE_LENGTH
      ? truncateText(code, MAX_POINT_CODE_LENGTH)
      : code
    ).trim() || null
  );
}

/** Builds a `RawSurvey` from the records of any format, in file order. */
export class SurveyCollector implements RawSurvey {
  readonly points: RawPoint[] = [];
  readonly setups: RawSetup[] = [];
  readonly levelLines: RawLevelLine[] = [];
  /** Applies to the pointings that follow. */
  targetHeight = 0;
  pointingCount = 0;
  private readonly sightedNames = new Set<string>();
  private lastBacksight: RawPointing | null = null;

  /** The current setup. Records that precede the first station get an unrecorded one. */
  get setup(): RawSetup {
    return this.setups[this.setups.length - 1] ?? this.startSetup('', 'unrecorded');
  }

  get lastPointing(): RawPointing | undefined {
    return this.setups.at(-1)?.pointings.at(-1);
  }

  constructor(private readonly source: { lineNumber: number }) {}

  /** Call it before parsing the record's values, so that an invalid one leaves no shot on the previous station. */
  startSetup(stationName: string | undefined, cause: RawSetup['cause'] = 'station'): RawSetup {
    const { instrumentHeight = 0, corrections = DEFAULT_SIGHT_CORRECTIONS } =
      this.setups.at(-1) ?? {};
    return this.appendSetup({
      cause,
      stationName: normalizeName(stationName),
      stationCode: null,
      stationPosition: null,
      instrumentHeight,
      corrections,
      orientation: null,
    });
  }

  /** For a record that names its station. */
  ensureStation(stationName: string | undefined): void {
    const name = normalizeName(stationName);
    if (name && name !== this.setups.at(-1)?.stationName) this.startSetup(name, 'unrecorded');
  }

  setInstrumentHeight(instrumentHeight: number | null): void {
    if (instrumentHeight === null || instrumentHeight === this.setup.instrumentHeight) return;
    // In a file without station records, a new height is the only sign that the instrument moved.
    this.endUnrecordedSetup();
    this.continueSetup().instrumentHeight = instrumentHeight;
  }

  /** Starts another setup when the current one has pointings but no station. */
  endUnrecordedSetup(): void {
    const { cause, stationName, stationPosition, pointings } = this.setup;
    if (cause === 'unrecorded' && !stationName && !stationPosition && pointings.length > 0)
      this.startSetup('', 'unrecorded');
  }

  setTargetHeight(targetHeight: number | null): void {
    if (targetHeight !== null) this.targetHeight = targetHeight;
  }

  setCorrections(values: Partial<SightCorrections>): void {
    const corrections = { ...this.setup.corrections, ...values };
    if (Math.abs((corrections.scaleFactor ?? 1) - 1) > 0.1)
      throw new RecordError(msg('The scale factor is not between 0.9 and 1.1'));
    if (!dequal(corrections, this.setup.corrections))
      this.continueSetup().corrections = corrections;
  }

  setOrientation(orientation: RawOrientation): void {
    const setup = this.continueSetup();
    if (setup.cause === 'instrument') setup.cause = 'orientation';
    setup.orientation = { ...orientation, backsightName: normalizeName(orientation.backsightName) };
  }

  /** A distance of zero means angles alone. A target without a name is named after its line. */
  addPointing(
    role: PointingRole,
    targetName: string | undefined,
    code: string | undefined,
    readings: SightReadings,
  ): RawPointing {
    const { direction, zenith, distance } = readings;
    if (distance !== null && !(distance >= 0 && distance <= MAX_SIGHT_LENGTH))
      throw new RecordError(msg('The distance is negative or longer than 100 km'));
    if (zenith !== null && zenith < 0) throw new RecordError(msg('The zenith angle is negative'));
    if (++this.pointingCount > MAX_POINTING_COUNT)
      throw new ImportError(
        msg('The file has more than 200,000 pointings. Split it between projects'),
      );
    const { lineNumber } = this.source;
    const name = normalizeName(targetName);
    const pointing: RawPointing = {
      role,
      name: name || `L${lineNumber}`,
      code: normalizeRawCode(code),
      direction: normalizeBearing(direction),
      zenith,
      distance: distance || null,
      targetHeight: this.targetHeight,
      lineNumber,
      recordedPosition: null,
    };
    if (
      role === 'backsight' ||
      (role === 'shot' && name && name === this.setup.orientation?.backsightName)
    )
      this.classifyBacksight(pointing);
    this.setup.pointings.push(pointing);
    this.sightedNames.add(name);
    return pointing;
  }

  /** Coordinates that directly follow a shot of the same name are the instrument's result for it. */
  addPoint(
    pointName: string | undefined,
    code: string | undefined,
    position: SpatialPoint | null,
  ): void {
    const { e, n, z } = requireField(position);
    const name = normalizeName(pointName);
    const { lastPointing, setups, source } = this;
    if (
      lastPointing?.name === name &&
      lastPointing.distance &&
      !lastPointing.recordedPosition &&
      !isBacksight(lastPointing)
    ) {
      lastPointing.recordedPosition = position;
      return;
    }
    const isForLaterSetups =
      lastPointing &&
      (name === this.setup.stationName ||
        (this.sightedNames.has(name) && name !== this.lastBacksight?.name));
    const setupIndex = isForLaterSetups ? setups.length : Math.max(0, setups.length - 1);
    assertPointCount(
      this.points.push({
        name,
        code: normalizeRawCode(code),
        e,
        n,
        z,
        lineNumber: source.lineNumber,
        setupIndex,
      }),
    );
  }

  private appendSetup(values: Omit<RawSetup, 'pointings' | 'lineNumber'>): RawSetup {
    const setup = { ...values, pointings: [], lineNumber: this.source.lineNumber };
    this.setups.push(setup);
    this.sightedNames.clear();
    this.lastBacksight = null;
    return setup;
  }

  /** The setup to which a changed setting applies. Earlier pointings keep the old one. */
  private continueSetup(): RawSetup {
    const { setup } = this;
    return setup.pointings.length === 0
      ? setup
      : this.appendSetup({ ...setup, cause: 'instrument' });
  }

  /** Decides whether a sight to the backsight orients the setup, checks it, or starts a new setting of the circle. */
  private classifyBacksight(pointing: RawPointing): void {
    const { name, direction, distance } = pointing;
    const { lastBacksight, lastPointing } = this;
    const { orientation } = this.setup;
    const previous = lastBacksight?.name === name ? lastBacksight : null;
    const isOnCircle = isSameCircleReading(
      direction,
      previous?.direction ?? orientation?.circle ?? direction,
    );
    const isInSet =
      !lastPointing ||
      isBacksight(lastPointing) ||
      isFaceRight(lastPointing) ||
      isFaceRight(pointing);
    if (pointing.role === 'shot') {
      const isSameLength =
        distance &&
        previous?.distance &&
        Math.abs(distance - previous.distance) < MAX_REPEAT_DIFFERENCE;
      if (!isOnCircle && !isSameLength) return;
      pointing.role = isInSet || !isOnCircle ? 'backsight' : 'check';
      if (pointing.role === 'check') return;
    }
    const isNewTarget =
      !isInSet && name !== orientation?.backsightName && !this.sightedNames.has(name);
    if (!orientation || isNewTarget || (previous && !isOnCircle)) {
      const bearing = orientation?.backsightName === name ? orientation.bearing : null;
      this.setOrientation({ backsightName: name, bearing, circle: getFaceLeftDirection(pointing) });
    }
    this.lastBacksight = pointing;
  }
}
