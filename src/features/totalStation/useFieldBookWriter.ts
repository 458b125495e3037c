import { useRef, useState } from 'react';

import type { ProjectReader } from '@/application/projectReader';
import { type InputError, type Outcome } from '@/core/outcome';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import { type ChangeSet, isEmptyChangeSet } from '@/model/changeSet';
import { formatRichText } from '@/quantities/formatQuantity';

type FieldBookCommand = (reader: ProjectReader, projectId: string) => Promise<Outcome<ChangeSet>>;

interface FieldBookWriter {
  /** Why the last command was refused, if the cause is its name field. */
  nameError: string | undefined;
  /** Any other cause. */
  error: string | undefined;
  clearErrors(): void;
  /** With `review`, it is saved as a correction. Resolves to whether it was saved; a call during another is not. */
  writeCommand(
    command: FieldBookCommand,
    review?: Parameters<ReturnType<typeof useCorrectionWriter>>[1],
  ): Promise<boolean>;
}

export function useFieldBookWriter(): FieldBookWriter {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const format = useDisplayFormat();
  const writeChanges = useProjectWriter();
  const writeCorrection = useCorrectionWriter();
  const [inputError, setInputError] = useState<InputError | null>(null);
  const isWritingRef = useRef(false);
  const message = inputError ? formatRichText(inputError.message, format) : undefined;
  const isNameError = inputError?.path[0] === 'name';
  return {
    nameError: isNameError ? message : undefined,
    error: isNameError ? undefined : message,
    clearErrors: () => setInputError(null),
    async writeCommand(command, review) {
      if (isWritingRef.current) return false;
      isWritingRef.current = true;
      let isAccepted = false;
      const planChanges = async (): Promise<ChangeSet> => {
        const outcome = await command(store, projectId);
        isAccepted = outcome.ok;
        setInputError(outcome.ok ? null : outcome.errors[0]);
        return outcome.ok ? outcome.value : {};
      };
      try {
        // A refused command must not open an empty review.
        if (review?.isAlwaysReviewed && isEmptyChangeSet(await planChanges())) return false;
        return (
          (await (review ? writeCorrection(planChanges, review) : writeChanges(planChanges))) &&
          isAccepted
        );
      } finally {
        isWritingRef.current = false;
      }
    },
  };
}
