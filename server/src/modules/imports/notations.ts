import { iterateInTimeSlices } from '../../timeSlices.js';
import type { Currency } from '../spreadsheets/currency.js';
import { parseAmount } from './amounts.js';
import { parseDate, parseMonth } from './dates.js';
import type { ColumnIndexes } from './mapping.js';
import type { SheetRow } from './reading.js';
import {
  dateOrderSchema,
  decimalSeparatorSchema,
  type DateOrder,
  type DecimalSeparator,
  type ImportAnswers,
  type ImportField,
  type ImportQuestion,
} from './schemas.js';
import { describeCell, type Table } from './table.js';
import { cleanText } from './text.js';

/** How a file writes dates and amounts. A cell is parsed with the first notation that accepts it. */
export interface Notations {
  dateOrders: DateOrder[];
  decimalSeparators: DecimalSeparator[];
  currency: Currency;
}

interface NotationChoice<Notation> {
  fields: ImportField[];
  notations: Notation[];
  parseText(text: string, notation: Notation, field: ImportField): string | number | undefined;
  toAnswer(notation: Notation): ImportAnswers;
}

interface TypedCell<Notation> {
  row: SheetRow;
  field: ImportField;
  columnIndex: number;
  /** One per notation that accepts the cell. */
  readings: { notation: Notation; value: string | number }[];
}

async function listTypedCells<Notation>(
  { rows }: Table,
  columnIndexes: ColumnIndexes,
  choice: NotationChoice<Notation>,
): Promise<TypedCell<Notation>[]> {
  const columns = [...columnIndexes].filter(([field]) => choice.fields.includes(field));
  const cellsByText = new Map<string, TypedCell<Notation>>();
  for await (const row of iterateInTimeSlices(rows)) {
    for (const [field, columnIndex] of columns) {
      const cell = row.cells[columnIndex];
      if (typeof cell !== 'string' || cellsByText.has(cell)) continue;

      const readings = choice.notations.flatMap((notation) => {
        const value = choice.parseText(cleanText(cell), notation, field);
        return value === undefined ? [] : [{ notation, value }];
      });
      cellsByText.set(cell, { row, field, columnIndex, readings });
    }
  }
  return [...cellsByText.values()].filter(({ readings }) => readings.length > 0);
}

/** Keeps the notations that accept every cell, and asks if those disagree about one. */
async function narrowNotations<Notation>(
  table: Table,
  columnIndexes: ColumnIndexes,
  choice: NotationChoice<Notation>,
): Promise<Notation[] | ImportQuestion> {
  const cells = await listTypedCells(table, columnIndexes, choice);
  const commonNotations = choice.notations.filter((notation) =>
    cells.every(({ readings }) => readings.some((reading) => reading.notation === notation)),
  );
  // A file that mixes notations excludes none.
  const notations = commonNotations.length > 0 ? commonNotations : choice.notations;

  for await (const { row, field, columnIndex, readings } of iterateInTimeSlices(cells)) {
    const options = readings
      .filter(({ notation }) => notations.includes(notation))
      .map(({ notation, value }) => ({ answer: choice.toAnswer(notation), value }));
    if (options.some(({ value }) => value !== options[0]?.value)) {
      return { field, cell: describeCell(table, row, columnIndex), options };
    }
  }
  return notations;
}

/** Returns the first question that neither the file's other cells nor `answers` settle, if any. */
export async function resolveNotations(
  table: Table,
  columnIndexes: ColumnIndexes,
  answers: ImportAnswers,
  currency: Currency,
): Promise<Notations | ImportQuestion> {
  const dateOrders = await narrowNotations(table, columnIndexes, {
    fields: ['hireDate', 'month'],
    notations: answers.dateOrder ? [answers.dateOrder] : dateOrderSchema.options,
    parseText: (text, order, field) =>
      field === 'month' ? parseMonth(text, order) : parseDate(text, order),
    toAnswer: (dateOrder) => ({ dateOrder }),
  });
  if (!Array.isArray(dateOrders)) return dateOrders;

  const decimalSeparators = await narrowNotations(table, columnIndexes, {
    fields: ['gross', 'deductions', 'net'],
    notations: answers.decimalSeparator
      ? [answers.decimalSeparator]
      : decimalSeparatorSchema.options,
    parseText: (text, separator) => parseAmount(text, separator, currency),
    toAnswer: (decimalSeparator) => ({ decimalSeparator }),
  });
  if (!Array.isArray(decimalSeparators)) return decimalSeparators;

  return { dateOrders, decimalSeparators, currency };
}
