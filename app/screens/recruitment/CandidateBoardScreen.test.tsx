import { screen } from '@testing-library/react-native';
import { buildPage, ORG, ORG_PATH } from '@/dev/testing/fixtures';
import { createTestApp, fillField, pressButton } from '@/dev/testing/testApp';

const OPENING = {
  id: 'opening',
  orgId: ORG.id,
  title: 'Designer',
  headcount: 1,
  open: true,
  candidateCount: 1,
  hiredCount: 0,
  createdAt: ORG.createdAt,
};
const CANDIDATE = {
  id: 'candidate',
  orgId: ORG.id,
  openingId: OPENING.id,
  name: 'Nora Berg',
  phone: null,
  resume: null,
  resumeUrl: null,
  stage: 'applied',
  rating: 3,
  notes: '',
  stageChangedAt: ORG.createdAt,
  createdAt: ORG.createdAt,
};

async function openJobOpenings() {
  const app = createTestApp();
  app.api.setResponse(`GET ${ORG_PATH}/job-openings`, buildPage([OPENING]));
  app.api.setResponse(`GET ${ORG_PATH}/job-openings/opening`, OPENING);
  app.api.setResponse(`GET ${ORG_PATH}/candidates`, buildPage([CANDIDATE]));
  app.api.setResponse(`PATCH ${ORG_PATH}/candidates/candidate`, CANDIDATE);
  await app.launch(`${ORG_PATH}/job-openings`);
  return app;
}

async function openBoard() {
  const app = await openJobOpenings();
  await pressButton(/Designer/);
  await screen.findByText('Nora Berg');
  return app;
}

it('moves a card from its menu while offline', async () => {
  const app = await openBoard();
  await app.setOnline(false);

  await pressButton('Move Nora Berg');
  await pressButton('Interview');

  expect(await screen.findByText('Interview 1')).toBeOnTheScreen();
});

it('offers the invite after a hire', async () => {
  await openBoard();

  await pressButton('Move Nora Berg');
  await pressButton('Hired');
  await pressButton('Share invite');

  expect(await screen.findByText('ACDE 3467')).toBeOnTheScreen();
});

it('hides candidates under the chosen rating', async () => {
  await openBoard();

  await pressButton('Rating');
  await pressButton('Rated 4+', 'radio');

  expect(await screen.findByText('Applied 0')).toBeOnTheScreen();
});

it('adds a candidate to an opening that was created offline', async () => {
  const app = await openJobOpenings();
  await app.setOnline(false);
  await pressButton('Add opening');
  await fillField('Job title', 'Writer');
  await pressButton('Save');
  await pressButton(/Writer/);

  await pressButton('Add candidate');
  await fillField('Name', 'Kenji Sato');
  await pressButton('Save');

  expect(await screen.findByText('Kenji Sato')).toBeOnTheScreen();
});
