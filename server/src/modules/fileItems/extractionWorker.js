// The worker thread of extractionProcess.js. It imports only the parser that its task needs.
import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { TextDecoder } from 'node:util';

/** @import { ExtractionTask } from './extraction.js' */

// A PDF that names a Chinese font without embedding it needs these character maps.
const CMAP_DIRECTORY = fileURLToPath(import.meta.resolve('pdfjs-dist/cmaps/'));
const LINE_BREAK_WITHIN_CHINESE = /(?<=\p{Script=Han})\n(?=\p{Script=Han})/gu;

/**
 * A file that is not UTF-8, or that has NUL bytes, has no searchable text.
 * @param {ExtractionTask} task
 */
async function readPlainText({ filePath }) {
  const bytes = await readFile(filePath);
  return isUtf8(bytes) && !bytes.includes(0) ? new TextDecoder().decode(bytes) : '';
}

/**
 * Returns what the preview shows, without the syntax.
 * @param {ExtractionTask} task
 */
async function readMarkdownText(task) {
  const { default: MarkdownIt } = await import('markdown-it');
  const markdown = (await readPlainText(task)).slice(0, task.maxTextLength);
  return new MarkdownIt()
    .parse(markdown, {})
    .map((block) =>
      (block.children ?? [block])
        .map((token) => (token.tag === 'br' ? '\n' : token.content))
        .join(''),
    )
    .filter((blockText) => blockText !== '')
    .join('\n');
}

/** @param {ExtractionTask} task */
async function readPdfText({ filePath, maxTextLength }) {
  const { getDocumentProxy } = await import('unpdf');
  const data = new Uint8Array(await readFile(filePath));
  const document = await getDocumentProxy(data, { cMapUrl: CMAP_DIRECTORY, verbosity: 0 });

  try {
    let text = '';
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
      if (text.length >= maxTextLength) break;
      const page = await document.getPage(pageNumber);
      for (const item of (await page.getTextContent()).items) {
        if ('str' in item) text += item.hasEOL ? `${item.str}\n` : item.str;
      }
      text += '\n';
    }
    return text.replace(LINE_BREAK_WITHIN_CHINESE, '');
  } finally {
    await document.destroy();
  }
}

/** @param {ExtractionTask} task */
async function readDocxText({ filePath }) {
  const { default: mammoth } = await import('mammoth');
  return (await mammoth.extractRawText({ path: filePath })).value;
}

const READERS = {
  text: readPlainText,
  markdown: readMarkdownText,
  pdf: readPdfText,
  docx: readDocxText,
};

/**
 * Returns text that PostgreSQL can store: without NUL or unpaired surrogates.
 * @param {ExtractionTask} task
 */
export default async function runExtractionTask(task) {
  const text = await READERS[task.format](task);
  return text.slice(0, task.maxTextLength).replaceAll('\0', '').toWellFormed();
}
