import type { ReactElement } from 'react';
import { array, object, string } from 'yup';
import { MemberField } from '@/app/components/members/MemberField';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import {
  createPerformanceRecord,
  deletePerformanceRecord,
  MAX_SCORE,
  updatePerformanceRecord,
} from '@/src/features/employeeRecords/performance';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { isDecimalInRange, parseDecimal } from '@/src/utils/decimals';

const MAX_COMMENT_LENGTH = 100_000;

export function PerformanceFormScreen({
  route,
}: RootStackScreenProps<'PerformanceForm'>): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const { saveAndClose, createDeleteButton } = useWriteActions();
  const { record, person = record?.user } = route.params;
  const form = useForm({
    initialValues: {
      people: person ? [person] : [],
      period: record?.period ?? '',
      score: String(record?.score ?? ''),
      comment: record?.comment ?? '',
    },
    validationSchema: object({
      people: array().min(1, t('records.performance.personRequired')),
      period: createTextSchema(t).required(t('records.performance.periodRequired')),
      score: string().test('range', t('records.performance.scoreInvalid'), (text) =>
        isDecimalInRange(text, 0, MAX_SCORE),
      ),
      comment: createTextSchema(t, MAX_COMMENT_LENGTH),
    }),
    async onSubmit({ people: [user], period, score, comment }) {
      const fields = { period: period.trim(), score: parseDecimal(score), comment: comment.trim() };
      if (record) await saveAndClose(updatePerformanceRecord(record, fields));
      else if (user) await saveAndClose(createPerformanceRecord(org.id, user, fields));
    },
  });

  return (
    <FormScreen
      title={t(record ? 'records.performance.edit' : 'records.performance.add')}
      subtitle={record?.user.displayName}
      form={form}
      submitLabel={t('common.save')}
      actions={[
        record &&
          createDeleteButton({
            form,
            name: record.period,
            message: t('records.deleteMessage', { name: record.user.displayName }),
            write: deletePerformanceRecord(record),
          }),
      ]}
    >
      {!record && <MemberField name="people" label={t('records.performance.person')} isSingle />}
      <TextField
        name="period"
        label={t('records.performance.period')}
        placeholder={t('records.performance.periodPlaceholder')}
      />
      <TextField
        name="score"
        label={t('records.performance.score')}
        placeholder="0–100"
        inputMode="decimal"
      />
      <TextField
        name="comment"
        label={t('records.performance.comment')}
        hint={t('records.performance.commentHint')}
        multiline
      />
    </FormScreen>
  );
}
