import { buildRange } from '@/dev/testing/scheduleFixtures';
import { buildNewEventValues, moveEventStart } from './eventValues';

it.each([
  [null, '2027-09-15'],
  ['weekly', '2027-12-31'],
])('with frequency %s a move to June 15 ends the series on %s', (frequency, expectedDate) => {
  const recurrence = { frequency, until: '2027-12-31' };
  const values = { ...buildNewEventValues(buildRange('10:00', '11:00')), recurrence };

  expect(moveEventStart(values, '2027-06-15T19:00').recurrence.until).toBe(expectedDate);
});
