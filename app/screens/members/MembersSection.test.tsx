import { act, screen } from '@testing-library/react-native';
import { rejectWith } from '@/dev/testing/fakeApi';
import {
  buildDepartment,
  buildMember,
  buildPage,
  ORG,
  ORG_PATH,
  PEER,
} from '@/dev/testing/fixtures';
import { createTestApp, fillField, pressButton } from '@/dev/testing/testApp';

const MEMBERS_ROUTE = `GET ${ORG_PATH}/members`;
const RENAMED_PAGE = buildPage([buildMember({ ...PEER, displayName: 'Leonard Martin' })]);

async function openMembers(app) {
  await app.launch();
  await pressButton('Members', 'tab');
}

async function createAppWithCachedMembers() {
  const app = createTestApp();
  await openMembers(app);
  await screen.findByText('Leo Martin');
  return app;
}

it('shows a skeleton until the first response', async () => {
  const app = createTestApp();
  app.api.setResponse(MEMBERS_ROUTE, () => new Promise(() => {}));

  await openMembers(app);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the list when a failed request is retried', async () => {
  const app = createTestApp();
  app.api.setResponse(MEMBERS_ROUTE, rejectWith(500, 'internal_error'));
  await openMembers(app);
  app.api.setResponse(MEMBERS_ROUTE, RENAMED_PAGE);

  await pressButton('Try again');

  expect(await screen.findByText('Leonard Martin')).toBeOnTheScreen();
});

it('shows the cached list under the offline banner after a restart', async () => {
  const app = await createAppWithCachedMembers();
  await app.setOnline(false);

  await openMembers(app);

  expect(await screen.findByText('Leo Martin')).toBeOnTheScreen();
  expect(screen.getByText('Offline · showing saved content')).toBeOnTheScreen();
});

it('shows the cached list until the response replaces it', async () => {
  const app = await createAppWithCachedMembers();
  let resolveResponse;
  app.api.setResponse(MEMBERS_ROUTE, () => new Promise((resolve) => (resolveResponse = resolve)));
  await openMembers(app);
  expect(await screen.findByText('Leo Martin')).toBeOnTheScreen();

  resolveResponse(RENAMED_PAGE);

  expect(await screen.findByText('Leonard Martin')).toBeOnTheScreen();
});

it('replaces the cached list by the access-denied state after a 403', async () => {
  const app = await createAppWithCachedMembers();
  app.api.setResponse(MEMBERS_ROUTE, rejectWith(403, 'role_required'));

  await openMembers(app);

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
  expect(screen.queryByText('Leo Martin')).toBeNull();
});

it('hides the floating button after a 403', async () => {
  const app = createTestApp();
  app.api.setResponse(MEMBERS_ROUTE, rejectWith(403, 'role_required'));

  await openMembers(app);

  await screen.findByText('Access denied');
  expect(screen.queryByRole('button', { name: 'Invite people' })).toBeNull();
});

it('refetches when the server reports a change', async () => {
  const app = await createAppWithCachedMembers();
  app.api.setResponse(MEMBERS_ROUTE, RENAMED_PAGE);

  await act(async () =>
    app.realtime.emitEvent('resource:changed', { orgId: ORG.id, resource: 'members', id: PEER.id }),
  );

  expect(await screen.findByText('Leonard Martin')).toBeOnTheScreen();
});

it('searches the loaded members while offline', async () => {
  const app = await createAppWithCachedMembers();
  await app.setOnline(false);

  await fillField('Search by name', 'MAYA');

  expect(screen.getByText('Maya Chen')).toBeOnTheScreen();
  expect(screen.queryByText('Leo Martin')).toBeNull();
});

it('lists the members of an opened department', async () => {
  const app = createTestApp();
  app.api.setResponse(`GET ${ORG_PATH}/departments`, buildPage([buildDepartment('Design')]));
  app.api.setResponse(MEMBERS_ROUTE, ({ params }) =>
    params.departmentId === 'design' ? RENAMED_PAGE : buildPage([]),
  );
  await openMembers(app);

  await pressButton(/^Design/);

  expect(await screen.findByText('Leonard Martin')).toBeOnTheScreen();
});

it('moves the chosen member into the open department', async () => {
  const app = createTestApp();
  const updateRoute = `PATCH ${ORG_PATH}/members/${PEER.id}`;
  app.api.setResponse(`GET ${ORG_PATH}/departments`, buildPage([buildDepartment('Design')]));
  app.api.setResponse(updateRoute, buildMember(PEER));
  await openMembers(app);
  await pressButton(/Design/);

  await pressButton('Add people');
  await pressButton(/Leo Martin/, 'checkbox');
  await pressButton('Done (1)');

  await screen.findByText('1 person is now in Design');
  expect(app.api.listRequests(updateRoute)).toMatchObject([{ body: { departmentId: 'design' } }]);
});
