import { screen } from '@testing-library/react-native';
import { rejectWith } from '@/dev/testing/fakeApi';
import { USER } from '@/dev/testing/fixtures';
import { advanceTime, createTestApp, fillField, pressButton } from '@/dev/testing/testApp';

async function openSignIn({ phone = true, link = undefined } = {}) {
  const app = createTestApp({ isSignedIn: false });
  app.api.setResponse('GET /auth/methods', { email: true, phone });
  app.api.setResponse('POST /auth/code', null);
  app.api.setResponse('POST /auth/verify', { token: 'token', user: USER });
  await app.launch(link);
  return app;
}

async function openCodeScreen() {
  const app = await openSignIn();
  await fillField('Email address', USER.email);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
  return app;
}

describe('sign-in', () => {
  it('does not offer phone sign-in when the server has no SMS gateway', async () => {
    await openSignIn({ phone: false });

    expect(screen.queryByRole('tab', { name: 'Phone' })).toBeNull();
  });

  it("sends a national number with the phone's country code", async () => {
    const app = await openSignIn();
    await pressButton('Phone', 'tab');
    await fillField('Phone number', '(415) 555-0101');

    await pressButton('Send code');

    expect(app.api.listRequests('POST /auth/code')).toMatchObject([
      { body: { identifier: '+14155550101' } },
    ]);
  });

  it('offers a retry when the server is unreachable', async () => {
    const app = await openSignIn();
    await app.setOnline(false);
    await fillField('Email address', USER.email);

    await pressButton('Send code');

    expect(screen.getByRole('alert')).toHaveTextContent(/Connection needed/);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('switches to a server address that answers', async () => {
    await openSignIn();
    await pressButton(/Change/);
    await fillField('Server address', 'other.example.com');

    await pressButton('Connect');

    expect(await screen.findByText(/Server: other.example.com/)).toBeOnTheScreen();
  });

  it("keeps the current server until the user accepts an invite link's", async () => {
    await openSignIn({ link: 'teamhall://join?server=https://other.example.com&code=ACDE3467' });

    expect(screen.getByText('Your invitation is for other.example.com.')).toBeOnTheScreen();
    expect(screen.getByText(/Server: team.example.com/)).toBeOnTheScreen();
  });
});

describe('code', () => {
  it('submits a pasted code without a tap', async () => {
    const app = await openCodeScreen();

    await fillField('Code', '123 - 456');

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
    expect(app.api.listRequests('POST /auth/verify')).toMatchObject([{ body: { code: '123456' } }]);
  });

  it.each([
    [400, 'code_invalid', /isn’t right/],
    [400, 'code_expired', /has expired/],
    [429, 'identifier_locked', /Too many wrong codes.*10 min/],
  ])('explains %i %s', async (status, code, expectedText) => {
    const app = await openCodeScreen();
    app.api.setResponse('POST /auth/verify', rejectWith(status, code, { retryAfterSeconds: 600 }));

    await fillField('Code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('keeps the code when the server is unreachable', async () => {
    const app = await openCodeScreen();
    await app.setOnline(false);

    await fillField('Code', '123456');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('enables resending after the countdown', async () => {
    await openCodeScreen();
    expect(screen.getByRole('button', { name: 'Send a new code in 0:30' })).toBeDisabled();

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});
