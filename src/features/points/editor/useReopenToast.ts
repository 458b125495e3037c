import { router } from 'expo-router';
import type { FormikProps } from 'formik';
import { type RefObject, useEffect, useEffectEvent } from 'react';

import { t } from '@/core/message';
import { showToast } from '@/ui/overlay/toast';

import type { PointFormValues } from './pointForm';

/** Unsaved values for the editor that the toast reopens, by the editor's route. */
const reopenedValues = new Map<string, PointFormValues>();

/**
 * Offers to reopen a form that closes with unsaved entries, unless `isFinishedRef` is set. The
 * browser's Back button closes a screen without consulting its `LeaveGuard`.
 */
export function useReopenToast(
  route: string,
  form: FormikProps<PointFormValues>,
  isFinishedRef: RefObject<boolean>,
): void {
  const restoreValues = useEffectEvent(() => {
    const values = reopenedValues.get(route);
    reopenedValues.delete(route);
    if (values) void form.setValues(values);
  });
  const showReopenToast = useEffectEvent(() => {
    const { dirty, values } = form;
    if (!dirty || isFinishedRef.current) return;
    const onPress = (): void => {
      reopenedValues.set(route, values);
      router.push(route);
    };
    const message = t('{name} was not saved', { name: values.name.trim() || t('The point') });
    showToast({ message, action: { label: t('Reopen'), onPress } });
  });
  useEffect(() => {
    restoreValues();
    return () => showReopenToast();
  }, []);
}
