import type { ReactElement } from 'react';
import { object } from 'yup';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { useIdempotentCreate } from '@/app/hooks/useIdempotentCreate';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { FieldFrame } from '@/src/components/form/FieldFrame';
import { FormScreen } from '@/src/components/form/FormScreen';
import { useForm } from '@/src/components/form/useForm';
import { Screen } from '@/src/components/screen/Screen';
import { ErrorState, isAccessError } from '@/src/components/states/ErrorState';
import { Notice } from '@/src/components/states/Notice';
import { DetailSkeleton } from '@/src/components/states/Skeleton';
import { submitApprovalRequest } from '@/src/features/approvals/requests';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import {
  useGetApprovalTemplateQuery,
  type ApprovalField,
  type ApprovalRequest,
  type ApprovalTemplateDetail,
} from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { RequestField } from './components/RequestField';
import { ChainPreview } from './components/RequestTimeline';
import { useFieldRules } from './useFieldRules';

const DEFAULT_LEAVE_VALUES: ApprovalRequest['values'] = { portion: 'full' };

interface ApprovalFormProps {
  template: ApprovalTemplateDetail;
  initialValues?: ApprovalRequest['values'];
}

function mapFieldsByKey<Value>(
  fields: ApprovalField[],
  getValue: (field: ApprovalField) => Value,
): Record<string, Value> {
  return Object.fromEntries(fields.map((field) => [field.key, getValue(field)]));
}

function ApprovalForm({ template, initialValues }: ApprovalFormProps): ReactElement {
  const { id: templateId, orgId, fields } = template;
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { createFieldSchema, toFieldInput, toFieldValue } = useFieldRules();
  const createRecord = useIdempotentCreate();
  const isLeave = template.kind === 'leave';
  const prefilledValues = initialValues ?? (isLeave ? DEFAULT_LEAVE_VALUES : {});

  const form = useForm({
    initialValues: {
      values: mapFieldsByKey(fields, (field) => toFieldInput(field, prefilledValues[field.key])),
    },
    validationSchema: object({ values: object(mapFieldsByKey(fields, createFieldSchema)) }),
    async onSubmit({ values: inputs }) {
      const values = mapFieldsByKey(fields, (field) => toFieldValue(field, inputs[field.key]));
      const requestId = await createRecord(
        (id) => dispatch(submitApprovalRequest({ id, orgId, templateId, values })),
        t('approvals.form.submitted'),
      );
      navigation.replace('ApprovalRequest', { requestId });
    },
  });

  function setLeaveStart(startDate: string): void {
    const inputs = form.values.values;
    const isEndValid = typeof inputs.endDate === 'string' && inputs.endDate >= startDate;
    const endDate = isEndValid ? inputs.endDate : startDate;
    void form.setFieldValue('values', { ...inputs, startDate, endDate });
  }

  return (
    <FormScreen title={template.name} form={form} submitLabel={t('approvals.form.submit')}>
      <ConnectionNotice />
      {template.isArchived && (
        <Notice tone="warning" text={t('approvals.errors.template_archived')} />
      )}
      {fields.map((field) => (
        <RequestField
          key={field.key}
          field={field}
          onPickDate={isLeave && field.key === 'startDate' ? setLeaveStart : undefined}
        />
      ))}
      <FieldFrame label={t('approvals.approvers')}>
        <ChainPreview approvers={template.resolvedApprovers} />
      </FieldFrame>
    </FormScreen>
  );
}

export function ApprovalFormScreen({ route }: RootStackScreenProps<'ApprovalForm'>): ReactElement {
  const { templateId, initialValues } = route.params;
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const { data: template, error, refetch } = useGetApprovalTemplateQuery({ orgId, templateId });

  if (!template || isAccessError(error)) {
    return (
      <Screen title={t('approvals.request')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <DetailSkeleton />}
      </Screen>
    );
  }
  // The form's values depend on the fields' keys and types, so a change to those restarts it.
  const formKey = template.fields
    .map(({ key, type }) => `${key}:${type}`)
    .sort()
    .join();
  return <ApprovalForm key={formKey} template={template} initialValues={initialValues} />;
}
