import { dequal } from 'dequal/lite';

import { normalizeBearing } from '@/core/angles';
import { appendToGroup } from '@/core/lists';
import { t } from '@/core/message';
import { locateSight } from '@/domain/fieldBook/orientInstrument';
import { getSetupReduction, isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { getFaceLeftDirection, reducePointing } from '@/domain/fieldBook/reducePointing';
import { areCoincident } from '@/domain/geometry/coincidence';
import type { UnreadItem } from '@/formats/import/fileContents';
import { hasRecordedPositions, type RawSetup } from '@/formats/instruments/rawSurvey';
import { getPointingValues, type SetupRecords, type SightCorrections } from '@/model/fieldBook';
import { isPlotted, type PlottedPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { findNextName } from '@/model/pointNames';

import { BatchBuilder, type SetupInput } from '../../fieldBook/planSetupBatch';
import { isWithinRecordTolerance, PositionComparison } from './comparePositions';
import { ControlRegistry } from './ControlRegistry';
import {
  createCircleBacksight,
  findResectionPointings,
  type Orientation,
  type OrientationIssue,
  orientRawSetup,
} from './orientRawSetup';
import { getStationKey, type RawAnswers, type StationAnswer } from './rawAnswers';

/** Metres. Keeps the shots of unrelated assumed stations apart, and their coordinates positive. */
const ASSUMED_STATION = { e: 1000, n: 5000, z: 100, spacing: 1000 };

/** A setup whose station has no coordinates in the file or the project. */
export interface MissingStation {
  key: string;
  setup: RawSetup;
  /** The name that it gets. */
  name: string;
  answer: StationAnswer | undefined;
  hasPrevious: boolean;
}

type ResolvedStation = Orientation &
  Partial<Pick<SetupInput, 'stationName' | 'instrumentHeight' | 'corrections'>>;

/** Finds the station and orientation of each setup of a file in turn, and adds it to a batch. */
export class SetupResolver {
  readonly book: SetupRecords[] = [];
  readonly missingStations: MissingStation[] = [];
  /** The instrument's coordinates against the reduction. */
  readonly comparison = new PositionComparison();
  readonly control: ControlRegistry;
  readonly stationNamesByIssue = new Map<OrientationIssue | 'fromProject', string[]>();
  readonly unreadItems: UnreadItem[] = [];
  private readonly occupiedIds = new Set<string>();
  private previous: { setup: RawSetup; records: SetupRecords } | null = null;
  private lastGeneratedName = 'STN0';

  constructor(
    private readonly builder: BatchBuilder,
    private readonly projectPoints: PointList,
    private readonly answers: RawAnswers,
  ) {
    this.control = new ControlRegistry(
      builder,
      projectPoints,
      this.comparison,
      answers.controlAction,
    );
  }

  /** `storedSetups` already hold the other pointings of the file's setup. */
  addSetup(setup: RawSetup, storedSetups: readonly SetupRecords[]): void {
    for (const records of storedSetups) this.selectStoredPoints(setup, records);
    const stored = storedSetups.at(-1);
    if (setup.pointings.length === 0) {
      if (!stored && setup.cause === 'station' && setup.stationName)
        this.registerStation(setup, setup.stationName);
      return;
    }
    if (stored && this.extendSetup(setup, stored)) return;
    const resolvedStation = stored
      ? {
          ...this.continueSetup(setup, stored),
          instrumentHeight: stored.setup.instrumentHeight,
          corrections: stored.setup.corrections,
        }
      : this.resolveStation(setup);
    const { stationName, instrumentHeight } = setup;
    const input = {
      stationName,
      instrumentHeight,
      corrections: this.getCorrections(setup),
      ...resolvedStation,
    };
    const outcome = this.builder.addSetup(input);
    if (!outcome.ok) {
      const subject = t(
        'Setup {stationName} with {count, plural, one {# pointing} other {# pointings}}',
        { stationName, count: setup.pointings.length },
      );
      this.unreadItems.push({
        lineNumber: setup.lineNumber,
        subject,
        reason: outcome.errors[0].message,
      });
      this.previous = null;
      return;
    }
    if (resolvedStation.issue)
      appendToGroup(this.stationNamesByIssue, resolvedStation.issue, input.stationName);
    // The file's name still means the station after a shot repeats it, or the user gives the station another.
    this.selectPoint(stationName || input.stationName, outcome.value.setup.stationPointId);
    this.book.push(outcome.value);
    this.previous = { setup, records: outcome.value };
    this.comparePointings(setup, outcome.value);
  }

  /** False when `storedRecords` cannot be reduced, as after the deletion of its backsight point. */
  private extendSetup(setup: RawSetup, storedRecords: SetupRecords): boolean {
    const outcome = this.builder.extendSetup(storedRecords, setup.pointings);
    if (!outcome.ok) return false;
    const records = outcome.value;
    this.selectPoint(setup.stationName || records.setup.stationName, records.setup.stationPointId);
    this.book.push({ ...records, pointings: records.pointings.slice(-setup.pointings.length) });
    this.previous = { setup, records };
    this.comparePointings(setup, records);
    return true;
  }

  private readonly findPoint = (name: string): PlottedPoint | undefined =>
    this.builder.findPoint(name);

  /** Makes `name` mean the point `pointId` again, after other points of that name. */
  private selectPoint(name: string, pointId: string): PlottedPoint | undefined {
    const point = this.builder.newPoints.get(pointId) ?? this.projectPoints.findById(pointId);
    if (!point || !isPlotted(point)) return undefined;
    this.builder.selectPoint(name, point);
    return point;
  }

  private selectStoredPoints(setup: RawSetup, records: SetupRecords): void {
    if (setup.stationName) this.selectPoint(setup.stationName, records.setup.stationPointId);
    for (const { name, original, pointId } of records.pointings)
      this.selectPoint(original?.name ?? name, pointId);
    this.occupiedIds.add(records.setup.stationPointId);
    this.previous = { setup, records };
  }

  private getCorrections(setup: RawSetup): SightCorrections {
    const instrumentFactor =
      setup.corrections.scaleFactor ?? (hasRecordedPositions(setup) ? 1 : null);
    const usesGridScale = this.answers.usesGridScale ?? instrumentFactor === null;
    return { ...setup.corrections, scaleFactor: usesGridScale ? null : (instrumentFactor ?? 1) };
  }

  private registerStation(
    { stationPosition, stationCode: code, lineNumber }: RawSetup,
    name: string,
  ): PlottedPoint | null {
    return (
      stationPosition && this.control.registerPoint({ ...stationPosition, name, code, lineNumber })
    );
  }

  /** On the station and orientation of `records`. */
  private continueSetup(setup: RawSetup, records: SetupRecords): ResolvedStation {
    const { stationName, stationPointId, method } = records.setup;
    const reduction = getSetupReduction(records);
    const { backsights = [], zeroBearing: bearing = 0 } = reduction.ok ? reduction.value : {};
    const station = this.selectPoint(stationName, stationPointId);
    const knownBacksights = (method === 'circle' ? [] : backsights).flatMap(
      ({ direction, pointings: [{ name, pointId }] }) => {
        const point = name === stationName ? undefined : this.selectPoint(name, pointId);
        return point && station && !areCoincident(point, station)
          ? createCircleBacksight(name, direction)
          : [];
      },
    );
    const unsightedBacksights = knownBacksights.filter(
      ({ name }) =>
        !setup.pointings.some((pointing) => isBacksight(pointing) && pointing.name === name),
    );
    return {
      stationName,
      method: knownBacksights.length > 0 ? 'backsights' : 'circle',
      bearing,
      pointings: [...unsightedBacksights, ...setup.pointings],
    };
  }

  private orientOnStation(
    setup: RawSetup,
    stationName: string,
    station: PlottedPoint,
    isStated = this.control.statedIds.has(station.id),
  ): ResolvedStation {
    const { occupiedIds, findPoint } = this;
    const { isOrientedByReading = false } = this.answers;
    occupiedIds.add(station.id);
    return {
      ...orientRawSetup(setup, { station, isStated, isOrientedByReading, occupiedIds, findPoint }),
      stationName,
    };
  }

  private resolveStation(setup: RawSetup): ResolvedStation {
    const { previous } = this;
    if (previous && setup.cause === 'instrument')
      return this.continueSetup(setup, previous.records);
    if (previous && setup.cause === 'orientation') {
      const { stationName, stationPointId } = previous.records.setup;
      const station = this.selectPoint(stationName, stationPointId);
      if (station) return this.orientOnStation(setup, stationName, station);
    }
    const name =
      setup.stationName ||
      (this.lastGeneratedName = findNextName(
        this.lastGeneratedName,
        (candidate) => !!this.findPoint(candidate),
      ));
    const linkedStation = this.hasStaleCoordinates(setup) ? this.resolveByName(setup, name) : null;
    if (linkedStation?.method === 'backsights' || linkedStation?.method === 'freeStation')
      return linkedStation;
    const station = this.registerStation(setup, name);
    if (station) return this.orientOnStation(setup, name, station);
    return this.resolveByName(setup, name) ?? this.resolveByAnswer(setup, name);
  }

  /** An instrument that is given a new station name alone keeps the coordinates of the previous station. */
  private hasStaleCoordinates(setup: RawSetup): boolean {
    const previous = this.previous?.setup;
    return (
      setup.stationPosition !== null &&
      previous?.stationName !== setup.stationName &&
      dequal(previous?.stationPosition, setup.stationPosition) &&
      !hasRecordedPositions(setup)
    );
  }

  private resolveByName(setup: RawSetup, stationName: string): ResolvedStation | null {
    const station = this.findPoint(stationName);
    if (!station) {
      const pointings = findResectionPointings(setup, this.findPoint);
      return pointings && { method: 'freeStation', stationName, pointings };
    }
    const isStated = this.control.statedIds.has(station.id);
    if (!isStated && this.projectPoints.findById(station.id))
      appendToGroup(this.stationNamesByIssue, 'fromProject', stationName);
    return this.orientOnStation(
      setup,
      stationName,
      station,
      isStated && setup.orientation !== null,
    );
  }

  private resolveByAnswer(setup: RawSetup, name: string): ResolvedStation {
    const { previous, missingStations } = this;
    const key = getStationKey(setup);
    const answer = this.answers.stations?.[key];
    const { e, n, z, spacing } = ASSUMED_STATION;
    const assumedPosition = { e: e + spacing * missingStations.length, n, z };
    missingStations.push({ key, setup, name, answer, hasPrevious: previous !== null });
    if (answer === 'previous' && previous) return this.continueSetup(setup, previous.records);
    if (typeof answer !== 'object') {
      const resolvedStation = this.orientOnStation(
        setup,
        name,
        this.builder.addKnownPoint(name, assumedPosition, { code: setup.stationCode }),
      );
      return resolvedStation.issue === 'unoriented'
        ? { ...resolvedStation, issue: undefined }
        : resolvedStation;
    }
    const { position, instrumentHeight, bearing } = answer;
    const namesake = this.findPoint(answer.name);
    const station =
      namesake && isWithinRecordTolerance(namesake, position)
        ? namesake
        : this.builder.addKnownPoint(answer.name, position);
    const resolvedStation = {
      ...this.orientOnStation(setup, answer.name, station, false),
      instrumentHeight,
    };
    if (bearing === null) return resolvedStation;
    const zeroBearing = normalizeBearing(bearing - getFaceLeftDirection(setup.pointings[0]));
    return {
      ...resolvedStation,
      method: 'circle',
      bearing: zeroBearing,
      pointings: setup.pointings,
      issue: undefined,
    };
  }

  /** Also keeps the recorded direction of a backsight that was turned onto the circle of its station record. */
  private comparePointings({ pointings }: RawSetup, records: SetupRecords): void {
    const reduction = getSetupReduction(records);
    const { setup } = records;
    const isAnswered = this.missingStations.at(-1)?.setup.pointings === pointings;
    const frame = reduction.ok && !isAnswered ? reduction.value : null;
    const addedCount = records.pointings.length - pointings.length;
    pointings.forEach((recorded, index) => {
      const pointing = records.pointings[addedCount + index];
      if (pointing.direction !== recorded.direction)
        pointing.original = getPointingValues(recorded);
      const position =
        frame && recorded.recordedPosition && locateSight(frame, reducePointing(pointing, setup));
      if (position && recorded.recordedPosition)
        this.comparison.addPair(recorded, recorded.recordedPosition, position);
    });
  }
}
