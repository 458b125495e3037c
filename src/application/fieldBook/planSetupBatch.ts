import { RADIANS_PER_DEGREE } from '@/core/angles';
import type { Job, JobOptions } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { createCheckpoint } from '@/core/progress';
import { visitInSlices } from '@/core/slices';
import { computeSum } from '@/core/statistics';
import { type InstrumentFrame, locateSight } from '@/domain/fieldBook/orientInstrument';
import {
  computeInstrumentFrame,
  getSetupReduction,
  isBacksight,
  isShotOrForesight,
} from '@/domain/fieldBook/reduceInstrumentSetup';
import {
  DEFAULT_SIGHT_CORRECTIONS,
  type ObservedSight,
  reducePointing,
} from '@/domain/fieldBook/reducePointing';
import { redirectPointCode } from '@/domain/fieldCodes/composeCode';
import { computeDistance } from '@/domain/geometry/plane';
import { computeTurnOnEitherFace } from '@/domain/traverse/reduction';
import type { ChangeSet } from '@/model/changeSet';
import type { CodeLibrary } from '@/model/codeLibrary';
import {
  getPointingValues,
  type InstrumentSetup,
  MAX_POINTING_COUNT,
  type Pointing,
  type PointingRole,
  type SetupRecords,
} from '@/model/fieldBook';
import type { SpatialPoint } from '@/model/geometry';
import { createId } from '@/model/id';
import { createPoint, isPlotted, type PlottedPoint, type SurveyPoint } from '@/model/point';
import { createNameReserver, getNameKey } from '@/model/pointNames';
import type { OutputPoint } from '@/model/report';

import { type ProjectInputs, readProjectInputs } from '../dependencies/projectInputs';
import type { ProjectReader } from '../projectReader';
import { computeMovement } from '../review/describeChanges';
import {
  type ControlSource,
  createBookedPoint,
  listSetupControlIds,
  readControl,
  refreshSetup,
} from './usedControl';

export interface PointingInput extends ObservedSight, Pick<Pointing, 'role' | 'name' | 'code'> {
  /** For a backsight or check whose point may not exist yet. */
  knownPosition?: SpatialPoint;
}

export interface SetupInput
  extends
    Pick<InstrumentSetup, 'method' | 'stationName' | 'instrumentHeight'>,
    Partial<Pick<InstrumentSetup, 'bearing' | 'corrections'>> {
  /** For a station whose point may not exist yet. */
  stationPosition?: SpatialPoint;
  pointings: readonly PointingInput[];
}

export interface SetupBatch {
  changes: ChangeSet;
  /** One for each input, with one pointing for each of its inputs. */
  book: SetupRecords[];
}

/** Metres. One name at two positions that are further apart is two marks. */
export const SAME_MARK_DISTANCE = 0.25;
/** The faces of an instrument that is out of adjustment differ by up to this fraction of the sight. */
const SAME_MARK_RATIO = 0.001;

export const POINTING_LIMIT_FAILURE = createFailure(
  'limit',
  [],
  msg('A project holds at most 200,000 total-station pointings. Start another project.'),
);

export function isSameMark(
  first: SpatialPoint,
  second: SpatialPoint,
  sightLength: number,
): boolean {
  return (
    computeMovement(first, second) <= Math.max(SAME_MARK_DISTANCE, sightLength * SAME_MARK_RATIO)
  );
}

/** Turns names into links, one setup after another, so that each can stand on the points before it. */
export class BatchBuilder {
  readonly newPoints = new Map<string, SurveyPoint>();
  /** By booked name, which a point lacks when it was given a suffix. The latest use of a name wins. */
  private readonly pointsByName = new Map<string, SurveyPoint>();
  /** The name of the point that each booked name meant first, by `getNameKey`. */
  private readonly firstNames = new Map<string, string>();
  private readonly extendedIds = new Set<string>();
  private readonly reserveName: (name: string) => string;
  private readonly source: ControlSource;

  constructor(
    private readonly projectId: string,
    private readonly inputs: ProjectInputs,
    private readonly createdAt: number,
  ) {
    const { points, context } = inputs;
    this.reserveName = createNameReserver((name) => points.findByName(name) !== undefined);
    this.source = {
      context,
      points: { findById: (id) => this.newPoints.get(id) ?? points.findById(id) },
    };
  }

