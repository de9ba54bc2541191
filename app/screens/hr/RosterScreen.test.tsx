import { act, screen } from '@testing-library/react-native';
import { buildMember, buildPage, ORG, ORG_PATH, PEER, USER } from '@/dev/testing/fixtures';
import { createTestApp, fillField, pressButton } from '@/dev/testing/testApp';

const MEMBER_PATH = `${ORG_PATH}/members/${PEER.id}`;
const UPDATE_ROUTE = `PATCH ${ORG_PATH}/employees/${PEER.id}`;

async function openEmployee() {
  const app = createTestApp();
  const employee = buildMember(PEER, { hireDate: '2026-01-01', employmentType: 'full' });
  app.api.setResponse(`GET ${ORG_PATH}/employees`, buildPage([employee]));
  app.api.setResponse(UPDATE_ROUTE, employee);
  app.api.setResponse(`GET ${MEMBER_PATH}/holdings`, {
    holdings: [{ kind: 'equipment', count: 1, names: ['Laptop'] }],
  });
  await app.launch(`${ORG_PATH}/employees`);
  await pressButton(/Leo Martin/);
  return app;
}

async function saveStatusLeft() {
  await pressButton('Status');
  await pressButton('Left', 'radio');
  await pressButton('Save');
}

async function confirmRemoval() {
  await pressButton('Remove from organization');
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

it('shows what the member holds for status "left"', async () => {
  await openEmployee();

  await saveStatusLeft();

  expect(await screen.findByText('Laptop')).toBeOnTheScreen();
});

it('removes the member with the chosen successor', async () => {
  const app = await openEmployee();
  await saveStatusLeft();
  await pressButton(/Who takes over/);
  await pressButton(new RegExp(USER.displayName));

  await confirmRemoval();

  expect(app.api.listRequests(`DELETE ${MEMBER_PATH}`)).toMatchObject([
    { params: { successorId: USER.id } },
  ]);
});

it('needs a connection for a removal', async () => {
  const app = await openEmployee();
  await saveStatusLeft();
  await screen.findByText('Laptop');
  await app.setOnline(false);

  await confirmRemoval();

  expect(await screen.findByText(/Connection needed/)).toBeOnTheScreen();
});

it('withdraws the invitation of an invited person', async () => {
  const app = createTestApp();
  const invitation = { id: 'zoe', orgId: ORG.id, name: 'Zoë Li', position: 'Animator' };
  app.api.setResponse(`GET ${ORG_PATH}/employees`, buildPage([]));
  app.api.setResponse(`GET ${ORG_PATH}/invitations`, buildPage([invitation], { totalCount: 1 }));
  app.api.setResponse(`DELETE ${ORG_PATH}/invitations/zoe`, null);
  await app.launch(`${ORG_PATH}/employees`);
  await pressButton(/Invited people/);
  await pressButton(/Animator/);

  await pressButton('Withdraw invitation');
  await pressButton('Withdraw');

  expect(await screen.findByText('Invitation withdrawn')).toBeOnTheScreen();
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
