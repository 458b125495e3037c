import type { JobOptions } from '@/core/job';
import { mapWithProgress } from '@/core/progress';
import type { CodedDrawing } from '@/domain/fieldCodes/codedDrawing';
import { parseCode } from '@/domain/fieldCodes/parseCode';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { examineSetup, type SetupExamination } from '@/domain/jobCheck/examineSetup';
import type { CalculationSummary } from '@/model/calculation';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { ProjectSummary } from '@/model/project';

import { readCodedDrawing } from '../codes/readCodedDrawing';
import { readStaleness } from '../dependencies/readDependencies';
import type { Staleness } from '../dependencies/staleness';
import { type FieldBook, readFieldBook } from '../fieldBook/readFieldBook';
import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';

/** What several checks read. */
export interface JobState {
  reader: ProjectReader;
  project: ProjectSummary;
  grid: ProjectGrid;
  points: PointList;
  calculations: CalculationSummary[];
  book: FieldBook;
  /** Of the setups that are oriented and current. */
  examinations: SetupExamination[];
  drawing: CodedDrawing;
  staleness: Staleness;
}

export async function readJobState(
  reader: ProjectReader,
  projectId: string,
  options: JobOptions,
): Promise<JobState> {
  const project = await readProject(reader, projectId);
  const points = await reader.getPoints(projectId);
  const book = await readFieldBook(reader, projectId);
  const staleness = await readStaleness(reader, projectId);
  const examinations = await mapWithProgress(
    book.filter(({ setup }) => !staleness.calculationIds.has(setup.id)),
    options,
    async (records) => examineSetup(records, points, project.tolerances),
  );
  return {
    reader,
    project,
    points,
    book,
    staleness,
    examinations: examinations.filter((examination) => examination !== null),
    grid: await loadProjectGrid(project.georeference),
    calculations: await reader.listCalculations(projectId),
    drawing: await readCodedDrawing(reader, projectId),
  };
}

/** Whether `point` can be a survey mark: it is not a design position, and not coded as ground or a line. */
export function isPossibleMark(
  { code, positionOrigin }: SurveyPoint,
  { library }: CodedDrawing,
): boolean {
  return (
    !positionOrigin?.isDesign &&
    parseCode(library, code).entries.every(
      ({ fieldCode }) => fieldCode.kind === 'point' && fieldCode.surfaceRole === 'excluded',
    )
  );
}
