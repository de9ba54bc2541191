import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/Button';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { Introduction } from '@/src/components/Introduction';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { Notice } from '@/src/components/states/Notice';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { useDeleteOrgMutation } from '@/src/services/api/generated';

export function DeleteOrgScreen(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const org = useCurrentOrg();
  const [deleteOrg] = useDeleteOrgMutation();
  const form = useForm({
    initialValues: { name: '' },
    // The org disappears from the user's list, which closes this screen.
    async onSubmit({ name }) {
      await deleteOrg({ orgId: org.id, name }).unwrap();
      showToast(t('common.deleted'));
    },
  });
  const isNameTyped = form.values.name.trim().normalize('NFC') === org.name;

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('orgs.delete.action')}
        footer={
          <Button
            variant="danger"
            label={t('orgs.delete.confirm')}
            isDisabled={!isNameTyped}
            isLoading={form.isSubmitting}
            onPress={form.submitOnce}
          />
        }
      >
        <ScrollContent gap="lg">
          <Introduction
            icon="trash"
            color="red"
            title={t('common.deleteTitle', { name: org.name })}
            hint={t('orgs.delete.message')}
          />
          <Notice tone="danger" text={form.submitError ?? t('orgs.delete.warning')} />
          <TextField name="name" label={t('orgs.delete.nameLabel')} autoCorrect={false} />
        </ScrollContent>
      </Screen>
    </FormikProvider>
  );
}
