/** Returns the initiator's entry with its URL as `path`, which the counterparty can use too. */
export async function createTransfer(org, initiator, counterparty, fields = {}) {
  const transfer = { kind: 'pay', counterpartyId: counterparty.id, amountCents: 1999, ...fields };
  const { body } = await initiator.post(`${org.path}/ledger-entries`, transfer).expect(201);
  return { ...body, path: `${org.path}/ledger-entries/${body.id}` };
}

export async function createConfirmedPayment(org, payer, payee, amountCents) {
  const payment = await createTransfer(org, payer, payee, { amountCents });
  await payee.patch(payment.path, { state: 'confirmed' }).expect(200);
  return payment;
}

export async function getBalance(org, user) {
  const { body } = await user.get(`${org.path}/wallet`).expect(200);
  return body.balanceCents;
}

export function listBalances(org, users) {
  return Promise.all(users.map((user) => getBalance(org, user)));
}

export async function listEntries(org, user, query = {}) {
  const { body } = await user.get(`${org.path}/ledger-entries`).query(query).expect(200);
  return body.items;
}

/** Returns the supertest request. */
export function postPacket(sender, conversation, fields = {}) {
  const packet = { conversationId: conversation.id, totalCents: 100, count: 3, mode: 'even' };
  return sender.post(`/orgs/${conversation.orgId}/red-packets`, { ...packet, ...fields });
}

export async function createPacket(sender, conversation, fields) {
  const { body } = await postPacket(sender, conversation, fields).expect(201);
  return { ...body, path: `/orgs/${body.orgId}/red-packets/${body.id}` };
}

export function postClaim(user, packet) {
  return user.post(`${packet.path}/claims`);
}

export function sumAmounts(amounts) {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

export async function listChangedResources(socket) {
  const changes = await socket.listEvents('resource:changed');
  return changes.map((change) => change.resource);
}
