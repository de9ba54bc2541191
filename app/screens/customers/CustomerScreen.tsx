import type { ReactElement } from 'react';
import { ContactButtons } from '@/app/components/ContactButtons';
import { SyncTag } from '@/app/components/SyncTag';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { ProfileHeading } from '@/src/components/screen/ProfileHeading';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { isAccessError } from '@/src/components/states/ErrorState';
import { QueryView } from '@/src/components/states/QueryView';
import { Tag } from '@/src/components/Tag';
import {
  getDuplicateFromError,
  removePhoneExtension,
} from '@/src/features/customers/customerRules';
import { useCustomer } from '@/src/features/customers/useCustomers';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { useTranslation } from '@/src/i18n';
import type { Customer } from '@/src/services/api/generated';
import { formatPhoneNumber } from '@/src/utils/phoneNumbers';
import { ContactLog } from './components/ContactLog';
import { CustomerActions } from './components/CustomerActions';
import { DuplicateNotice } from './components/DuplicateNotice';
import { OwnerRow } from './components/OwnerRow';

function CustomerDetails({ customer }: { customer: PendingRecord<Customer> }): ReactElement {
  const { t } = useTranslation();
  const { name, company, phone, email, tags, outboxEntry } = customer;
  const duplicate = outboxEntry?.error && getDuplicateFromError(outboxEntry.error);

  return (
    <>
      <ProfileHeading
        name={name}
        subtitle={company}
        tags={
          <>
            {tags.map((tag, index) => (
              <Tag key={tag} label={tag} tone={index === 0 ? 'info' : 'neutral'} />
            ))}
            <SyncTag entry={outboxEntry} />
          </>
        }
      />
      {duplicate && <DuplicateNotice duplicate={duplicate} />}
      <ContactButtons phone={removePhoneExtension(phone)} email={email} />
      <Card>
        {phone ? <DetailRow label={t('common.phone')} value={formatPhoneNumber(phone)} /> : null}
        {email ? <DetailRow label={t('common.email')} value={email} /> : null}
        <OwnerRow customer={customer} />
      </Card>
      <ContactLog customer={customer} />
    </>
  );
}

export function CustomerScreen({
  route,
  navigation,
}: RootStackScreenProps<'Customer'>): ReactElement {
  const { t } = useTranslation();
  const query = useCustomer(route.params.customerId, route.params.listedCustomer);
  const customer = isAccessError(query.error) ? undefined : query.data;

  return (
    <Screen
      title={t('customers.customer')}
      headerPerson={customer && { id: customer.id, displayName: customer.name }}
      actions={[
        customer?.canEdit && {
          icon: 'create-outline',
          label: t('customers.edit'),
          onPress: () => navigation.navigate('CustomerForm', { customer }),
        },
      ]}
      footer={customer && <CustomerActions customer={customer} />}
    >
      <QueryView query={query}>
        {(data) => (
          <ScrollContent onRefresh={query.refetch}>
            <CustomerDetails customer={data} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
