import type { AppFeature } from '@/app/appFeature';
import type { TimeRange } from '@/src/features/events/eventTime';
import type { RoomChoice } from '@/src/features/events/eventValues';
import type { EventScope, PendingEvent } from '@/src/features/events/pendingEvents';
import { ReminderSync, startReminderCleanup } from '@/src/features/reminders/ReminderSync';
import type { CalendarEvent } from '@/src/services/api/generated';
import { UpNextSection } from './components/UpNextSection';
import { EventFormScreen } from './EventFormScreen';
import { EventScreen } from './EventScreen';
import { ScheduleScreen } from './ScheduleScreen';

export type EventsParamList = {
  Schedule: { date?: string; showsRooms?: boolean } | undefined;
  Event: { eventId: string; listedEvent?: CalendarEvent };
  /** Edits `event` within `scope`, or else creates an event that starts from `range` and `room`. */
  EventForm: { event?: PendingEvent; scope?: EventScope; range?: TimeRange; room?: RoomChoice };
};

export const eventsFeature: AppFeature = {
  screens: {
    Schedule: {
      component: ScheduleScreen,
      path: 'schedule/:date',
      // A swipe changes the period here, so only one from the screen's edge may go back.
      options: { fullScreenGestureEnabled: false },
    },
    Event: { component: EventScreen, path: 'events/:eventId' },
    EventForm: { component: EventFormScreen },
  },
  sessionProcesses: [startReminderCleanup],
  onSignOut: (device) => device.reminderScheduler.clearReminders(),
  rootWidgets: [{ order: 20, Component: ReminderSync }],
  quickActions: [
    {
      order: 50,
      labelKey: 'events.plan',
      icon: 'calendar',
      color: 'indigo',
      onPress: (navigation) => navigation.navigate('EventForm', {}),
    },
  ],
  meShortcuts: [
    {
      order: 20,
      labelKey: 'events.schedule',
      icon: 'calendar',
      color: 'blue',
      onPress: (navigation) => navigation.navigate('Schedule'),
    },
  ],
  meSections: [{ order: 10, Component: UpNextSection }],
};
