import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/db/transaction.js';
import { requireMemberContext } from '../../src/http/authorization.js';
import { saveSalarySlips } from '../../src/modules/payroll/service.js';
import { connectSocket } from '../support/clients.js';
import { listFieldValues, postRecord } from '../support/hr.js';
import { createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createConfirmedPayment,
  getBalance,
  listBalances,
  listChangedResources,
  listEntries,
} from '../support/wallet.js';

const server = setUpTestServer();
const SLIP_FIELDS = { month: '2026-12', grossCents: 500_000, deductionsCents: 80_000 };

function createSlip(fixture, user, fields = {}) {
  return postRecord(fixture, 'salary-slips', { ...SLIP_FIELDS, userId: user.id, ...fields });
}

/** `member` has a draft for December with a net of 420,000 cents. */
async function createOrgWithDraft(fields) {
  const fixture = await createOrgWithMembers(server);
  const slip = await createSlip(fixture, fixture.member, fields);
  return { ...fixture, slip, monthPath: `${fixture.org.path}/payroll-months/2026-12` };
}

async function createOrgWithPublishedSlip(fields) {
  const fixture = await createOrgWithDraft(fields);
  await fixture.admin.post(`${fixture.monthPath}/publication`).expect(200);
  return fixture;
}

describe('drafts', () => {
  it('computes netCents and ignores the one sent', async () => {
    const { slip } = await createOrgWithDraft({ netCents: 1 });

    expect(slip.netCents).toBe(420_000);
  });

  it.each([
    { deductionsCents: 500_001 },
    { grossCents: -1 },
    { grossItems: [{ label: 'Base pay', amountCents: 1 }] },
    { deductionItems: [{ label: 'Tax', amountCents: 1 }] },
  ])('returns 400 for %j', async (changes) => {
    const { admin, slip } = await createOrgWithDraft();

    expect((await admin.patch(slip.path, changes)).status).toBe(400);
  });

  it('returns 409 for a second slip of the same person and month', async () => {
    const { org, admin, member } = await createOrgWithDraft();

    const { body } = await admin.post(`${org.path}/salary-slips`, {
      ...SLIP_FIELDS,
      userId: member.id,
    });

    expect(body).toMatchObject({ status: 409, code: 'slip_exists' });
  });

  it('returns 404 for a member of another org', async () => {
    const { org, admin } = await createOrgWithMembers(server);
    const { member } = await createOrgWithMembers(server);

    const response = await admin.post(`${org.path}/salary-slips`, {
      ...SLIP_FIELDS,
      userId: member.id,
    });

    expect(response.status).toBe(404);
  });

  it('hides a draft from its owner', async () => {
    const { org, member, slip, monthPath } = await createOrgWithDraft();

    expect((await member.get(slip.path)).status).toBe(404);
    expect((await member.get(`${monthPath}/own-slip`)).status).toBe(404);
    expect((await member.get(`${org.path}/salary-slips`)).body.items).toEqual([]);
    expect(await listEntries(org, member)).toEqual([]);
  });

  it('deletes a draft', async () => {
    const { admin, slip } = await createOrgWithDraft();

    await admin.delete(slip.path).expect(204);

    expect((await admin.get(slip.path)).status).toBe(404);
  });

  it('refuses a change of currency once a draft exists', async () => {
    const { org, admin } = await createOrgWithDraft();

    expect((await admin.patch(org.path, { currencyCode: 'JPY' })).body.code).toBe(
      'currency_locked',
    );
  });
});

describe('months', () => {
  it('totals the latest month', async () => {
    const fixture = await createOrgWithPublishedSlip();
    await createSlip(fixture, fixture.otherMember);

    const { body } = await fixture.admin.get(`${fixture.org.path}/payroll`);

    expect(body.latestMonth).toMatchObject({
      month: '2026-12',
      slipCount: 2,
      draftCount: 1,
      netCents: 840_000,
    });
  });

  it('searches the slips by name', async () => {
    const fixture = await createOrgWithDraft();
    const { admin, otherMember, monthPath } = fixture;
    await createSlip(fixture, otherMember);

    expect(
      await listFieldValues(admin, `${monthPath}/slips`, 'userId', { searchText: 'cleo' }),
    ).toEqual([otherMember.id]);
  });

  it('marks the slip of a former member', async () => {
    const { org, admin, member, monthPath } = await createOrgWithDraft();

    await member.delete(`${org.path}/membership`);

    expect(await listFieldValues(admin, `${monthPath}/slips`, 'hasOwnerLeft')).toEqual([true]);
  });

  it('copies the latest earlier month into drafts with their items', async () => {
    const deductionItems = [{ label: 'Tax', amountCents: 80_000 }];
    const { org, admin } = await createOrgWithPublishedSlip({ deductionItems });

    await admin.post(`${org.path}/payroll-months/2027-02/copy`).expect(200);

    const { body } = await admin.get(`${org.path}/payroll-months/2027-02/slips`);
    expect(body.items).toMatchObject([{ netCents: 420_000, deductionItems, publishedAt: null }]);
  });

  it('keeps an existing slip when copying', async () => {
    const fixture = await createOrgWithDraft();
    await createSlip(fixture, fixture.member, { month: '2027-01', grossCents: 90_000 });

    const { body } = await fixture.admin.post(`${fixture.org.path}/payroll-months/2027-01/copy`);

    expect(body).toMatchObject({ slipCount: 1, grossCents: 90_000 });
  });

  it('skips a former member when copying', async () => {
    const { org, admin, member } = await createOrgWithDraft();
    await member.delete(`${org.path}/membership`);

    expect((await admin.post(`${org.path}/payroll-months/2027-01/copy`)).body.slipCount).toBe(0);
  });

  it('returns 409 when there is no earlier month to copy', async () => {
    const { admin, monthPath } = await createOrgWithDraft();

    expect((await admin.post(`${monthPath}/copy`)).body.code).toBe('no_previous_month');
  });
});

