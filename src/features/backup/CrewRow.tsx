import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { reportWrite, useSettings, useStore } from '@/features/data';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { MAX_CREW_NAME_LENGTH } from '@/model/crew';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

const MAX_POINT_NUMBER = 999_999_999;

function CrewSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useStore();
  const { crew } = useSettings();
  const [name, setName] = useState(crew?.name ?? '');
  const rule = {
    kind: 'number',
    sign: 'positive',
    isOptional: true,
    validateValue: (value: number) =>
      Number.isInteger(value) && value <= MAX_POINT_NUMBER
        ? null
        : t('Enter a whole number of up to 9 digits'),
  } as const;
  const form = useNumberForm({
    first: { ...rule, initialValue: crew?.numberRange?.[0] },
    last: { ...rule, initialValue: crew?.numberRange?.[1] },
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { first, last } = form.values;
  const range: [number, number] = [first ?? 1, last ?? MAX_POINT_NUMBER];
  const isReversed = range[0] > range[1];

  async function saveCrew(): Promise<void> {
    setIsSubmitted(true);
    if (!form.validateFields(['first', 'last']) || isReversed) return;
    const newCrew = { name: name.trim(), numberRange: (first ?? last) === null ? null : range };
    if (await reportWrite(store.updateSettings((settings) => ({ ...settings, crew: newCrew }))))
      onClose();
  }

  return (
    <Sheet
      title={t('Your crew')}
      actions={<Button label={t('Save')} variant="primary" isExpanded onPress={saveCrew} />}
      onClose={onClose}
    >
      <TextField
        label={t('Crew name')}
        hint={t('Backups from this device carry it')}
        maxLength={MAX_CREW_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <NumberField label={t('First point number')} {...form.getFieldProps('first')} />
      <NumberField
        label={t('Last point number')}
        hint={t('New points in every project are numbered in this range')}
        {...form.getFieldProps('last')}
        {...(isSubmitted && isReversed && { error: t('The last number is below the first') })}
      />
    </Sheet>
  );
}

/** Shows and edits the name and the number range of this device's crew. */
export function CrewRow(): ReactElement {
  const { crew } = useSettings();
  const [isEditing, setIsEditing] = useState(false);
  const range = crew?.numberRange;
  const details = [
    crew?.name,
    range && t('Points {first} to {last}', { first: String(range[0]), last: String(range[1]) }),
  ];
  return (
    <>
      <ListRow
        title={t('Your crew')}
        detail={details.filter(Boolean).join(' · ') || t('Set a name and a range of point numbers')}
        icon={Users}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <CrewSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
