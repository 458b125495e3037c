import {
  answerFilePicker,
  interceptDownload,
  locateControl,
  readDownloadedBytes,
} from './pageScripts';
import { waitUntil } from './waitUntil';

/** Adds the user's actions to a browser from `launchFirefox` or `launchWebKit`. */
export function createSteps(browser) {
  const waitForScript = (description, script, ...args) =>
    waitUntil(description, () => browser.runScript(script, ...args));

  const waitForText = (text) =>
    waitForScript(`text "${text}"`, (value) => document.body.innerText.includes(value), text);

  async function clickControls(...names) {
    for (const name of names)
      await browser.clickAt(await waitForScript(`control "${name}"`, locateControl, name));
  }

  /** A newline in `text` presses Enter, which moves to the next field. */
  async function typeIntoField(name, text) {
    await clickControls(name);
    await waitForScript(
      `focus in "${name}"`,
      (label) => document.activeElement.ariaLabel === label,
      name,
    );
    await browser.typeText(text);
  }

  return {
    ...browser,
    waitForScript,
    waitForText,
    clickControls,
    typeIntoField,
    async leaveScreen(controlName = 'Back') {
      const pathname = await browser.runScript(() => location.pathname);
      await clickControls(controlName);
      await waitForScript(
        `a path other than ${pathname}`,
        (path) => location.pathname !== path,
        pathname,
      );
    },
    async createProject(name) {
      await clickControls('Create project');
      await typeIntoField('Project name', name);
      await clickControls('Create');
      await waitForScript(`project "${name}"`, locateControl, name);
    },
    async chooseFile(controlName, fileName, content) {
      await browser.runScript(answerFilePicker, fileName, [...Buffer.from(content)]);
      await clickControls(controlName);
    },
    async downloadFile(...controlNames) {
      await browser.runScript(interceptDownload);
      await clickControls(...controlNames);
      return Buffer.from(await waitForScript('a download', readDownloadedBytes));
    },
  };
}
