import type { ReactElement } from 'react';

import { formatLabel, type Label, msg } from '@/core/message';
import { TITLE_FIELD_KEYS, type TitleFieldKey } from '@/model/planSheet';
import { Column } from '@/ui/layout';
import { TextField } from '@/ui/TextField';

import type { SheetOptionsProps } from './SheetLayoutOptions';

const MAX_FIELD_LENGTH = 120;
const MAX_NOTES_LENGTH = 2000;

const FIELD_TEXTS: Record<TitleFieldKey, { label: Label; hint?: Label }> = {
  title: { label: msg('Title'), hint: msg("Leave blank for the project's name") },
  firm: { label: msg('Firm') },
  client: { label: msg('Client') },
  surveyor: { label: msg('Surveyor') },
  number: { label: msg('Drawing number') },
  revision: { label: msg('Revision') },
  date: { label: msg('Date'), hint: msg("Leave blank for today's") },
  levelDatum: { label: msg('Level datum'), hint: msg('For example: AHD, from BM1 at 32.267 m') },
  notes: { label: msg('Notes'), hint: msg('Each line is one numbered note') },
};

export function SheetTitleOptions({
  options: { titleFields },
  onChange,
}: SheetOptionsProps): ReactElement {
  return (
    <Column>
      {TITLE_FIELD_KEYS.map((key) => (
        <TextField
          key={key}
          label={formatLabel(FIELD_TEXTS[key].label)}
          hint={formatLabel(FIELD_TEXTS[key].hint)}
          multiline={key === 'notes'}
          maxLength={key === 'notes' ? MAX_NOTES_LENGTH : MAX_FIELD_LENGTH}
          value={titleFields[key] ?? ''}
          onChangeText={(text) => onChange({ titleFields: { ...titleFields, [key]: text } })}
        />
      ))}
    </Column>
  );
}
