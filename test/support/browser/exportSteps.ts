import { clickButton, clickRow, getDialog } from './app';
import { captureDownload } from './files';

/** Shares the file of the open export sheet, once it is prepared. */
export async function confirmExport(page, formatLabel) {
  const file = await captureDownload(page, () =>
    clickButton(getDialog(page), `Export ${formatLabel}`),
  );
  await getDialog(page).waitFor({ state: 'detached' });
  return file;
}

/** On the Export screen, exports the default contents in one format. */
export async function exportFormat(page, formatLabel) {
  await clickRow(page, formatLabel);
  return confirmExport(page, formatLabel);
}
