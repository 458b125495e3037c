import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  planUnitReinterpretation,
  readReinterpretationScope,
} from '@/application/georeference/planUnitReinterpretation';
import { t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import { formatQuantity } from '@/quantities/formatQuantity';
import { LENGTH_UNIT_SYMBOLS, type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

const EXAMPLE_LENGTH = 1000;

interface ReinterpretationNoticeProps {
  /** The project's unit before it was changed. */
  enteredUnit: LengthUnit;
  onChangeEnteredUnit: (unit: LengthUnit) => void;
}

/** After a change of length unit, offers to keep the entered numbers in place of converting them. */
export function ReinterpretationNotice({
  enteredUnit,
  onChangeEnteredUnit,
}: ReinterpretationNoticeProps): ReactElement | null {
  const store = useStore();
  const { id, updatedAt } = useCurrentProject();
  const format = useDisplayFormat();
  const writeCorrection = useCorrectionWriter();
  const scope = useQuery({
    queryKey: ['reinterpretationScope', id, updatedAt],
    queryFn: () => readReinterpretationScope(store, id),
    placeholderData: keepPreviousData,
    gcTime: 0,
  }).data;
  if (!scope) return null;

  async function keepNumbers(includesImports: boolean): Promise<void> {
    const isSaved = await writeCorrection(
      (_, jobOptions) =>
        planUnitReinterpretation(store, id, { enteredUnit, includesImports }, jobOptions),
      {
        title: t('Keep the numbers as entered?'),
        undoMessage: t('Numbers kept as entered'),
        isAlwaysReviewed: scope?.hasTypedPoints || includesImports,
        onUndo: () => onChangeEnteredUnit(enteredUnit),
      },
    );
    if (isSaved) onChangeEnteredUnit(format.lengthUnit);
  }

  const value = EXAMPLE_LENGTH * METRES_PER_UNIT[enteredUnit];
  return (
    <Notice
      status="info"
      message={t(
        'What you entered as {number} now reads {length}. If you meant {number} {unit} all along, keep the numbers.',
        {
          number: String(EXAMPLE_LENGTH),
          length: formatQuantity({ kind: 'length', value }, format),
          unit: LENGTH_UNIT_SYMBOLS[format.lengthUnit],
        },
      )}
    >
      <Button label={t('Keep typed numbers')} onPress={() => keepNumbers(false)} />
      {scope.hasImports && (
        <Button label={t('Keep typed and imported numbers')} onPress={() => keepNumbers(true)} />
      )}
    </Notice>
  );
}
