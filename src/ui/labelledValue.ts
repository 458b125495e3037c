import { t } from '@/core/message';
import type { Quantity } from '@/core/quantity';
import { formatValue, getValueSymbol } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';

export interface LabelledValue {
  label: string;
  value: string;
  unit?: string;
}

export function labelQuantity(
  label: string,
  quantity: Quantity,
  format: DisplayFormat,
): LabelledValue {
  const unit = getValueSymbol(quantity.kind, format);
  return { label, value: formatValue(quantity, format), unit };
}

export function appendUnit(value: string, unit: string | undefined): string {
  return unit ? `${value} ${unit}` : value;
}

/** For example "Off by: 0.012 m". */
export function formatLabelledValue({ label, value, unit }: LabelledValue): string {
  return t('{label}: {text}', { label, text: appendUnit(value, unit) });
}
