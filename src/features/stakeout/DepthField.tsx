import type { ReactElement } from 'react';

import type { NumberForm } from '@/features/forms/useNumberForm';
import { formatQuantity } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { NumberField } from '@/ui/NumberField';

/** Null for a `depth` of 0. */
export function describeDepth(depth: number, format: DisplayFormat): string | null {
  if (depth === 0) return null;
  const depthText = formatQuantity({ kind: 'length', value: Math.abs(depth) }, format);
  return `${depthText} ${depth > 0 ? 'below' : 'above'} design`;
}

export function DepthField({
  form,
}: {
  form: Pick<NumberForm<'depth'>, 'getFieldProps'>;
}): ReactElement {
  return (
    <NumberField
      {...form.getFieldProps('depth')}
      label="Depth below design"
      hint="For the formation or a pavement layer. Negative is above."
    />
  );
}
