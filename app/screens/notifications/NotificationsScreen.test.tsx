import { screen } from '@testing-library/react-native';
import { CONVERSATION_PATH, createChatApp } from '@/dev/testing/chatApp';
import { buildPage, ORG, USER } from '@/dev/testing/fixtures';
import { advanceTime, createTestApp, pressButton } from '@/dev/testing/testApp';

const NOTIFICATION = {
  id: 'notification-1',
  category: 'news',
  title: { en: 'New article' },
  body: { en: 'Summer trip' },
  orgName: ORG.name,
  createdAt: USER.createdAt,
  isRead: false,
};

it('clears the unread count when the inbox is marked as read offline', async () => {
  const app = createTestApp();
  app.api.setResponse('GET /me/inbox', { unreadCount: 1 });
  app.api.setResponse('GET /me/notifications', buildPage([NOTIFICATION]));
  await app.launch();
  await screen.findByLabelText('1 unread');
  await pressButton('Notifications');
  await screen.findByText('New article');
  await app.setOnline(false);

  await pressButton('Mark all as read');
  await pressButton('Back');

  await screen.findByText('No chats yet');
  expect(screen.queryByLabelText('1 unread')).toBeNull();
});

it.each([
  [`${CONVERSATION_PATH}?sequenceNumber=1`, 1],
  [`${CONVERSATION_PATH}0`, 0],
])(
  'in an open chat marks an entry with the link %s as read %i times',
  async (link, expectedCount) => {
    const app = createChatApp();
    const notification = { ...NOTIFICATION, link };
    const route = `PATCH /me/notifications/${notification.id}`;
    app.api.setResponse('GET /me/inbox', { unreadCount: 1 });
    app.api.setResponse('GET /me/notifications', () => buildPage([notification]));
    app.api.setResponse(route, ({ body }) => Object.assign(notification, body));

    await app.launch(CONVERSATION_PATH);
    await advanceTime(1000);

    expect(app.api.listRequests(route)).toHaveLength(expectedCount);
  },
);
