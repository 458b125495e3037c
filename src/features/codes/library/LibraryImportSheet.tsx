import { type ReactElement, useState } from 'react';

import { formatLabel, t } from '@/core/message';
import type { Warning } from '@/core/outcome';
import {
  compareLibraries,
  mergeLibraries,
  type PartialLibrary,
} from '@/domain/fieldCodes/editLibrary';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import type { CodeLibrary } from '@/model/codeLibrary';
import { formatRichText } from '@/quantities/formatQuantity';
import { formatNameList } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { COMMAND_LABELS } from '../codeLabels';
import { useLibraryWriter } from './useLibraryWriter';

/** Codes from a file, another project or the default library. */
export interface LibraryImport {
  sourceName: string;
  added: PartialLibrary;
  warnings: Warning[];
}

interface LibraryImportSheetProps extends LibraryImport {
  library: CodeLibrary;
  onClose: () => void;
}

/** Names the codes that an import adds, changes and removes before it is written. */
export function LibraryImportSheet({
  library,
  sourceName,
  added,
  warnings,
  onClose,
}: LibraryImportSheetProps): ReactElement {
  const format = useDisplayFormat();
  const writeLibrary = useLibraryWriter();
  const [mode, setMode] = useState<'merge' | 'replace'>('replace');
  const editLibrary = (current: CodeLibrary): CodeLibrary =>
    mergeLibraries(mode === 'replace' ? { ...current, codes: [] } : current, added);
  const { addedCodes, changedCodes, removedCodes, changedCommands } = compareLibraries(
    library,
    editLibrary(library),
  );
  const groups = [
    { title: t('{count} added', { count: addedCodes.length }), names: addedCodes },
    { title: t('{count} changed', { count: changedCodes.length }), names: changedCodes },
    { title: t('{count} removed', { count: removedCodes.length }), names: removedCodes },
    {
      title: t('Commands spelt differently'),
      names: changedCommands.map((type) => formatLabel(COMMAND_LABELS[type])),
    },
  ].filter(({ names }) => names.length > 0);

  const importCodes = async (): Promise<void> => {
    if (await writeLibrary(editLibrary, t('Code library changed'))) onClose();
  };
  return (
    <Sheet
      title={sourceName}
      actions={
        <Button label={t('Use these codes')} variant="primary" isExpanded onPress={importCodes} />
      }
      onClose={onClose}
    >
      <Choice
        label={t('The codes that this project has')}
        options={[
          { value: 'replace', label: t('Replace them') },
          { value: 'merge', label: t('Add to them') },
        ]}
        value={mode}
        onChange={setMode}
      />
      <Column gap="none">
        {groups.map(({ title, names }) => (
          <ListRow key={title} title={title} detail={formatNameList(names, 60)} />
        ))}
      </Column>
      {groups.length === 0 && (
        <Text>{t('Nothing changes: this project already has these codes.')}</Text>
      )}
      {warnings.map(({ code, message }) => (
        <Notice key={code} status="warning" message={formatRichText(message, format)} />
      ))}
    </Sheet>
  );
}
