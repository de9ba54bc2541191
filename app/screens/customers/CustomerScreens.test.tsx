import { screen } from '@testing-library/react-native';
import { buildCustomer, createCustomersApp, LIST_PATH } from '@/dev/testing/customersApp';
import { rejectWith } from '@/dev/testing/fakeApi';
import { ORG_PATH, USER } from '@/dev/testing/fixtures';
import { advanceTime, fillField, pressButton } from '@/dev/testing/testApp';

const HANA = buildCustomer('Hana Novak', { phone: '+14155550142', tags: ['Retail'] });
const CUSTOMERS = [buildCustomer('Aisha Bello'), buildCustomer('Gus Petrakis'), HANA];
const DUPLICATE_RESPONSE = rejectWith(409, 'customer_duplicate', {
  params: { customerId: 'theo', name: 'Theo Brandt' },
});

async function launchApp(link = LIST_PATH) {
  const app = createCustomersApp(CUSTOMERS);
  await app.launch(link);
  await screen.findByText('Hana Novak');
  return app;
}

async function restartOffline(app, link = LIST_PATH) {
  await app.setOnline(false);
  await app.launch(link);
}

async function submitNewCustomer(fields = {}) {
  await pressButton('Add customer');
  await pressButton(/New customer/);
  for (const [label, text] of Object.entries({ Name: 'Sam', ...fields })) {
    await fillField(label, text);
  }
  await pressButton('Save');
}

it('searches every cached page after a restart offline', async () => {
  await restartOffline(await launchApp());

  await fillField('Name, company, phone or email', '(415) 555');
  await advanceTime(500);

  expect(await screen.findByText('Hana Novak')).toBeOnTheScreen();
  expect(screen.queryByText('Gus Petrakis')).toBeNull();
});

it('sends a tag that was typed but not added', async () => {
  const app = await launchApp();
  app.api.setResponse(`POST ${LIST_PATH}`, {});

  await submitNewCustomer({ 'Add a tag': 'Lead' });

  expect(app.api.listRequests(`POST ${LIST_PATH}`)).toMatchObject([{ body: { tags: ['Lead'] } }]);
});

it('opens the cached customer who has a number that is added offline', async () => {
  const app = await launchApp();
  await app.setOnline(false);

  await submitNewCustomer({ Phone: '415.555.0142' });
  await pressButton('Open');

  expect(await screen.findByText('+1 415 555 0142')).toBeOnTheScreen();
});

it('names the duplicate that the server reports', async () => {
  const app = await launchApp();
  app.api.setResponse(`POST ${LIST_PATH}`, DUPLICATE_RESPONSE);

  await submitNewCustomer({ Phone: '212 555 0100' });

  expect(await screen.findByText('Theo Brandt already has this number.')).toBeOnTheScreen();
});

it('names the duplicate of a queued customer that the server refuses', async () => {
  const app = await launchApp();
  app.api.setResponse(`POST ${LIST_PATH}`, DUPLICATE_RESPONSE);
  await app.setOnline(false);
  await submitNewCustomer({ Phone: '212 555 0100' });

  await app.setOnline(true);
  await pressButton(/Sam/);

  expect(await screen.findByText('Theo Brandt already has this number.')).toBeOnTheScreen();
});

it('resends a refused customer with its correction while a log entry is queued', async () => {
  const app = await launchApp();
  app.api.setResponse(`POST ${LIST_PATH}`, DUPLICATE_RESPONSE);
  await app.setOnline(false);
  await submitNewCustomer({ Phone: '212 555 0100' });
  await pressButton(/Sam/);
  await pressButton('Log a contact');
  await fillField('What happened', 'Called');
  await pressButton('Save');
  await app.setOnline(true);

  await pressButton('Edit customer');
  await fillField('Phone', '212 555 0101');
  await pressButton('Save');

  expect(app.api.listRequests(`POST ${LIST_PATH}`).at(-1).body.phone).toBe('+12125550101');
});

it('sends nothing for a customer that was added and deleted offline', async () => {
  const app = await launchApp();
  await app.setOnline(false);
  await submitNewCustomer();
  await pressButton(/Sam/);
  await pressButton('Edit customer');

  await pressButton('Delete');
  await pressButton('Delete');
  await app.setOnline(true);

  expect(app.api.listRequests(`POST ${LIST_PATH}`)).toEqual([]);
});

it('changes the owner after confirmation', async () => {
  const app = await launchApp(`${LIST_PATH}/hana`);
  app.api.setResponse(`PATCH ${LIST_PATH}/hana`, HANA);

  await pressButton('Change owner');
  await pressButton(/Maya Chen/);
  await pressButton('Change');

  expect(app.api.listRequests(`PATCH ${LIST_PATH}/hana`)).toMatchObject([
    { body: { ownerId: USER.id } },
  ]);
});

it('removes the cached customers of a member who is excluded', async () => {
  const app = await launchApp();
  app.api.setResponse(`GET ${ORG_PATH}/customer-book`, { scope: 'none', customerCount: 0 });
  await app.launch(LIST_PATH);
  await screen.findByText('Access denied');

  await restartOffline(app, `${LIST_PATH}/aisha`);

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText('Aisha Bello')).toBeNull();
});
