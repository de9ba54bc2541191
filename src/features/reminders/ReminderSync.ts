import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { useListRemindersQuery } from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';
import type { RootState, SessionProcess } from '@/src/store/types';
import { orgAccessLost } from '../orgs/orgsSlice';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import type { OutboxEntry } from '../outbox/types';
import { buildReminders } from './reminderRules';
import { useAreRemindersMuted } from './useAreRemindersMuted';

/** More than the phone can schedule, so that it can refill its reminders while offline. */
const FETCHED_EVENT_COUNT = 100;

function selectEventEntries(state: RootState): OutboxEntry[] {
  return selectOutboxEntries(state).filter((entry) => entry.change.resource === 'events');
}

/** Reconciles the phone's reminders after every fetch, unsent write and change of the app's state. */
export function ReminderSync(): null {
  const { device, signal } = useServices();
  const localization = useTranslation();
  const orgs = useAppSelector((state) => state.orgs.orgs);
  const entries = useAppSelector(selectEventEntries, shallowEqual);
  const isAppActive = useAppSelector((state) => state.connection.isAppActive);
  const isMuted = useAreRemindersMuted();
  const { data: page, fulfilledTimeStamp } = useListRemindersQuery({ limit: FETCHED_EVENT_COUNT });

  useEffect(() => {
    // The component outlives its session for a moment, while sign-out clears the reminders.
    if (signal.aborted || !orgs) return;

    const reminders = isMuted
      ? []
      : buildReminders({ events: page?.items ?? [], entries, orgs }, localization);
    device.reminderScheduler
      .setReminders(reminders, {
        channelName: localization.t('reminders.channel'),
        keepsUnlisted: !page && !isMuted,
      })
      .catch(device.crashReporter.reportError);
  }, [page, fulfilledTimeStamp, entries, orgs, isMuted, isAppActive, localization, device, signal]);

  return null;
}

/** `ReminderSync` unmounts with the user's last org, before it can cancel that org's reminders. */
export const startReminderCleanup: SessionProcess = ({ startListening, getState, services }) => {
  startListening({
    actionCreator: orgAccessLost,
    async effect() {
      if (getState().orgs.orgs?.length === 0) {
        await services.device.reminderScheduler.clearReminders();
      }
    },
  });
};
