// Type-checked JavaScript, because a worker thread loads its file without a TypeScript loader.
import { Blob } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { text as readStreamText } from 'node:stream/consumers';
import { TextDecoderStream } from 'node:stream/web';
import { CsvError, parse as parseCsv } from 'csv-parse/sync';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

/** @import { Options } from 'csv-parse/sync' */
/** @import { CellValue } from 'read-excel-file/universal' */
/** @import { Cell, ReadingResult, ReadingTask, Refusal, SerializedSheet, SheetRow } from './reading.js' */

const ZIP_SIGNATURE = 'PK\x03\x04';
const CSV_EXTENSIONS = ['.csv', '.tsv', '.txt', ''];
const DELIMITERS = [',', ';', '\t'];
const SAMPLE_ROW_COUNT = 50;
const CHUNK_ROW_COUNT = 100;
/** Longer than any valid value, so a truncated cell is still reported as too long. */
const MAX_CELL_LENGTH = 5000;
const MAX_XLSX_ROW_NUMBER = 1_048_576;

/** @type {Options} */
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
};

class RefusalError extends Error {
  /** @param {Refusal} refusal */
  constructor(refusal) {
    super(refusal.code);
    this.refusal = refusal;
  }
}

/** @type {(value: CellValue | null) => Cell} */
function convertCell(value) {
  if (typeof value === 'number') return Number.isFinite(value) ? value : String(value);
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return String(value ?? '')
    .trim()
    .slice(0, MAX_CELL_LENGTH);
}

/** @type {(row: SheetRow) => boolean} */
function hasContent({ cells }) {
  return cells.some((cell) => cell !== '');
}

/** @type {(name: string, rows: SheetRow[]) => SerializedSheet} */
function serializeSheet(name, rows) {
  const chunks = [];
  for (let offset = 0; offset < rows.length; offset += CHUNK_ROW_COUNT) {
    chunks.push(JSON.stringify(rows.slice(offset, offset + CHUNK_ROW_COUNT)));
  }
  const columnCount = rows.reduce(
    (count, { cells }) => Math.max(count, cells.findLastIndex((cell) => cell !== '') + 1),
    0,
  );
  return { name, chunks, columnCount };
}

/**
 * Chooses the delimiter that splits the most rows into one number of cells.
 * @param {string} text
 */
function chooseDelimiter(text) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = {
      ...CSV_OPTIONS,
      delimiter,
      to: SAMPLE_ROW_COUNT,
      skip_records_with_error: true,
    };
    const cellCounts = parseCsv(text.slice(0, SAMPLE_ROW_COUNT * 1000), options)
      .map((record) => record.length)
      .filter((cellCount) => cellCount > 1);
    return cellCounts.map((cellCount) => ({
      delimiter,
      cellCount,
      rowCount: cellCounts.filter((count) => count === cellCount).length,
    }));
  });
  candidates.sort(
    (first, second) => second.rowCount - first.rowCount || second.cellCount - first.cellCount,
  );
  return candidates[0]?.delimiter ?? ',';
}

/** @type {(bytes: Uint8Array, task: ReadingTask) => Promise<SerializedSheet[]>} */
async function readCsv(bytes, { encoding, limits }) {
  // A stream, because Node 20's TextDecoder.decode reads windows-1252 as ISO 8859-1.
  const text = await readStreamText(
    new Blob([bytes]).stream().pipeThrough(new TextDecoderStream(encoding, { fatal: true })),
  ).catch(() => Promise.reject(new RefusalError({ code: 'import_encoding_invalid' })));

  /** @type {SheetRow[]} */
  const rows = [];
  let recordCount = 0;
  try {
    parseCsv(text, {
      ...CSV_OPTIONS,
      delimiter: chooseDelimiter(text),
      on_record(record, { empty_lines: emptyLineCount }) {
        recordCount += 1;
        if (record.length > limits.columnCount)
          throw new RefusalError({ code: 'import_too_many_columns' });
        const row = { rowNumber: recordCount + emptyLineCount, cells: record.map(convertCell) };
        if (hasContent(row)) rows.push(row);
        if (rows.length > limits.rowCount + limits.leadingRowCount) {
          throw new RefusalError({ code: 'import_too_many_rows' });
        }
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = recordCount + Number(error.empty_lines) + 1;
    throw new RefusalError({ code: 'import_quote_invalid', rowNumber });
  }
  return [serializeSheet('', rows)];
}

/**
 * Counts the cells from A1 to the last row and column with a value. read-excel-file allocates all
 * of them, however small the file is.
 * @param {string} xml
 */
function countSpannedCells(xml) {
  let rowCount = 0;
  let columnCount = 0;
  for (const [tag] of xml.matchAll(/<(?:\w+:)?(?:c|row)\s[^<>]*>/g)) {
    const [, letters = '', digits = '0'] = /\sr\s*=\s*["']([A-Z]*)([^"']*)/.exec(tag) ?? [];
    if (!(Number(digits) <= MAX_XLSX_ROW_NUMBER)) return Infinity;
    if (letters === '' || tag.endsWith('/>')) continue;

    const columnNumber = [...letters].reduce(
      (total, letter) => total * 26 + parseInt(letter, 36) - 9,
      0,
    );
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(columnCount, columnNumber);
  }
  return rowCount * columnCount;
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
      if (unpackedBytes > limits.unpackedBytes)
        throw new RefusalError({ code: 'import_unpacked_too_large' });
      return /\.(xml|rels)$/.test(name);
    },
  });

  let cellCount = 0;
  for (const [name, content] of Object.entries(parts)) {
    const xml = strFromU8(content);
    cellCount += countSpannedCells(xml);
    if (cellCount > (limits.rowCount + limits.leadingRowCount) * limits.columnCount) {
      throw new RefusalError({ code: 'import_too_many_cells' });
    }
    // read-excel-file returns an error cell such as #REF! as empty, which would hide the error.
    if (xml.includes(' t="e"'))
      parts[name] = strToU8(xml.replace(/(<c\s[^<>]*)t="e"/g, '$1t="str"'));
  }
  return zipSync(parts, { level: 0 });
}

/** @type {(bytes: Uint8Array, task: ReadingTask) => Promise<SerializedSheet[]>} */
async function readWorkbook(bytes, task) {
  const sheets = await readXlsxFile(unpackWorkbook(bytes, task));
  // Many cells can reference one shared string, so their text can exceed the unpacked size.
  let textLength = 0;
  return sheets.map(({ sheet, data }) => {
    const rows = data
      .map((values, index) => ({ rowNumber: index + 1, cells: values.map(convertCell) }))
      .filter(hasContent);
    for (const { cells } of rows) {
      textLength += cells.join('').length;
      if (textLength > task.limits.unpackedBytes)
        throw new RefusalError({ code: 'import_unpacked_too_large' });
    }
    return serializeSheet(sheet, rows);
  });
}

/** @type {(task: ReadingTask) => Promise<ReadingResult>} */
export default async function runReadingTask(task) {
  const bytes = await readFile(task.filePath);
  try {
    if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
      return { format: 'xlsx', sheets: await readWorkbook(bytes, task) };
    }
    if (CSV_EXTENSIONS.includes(task.extension))
      return { format: 'csv', sheets: await readCsv(bytes, task) };
    return { code: 'import_file_unreadable' };
  } catch (error) {
    return error instanceof RefusalError
      ? error.refusal
      : { code: 'import_file_unreadable', cause: String(error) };
  }
}
