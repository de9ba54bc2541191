import { screen } from '@testing-library/react-native';
import { buildPage, ORG, ORG_PATH, PEER } from '@/dev/testing/fixtures';
import { createTestApp, fillField, pressButton } from '@/dev/testing/testApp';

const LIST_PATH = `${ORG_PATH}/equipment`;
const ITEM_PATH = `${LIST_PATH}/item-1`;
const ITEM = {
  id: 'item-1',
  orgId: ORG.id,
  name: 'Laptop',
  tagNumber: null,
  category: null,
  photoUrl: null,
  status: 'available',
  holderId: null,
  holder: null,
  canEdit: true,
};

async function launchWithItem(link, fields = {}) {
  const app = createTestApp();
  app.api.setResponse(`GET ${LIST_PATH}`, buildPage([ITEM]));
  app.api.setResponse(`GET ${ITEM_PATH}`, { ...ITEM, ...fields });
  app.api.setResponse(`GET ${ITEM_PATH}/events`, buildPage([]));
  app.api.setResponse(`PATCH ${ITEM_PATH}`, ITEM);
  await app.launch(link);
  return app;
}

it('issues an item to the picked member', async () => {
  const app = await launchWithItem(ITEM_PATH);

  await pressButton('Issue');
  await pressButton(/Leo Martin/);

  expect(app.api.listRequests(`PATCH ${ITEM_PATH}`)).toMatchObject([
    { body: { status: 'issued', holderId: PEER.id } },
  ]);
});

it('offers no action to a member', async () => {
  await launchWithItem(ITEM_PATH, { canEdit: false });

  await screen.findByText('Laptop');

  expect(screen.queryByRole('button', { name: 'Issue' })).toBeNull();
});

it('opens a listed item offline', async () => {
  const app = await launchWithItem(LIST_PATH);
  await app.setOnline(false);

  await pressButton(/Laptop/);

  expect(await screen.findByRole('button', { name: 'Issue' })).toBeOnTheScreen();
});

it('lists an item that was added offline', async () => {
  const app = await launchWithItem(LIST_PATH);
  await app.setOnline(false);

  await pressButton('Add equipment');
  await fillField('Name', 'Projector');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Projector/ })).toBeOnTheScreen();
});
