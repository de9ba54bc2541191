import { pressButton } from './app';

/** Presses the import screen's button and chooses a file with `content`: bytes, or CSV lines. */
export async function chooseSpreadsheet(page, buttonLabel, name, content) {
  const buffer = Array.isArray(content) ? Buffer.from(content.join('\r\n')) : content;
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonLabel);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
