import { useEffect, useMemo, useRef, useState } from 'react';

import { isSameValue } from '@/application/dependencies/storedOutputs';
import {
  findLastShot,
  suggestTargetHeight,
  suggestTargetName,
} from '@/application/fieldBook/bookingDefaults';
import { planPointing, type PointingRequest } from '@/application/fieldBook/planPointing';
import { t } from '@/core/message';
import { getSetupReduction } from '@/domain/fieldBook/reduceInstrumentSetup';
import { type Coding, useCoding } from '@/features/codes/coding/useCoding';
import { useSettings } from '@/features/data';
import { type NumberForm, useNumberForm } from '@/features/forms/useNumberForm';
import type { PointingRole } from '@/model/fieldBook';
import { useServices } from '@/services/services';
import { useStableCallback } from '@/ui/useStableCallback';

import { type OffsetForm, useOffsetForm } from './OffsetFields';
import type { FieldBookState } from './useFieldBook';
import { useFieldBookWriter } from './useFieldBookWriter';
import { HEIGHT_RULE, type ReadingsForm, useReadings } from './useReadings';

export interface Booking extends Pick<
  ReturnType<typeof useFieldBookWriter>,
  'error' | 'nameError'
> {
  role: PointingRole;
  name: string;
  heightForm: NumberForm<'targetHeight'>;
  readings: ReadingsForm;
  offset: OffsetForm;
  coding: Coding;
  hasUnsavedReadings: boolean;
  /** A new target height is typed, and no pointing holds it yet. */
  hasUnsavedHeight: boolean;
  /** Without `name`, the role's usual next target. */
  selectTarget(role: PointingRole, name?: string): void;
  /** Resolves to whether the pointing was stored. */
  storePointing(): Promise<boolean>;
}

/** The next pointing of the current setup. */
export function useBooking({ book, points }: FieldBookState): Booking {
  const { haptics } = useServices();
  const { crew } = useSettings();
  const { error, nameError, clearErrors, writeCommand } = useFieldBookWriter();
  const [target, setTarget] = useState<{ role: PointingRole; name?: string }>({ role: 'shot' });
  const records = book[book.length - 1];
  const isOriented = getSetupReduction(records).ok;
  const role = isOriented ? target.role : 'backsight';
  const { name, targetHeight, lastCode } = useMemo(() => {
    const targetName =
      target.name ?? (isOriented ? suggestTargetName(book, points, role, crew) : '');
    return {
      name: targetName,
      targetHeight: suggestTargetHeight(book, points, role, role === 'shot' ? '' : targetName),
      lastCode: findLastShot(book)?.code ?? null,
    };
  }, [book, points, role, target.name, isOriented, crew]);
  const coding = useCoding(points, lastCode);
  const readings = useReadings();
  const offset = useOffsetForm();
  const heightForm = useNumberForm({
    targetHeight: { ...HEIGHT_RULE, initialValue: targetHeight },
  });
  const suggestedHeightRef = useRef(targetHeight);
  // A height that was typed for the next pointing survives a change of target.
  const applySuggestedHeight = useStableCallback((height: number | null) => {
    const typedHeight = heightForm.values.targetHeight;
    if (typedHeight === null || isSameValue(typedHeight, suggestedHeightRef.current))
      heightForm.fillFields({ targetHeight: height });
    suggestedHeightRef.current = height;
  });
  useEffect(() => applySuggestedHeight(targetHeight), [applySuggestedHeight, targetHeight]);

  async function storePointing(): Promise<boolean> {
    const [sight, offsetValues] = [readings.validateReadings(), offset.validateOffset()];
    const hasHeight =
      (!sight?.zenith && heightForm.isBlank('targetHeight')) ||
      heightForm.validateFields(['targetHeight']);
    if (!sight || !offsetValues || !hasHeight) return false;
    const code = role === 'shot' ? coding.code : null;
    const request: PointingRequest = {
      ...sight,
      ...offsetValues,
      setupId: records.setup.id,
      role,
      name,
      code,
      attributes: coding.listAttributes(code),
      targetHeight: heightForm.values.targetHeight ?? 0,
    };
    const canMovePoints = role !== 'check' && points.findByName(name) !== undefined;
    const isStored = await writeCommand(
      (reader, projectId) => planPointing(reader, projectId, request),
      canMovePoints ? { undoMessage: t('Pointing to {name} stored', { name }) } : undefined,
    );
    haptics.playFeedback(isStored ? 'success' : 'error');
    if (!isStored) return false;
    readings.fillReadings(null);
    if (offset.kind !== 'none') offset.selectKind('none');
    if (role === 'shot') coding.advanceCode(code);
    // After a check the next sight is almost always a shot, which must not be booked against the backsight.
    setTarget({ role: target.role === 'check' || !isOriented ? 'shot' : target.role });
    return true;
  }

  function selectTarget(newRole: PointingRole, newName?: string): void {
    clearErrors();
    if (newRole !== 'shot') offset.selectKind('none');
    setTarget({ role: newRole, name: newName });
  }

  return {
    role,
    name,
    error,
    nameError,
    heightForm,
    readings,
    offset,
    coding,
    hasUnsavedReadings: Object.values(readings.form.values).some((value) => value !== null),
    hasUnsavedHeight: !isSameValue(heightForm.values.targetHeight ?? targetHeight, targetHeight),
    selectTarget,
    storePointing,
  };
}
