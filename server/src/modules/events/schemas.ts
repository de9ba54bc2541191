import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  orgParamsSchema,
  pageQuerySchema,
  timestampSchema,
  timeZoneSchema,
} from '../../http/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const MAX_ATTENDEE_COUNT = 200;
const MAX_REMIND_MINUTES = 28 * 24 * 60;

/** One occurrence, or it and the later ones of its series. */
export type EventScope = 'single' | 'following';

const responseSchema = z.enum(['pending', 'accepted', 'declined']).meta({ id: 'EventResponse' });
const frequencySchema = z.enum(['daily', 'weekly', 'monthly']).meta({ id: 'RecurrenceFrequency' });

const allDaySchema = z.object({ startDate: z.iso.date(), endDate: z.iso.date() }).meta({
  description: 'Inclusive dates, the same in every zone. They set `startAt` and `endAt`.',
});

const recurrenceSchema = z.object({
  seriesId: idSchema.meta({
    description: 'The id of a later occurrence is the UUIDv5 of its index in this namespace.',
  }),
  frequency: frequencySchema,
  until: z.iso.date().meta({ description: 'The last date on which an occurrence may start.' }),
});
const newRecurrenceSchema = recurrenceSchema.partial({ seriesId: true });
export type NewRecurrence = z.output<typeof newRecurrenceSchema>;

export const eventSummarySchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    title: z.string(),
    startAt: timestampSchema,
    endAt: timestampSchema,
    allDay: allDaySchema.nullable(),
    roomName: z.string().nullable(),
    location: z.string().nullable(),
    remindMinutes: z.int().nullable(),
    recurrence: recurrenceSchema.nullable(),
    occurrenceIndex: z.int(),
    ownResponse: responseSchema,
  })
  .meta({ id: 'EventSummary' });
export type EventSummary = z.infer<typeof eventSummarySchema>;
export type EventTime = Pick<EventSummary, 'startAt' | 'endAt' | 'allDay'>;

export const eventSchema = eventSummarySchema
  .extend({
    ownerId: idSchema,
    owner: userSummarySchema,
    timeZone: z.string(),
    roomId: idSchema.nullable(),
    attendeeIds: z.array(idSchema).meta({ description: 'Never includes the owner.' }),
    attendees: z.array(z.object({ user: userSummarySchema, response: responseSchema })),
    canEdit: z.boolean(),
  })
  .meta({ id: 'CalendarEvent' });
export type CalendarEvent = z.infer<typeof eventSchema>;

const userIdsSchema = z.array(idSchema).max(MAX_ATTENDEE_COUNT);

export const eventChangesSchema = z
  .object({
    title: nameSchema,
    startAt: timestampSchema,
    endAt: timestampSchema,
    allDay: allDaySchema.nullable(),
    attendeeIds: userIdsSchema,
    roomId: idSchema.nullable(),
    location: createTextSchema(MAX_NAME_LENGTH).trim().nullable(),
    remindMinutes: z.int().min(0).max(MAX_REMIND_MINUTES).nullable(),
    recurrence: newRecurrenceSchema.nullable(),
  })
  .partial();
export type EventChanges = z.output<typeof eventChangesSchema>;

export const newEventSchema = eventChangesSchema.extend({
  id: idSchema.optional(),
  title: nameSchema,
  timeZone: timeZoneSchema
    .optional()
    .meta({ description: 'The zone in which the event repeats. Defaults to that of the org.' }),
});
export type NewEvent = z.output<typeof newEventSchema>;

export const responseChangeSchema = z.object({ response: z.enum(['accepted', 'declined']) });
export type ResponseChange = z.output<typeof responseChangeSchema>;

const rangeBoundSchema = timestampSchema
  .optional()
  .meta({ description: 'All-day events are compared with its local date and time.' });
export const eventListQuerySchema = pageQuerySchema.extend({
  from: rangeBoundSchema,
  to: rangeBoundSchema,
});
export type EventListQuery = z.output<typeof eventListQuerySchema>;

export const busyMemberQuerySchema = z.object({
  userIds: z
    .string()
    .meta({ description: 'Comma-separated.' })
    .transform((text) => text.split(','))
    .pipe(userIdsSchema),
  from: timestampSchema,
  to: timestampSchema,
  frequency: frequencySchema.optional(),
  until: z.iso.date().optional().meta({ description: 'With `frequency`, repeats the range.' }),
  timeZone: timeZoneSchema.optional().meta({ description: 'Defaults to that of the org.' }),
  excludedEventId: idSchema.optional().meta({
    description: 'An event that the caller owns. With `frequency`, its following occurrences too.',
  }),
});
export type BusyMemberQuery = z.output<typeof busyMemberQuerySchema>;

export const busyMembersSchema = z.object({
  userIds: z.array(idSchema),
  firstDate: z.iso.date().nullable().meta({ description: 'Of the first conflicting occurrence.' }),
});
export type BusyMembers = z.infer<typeof busyMembersSchema>;

export const eventParamsSchema = orgParamsSchema.extend({ eventId: idSchema });
