import { parseCsvRecords } from '../csvRecords';
import { readPdfText } from '../pdfText';
import { clickButton, clickRow, getDialog, selectMenuItem } from './app';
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

/** The rows of the file from the current screen's Export CSV. */
export async function exportCsvRecords(page) {
  const { text } = await captureDownload(page, () => clickButton(page, 'Export CSV'));
  return parseCsvRecords(text);
}

/** The text of the open calculation's PDF sheet. */
export async function exportPdfText(page) {
  const { bytes } = await captureDownload(page, () =>
    selectMenuItem(page, 'Calculation menu', 'Export PDF'),
  );
  return readPdfText(bytes);
}
