import { screen } from '@testing-library/react-native';
import { buildMember, buildPage, ORG_PATH, PEER, USER } from '@/dev/testing/fixtures';
import { createTestApp, pressButton } from '@/dev/testing/testApp';

it('leads the only member of an org to the invitation', async () => {
  const app = createTestApp();
  app.api.setResponse(`GET ${ORG_PATH}/members`, buildPage([buildMember(USER)]));
  await app.launch();

  await pressButton('Invite people');

  expect(await screen.findByRole('button', { name: 'Share invitation' })).toBeOnTheScreen();
});

it('links the details of a direct chat to the other person while offline', async () => {
  const app = createTestApp();
  await app.launch();
  await app.setOnline(false);
  await pressButton('New chat');
  await pressButton(/Leo Martin/);

  await pressButton('Chat details');

  expect(await screen.findByRole('button', { name: /Leo Martin/ })).toBeOnTheScreen();
});

it('selects every other member for a new group at once', async () => {
  const app = createTestApp();
  const people = [USER, PEER, { ...PEER, id: 'third-member', displayName: 'Wei Zhang' }];
  app.api.setResponse(
    `GET ${ORG_PATH}/members`,
    buildPage(people.map((person) => buildMember(person))),
  );
  await app.launch();
  for (const name of ['New chat', /New group/, 'Members']) await pressButton(name);

  await pressButton('Select all');

  expect(screen.getByRole('button', { name: /^Done.*2/ })).toBeOnTheScreen();
});
