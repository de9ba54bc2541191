import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { SwitchField } from '@/src/components/form/SwitchField';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import {
  createJobOpening,
  deleteJobOpening,
  updateJobOpening,
} from '@/src/features/recruitment/recruitmentWrites';
import { useTranslation } from '@/src/i18n';
import { isDecimalInRange, parseDecimal } from '@/src/utils/decimals';

const MAX_HEADCOUNT = 10_000;

function isValidHeadcount(text?: string): boolean {
  return Number.isInteger(parseDecimal(text)) && isDecimalInRange(text, 1, MAX_HEADCOUNT);
}

export function JobOpeningFormScreen({
  route,
}: RootStackScreenProps<'JobOpeningForm'>): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const { saveAndClose, createDeleteButton } = useWriteActions();
  const { opening } = route.params;
  const form = useForm({
    initialValues: {
      title: opening?.title ?? '',
      headcount: String(opening?.headcount ?? 1),
      open: opening?.open ?? true,
    },
    validationSchema: object({
      title: createTextSchema(t).required(t('recruitment.jobTitleRequired')),
      headcount: string().test('range', t('recruitment.headcountInvalid'), isValidHeadcount),
    }),
    onSubmit({ title, headcount, open }) {
      const fields = { title: title.trim(), headcount: parseDecimal(headcount), open };
      return saveAndClose(
        opening ? updateJobOpening(opening, fields) : createJobOpening(org.id, fields),
      );
    },
  });

  return (
    <FormScreen
      title={t(opening ? 'recruitment.editOpening' : 'recruitment.addOpening')}
      form={form}
      submitLabel={t('common.save')}
      actions={[
        opening &&
          createDeleteButton({
            form,
            name: opening.title,
            message: t('recruitment.deleteOpeningMessage'),
            write: deleteJobOpening(opening),
            screenCount: 2,
          }),
      ]}
    >
      <TextField name="title" label={t('recruitment.jobTitle')} />
      <TextField name="headcount" label={t('recruitment.headcount')} inputMode="numeric" />
      <SwitchField name="open" label={t('recruitment.open')} hint={t('recruitment.openHint')} />
    </FormScreen>
  );
}
