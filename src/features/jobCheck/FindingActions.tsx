import { type ReactElement, useState } from 'react';

import type { ListedFinding } from '@/application/jobCheck/checkJob';
import type { Remedy } from '@/application/jobCheck/finding';
import {
  planAcceptanceRemoval,
  planFindingAcceptance,
} from '@/application/jobCheck/findingAcceptances';
import { t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { MAX_REASON_LENGTH } from '@/model/findingAcceptance';
import { formatRichText } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { NameSheet } from '@/ui/NameSheet';

interface FindingActionsProps {
  finding: ListedFinding;
  isAccepted: boolean;
  /** Set while the finding may be outdated. */
  disabledReason: string | null;
  onRemedy: (remedy: Remedy) => void;
}

/** Accept or Reopen, and the most likely remedy. */
export function FindingActions({
  finding,
  isAccepted,
  disabledReason,
  onRemedy,
}: FindingActionsProps): ReactElement {
  const format = useDisplayFormat();
  const writeChanges = useProjectWriter();
  const [isAccepting, setIsAccepting] = useState(false);
  const {
    acceptance,
    remedies: [remedy],
  } = finding;
  return (
    <>
      {isAccepted && acceptance ? (
        <Button
          label={t('Reopen')}
          onPress={() =>
            writeChanges(planAcceptanceRemoval(acceptance), { undoMessage: t('Finding reopened') })
          }
        />
      ) : (
        <Button
          label={t('Accept')}
          disabledReason={disabledReason}
          onPress={() => setIsAccepting(true)}
        />
      )}
      {remedy && (
        <Button
          label={formatRichText(remedy.label, format)}
          variant="primary"
          isExpanded
          disabledReason={disabledReason}
          onPress={() => onRemedy(remedy)}
        />
      )}
      {isAccepting && (
        <NameSheet
          title={t('Accept as it is')}
          label={t('Reason, for the project report')}
          submitLabel={t('Accept finding')}
          initialName={acceptance?.reason}
          maxLength={MAX_REASON_LENGTH}
          validateName={(reason) => (reason === '' ? t('Enter a reason') : null)}
          onSave={(reason) =>
            writeChanges(planFindingAcceptance(finding, reason), {
              undoMessage: t('Finding accepted'),
            })
          }
          onClose={() => setIsAccepting(false)}
        />
      )}
    </>
  );
}
