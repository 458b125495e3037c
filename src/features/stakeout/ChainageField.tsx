import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { StakeLine } from '@/domain/stakeout/stakeLine';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import type { NumberForm } from '@/features/forms/useNumberForm';
import { formatValue } from '@/quantities/formatQuantity';
import { NumberField } from '@/ui/NumberField';

export function validateChainage(line: StakeLine, chainage: number): string | null {
  return line.findDistances(chainage).length > 0 ? null : t('This chainage is not on the line');
}

export function ChainageField({
  form,
  line,
}: {
  form: Pick<NumberForm<'chainage'>, 'getFieldProps'>;
  line: StakeLine;
}): ReactElement {
  const format = useDisplayFormat();
  const rangeText = line.zones
    .map((zone) =>
      t('{from} to {to}', {
        from: formatValue({ kind: 'chainage', value: zone.startChainage }, format),
        to: formatValue({ kind: 'chainage', value: zone.endChainage }, format),
      }),
    )
    .join(', ');
  return (
    <NumberField
      {...form.getFieldProps('chainage')}
      label={t('Chainage')}
      hint={t('{rangeText}. Blank goes to the nearest point.', { rangeText })}
    />
  );
}
