import { buildRange, buildTimestamp } from '@/dev/testing/scheduleFixtures';
import { fitRangeToSlot, getBookableRange, listFreeSlots } from './freeSlots';

function parseRange(text) {
  return buildRange(...text.split('-'));
}

it.each([
  [[], ['08:00-18:00']],
  [
    ['10:00-11:00', '11:00-12:00'],
    ['08:00-10:00', '12:00-18:00'],
  ],
  [['08:00-14:00', '09:00-10:00'], ['14:00-18:00']],
  [['06:00-09:00', '09:10-17:00', '19:00-20:00'], ['17:00-18:00']],
  [['00:00-23:00'], []],
])('from 08:00 to 18:00 the bookings %j leave %j', (bookings, expectedSlots) => {
  expect(listFreeSlots(bookings.map(parseRange), parseRange('08:00-18:00'))).toEqual(
    expectedSlots.map(parseRange),
  );
});

it.each([
  ['05:00', '08:00'],
  ['13:20', '13:15'],
])('at %s offers slots from %s', (currentTime, expectedTime) => {
  const { startAt } = getBookableRange('2027-01-12', Date.parse(buildTimestamp(12, currentTime)));

  expect(startAt).toBe(buildTimestamp(12, expectedTime));
});

it.each([
  ['10:30-11:00', '10:30-11:00'],
  ['15:00-16:00', '10:00-11:00'],
  ['15:00-19:00', '10:00-12:00'],
])('fits %s into the slot 10:00-12:00 as %s', (range, expectedRange) => {
  expect(fitRangeToSlot(parseRange(range), parseRange('10:00-12:00'))).toEqual(
    parseRange(expectedRange),
  );
});
