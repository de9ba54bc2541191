import { expect, it } from 'vitest';
import { createOrgWithGroup, sendMessage } from './support/chat.js';
import { createUser } from './support/clients.js';
import { listPushes, registerPushToken } from './support/push.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function pushMessageWithSettings(settings) {
  const { group, admin, member } = await createOrgWithGroup(server);
  await registerPushToken(member);
  await member.patch('/me', { timeZone: 'Asia/Shanghai' }).expect(200);
  await member.patch('/me/notification-settings', settings).expect(200);
  await sendMessage(admin, group, { text: 'Lunch?' });
  return listPushes(server, member);
}

it('changes only the given settings', async () => {
  const user = await createUser(server);
  await user.patch('/me/notification-settings', { mutedCategories: ['news'] });

  const { body } = await user.patch('/me/notification-settings', { hasQuietHours: true });

  expect(body).toMatchObject({
    mutedCategories: ['news'],
    hasQuietHours: true,
    showsMessageText: true,
  });
});

it.each([
  ['messages', 0],
  ['news', 1],
])('with %s muted, pushes %i messages', async (category, expectedCount) => {
  expect(await pushMessageWithSettings({ mutedCategories: [category] })).toHaveLength(
    expectedCount,
  );
});

it.each([
  ['21:59', 1],
  ['22:00', 0],
  ['06:59', 0],
  ['07:00', 1],
])(
  "at %s in the user's zone, quiet hours from 22:00 to 07:00 let %i pushes through",
  async (localTime, expectedCount) => {
    server.clock.setTime(`2027-01-04T${localTime}:00+08:00`);

    expect(await pushMessageWithSettings({ hasQuietHours: true })).toHaveLength(expectedCount);
  },
);

it("replaces a message's text when the user hides it", async () => {
  expect(await pushMessageWithSettings({ showsMessageText: false })).toMatchObject([
    { body: 'New message' },
  ]);
});
