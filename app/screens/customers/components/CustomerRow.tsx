import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SyncTag } from '@/app/components/SyncTag';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { ListRow } from '@/src/components/ListRow';
import { Tag } from '@/src/components/Tag';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import type { Customer } from '@/src/services/api/generated';
import { formatPhoneNumber } from '@/src/utils/phoneNumbers';

export function CustomerRow({ customer }: { customer: PendingRecord<Customer> }): ReactElement {
  const navigation = useRootNavigation();
  const hasLargeText = useHasLargeText();
  const { outboxEntry, ...listedCustomer } = customer;
  const { id, name, company, phone, email, tags } = customer;
  const firstTag = tags[0] !== undefined && (
    <View style={{ maxWidth: hasLargeText ? '100%' : '45%' }}>
      <Tag tone="info" label={tags[0]} />
    </View>
  );

  return (
    <ListRow
      leading={<Avatar person={{ id, displayName: name }} />}
      title={name}
      subtitle={company ?? (phone ? formatPhoneNumber(phone) : email)}
      tag={outboxEntry ? <SyncTag entry={outboxEntry} /> : firstTag}
      onPress={() => navigation.navigate('Customer', { customerId: id, listedCustomer })}
    />
  );
}
