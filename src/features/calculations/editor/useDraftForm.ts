import { useFormik } from 'formik';
import { useCallback, useEffect, useMemo, useRef } from 'react';

import type { CalculationResult, CalculationStatus } from '@/model/calculation';
import type { DatasetPayload } from '@/model/dataset';
import type { Draft } from '@/model/draft';

import { dismissDraftUndoToast } from './draftUndo';
import { clearErrors, type ErrorTree } from './errorTree';

/** Everything on the calculator screen that is saved. */
export interface CalculationValues {
  title: string;
  draft: Draft;
  result: CalculationResult | null;
  /** The draft that gave `result`; null when that draft is no longer known. */
  computedDraft: Draft | null;
  /** The dataset that goes with `result`; undefined until the first Calculate on this screen. */
  dataset?: DatasetPayload | null;
}

interface FormState {
  values: CalculationValues;
  errors: ErrorTree;
}

export interface DraftForm extends FormState {
  /** The values after every update so far, including those not rendered yet. */
  getValues: () => CalculationValues;
  setValues: (change: Partial<CalculationValues>) => void;
  setErrors: (errors: ErrorTree) => void;
  /** Replaces the draft and clears the errors at `path`. */
  updateDraft: (update: (draft: Draft) => Draft, path?: string[]) => void;
}

export function getStoredStatus({
  draft,
  result,
  computedDraft,
}: CalculationValues): CalculationStatus {
  if (!result) return 'draft';
  return draft === computedDraft ? 'computed' : 'stale';
}

/** Formik deep-copies `initialValues` on every render, so the draft is kept out of them. */
const FORM_CONFIG = { initialValues: {}, validateOnChange: false, onSubmit: () => undefined };

export function useDraftForm(initialValues: CalculationValues): DraftForm {
  const { values: formState, setValues: setFormState } = useFormik<Partial<FormState>>(FORM_CONFIG);
  const initialState = useMemo(() => ({ values: initialValues, errors: {} }), [initialValues]);
  const stateRef = useRef<FormState>(initialState);
  useEffect(() => dismissDraftUndoToast, []);

  const setState = useCallback(
    (change: Partial<FormState>) => {
      stateRef.current = { ...stateRef.current, ...change };
      void setFormState(stateRef.current);
    },
    [setFormState],
  );
  const actions = useMemo(
    (): Omit<DraftForm, keyof FormState> => ({
      getValues: () => stateRef.current.values,
      setValues: (change) => setState({ values: { ...stateRef.current.values, ...change } }),
      setErrors: (errors) => setState({ errors }),
      updateDraft: (update, path = []) => {
        dismissDraftUndoToast();
        const { values, errors } = stateRef.current;
        setState({
          values: { ...values, draft: update(values.draft) },
          errors: clearErrors(errors, path),
        });
      },
    }),
    [setState],
  );
  return { ...initialState, ...formState, ...actions };
}
