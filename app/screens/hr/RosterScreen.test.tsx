import { act, screen } from '@testing-library/react-native';
import { buildMember, buildPage, ORG, ORG_PATH, PEER } from '@/dev/testing/fixtures';
import { createTestApp, fillField, pressButton } from '@/dev/testing/testApp';

const UPDATE_ROUTE = `PATCH ${ORG_PATH}/employees/${PEER.id}`;

async function openEmployee() {
  const app = createTestApp();
  const employee = buildMember(PEER, { hireDate: '2026-01-01', employmentType: 'full' });
  app.api.setResponse(`GET ${ORG_PATH}/employees`, buildPage([employee]));
  app.api.setResponse(UPDATE_ROUTE, employee);
  await app.launch(`${ORG_PATH}/employees`);
  await pressButton(/Leo Martin/);
  return app;
}

async function saveStatusLeft() {
  await pressButton('Status');
  await pressButton('Left', 'radio');
  await pressButton('Save');
  await pressButton('Remove');
}

it('sends only the changed fields', async () => {
  const app = await openEmployee();

  await fillField('Position', 'Designer');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(app.api.listRequests(UPDATE_ROUTE).map(({ body }) => body)).toEqual([
    { position: 'Designer' },
  ]);
});

it('sends probation without a status', async () => {
  const app = await openEmployee();

  await pressButton('Status');
  await pressButton('Probation', 'radio');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(app.api.listRequests(UPDATE_ROUTE)[0].body).toEqual({ isOnProbation: true });
});

it('shows an offline edit in the list', async () => {
  const app = await openEmployee();
  await app.setOnline(false);

  await fillField('Position', 'Designer');
  await pressButton('Save');

  expect(await screen.findByText('Designer')).toBeOnTheScreen();
});

it('needs a connection for status "left"', async () => {
  const app = await openEmployee();
  await app.setOnline(false);

  await saveStatusLeft();

  expect(await screen.findByText(/Connection needed/)).toBeOnTheScreen();
});

it('denies access as soon as the admin is demoted', async () => {
  const app = await openEmployee();
  app.api.setResponse('GET /orgs', buildPage([{ ...ORG, role: 'member' }]));

  await act(async () =>
    app.realtime.emitEvent('resource:changed', { orgId: ORG.id, resource: 'orgs', id: ORG.id }),
  );

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
});

it.each([
  ['Management', 'HR'],
  ['Me', 'Training'],
  ['Me', 'Performance'],
])('hides %s > %s in a family org', async (tabName, entryName) => {
  await createTestApp({ org: { type: 'family' } }).launch();

  await pressButton(tabName, 'tab');

  expect(screen.queryByText(entryName)).toBeNull();
});