describe('publication', () => {
  it('writes one salary entry when it is requested in parallel', async () => {
    const { org, admin, member, monthPath } = await createOrgWithDraft();

    await Promise.all([1, 2, 3].map(() => admin.post(`${monthPath}/publication`).expect(200)));

    expect(await listEntries(org, member)).toMatchObject([
      { kind: 'salary', state: 'confirmed', amountCents: 420_000, salaryMonth: '2026-12' },
    ]);
  });

  it('gives salary its own subtotal in the wallet', async () => {
    const { org, admin, member } = await createOrgWithPublishedSlip();
    await createConfirmedPayment(org, member, admin, 20_000);

    expect((await member.get(`${org.path}/wallet`)).body).toEqual({
      balanceCents: 400_000,
      salaryCents: 420_000,
    });
  });

  it('writes no entry for a net of 0', async () => {
    const { org, member } = await createOrgWithPublishedSlip({ deductionsCents: 500_000 });

    expect(await listEntries(org, member)).toEqual([]);
  });

  it('notifies the owner without the amount', async () => {
    const { org, member } = await createOrgWithPublishedSlip();

    expect((await member.get('/me/notifications')).body.items).toMatchObject([
      {
        title: { en: 'Your salary slip is ready' },
        body: { en: 'December 2026', zh: '2026年12月' },
        link: `${org.path}/salary-slips/2026-12`,
      },
    ]);
  });

  it('publishes a change to the owner but not to other members', async () => {
    const { admin, member, otherMember, monthPath } = await createOrgWithDraft();
    const [ownerSocket, otherSocket] = await Promise.all([member, otherMember].map(connectSocket));

    await admin.post(`${monthPath}/publication`);

    await expect.poll(() => listChangedResources(ownerSocket)).toContain('salary-slips');
    expect(await listChangedResources(otherSocket)).not.toContain('salary-slips');
  });

  it('shows the slip to its owner', async () => {
    const { org, member, slip, monthPath } = await createOrgWithPublishedSlip();

    expect(await listFieldValues(member, `${org.path}/salary-slips`, 'id')).toEqual([slip.id]);
    expect((await member.get(`${monthPath}/own-slip`)).body.id).toBe(slip.id);
  });

  it('includes the slip and its entry, but no draft, in the personal data export', async () => {
    const fixture = await createOrgWithPublishedSlip();
    await createSlip(fixture, fixture.member, { month: '2027-01' });

    const { body } = await fixture.member.get('/me/export');

    expect(body.organizations).toMatchObject([
      { salarySlips: [{ month: '2026-12' }], ledgerEntries: [{ amountCents: 420_000 }] },
    ]);
  });

  it('hides the slip from other members', async () => {
    const { org, otherMember, slip } = await createOrgWithPublishedSlip();

    expect(await listFieldValues(otherMember, `${org.path}/salary-slips`, 'id')).toEqual([]);
    expect((await otherMember.get(slip.path)).status).toBe(404);
  });

  it('returns 409 when a published slip is deleted', async () => {
    const { admin, slip } = await createOrgWithPublishedSlip();

    expect((await admin.delete(slip.path)).body).toMatchObject({
      status: 409,
      code: 'slip_published',
    });
  });
});

describe('corrections', () => {
  it.each([
    [510_000, 'in'],
    [490_000, 'out'],
  ])('adds an adjusting entry when grossCents becomes %i', async (grossCents, direction) => {
    const { org, admin, member, slip } = await createOrgWithPublishedSlip();

    await admin.patch(slip.path, { grossCents }).expect(200);

    expect(await listEntries(org, member)).toMatchObject([
      { isAdjustment: true, direction, amountCents: 10_000 },
      { isAdjustment: false, direction: 'in', amountCents: 420_000 },
    ]);
  });

  it('adjusts once when a correction is repeated in parallel', async () => {
    const { org, admin, member, slip } = await createOrgWithPublishedSlip();

    await Promise.all(
      [1, 2, 3].map(() => admin.patch(slip.path, { grossCents: 510_000 }).expect(200)),
    );

    expect(await getBalance(org, member)).toBe(430_000);
  });

  it('has an audit entry for each change', async () => {
    const { admin, slip } = await createOrgWithPublishedSlip();
    await admin.patch(slip.path, { grossCents: 510_000 });

    const entries = await server.db
      .selectFrom('auditEntries')
      .select('action')
      .where('recordId', '=', slip.id)
      .orderBy('action')
      .execute();

    expect(entries.map((entry) => entry.action)).toEqual([
      'slips_corrected',
      'slips_published',
      'slips_saved',
    ]);
  });

  it('corrects published slips and adds drafts in one saveSalarySlips call', async () => {
    const { org, admin, member, otherMember, monthPath } = await createOrgWithPublishedSlip();
    const adminContext = await requireMemberContext(
      { ...server.context, userId: admin.id },
      org.id,
    );
    const inputs = [member, otherMember].map((user) => ({ userId: user.id, grossCents: 300_000 }));

    await runInTransaction(adminContext, (context) => saveSalarySlips(context, '2026-12', inputs));

    expect(await listBalances(org, [member, otherMember])).toEqual([300_000, 0]);
    expect((await admin.get(monthPath)).body).toMatchObject({ slipCount: 2, draftCount: 1 });
  });
});
