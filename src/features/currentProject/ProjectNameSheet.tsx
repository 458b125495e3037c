import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { reportWrite } from '@/features/data';
import { MAX_PROJECT_NAME_LENGTH } from '@/model/project';
import { NameSheet } from '@/ui/NameSheet';

interface ProjectNameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  saveName: (name: string) => Promise<unknown>;
  onClose: () => void;
}

function validateName(name: string): string | null {
  const characterCount = [...name].length;
  if (characterCount === 0) return t('Enter a project name');
  if (characterCount <= MAX_PROJECT_NAME_LENGTH) return null;
  return t('Use at most {limit} characters (now {characterCount})', {
    limit: MAX_PROJECT_NAME_LENGTH,
    characterCount,
  });
}

export function ProjectNameSheet({ saveName, ...props }: ProjectNameSheetProps): ReactElement {
  return (
    <NameSheet
      {...props}
      label={t('Project name')}
      validateName={validateName}
      onSave={(name) => reportWrite(saveName(name))}
    />
  );
}
