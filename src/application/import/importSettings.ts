import { isSameSystem } from '@/domain/geodesy/change/editGeoreference';
import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import type { FileContents } from '@/formats/import/fileContents';
import type { ReadOptions } from '@/formats/import/formatReader';
import type { CoordinateSystem } from '@/model/georeference';
import type { HeightReference } from '@/model/observation';
import type { Project } from '@/model/project';
import { METRES_PER_UNIT } from '@/quantities/units';

import type { RawAnswers } from './raw/rawAnswers';
import type { DuplicateAction } from './resolveNames';

/** What the user has chosen. Each replaces what the file declares or the app assumes. */
export interface ImportAnswers extends RawAnswers {
  readOptions: ReadOptions;
  isGeographic?: boolean;
  /** Automatic UTM means that the user does not know. */
  system?: CoordinateSystem;
  metresPerUnit?: number;
  heightReference?: HeightReference;
  /** For another observation of the mark that has the name. */
  sameMarkAction?: DuplicateAction;
  /** For a different point with a name that is in use. */
  duplicateAction?: DuplicateAction;
  /** For linework, alignments and surfaces that have the name of an imported layer. */
  duplicateLayerAction?: DuplicateAction;
  /** Whether the project takes `ImportPlan.suggestedUnit`. */
  shouldApplyUnit?: boolean;
}

export type Question =
  | 'sheet'
  | 'columns'
  | 'decimalSeparator'
  | 'coordinateOrder'
  | 'system'
  | 'unit'
  | 'heightReference';

/** How a file's values are interpreted. A value is provisional while its question is open. */
export interface ImportSettings {
  isGeographic: boolean;
  /** The system of the file's grid coordinates. */
  system: CoordinateSystem;
  metresPerUnit: number;
  metresPerHeightUnit: number;
  heightReference: HeightReference;
  hasHeights: boolean;
  /** What the file leaves ambiguous, whether or not it is answered. */
  questions: Question[];
  openQuestions: Question[];
}

export function isSystemSet(system: CoordinateSystem): boolean {
  return system.kind !== 'utm' || system.zone !== null;
}

function getSystemUnit(system: CoordinateSystem): number | null {
  if (system.kind === 'projected') return system.metresPerUnit;
  return system.kind === 'utm' && system.zone ? 1 : null;
}

/** The unit to assume, and whether the user must confirm it. */
function inferUnit(
  contents: FileContents,
  project: Project,
  settings: Pick<ImportSettings, 'isGeographic' | 'system' | 'hasHeights'>,
  isSystemDeclared: boolean,
): [metresPerUnit: number, isAmbiguous: boolean] {
  const projectUnit = METRES_PER_UNIT[project.units.lengthUnit];
  const systemUnit = getSystemUnit(settings.system) ?? projectUnit;
  const { metresPerHeightUnit } = contents;
  if (settings.isGeographic && metresPerHeightUnit) return [metresPerHeightUnit, false];
  if (contents.metresPerUnit !== null) {
    // CAD templates and GDAL state inches or millimetres whatever the drawing holds.
    if (contents.format === 'DXF' && !findLengthUnit(contents.metresPerUnit)) {
      return [contents.metresPerUnit, true];
    }
    // Programs write "foot" for either foot, and the two differ by 1.2 m at 2,000,000 ft.
    const usesSurveyFoot = [projectUnit, systemUnit].map(findLengthUnit).includes('us-ft');
    const isFoot = contents.metresPerUnit === METRES_PER_UNIT.ft && !contents.instrumentQuestions;
    return [contents.metresPerUnit, isFoot && usesSurveyFoot && !settings.isGeographic];
  }
  if (settings.isGeographic) return [1, settings.hasHeights && projectUnit !== 1];
  if (isSystemDeclared) return [systemUnit, false];
  const isProjectSystem = isSameSystem(settings.system, project.georeference.system);
  return [projectUnit, !isProjectSystem && findLengthUnit(systemUnit) !== project.units.lengthUnit];
}

function hasAnyHeight({ points, lines, surfaces }: FileContents): boolean {
  return (
    surfaces.length > 0 ||
    points.some(({ height }) => height !== null) ||
    lines.some(({ vertices }) => vertices.some(({ z }) => typeof z === 'number'))
  );
}

export function resolveSettings(
  contents: FileContents,
  declaredSystem: CoordinateSystem | null,
  project: Project,
  answers: ImportAnswers,
): ImportSettings {
  const projectSystem = project.georeference.system;
  const isGeographic = answers.isGeographic ?? contents.isGeographic;
  const system = isGeographic ? projectSystem : (answers.system ?? declaredSystem ?? projectSystem);
  const hasHeights = hasAnyHeight(contents);
  const basis = { isGeographic, system, hasHeights };
  const [unit, isUnitAmbiguous] = inferUnit(contents, project, basis, system === declaredSystem);
  const isSystemAmbiguous =
    !isGeographic &&
    !declaredSystem &&
    (contents.declaredSystem !== null || !isSystemSet(projectSystem));
  const choices = contents.layout?.choices ?? [];
  const pair = contents.layout?.unlabelledPair;
  const candidates: [Question, isAsked: boolean, answer: unknown][] = [
    ['sheet', contents.sheets.length > 1, answers.readOptions.sheetName],
    ['columns', choices.length > 0, choices.every(({ isAnswered }) => isAnswered)],
    [
      'decimalSeparator',
      Boolean(contents.layout?.ambiguousNumber),
      answers.readOptions.decimalSeparator,
    ],
    ['coordinateOrder', pair ? pair.canBeDegrees || !isGeographic : false, pair?.order],
    ['system', isSystemAmbiguous, answers.system],
    ['unit', isUnitAmbiguous, answers.metresPerUnit],
    [
      'heightReference',
      isGeographic && hasHeights && contents.heightReference === null,
      answers.heightReference,
    ],
  ];
  const applicableQuestions = candidates.filter(([, isAsked]) => isAsked);
  const metresPerUnit = answers.metresPerUnit ?? unit;
  return {
    ...basis,
    metresPerUnit,
    metresPerHeightUnit: (isGeographic ? null : contents.metresPerHeightUnit) ?? metresPerUnit,
    heightReference: answers.heightReference ?? contents.heightReference ?? 'projectDatum',
    questions: applicableQuestions.map(([question]) => question),
    openQuestions: applicableQuestions
      .filter(([, , answer]) => !answer)
      .map(([question]) => question),
  };
}
