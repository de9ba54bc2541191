// This directory is type-checked JavaScript, because a worker thread has no TypeScript loader.
import { readFile } from 'node:fs/promises';
import { readCsv } from './csvReader.js';
import { RefusalError } from './sheets.js';
import { readWorkbook } from './workbookReader.js';

/** @import { ReadingResult, ReadingTask } from '../reading.js' */

const ZIP_SIGNATURE = 'PK\x03\x04';
const CSV_EXTENSIONS = ['.csv', '.tsv', '.txt', ''];

/** @type {(task: ReadingTask) => Promise<ReadingResult>} */
export default async function runReadingTask(task) {
  const bytes = await readFile(task.filePath);
  try {
    if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
      return { format: 'xlsx', sheets: await readWorkbook(bytes, task) };
    }
    if (CSV_EXTENSIONS.includes(task.extension)) {
      return { format: 'csv', sheets: await readCsv(bytes, task) };
    }
    return { code: 'import_file_unreadable' };
  } catch (error) {
    return error instanceof RefusalError
      ? error.refusal
      : { code: 'import_file_unreadable', cause: String(error) };
  }
}
