import { screen } from '@testing-library/react-native';
import { createChatApp } from '@/dev/testing/chatApp';
import { createTestApp, pressButton } from '@/dev/testing/testApp';

it('recovers through the error screen after a failed start', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const app = createTestApp();
  app.device.crashReporter.reportError.mockImplementation(() => {});
  jest
    .spyOn(app.device.credentialStore, 'getItem')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  await app.launch();

  await pressButton('Restart Teamhall');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
  expect(app.device.crashReporter.reportError).toHaveBeenCalledTimes(1);
});

it('shows the stored conversations on a cold start without any response', async () => {
  const app = createChatApp();
  await app.launch();
  await app.setOnline(false);

  await app.launch();

  expect(screen.getByText('Spring launch')).toBeOnTheScreen();
});

it('puts the unread count on the app icon', async () => {
  const app = createChatApp({ messageCount: 5, unreadCount: 3 });

  await app.launch();

  expect(app.device.pushTokenProvider.setBadgeCount).toHaveBeenLastCalledWith(3);
});
