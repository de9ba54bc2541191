import { object, string, type Schema } from 'yup';
import { createTextSchema } from '@/src/components/form/validation';
import type { Translate } from '@/src/i18n';
import type { CalendarException } from '@/src/services/api/generated';
import { addDays } from '@/src/utils/dates';
import type { ExceptionFields } from './calendarExceptions';

const MAX_RANGE_DAY_COUNT = 31;

export interface ExceptionFormValues extends ExceptionFields {
  /** Null for a single date. */
  lastDate: string | null;
}

/** A range is checked against `exceptions` here, since the server would store its other dates. */
export function createExceptionSchema(t: Translate, exceptions: CalendarException[]): Schema {
  function findRangeError(firstDate: string, lastDate: string): string | undefined {
    if (lastDate < firstDate || lastDate >= addDays(firstDate, MAX_RANGE_DAY_COUNT)) {
      return t('attendance.exceptions.rangeInvalid', { max: MAX_RANGE_DAY_COUNT });
    }
    const conflict = exceptions.find(({ date }) => date >= firstDate && date <= lastDate);
    return conflict && t('attendance.exceptions.rangeTaken', { name: conflict.name });
  }

  return object({
    name: createTextSchema(t).required(t('attendance.exceptions.nameRequired')),
    lastDate: string()
      .nullable()
      .test((lastDate, { parent, createError }) => {
        const message = lastDate && findRangeError(parent.date, lastDate);
        return message ? createError({ message }) : true;
      }),
  });
}
