import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { NumberForm } from '@/features/forms/useNumberForm';
import { formatQuantity } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { NumberField } from '@/ui/NumberField';

/** Null for a `depth` of 0. */
export function describeDepth(depth: number, format: DisplayFormat): string | null {
  if (depth === 0) return null;
  const depthText = formatQuantity({ kind: 'length', value: Math.abs(depth) }, format);
  return depth > 0
    ? t('{depthText} below design', { depthText })
    : t('{depthText} above design', { depthText });
}

export function DepthField({
  form,
}: {
  form: Pick<NumberForm<'depth'>, 'getFieldProps'>;
}): ReactElement {
  return (
    <NumberField
      {...form.getFieldProps('depth')}
      label={t('Depth below design')}
      hint={t('For the formation or a pavement layer. Negative is above.')}
    />
  );
}
