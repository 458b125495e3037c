import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import type { Outcome } from '@/core/outcome';
import { TableQuestions } from '@/features/tables/TableQuestions';
import { hasOpenQuestion, type PastedRows } from '@/formats/paste/readPastedRows';
import type { TableOptions } from '@/formats/table/tableLayout';
import { formatRichText } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';

import { useInputEnvironment } from '../inputs/inputContext';

/** Pasted text that cannot be read without the user's answers. */
export interface PendingPaste {
  readRows: (answers: TableOptions) => Outcome<PastedRows>;
  insertRows: (pastedRows: PastedRows) => void;
}

export function PasteQuestionsSheet({
  paste,
  onClose,
}: {
  paste: PendingPaste;
  onClose: () => void;
}): ReactElement {
  const { displayFormat } = useInputEnvironment();
  const [answers, setAnswers] = useState<TableOptions>({});
  const outcome = paste.readRows(answers);
  const pasteButton = outcome.ok && (
    <Button
      label={t('Paste {count, plural, one {# row} other {# rows}}', {
        count: outcome.value.rows.length,
      })}
      variant="primary"
      isExpanded
      disabledReason={
        hasOpenQuestion(outcome.value, answers) ? t('First answer each question') : null
      }
      onPress={() => {
        onClose();
        paste.insertRows(outcome.value);
      }}
    />
  );
  return (
    <Sheet title={t('Paste rows')} actions={pasteButton} onClose={onClose}>
      {outcome.ok ? (
        <TableQuestions
          table={outcome.value}
          answers={answers}
          onChange={(change) => setAnswers({ ...answers, ...change })}
        />
      ) : (
        <Notice
          status="danger"
          message={formatRichText(outcome.errors[0].message, displayFormat)}
        />
      )}
    </Sheet>
  );
}
