import { InvalidFieldError } from '../../http/errors.js';
import type { ColumnTarget, ImportField, ImportLayout } from './schemas.js';

export type ColumnIndexes = Map<ImportField, number>;

/** Validates `mapping`, which defaults to the proposed one, and returns each mapped field's column. */
export function resolveMapping(
  { columns, fields, requiredFields }: ImportLayout,
  mapping: ColumnTarget[] = columns.map(({ target }) => target),
): ColumnIndexes {
  const columnIndexes: ColumnIndexes = new Map();
  for (const [index, target] of mapping.entries()) {
    if (target === 'ignored') continue;
    if (index >= columns.length || !fields.includes(target) || columnIndexes.has(target)) {
      const detail = `Expected distinct fields of this kind for ${columns.length} columns, received "${target}" at index ${index}`;
      throw new InvalidFieldError('mapping', 'validation_failed', detail);
    }
    columnIndexes.set(target, index);
  }

  const missingGroup = requiredFields.find(
    (group) => !group.some((field) => columnIndexes.has(field)),
  );
  if (missingGroup) {
    const detail = `Expected a column for "${missingGroup.join('" or "')}"`;
    throw new InvalidFieldError('mapping', 'import_column_required', detail);
  }
  return columnIndexes;
}
