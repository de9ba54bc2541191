import type { Kysely } from 'kysely';
import type { DB } from '../db/generated.js';
import type { PushGateway, SmsGateway } from './types.js';

const WEBHOOK_TIMEOUT_MS = 10_000;

interface Webhook {
  url: string;
  token: string | undefined;
}

async function postWebhook({ url, token }: Webhook, body: object): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`Expected a 2xx webhook response, received ${response.status}`);
}

export function createWebhookSmsGateway(webhook: Webhook): SmsGateway {
  return { send: (phone, text) => postWebhook(webhook, { phone, text }) };
}

export function createWebhookPushGateway(webhook: Webhook, db: Kysely<DB>): PushGateway {
  return {
    register: (pushToken) => postWebhook(webhook, { type: 'register', pushToken }),

    async send(userId, title, body, link) {
      const devices = await db
        .selectFrom('devices')
        .select(['pushToken', 'platform'])
        .where('userId', '=', userId)
        .where('pushToken', 'is not', null)
        .execute();
      if (devices.length === 0) return;

      await postWebhook(webhook, { type: 'send', userId, title, body, link, devices });
    },
  };
}
