import { beforeEach, expect, it } from 'vitest';
import { connectSocket, createUser, generateEmail } from '../support/clients.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { importFile, inviteUser, listRecords, previewFile } from '../support/spreadsheets.js';
import { setUpTestServer } from '../support/testServer.js';
import { listChangedResources } from '../support/wallet.js';

const SIGN_IN_CODE = '123456';
const EXPECTED_EMPLOYEE = {
  role: 'member',
  departmentName: 'Design',
  position: 'Illustrator',
  hireDate: '2026-11-02',
  employmentType: 'part',
  status: 'probation',
};
const server = setUpTestServer({ generateSignInCode: () => SIGN_IN_CODE });
let fixture;

beforeEach(async () => {
  fixture = await createOrgWithMembers(server);
});

async function getEmployee(user) {
  return (await fixture.admin.get(`${fixture.org.path}/employees/${user.id}`)).body;
}

async function listOwnInvitations(user) {
  return (await user.get('/me/invitations').expect(200)).body.items;
}

async function setIdentifier(user, identifier) {
  await user.post('/auth/code', { identifier });
  await user.put('/me/identifier', { identifier, code: SIGN_IN_CODE }).expect(200);
}

/** Returns the invitation for an address that the member verifies after their removal. */
async function inviteFormerMember() {
  const email = generateEmail();
  await importFile(fixture, 'roster', ['Name,Email', `Ben,${email}`]);
  await fixture.admin.delete(`${fixture.org.path}/members/${fixture.member.id}`).expect(204);
  await setIdentifier(fixture.member, email);
  return (await listRecords(fixture, 'invitations'))[0];
}

it('shows the invitation to the account with that email address', async () => {
  const { invitee } = await inviteUser(server, fixture);

  expect(await listOwnInvitations(invitee)).toMatchObject([
    { orgName: 'Acme', departmentName: 'Design', position: 'Illustrator' },
  ]);
});

it('shows the invitation to an account that verifies that phone number later', async () => {
  const user = await createUser(server);
  await importFile(fixture, 'roster', ['Name,Phone', 'Zoë,415 555 0142']);

  await setIdentifier(user, '+14155550142');

  expect(await listOwnInvitations(user)).toHaveLength(1);
});

it('tells the recipient’s open app', async () => {
  const user = await createUser(server);
  const socket = await connectSocket(user);

  await importFile(fixture, 'roster', ['Name,Email', `Zoë,${user.email}`]);

  expect(await listChangedResources(socket)).toEqual(['own-invitations']);
});

it('applies the roster entry on acceptance', async () => {
  const { invitee, invitationPath } = await inviteUser(server, fixture);

  await invitee.post(`${invitationPath}/acceptance`).expect(200);

  expect(await getEmployee(invitee)).toMatchObject(EXPECTED_EMPLOYEE);
});

it('applies the roster entry on joining by code', async () => {
  const { invitee } = await inviteUser(server, fixture);

  await invitee.post('/orgs/join', { inviteCode: fixture.org.inviteCode }).expect(200);

  expect(await getEmployee(invitee)).toMatchObject(EXPECTED_EMPLOYEE);
});

it('applies the roster entry when a member verifies the invited address', async () => {
  const email = generateEmail();
  await importFile(fixture, 'roster', ['Name,Email,Position', `Ben,${email},Illustrator`]);

  await setIdentifier(fixture.member, email);

  expect((await getEmployee(fixture.member)).position).toBe('Illustrator');
});

it('deletes an accepted invitation', async () => {
  const { invitee, invitationPath } = await inviteUser(server, fixture);

  await invitee.post(`${invitationPath}/acceptance`);

  expect(await listRecords(fixture, 'invitations')).toEqual([]);
});

it('returns 404 when another user accepts', async () => {
  const { invitationPath } = await inviteUser(server, fixture);

  await (await createUser(server)).post(`${invitationPath}/acceptance`).expect(404);
});

it('returns 404 for a withdrawn invitation', async () => {
  const { invitee, invitation, invitationPath } = await inviteUser(server, fixture);

  await fixture.admin.delete(`${fixture.org.path}/invitations/${invitation.id}`).expect(204);

  await invitee.post(`${invitationPath}/acceptance`).expect(404);
});

it('hides a declined invitation from its recipient, also after an edit', async () => {
  const { invitee, invitationPath } = await inviteUser(server, fixture);
  await invitee.delete(invitationPath).expect(204);

  await importFile(fixture, 'roster', ['Email,Position', `${invitee.email},Lead`]);

  expect(await listOwnInvitations(invitee)).toEqual([]);
});

it('does not show admins that an invitation was declined', async () => {
  const { invitee, invitation, invitationPath } = await inviteUser(server, fixture);

  await invitee.delete(invitationPath);

  expect(await listRecords(fixture, 'invitations')).toEqual([invitation]);
});

it('gives the same preview whether or not an account exists', async () => {
  const email = generateEmail();
  const lines = ['Name,Email', `Zoë,${email}`];
  const previewWithoutAccount = await previewFile(fixture, 'roster', lines);

  await setIdentifier(await createUser(server), email);

  expect(await previewFile(fixture, 'roster', lines)).toEqual(previewWithoutAccount);
});

it('shows a former member no invitation', async () => {
  await inviteFormerMember();

  expect(await listOwnInvitations(fixture.member)).toEqual([]);
});

it('returns 404 when a former member accepts', async () => {
  const invitation = await inviteFormerMember();

  await fixture.member.post(`/me/invitations/${invitation.id}/acceptance`).expect(404);
});

it('keeps an invitation whose department is deleted', async () => {
  const { invitation } = await inviteUser(server, fixture);

  await fixture.admin
    .delete(`${fixture.org.path}/departments/${invitation.departmentId}`)
    .expect(204);

  expect(await listRecords(fixture, 'invitations')).toMatchObject([{ departmentId: null }]);
});

it('deletes invitations with their org', async () => {
  const { invitee } = await inviteUser(server, fixture);

  await server.db.deleteFrom('orgs').where('id', '=', fixture.org.id).execute();

  expect(await listOwnInvitations(invitee)).toEqual([]);
});
