import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/clock.js';
import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { createClient, createUser } from './support/clients.js';
import { setUpTestServer, startSecondServer } from './support/testServer.js';

const server = setUpTestServer();

function createOrg(user, idempotencyKey, name = 'Acme') {
  return user.post('/orgs', { name, type: 'company' }).set('Idempotency-Key', idempotencyKey);
}

it('reports health when the database answers', async () => {
  const response = await createClient(server).get('/health');

  expect(response.body).toEqual({ status: 'ok' });
});

it('names each invalid setting in the configuration error', () => {
  expect(() => parseConfig({ PORT: 'eighty' })).toThrow(/DATABASE_URL .*PORT .*SMTP_URL/);
});

it('logs a request without its token or query string', async () => {
  const lines = [];
  const logger = createLogger('info', { write: (line) => lines.push(line) });
  const user = await createUser(await startSecondServer(server, { logger }));

  await user.get('/me?searchText=confidential');

  await expect.poll(() => lines.join()).toContain('"path":"/me"');
  expect(lines.join()).not.toContain(user.token);
  expect(lines.join()).not.toContain('confidential');
});

describe('problem responses', () => {
  it('lists each invalid field', async () => {
    const user = await createUser(server);

    const response = await user.post('/orgs', { name: ' ', type: 'club' });

    expect(response.type).toBe('application/problem+json');
    expect(response.body.errors.map((error) => error.field)).toEqual(['name', 'type']);
  });

  it('returns 400 for malformed JSON', async () => {
    const user = await createUser(server);

    const response = await user.post('/orgs').type('json').send('{"name":');

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_request' });
  });

  it('returns 413 for a JSON body over 4 MB', async () => {
    const user = await createUser(server);

    const response = await user.post('/orgs', { name: 'x'.repeat(4 * 1024 * 1024) });

    expect(response.body).toMatchObject({ status: 413, code: 'body_too_large' });
  });

  it.each(['%%%', Buffer.from('["no date","no id"]').toString('base64url')])(
    'returns 400 for the cursor %s',
    async (cursor) => {
      const user = await createUser(server);

      const response = await user.get('/orgs').query({ cursor });

      expect(response.status).toBe(400);
    },
  );
});

describe('idempotency keys', () => {
  it('applies parallel requests with one key once', async () => {
    const user = await createUser(server);

    const responses = await Promise.all([createOrg(user, 'key'), createOrg(user, 'key')]);

    expect(responses.map((response) => response.body.code).sort()).toEqual([
      'already_applied',
      undefined,
    ]);
    expect((await user.get('/orgs')).body.items).toHaveLength(1);
  });

  it('does not store the key of a refused request', async () => {
    const user = await createUser(server);
    await createOrg(user, 'key', '').expect(400);

    const response = await createOrg(user, 'key');

    expect(response.status).toBe(201);
  });

  it('scopes a key to its user', async () => {
    const key = randomUUID();
    await createOrg(await createUser(server), key).expect(201);

    const response = await createOrg(await createUser(server), key);

    expect(response.status).toBe(201);
  });

  it.each([
    [89, 409],
    [91, 201],
  ])('answers a key repeated after %i days with %i', async (dayCount, expectedStatus) => {
    const user = await createUser(server);
    await createOrg(user, 'key').expect(201);
    server.clock.advanceTime(50 * DAY_MS);
    await user.get('/me').expect(200);
    server.clock.advanceTime((dayCount - 50) * DAY_MS);
    await server.runScheduledJob('delete_expired_rows');

    const response = await createOrg(user, 'key');

    expect(response.status).toBe(expectedStatus);
  });
});
