import { ORG } from '@/dev/testing/fixtures';
import { buildRange, buildTimestamp, EVENT } from '@/dev/testing/scheduleFixtures';
import { createFormatters } from '@/src/i18n/formatters';
import { createTranslator } from '@/src/i18n/translator';
import { buildReminders } from './reminderRules';

function buildEventReminders(event, entries = []) {
  const { t } = createTranslator('en');
  return buildReminders(
    { events: [event], entries, orgs: [ORG] },
    { t, ...createFormatters('en-US', true, t) },
  );
}

it('names the time, the room and the org', () => {
  expect(buildEventReminders({ ...EVENT, roomName: 'Room A' })).toMatchObject([
    { title: 'Review', body: 'Jan 12, 10:00–11:00 · Room A · Northfield Studio' },
  ]);
});

it('counts back from local midnight for an all-day event', () => {
  const allDay = { startDate: '2027-01-12', endDate: '2027-01-12' };

  expect(buildEventReminders({ ...EVENT, allDay, remindMinutes: 900 })).toMatchObject([
    { timestampMs: Date.parse(buildTimestamp(11, '09:00')) },
  ]);
});

it('ignores a move that the server refused', () => {
  const range = buildRange('15:00', '16:00');
  const fields = { ...range, scope: 'single', snapshot: { ...EVENT, ...range } };
  const entry = {
    status: 'failed',
    error: { status: 409 },
    change: { resource: 'events', type: 'update', fields },
  };

  expect(buildEventReminders(EVENT, [entry])).toMatchObject([
    { timestampMs: Date.parse(buildTimestamp(12, '09:50')) },
  ]);
});

it('ignores a cached event of a former org', () => {
  expect(buildEventReminders({ ...EVENT, orgId: 'former-org' })).toEqual([]);
});
