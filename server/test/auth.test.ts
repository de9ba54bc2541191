import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/clock.js';
import { createSmtpMailer } from '../src/gateways/smtpMailer.js';
import { createWebhookSmsGateway } from '../src/gateways/webhookGateways.js';
import { connectSocket, createClient, createUser, generateEmail } from './support/clients.js';
import { setUpTestServer, startSecondServer } from './support/testServer.js';
import { startWebhookEndpoint } from './support/webhook.js';

const WRONG_CODE = '000000';
let lastCode = 100_000;
const server = setUpTestServer({ generateSignInCode: () => String((lastCode += 1)) });

async function requestCode(identifier) {
  await createClient(server).post('/auth/code', { identifier }).expect(204);
  return String(lastCode);
}

function verifyCode(identifier, code) {
  return createClient(server).post('/auth/verify', { identifier, code });
}

function submitWrongCodes(identifier, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode(identifier, WRONG_CODE)),
  );
}

async function signIn(identifier) {
  return (await verifyCode(identifier, await requestCode(identifier)).expect(200)).body;
}

describe('POST /auth/code', () => {
  it('delivers the code over SMTP', async () => {
    const mails = [];
    const smtpServer = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      async onData(stream, _session, callback) {
        mails.push(await readText(stream));
        callback();
      },
    });
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => smtpServer.close());
    const smtpUrl = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
    const mailer = createSmtpMailer(smtpUrl, 'teamhall@example.com');
    const client = createClient(await startSecondServer(server, { mailer }));

    await client.post('/auth/code', { identifier: 'smtp@example.com' }).expect(204);

    expect(mails[0]).toContain('To: smtp@example.com');
    expect(mails[0]).toContain(`${lastCode} is your Teamhall code`);
  });

  it('posts an E.164 number and the code to the SMS webhook', async () => {
    const endpoint = await startWebhookEndpoint();
    const smsGateway = createWebhookSmsGateway({ url: endpoint.url, token: 'secret' });
    const client = createClient(await startSecondServer(server, { smsGateway }));

    await client.post('/auth/code', { identifier: '+1 (415) 555-0199' }).expect(204);

    expect(endpoint.requests).toEqual([
      {
        authorization: 'Bearer secret',
        body: { phone: '+14155550199', text: expect.stringContaining(String(lastCode)) },
      },
    ]);
  });

  it('returns 503 when the gateway refuses the code', async () => {
    const smsGateway = createWebhookSmsGateway(await startWebhookEndpoint(500));
    const client = createClient(await startSecondServer(server, { smsGateway }));

    const response = await client.post('/auth/code', { identifier: '+14155550198' });

    expect(response.body).toMatchObject({ status: 503, code: 'code_delivery_failed' });
  });

  it('refuses a phone number when no SMS gateway is configured', async () => {
    const client = createClient(await startSecondServer(server, { smsGateway: null }));

    const response = await client.post('/auth/code', { identifier: '+14155550197' });

    expect(response.body.code).toBe('phone_sign_in_unavailable');
    expect((await client.get('/auth/methods')).body).toEqual({ email: true, phone: false });
  });

  it('writes the mail in the requested language', async () => {
    await createClient(server).post('/auth/code', { identifier: generateEmail(), language: 'zh' });

    expect(server.mailer.sentMails.at(-1).subject).toBe('Teamhall 验证码');
  });

  it('answers alike for an existing and an unknown account', async () => {
    const identifiers = [(await createUser(server)).email, generateEmail()];

    const responses = await Promise.all(
      identifiers.map((identifier) => createClient(server).post('/auth/code', { identifier })),
    );

    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [204, ''],
      [204, ''],
    ]);
  });

  it('returns 429 for the sixth code of one identifier', async () => {
    const identifier = generateEmail();
    for (let index = 0; index < 5; index += 1) await requestCode(identifier);

    const response = await createClient(server).post('/auth/code', { identifier });

    expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
  });
});

describe('POST /auth/verify', () => {
  it('returns a token that authenticates the new user', async () => {
    const email = generateEmail();

    const { token } = await signIn(email);

    expect((await createClient(server, token).get('/me')).body).toMatchObject({
      email,
      displayName: '',
    });
  });

  it('signs in to one account however the email is capitalized', async () => {
    const firstSession = await signIn('case@example.com');

    const secondSession = await signIn(' Case@Example.COM ');

    expect(secondSession.user.id).toBe(firstSession.user.id);
  });

  it('accepts a code pasted with spaces and dashes', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const response = await verifyCode(email, ` ${code.slice(0, 3)} - ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  it('accepts a code once, also in parallel', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('refuses a code that a newer one replaced', async () => {
    const email = generateEmail();
    const previousCode = await requestCode(email);
    await requestCode(email);

    expect((await verifyCode(email, previousCode)).body.code).toBe('code_invalid');
  });

  it('refuses a code after 10 minutes', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    server.clock.advanceTime(10 * MINUTE_MS);

    expect((await verifyCode(email, code)).body.code).toBe('code_expired');
  });

  it('checks only five of twenty parallel wrong codes', async () => {
    const email = generateEmail();
    const code = await requestCode(email);

    const responses = await submitWrongCodes(email, 20);

    expect(responses.filter(({ body }) => body.code === 'code_invalid')).toHaveLength(4);
    expect((await verifyCode(email, code)).body).toMatchObject({
      code: 'identifier_locked',
      retryAfterSeconds: 600,
    });
  });

  it('keeps the failure count when a new code is requested', async () => {
    const email = generateEmail();
    await requestCode(email);
    await submitWrongCodes(email, 4);
    await requestCode(email);

    expect((await verifyCode(email, WRONG_CODE)).body.code).toBe('identifier_locked');
  });

  it('unlocks the identifier after 10 minutes', async () => {
    const email = generateEmail();
    await requestCode(email);
    await submitWrongCodes(email, 5);
    server.clock.advanceTime(10 * MINUTE_MS);

    expect((await signIn(email)).user.email).toBe(email);
  });
});

describe('sessions', () => {
  it('revokes the token and closes the socket at sign-out', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(user);

    await user.delete('/auth/session').expect(204);

    await expect.poll(socket.isConnected).toBe(false);
    expect((await user.get('/me')).status).toBe(401);
  });

  it('expires a token that was unused for 90 days', async () => {
    const user = await createUser(server);
    server.clock.advanceTime(90 * DAY_MS);

    expect((await user.get('/me')).status).toBe(401);
  });

  it('refuses a socket handshake with an unknown token', async () => {
    await expect(connectSocket({ server, token: 'unknown' })).rejects.toThrow('unauthorized');
  });
});
