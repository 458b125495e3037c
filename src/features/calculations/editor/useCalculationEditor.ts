import { useMemo, useReducer, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { computeDraft } from '@/application/calculations/computeDraft';
import { planCalculationSave } from '@/application/calculations/planCalculationSave';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import { formatLabel, t } from '@/core/message';
import { type Autosave, useAutosave } from '@/features/autosave/useAutosave';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import type { Calculation } from '@/model/calculation';
import type { Draft } from '@/model/draft';
import { formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { runWithProgress } from '@/ui/overlay/runWithProgress';

import { dismissDraftUndoToast, showDraftUndoToast } from './draftUndo';
import { buildErrorTree } from './errorTree';
import {
  type CalculationValues,
  type DraftForm,
  getStoredStatus,
  NO_ERRORS,
  useDraftForm,
} from './useDraftForm';

export interface EditorOptions {
  calculationId: string;
  definition: CalculatorDefinition;
  /** Null until the calculation is first stored. */
  createdAt: number | null;
  getInitialValues: () => CalculationValues;
  /** The editor replaces one whose record a command has rewritten. */
  isRestarted: boolean;
  /** Receives the `updatedAt` of each record that the editor writes. */
  onWrite: (time: number) => void;
}

export interface CalculationEditor {
  calculationId: string;
  form: DraftForm;
  autosave: Autosave;
  /** The project's units, with angles in the draft's format. */
  format: DisplayFormat;
  /** Increases each time that the screen should scroll to the result. */
  revealCount: number;
  /** False until the dependency index describes the result on screen. */
  isResultSaved: boolean;
  revealResult: () => void;
  getCalculation: () => Calculation;
  calculateResult: () => Promise<void>;
  /** Replaces the draft, calculates, and offers to restore the previous draft. */
  applyDraft: (draft: Draft, undoMessage?: string) => void;
}

export function useCalculationEditor(options: EditorOptions): CalculationEditor {
  const { calculationId, definition, createdAt, getInitialValues, onWrite } = options;
  const store = useStore();
  const project = useCurrentProject();

  const [initialValues] = useState(getInitialValues);
  const projectFormat = useDisplayFormat();
  const form = useDraftForm(definition.fields, initialValues, projectFormat);
  const [revealCount, revealResult] = useReducer(
    (count: number) => count + 1,
    Number(options.isRestarted),
  );
  const createdAtRef = useRef(createdAt);

  const { angleFormat } = form.values.draft.format;
  const format = useMemo(() => ({ ...projectFormat, angleFormat }), [projectFormat, angleFormat]);

  const getCalculation = (): Calculation => {
    const values = form.getValues();
    const updatedAt = Date.now();
    return {
      id: calculationId,
      projectId: project.id,
      type: definition.type,
      title: values.title.trim() || formatLabel(definition.label),
      status: getStoredStatus(values),
      createdAt: (createdAtRef.current ??= updatedAt),
      updatedAt,
      inputVersion: definition.inputVersion,
      draft: values.draft,
      result: values.result,
    };
  };
  const savedDatasetRef = useRef<CalculationValues['dataset']>(undefined);
  const [savedResult, setSavedResult] = useState(initialValues.result);
  const autosave = useAutosave(
    form.values,
    async () => {
      const calculation = getCalculation();
      const { dataset } = form.getValues();
      onWrite(calculation.updatedAt);
      await store.write(project.id, () =>
        planCalculationSave(
          store,
          calculation,
          dataset === savedDatasetRef.current ? undefined : dataset,
        ),
      );
      savedDatasetRef.current = dataset;
      setSavedResult(calculation.result);
    },
    form.getValues,
  );

  const calculateResult = async (): Promise<void> => {
    Keyboard.dismiss();
    dismissDraftUndoToast();
    const typedDraft = form.getValues().draft;
    const computation = await runWithProgress(t('Calculating'), (jobOptions) =>
      computeDraft(
        store,
        { id: calculationId, projectId: project.id, draft: typedDraft },
        definition,
        jobOptions,
      ),
    ).catch(() =>
      form.setErrors({
        message: t('This could not be calculated. Check the inputs.'),
        isFirst: true,
      }),
    );
    if (!computation) return;
    const { draft, outcome } = computation;
    if (!outcome.ok) {
      const errors = outcome.errors.map(({ path, message }) => ({
        path,
        message: formatRichText(message, format),
      }));
      form.setErrors(buildErrorTree(definition.fields, draft, errors));
      return;
    }
    // Text typed while a long calculation ran is kept, and makes the result stale.
    const isEdited = form.getValues().draft !== typedDraft;
    const { result, dataset } = outcome;
    form.setValues({ result, dataset, computedDraft: draft, ...(!isEdited && { draft }) });
    form.setErrors(NO_ERRORS);
    revealResult();
  };

  const applyDraft = (draft: Draft, undoMessage?: string): void => {
    const previousDraft = form.getValues().draft;
    form.updateDraft(() => draft);
    void calculateResult();
    if (undoMessage) showDraftUndoToast(undoMessage, () => applyDraft(previousDraft));
  };

  return {
    form,
    autosave,
    format,
    revealCount,
    isResultSaved: savedResult === form.values.result,
    revealResult,
    calculationId,
    getCalculation,
    calculateResult,
    applyDraft,
  };
}
