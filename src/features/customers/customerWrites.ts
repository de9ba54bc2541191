import { shallowEqual } from 'react-redux';
import {
  api,
  type Customer,
  type UpdateCustomerApiArg,
  type UserSummary,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { pickChangedFields } from '@/src/utils/changedFields';
import { generateId } from '@/src/utils/ids';
import { selectUnsentEntries } from '../outbox/outboxSlice';
import { discardEntry } from '../outbox/outboxStorage';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { toUserSummary } from '../profile/profile';
import type { ContactDetails } from './customerRules';

type CustomerDetails = ContactDetails & Pick<Customer, 'tags'>;

function formatDetails({ name, company, phone, email }: ContactDetails): string {
  return [name, company, phone, email].filter(Boolean).join('\n');
}

export function createCustomer(
  orgId: string,
  owner: UserSummary,
  details: CustomerDetails,
): AppThunk<Promise<WriteOutcome>> {
  const body = { ...details, id: generateId() };
  const fields: Customer = {
    ...body,
    orgId,
    ownerId: owner.id,
    owner: toUserSummary(owner),
    notes: [],
    canEdit: true,
  };
  return submitWrite(
    api.endpoints.createCustomer,
    { orgId, body },
    {
      summary: { titleKey: 'customers.add', text: formatDetails(details) },
      change: { resource: 'customers', recordId: body.id, type: 'create', fields },
    },
  );
}

function patchCustomer(
  customer: Customer,
  body: UpdateCustomerApiArg['body'],
  fields: Partial<Customer> = body,
): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.updateCustomer,
    { orgId: customer.orgId, customerId: customer.id, body },
    {
      summary: { titleKey: 'customers.edit', text: formatDetails({ ...customer, ...fields }) },
      change: { resource: 'customers', recordId: customer.id, type: 'update', fields },
    },
  );
}

export function editCustomer(
  customer: Customer,
  details: CustomerDetails,
): AppThunk<Promise<WriteOutcome>> {
  const tags = shallowEqual(customer.tags, details.tags) ? customer.tags : details.tags;
  return patchCustomer(customer, pickChangedFields(customer, { ...details, tags }));
}

export function setCustomerOwner(
  customer: Customer,
  owner: UserSummary,
): AppThunk<Promise<WriteOutcome>> {
  return patchCustomer(customer, { ownerId: owner.id }, { ownerId: owner.id, owner });
}

export function deleteCustomer({ orgId, id, name }: Customer): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch, getState) => {
    const entries = selectUnsentEntries(getState()).filter(({ orderingKey }) => orderingKey === id);
    const isAbsentFromServer = entries.some(
      ({ change, mayBeApplied }) =>
        change.recordId === id && change.type === 'create' && !mayBeApplied,
    );
    // A delete request would stay queued behind a refused create.
    if (isAbsentFromServer) {
      for (const entry of entries.reverse()) await dispatch(discardEntry(entry));
      return 'sent';
    }

    return dispatch(
      submitWrite(
        api.endpoints.deleteCustomer,
        { orgId, customerId: id },
        {
          summary: { titleKey: 'customers.delete', text: name },
          change: { resource: 'customers', recordId: id, type: 'delete' },
        },
      ),
    );
  };
}
