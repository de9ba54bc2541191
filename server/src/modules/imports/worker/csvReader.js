import { Blob } from 'node:buffer';
import { text as readStreamText } from 'node:stream/consumers';
import { TextDecoderStream } from 'node:stream/web';
import { CsvError, parse as parseCsv } from 'csv-parse/sync';
import {
  convertCell,
  hasContent,
  RefusalError,
  requireAllowedSize,
  serializeSheet,
} from './sheets.js';

/** @import { Options } from 'csv-parse/sync' */
/** @import { ReadingTask, SerializedSheet, SheetRow } from '../reading.js' */

const DELIMITERS = [',', ';', '\t'];
const SAMPLE_ROW_COUNT = 50;
const MAX_SAMPLE_LENGTH = 50_000;
/** Includes rows of bare delimiters, which take as long to parse as any other. */
const MAX_RECORD_COUNT = 100_000;

/** @type {Options} */
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
};

/**
 * Excel saves a row of bare delimiters for each formatted row, up to a million of them.
 * @param {string} text
 */
function removeTrailingEmptyRows(text) {
  let endIndex = text.length;
  for (let index = endIndex - 1; /[\s,;]/.test(text.charAt(index)); index -= 1) {
    if (/[\r\n]/.test(text.charAt(index))) endIndex = index;
  }
  return text.slice(0, endIndex);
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
    const cellCounts = parseCsv(text.slice(0, MAX_SAMPLE_LENGTH), options)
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
export async function readCsv(bytes, { encoding, limits }) {
  // A stream, because Node 20's TextDecoder.decode reads windows-1252 as ISO 8859-1.
  const text = await readStreamText(
    new Blob([bytes]).stream().pipeThrough(new TextDecoderStream(encoding, { fatal: true })),
  ).catch(() => Promise.reject(new RefusalError({ code: 'import_encoding_invalid' })));

  /** @type {SheetRow[]} */
  const rows = [];
  let recordCount = 0;
  try {
    parseCsv(removeTrailingEmptyRows(text), {
      ...CSV_OPTIONS,
      delimiter: chooseDelimiter(text),
      on_record(record, { empty_lines: emptyLineCount }) {
        recordCount += 1;
        if (recordCount > MAX_RECORD_COUNT) {
          throw new RefusalError({ code: 'import_too_many_rows' });
        }
        const row = { rowNumber: recordCount + emptyLineCount, cells: record.map(convertCell) };
        if (hasContent(row)) rows.push(row);
        requireAllowedSize({ rowCount: rows.length, columnCount: record.length }, limits);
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
