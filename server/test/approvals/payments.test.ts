import { expect, it } from 'vitest';
import { createTemplate, postDecision, submitRequest } from '../support/affairs.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';
import { listEntries } from '../support/wallet.js';

const server = setUpTestServer();

/** `request` has one field of `fieldType`, and `approver` has decided it with `action`. */
async function createOrgWithClaim({ fieldType = 'money', action = 'approve' } = {}) {
  const fixture = await createOrgWithMembers(server);
  const { org, admin, member: approver, otherMember: requester } = fixture;
  const fields = [{ key: 'amount', label: 'Amount', type: fieldType }];
  const template = await createTemplate(fixture, [approver], fields);
  const request = await submitRequest(requester, template, { amount: 2500 });
  await postDecision(approver, request, action, 0).expect(200);
  return { org, admin, approver, requester, request };
}

function postPayment(payer, request) {
  return payer.post(`${request.path}/payments`, { amountCents: 2500 });
}

it.each(['admin', 'approver'])('sends the requester a payment from the %s', async (payerName) => {
  const fixture = await createOrgWithClaim();
  const payer = fixture[payerName];

  await postPayment(payer, fixture.request).expect(201);

  expect(await listEntries(fixture.org, fixture.requester)).toMatchObject([
    { kind: 'pay', direction: 'in', amountCents: 2500, counterpartyId: payer.id, state: 'pending' },
  ]);
});

it.each(['approver', 'requester'])('shows the approver’s payment to the %s', async (readerName) => {
  const fixture = await createOrgWithClaim();

  await postPayment(fixture.approver, fixture.request);

  const { body } = await fixture[readerName].get(fixture.request.path);
  expect(body.payment).toMatchObject({ payer: { id: fixture.approver.id }, amountCents: 2500 });
});

it('tells another reader only that the request has a payment', async () => {
  const { admin, approver, request } = await createOrgWithClaim();

  await postPayment(approver, request);

  expect((await admin.get(request.path)).body).toMatchObject({ hasPayment: true, payment: null });
});

it('applies only one of two parallel payments', async () => {
  const { admin, approver, request } = await createOrgWithClaim();

  const responses = await Promise.all(
    [admin, approver].map((payer) => postPayment(payer, request)),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
});

it('accepts another payment after the first is cancelled', async () => {
  const { org, admin, request } = await createOrgWithClaim();
  const { body: entry } = await postPayment(admin, request);

  await admin.patch(`${org.path}/ledger-entries/${entry.id}`, { state: 'cancelled' }).expect(200);

  expect((await postPayment(admin, request)).status).toBe(201);
});

it.each([{ action: 'reject' }, { fieldType: 'number' }])(
  'refuses a request with %j',
  async (options) => {
    const { admin, request } = await createOrgWithClaim(options);

    expect((await postPayment(admin, request)).body.code).toBe('approval_not_payable');
  },
);

it('refuses a payment by the requester', async () => {
  const { requester, request } = await createOrgWithClaim();

  expect((await postPayment(requester, request)).body.code).toBe('approval_not_payable');
});

it('refuses a payment to a former member', async () => {
  const { org, admin, requester, request } = await createOrgWithClaim();
  await requester.delete(`${org.path}/membership`).expect(204);

  expect((await postPayment(admin, request)).body.code).toBe('approval_not_payable');
});

it('does not block the deletion of its org', async () => {
  const { org, admin, request } = await createOrgWithClaim();
  await postPayment(admin, request).expect(201);

  const result = await server.db.deleteFrom('orgs').where('id', '=', org.id).executeTakeFirst();

  expect(result.numDeletedRows).toBe(1n);
});
