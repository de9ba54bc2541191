import * as Notifications from 'expo-notifications';
import { createNativePushTokenProvider } from './pushTokenProvider';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

let provider;

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  provider = createNativePushTokenProvider();
});

it('prompts once when Android reports a new installation as denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  await provider.requestToken('Notifications');
  await provider.requestToken('Notifications');

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('returns the native token', async () => {
  expect(await provider.requestToken('Notifications')).toBe('native-token');
});

it('returns no token, without asking again, when permission is denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await provider.requestToken('Notifications')).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('returns no token in a build without push credentials', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No credentials'));

  expect(await provider.requestToken('Notifications')).toBeNull();
});

it.each([
  { content: { data: { link: '/link' } }, trigger: null },
  { content: {}, trigger: { payload: { link: '/link' } } },
])('reports the link of the push that started the app (%#)', (request) => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  provider.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('/link');
});
