import type { ReactElement } from 'react';
import { array, object, string, type Schema } from 'yup';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FormScreen } from '@/src/components/form/FormScreen';
import { TextField } from '@/src/components/form/TextField';
import { useForm } from '@/src/components/form/useForm';
import { createTextSchema } from '@/src/components/form/validation';
import { Notice } from '@/src/components/states/Notice';
import { MAX_NAME_LENGTH } from '@/src/constants/limits';
import { parseOptions, toApprovalField, toFieldDraft } from '@/src/features/approvals/fieldDrafts';
import { createTemplate, editTemplate } from '@/src/features/approvals/templates';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation, type Translate } from '@/src/i18n';
import { ChainEditor } from './components/ChainEditor';
import { FieldListEditor } from './components/FieldListEditor';
import { TemplateStatusButton } from './components/TemplateStatusButton';

const MAX_OPTION_COUNT = 50;

function hasValidOptions(optionsText = ''): boolean {
  const options = parseOptions(optionsText);
  return (
    options.length > 0 &&
    options.length <= MAX_OPTION_COUNT &&
    options.every((option) => option.length <= MAX_NAME_LENGTH)
  );
}

function createTemplateSchema(t: Translate): Schema {
  const optionsMessage = t('approvals.fields.optionsInvalid', {
    max: MAX_OPTION_COUNT,
    maxLength: MAX_NAME_LENGTH,
  });
  return object({
    name: createTextSchema(t).required(t('approvals.templates.nameRequired')),
    fields: array(
      object({
        label: createTextSchema(t).required(t('approvals.fields.labelRequired')),
        optionsText: string().when('type', {
          is: 'choice',
          then: (schema) => schema.test('options', optionsMessage, hasValidOptions),
        }),
      }),
    ),
    approvers: array().min(1, t('approvals.templates.approversRequired')),
  });
}

export function TemplateFormScreen({
  navigation,
  route,
}: RootStackScreenProps<'ApprovalTemplateForm'>): ReactElement {
  const template = route.params?.template;
  const { t } = useTranslation();
  const { saveAndClose } = useWriteActions();
  const org = useCurrentOrg();
  const form = useForm({
    initialValues: {
      name: template?.name ?? '',
      fields: template?.fields.map(toFieldDraft) ?? [],
      approvers: template?.approvers ?? [],
    },
    validationSchema: createTemplateSchema(t),
    onSubmit({ name, fields, approvers }) {
      const content = { name: name.trim(), fields: fields.map(toApprovalField), approvers };
      return saveAndClose(
        template ? editTemplate(template, content) : createTemplate(org.id, content),
      );
    },
  });

  return (
    <FormScreen
      title={t(template ? 'approvals.templates.edit' : 'approvals.templates.new')}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('approvals.templates.namePlaceholder')}
        hint={template?.isUsed ? t('approvals.templates.editHint') : undefined}
      />
      {template?.kind ? (
        <Notice
          tone="info"
          icon="lock-closed-outline"
          text={t('approvals.errors.template_built_in')}
        />
      ) : (
        <FieldListEditor name="fields" />
      )}
      <ChainEditor name="approvers" />
      {template && !form.dirty && <TemplateStatusButton template={template} />}
    </FormScreen>
  );
}
