import { buildRange, DAILY, EVENT } from '@/dev/testing/scheduleFixtures';
import { applyEventWrites } from './pendingEvents';

function buildEntry(type, event, scope, changes = {}) {
  const fields = { ...changes, scope, snapshot: { ...event, ...changes } };
  return { status: 'pending', change: { resource: 'events', recordId: event.id, type, fields } };
}

const SERIES = [12, 13, 14].map((day, occurrenceIndex) => ({
  ...EVENT,
  ...buildRange('10:00', '11:00', day),
  id: `day-${day}`,
  recurrence: DAILY,
  occurrenceIndex,
}));

it('expands an unsent series with the ids that the server derives', () => {
  expect(applyEventWrites([], [buildEntry('create', SERIES[0], 'following')])).toMatchObject([
    { id: 'day-12' },
    { id: 'b04965e6-a9bb-591f-8f8a-1adcb2c8dc39', ...buildRange('10:00', '11:00', 13) },
    buildRange('10:00', '11:00', 14),
  ]);
});

it('does not duplicate a series that the server already lists', () => {
  expect(applyEventWrites(SERIES, [buildEntry('create', SERIES[0], 'following')])).toHaveLength(3);
});

it.each([
  ['single', ['day-12', 'day-14']],
  ['following', ['day-12']],
])('applies a deletion with scope %s', (scope, expectedIds) => {
  const events = applyEventWrites(SERIES, [buildEntry('delete', SERIES[1], scope)]);

  expect(events.map(({ id }) => id)).toEqual(expectedIds);
});

it('moves the following occurrences', () => {
  const entry = buildEntry('update', SERIES[1], 'following', buildRange('15:00', '15:30', 13));

  expect(applyEventWrites(SERIES, [entry])).toMatchObject([
    buildRange('10:00', '11:00', 12),
    buildRange('15:00', '15:30', 13),
    buildRange('15:00', '15:30', 14),
  ]);
});

it('drops the occurrences of a replaced recurrence', () => {
  const entry = buildEntry('update', SERIES[1], 'following', {
    recurrence: null,
    replacedEvent: SERIES[1],
  });

  expect(applyEventWrites(SERIES, [entry]).map(({ id }) => id)).toEqual(['day-12', 'day-13']);
});

it('adds an edited event to a list that did not contain it', () => {
  const entry = buildEntry('update', EVENT, 'single', buildRange('10:00', '11:00', 20));

  expect(applyEventWrites([], [entry])).toMatchObject([{ id: EVENT.id }]);
});
