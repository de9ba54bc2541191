import { fireEvent, screen } from '@testing-library/react-native';
import { recordBodies } from '@/dev/testing/affairsApp';
import { ORG_PATH } from '@/dev/testing/fixtures';
import { advanceTime, fillField, pressButton } from '@/dev/testing/testApp';
import { createWalletApp, SLIP } from '@/dev/testing/walletApp';

async function openPayroll(app) {
  await app.launch();
  await pressButton('Management', 'tab');
  await pressButton(/Payroll/);
}

async function fillLastField(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await advanceTime(0);
}

it('shows no amount from the cache after an offline restart', async () => {
  const app = createWalletApp();
  await openPayroll(app);
  await screen.findAllByText('$4,200.00');
  await advanceTime(5000);
  await app.setOnline(false);

  await openPayroll(app);

  expect(await screen.findByText('This will load when you’re connected again.')).toBeOnTheScreen();
  expect(screen.queryByText('$4,200.00')).not.toBeOnTheScreen();
});

it('omits a member who has a slip from the choice for a new one', async () => {
  await openPayroll(createWalletApp());
  await pressButton('New slip');

  await pressButton('Person');

  expect(await screen.findByRole('button', { name: /Maya Chen/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Leo Martin/ })).toBeNull();
});

it('sends the sum of the items as grossCents', async () => {
  const app = createWalletApp();
  const listBodies = recordBodies(app, `PATCH ${ORG_PATH}/salary-slips/${SLIP.id}`);
  await openPayroll(app);
  await pressButton(/Leo Martin/);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Itemize' }))[0]);
  await fillField('Item', 'Base pay');
  await pressButton('Add item');
  await fillLastField('Item', 'Bonus');
  await fillLastField('Amount', '250');

  await pressButton('Save draft');

  expect(listBodies()).toMatchObject([
    {
      grossCents: 525_000,
      grossItems: [
        { label: 'Base pay', amountCents: 500_000 },
        { label: 'Bonus', amountCents: 25_000 },
      ],
    },
  ]);
});
