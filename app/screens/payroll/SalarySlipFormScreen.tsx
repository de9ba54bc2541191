import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { array, object } from 'yup';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { MemberField } from '@/app/components/members/MemberField';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { FormScreen } from '@/src/components/form/FormScreen';
import { useForm } from '@/src/components/form/useForm';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { ErrorState, isAccessError } from '@/src/components/states/ErrorState';
import { Notice } from '@/src/components/states/Notice';
import { DetailSkeleton } from '@/src/components/states/Skeleton';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { deleteSalarySlip, payrollApi } from '@/src/features/payroll/payrollApi';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import type { SalarySlip, UserSummary } from '@/src/services/api/generated';
import { ItemizedAmountField } from './components/ItemizedAmountField';
import { PaySummary } from './components/PaySummary';
import { useItemizedAmounts, type ItemizedAmount } from './useItemizedAmounts';

interface SlipValues {
  owners: UserSummary[];
  gross: ItemizedAmount;
  deductions: ItemizedAmount;
}

/** Omits the owners of the month's loaded slips. The server refuses a second slip for any other. */
function SlipOwnerField({ month }: { month: string }): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const { data: slips } = usePagedQuery(payrollApi.endpoints.listPayrollSlips, { orgId, month });

  return (
    <MemberField
      isSingle
      name="owners"
      label={t('payroll.form.person')}
      excludedIds={slips?.map(({ userId }) => userId)}
    />
  );
}

function SlipForm({ month, slip }: { month: string; slip?: SalarySlip }): ReactElement {
  const navigation = useRootNavigation();
  const { t, formatMonth } = useTranslation();
  const { showToast } = useFeedback();
  const { createDeleteButton } = useWriteActions();
  const { id: orgId } = useCurrentOrg();
  const { createItemizedSchema, toFormValue, parseItems, parseTotal } = useItemizedAmounts();
  const [createSlip] = payrollApi.useCreateSalarySlipMutation();
  const [updateSlip] = payrollApi.useUpdateSalarySlipMutation();
  const isPublished = Boolean(slip?.publishedAt);

  const form = useForm<SlipValues>({
    initialValues: {
      owners: slip ? [slip.user] : [],
      gross: toFormValue(slip?.grossCents, slip?.grossItems),
      deductions: toFormValue(slip?.deductionsCents, slip?.deductionItems),
    },
    validationSchema: object({
      owners: array().min(1, t('payroll.form.personRequired')),
      gross: createItemizedSchema({ isRequired: true }),
      deductions: createItemizedSchema({ isRequired: false }),
    }),
    async onSubmit({ owners: [owner], gross, deductions }) {
      if (!owner) return;
      const amounts = {
        grossCents: parseTotal(gross),
        grossItems: parseItems(gross),
        deductionsCents: parseTotal(deductions),
        deductionItems: parseItems(deductions),
      };
      if (slip) await updateSlip({ orgId, slipId: slip.id, body: amounts }).unwrap();
      else await createSlip({ orgId, body: { ...amounts, month, userId: owner.id } }).unwrap();
      showToast(t('common.saved.sent'));
      navigation.goBack();
    },
  });
  const grossCents = parseTotal(form.values.gross);
  const deductionsCents = parseTotal(form.values.deductions);
  const netCents = grossCents - deductionsCents;

  const deleteButton =
    slip &&
    !isPublished &&
    createDeleteButton({
      name: t('payroll.form.slipName', { name: slip.user.displayName }),
      message: t('payroll.form.deleteMessage'),
      write: deleteSalarySlip(slip),
      form,
    });

  return (
    <FormScreen
      title={slip?.user.displayName ?? t('payroll.newSlip')}
      subtitle={formatMonth(month)}
      actions={[deleteButton]}
      form={form}
      submitLabel={t(isPublished ? 'payroll.form.saveCorrection' : 'payroll.form.saveDraft')}
    >
      <ConnectionNotice />
      {isPublished && (
        <Notice
          tone="info"
          icon="information-circle-outline"
          text={t('payroll.form.correctionHint')}
        />
      )}
      {!slip && <SlipOwnerField month={month} />}
      <ItemizedAmountField name="gross" label={t('payroll.gross')} />
      <ItemizedAmountField name="deductions" label={t('payroll.deductions')} />
      <PaySummary amounts={{ grossCents, deductionsCents, netCents }} />
    </FormScreen>
  );
}

export function SalarySlipFormScreen({
  route,
}: RootStackScreenProps<'SalarySlipForm'>): ReactElement {
  const { month, slipId } = route.params;
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const {
    data: slip,
    error,
    refetch,
  } = payrollApi.useGetSalarySlipQuery(slipId ? { orgId, slipId } : skipToken);

  if (!slipId || (slip && !isAccessError(error))) return <SlipForm month={month} slip={slip} />;
  return (
    <Screen title={t('payroll.slip')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <DetailSkeleton />}
    </Screen>
  );
}
