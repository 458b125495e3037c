import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { formatLabel, t } from '@/core/message';
import {
  MAX_LIBRARY_TEXT_LENGTH,
  parseSpellings,
  validateCommand,
} from '@/domain/fieldCodes/editLibrary';
import { findFieldCode } from '@/domain/fieldCodes/grammar';
import { type CodeLibrary, COMMAND_TYPES } from '@/model/codeLibrary';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { COMMAND_LABELS } from '../codeLabels';
import { FormSheet } from './FormSheet';
import { useLibraryWriter } from './useLibraryWriter';

function parseCommands(texts: Record<string, string>): CodeLibrary['commands'] {
  const entries = COMMAND_TYPES.map((type) => [type, parseSpellings(texts[type])]);
  return Object.fromEntries(entries);
}

export function CommandsSheet({
  library,
  onClose,
}: {
  library: CodeLibrary;
  onClose: () => void;
}): ReactElement {
  const writeLibrary = useLibraryWriter();
  const form = useFormik({
    initialValues: Object.fromEntries(
      COMMAND_TYPES.map((type) => [type, library.commands[type].join(' ')]),
    ),
    validate(texts) {
      const errors = COMMAND_TYPES.flatMap((type) => {
        const error = validateCommand(parseCommands(texts), type);
        return error ? [[type, formatLabel(error)]] : [];
      });
      return Object.fromEntries(errors);
    },
    async onSubmit(texts) {
      const commands = parseCommands(texts);
      if (await writeLibrary((current) => ({ ...current, commands }), t('Commands saved')))
        onClose();
    },
  });
  const saveButton = (
    <Button
      label={t('Save')}
      variant="primary"
      isExpanded
      disabledReason={Object.values(form.errors)[0]}
      onPress={form.submitForm}
    />
  );
  return (
    <FormSheet
      isDirty={form.dirty}
      title={t('Line commands')}
      actions={saveButton}
      onClose={onClose}
    >
      <Text color="mutedText">
        {t('A command follows a code, as in EP1 END. Separate its spellings with spaces.')}
      </Text>
      {COMMAND_TYPES.map((type) => {
        const spelling = parseSpellings(form.values[type]).find((word) =>
          findFieldCode(library, word),
        );
        return (
          <TextField
            key={type}
            label={formatLabel(COMMAND_LABELS[type])}
            hint={spelling && t('{spelling} is also a code, and is read as the code', { spelling })}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_LIBRARY_TEXT_LENGTH}
            value={form.values[type]}
            error={form.errors[type]}
            onChangeText={form.handleChange(type)}
          />
        );
      })}
    </FormSheet>
  );
}
