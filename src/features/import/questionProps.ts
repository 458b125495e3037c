import type { ImportAnswers } from '@/application/import/importSettings';
import type { ImportPlan } from '@/application/import/planImport';
import type { FileContents } from '@/formats/import/fileContents';

import type { AnswerChangeHandler } from './useImport';

export interface AnswerProps {
  answers: ImportAnswers;
  onChange: AnswerChangeHandler;
}

export interface PlanProps extends AnswerProps {
  contents: FileContents;
  plan: ImportPlan;
}
