import { act, fireEvent, screen } from '@testing-library/react-native';
import { CONVERSATION_ID, CONVERSATION_PATH, createChatApp, sendText } from '@/dev/testing/chatApp';
import { PEER } from '@/dev/testing/fixtures';
import { advanceTime, fillField, pressButton } from '@/dev/testing/testApp';
import * as messageText from '@/src/features/chat/messageText';

async function openChat(options?) {
  const app = createChatApp(options);
  await app.launch(CONVERSATION_PATH);
  return app;
}

describe('sending', () => {
  it('posts once after five quick taps on Send', async () => {
    const app = await openChat();
    await fillField('Message', 'hello');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await act(async () => {
      for (let tapCount = 0; tapCount < 5; tapCount += 1) fireEvent.press(sendButton);
    });
    await advanceTime(1000);

    expect(app.listSendRequests()).toMatchObject([{ text: 'hello' }]);
  });

  it('sends without a tap after ten minutes offline and a restart', async () => {
    const app = await openChat();
    await app.setOnline(false);
    await sendText('hello');
    await advanceTime(10 * 60_000);
    await app.launch(CONVERSATION_PATH);
    expect(screen.getByLabelText('Sending')).toBeOnTheScreen();

    await app.setOnline(true);

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    expect(app.listSendRequests()).toHaveLength(1);
  });

  it('leaves one sent message after a lost acknowledgement and a restart', async () => {
    const app = await openChat();
    app.realtime.fault = 'acknowledgementLost';
    await sendText('hello');
    app.realtime.fault = 'none';

    await app.launch(CONVERSATION_PATH);

    expect(app.listSendRequests()).toHaveLength(2);
    expect(screen.getAllByText('hello')).toHaveLength(1);
    expect(screen.queryByLabelText('Sending')).toBeNull();
  });

  it('marks a message failed after three timeouts', async () => {
    const app = await openChat();
    app.realtime.fault = 'requestLost';

    await sendText('hello');
    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Not sent · Retry' })).toBeOnTheScreen();
    expect(app.listSendRequests()).toHaveLength(3);
  });

  it('keeps the clientId when a failed message is retried', async () => {
    const app = await openChat();
    app.realtime.fault = 'requestLost';
    await sendText('hello');
    await advanceTime(60_000);
    app.realtime.fault = 'none';

    await pressButton('Not sent · Retry');

    expect(app.realtime.messages.at(-1).clientId).toBe(app.listSendRequests()[0].clientId);
  });

  it('keeps text over 5,000 characters and refuses to send it', async () => {
    await openChat();

    await fillField('Message', 'x'.repeat(5001));

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 5000 characters.');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('sends the id of a person chosen in the mention picker', async () => {
    const app = await openChat();
    await fillField('Message', 'Hi @le');

    await pressButton('Leo Martin', 'menuitem');
    await pressButton('Send');

    expect(app.listSendRequests()).toMatchObject([
      { text: 'Hi @Leo Martin', mentionIds: [PEER.id] },
    ]);
  });

  it('restores the draft after a restart', async () => {
    const app = await openChat();
    await fillField('Message', 'About Thursday');
    await advanceTime(100);

    await app.launch();

    expect(screen.getByText('Draft About Thursday')).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  it('marks a message that arrives in view as read', async () => {
    const app = await openChat();

    await act(async () => app.realtime.emitEvent('message:new', app.storePeerMessage()));
    await advanceTime(1000);
    await advanceTime(1000);

    expect(app.realtime.receivedEvents).toContainEqual({
      name: 'read:mark',
      payload: { conversationId: CONVERSATION_ID, sequenceNumber: 2 },
    });
  });

  it('shows who is typing until they stop', async () => {
    const app = await openChat();

    await act(async () =>
      app.realtime.emitEvent('typing:start', { conversationId: CONVERSATION_ID, user: PEER }),
    );
    expect(screen.getByText('Leo Martin is typing…')).toBeOnTheScreen();
    await advanceTime(5000);

    expect(screen.queryByText('Leo Martin is typing…')).toBeNull();
  });
});

describe('with 10,000 messages loaded', () => {
  async function openLongChat() {
    const app = createChatApp({ messageCount: 10_000 });
    app.api.setResponse(
      `GET ${CONVERSATION_PATH}/messages`,
      app.buildMessagePage({ limit: 10_000 }),
    );
    await app.launch(CONVERSATION_PATH);
  }

  it('mounts fewer than 50 rows', async () => {
    await openLongChat();

    expect(screen.getAllByTestId('message-row').length).toBeLessThan(50);
  });

  it('re-renders no row while the user types', async () => {
    // Every render of a message row calls describeEvent.
    const describeEvent = jest.spyOn(messageText, 'describeEvent');
    await openLongChat();
    expect(describeEvent).toHaveBeenCalled();
    describeEvent.mockClear();

    for (const text of ['h', 'he', 'hel']) await fillField('Message', text);

    expect(describeEvent).not.toHaveBeenCalled();
  });
});

it('renders only the new row and its neighbour for an incoming message', async () => {
  const describeEvent = jest.spyOn(messageText, 'describeEvent');
  const app = await openChat({ messageCount: 8 });
  describeEvent.mockClear();

  await act(async () => app.realtime.emitEvent('message:new', app.storePeerMessage()));
  await advanceTime(1000);

  const renderedTexts = new Set(describeEvent.mock.calls.map(([message]) => message.text));
  renderedTexts.delete('Message 8');
  expect([...renderedTexts]).toEqual(['Message 9']);
});
