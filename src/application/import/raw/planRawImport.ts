import { type Job, type JobOptions, runJob, scaleProgress } from '@/core/job';
import { appendToGroup } from '@/core/lists';
import type { RichText } from '@/core/message';
import { requireValue, type Warning } from '@/core/outcome';
import { scaleJobOptions } from '@/core/progress';
import { mapInSlices } from '@/core/slices';
import { computeSum } from '@/core/statistics';
import { scalePointCode } from '@/domain/fieldCodes/scaleCode';
import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import { ImportError, type UnreadItem } from '@/formats/import/fileContents';
import { type RawPoint, type RawSetup, type RawSurvey } from '@/formats/instruments/rawSurvey';
import type { Calculation } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import type { CodeLibrary } from '@/model/codeLibrary';
import { MAX_POINTING_COUNT, type SetupRecords } from '@/model/fieldBook';
import { isPlotted, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { applyLengthUnit, type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import { readCodeLibrary } from '../../codes/readCodedDrawing';
import { readProjectInputs } from '../../dependencies/projectInputs';
import { BatchBuilder, POINTING_LIMIT_FAILURE } from '../../fieldBook/planSetupBatch';
import { readFieldBook } from '../../fieldBook/readFieldBook';
import type { ProjectReader } from '../../projectReader';
import { readProject } from '../../readRecords';
import { checkPositions, findProjectBounds } from '../checkPositions';
import type { ImportRequest } from '../planImport';
import { PositionComparison } from './comparePositions';
import { listRawNotes, listRawWarnings } from './describeRawImport';
import { fillPlaceholderHeights } from './fillPlaceholderHeights';
import { createSetupMatcher, listStoredNames, type SetupMatch } from './matchImportedSetups';
import { planLevelBooks } from './planLevelBooks';
import { recoverSetups } from './recoverSetups';
import { type MissingStation, SetupResolver } from './SetupResolver';

/** Everything that the import of an instrument's measurements would do. */
export interface RawImportPlan {
  /** The new pointings, by setup. The setup of a job that has grown can be a stored one. */
  book: SetupRecords[];
  points: SurveyPoint[];
  levelBooks: Calculation[];
  missingStations: MissingStation[];
  /** The setups that only the instrument's coordinates show, whether or not they are added. */
  recoverableSetups: RawSetup[];
  /** The instrument's coordinates against the reduction. */
  comparison: PositionComparison;
  /** The file's coordinates against the project's points of the same name. */
  conflicts: PositionComparison;
  warnings: Warning[];
  notes: RichText[];
  unreadItems: UnreadItem[];
  /** The file's unit, when a project without points is in another. */
  suggestedUnit: LengthUnit | null;
  /** The one write that applies the plan. It changes no existing record. */
  changes: ChangeSet;
}

/** The distances in codes are in the file's unit. */
function scaleSurveyCodes(survey: RawSurvey, library: CodeLibrary, factor: number): RawSurvey {
  if (factor === 1) return survey;
  const scaleCode = <Item extends { code: string | null }>(item: Item): Item =>
    scalePointCode(library, item, factor);
  const setups = survey.setups.map((setup) => ({
    ...setup,
    pointings: setup.pointings.map(scaleCode),
  }));
  return { ...survey, setups, points: survey.points.map(scaleCode) };
}

/** Adds the points and setups in file order. Returns the number of pointings that the project already has. */
function* resolveSurvey(
  { points, setups }: RawSurvey,
  resolver: SetupResolver,
  matchSetup: (setup: RawSetup) => SetupMatch,
  projectPoints: PointList,
): Job<number> {
  const pointsBySetup = new Map<number, RawPoint[]>();
  for (const point of points)
    appendToGroup(pointsBySetup, point.setupIndex, {
      ...point,
      name: point.name || `L${point.lineNumber}`,
    });
  const matches = yield* scaleProgress(mapInSlices(setups, matchSetup), 0, 0.1);
  const lastImportedIndex = matches.findLastIndex(({ storedSetups }) => storedSetups.length > 0);
  const hasNewPointings = matches.some(({ newPointings }) => newPointings.length > 0);
  const storedNames = listStoredNames(matches, projectPoints);
  // The points that came with imported setups may have been adjusted, corrected or renamed since.
  const isImported = (name: string, setupIndex: number): boolean =>
    lastImportedIndex >= 0 &&
    (setupIndex <= lastImportedIndex || !hasNewPointings) &&
    (storedNames.has(name) || projectPoints.findByName(name) !== undefined);
  for (let index = 0; index <= setups.length; index++) {
    const progress = 0.1 + (0.9 * index) / (setups.length + 1);
    const statedPoints = (pointsBySetup.get(index) ?? []).filter(
      ({ name }) => !isImported(name, index),
    );
    yield* scaleProgress(
      mapInSlices(statedPoints, (point) => resolver.control.registerPoint(point)),
      progress,
      progress,
    );
    yield progress;
    const setup = setups[index];
    if (setup && (setup.pointings.length > 0 || !isImported(setup.stationName, index)))
      resolver.addSetup(
        { ...setup, pointings: matches[index].newPointings },
        matches[index].storedSetups,
      );
  }
  return computeSum(
    setups,
    ({ pointings }, index) => pointings.length - matches[index].newPointings.length,
  );
}

/** Computes the changes without writing them. The file's coordinates are taken to be on the project's grid. */
export async function planRawImport(
  reader: ProjectReader,
  { projectId, contents, answers, time }: Omit<ImportRequest, 'fileName'>,
  options: JobOptions = {},
): Promise<RawImportPlan> {
  const { units, georeference } = await readProject(reader, projectId);
  const inputs = await readProjectInputs(reader, projectId);
  const storedBook = await readFieldBook(reader, projectId);
  const fileUnit = findLengthUnit(contents.metresPerUnit ?? 1) ?? 'm';
  const suggestedUnit =
    inputs.points.all.length === 0 && fileUnit !== units.lengthUnit ? fileUnit : null;
  const lengthUnit = (answers.shouldApplyUnit && suggestedUnit) || units.lengthUnit;
  const codeFactor = METRES_PER_UNIT[fileUnit] / METRES_PER_UNIT[lengthUnit];
  const library = await readCodeLibrary(reader, projectId);
  const { survey, filledNames } = fillPlaceholderHeights(
    scaleSurveyCodes(requireValue(contents.survey, 'contents.survey'), library, codeFactor),
  );
  const runRecovery = (): Promise<RawSurvey> =>
    runJob(recoverSetups(survey), { signal: options.signal });
  const usedSurvey = answers.shouldRecoverSetups ? await runRecovery() : survey;

  const builder = new BatchBuilder(projectId, inputs, time);
  const resolver = new SetupResolver(builder, inputs.points, answers);
  const matchSetup = createSetupMatcher(storedBook);
  const importedPointingCount = await runJob(
    resolveSurvey(usedSurvey, resolver, matchSetup, inputs.points),
    scaleJobOptions(options, 0, 0.95),
  );
  await runJob(builder.redirectCodes(library), { signal: options.signal });
  const { missingStations, comparison, control } = resolver;
  const hasStatedUnit = !contents.instrumentQuestions?.includes('lengthUnit');
  const book = hasStatedUnit
    ? resolver.book.map(({ setup, pointings }): SetupRecords => ({
        setup: { ...setup, hasStatedUnit },
        // A stored setup has the time of its own import, which `readStatedUnitMatcher` compares.
        pointings:
          setup.createdAt === time
            ? pointings
            : pointings.map((pointing) => ({ ...pointing, hasStatedUnit })),
      }))
    : resolver.book;
  if (
    computeSum([...storedBook, ...book], ({ pointings }) => pointings.length) > MAX_POINTING_COUNT
  )
    throw new ImportError(POINTING_LIMIT_FAILURE.errors[0].message);

  const canLackSetups =
    usedSurvey === survey && (missingStations.length > 0 || comparison.differences.length > 0);
  const recoveredSurvey = canLackSetups ? await runRecovery() : usedSurvey;
  const { newPoints } = builder;
  const points = [...newPoints.values()];
  const { grid } = inputs;
  const isProvisional = missingStations.some(({ answer }) => !answer);
  const positionWarnings = await runJob(
    checkPositions(
      isProvisional ? [] : points.filter(isPlotted),
      findProjectBounds(inputs.points.all, georeference, grid),
      { georeference, grid },
    ),
    scaleJobOptions(options, 0.95, 1),
  );
  const format = {
    angleFormat: units.angleFormat,
    lengthUnit: fileUnit,
    decimalSeparator: '.',
  } as const;
  const levels = await planLevelBooks(reader, survey.levelLines, {
    projectId,
    time,
    format,
    hasStatedUnit,
  });
  return {
    book,
    points,
    levelBooks: levels.calculations,
    missingStations,
    recoverableSetups: recoveredSurvey.setups.filter(
      (setup) => setup.cause === 'recovered' && matchSetup(setup).newPointings.length > 0,
    ),
    comparison,
    conflicts: control.conflicts,
    warnings: [...listRawWarnings(resolver), ...positionWarnings, ...levels.warnings],
    notes: [
      ...listRawNotes(resolver, {
        newPoints,
        filledNames,
        importedPointingCount,
        importedRunCount: levels.importedCount,
      }),
      ...contents.notes,
    ],
    unreadItems: [...contents.unreadItems, ...resolver.unreadItems, ...levels.unreadItems].sort(
      (first, second) => (first.lineNumber ?? 0) - (second.lineNumber ?? 0),
    ),
    suggestedUnit,
    changes: {
      ...builder.getChanges(book),
      calculations: { put: levels.calculations },
      ...(lengthUnit !== units.lengthUnit && {
        project: { units: applyLengthUnit(units, lengthUnit) },
      }),
    },
  };
}
