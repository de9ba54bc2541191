import { randomUUID } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { waitFor } from '@testing-library/react-native';
import { create as createAxiosInstance } from 'axios';
import fc from 'fast-check';
import { sendMessage } from '@/src/features/chat/messageWrites';
import { createPost } from '@/src/features/circles/postWrites';
import { selectIsOnline } from '@/src/features/connection/connectionSlice';
import { selectOutboxEntries } from '@/src/features/outbox/outboxSlice';
import { retryEntry } from '@/src/features/outbox/outboxStorage';
import { api } from '@/src/services/api/generated';
import { startSimulatedPhone } from './simulatedPhone';

export const SETTLING_OPTIONS = { timeout: 60_000, interval: 200 };
const PHONE_COUNT = 3;
const PAYMENT_CENTS = 100;
const MAX_STEP_DELAY_MS = 40;

/** Each run has this many steps of each action, in an order that its seed decides. */
const STEP_COUNTS = {
  sendMessage: 30,
  createPost: 10,
  payNextUser: 4,
  dropConnections: 3,
  dropNextResponse: 5,
  signalNetwork: 15,
  restartApp: 3,
  terminateDatabaseConnections: 1,
  killServer: 1,
};

/** Wallet actions bypass the outbox, so this repeats one as a user does after an error. */
function retryMutation(phone, endpoint, args) {
  return waitFor(async () => {
    const { data, error } = await phone.store.dispatch(endpoint.initiate(args));
    if (!data && error.code !== 'already_exists') throw new Error(JSON.stringify(error));
  }, SETTLING_OPTIONS);
}

async function payAndConfirm(orgId, payer, payee) {
  const id = randomUUID();
  await retryMutation(payer, api.endpoints.createTransfer, {
    orgId,
    body: { id, kind: 'pay', counterpartyId: payee.user.id, amountCents: PAYMENT_CENTS },
  });
  await retryMutation(payee, api.endpoints.setTransferState, {
    orgId,
    entryId: id,
    body: { state: 'confirmed' },
  });
}

const ACTIONS = {
  async sendMessage(run, phone, text) {
    await phone.store.dispatch(sendMessage(run.group, { text }));
    run.messageTexts.push(text);
  },
  createPost(run, phone, text) {
    // Not awaited: an online write resolves with its answer, and the next fault should precede that.
    phone.store.dispatch(createPost(run.group.orgId, { text, imageUrls: [] }));
    run.postTexts.push(text);
  },
  payNextUser({ group, phones, payments, balancesCents }, payer) {
    const payerIndex = phones.indexOf(payer);
    const payeeIndex = (payerIndex + 1) % PHONE_COUNT;
    payments.push(payAndConfirm(group.orgId, payer, phones[payeeIndex]));
    balancesCents[payerIndex] -= PAYMENT_CENTS;
    balancesCents[payeeIndex] += PAYMENT_CENTS;
  },
  dropConnections: (_run, phone) => phone.proxy.dropConnections(),
  dropNextResponse: (_run, phone) => phone.proxy.dropNextResponse(),
  signalNetwork: (_run, phone) => phone.signalNetwork(),
  restartApp: (_run, phone) => phone.restartApp(),
  terminateDatabaseConnections: (run) => run.server.runCommand('terminateDatabaseConnections'),
  killServer: (run) => run.server.runCommand('killServer'),
};

function generateSteps(seed) {
  const actions = Object.entries(STEP_COUNTS).flatMap(([name, count]) => Array(count).fill(name));
  const [order] = fc.sample(fc.shuffledSubarray(actions, { minLength: actions.length }), { seed });
  const details = fc.sample(
    fc.record({ phoneIndex: fc.nat(PHONE_COUNT - 1), delayMs: fc.nat(MAX_STEP_DELAY_MS) }),
    { seed, numRuns: order.length },
  );
  return order.map((action, index) => ({ action, ...details[index] }));
}

async function createUser(server) {
  const user = await server.runCommand('createUser');
  const headers = { Authorization: `Bearer ${user.token}` };
  return { ...user, client: createAxiosInstance({ baseURL: server.url, headers, proxy: false }) };
}

async function createGroup([owner, ...members]) {
  const { data: org } = await owner.client.post('/orgs', { name: 'Faults', type: 'company' });
  for (const { client } of members) await client.post('/orgs/join', { inviteCode: org.inviteCode });
  const body = { kind: 'group', memberIds: members.map(({ id }) => id) };
  return (await owner.client.post(`/orgs/${org.id}/conversations`, body)).data;
}

/** Waits for an empty outbox, and presses Retry on entries that used up their attempts. */
function waitUntilSent({ store, openChat }) {
  return waitFor(async () => {
    const entries = selectOutboxEntries(store.getState());
    for (const entry of entries.filter(({ status }) => status === 'failed')) {
      await store.dispatch(retryEntry(entry));
    }
    expect(entries).toEqual([]);
    expect(selectIsOnline(store.getState())).toBe(true);
    await openChat();
  }, SETTLING_OPTIONS);
}

/** Runs the writes and faults of `seed` in a new org, and resolves when every outbox is empty. */
export async function runSimulation(server, seed) {
  const users = [];
  while (users.length < PHONE_COUNT) users.push(await createUser(server));
  const group = await createGroup(users);
  const phones = await Promise.all(
    users.map((user) => startSimulatedPhone(server.url, user, group)),
  );
  const run = {
    server,
    group,
    phones,
    messageTexts: [],
    postTexts: [],
    payments: [],
    balancesCents: phones.map(() => 0),
  };

  for (const [index, { action, phoneIndex, delayMs }] of generateSteps(seed).entries()) {
    await ACTIONS[action](run, phones[phoneIndex], `Step ${index}`);
    await waitForTimeout(delayMs);
  }
  for (const phone of phones) phone.signalNetwork();
  for (const phone of phones) await waitUntilSent(phone);
  await Promise.all(run.payments);
  return run;
}
