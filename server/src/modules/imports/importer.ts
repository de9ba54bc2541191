import type { MemberContext } from '../../context.js';
import type { EmploymentType } from '../../db/generated.js';
import { requireAccessLevel, requireHrFeatures } from '../../http/accessLevels.js';
import type { RosterStatus } from '../spreadsheets/labels.js';
import type { FieldChange, ImportField, PreviewRow, ReasonCode } from './schemas.js';
import { cleanText } from './text.js';

interface TypedValues {
  employmentType: EmploymentType;
  status: RosterStatus;
  gross: number;
  deductions: number;
  net: number;
}

/** Amounts are in minor units. A blank cell and an unmapped column both leave their field undefined. */
export type RowValues = Partial<
  TypedValues & Record<Exclude<ImportField, keyof TypedValues>, string>
>;

export interface ParsedRow {
  rowNumber: number;
  values: RowValues;
}

export interface PlanInput {
  rows: ParsedRow[];
  mappedFields: ImportField[];
  month?: string;
}

export type RowPlan = Omit<PreviewRow, 'rowNumber'>;

/** Passes `records` to `saveBatch` a batch at a time, and reports the progress. */
export type BatchSaver = <Item>(
  records: Item[],
  saveBatch: (batch: Item[]) => Promise<unknown>,
) => Promise<void>;

/** Compares rows with the stored records and collects the writes. */
export interface Planner {
  /** Collects nothing when it throws a `RowError`. */
  planRow(row: ParsedRow): RowPlan;
  countNewDepartments?(): number;
  saveChanges(saveInBatches: BatchSaver): Promise<void>;
}

/** What one kind of import adds to the shared pipeline. */
export interface Importer {
  /** By header keyword. */
  fieldsByKeyword: Map<string, ImportField>;
  /** A mapping needs one field of each group. */
  requiredFields: ImportField[][];
  requireAccess(context: MemberContext): Promise<void> | void;
  /** Keeps the stored records unchanged until commit. */
  lockRecords(context: MemberContext): Promise<MemberContext>;
  /** Sets the order in which rows are planned. The default is the file's. */
  sortRows?(rows: ParsedRow[]): ParsedRow[];
  createPlanner(context: MemberContext, input: PlanInput): Promise<Planner>;
}

/** Excludes one row from the import. */
export class RowError extends Error {
  constructor(
    readonly code: ReasonCode,
    readonly field: ImportField,
    readonly otherRowNumber?: number,
  ) {
    super(`${field}: ${code}`);
  }
}

export function requireHrAdmin(context: MemberContext): void {
  requireAccessLevel(context, 'admin');
  requireHrFeatures(context);
}

/** Throws if `rowNumbersByKey` says that another row has used `key`. */
export function requireFirstUse(
  rowNumbersByKey: Map<string, number>,
  key: string,
  field: ImportField,
): void {
  const otherRowNumber = rowNumbersByKey.get(key);
  if (otherRowNumber) throw new RowError('duplicate', field, otherRowNumber);
}

/** Keeps `storedText` for a blank cell, and for a cell that an export of `storedText` produces. */
export function mergeText<Stored extends string | null>(
  storedText: Stored,
  cellText: string | undefined,
): Stored | string {
  if (cellText === undefined) return storedText;
  return storedText !== null && cleanText(storedText) === cellText ? storedText : cellText;
}

type ShownValue = FieldChange['previousValue'] | undefined;

export function listChanges(
  comparisons: [field: ImportField, previousValue: ShownValue, value: ShownValue][],
): FieldChange[] {
  return comparisons.flatMap(([field, previousValue = null, value = null]) =>
    value === null || value === previousValue ? [] : [{ field, previousValue, value }],
  );
}

export function planSkip(title: string | undefined, code: ReasonCode): RowPlan {
  return { outcome: 'skipped', title: title ?? '', changes: [], reason: { code } };
}

export function planWrite(
  title: string,
  changes: FieldChange[],
  { isNew }: { isNew: boolean },
): RowPlan {
  if (isNew) {
    return {
      outcome: 'added',
      title,
      changes: changes.map((change) => ({ ...change, previousValue: null })),
    };
  }
  return changes.length > 0 ? { outcome: 'updated', title, changes } : planSkip(title, 'unchanged');
}

export function addToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
