import { useTranslation } from '@/src/i18n';
import type {
  ImportCell,
  ImportChange,
  ImportField,
  ImportRow,
} from '@/src/services/api/generated';
import { formatPhoneNumber } from '@/src/utils/phoneNumbers';
import { EMPLOYEE_STATUSES, EMPLOYMENT_TYPES } from '../members/employment';
import { useCurrentOrg } from '../orgs/currentOrg';

interface ImportText {
  formatValue: (field: ImportField, value: string | number) => string;
  /** "Position: Designer → Lead" */
  describeChange: (change: ImportChange) => string;
  /** "Row 5, column D (Hire date)" */
  describeCell: (cell: ImportCell) => string;
  describeReason: (reason: NonNullable<ImportRow['reason']>) => string;
}

export function useImportText(): ImportText {
  const { t, formatMoney, formatMonth, formatWithOptions } = useTranslation();
  const { currencyCode } = useCurrentOrg();

  function formatValue(field: ImportField, value: string | number): string {
    if (typeof value === 'number') return formatMoney(value, currencyCode);
    if (field === 'month') return formatMonth(value);
    if (field === 'hireDate') {
      return formatWithOptions(value, { year: 'numeric', month: 'long', day: 'numeric' });
    }
    if (field === 'phone') return formatPhoneNumber(value);

    const employmentType =
      field === 'employmentType' && EMPLOYMENT_TYPES.find((type) => type === value);
    if (employmentType) return t(`hr.types.${employmentType}`);
    const status = field === 'status' && EMPLOYEE_STATUSES.find((candidate) => candidate === value);
    return status ? t(`hr.statuses.${status}`) : value;
  }

  return {
    formatValue,
    describeChange({ field, previousValue, value }) {
      const values = previousValue === null ? [value] : [previousValue, value];
      const text = values.map((item) => formatValue(field, item)).join(' → ');
      return t('imports.preview.change', { field: t(`imports.fields.${field}`), text });
    },
    describeCell: (cell) => t(cell.header ? 'imports.cellWithHeader' : 'imports.cell', cell),
    describeReason: ({ code, field = 'name', cell, otherRowNumber = 0 }) =>
      t(`imports.reasons.${code}`, {
        field: t(`imports.fields.${field}`),
        text: cell?.text ?? '',
        otherRowNumber,
        currencyCode,
      }),
  };
}
