import { type ReactElement, useState } from 'react';

import { includeIf } from '@/core/lists';
import { formatLabel, type Message, msg, t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { MAX_OFFSET_DISTANCE, type ShotOffset } from '@/domain/gnss/offsetShot';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { useNumberForm } from '@/features/forms/useNumberForm';
import type { SurveyPoint } from '@/model/point';
import { formatQuantity } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { NumberField } from '@/ui/NumberField';
import { Pair } from '@/ui/Pair';
import { Sheet } from '@/ui/Sheet';
import { Toggle } from '@/ui/Toggle';

type DirectionOption = Exclude<ShotOffset['direction'], number> | 'bearing';

const OFFSET_DIRECTION_LABELS: Record<DirectionOption, Message> = {
  left: msg('Left'),
  right: msg('Right'),
  ahead: msg('Ahead'),
  back: msg('Back'),
  bearing: msg('Bearing'),
};

export interface OffsetChoice extends ShotOffset {
  /** Applies to every shot until it is cleared, and not only to the next. */
  isKept: boolean;
}

interface OffsetSheetProps {
  offset: OffsetChoice | null;
  /** The point from which the direction of travel is taken. */
  previousPoint: SurveyPoint | undefined;
  onChange: (offset: OffsetChoice | null) => void;
  onClose: () => void;
}

/** Asks where the next point is from the pole, for what the pole cannot reach. */
export function OffsetSheet({
  offset,
  previousPoint,
  onChange,
  onClose,
}: OffsetSheetProps): ReactElement {
  const initialDirection = offset?.direction ?? (previousPoint ? 'left' : 'bearing');
  const [direction, setDirection] = useState<DirectionOption>(
    typeof initialDirection === 'number' ? 'bearing' : initialDirection,
  );
  const [isKept, setIsKept] = useState(offset?.isKept ?? false);
  const limit = formatQuantity({ kind: 'length', value: MAX_OFFSET_DISTANCE }, useDisplayFormat());
  const saveOffset = (newOffset: OffsetChoice | null): void => {
    onChange(newOffset);
    onClose();
  };
  const form = useNumberForm({
    distance: {
      kind: 'length',
      sign: 'nonNegative',
      initialValue: offset?.distance,
      validateValue: (value) =>
        value > MAX_OFFSET_DISTANCE ? t('An offset is at most {limit}', { limit }) : null,
    },
    bearing: {
      kind: 'bearing',
      initialValue: typeof initialDirection === 'number' ? initialDirection : null,
    },
    rise: { kind: 'length', isOptional: true, initialValue: offset?.rise || null },
  });

  function submitOffset(): void {
    if (
      !form.validateFields([
        'distance',
        'rise',
        ...includeIf(direction === 'bearing', 'bearing' as const),
      ])
    )
      return;
    const { distance, bearing, rise } = form.values;
    saveOffset({
      direction: direction === 'bearing' ? requireValue(bearing, 'bearing') : direction,
      distance: requireValue(distance, 'distance'),
      rise: rise ?? 0,
      isKept,
    });
  }

  const actions = (
    <>
      {offset && <Button label={t('No offset')} onPress={() => saveOffset(null)} />}
      <Button label={t('Use offset')} variant="primary" isExpanded onPress={submitOffset} />
    </>
  );
  return (
    <Sheet title={t('Offset from the pole')} actions={actions} onClose={onClose}>
      {previousPoint && (
        <Choice
          label={t('Direction')}
          hint={
            direction === 'bearing'
              ? undefined
              : t('As you stand with your back to point {name}', { name: previousPoint.name })
          }
          options={Object.entries(OFFSET_DIRECTION_LABELS).map(([value, label]) => ({
            value: value as DirectionOption,
            label: formatLabel(label),
          }))}
          value={direction}
          onChange={setDirection}
        />
      )}
      {direction === 'bearing' && (
        <NumberField label={t('Grid bearing')} {...form.getFieldProps('bearing')} />
      )}
      <Pair>
        <NumberField label={t('Distance')} {...form.getFieldProps('distance')} />
        <NumberField label={t('Higher by')} {...form.getFieldProps('rise')} />
      </Pair>
      <Toggle label={t('Keep for the following shots')} value={isKept} onChange={setIsKept} />
    </Sheet>
  );
}
