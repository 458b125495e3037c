import type { ReactElement } from 'react';

import { planRecoding } from '@/application/codes/planCodeChanges';
import { formatLabel, t } from '@/core/message';
import { MAX_SPELLING_LENGTH, validateSpelling } from '@/domain/fieldCodes/editLibrary';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import type { SurveyPoint } from '@/model/point';
import { NameSheet } from '@/ui/NameSheet';

interface RecodeSheetProps {
  points: readonly SurveyPoint[];
  onClose: () => void;
}

function validateCode(text: string): string | null {
  if (text.trim() === '') return t('Enter a code');
  const error = validateSpelling(text.trim());
  return error && formatLabel(error);
}

export function RecodeSheet({ points, onClose }: RecodeSheetProps): ReactElement {
  const store = useStore();
  const { id: projectId } = useCurrentProject();
  const writeCorrection = useCorrectionWriter();
  const saveCode = (code: string): Promise<boolean> =>
    writeCorrection(
      () =>
        planRecoding(
          store,
          projectId,
          points.map(({ id }) => id),
          code,
        ),
      {
        undoMessage: t('{count, plural, one {# point} other {# points}} coded {code}', {
          count: points.length,
          code,
        }),
      },
    );
  return (
    <NameSheet
      title={t('Change code')}
      label={t('New code')}
      submitLabel={t('Save')}
      maxLength={MAX_SPELLING_LENGTH}
      validateName={validateCode}
      onSave={saveCode}
      onClose={onClose}
    />
  );
}
