import { SHIFT } from '@/dev/testing/attendanceFixtures';
import { calculateDistanceM, isWorseCheckIn, predictResult, toOrgLocalTime } from './checkInRules';

it.each([
  [{ lat: 52.52, lng: 13.405 }, { lat: 52.5227, lng: 13.405 }, 300],
  [{ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 111],
])('calculates the distance from %j to %j', (from, to, expectedDistanceM) => {
  expect(calculateDistanceM(from, to)).toBe(expectedDistanceM);
});

it.each([
  ['in', '09:05:00.999', 100, false, 'normal'],
  ['in', '09:05:01', 100, false, 'late'],
  ['in', '09:05:01', 101, false, 'outside'],
  ['in', '09:05:01', 101, true, 'late'],
  ['out', '17:59:59', 0, false, 'early'],
  ['out', '18:00:00', 0, false, 'normal'],
])(
  'predicts %s at %s, %i m away with field %s, as %s',
  (kind, time, distanceM, field, expectedResult) => {
    const timeMs = Date.parse(`${SHIFT.date}T${time}Z`);

    expect(predictResult(SHIFT, { kind, timeMs, distanceM, field })).toBe(expectedResult);
  },
);

it.each([
  [{ result: 'late' }, { result: 'normal' }, true],
  [{ result: 'late' }, { result: 'late' }, true],
  [{ result: 'outside' }, { result: 'early' }, true],
  [{ result: 'normal', isUnverified: true }, { result: 'normal' }, true],
  [{ result: 'early' }, { result: 'early' }, false],
  [{ result: 'normal' }, { result: 'outside' }, false],
])('compares %j with the previous %j as worse: %s', (next, previous, isWorse) => {
  expect(isWorseCheckIn(next, previous)).toBe(isWorse);
});

it('derives the org-local time across midnight', () => {
  const reference = { at: '2027-01-08T18:00:00.750Z', localTime: '22:00:00' };

  expect(toOrgLocalTime(Date.parse('2027-01-08T20:30:05Z'), reference)).toBe('00:30:05');
});
