import { screen, waitFor } from '@testing-library/react-native';
import { ORG_PATH, PEER, USER } from '@/dev/testing/fixtures';
import { createTestApp, fillField, pressButton } from '@/dev/testing/testApp';

const BATCH_ROUTE = `POST ${ORG_PATH}/training-batches`;

async function saveTrainingOffline(hours) {
  const app = createTestApp();
  app.api.setResponse(BATCH_ROUTE, { items: [] });
  await app.launch();
  await pressButton('Management', 'tab');
  await pressButton(/^HR/);
  await pressButton(/^Training/);
  await pressButton('Add training');
  await fillField('Course', 'First aid');
  await fillField('Hours', hours);
  await pressButton('Attendees');
  await pressButton(/Leo Martin/, 'checkbox');
  await pressButton(/Maya Chen/, 'checkbox');
  await pressButton('Done (2)');
  await app.setOnline(false);
  await pressButton('Save');
  return app;
}

it('lists one unsent record per attendee', async () => {
  await saveTrainingOffline('1,5');

  expect(await screen.findAllByText('1.5 hours')).toHaveLength(2);
});

it('sends all attendees in one request on reconnect', async () => {
  const app = await saveTrainingOffline('2');

  await app.setOnline(true);

  await waitFor(() =>
    expect(app.api.listRequests(BATCH_ROUTE)).toMatchObject([
      { body: { hours: 2, records: [{ userId: PEER.id }, { userId: USER.id }] } },
    ]),
  );
});

it('shows an error for 0 hours', async () => {
  await saveTrainingOffline('0');

  expect(await screen.findByText(/Enter the hours/)).toBeOnTheScreen();
});
