import { screen } from '@testing-library/react-native';
import { CONVERSATION_PATH, createChatApp, sendText } from '@/dev/testing/chatApp';
import { buildPage, ORG_PATH, USER } from '@/dev/testing/fixtures';
import { pressButton, setSwitch } from '@/dev/testing/testApp';

const SETTINGS_LINK = `${ORG_PATH}/settings`;

async function openSettings(app = createChatApp()) {
  app.api.setResponse('GET /me/notification-settings', {
    mutedCategories: [],
    hasQuietHours: false,
    showsMessageText: true,
  });
  await app.launch(SETTINGS_LINK);
  return app;
}

it('switches the language at once and tells the server', async () => {
  const app = await openSettings();

  await pressButton(/Language/);
  await pressButton('简体中文', 'radio');

  expect(await screen.findByText('登录设备')).toBeOnTheScreen();
  expect(app.api.listRequests('PATCH /me').at(-1).body).toEqual({
    language: 'zh',
    timeZone: 'UTC',
  });
});

it('switches the appearance at once', async () => {
  await openSettings();

  await pressButton(/Appearance/);
  await pressButton('Dark', 'radio');

  expect(await screen.findByText('Devices')).toHaveStyle({ color: '#F2F4F8' });
});

it('keeps unsent edits when the cache is cleared', async () => {
  const app = createChatApp();
  await app.launch(CONVERSATION_PATH);
  await app.setOnline(false);
  await sendText('hello');
  await openSettings(app);

  await pressButton(/Clear cache/);
  await pressButton('Clear');
  await screen.findByText('0 B');
  await app.setOnline(true);

  expect(app.listSendRequests()).toMatchObject([{ text: 'hello' }]);
});

it('says how many unsent edits a sign-out would lose', async () => {
  const app = createChatApp();
  await app.launch(CONVERSATION_PATH);
  await app.setOnline(false);
  await sendText('hello');
  await openSettings(app);

  await pressButton('Sign out');

  expect(await screen.findByText('1 change hasn’t been sent and will be lost.')).toBeOnTheScreen();
});

it('signs out another device after a confirmation', async () => {
  const app = await openSettings();
  app.api.setResponse(
    'GET /me/devices',
    buildPage([{ id: 'tablet', name: 'Pixel', platform: 'android', lastSeenAt: USER.createdAt }]),
  );
  app.api.setResponse('DELETE /me/devices/tablet', null);
  await pressButton('Devices');

  await pressButton('Sign out Pixel');
  await pressButton('Sign out');

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});

it('sends notification settings changed offline as one request', async () => {
  const app = await openSettings();
  await pressButton('Notifications');
  await app.setOnline(false);
  await setSwitch('News', false);
  await setSwitch('Circles', false);

  await app.setOnline(true);

  expect(app.api.listRequests('PATCH /me/notification-settings')).toMatchObject([
    { body: { mutedCategories: ['news', 'circles'] } },
  ]);
});

it('says when the system permission for notifications is off', async () => {
  const app = await openSettings();
  app.device.pushTokenProvider.getPermission.mockResolvedValue('denied');

  await pressButton('Notifications');

  expect(
    await screen.findByText('Notifications are off for Teamhall on this phone.'),
  ).toBeOnTheScreen();
});
