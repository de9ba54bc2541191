import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { rejectWith } from '@/dev/testing/fakeApi';
import { buildDepartment, buildPage, ORG_PATH, PEER } from '@/dev/testing/fixtures';
import { advanceTime, createTestApp, fillField, pressButton } from '@/dev/testing/testApp';

async function openSetupRow(name) {
  const app = createTestApp();
  app.api.setResponse(`GET ${ORG_PATH}/departments`, buildPage([buildDepartment('Design')]));
  await app.launch(`${ORG_PATH}/setup`);
  await pressButton(name);
  return app;
}

it('explains a locked currency', async () => {
  const app = await openSetupRow(/Northfield Studio/);
  app.api.setResponse(`PATCH ${ORG_PATH}`, rejectWith(409, 'currency_locked'));

  await pressButton('Save');

  expect(await screen.findByText(/amounts are already recorded/)).toBeOnTheScreen();
});

it('scrolls to a field that fails validation', async () => {
  await openSetupRow(/Northfield Studio/);
  View.prototype.measureLayout.mockImplementationOnce((_content, onSuccess) => onSuccess(0, 140));
  await fillField('Name', '');

  await pressButton('Save');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 140 });
});

it('hides the parent field of the only department', async () => {
  await openSetupRow('Departments');

  await pressButton(/^Design/);

  await screen.findByLabelText('Name');
  expect(screen.queryByText('Part of')).toBeNull();
});

it('changes a role after confirmation', async () => {
  const app = await openSetupRow('Roles and access');
  const route = `PATCH ${ORG_PATH}/members/${PEER.id}`;
  app.api.setResponse(route, {});

  await pressButton(/Leo Martin/);
  await pressButton('Make editor');
  await advanceTime(500);
  await pressButton('Make editor');

  expect(app.api.listRequests(route)).toMatchObject([{ body: { role: 'editor' } }]);
});

it('transfers ownership to the chosen member', async () => {
  const app = await openSetupRow(/Transfer ownership/);
  app.api.setResponse(`PUT ${ORG_PATH}/owner`, null);

  await pressButton(/Leo Martin/);
  await pressButton('Transfer');

  expect(app.api.listRequests(`PUT ${ORG_PATH}/owner`)).toMatchObject([
    { body: { userId: PEER.id } },
  ]);
});

it('deletes an edited department without a discard prompt', async () => {
  const app = await openSetupRow('Departments');
  await pressButton(/^Design/);
  await fillField('Name', 'Renamed');
  await app.setOnline(false);

  await pressButton('Delete');
  fireEvent.press(await screen.findByText('Delete'));

  expect(await screen.findByText('No departments yet')).toBeOnTheScreen();
});

it('disables deletion until the name matches', async () => {
  await openSetupRow('Delete organization');

  await fillField('Type its name to confirm', 'Northfield');

  expect(screen.getByRole('button', { name: 'Delete for everyone' })).toBeDisabled();
});

it('returns to Welcome after deleting the last org', async () => {
  const app = await openSetupRow('Delete organization');
  app.api.setResponse(
    `DELETE ${ORG_PATH}`,
    () => void app.api.setResponse('GET /orgs', buildPage([])),
  );

  await fillField('Type its name to confirm', 'Northfield Studio');
  await pressButton('Delete for everyone');

  expect(await screen.findByText('Welcome, Maya Chen')).toBeOnTheScreen();
});
