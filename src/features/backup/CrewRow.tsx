import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { reportWrite, useSettings, useStore } from '@/features/data';
import { MAX_CREW_NAME_LENGTH } from '@/model/crew';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

const MAX_POINT_NUMBER = 999_999_999;

function validatePointNumber(text: string): string | null {
  return /^(0*[1-9]\d{0,8})?$/.test(text) ? null : t('Enter a whole number of up to 9 digits');
}

function CrewSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useStore();
  const { crew } = useSettings();
  const [name, setName] = useState(crew?.name ?? '');
  const [firstText, setFirstText] = useState(String(crew?.numberRange?.[0] ?? ''));
  const [lastText, setLastText] = useState(String(crew?.numberRange?.[1] ?? ''));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [first, last] = [firstText.trim(), lastText.trim()];
  const range: [number, number] = [Number(first || 1), Number(last || MAX_POINT_NUMBER)];
  const firstError = validatePointNumber(first);
  const lastError =
    validatePointNumber(last) ??
    (range[0] > range[1] ? t('The last number is below the first') : null);

  async function saveCrew(): Promise<void> {
    setIsSubmitted(true);
    if (firstError ?? lastError) return;
    const newCrew = { name: name.trim(), numberRange: first || last ? range : null };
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
      <TextField
        label={t('First point number')}
        inputMode="numeric"
        value={firstText}
        error={isSubmitted ? firstError : null}
        onChangeText={setFirstText}
      />
      <TextField
        label={t('Last point number')}
        hint={t('New points in every project are numbered in this range')}
        inputMode="numeric"
        value={lastText}
        error={isSubmitted ? lastError : null}
        onChangeText={setLastText}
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
