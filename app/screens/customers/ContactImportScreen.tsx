import { openSettings } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { useDiscardGuard } from '@/src/components/form/FormScreen';
import { useForm } from '@/src/components/form/useForm';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { EmptyState } from '@/src/components/states/EmptyState';
import { Notice } from '@/src/components/states/Notice';
import { QueryView } from '@/src/components/states/QueryView';
import { ListSkeleton } from '@/src/components/states/Skeleton';
import { Typography } from '@/src/components/Typography';
import { runSystemActivity } from '@/src/features/appLock/appLockSlice';
import { importContacts } from '@/src/features/customers/contactImport';
import { useAddressBook, type AddressBook } from '@/src/features/customers/useAddressBook';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';
import { ContactPicker } from './components/ContactPicker';
import { ImportExplanation } from './components/ImportExplanation';

export function ContactImportScreen({
  navigation,
}: RootStackScreenProps<'ContactImport'>): ReactElement {
  const { t, formatNumber } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const { contactReader } = useServices().device;
  const { id: orgId } = useCurrentOrg();
  const query = useAddressBook();
  // Kept outside the form's values, which Formik compares deeply on every change.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const contacts = query.data?.contacts ?? [];
  const selection = contacts.filter(({ id }) => selectedIds.has(id)).map(({ details }) => details);
  const form = useForm({
    initialValues: {},
    async onSubmit() {
      await dispatch(importContacts(orgId, selection));
      navigation.goBack();
    },
  });
  useDiscardGuard(selection.length > 0 && !form.isSubmitting);

  async function requestAccess(): Promise<void> {
    await dispatch(runSystemActivity(contactReader.requestAccess));
    await query.refetch();
  }

  function renderContent(addressBook: AddressBook): ReactElement {
    if (addressBook.access === 'undetermined') return <ImportExplanation />;
    if (addressBook.access === 'denied') {
      return (
        <EmptyState
          icon="lock-closed"
          tone="warning"
          title={t('customers.import.denied.title')}
          hint={t('customers.import.denied.hint')}
          action={{
            icon: 'settings-outline',
            label: t('common.openSettings'),
            onPress: () => runAction(openSettings),
          }}
        />
      );
    }
    return (
      <ContactPicker
        addressBook={addressBook}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        onRefresh={query.refetch}
      />
    );
  }

  function renderFooter(): ReactElement | null {
    if (query.data?.access === 'undetermined') {
      return <Button label={t('common.continue')} onPress={() => runAction(requestAccess)} />;
    }
    if (contacts.length === 0) return null;

    const count = selection.length;
    return (
      <>
        {form.submitError ? <Notice tone="danger" text={form.submitError} /> : null}
        <Typography variant="caption" color="secondaryText" isCentered>
          {t('customers.import.intro.choice.hint')}
        </Typography>
        <Button
          label={
            count > 0
              ? t('customers.import.submit', { count, number: formatNumber(count) })
              : t('customers.import.submitEmpty')
          }
          isDisabled={count === 0}
          isLoading={form.isSubmitting}
          onPress={form.submitOnce}
        />
      </>
    );
  }

  return (
    <Screen title={t('customers.import.title')} footer={renderFooter()}>
      <QueryView
        query={query}
        skeleton={
          <ScrollContent>
            <ListSkeleton />
          </ScrollContent>
        }
      >
        {renderContent}
      </QueryView>
    </Screen>
  );
}
