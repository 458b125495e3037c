import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { reportWrite, useProjects } from '@/features/data';
import { getNameKey } from '@/model/pointNames';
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
  const projects = useProjects().data;
  const isTaken = (name: string): boolean =>
    getNameKey(name) !== getNameKey(props.initialName ?? '') &&
    Boolean(projects?.some((project) => getNameKey(project.name) === getNameKey(name)));
  return (
    <NameSheet
      {...props}
      label={t('Project name')}
      validateName={(name) =>
        isTaken(name) ? t('Another project has this name') : validateName(name)
      }
      onSave={(name) => reportWrite(saveName(name))}
    />
  );
}
