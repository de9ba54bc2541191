import { screen } from '@testing-library/react-native';
import { createCustomersApp, LIST_PATH } from '@/dev/testing/customersApp';
import { ORG_PATH } from '@/dev/testing/fixtures';
import { pressButton, setAppState } from '@/dev/testing/testApp';
import { startTestSession } from '@/dev/testing/testSession';
import { setPin, updateLockSettings } from '@/src/features/appLock/pin';

const IMPORT_ROUTE = `POST ${ORG_PATH}/contact-imports`;
const PIN = '135790';
const HANA = { id: '1', name: 'Hana Novak', company: '', phone: '(415) 555-0142', email: '' };
const GUS = { id: '2', name: 'Gus Petrakis', company: '', phone: '', email: '' };

async function openImport(access, contacts = [GUS, HANA]) {
  const app = createCustomersApp();
  const { contactReader } = app.device;
  contactReader.getAccess.mockResolvedValue(access);
  contactReader.readContacts.mockResolvedValue(contacts);
  app.api.setResponse(IMPORT_ROUTE, ({ body }) => ({
    addedCount: body.contacts.length,
    skippedCount: 0,
  }));
  await app.launch(LIST_PATH);
  await pressButton('Add customer');
  await pressButton(/Import from phone/);
  return { ...app, contactReader };
}

it('explains the import before it prompts or reads', async () => {
  const { contactReader } = await openImport('undetermined');

  await screen.findByText('Turn contacts into customers');

  expect(contactReader.requestAccess).not.toHaveBeenCalled();
  expect(contactReader.readContacts).not.toHaveBeenCalled();
});

it('does not engage the app lock during the permission prompt', async () => {
  const app = createCustomersApp();
  app.device.contactReader.requestAccess.mockReturnValue(new Promise(() => {}));
  const { store, sessionManager } = await startTestSession(app);
  await store.dispatch(setPin(PIN));
  await store.dispatch(updateLockSettings({ timeoutSeconds: 0 }));
  sessionManager.stop();
  await app.launch(LIST_PATH);
  for (const label of [...PIN, 'Add customer', /Import from phone/, 'Continue']) {
    await pressButton(label);
  }

  await setAppState('background');
  await setAppState('active');

  expect(screen.queryByText('Teamhall is locked')).toBeNull();
});

it('lists contacts after denied access is granted in the system settings', async () => {
  const { contactReader } = await openImport('denied');
  await screen.findByRole('button', { name: 'Open settings' });

  await setAppState('background');
  contactReader.getAccess.mockResolvedValue('granted');
  await setAppState('active');

  expect(await screen.findByText('Hana Novak')).toBeOnTheScreen();
});

it('lists the contacts that are added to limited access', async () => {
  const { contactReader } = await openImport('limited', []);
  contactReader.extendLimitedAccess.mockImplementation(() =>
    contactReader.readContacts.mockResolvedValue([HANA]),
  );

  await pressButton('Allow more');

  expect(await screen.findByText('Hana Novak')).toBeOnTheScreen();
});

it('sends only the selected contacts', async () => {
  const { api } = await openImport('granted');

  await pressButton(/Hana Novak/, 'checkbox');
  await pressButton('Import 1 contact');

  expect(api.listRequests(IMPORT_ROUTE).map(({ body }) => body.contacts)).toEqual([
    [{ name: 'Hana Novak', company: null, phone: '(415) 555-0142', email: null }],
  ]);
});

it('totals the batches of an import that was queued offline', async () => {
  const contacts = Array.from({ length: 5001 }, (_, index) => ({ ...GUS, id: String(index) }));
  const app = await openImport('granted', contacts);
  await app.setOnline(false);
  await pressButton('Select all');
  await pressButton('Import 5,001 contacts');
  await screen.findByText('The contacts you chose are waiting to be imported.');

  await app.setOnline(true);

  expect(await screen.findByLabelText('Added: 5,001')).toBeOnTheScreen();
});
