import { type ReactElement, useState } from 'react';

import { OFFSET_LABELS } from '@/application/fieldBook/fieldBookLabels';
import { includeIf } from '@/core/lists';
import { formatLabel, type Message, msg, t } from '@/core/message';
import { CodeKey } from '@/features/codes/coding/CodeKey';
import { type NumberForm, useNumberForm } from '@/features/forms/useNumberForm';
import { type Pointing, type PointingOffset, type SightReadings } from '@/model/fieldBook';
import { Row } from '@/ui/layout';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { NumberField } from '@/ui/NumberField';
import { Text } from '@/ui/Text';

import { DIRECTION_RULE, DISTANCE_RULE, ZENITH_RULE } from './useReadings';

type OffsetKind = PointingOffset['kind'] | 'none';

const FIELD_LABELS = {
  out: msg('Out'),
  right: msg('Right'),
  up: msg('Up'),
  direction: msg('Hz 2'),
  zenith: msg('V 2'),
  distance: msg('SD 2'),
  extension: msg('Prism 2 to tip'),
};

type OffsetKey = keyof typeof FIELD_LABELS;

const OFFSET_KINDS: Record<PointingOffset['kind'], { keys: OffsetKey[]; hint: Message }> = {
  distance: {
    keys: ['out', 'right', 'up'],
    hint: msg('From the prism, as seen from the instrument. Negative is in, left or down.'),
  },
  angle: {
    keys: ['direction'],
    hint: msg('Measure to a prism beside the point, then read Hz 2 on the point.'),
  },
  twoPrism: {
    keys: ['direction', 'zenith', 'distance', 'extension'],
    hint: msg('Measure both prisms of the rod. Prism 2 is the one nearer to the tip.'),
  },
  remoteHeight: {
    keys: ['zenith'],
    hint: msg('Measure to a prism plumb under the point, then read V 2 on the point.'),
  },
};

export interface OffsetForm {
  kind: OffsetKind;
  form: NumberForm<OffsetKey>;
  /** Whether the fields hold enough to store a shot. */
  isComplete: boolean;
  /** Takes `readings` as the second sight. Returns false when the offset needs no such sight. */
  fillSecondSight(readings: SightReadings): boolean;
  /** Also clears the fields. */
  selectKind(kind: OffsetKind): void;
  /** Null, with the errors shown, unless the fields are valid. */
  validateOffset(): Pick<Pointing, 'offset'> | null;
}

export function useOffsetForm(initialOffset?: PointingOffset): OffsetForm {
  const [kind, setKind] = useState<OffsetKind>(initialOffset?.kind ?? 'none');
  const initialValues: Partial<Record<OffsetKey, number>> = initialOffset ?? {};
  const form = useNumberForm({
    out: { kind: 'length', isOptional: true, initialValue: initialValues.out },
    right: { kind: 'length', isOptional: true, initialValue: initialValues.right },
    up: { kind: 'length', isOptional: true, initialValue: initialValues.up },
    direction: { ...DIRECTION_RULE, initialValue: initialValues.direction },
    zenith: { ...ZENITH_RULE, initialValue: initialValues.zenith },
    distance: { ...DISTANCE_RULE, initialValue: initialValues.distance },
    extension: { ...DISTANCE_RULE, initialValue: initialValues.extension },
  });
  const keys = kind === 'none' ? [] : OFFSET_KINDS[kind].keys;
  const blankCount = keys.filter(form.isBlank).length;
  return {
    kind,
    form,
    isComplete: kind === 'distance' ? blankCount < keys.length : blankCount === 0,
    fillSecondSight(readings) {
      const isSecondSight =
        readings.distance === null
          ? kind === 'angle' || kind === 'remoteHeight'
          : kind === 'twoPrism';
      if (isSecondSight) form.fillFields({ ...readings, extension: form.values.extension });
      return isSecondSight;
    },
    selectKind(newKind) {
      setKind(newKind);
      // The rod stays the same from one shot to the next.
      form.fillFields({ extension: form.values.extension });
    },
    validateOffset() {
      if (kind === 'none') return {};
      if (!form.validateFields(keys)) return null;
      return {
        offset: {
          kind,
          ...Object.fromEntries(keys.map((key) => [key, form.values[key] ?? 0])),
        } as PointingOffset,
      };
    },
  };
}

export function OffsetFields({
  offset: { kind, form },
}: {
  offset: OffsetForm;
}): ReactElement | null {
  if (kind === 'none') return null;
  const { keys, hint } = OFFSET_KINDS[kind];
  return (
    <>
      <Row isWrapping style={{ alignItems: 'flex-start' }}>
        {keys.map((key) => (
          <NumberField
            key={key}
            label={formatLabel(FIELD_LABELS[key])}
            isExpanded
            {...form.getFieldProps(key)}
          />
        ))}
      </Row>
      <Text variant="label">{formatLabel(hint)}</Text>
    </>
  );
}

/** Chooses the kind of offset. */
export function OffsetKindKey({ offset }: { offset: OffsetForm }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const kinds = Object.keys(OFFSET_KINDS) as PointingOffset['kind'][];
  const items: MenuItem[] = [
    ...kinds.map((kind) => ({
      label: OFFSET_LABELS[kind],
      detail: OFFSET_KINDS[kind].hint,
      onPress: () => offset.selectKind(kind),
    })),
    ...includeIf(offset.kind !== 'none', {
      label: t('No offset'),
      onPress: () => offset.selectKind('none'),
    }),
  ];
  return (
    <>
      <CodeKey
        role="button"
        label={t('Offset')}
        isSelected={offset.kind !== 'none'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={t('Offset')} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
