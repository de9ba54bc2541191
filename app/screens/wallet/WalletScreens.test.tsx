import { fireEvent, screen } from '@testing-library/react-native';
import { recordBodies } from '@/dev/testing/affairsApp';
import { CONVERSATION_PATH, createChatApp } from '@/dev/testing/chatApp';
import { ORG_PATH, PEER, USER } from '@/dev/testing/fixtures';
import { advanceTime, fillField, pressButton } from '@/dev/testing/testApp';
import { createWalletApp, PACKET, PAYMENT_REQUEST } from '@/dev/testing/walletApp';

const PACKET_PATH = `${ORG_PATH}/red-packets/${PACKET.id}`;

async function openWallet(org?) {
  const app = createWalletApp(org);
  await app.launch(`${ORG_PATH}/wallet`);
  await screen.findByText('−$20.00');
  return app;
}

describe('wallet', () => {
  it('disables decisions while offline', async () => {
    const app = await openWallet();

    await app.setOnline(false);

    expect(await screen.findByText('Connection needed to make changes here.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('asks before it pays a request', async () => {
    const app = await openWallet();
    const listBodies = recordBodies(app, `PATCH ${ORG_PATH}/ledger-entries/${PAYMENT_REQUEST.id}`);

    await pressButton('Confirm');
    await screen.findByText('Pay $18.00 to Leo Martin?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Confirm' }).at(-1));
    await advanceTime(0);

    expect(listBodies()).toEqual([{ state: 'confirmed' }]);
  });

  it('sends a split bill as a collection', async () => {
    const app = await openWallet();
    const listBodies = recordBodies(app, `POST ${ORG_PATH}/collections`);
    await pressButton('Collect');
    await pressButton('From');
    await pressButton(/Leo Martin/, 'checkbox');
    await pressButton('Done (1)');
    await pressButton('Split a bill', 'tab');
    await fillField('Total', '86.50');

    await pressButton('Send request');

    expect(listBodies()).toMatchObject([
      { payerIds: [PEER.id], amountCents: 8650, mode: 'split', includesCollector: true },
    ]);
  });

  it('has no salary slips in a family org', async () => {
    await openWallet({ type: 'family' });

    expect(screen.queryByText('Salary slips')).not.toBeOnTheScreen();
  });
});

describe('red packet', () => {
  it('requires at least 1 cent per share', async () => {
    await openWallet();
    await pressButton('Red packet');
    await fillField('Total', '0.02');
    await fillField('Number of shares', '3');

    await pressButton('Send red packet');

    expect(await screen.findByText('Enter at least $0.03.')).toBeOnTheScreen();
  });

  it('has one share for each member of a group by default', async () => {
    const app = createChatApp();
    const listBodies = recordBodies(app, `POST ${ORG_PATH}/red-packets`);
    await app.launch(CONVERSATION_PATH);
    await pressButton('Attach');
    await pressButton('Red packet');
    await fillField('Total', '10');

    await pressButton('Send red packet');

    expect(listBodies()).toMatchObject([{ count: 2 }]);
  });

  it('shows the claims with the largest marked after opening', async () => {
    const app = createWalletApp();
    await app.launch(PACKET_PATH);
    const claims = [{ user: USER, amountCents: 620, at: USER.createdAt, isLargest: true }];
    app.api.setResponse(`POST ${PACKET_PATH}/claims`, { amountCents: 620 });
    app.api.setResponse(`GET ${PACKET_PATH}`, { ...PACKET, status: 'claimed', claims });

    await pressButton('Open');

    expect(await screen.findByText('Added to your wallet')).toBeOnTheScreen();
    expect(screen.getByText('Largest')).toBeOnTheScreen();
  });

  it.each([
    ['claimed', 'You’ve already opened this one.'],
    ['expired', 'This red packet expired after 24 hours.'],
  ])('explains the status %s', async (status, expectedText) => {
    const app = createWalletApp();
    app.api.setResponse(`GET ${PACKET_PATH}`, { ...PACKET, status });

    await app.launch(PACKET_PATH);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
