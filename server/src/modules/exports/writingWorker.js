// Type-checked JavaScript, because a worker thread loads its file without a TypeScript loader.
import writeXlsxFile from 'write-excel-file/node';

/** @import { Cell } from 'write-excel-file/node' */
/** @import { WritingTask } from './workbook.js' */
/** @typedef {string | number | null} Value */

const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 48;
const COLUMN_PADDING = 3;
const MEASURED_ROW_COUNT = 200;
/** Excel refuses a file with a longer cell. */
const MAX_CELL_LENGTH = 32_767;

/**
 * A text cell has the text format, so that even editing it does not turn "=1+1" into a formula.
 * @type {(column: WritingTask['columns'][number], value?: Value) => Cell}
 */
function buildCell({ type, format }, value = null) {
  if (value === null || value === '') return null;
  if (type === 'text') {
    return { type: String, value: String(value).slice(0, MAX_CELL_LENGTH), format };
  }
  if (type === 'date') return { type: Date, value: new Date(value), format };
  return { type: Number, value: Number(value), format };
}

/**
 * Counts a Chinese character as two.
 * @type {(values: (Value | undefined)[]) => number}
 */
function measureColumnWidth(values) {
  const widths = values.map(
    (value) => String(value ?? '').replace(/\p{Script=Han}/gu, '  ').length + COLUMN_PADDING,
  );
  return Math.min(Math.max(MIN_COLUMN_WIDTH, ...widths), MAX_COLUMN_WIDTH);
}

/** @type {(task: WritingTask) => Promise<Uint8Array>} */
export default function runWritingTask({ sheetName, columns, serializedRows }) {
  const rows = serializedRows.map((json) =>
    /** @type {(json: string) => Value[]} */ (JSON.parse)(json),
  );
  const measuredRows = rows.slice(0, MEASURED_ROW_COUNT);
  /** @type {Cell[]} */
  const headerCells = columns.map(({ header }) => ({
    type: String,
    value: header,
    format: '@',
    fontWeight: 'bold',
  }));
  const dataRows = rows.map((row) => columns.map((column, index) => buildCell(column, row[index])));

  return writeXlsxFile([headerCells, ...dataRows], {
    sheet: sheetName,
    stickyRowsCount: 1,
    columns: columns.map(({ header }, index) => ({
      width: measureColumnWidth([header, ...measuredRows.map((row) => row[index])]),
    })),
  }).toBuffer();
}
