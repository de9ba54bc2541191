import { act, screen } from '@testing-library/react-native';
import { buildShift, CHECK_IN, RULE, SHIFT } from '@/dev/testing/attendanceFixtures';
import { rejectWith } from '@/dev/testing/fakeApi';
import { buildPage, ORG, ORG_PATH, USER } from '@/dev/testing/fixtures';
import { advanceTime, createTestApp, pressButton, setSwitch } from '@/dev/testing/testApp';

const CREATE_ROUTE = `POST ${ORG_PATH}/check-ins`;

function createAttendanceApp({ status = {}, serverTime = '09:41' } = {}) {
  const app = createTestApp();
  app.api.setResponse(`GET ${ORG_PATH}/check-in-status`, {
    shifts: [SHIFT],
    checkIns: [],
    ...status,
  });
  app.api.setResponse(`GET ${ORG_PATH}/clock`, {
    now: `${SHIFT.date}T${serverTime}Z`,
    today: SHIFT.date,
  });
  app.api.setResponse(CREATE_ROUTE, CHECK_IN);
  app.device.locationProvider.watchPosition.mockImplementation(async (listener) => {
    listener({
      lat: RULE.lat,
      lng: RULE.lng,
      accuracyM: 8,
      isMocked: false,
      timestampMs: Date.now(),
    });
    return () => {};
  });
  return app;
}

async function openCheckIn(app = createAttendanceApp()) {
  await app.launch(`${ORG_PATH}/check-in`);
  return app;
}

describe('check-in', () => {
  it('predicts the result from the clock of the server', async () => {
    jest.setSystemTime(new Date(`${SHIFT.date}T08:55Z`));

    await openCheckIn(createAttendanceApp({ serverTime: '09:20' }));

    expect(await screen.findByRole('button', { name: 'Check in, Late' })).toBeEnabled();
  });

  it('offers In on the day after a missing Out, also from a cached status', async () => {
    const status = {
      shifts: [buildShift('2027-01-07'), SHIFT],
      checkIns: [{ ...CHECK_IN, workDate: '2027-01-07' }],
    };

    await openCheckIn(createAttendanceApp({ status, serverTime: '08:50' }));

    expect(await screen.findByRole('button', { name: 'Check in, On time' })).toBeEnabled();
  });

  it.each([
    ['denied', /^Allow Teamhall to use your location/],
    ['approximate', /^Turn on precise location/],
    ['disabled', /^Location is off/],
  ])('is disabled with a reason when location access is %s', async (access, expectedReason) => {
    const app = createAttendanceApp();
    app.device.locationProvider.getAccess.mockResolvedValue(access);

    await openCheckIn(app);

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Check in,/ })).toBeDisabled();
  });

  it('is disabled once the position is stale', async () => {
    await openCheckIn();

    await advanceTime(61_000);

    expect(screen.getByText(/^No recent position/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Check in,/ })).toBeDisabled();
  });

  it('says when there is no rule', async () => {
    await openCheckIn(createAttendanceApp({ status: { shifts: [] } }));

    expect(await screen.findByText('No attendance rule yet')).toBeOnTheScreen();
  });

  it('requires a note in the field', async () => {
    await openCheckIn();
    await setSwitch('Working in the field', true);

    await pressButton(/^Check in,/);

    expect(await screen.findByText('Say where you’re working.')).toBeOnTheScreen();
  });

  it('asks before replacing an on-time In with a late one', async () => {
    const app = await openCheckIn(createAttendanceApp({ status: { checkIns: [CHECK_IN] } }));
    await pressButton('Check in again instead');

    await pressButton('Check in again, Late');

    expect(await screen.findByText('Replace your 8:56 check-in?')).toBeOnTheScreen();
    expect(app.api.listRequests(CREATE_ROUTE)).toEqual([]);
  });

  it('sends an offline check-in later with its captured time', async () => {
    const app = await openCheckIn();
    await app.setOnline(false);
    await pressButton(/^Check in,/);
    jest.setSystemTime(new Date(`${SHIFT.date}T11:00Z`));

    await app.setOnline(true);
    await advanceTime(1000);

    expect(app.api.listRequests(CREATE_ROUTE)).toMatchObject([
      { body: { kind: 'in', capturedAt: expect.stringContaining('T09:41') } },
    ]);
  });

  it('adds the captured time only after the online attempt has failed', async () => {
    const app = await openCheckIn();
    app.api.setResponse(CREATE_ROUTE, rejectWith(503, 'unavailable'));

    await pressButton(/^Check in,/);

    const [firstBody, secondBody] = app.api.listRequests(CREATE_ROUTE).map(({ body }) => body);
    expect(firstBody).not.toHaveProperty('capturedAt');
    expect(secondBody).toEqual({ ...firstBody, capturedAt: expect.any(String) });
  });
});

it('shows an admin the superseded check-ins of a day, with seconds', async () => {
  const app = createAttendanceApp();
  const day = { ...SHIFT, user: USER, flags: [], missingKinds: [], checkIns: [], requests: [] };
  app.api.setResponse(`GET ${ORG_PATH}/members/${USER.id}/attendance-days/${SHIFT.date}`, day);
  app.api.setResponse(
    `GET ${ORG_PATH}/check-ins`,
    buildPage([{ ...CHECK_IN, isSuperseded: true }]),
  );

  await app.launch(`${ORG_PATH}/attendance-days/${USER.id}/${SHIFT.date}`);

  expect(await screen.findByText('In 8:56:07')).toBeOnTheScreen();
});

it('refreshes the counts once for a burst of check-ins', async () => {
  const app = createAttendanceApp();
  const countsRoute = `GET ${ORG_PATH}/attendance-reports/daily-counts`;
  app.api.setResponse(countsRoute, { normal: 1, late: 0, field: 0, missing: 0 });
  await app.launch();
  await pressButton('Management', 'tab');
  await screen.findByText('On time');

  for (let eventIndex = 0; eventIndex < 4; eventIndex += 1) {
    await act(async () =>
      app.realtime.emitEvent('resource:changed', {
        orgId: ORG.id,
        resource: 'check-ins',
        id: USER.id,
      }),
    );
    await advanceTime(900);
  }

  expect(app.api.listRequests(countsRoute)).toHaveLength(2);
});
