import { type ReactElement, type ReactNode, useRef, useState } from 'react';

import type { PointLabel } from '@/application/measurement/planCapture';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { MAX_POINT_CODE_LENGTH, MAX_POINT_NAME_LENGTH } from '@/model/point';
import { findSuffixedName } from '@/model/pointNames';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

import { CodeChoice } from './CodeChoice';

const MAX_CODE_OPTION_COUNT = 10;

interface NameError {
  message: string;
  suffixedName?: string;
}

interface PointNameSheetProps {
  title: string;
  initialLabel: PointLabel;
  /** The point being renamed, whose own name is not a duplicate. */
  pointId?: string;
  recentCodes: string[];
  /** Resolves to true on success, which closes the sheet. */
  onSave: (label: PointLabel) => boolean | Promise<boolean>;
  onClose: () => void;
  /** Shown under the fields. */
  children?: ReactNode;
}

/** Asks for a unique name and an optional code. A duplicate name is offered a suffix. */
export function PointNameSheet({
  title,
  initialLabel,
  pointId,
  recentCodes,
  onSave,
  onClose,
  children,
}: PointNameSheetProps): ReactElement {
  const store = useStore();
  const { id: projectId } = useCurrentProject();
  const [name, setName] = useState(initialLabel.name);
  const [code, setCode] = useState(initialLabel.code ?? '');
  const [error, setError] = useState<NameError | null>(null);
  const isSavingRef = useRef(false);

  async function findNameError(chosenName: string): Promise<NameError | null> {
    if (chosenName === '') return { message: t('Enter a name') };
    const points = await store.getPoints(projectId);
    const isTaken = (candidate: string): boolean => {
      const owner = points.findByName(candidate);
      return owner !== undefined && owner.id !== pointId;
    };
    if (!isTaken(chosenName)) return null;
    const message = t('{chosenName} is already in this project', { chosenName });
    const freeName = findSuffixedName(chosenName, isTaken);
    return freeName.length > MAX_POINT_NAME_LENGTH
      ? { message }
      : { message, suffixedName: freeName };
  }

  async function saveLabel(chosenName = name.trim()): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const nameError = await findNameError(chosenName);
    if (nameError) setError(nameError);
    else if (await onSave({ name: chosenName, code: code.trim() || null })) return onClose();
    isSavingRef.current = false;
  }

  const suffixedName = error?.suffixedName;
  const actions = (
    <>
      <Button label={t('Cancel')} isExpanded onPress={onClose} />
      <Button label={t('Save')} variant="primary" isExpanded onPress={() => saveLabel()} />
    </>
  );
  const inputProps = {
    autoCapitalize: 'characters',
    autoCorrect: false,
    selectTextOnFocus: true,
    enterKeyHint: 'done',
    onSubmitEditing: () => saveLabel(),
  } as const;
  return (
    <Sheet title={title} actions={actions} onClose={onClose}>
      <TextField
        {...inputProps}
        label={t('Point name')}
        maxLength={MAX_POINT_NAME_LENGTH}
        value={name}
        error={error?.message}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
      >
        {suffixedName && (
          <Button
            label={t('Use {suffixedName}', { suffixedName })}
            onPress={() => saveLabel(suffixedName)}
          />
        )}
      </TextField>
      <TextField
        {...inputProps}
        label={t('Code (optional)')}
        maxLength={MAX_POINT_CODE_LENGTH}
        value={code}
        onChangeText={setCode}
      >
        <CodeChoice
          codes={recentCodes.slice(0, MAX_CODE_OPTION_COUNT)}
          value={code.trim()}
          onChange={setCode}
        />
      </TextField>
      {children}
    </Sheet>
  );
}
