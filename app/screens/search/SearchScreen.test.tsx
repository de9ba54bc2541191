import { screen } from '@testing-library/react-native';
import { buildMember, buildPage, ORG_PATH, PEER } from '@/dev/testing/fixtures';
import { createTestApp, fillField, pressButton } from '@/dev/testing/testApp';

const RESULT = {
  id: PEER.id,
  type: 'members',
  title: [{ text: 'Result', isMatch: true }],
  text: [],
  person: PEER,
  at: null,
  link: `${ORG_PATH}/members/${PEER.id}`,
};

async function launchAndSearch(app) {
  await app.launch();
  await pressButton('Search');
  await fillField('Search Northfield Studio', 'leo');
}

async function showResults() {
  const app = createTestApp();
  const groups = [{ type: 'members', items: [RESULT], nextCursor: 'next' }];
  app.api.setResponse(`GET ${ORG_PATH}/search`, { groups });
  app.api.setResponse(`GET ${ORG_PATH}/search/members`, buildPage([RESULT]));
  app.api.setResponse(`GET ${RESULT.link}`, buildMember(PEER));
  await launchAndSearch(app);
  await screen.findByText('Result');
  return app;
}

it("opens a result's record", async () => {
  await showResults();

  await pressButton(/Result/);

  expect(await screen.findByText('Leo Martin')).toBeOnTheScreen();
});

it('searches one type after "See all"', async () => {
  const app = await showResults();

  await pressButton('See all');

  expect(app.api.listRequests(`GET ${ORG_PATH}/search/members`)).toMatchObject([
    { params: { searchText: 'leo' } },
  ]);
});

it('offers a used search again after a restart', async () => {
  const app = await showResults();
  await pressButton(/Result/);
  await screen.findByText('Leo Martin');

  await app.launch();
  await pressButton('Search');

  expect(await screen.findByRole('button', { name: 'leo' })).toBeOnTheScreen();
});

it('shows no stored results offline', async () => {
  const app = await showResults();
  await app.setOnline(false);

  await launchAndSearch(app);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
