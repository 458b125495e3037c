import type { Failure } from '@/core/outcome';
import { DEFAULT_SETTINGS } from '@/model/settings';
import { formatRichText } from '@/quantities/formatQuantity';

/** A backup belongs to no project, so its messages use the default display format. */
export function describeFailure({ errors }: Failure): string {
  const { units, decimals } = DEFAULT_SETTINGS;
  return formatRichText(errors[0].message, { ...units, decimals });
}
