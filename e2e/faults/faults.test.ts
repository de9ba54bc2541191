import { waitFor } from '@testing-library/react-native';
import { startFaultyServer } from './faultyServer';
import { runSimulation, SETTLING_OPTIONS } from './simulation';

const FIRST_SEED = Number(process.env.FAULT_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.FAULT_SEED_COUNT ?? 3);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

let server;
beforeAll(async () => {
  server = await startFaultyServer();
});
afterAll(() => server.stop());

function listSortedTexts(records) {
  return records.map(({ text }) => text).sort();
}

describe.each(SEEDS)('after the faults of seed %i', (seed) => {
  let run;
  beforeAll(async () => {
    run = await runSimulation(server, seed);
  });
  afterAll(() => run.phones.forEach((phone) => phone.close()));

  async function fetchItems(phone, path) {
    const url = `/orgs/${run.group.orgId}/${path}?limit=200`;
    return (await phone.user.client.get(url)).data.items;
  }

  async function fetchMessages(phone) {
    return (await fetchItems(phone, `conversations/${run.group.id}/messages`)).reverse();
  }

  it('has stored every message exactly once', async () => {
    const messages = (await fetchMessages(run.phones[0])).filter(({ kind }) => kind === 'text');

    expect(listSortedTexts(messages)).toEqual(run.messageTexts.toSorted());
  });

  it('has stored every post exactly once', async () => {
    const posts = await fetchItems(run.phones[0], 'circle-posts');

    expect(listSortedTexts(posts)).toEqual(run.postTexts.toSorted());
  });

  it('has applied every payment exactly once, to both sides', async () => {
    const wallets = await Promise.all(
      run.phones.map(({ user }) => user.client.get(`/orgs/${run.group.orgId}/wallet`)),
    );

    expect(wallets.map(({ data }) => data.balanceCents)).toEqual(run.balancesCents);
  });

  it('has the messages of a fresh fetch on every phone', async () => {
    for (const phone of run.phones) {
      const messages = await fetchMessages(phone);

      await waitFor(() => expect(phone.listMessages()).toEqual(messages), SETTLING_OPTIONS);
    }
  });

  it('has the posts of a fresh fetch on every phone', async () => {
    for (const phone of run.phones) {
      const posts = await fetchItems(phone, 'circle-posts');

      await waitFor(() => expect(phone.listPosts()).toEqual(posts), SETTLING_OPTIONS);
    }
  });
});
