import { expect, it } from 'vitest';
import { createOrgWithRequest, createTask, postDecision } from './support/affairs.js';
import { createOrgWithMembers } from './support/orgs.js';
import { createOrgWithEvent } from './support/schedule.js';
import { setUpTestServer } from './support/testServer.js';
import { createTransfer } from './support/wallet.js';

const server = setUpTestServer();

async function listUnreadLinks(user) {
  const { body } = await user.get('/me/notifications').expect(200);
  return body.items.filter(({ isRead }) => !isRead).map(({ link }) => link);
}

it('marks the approver’s entry as read on their decision', async () => {
  const { firstApprover, request } = await createOrgWithRequest(server);

  await postDecision(firstApprover, request, 'approve', 0);

  expect(await listUnreadLinks(firstApprover)).toEqual([]);
});

it('marks the counterparty’s entries as read on their confirmation', async () => {
  const { org, member, otherMember } = await createOrgWithMembers(server);
  const transfer = await createTransfer(org, member, otherMember);

  await otherMember.patch(transfer.path, { state: 'confirmed' }).expect(200);

  expect(await listUnreadLinks(otherMember)).toEqual([]);
});

it('marks the attendee’s invitation as read on their response', async () => {
  const { attendee, event } = await createOrgWithEvent(server);

  await attendee.put(`${event.path}/response`, { response: 'accepted' }).expect(200);

  expect(await listUnreadLinks(attendee)).toEqual([]);
});

it('marks only the entry of the completed task as read', async () => {
  const { org, admin, member } = await createOrgWithMembers(server);
  const task = await createTask(org, admin, [member]);
  const otherTask = await createTask(org, admin, [member]);

  await member.patch(task.path, { status: 'done' }).expect(200);

  expect(await listUnreadLinks(member)).toEqual([otherTask.path]);
});

it('leaves another assignee’s entry unread', async () => {
  const { org, admin, member, otherMember } = await createOrgWithMembers(server);
  const task = await createTask(org, admin, [member, otherMember]);

  await member.patch(task.path, { status: 'done' }).expect(200);

  expect(await listUnreadLinks(otherMember)).toEqual([task.path]);
});
