import { isSameValue } from '@/application/dependencies/storedOutputs';
import { computeMovement, type PointChange } from '@/application/review/describeChanges';
import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import { isPlotted } from '@/model/point';
import { formatQuantity } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';

/** One line on what a write does to a point, with its old and new values. */
export function describePointChange({ before, after }: PointChange, format: DisplayFormat): string {
  if (!before) return t('New point');
  if (!after) return t('Removed');
  const formatLength = (value: number | null): string =>
    value === null ? t('none') : formatQuantity({ kind: 'length', value }, format);
  const distance = computeMovement(before, { ...after, z: null });
  const lines = [
    ...includeIf(before.name !== after.name, t('Was {name}', { name: before.name })),
    ...includeIf(
      !isSameValue(distance, 0),
      t('Moves {distance}', { distance: formatLength(distance) }),
    ),
    ...includeIf(
      isPlotted(before) !== isPlotted(after),
      isPlotted(after) ? t('Gets coordinates') : t('Loses its coordinates'),
    ),
    ...includeIf(
      !isSameValue(before.z, after.z),
      t('Elevation {before} → {after}', {
        before: formatLength(before.z),
        after: formatLength(after.z),
      }),
    ),
    ...includeIf(
      before.levelOrigin !== null && after.levelOrigin === null,
      t('No longer levelled'),
    ),
    ...includeIf(
      before.code !== after.code,
      t('Code {before} → {after}', {
        before: before.code ?? t('none'),
        after: after.code ?? t('none'),
      }),
    ),
  ];
  return lines.join(' · ') || t('Unchanged');
}
