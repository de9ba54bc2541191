import { DateTime } from 'luxon';
import type { LocalizedText } from '../../language.js';
import type { CheckIn } from './checkInSchemas.js';

export const KIND_NAMES = {
  in: { en: 'In', zh: '上班' },
  out: { en: 'Out', zh: '下班' },
};

export function describeDate(date: string): LocalizedText {
  const dateTime = DateTime.fromISO(date);
  return {
    en: dateTime.toLocaleString(DateTime.DATE_MED, { locale: 'en' }),
    zh: dateTime.toLocaleString(DateTime.DATE_MED, { locale: 'zh' }),
  };
}

export function describeCheckIn({
  kind,
  localTime,
  workDate,
}: Pick<CheckIn, 'kind' | 'localTime' | 'workDate'>): LocalizedText {
  const date = describeDate(workDate);
  return {
    en: `${KIND_NAMES[kind].en} at ${localTime} on ${date.en}`,
    zh: `${date.zh} ${localTime} ${KIND_NAMES[kind].zh}`,
  };
}
