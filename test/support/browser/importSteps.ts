import { clickButton } from './app';
import { chooseFile } from './files';

/** Chooses a file on the Import screen. */
export function chooseImportFile(page, name, content) {
  return chooseFile(page, () => clickButton(page, 'Choose file'), { name, content });
}

/** An answer to one of the preview's questions. Its accessible name also holds its detail lines. */
export function getAnswer(page, label) {
  return page.getByRole('checkbox').filter({ has: page.getByText(label, { exact: true }) });
}
