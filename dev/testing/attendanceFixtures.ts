import { ORG, USER } from './fixtures';

export const RULE = {
  id: 'rule-1',
  orgId: ORG.id,
  name: 'Studio',
  isDefault: true,
  departmentIds: [],
  startTime: '09:00',
  endTime: '18:00',
  lat: 52.52,
  lng: 13.405,
  radiusM: 100,
  workingWeekdays: [1, 2, 3, 4, 5],
};

export function buildShift(date) {
  return {
    date,
    rule: RULE,
    isWorkday: true,
    leavePortion: null,
    dueTimes: {
      in: { at: `${date}T09:00:00.000Z`, localTime: '09:00:00' },
      out: { at: `${date}T18:00:00.000Z`, localTime: '18:00:00' },
    },
    closesAt: `${date}T24:00:00.000Z`,
  };
}

/** The screen tests' clock starts on this date at 09:41 UTC. */
export const SHIFT = buildShift('2027-01-08');

export const CHECK_IN = {
  id: 'check-in-1',
  orgId: ORG.id,
  userId: USER.id,
  workDate: SHIFT.date,
  kind: 'in',
  at: '2027-01-08T08:56:07.000Z',
  localTime: '08:56:07',
  receivedAt: '2027-01-08T08:56:07.000Z',
  dueAt: SHIFT.dueTimes.in.at,
  lat: RULE.lat,
  lng: RULE.lng,
  accuracyM: 8,
  distanceM: 42,
  radiusM: RULE.radiusM,
  field: false,
  note: null,
  result: 'normal',
  isOffline: false,
  isMocked: false,
  isUnverified: false,
  isSuperseded: false,
  acceptedBy: null,
  requestId: null,
  canAccept: false,
};