  addSetup(input: SetupInput): Outcome<SetupRecords> {
    const {
      method,
      stationName,
      instrumentHeight,
      bearing = 0,
      corrections = DEFAULT_SIGHT_CORRECTIONS,
    } = input;
    const stationPointId =
      method === 'freeStation'
        ? createId()
        : this.resolveKnownId(stationName, input.stationPosition);
    if (!stationPointId)
      return createFailure(
        'noStation',
        ['station'],
        msg('Station {stationName} has no coordinates.', { stationName }),
      );
    const { createdAt } = this;
    const values = {
      id: createId(),
      method,
      bearing,
      stationPointId,
      stationName,
      instrumentHeight,
      corrections,
      createdAt,
    };
    const unreadSetup = { ...values, control: [], combinedFactor: null };
    const backsights = this.resolveBacksights(input, unreadSetup);
    const pointings = [...backsights.values()];
    const controlIds = listSetupControlIds({ setup: unreadSetup, pointings }, this.source.points);
    const setup = { ...values, ...readControl(controlIds, this.source) };
    const frame = computeInstrumentFrame({ setup, pointings });
    if (!frame.ok) {
      const isUnfinished =
        frame.errors[0].code === 'tooFewBacksights' && backsights.size === input.pointings.length;
      return isUnfinished ? createSuccess({ setup, pointings }) : frame;
    }
    const resolveTarget = this.createTargetResolver(setup, frame.value, pointings);
    const records = {
      setup,
      pointings: input.pointings.map(
        (pointing, index) => backsights.get(index) ?? resolveTarget(pointing),
      ),
    };
    const reduction = getSetupReduction(records);
    if (!reduction.ok) return reduction;
    this.addOutputs(setup.id, reduction.value.outputs);
    return createSuccess(records);
  }

  /**
   * Returns a stored setup, on current control, with `inputs` after its pointings. A further pointing
   * to its backsight or to one of its points is a check, so that no existing point moves.
   */
  extendSetup(
    storedRecords: SetupRecords,
    inputs: readonly PointingInput[],
  ): Outcome<SetupRecords> {
    const outcome = refreshSetup(storedRecords, this.source);
    if (!outcome.ok) return outcome;
    const frame = computeInstrumentFrame(outcome.value);
    if (!frame.ok) return frame;
    const { setup, pointings } = outcome.value;
    const newPointings = inputs.map(this.createTargetResolver(setup, frame.value, []));
    const records = { setup, pointings: pointings.concat(newPointings) };
    const reduction = getSetupReduction(records);
    if (!reduction.ok) return reduction;
    const newIds = new Set(newPointings.filter(isShotOrForesight).map(({ pointId }) => pointId));
    this.addOutputs(
      setup.id,
      reduction.value.outputs.filter(({ key }) => newIds.has(key)),
    );
    this.extendedIds.add(setup.id);
    return createSuccess(records);
  }

  /** Stores the pointings of `book`, those of its setups that are new, and all new points. */
  getChanges(book: readonly SetupRecords[]): ChangeSet {
    const records = {
      setups: { put: book.map(({ setup }) => setup).filter(({ id }) => !this.extendedIds.has(id)) },
      pointings: { put: book.flatMap(({ pointings }) => pointings) },
    };
    return { points: { put: [...this.newPoints.values()] }, records };
  }

  /** Makes `bookedName` mean `point` in the setups that follow. */
  selectPoint(bookedName: string, point: SurveyPoint): void {
    const key = getNameKey(bookedName);
    this.pointsByName.set(key, point);
    if (!this.firstNames.has(key)) this.firstNames.set(key, point.name);
  }

  /** Redirects the codes of the new points that join or recall a point which is stored under another name. */
  *redirectCodes(library: CodeLibrary): Job<void> {
    const newNames = new Map<string, string>();
    yield* visitInSlices([...this.firstNames], ([key, name]) => {
      if (getNameKey(name) !== key) newNames.set(key, name);
    });
    if (newNames.size === 0) return;
    yield* visitInSlices([...this.newPoints.values()], (point) => {
      this.newPoints.set(point.id, redirectPointCode(library, point, newNames));
    });
  }

  private addOutputs(setupId: string, outputs: readonly OutputPoint[]): void {
    for (const output of outputs) {
      const name = this.reserveName(output.name);
      this.addPoint(
        output.name,
        createBookedPoint(this.projectId, setupId, output, name, this.createdAt),
      );
    }
  }

  private addPoint(bookedName: string, point: SurveyPoint): void {
    this.newPoints.set(point.id, point);
    this.selectPoint(bookedName, point);
  }

  findPoint(name: string): PlottedPoint | undefined {
    const point = this.pointsByName.get(getNameKey(name)) ?? this.inputs.points.findByName(name);
    return point && isPlotted(point) ? point : undefined;
  }

  /** Adds a point at `position` unless the point called `name` is there in plan. */
  private resolveKnownId(name: string, position?: SpatialPoint): string | undefined {
    const point = this.findPoint(name);
    if (!position || (point && computeDistance(point, position) <= SAME_MARK_DISTANCE))
      return point?.id;
    return this.addKnownPoint(name, position).id;
  }

  addKnownPoint(
    name: string,
    { e, n, z }: SpatialPoint,
    values?: Partial<Pick<SurveyPoint, 'code' | 'source'>>,
  ): PlottedPoint {
    const { projectId, createdAt } = this;
    const point = {
      ...createPoint({
        projectId,
        name: this.reserveName(name),
        e,
        n,
        z,
        source: 'typed',
        createdAt,
        ...values,
      }),
      e,
      n,
    };
    this.addPoint(name, point);
    return point;
  }

