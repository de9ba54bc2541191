import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Reminder, ReminderOptions, ReminderScheduler } from './types';

/** Android keeps about 50 pending triggers and iOS 64. */
const MAX_TRIGGER_COUNT = 48;
const CHANNEL_ID = 'reminders';
/** The drawable that the expo-notifications config plugin generates. */
const ANDROID_ICON_NAME = 'notification_icon';

/** On Android notifee renders a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function createTrigger(
  { id, title, body, link, timestampMs }: Reminder,
  alarmType: AlarmType,
): Promise<void> {
  // notifee throws for a time that has passed while the previous triggers were being created.
  if (timestampMs <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: { link },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: ANDROID_ICON_NAME,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    { type: TriggerType.TIMESTAMP, timestamp: timestampMs, alarmManager: { type: alarmType } },
  );
}

async function reconcileTriggers(
  reminders: Reminder[],
  { channelName, keepsUnlisted }: ReminderOptions,
): Promise<void> {
  // A due reminder keeps its trigger, since an inexact alarm fires late.
  const dueCount = reminders.filter(({ timestampMs }) => timestampMs <= Date.now()).length;
  const keptReminders = reminders.slice(0, dueCount + MAX_TRIGGER_COUNT);
  const pendingIds = await notifee.getTriggerNotificationIds();
  const staleIds = pendingIds.filter((id) => !keptReminders.some((reminder) => reminder.id === id));
  if (staleIds.length > 0 && !keepsUnlisted) await notifee.cancelTriggerNotifications(staleIds);

  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return;

  const alarmType =
    android.alarm === AndroidNotificationSetting.DISABLED
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Pending triggers are replaced too, which updates their text and alarm type.
  for (const reminder of keptReminders) await createTrigger(reminder, alarmType);
}

/** Listens at once, and holds a tap that arrives before the app has subscribed. */
function observeTaps(reportError: (error: unknown) => void): ReminderScheduler['subscribeToTaps'] {
  let tapListener: ((link: string) => void) | undefined;
  let unreportedLink: string | undefined;
  let lastTappedId: string | undefined;

  function reportTap(notification: Notification | undefined): void {
    const link = notification?.data?.link;
    // A cold start can deliver one tap both as an event and as the initial notification.
    if (typeof link !== 'string' || notification?.id === lastTappedId) return;
    lastTappedId = notification?.id;
    if (tapListener) tapListener(link);
    else unreportedLink = link;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (listener) => {
    tapListener = listener;
    if (unreportedLink) listener(unreportedLink);
    unreportedLink = undefined;
    notifee
      .getInitialNotification()
      .then((initial) => reportTap(initial?.notification), reportError);
    return () => {
      tapListener = undefined;
    };
  };
}

/** Call it from the entry point: notifee needs its background handler before any component mounts. */
export function createNativeReminderScheduler(
  reportError: (error: unknown) => void,
): ReminderScheduler {
  let lastOperation = Promise.resolve();

  // Without the order, a running reconciliation could create triggers after a sign-out's cancellation.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    setReminders: (reminders, options) =>
      enqueueOperation(() => reconcileTriggers(reminders, options)),
    clearReminders: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    subscribeToTaps: observeTaps(reportError),
  };
}
