import { string, type StringSchema } from 'yup';
import { MAX_NAME_LENGTH } from '@/src/constants/limits';
import type { Translate } from '@/src/i18n';

/** Text that is too long gets an error. An input's `maxLength` would cut pasted text silently. */
export function createTextSchema(t: Translate, maxLength = MAX_NAME_LENGTH): StringSchema {
  return string()
    .trim()
    .max(maxLength, t('common.tooLong', { max: maxLength }));
}
