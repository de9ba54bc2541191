import { buildRange, buildTimestamp } from '@/dev/testing/scheduleFixtures';
import { computeDayLayout } from './calendarLayout';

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

it('leaves a multi-day event out of the grid', () => {
  const event = {
    startAt: buildTimestamp(12, '09:00'),
    endAt: buildTimestamp(14, '17:00'),
    allDay: null,
  };

  expect(computeDayLayout([event], '2027-01-13')).toEqual([]);
});
