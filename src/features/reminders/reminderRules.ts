import type { Localization } from '@/src/i18n';
import { isRefusal } from '@/src/services/api/apiError';
import type { EventSummary, Org } from '@/src/services/api/generated';
import type { Reminder } from '@/src/services/device/types';
import { appendLocation, describeEventTime } from '../events/eventText';
import { getLocalRange, MINUTE_MS } from '../events/eventTime';
import { applyEventWrites } from '../events/pendingEvents';
import type { OutboxEntry } from '../outbox/types';

interface ReminderSources {
  events: EventSummary[];
  entries: OutboxEntry[];
  orgs: Org[];
}

/** The reminders of the server's events with the unsent writes applied, earliest first. */
export function buildReminders(
  { events, entries, orgs }: ReminderSources,
  localization: Localization,
): Reminder[] {
  const effectiveEntries = entries.filter(({ error }) => !error || !isRefusal(error));

  return applyEventWrites(events, effectiveEntries)
    .flatMap((event) => {
      const org = orgs.find(({ id }) => id === event.orgId);
      if (!org || event.remindMinutes === null || event.ownResponse === 'declined') return [];

      const timestampMs =
        Date.parse(getLocalRange(event).startAt) - event.remindMinutes * MINUTE_MS;
      // The text is fixed now and read later, so it cannot say "Today" or "Tomorrow".
      const timeText = describeEventTime(localization, event, localization.formatDate);
      return {
        id: `${event.id}-${timestampMs}`,
        timestampMs,
        title: event.title,
        body: `${appendLocation(timeText, event)} · ${org.name}`,
        link: `/orgs/${org.id}/events/${event.id}`,
      };
    })
    .sort((first, second) => first.timestampMs - second.timestampMs);
}
