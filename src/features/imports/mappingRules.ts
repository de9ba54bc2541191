import type { ImportColumnTarget, ImportField } from '@/src/services/api/generated';

/** A field has one column, so the column that had `target` becomes ignored. */
export function assignColumn(
  mapping: ImportColumnTarget[],
  columnIndex: number,
  target: ImportColumnTarget,
): ImportColumnTarget[] {
  return mapping.map((currentTarget, index) => {
    if (index === columnIndex) return target;
    return currentTarget === target ? 'ignored' : currentTarget;
  });
}

/** Returns the first group of which no field has a column. */
export function findUnmappedGroup(
  mapping: ImportColumnTarget[],
  requiredFields: ImportField[][],
): ImportField[] | undefined {
  return requiredFields.find((group) => !group.some((field) => mapping.includes(field)));
}
