import type { ReactElement } from 'react';

import { planSiteHeight } from '@/application/georeference/planSiteHeight';
import { t } from '@/core/message';
import { isSiteHeightInRange } from '@/domain/geodesy/initializeGeoreference';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';

import { useGeoreferenceWriter } from '../useGeoreferenceWriter';

export function SiteHeightSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { siteHeight } = useCurrentProject().georeference;
  const writeSiteHeight = useGeoreferenceWriter(planSiteHeight);
  const form = useNumberForm(
    {
      value: {
        kind: 'length',
        initialValue: siteHeight?.reference === 'seaLevel' ? siteHeight.value : null,
        validateValue: (value) =>
          isSiteHeightInRange(value) ? null : t('No land is at this height'),
      },
    },
    async ({ value }) => {
      if (await writeSiteHeight({ elevation: value })) onClose();
    },
  );
  return (
    <Sheet
      title={t('Site height')}
      actions={<Button label={t('Save')} variant="primary" isExpanded onPress={form.submitForm} />}
      onClose={onClose}
    >
      <NumberField
        label={t('Height above sea level')}
        hint={t('A rough value is enough: 30 m or 100 ft changes distances by 5 ppm.')}
        autoFocus
        {...form.getFieldProps('value')}
      />
    </Sheet>
  );
}
