import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { AttachmentField } from '@/app/components/media/AttachmentField';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FieldFrame } from '@/src/components/form/FieldFrame';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import {
  createCandidate,
  deleteCandidate,
  updateCandidate,
} from '@/src/features/recruitment/recruitmentWrites';
import { useTranslation } from '@/src/i18n';
import { formatPhoneNumber, toE164 } from '@/src/utils/phoneNumbers';
import { StarRatingInput } from './components/StarRating';

const MAX_NOTES_LENGTH = 100_000;

export function CandidateFormScreen({
  route,
}: RootStackScreenProps<'CandidateForm'>): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const { saveAndClose, createDeleteButton } = useWriteActions();
  const { openingId, candidate } = route.params;
  const form = useForm({
    initialValues: {
      name: candidate?.name ?? '',
      phone: formatPhoneNumber(candidate?.phone ?? ''),
      resumes: candidate?.resume ? [candidate.resume] : [],
      rating: candidate?.rating ?? null,
      notes: candidate?.notes ?? '',
    },
    validationSchema: object({
      name: createTextSchema(t).required(t('recruitment.nameRequired')),
      phone: string()
        .trim()
        .test(
          'phone',
          t('recruitment.phoneInvalid'),
          (text) => !text || toE164(text, org.regionCode) !== null,
        ),
      notes: createTextSchema(t, MAX_NOTES_LENGTH),
    }),
    onSubmit({ name, phone, resumes, rating, notes }) {
      const fields = {
        name: name.trim(),
        phone: toE164(phone, org.regionCode),
        resume: resumes[0] ?? null,
        rating,
        notes: notes.trim(),
      };
      return saveAndClose(
        candidate ? updateCandidate(candidate, fields) : createCandidate(org.id, openingId, fields),
      );
    },
  });

  return (
    <FormScreen
      title={t(candidate ? 'recruitment.editCandidate' : 'recruitment.addCandidate')}
      form={form}
      submitLabel={t('common.save')}
      actions={[
        candidate &&
          createDeleteButton({
            form,
            name: candidate.name,
            message: t('recruitment.deleteCandidateMessage'),
            write: deleteCandidate(candidate),
            screenCount: 2,
          }),
      ]}
    >
      <TextField name="name" label={t('recruitment.name')} autoCapitalize="words" />
      <TextField name="phone" label={t('common.phone')} inputMode="tel" />
      <AttachmentField name="resumes" label={t('recruitment.resume')} maxCount={1} />
      <FieldFrame label={t('recruitment.rating')}>
        <StarRatingInput
          rating={form.values.rating}
          onChange={(rating) => form.setFieldValue('rating', rating)}
        />
      </FieldFrame>
      <TextField name="notes" label={t('recruitment.notes')} multiline />
    </FormScreen>
  );
}
