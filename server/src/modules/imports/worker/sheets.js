/** @import { CellValue } from 'read-excel-file/universal' */
/** @import { Cell, ReadingTask, Refusal, SerializedSheet, SheetRow } from '../reading.js' */

const CHUNK_ROW_COUNT = 100;
/** Longer than any valid value, so a truncated cell is still reported as too long. */
const MAX_CELL_LENGTH = 5000;

export class RefusalError extends Error {
  /** @param {Refusal} refusal */
  constructor(refusal) {
    super(refusal.code);
    this.refusal = refusal;
  }
}

/** @type {(size: { rowCount: number, columnCount: number }, limits: ReadingTask['limits']) => void} */
export function requireAllowedSize({ rowCount, columnCount }, limits) {
  if (columnCount > limits.columnCount) throw new RefusalError({ code: 'import_too_many_columns' });
  if (rowCount > limits.rowCount + limits.leadingRowCount) {
    throw new RefusalError({ code: 'import_too_many_rows' });
  }
}

/** @type {(value: CellValue | null) => Cell} */
export function convertCell(value) {
  if (typeof value === 'number') return Number.isFinite(value) ? value : String(value);
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return String(value ?? '')
    .trim()
    .slice(0, MAX_CELL_LENGTH);
}

/** @type {(row: SheetRow) => boolean} */
export function hasContent({ cells }) {
  return cells.some((cell) => cell !== '');
}

/** @type {(name: string, rows: SheetRow[]) => SerializedSheet} */
export function serializeSheet(name, rows) {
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
