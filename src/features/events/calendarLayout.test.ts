import { buildRange, buildTimestamp } from '@/dev/testing/scheduleFixtures';
import { computeDayLayout, getFocusHour } from './calendarLayout';

it.each([
  [
    ['09:00-10:00', '10:00-11:00'],
    ['0/1', '0/1'],
  ],
  [
    ['09:00-10:30', '10:00-11:00', '12:00-13:00'],
    ['0/2', '1/2', '0/1'],
  ],
  [
    ['09:00-10:00', '09:30-11:00', '10:00-12:00'],
    ['0/2', '1/2', '0/2'],
  ],
  [
    ['09:00-09:05', '09:05-09:10'],
    ['0/2', '1/2'],
  ],
])('gives %j the column indexes and counts %j', (times, expectedColumns) => {
  const events = times.map((time) => ({ ...buildRange(...time.split('-')), allDay: null }));

  const blocks = computeDayLayout(events, '2027-01-12');

  expect(blocks.map(({ columnIndex, columnCount }) => `${columnIndex}/${columnCount}`)).toEqual(
    expectedColumns,
  );
});

it.each([
  ['2027-01-12', 1320, 1440],
  ['2027-01-13', 0, 360],
])('clips an overnight event on %s to minutes %i to %i', (date, startMinute, endMinute) => {
  const event = {
    startAt: buildTimestamp(12, '22:00'),
    endAt: buildTimestamp(13, '06:00'),
    allDay: null,
  };

  expect(computeDayLayout([event], date)).toMatchObject([{ startMinute, endMinute }]);
});

it.each([
  ['an evening event on a later day', 11, ['19:00-20:00'], 19],
  ['the morning of a later day without events', 11, [], 8],
  ['the next event of today', 12, ['09:00-10:00', '19:00-20:00'], 19],
  ['the current hour during an event', 12, ['09:00-15:00', '19:00-20:00'], 14],
  ['the current hour after the last event', 12, ['09:00-10:00'], 14],
])('focuses on %s', (_description, currentDay, times, expectedHour) => {
  const events = times.map((time) => ({ ...buildRange(...time.split('-')), allDay: null }));
  const nowMs = Date.parse(buildTimestamp(currentDay, '14:30'));

  expect(getFocusHour(events, ['2027-01-12'], nowMs)).toBe(expectedHour);
});

it('leaves a multi-day event out of the grid', () => {
  const event = {
    startAt: buildTimestamp(12, '09:00'),
    endAt: buildTimestamp(14, '17:00'),
    allDay: null,
  };

  expect(computeDayLayout([event], '2027-01-13')).toEqual([]);
});
