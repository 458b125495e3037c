import Copy from 'lucide-react-native/icons/copy';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Import from 'lucide-react-native/icons/import';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import Spline from 'lucide-react-native/icons/spline';
import { type ReactElement, useState } from 'react';

import { readCodeLibrary } from '@/application/codes/readCodedDrawing';
import { t } from '@/core/message';
import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { describeReadError, reportWrite, useProjects, useStore } from '@/features/data';
import { useFileExport } from '@/features/sharing/useFileExport';
import { MAX_LIBRARY_FILE_BYTES, readLibraryCsv } from '@/formats/codes/readLibraryCsv';
import { writeLibraryCsv } from '@/formats/codes/writeLibraryCsv';
import { CSV_MIME_TYPE } from '@/formats/csv/writeCsv';
import { buildFileName } from '@/formats/fileName';
import type { CodeLibrary } from '@/model/codeLibrary';
import { formatRichText } from '@/quantities/formatQuantity';
import type { OutputFile } from '@/services/device';
import { useServices } from '@/services/services';
import { MenuButton, MenuSheet } from '@/ui/MenuSheet';
import { showErrorToast, showToast } from '@/ui/overlay/toast';

import { CommandsSheet } from './CommandsSheet';
import { type LibraryImport, LibraryImportSheet } from './LibraryImportSheet';
/** The library's commands, and the ways in which it enters and leaves a project. */
export function LibraryMenu({ library }: { library: CodeLibrary }): ReactElement {
  const store = useStore();
  const { filePicker } = useServices();
  const project = useCurrentProject();
  const format = useDisplayFormat();
  const exportFile = useFileExport();
  const otherProjects = useProjects().data?.filter(({ id }) => id !== project.id) ?? [];
  const [openSheet, setOpenSheet] = useState<'commands' | 'projects' | null>(null);
  const [libraryImport, setLibraryImport] = useState<LibraryImport | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function importFile(): Promise<void> {
    const file = await filePicker.pickFile();
    if (!file) return;
    if (file.size > MAX_LIBRARY_FILE_BYTES)
      return showErrorToast(t('A code library is at most 2 MB. Choose another file.'));
    const outcome = readLibraryCsv(await file.readBytes());
    if (!outcome.ok) return showErrorToast(formatRichText(outcome.errors[0].message, format));
    setLibraryImport({ sourceName: file.name, added: outcome.value, warnings: outcome.warnings });
  }

  const buildFile = (): OutputFile => ({
    name: buildFileName({
      projectName: project.name,
      type: 'codes',
      time: Date.now(),
      extension: 'csv',
    }),
    mimeType: CSV_MIME_TYPE,
    content: writeLibraryCsv(library),
  });

  async function saveForNewProjects(): Promise<void> {
    const isSaved = await reportWrite(
      store.updateSettings((settings) => ({ ...settings, codeLibrary: library })),
    );
    if (isSaved) showToast({ message: t('New projects start with these codes') });
  }

  const projectItems = otherProjects.map(({ id, name }) => ({
    label: name,
    onPress: () =>
      readCodeLibrary(store, id).then(
        (addedLibrary) => setLibraryImport({ sourceName: name, added: addedLibrary, warnings: [] }),
        (error) => showErrorToast(describeReadError(error)),
      ),
  }));
  return (
    <>
      <MenuButton
        label={t('Library menu')}
        title={t('Code library')}
        items={[
          {
            label: t('Line commands'),
            detail: t('How start, end, close and curve are spelt'),
            icon: Spline,
            onPress: () => setOpenSheet('commands'),
          },
          {
            label: t('Import CSV'),
            icon: Import,
            onPress: () =>
              importFile().catch(() => showErrorToast(t('The file could not be read'))),
          },
          { label: t('Export CSV'), icon: Share, onPress: () => exportFile(buildFile) },
          {
            label: t('Copy from a project'),
            icon: Copy,
            disabledReason: otherProjects.length === 0 ? t('There is no other project') : null,
            onPress: () => setOpenSheet('projects'),
          },
          { label: t('Use for new projects'), icon: FolderPlus, onPress: saveForNewProjects },
          {
            label: t('Restore the default codes'),
            icon: RotateCcw,
            onPress: () =>
              setLibraryImport({
                sourceName: t('Default codes'),
                added: DEFAULT_CODE_LIBRARY,
                warnings: [],
              }),
          },
        ]}
      />
      {openSheet === 'commands' && <CommandsSheet library={library} onClose={closeSheet} />}
      {openSheet === 'projects' && (
        <MenuSheet title={t('Copy codes from')} items={projectItems} onClose={closeSheet} />
      )}
      {libraryImport && (
        <LibraryImportSheet
          {...libraryImport}
          library={library}
          onClose={() => setLibraryImport(null)}
        />
      )}
    </>
  );
}
