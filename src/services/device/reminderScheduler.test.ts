import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNativeReminderScheduler } from './reminderScheduler';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const OPTIONS = { channelName: 'Event reminders', keepsUnlisted: false };
const NOTIFICATION = { id: 'tapped', data: { link: '/link' } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

let scheduler;

function buildReminder(id, delayMs = 60_000) {
  return { id, timestampMs: Date.now() + delayMs, title: 'Review', body: 'Room A', link: '/link' };
}

function setPermissions(authorizationStatus, alarm = AndroidNotificationSetting.ENABLED) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

function listCreatedIds() {
  return notifee.createTriggerNotification.mock.calls.map(([notification]) => notification.id);
}

beforeEach(() => {
  setPermissions(AuthorizationStatus.AUTHORIZED);
  notifee.getTriggerNotificationIds.mockResolvedValue(['pending']);
  notifee.getInitialNotification.mockResolvedValue(null);
  scheduler = createNativeReminderScheduler(console.error);
});

it.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s uses %s', async (setting, alarmType) => {
  setPermissions(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting[setting]);
  const reminder = buildReminder('new');

  await scheduler.setReminders([reminder], OPTIONS);

  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [
      { data: { link: '/link' } },
      { timestamp: reminder.timestampMs, alarmManager: { type: AlarmType[alarmType] } },
    ],
  ]);
});

it('schedules the nearest 48 future reminders', async () => {
  const reminders = Array.from({ length: 60 }, (_, index) =>
    buildReminder(String(index), index * 1000),
  );

  await scheduler.setReminders(reminders, OPTIONS);

  expect(listCreatedIds()).toEqual(reminders.slice(1, 49).map(({ id }) => id));
});

it.each([
  [false, [[['pending']]]],
  [true, []],
])('with keepsUnlisted %s cancels %j', async (keepsUnlisted, expectedCalls) => {
  await scheduler.setReminders([], { ...OPTIONS, keepsUnlisted });

  expect(notifee.cancelTriggerNotifications.mock.calls).toEqual(expectedCalls);
});

it('keeps the pending trigger of a due reminder', async () => {
  await scheduler.setReminders([buildReminder('pending', -1000)], OPTIONS);

  expect(notifee.cancelTriggerNotifications).not.toHaveBeenCalled();
});

it('schedules nothing when permission is denied', async () => {
  setPermissions(AuthorizationStatus.DENIED);

  await scheduler.setReminders([buildReminder('new')], OPTIONS);

  expect(listCreatedIds()).toEqual([]);
});

it('escapes markup on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await scheduler.setReminders([{ ...buildReminder('new'), title: 'R&D <b>' }], OPTIONS);

  platform.restore();
  expect(notifee.createTriggerNotification.mock.calls[0][0].title).toBe('R&amp;D &lt;b>');
});

it('clears after a running reconciliation', async () => {
  await Promise.all([
    scheduler.setReminders([buildReminder('new')], OPTIONS),
    scheduler.clearReminders(),
  ]);

  expect(notifee.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder[0],
  );
});

it('clears after a failed reconciliation', async () => {
  notifee.getTriggerNotificationIds.mockRejectedValueOnce(new Error('Native failure'));
  await expect(scheduler.setReminders([], OPTIONS)).rejects.toThrow('Native failure');

  await scheduler.clearReminders();

  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});

describe('taps', () => {
  async function subscribeListener() {
    const listener = jest.fn();
    scheduler.subscribeToTaps(listener);
    await jest.advanceTimersByTimeAsync(0);
    return listener;
  }

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'holds a tap from %s until the app subscribes',
    async (methodName) => {
      await notifee[methodName].mock.calls[0][0](PRESS_EVENT);

      expect(await subscribeListener()).toHaveBeenCalledWith('/link');
    },
  );

  it('reports the reminder that started the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

    expect(await subscribeListener()).toHaveBeenCalledWith('/link');
  });

  it('reports a tap once when it is also the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    const listener = await subscribeListener();

    await notifee.onForegroundEvent.mock.calls[0][0](PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a delivery', async () => {
    await notifee.onForegroundEvent.mock.calls[0][0]({ ...PRESS_EVENT, type: EventType.DELIVERED });

    expect(await subscribeListener()).not.toHaveBeenCalled();
  });
});
