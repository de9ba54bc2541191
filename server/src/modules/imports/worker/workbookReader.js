import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {
  convertCell,
  hasContent,
  RefusalError,
  requireAllowedSize,
  serializeSheet,
} from './sheets.js';

/** @import { ReadingTask, SerializedSheet } from '../reading.js' */

const MAX_XLSX_ROW_NUMBER = 1_048_576;

/**
 * Measures a sheet's cells with values from their addresses, which is much quicker than parsing it.
 * @param {string} xml
 */
function measureSheet(xml) {
  const size = { rowCount: 0, columnCount: 0, lastRowNumber: 0 };
  for (const [tag] of xml.matchAll(/<(?:\w+:)?(?:c|row)\s[^<>]*>/g)) {
    const [, letters = '', digits = '0'] = /\sr\s*=\s*["']([A-Z]*)([^"']*)/.exec(tag) ?? [];
    const rowNumber = Number(digits);
    if (!(rowNumber <= MAX_XLSX_ROW_NUMBER)) throw new Error(`Invalid row number "${digits}"`);
    if (letters === '' || tag.endsWith('/>')) continue;

    const columnNumber = [...letters].reduce(
      (total, letter) => total * 26 + parseInt(letter, 36) - 9,
      0,
    );
    size.columnCount = Math.max(size.columnCount, columnNumber);
    if (rowNumber > size.lastRowNumber) {
      size.rowCount += 1;
      size.lastRowNumber = rowNumber;
    }
  }
  return size;
}

/**
 * Checks the limits and returns an uncompressed archive of the workbook's XML parts.
 * @type {(bytes: Uint8Array, task: ReadingTask) => Uint8Array}
 */
function unpackWorkbook(bytes, { limits }) {
  let unpackedBytes = 0;
  // fflate inflates no entry past its declared size, so a false size cannot exceed the limit.
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > limits.unpackedBytes) {
        throw new RefusalError({ code: 'import_unpacked_too_large' });
      }
      return /\.(xml|rels)$/.test(name);
    },
  });

  let cellCount = 0;
  for (const [name, content] of Object.entries(parts)) {
    const xml = strFromU8(content);
    const size = measureSheet(xml);
    requireAllowedSize(size, limits);
    // read-excel-file allocates every cell from A1 to the last value, however small the file is.
    cellCount += size.lastRowNumber * size.columnCount;
    if (cellCount > (limits.rowCount + limits.leadingRowCount) * limits.columnCount) {
      throw new RefusalError({ code: 'import_too_many_cells' });
    }
    // read-excel-file returns an error cell such as #REF! as empty, which would hide the error.
    if (xml.includes(' t="e"')) {
      parts[name] = strToU8(xml.replace(/(<c\s[^<>]*)t="e"/g, '$1t="str"'));
    }
  }
  return zipSync(parts, { level: 0 });
}

/** @type {(bytes: Uint8Array, task: ReadingTask) => Promise<SerializedSheet[]>} */
export async function readWorkbook(bytes, task) {
  const sheets = await readXlsxFile(unpackWorkbook(bytes, task));
  // Many cells can reference one shared string, so their text can exceed the unpacked size.
  let textLength = 0;
  return sheets.map(({ sheet, data }) => {
    const rows = data
      .map((values, index) => ({ rowNumber: index + 1, cells: values.map(convertCell) }))
      .filter(hasContent);
    for (const { cells } of rows) {
      textLength += cells.join('').length;
      if (textLength > task.limits.unpackedBytes) {
        throw new RefusalError({ code: 'import_unpacked_too_large' });
      }
    }
    return serializeSheet(sheet, rows);
  });
}
