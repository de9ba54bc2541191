import { once } from 'node:events';
import { open } from 'node:fs/promises';
import net from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createSmtpMailer } from '../src/gateways/smtpMailer.js';
import { createClient, generateEmail } from './support/clients.js';
import { requestUpload } from './support/media.js';
import { createOrgWithMembers } from './support/orgs.js';
import { setUpTestServer, startSecondServer } from './support/testServer.js';

const server = setUpTestServer({ generateSignInCode: () => '123456' });

/** A client of a server whose SMTP host closes every connection. */
async function createClientWithoutMail() {
  const smtpHost = net.createServer((socket) => socket.resetAndDestroy());
  await once(smtpHost.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtpHost.close());
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${smtpHost.address().port}`, 'a@example.com');
  return createClient(await startSecondServer(server, { mailer }));
}

async function failNextFileWrite() {
  const file = await open(import.meta.filename);
  await file.close();
  const error = Object.assign(new Error('no space left'), { code: 'ENOSPC', syscall: 'write' });
  const spy = vi.spyOn(Object.getPrototypeOf(file), 'appendFile').mockRejectedValueOnce(error);
  onTestFinished(() => spy.mockRestore());
}

it('returns 503 when the mail server is unreachable', async () => {
  const client = await createClientWithoutMail();

  const response = await client.post('/auth/code', { identifier: generateEmail() });

  expect(response.body).toMatchObject({ status: 503, code: 'code_delivery_failed' });
});

it('keeps the previous code valid after a failed delivery', async () => {
  const identifier = generateEmail();
  await createClient(server).post('/auth/code', { identifier }).expect(204);
  const client = await createClientWithoutMail();

  await client.post('/auth/code', { identifier }).expect(503);

  expect((await client.post('/auth/verify', { identifier, code: '123456' })).status).toBe(200);
});

it('returns 507 for an upload when the media disk is full', async () => {
  const { org, member } = await createOrgWithMembers(server);
  await failNextFileWrite();

  const response = await requestUpload(member, org);

  expect(response.body).toMatchObject({ status: 507, code: 'storage_full' });
});
