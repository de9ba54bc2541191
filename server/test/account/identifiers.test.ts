import { expect, it } from 'vitest';
import { createClient, createUser, generateEmail } from '../support/clients.js';
import { setUpTestServer } from '../support/testServer.js';

const CODE = '123456';
const server = setUpTestServer({ generateSignInCode: () => CODE });

async function setIdentifier(user, identifier, code = CODE) {
  await user.post('/auth/code', { identifier }).expect(204);
  return user.put('/me/identifier', { identifier, code });
}

async function signIn(identifier) {
  await createClient(server).post('/auth/code', { identifier }).expect(204);
  return (await createClient(server).post('/auth/verify', { identifier, code: CODE })).body.user;
}

it('signs in to one account with the email or an added phone number', async () => {
  const user = await createUser(server);

  await setIdentifier(user, '+1 415 555 0150');

  expect([await signIn('+14155550150'), await signIn(user.email)]).toMatchObject([
    { id: user.id },
    { id: user.id },
  ]);
});

it('frees the previous email when it is changed', async () => {
  const user = await createUser(server);

  await setIdentifier(user, generateEmail());

  expect((await signIn(user.email)).id).not.toBe(user.id);
});

it('keeps the email after a wrong code', async () => {
  const user = await createUser(server);

  const response = await setIdentifier(user, generateEmail(), '000000');

  expect(response.body.code).toBe('code_invalid');
  expect((await user.get('/me')).body.email).toBe(user.email);
});

it("returns 409 for another account's email", async () => {
  const { email } = await createUser(server);

  expect((await setIdentifier(await createUser(server), email)).body.code).toBe('identifier_taken');
});
