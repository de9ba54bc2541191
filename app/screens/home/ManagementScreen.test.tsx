import { screen } from '@testing-library/react-native';
import { ORG_PATH } from '@/dev/testing/fixtures';
import { advanceTime, createTestApp, pressButton } from '@/dev/testing/testApp';

async function openManagementAsMember() {
  const app = createTestApp({ org: { role: 'member' } });
  app.api.setResponse(`GET ${ORG_PATH}/customer-book`, { scope: 'none' });
  await app.launch();
  await pressButton('Management', 'tab');
  await advanceTime(300);
}

it.each([/Promotion/, /Payroll/, /Sales/])(
  'hides %s from a member without access',
  async (name) => {
    await openManagementAsMember();

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  },
);

it('opens the rooms’ availability for a member', async () => {
  await openManagementAsMember();

  await pressButton('Book a room');

  expect(await screen.findByRole('tab', { name: 'Rooms' })).toBeSelected();
});
