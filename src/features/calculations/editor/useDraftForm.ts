import { useFormik } from 'formik';
import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';

import type { Fields } from '@/calculators/core/fields';
import type { CalculationResult, CalculationStatus } from '@/model/calculation';
import type { DatasetPayload } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import type { DisplayFormat } from '@/quantities/units';

import { dismissDraftUndoToast } from './draftUndo';
import { clearErrors, type ErrorTree } from './errorTree';
import {
  addFieldErrors,
  type FieldErrors,
  getFieldName,
  isWithinField,
  omitFields,
  validateFields,
} from './fieldErrors';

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

export interface DraftForm {
  values: CalculationValues;
  /** Those of the last Calculate and of the touched fields. */
  errors: ErrorTree;
  /** The values after every update so far, including those not rendered yet. */
  getValues: () => CalculationValues;
  setValues: (change: Partial<CalculationValues>) => void;
  setErrors: (errors: ErrorTree) => void;
  /** Replaces the draft and clears the errors at `path`. */
  updateDraft: (update: (draft: Draft) => Draft, path?: string[]) => void;
  /** Validates the field at `path` when focus leaves it, if it was edited. */
  touchField: (path: string[]) => void;
}

export function getStoredStatus({
  draft,
  result,
  computedDraft,
}: CalculationValues): CalculationStatus {
  if (!result) return 'draft';
  return draft === computedDraft ? 'computed' : 'stale';
}

/**
 * Formik deep-copies `initialValues` on every render, and a draft can hold 50,000 points. The
 * values therefore enter its state by reference, in the first render.
 */
const NO_VALUES = {} as CalculationValues;
export const NO_ERRORS: ErrorTree = {};

/**
 * Formik holds the values, the fields that were edited and left (`touched`), their parse errors
 * (`errors`) and the errors of the last Calculate (`status`). Calculate bypasses `submitForm`,
 * which would visit every number of the result and its dataset.
 */
export function useDraftForm(
  fields: Fields,
  initialValues: CalculationValues,
  format: DisplayFormat,
): DraftForm {
  const formik = useFormik({
    initialValues: NO_VALUES,
    onSubmit: () => undefined,
  });
  const { setFormikState } = formik;
  const isInitialized = 'draft' in formik.values;
  if (!isInitialized) setFormikState((state) => ({ ...state, values: initialValues }));
  // Formik's own setters start from the rendered values, and would lose one of two quick edits.
  const latestValuesRef = useRef(initialValues);
  const renderedValuesRef = useRef(initialValues);
  useLayoutEffect(() => {
    renderedValuesRef.current = formik.values;
  });
  const editedNameRef = useRef<string>(null);
  useEffect(() => dismissDraftUndoToast, []);

  const actions = useMemo((): Omit<DraftForm, 'values' | 'errors'> => {
    const setValues = (change: Partial<CalculationValues>): void =>
      setFormikState((state) => {
        latestValuesRef.current = { ...state.values, ...change };
        return { ...state, values: latestValuesRef.current };
      });
    return {
      getValues: () => latestValuesRef.current,
      setValues,
      setErrors: (errors) => {
        editedNameRef.current = null;
        setFormikState((state) => ({ ...state, touched: {}, status: errors }));
      },
      updateDraft: (update, path = []) => {
        dismissDraftUndoToast();
        const name = getFieldName(path);
        editedNameRef.current = name || null;
        setValues({ draft: update(latestValuesRef.current.draft) });
        setFormikState((state) => ({
          ...state,
          touched: omitFields(state.touched, name),
          status: state.status && clearErrors(state.status, path),
        }));
      },
      touchField: (path) => {
        const name = getFieldName(path);
        if (editedNameRef.current === null || !isWithinField(name, editedNameRef.current)) return;
        // At most one render, where `validateForm` and `setFieldTouched` would make three.
        setFormikState((state) => {
          const touched = { ...state.touched, [name]: true };
          const errors = validateFields(fields, state.values.draft, Object.keys(touched), format);
          // The next field must not edit a point whose last key is not rendered yet.
          const isRendered = state.values === renderedValuesRef.current;
          return isRendered && !errors[name] && Object.keys(state.touched).length === 0
            ? state
            : { ...state, errors, touched };
        });
      },
    };
  }, [setFormikState, fields, format]);

  const errors = useMemo(
    () =>
      addFieldErrors(
        formik.status ?? NO_ERRORS,
        formik.errors as FieldErrors,
        Object.keys(formik.touched),
      ),
    [formik.status, formik.errors, formik.touched],
  );
  return { values: isInitialized ? formik.values : initialValues, errors, ...actions };
}
