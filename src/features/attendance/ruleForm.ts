import { array, object, ref, string, type Schema } from 'yup';
import { createTextSchema } from '@/src/components/form/validation';
import type { Translate } from '@/src/i18n';
import type { AttendanceRule } from '@/src/services/api/generated';
import { isDecimalInRange, parseDecimal } from '@/src/utils/decimals';
import type { RuleFields } from './rules';

export const RADIUS_RANGE_M = { min: 50, max: 2000 };
const MAX_DEGREES = { lat: 90, lng: 180 };

type NumericField = 'lat' | 'lng' | 'radiusM';
export type RuleFormValues = Omit<RuleFields, NumericField> & Record<NumericField, string>;

/** Accepts a point or a comma. Returns NaN for any other text and for a value out of range. */
function parseCoordinate(axis: 'lat' | 'lng', text = ''): number {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  const degrees = /^[-+]?\d+(\.\d+)?$/.test(normalizedText) ? Number(normalizedText) : NaN;
  return Math.abs(degrees) <= MAX_DEGREES[axis] ? degrees : NaN;
}

function isValidRadius(text?: string): boolean {
  return (
    Number.isInteger(parseDecimal(text)) &&
    isDecimalInRange(text, RADIUS_RANGE_M.min, RADIUS_RANGE_M.max)
  );
}

export function toRuleFormValues(rule?: AttendanceRule): RuleFormValues {
  return {
    name: rule?.name ?? '',
    departmentIds: rule?.departmentIds ?? [],
    startTime: rule?.startTime ?? '09:00',
    endTime: rule?.endTime ?? '18:00',
    workingWeekdays: rule?.workingWeekdays ?? [1, 2, 3, 4, 5],
    lat: String(rule?.lat ?? ''),
    lng: String(rule?.lng ?? ''),
    radiusM: String(rule?.radiusM ?? 100),
  };
}

/** An invalid number becomes NaN. */
export function toRuleFields({ name, lat, lng, radiusM, ...values }: RuleFormValues): RuleFields {
  return {
    ...values,
    name: name.trim(),
    lat: parseCoordinate('lat', lat),
    lng: parseCoordinate('lng', lng),
    radiusM: isValidRadius(radiusM) ? parseDecimal(radiusM) : NaN,
  };
}

export function createRuleSchema(t: Translate, isDefault: boolean): Schema {
  function createCoordinateSchema(axis: 'lat' | 'lng'): Schema {
    const message = t('attendance.rules.coordinateInvalid', { max: MAX_DEGREES[axis] });
    return string().test(
      'coordinate',
      message,
      (text) => !Number.isNaN(parseCoordinate(axis, text)),
    );
  }

  return object({
    name: createTextSchema(t).required(t('attendance.rules.nameRequired')),
    departmentIds: array().min(isDefault ? 0 : 1, t('attendance.errors.rule_departments_required')),
    startTime: string(),
    endTime: string().notOneOf([ref('startTime')], t('attendance.errors.work_hours_empty')),
    lat: createCoordinateSchema('lat'),
    lng: createCoordinateSchema('lng'),
    radiusM: string().test(
      'radius',
      t('attendance.rules.radiusHint', RADIUS_RANGE_M),
      isValidRadius,
    ),
  });
}
