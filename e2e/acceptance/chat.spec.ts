import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import {
  callApi,
  createGroup,
  createOrgWithMembers,
  emitEvents,
  sendMessages,
} from '../support/api';
import {
  chooseFiles,
  fillField,
  locateText,
  pressAndHold,
  pressButton,
  pressRow,
  selectTab,
  test,
} from '../support/app';

/** `peer` has sent "Message 1" to "Message <messageCount>", of which `admin` has read `readCount`. */
async function createChat(messageCount = 0, readCount = messageCount) {
  const {
    org,
    admin,
    members: [peer],
  } = await createOrgWithMembers();
  const group = await createGroup(org, admin, [peer]);
  const texts = Array.from({ length: messageCount }, (_, index) => ({
    text: `Message ${index + 1}`,
  }));
  const acknowledgements = await sendMessages(peer, group, texts);
  await emitEvents(admin, 'read:mark', [
    { conversationId: group.id, sequenceNumber: readCount + 1 },
  ]);
  return { org, admin, peer, group, messageIds: acknowledgements.map(({ id }) => id) };
}

async function sendText(page, text) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

async function scrollUpTo(page, text) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(locateText(page, text)).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
}

test('check 3: a message sent offline is pending, then sent exactly once', async ({
  launchApp,
}) => {
  const { admin, peer, group } = await createChat(1);
  const page = await launchApp(admin, { link: group.path });
  await locateText(page, 'Message 1').waitFor();
  await page.context().setOffline(true);

  await sendText(page, 'hello');
  await expect(page.getByLabel('Sending')).toBeVisible();
  await page.context().setOffline(false);

  await expect(locateText(page, 'Sent')).toBeVisible();
  await expect(locateText(page, 'hello')).toHaveCount(1);
  const { items } = await callApi(peer, 'GET', `${group.path}/messages`);
  expect(items.filter((message) => message.text === 'hello')).toHaveLength(1);
});

test('a message reaches the other phone live and comes back as read', async ({ launchApp }) => {
  const { admin, peer, group } = await createChat();
  const page = await launchApp(admin, { link: group.path });
  const peerPage = await launchApp(peer, { link: group.path });

  await sendText(page, 'hello');

  await expect(locateText(peerPage, 'hello')).toBeVisible();
  await expect(locateText(page, 'Read by 1')).toBeVisible();
});

test('reading on one device clears the unread count on another', async ({ launchApp }) => {
  const { admin, group } = await createChat(2, 0);
  const row = (await launchApp(admin)).getByRole('button', { name: 'Launch' });
  await expect(row.getByLabel('2 unread')).toBeVisible();

  await launchApp(admin, { link: group.path });

  await expect(row.getByLabel('unread')).toHaveCount(0);
});

test('a chat opens at the first unread message', async ({ launchApp }) => {
  const { admin, group } = await createChat(200, 60);

  const page = await launchApp(admin, { link: group.path });

  await expect(page.getByRole('button', { name: /new messages/ })).toBeVisible();
  await expect(locateText(page, 'Message 61')).toBeInViewport();
  await expect(locateText(page, 'Unread messages')).toBeInViewport();
});

test('scrolling up loads older pages', async ({ launchApp }) => {
  const { admin, group } = await createChat(110);
  const page = await launchApp(admin, { link: group.path });
  await expect(locateText(page, 'Message 110')).toBeInViewport();

  await scrollUpTo(page, 'Message 1');

  await expect(locateText(page, 'Message 2')).toBeInViewport();
});

test('a new message shows a button and keeps the scroll position', async ({ launchApp }) => {
  const { admin, peer, group } = await createChat(45);
  const page = await launchApp(admin, { link: group.path });
  await expect(locateText(page, 'Message 45')).toBeInViewport();
  await scrollUpTo(page, 'Message 20');

  await sendMessages(peer, group, [{ text: 'Newest' }]);

  await expect(page.getByRole('button', { name: '1 new message' })).toBeVisible();
  await expect(locateText(page, 'Message 20')).toBeInViewport();
});

test('tapping a quote shows an original that was not loaded', async ({ launchApp }) => {
  const { admin, group, messageIds } = await createChat(200);
  await sendMessages(admin, group, [{ text: 'Reply', quoteId: messageIds[39] }]);
  const page = await launchApp(admin, { link: group.path });

  await pressRow(page, 'Message 40');

  await expect(locateText(page, 'Message 41')).toBeInViewport();
  await expect(locateText(page, 'Message 40')).toBeInViewport();
});

test('a recalled message disappears from the other phone', async ({ launchApp }) => {
  const { admin, peer, group } = await createChat(1);
  const page = await launchApp(admin, { link: group.path });
  const peerPage = await launchApp(peer, { link: group.path });

  await pressAndHold(locateText(peerPage, 'Message 1'));
  await pressButton(peerPage, 'Recall');
  await pressButton(
    peerPage.getByRole('dialog').filter({ hasText: 'Recall this message?' }),
    'Recall',
  );

  await expect(locateText(page, 'Ben Okoye recalled a message')).toBeVisible();
  await expect(page.getByText('Message 1')).toHaveCount(0);
});

test('a file keeps its Chinese name and bytes from one phone to the other', async ({
  launchApp,
}) => {
  const { admin, peer, group } = await createChat();
  const file = {
    name: '考勤表 三月.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from([0, 255, 13, 10, 128]),
  };
  const page = await launchApp(admin, { link: group.path });
  const peerPage = await launchApp(peer, { link: group.path });

  await pressButton(page, 'Attach');
  await chooseFiles(page, 'Choose a file', file);
  await locateText(peerPage, file.name).click();
  const downloadEvent = peerPage.waitForEvent('download');
  await pressButton(peerPage, 'Open in another app');

  const download = await downloadEvent;
  expect(await readFile(await download.path())).toEqual(file.buffer);
});

test('a tapped push opens its chat in another org from a cold start', async ({ launchApp }) => {
  const { admin: user } = await createOrgWithMembers([]);
  const { org, admin } = await createOrgWithMembers([], { name: 'Other' });
  await callApi(user, 'POST', '/orgs/join', { inviteCode: org.inviteCode });
  const group = await createGroup(org, admin, [user]);

  const page = await launchApp(user, { link: group.path });
  await page.getByRole('heading', { name: 'Launch' }).waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Other, switch organization' })).toBeVisible();
});

test('a direct chat started offline delivers its first message', async ({ launchApp }) => {
  const {
    admin,
    members: [peer],
  } = await createOrgWithMembers();
  const page = await launchApp(admin);
  await selectTab(page, 'Members');
  await locateText(page, 'Ben Okoye').waitFor();
  await page.context().setOffline(true);

  await pressButton(page, 'Message Ben Okoye');
  await sendText(page, 'hello');
  await page.context().setOffline(false);

  await expect(locateText(await launchApp(peer), 'hello')).toBeVisible();
});