  private createPointing(
    input: PointingInput,
    setupId: string,
    role: PointingRole,
    pointId?: string,
  ): Pointing {
    const id = createId();
    const pointing: Pointing = {
      id,
      setupId,
      pointId: pointId ?? id,
      role,
      createdAt: this.createdAt,
      ...getPointingValues(input),
    };
    if (input.prismConstant !== undefined) pointing.prismConstant = input.prismConstant;
    if (input.hasStatedUnit) pointing.hasStatedUnit = true;
    return pointing;
  }

  /** By index in `input.pointings`. It omits a backsight that needs coordinates and has none. */
  private resolveBacksights(input: SetupInput, setup: InstrumentSetup): Map<number, Pointing> {
    const backsights = new Map<number, Pointing>();
    const idsByName = new Map<string, string>();
    input.pointings.forEach((pointing, index) => {
      if (!isBacksight(pointing)) return;
      const key = getNameKey(pointing.name);
      const pointId =
        idsByName.get(key) ??
        this.resolveKnownId(pointing.name, pointing.knownPosition) ??
        (setup.method === 'bearing' ? createId() : null);
      if (!pointId) return;
      idsByName.set(key, pointId);
      backsights.set(index, this.createPointing(pointing, setup.id, 'backsight', pointId));
    });
    return backsights;
  }

  private createTargetResolver(
    setup: InstrumentSetup,
    frame: InstrumentFrame,
    backsights: readonly Pointing[],
  ): (input: PointingInput) => Pointing {
    const targetsByName = new Map<string, { pointing: Pointing; position: SpatialPoint | null }>();
    for (const pointing of backsights.filter(
      ({ pointId }) => !this.source.points.findById(pointId),
    ))
      targetsByName.set(getNameKey(pointing.name), {
        pointing,
        position: locateSight(frame, reducePointing(pointing, setup)),
      });

    return (input) => {
      const key = getNameKey(input.name);
      const sight = reducePointing(input, setup);
      const position = locateSight(frame, sight);
      const sightLength = sight.horizontalDistance ?? 0;
      const role = input.role === 'foresight' ? 'foresight' : 'shot';
      const target = targetsByName.get(key);
      if (target) {
        const turn = computeTurnOnEitherFace(target.pointing.direction, sight.direction);
        const isRepeat =
          position && target.position
            ? isSameMark(position, target.position, sightLength)
            : Math.abs(turn) * RADIANS_PER_DEGREE <= SAME_MARK_RATIO;
        const isCheck = input.role === 'check' || (isRepeat && isBacksight(target.pointing));
        if (isRepeat || isCheck)
          return this.createPointing(
            input,
            setup.id,
            isCheck ? 'check' : role,
            target.pointing.pointId,
          );
      }
      if (input.role === 'check') this.resolveKnownId(input.name, input.knownPosition);
      const point = this.findPoint(input.name);
      const isKnown =
        point &&
        point.id !== setup.stationPointId &&
        (input.role !== 'shot' ||
          !position ||
          isSameMark({ ...position, z: null }, point, sightLength));
      if (isKnown) return this.createPointing(input, setup.id, 'check', point.id);
      const pointing = this.createPointing(input, setup.id, role);
      targetsByName.set(key, { pointing, position });
      return pointing;
    };
  }
}

/**
 * Adds setups with their pointings and points, and changes no existing point. Shots of one setup
 * with one name and position are a set. A foresight to an existing name, or a shot that falls on the
 * point of its name, becomes a check. Any other repeated name gets a suffix. A backsight or check
 * without coordinates becomes a shot. An error's path starts with the index of its setup.
 */
export async function planSetupBatch(
  reader: ProjectReader,
  projectId: string,
  setups: readonly SetupInput[],
  options?: JobOptions,
): Promise<Outcome<SetupBatch>> {
  const storedCount = (await reader.listRecords(projectId, 'pointings')).length;
  if (storedCount + computeSum(setups, ({ pointings }) => pointings.length) > MAX_POINTING_COUNT)
    return POINTING_LIMIT_FAILURE;
  const builder = new BatchBuilder(
    projectId,
    await readProjectInputs(reader, projectId),
    Date.now(),
  );
  const passCheckpoint = createCheckpoint(options);
  const book: SetupRecords[] = [];
  for (const [index, input] of setups.entries()) {
    await passCheckpoint(index / setups.length);
    const outcome = builder.addSetup(input);
    if (!outcome.ok)
      return {
        ok: false,
        errors: outcome.errors.map((error) => ({ ...error, path: [index, ...error.path] })),
      };
    book.push(outcome.value);
  }
  return createSuccess({ book, changes: builder.getChanges(book) });
}
