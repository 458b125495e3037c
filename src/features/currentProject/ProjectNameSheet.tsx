import type { ReactElement } from 'react';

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
  if (characterCount === 0) return 'Enter a project name';
  if (characterCount <= MAX_PROJECT_NAME_LENGTH) return null;
  return `Use at most ${MAX_PROJECT_NAME_LENGTH} characters (now ${characterCount})`;
}

export function ProjectNameSheet({ saveName, ...props }: ProjectNameSheetProps): ReactElement {
  return (
    <NameSheet
      {...props}
      label="Project name"
      validateName={validateName}
      onSave={(name) => reportWrite(saveName(name))}
    />
  );
}
