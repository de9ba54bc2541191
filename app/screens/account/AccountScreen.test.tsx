import { screen } from '@testing-library/react-native';
import { ORG_PATH } from '@/dev/testing/fixtures';
import { createTestApp, fillField, pressButton } from '@/dev/testing/testApp';

async function openAccount(orgsToTransfer = []) {
  const app = createTestApp();
  app.api.setResponse('POST /auth/code', null);
  app.api.setResponse('DELETE /me', null);
  app.api.setResponse('GET /me/deletion-plan', { orgsToTransfer, orgsToDelete: [] });
  await app.launch(`${ORG_PATH}/settings`);
  await pressButton('Account');
  return app;
}

async function enterDeletionCode() {
  await pressButton('Delete account');
  await screen.findByText('What happens');
  await pressButton('Send a code to confirm');
  await fillField('Code', '123456');
}

it('changes the email address with the code sent to it', async () => {
  const app = await openAccount();
  await pressButton(/Email/);
  await fillField('Email address', 'new@example.com');
  await pressButton('Send code');

  await fillField('Code', '123456');

  expect(app.api.listRequests('PUT /me/identifier')).toMatchObject([
    { body: { identifier: 'new@example.com', code: '123456' } },
  ]);
});

it('passes the data export to the share sheet', async () => {
  const app = await openAccount();

  await pressButton(/Download my data/);

  expect(app.device.fileStore.shareRemoteFile.mock.calls[0][0]).toMatch(/\/me\/export$/);
});

it('does not delete the account when the code is only typed', async () => {
  const app = await openAccount();

  await enterDeletionCode();

  expect(app.api.listRequests('DELETE /me')).toEqual([]);
});

it('returns to sign-in after the account is deleted', async () => {
  await openAccount();
  await enterDeletionCode();

  await pressButton('Delete my account');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('disables deletion while the user owns an org with other members', async () => {
  await openAccount([{ id: 'org-2', name: 'Chess Club', type: 'association', logoUrl: null }]);

  await pressButton('Delete account');

  await screen.findByText('Chess Club');
  expect(screen.getByRole('button', { name: 'Send a code to confirm' })).toBeDisabled();
});
