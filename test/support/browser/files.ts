import { readFile } from 'node:fs/promises';

/** Runs `action` and returns the file that it downloads. `text` keeps a byte order mark. */
export async function captureDownload(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, text: bytes.toString('utf8') };
}

/** Runs `action` and answers the file picker that it opens. `content` is text or bytes. */
export async function chooseFile(page, action, { name, content }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
