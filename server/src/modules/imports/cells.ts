import { MAX_NAME_LENGTH } from '../../http/schemas.js';
import { MAX_AMOUNT_CENTS } from '../wallet/schemas.js';
import { parseAmount, toMinorUnits } from './amounts.js';
import { parseDate, parseMonth } from './dates.js';
import { RowError, type RowValues } from './importer.js';
import { EMPLOYMENT_TYPES, ROSTER_STATUSES } from './keywords.js';
import type { ColumnIndexes } from './mapping.js';
import type { Notations } from './notations.js';
import type { Cell } from './reading.js';
import type { ImportField, ReasonCode } from './schemas.js';
import { cleanText, toKeyword } from './text.js';

const FORMULA_ERROR = /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE|SPILL|CALC|ERROR)!)$/;
/** Left by a program that decoded the file with the wrong encoding. */
const REPLACEMENT_CHARACTER = '\ufffd';
/** What people type in place of an empty cell. */
const PLACEHOLDER = /^(\p{Pd}+|\/|n\/a|无)$/iu;
const FIELDS_WITHOUT_PLACEHOLDER: ImportField[] = ['name', 'gross', 'deductions', 'net'];
/** A spreadsheet program saves a long number this way, without its last digits. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;
/** A date cell that lost its format. It counts from 1900 or 1904, and does not say which. */
const DATE_SERIAL_NUMBER = /^\d{5}$/;

interface CellInput extends Notations {
  field: ImportField;
  cell: Cell;
  text: string;
}

function requireValue<Value>(
  candidates: (Value | undefined)[],
  code: ReasonCode,
  field: ImportField,
): Value {
  const value = candidates.find((candidate) => candidate !== undefined);
  if (value === undefined) throw new RowError(code, field);
  return value;
}

function parseShortText({ text, field }: CellInput): string {
  if (text.length > MAX_NAME_LENGTH) throw new RowError('too_long', field);
  return text;
}

function parsePhoneText(input: CellInput): string {
  if (SCIENTIFIC_NOTATION.test(input.text)) throw new RowError('phone_invalid', input.field);
  return parseShortText(input);
}

function parseCalendarValue(
  { text, field, dateOrders }: CellInput,
  parseText: typeof parseDate,
  code: ReasonCode,
): string {
  if (DATE_SERIAL_NUMBER.test(text)) throw new RowError('date_unformatted', field);
  return requireValue(
    dateOrders.map((order) => parseText(text, order)),
    code,
    field,
  );
}

/** A number cell is rounded, as its sheet shows it. A typed amount must be exact. */
function parseCents({ cell, text, field, currency, decimalSeparators }: CellInput): number {
  const candidates =
    typeof cell === 'number'
      ? [cell < 0 ? undefined : Math.round(toMinorUnits(cell, currency))]
      : decimalSeparators.map((separator) => parseAmount(text, separator, currency));
  const cents = requireValue(candidates, 'amount_invalid', field);
  if (cents > MAX_AMOUNT_CENTS) throw new RowError('amount_too_large', field);
  if (!Number.isInteger(cents)) throw new RowError('amount_too_precise', field);
  return cents;
}

const CELL_PARSERS: { [Field in ImportField]: (input: CellInput) => RowValues[Field] } = {
  name: parseShortText,
  position: parseShortText,
  company: parseShortText,
  phone: parsePhoneText,
  gross: parseCents,
  deductions: parseCents,
  net: parseCents,
  email: ({ text }) => text.toLowerCase(),
  memberId: ({ text }) => text.toLowerCase(),
  customerId: ({ text }) => text.toLowerCase(),
  department: ({ text }) => text,
  tags: ({ text }) => text,
  owner: ({ text }) => text,
  hireDate: (input) => parseCalendarValue(input, parseDate, 'date_invalid'),
  month: (input) => parseCalendarValue(input, parseMonth, 'month_invalid'),
  employmentType: ({ text, field }) =>
    requireValue([EMPLOYMENT_TYPES.get(toKeyword(text))], 'employment_type_invalid', field),
  status: ({ text, field }) =>
    requireValue([ROSTER_STATUSES.get(toKeyword(text))], 'status_invalid', field),
};

/** Throws a `RowError` for the first invalid cell. */
export function parseCells(
  cells: Cell[],
  columnIndexes: ColumnIndexes,
  notations: Notations,
): RowValues {
  const values: RowValues = {};
  for (const [field, columnIndex] of columnIndexes) {
    const cell = cells[columnIndex] ?? '';
    if (String(cell).includes(REPLACEMENT_CHARACTER)) throw new RowError('text_damaged', field);

    const text = cleanText(cell);
    if (text === '' || (PLACEHOLDER.test(text) && !FIELDS_WITHOUT_PLACEHOLDER.includes(field))) {
      continue;
    }
    if (FORMULA_ERROR.test(text)) throw new RowError('formula_error', field);

    Object.assign(values, { [field]: CELL_PARSERS[field]({ ...notations, field, cell, text }) });
  }
  return values;
}
