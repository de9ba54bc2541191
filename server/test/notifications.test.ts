import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { createWebhookPushGateway } from '../src/gateways/webhookGateways.js';
import { notifyUsers } from '../src/modules/notifications/service.js';
import { createOrgWithGroup, sendMessage } from './support/chat.js';
import { addDevice } from './support/clients.js';
import { createOrgWithMembers, updateMembership } from './support/orgs.js';
import { listPushes, registerPushToken } from './support/push.js';
import { setUpTestServer, startSecondServer } from './support/testServer.js';
import { startWebhookEndpoint } from './support/webhook.js';

const server = setUpTestServer();

function notifyUser(org, user) {
  return notifyUsers(server.context, {
    orgId: org.id,
    userIds: [user.id],
    category: 'organization',
    title: { en: 'Welcome', zh: '欢迎' },
    body: { en: 'Say hello', zh: '打个招呼' },
    path: `members/${user.id}`,
  });
}

async function startServerWithPushWebhook(status) {
  await server.runQueuedJobs();
  const endpoint = await startWebhookEndpoint(status);
  const pushGateway = createWebhookPushGateway(endpoint, server.db);
  return { endpoint, webhookServer: await startSecondServer(server, { pushGateway }) };
}

describe('inbox', () => {
  it('lists an entry as unread with the link of its record', async () => {
    const { org, member } = await createOrgWithMembers(server);

    await notifyUser(org, member);

    expect((await member.get('/me/notifications')).body.items).toMatchObject([
      { isRead: false, link: `${org.path}/members/${member.id}` },
    ]);
  });

  it('leaves entries newer than readUntil unread', async () => {
    const { org, member } = await createOrgWithMembers(server);
    await notifyUser(org, member);
    const readUntil = server.clock.now();
    server.clock.advanceTime(1000);
    await notifyUser(org, member);

    await member.patch('/me/inbox', { readUntil }).expect(204);

    expect((await member.get('/me/inbox')).body.unreadCount).toBe(1);
  });

  it("returns 404 for marking another user's entry", async () => {
    const { org, admin, member } = await createOrgWithMembers(server);
    await notifyUser(org, member);
    const [entry] = (await member.get('/me/notifications')).body.items;

    const response = await admin.patch(`/me/notifications/${entry.id}`, { isRead: true });

    expect(response.status).toBe(404);
  });

  it('hides the entries of an org that the user has left', async () => {
    const { org, member } = await createOrgWithMembers(server);
    await notifyUser(org, member);

    await updateMembership(server, org, member, { status: 'left' });

    expect((await member.get('/me/notifications')).body.items).toEqual([]);
  });
});

describe('push', () => {
  it("uses the recipient's language", async () => {
    const { org, member } = await createOrgWithMembers(server);
    await registerPushToken(member);
    await member.patch('/me', { language: 'zh' });

    await notifyUser(org, member);

    expect(await listPushes(server, member)).toMatchObject([{ title: '欢迎', body: '打个招呼' }]);
  });

  it('sends a message to the recipient and not to the sender', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    await registerPushToken(admin);
    await registerPushToken(member);

    await sendMessage(admin, group, { text: 'Lunch?' });

    expect(await listPushes(server, member)).toMatchObject([
      { title: 'Ada Admin · Launch', body: 'Lunch?', link: group.path },
    ]);
    expect(await listPushes(server, admin)).toEqual([]);
  });

  it('sends only mentions from a muted conversation', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    await registerPushToken(member);
    await member.patch(group.path, { isMuted: true });

    await sendMessage(admin, group, { text: 'Lunch?' });
    await sendMessage(admin, group, { text: '@Ben Member', mentionIds: [member.id] });

    expect(await listPushes(server, member)).toMatchObject([{ body: '@Ben Member' }]);
  });

  it('moves a push token to the device that registered it last', async () => {
    const { org, admin, member } = await createOrgWithMembers(server);
    const pushToken = randomUUID();
    await registerPushToken(member, pushToken);
    await registerPushToken(admin, pushToken);

    await notifyUser(org, member);

    expect(await listPushes(server, member)).toEqual([]);
  });

  it("posts the recipient's push tokens to the webhook", async () => {
    const { org, member } = await createOrgWithMembers(server);
    await registerPushToken(member, 'webhook-token');
    const { endpoint, webhookServer } = await startServerWithPushWebhook(204);

    await notifyUser(org, member);
    await webhookServer.runQueuedJobs();

    expect(endpoint.requests.map((request) => request.body)).toMatchObject([
      {
        type: 'send',
        title: 'Welcome',
        devices: [{ pushToken: 'webhook-token', platform: 'ios' }],
      },
    ]);
  });

  it('keeps the job for a retry when the webhook fails', async () => {
    const { org, member } = await createOrgWithMembers(server);
    await registerPushToken(member);
    const { webhookServer } = await startServerWithPushWebhook(502);

    await notifyUser(org, member);
    await webhookServer.runQueuedJobs();

    const { rows } = await sql`
      select attempts from graphile_worker.jobs where last_error like '%received 502'
    `.execute(server.db);
    expect(rows).toEqual([{ attempts: 1 }]);
  });

  it('acknowledges a message while the webhook is not answering', async () => {
    const { group, admin, member } = await createOrgWithGroup(server);
    await registerPushToken(member);
    const { endpoint, webhookServer } = await startServerWithPushWebhook(null);
    const sender = await addDevice(webhookServer, admin);
    await sendMessage(sender, group);
    const blockedJobs = webhookServer.runQueuedJobs();
    await expect.poll(() => endpoint.requests).toHaveLength(1);

    const firstResult = await Promise.race([sendMessage(sender, group), blockedJobs]);

    expect(firstResult.status).toBe('sent');
    endpoint.closeEndpoint();
    await blockedJobs;
  });
});
