import type { FileContents } from '@/formats/import/fileContents';
import type { ImportAnswers } from '@/formats/import/importSettings';
import type { ImportPlan } from '@/formats/import/planImport';

import type { AnswerChangeHandler } from './useImport';

export interface AnswerProps {
  answers: ImportAnswers;
  onChange: AnswerChangeHandler;
}

export interface PlanProps extends AnswerProps {
  contents: FileContents;
  plan: ImportPlan;
}

export interface Option {
  label: string;
  detail?: string;
  isSelected: boolean;
  onSelect: () => void;
}
