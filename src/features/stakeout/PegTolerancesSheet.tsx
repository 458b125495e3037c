import type { ReactElement } from 'react';

import { planPegTolerances } from '@/application/stakeout/planPegTolerances';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';

export function PegTolerancesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useStore();
  const { id: projectId, capture } = useCurrentProject();
  const writeChanges = useProjectWriter();
  const form = useNumberForm(
    {
      tolerance: { kind: 'length', sign: 'positive', initialValue: capture.stakeTolerance },
      levelTolerance: {
        kind: 'length',
        sign: 'positive',
        isOptional: true,
        initialValue: capture.levelTolerance,
      },
    },
    async (tolerances) => {
      const options = { undoMessage: t('Tolerances changed') };
      if (await writeChanges(() => planPegTolerances(store, projectId, tolerances), options))
        onClose();
    },
  );
  const action = (
    <Button
      label={t('Apply to every peg')}
      variant="primary"
      isExpanded
      onPress={form.submitForm}
    />
  );
  return (
    <Sheet title={t('Tolerances')} actions={action} onClose={onClose}>
      <NumberField {...form.getFieldProps('tolerance')} label={t('Tolerance')} />
      <NumberField
        {...form.getFieldProps('levelTolerance')}
        label={t('Level tolerance')}
        hint={t('If blank, pegs pass at any level.')}
      />
    </Sheet>
  );
}
