import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { LENGTH_UNIT_NAMES } from '@/features/georeference/labels';
import type { LengthUnit } from '@/quantities/units';
import { Toggle } from '@/ui/Toggle';

import type { AnswerProps } from './questionProps';

/** Offers the file's unit to a project that has no points yet. */
export function UnitToggle({
  suggestedUnit,
  answers,
  onChange,
}: AnswerProps & { suggestedUnit: LengthUnit | null }): ReactElement | null {
  if (!suggestedUnit) return null;
  return (
    <Toggle
      label={t("Work in the file's unit")}
      hint={t("{lengthUnitName} become the project's unit", {
        lengthUnitName: LENGTH_UNIT_NAMES[suggestedUnit],
      })}
      value={answers.shouldApplyUnit ?? false}
      onChange={(shouldApplyUnit) => onChange({ shouldApplyUnit })}
    />
  );
}
