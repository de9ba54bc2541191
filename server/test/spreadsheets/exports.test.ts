import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createTemplate, listAuditActions, submitRequest } from '../support/affairs.js';
import {
  approveLeave,
  createOrgWithRule,
  MONDAY,
  postCheckIn,
  TUESDAY,
} from '../support/attendance.js';
import { createOrgWithCustomer, limitBook } from '../support/customers.js';
import { postRecord } from '../support/hr.js';
import { addMember, createOrgWithMembers } from '../support/orgs.js';
import { exportFile, exportRecords, importFile, inviteUser } from '../support/spreadsheets.js';
import { setUpTestServer } from '../support/testServer.js';
import { createConfirmedPayment, createTransfer } from '../support/wallet.js';

const server = setUpTestServer();
const MONTH = '2027-01';
const UNUSUAL_TEXTS = [
  '=1+1',
  'Two  spaces\nand a line',
  '007',
  '<b>&amp;</b>',
  '_x0041_',
  'Bell\u0007 \uFFFD',
  '👨‍💻',
  'Total',
];

async function createOrgWithCheckIns() {
  const fixture = await createOrgWithRule(server);
  await postCheckIn(fixture, 'in', `${MONDAY}T09:30`).expect(201);
  await postCheckIn(fixture, 'out', `${MONDAY}T18:00`).expect(201);
  return fixture;
}

function removeMember({ org, admin }, member) {
  return admin.delete(`${org.path}/members/${member.id}`).expect(204);
}

it.each([
  'roster',
  'daily-attendance',
  'monthly-attendance',
  'payroll',
  'approval-requests',
  'customers',
  'ledger',
])('writes an audit entry for the %s export', async (name) => {
  const fixture = await createOrgWithMembers(server);

  await exportFile(fixture, name, { month: MONTH, date: MONDAY });

  expect(await listAuditActions(server, fixture.org, 'export')).toHaveLength(1);
});

it('writes text that starts with "=" without a formula', async () => {
  const fixture = await createOrgWithMembers(server);
  await postRecord(fixture, 'customers', { name: '=1+1' });

  const parts = unzipSync(await exportFile(fixture, 'customers'));

  expect(strFromU8(parts['xl/sharedStrings.xml'])).toContain('>=1+1<');
  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});

it('exports invited people in the language of the caller’s profile', async () => {
  const fixture = await createOrgWithMembers(server);
  await inviteUser(server, fixture);
  await fixture.admin.patch('/me', { language: 'zh' });

  const records = await exportRecords(fixture, 'roster');

  expect(records.at(-1)).toMatchObject({
    姓名: 'Nadia Petrova',
    入职日期: new Date('2026-11-02'),
    用工类型: '兼职',
    状态: '已邀请',
  });
});

it.each([
  ['USD', 1234.56],
  ['JPY', 123_456],
  ['KWD', 123.456],
])('exports an amount in %s as a number', async (currencyCode, expectedAmount) => {
  const fixture = await createOrgWithMembers(server, { currencyCode });
  await postRecord(fixture, 'salary-slips', {
    userId: fixture.member.id,
    month: MONTH,
    grossCents: 123_456,
  });

  expect(await exportRecords(fixture, 'payroll', { month: MONTH })).toMatchObject([
    { 'Gross pay': expectedAmount },
  ]);
});

it('exports a day’s attendance', async () => {
  const records = await exportRecords(await createOrgWithCheckIns(), 'daily-attendance', {
    date: MONDAY,
  });

  const record = records.find(({ Name }) => Name === 'Ben Member');
  expect(record).toMatchObject({ Date: new Date(MONDAY), Result: 'Late', 'Hours worked': 8.5 });
  expect(record.Out.toISOString()).toContain('T18:00');
});

it('exports a month’s attendance', async () => {
  const records = await exportRecords(await createOrgWithCheckIns(), 'monthly-attendance', {
    month: MONTH,
  });

  expect(records[1]).toMatchObject({
    Name: 'Ben Member',
    Late: 1,
    Missing: 0,
    'Hours worked': 8.5,
  });
});

it('exports only the caller’s ledger entries, in the org’s time zone', async () => {
  const { org, admin, member, otherMember } = await createOrgWithMembers(server, {
    timeZone: 'Asia/Dubai',
  });
  await createConfirmedPayment(org, member, otherMember, 1999);
  await createTransfer(org, otherMember, member, { amountCents: 500 });
  await createConfirmedPayment(org, admin, otherMember, 100);

  expect(await exportRecords({ org, user: member }, 'ledger')).toMatchObject([
    { Time: new Date('2027-01-04T12:00Z'), Amount: -19.99, 'Balance change': -19.99 },
    { Status: 'Pending', Amount: 5, 'Balance change': 0 },
  ]);
});

it('exports only their own customers to a member outside a limited book', async () => {
  const fixture = await createOrgWithCustomer(server);
  await postRecord(fixture, 'customers', { name: 'Ann' });
  await limitBook(fixture);

  expect(await exportRecords({ ...fixture, user: fixture.member }, 'customers')).toMatchObject([
    { Name: 'Hana Novak' },
  ]);
});

describe('approval requests', () => {
  async function createOrgWithClaim() {
    const fixture = await createOrgWithMembers(server);
    const template = await createTemplate(
      fixture,
      [fixture.admin],
      [
        { key: 'cost', label: 'Cost', type: 'money' },
        { key: 'day', label: 'Day', type: 'date' },
      ],
    );
    await submitRequest(fixture.member, template, { cost: 24_850, day: TUESDAY });
    return fixture;
  }

  it('gives each field a column of its type', async () => {
    expect(await exportRecords(await createOrgWithClaim(), 'approval-requests')).toMatchObject([
      { Requester: 'Ben Member', 'Waiting for': 'Ada Admin', Cost: 248.5, Day: new Date(TUESDAY) },
    ]);
  });

  it('omits requests that the caller cannot read', async () => {
    const fixture = await createOrgWithClaim();

    expect(
      await exportRecords({ ...fixture, user: fixture.otherMember }, 'approval-requests'),
    ).toEqual([]);
  });

  it('omits requests of other months', async () => {
    expect(
      await exportRecords(await createOrgWithClaim(), 'approval-requests', { month: '2026-12' }),
    ).toEqual([]);
  });

  it('translates the choices of a built-in template', async () => {
    const fixture = await createOrgWithRule(server);
    await approveLeave(fixture, 'morning', TUESDAY);

    const [record] = await exportRecords(fixture, 'approval-requests', { language: 'zh' });

    expect(Object.values(record)).toContain('上午（前半天）');
  });
});

describe.each(['en', 'zh'])('importing an export in language %s', (language) => {
  async function importExport(fixture, name, kind) {
    return importFile(fixture, kind, await exportFile(fixture, name, { language, month: MONTH }));
  }

  it('leaves the roster unchanged', async () => {
    const fixture = await createOrgWithMembers(server);
    const parent = await postRecord(fixture, 'departments', { name: 'R / D' });
    await postRecord(fixture, 'departments', { name: '007', parentId: parent.id });
    for (const text of UNUSUAL_TEXTS) {
      const department = await postRecord(fixture, 'departments', {
        name: text,
        parentId: parent.id,
      });
      const member = await addMember(server, fixture.org, text);
      const changes = {
        departmentId: department.id,
        position: text,
        status: 'probation',
        employmentType: 'intern',
      };
      await fixture.admin.patch(`${fixture.org.path}/employees/${member.id}`, changes).expect(200);
    }
    await inviteUser(server, fixture);
    await removeMember(fixture, fixture.otherMember);

    expect(await importExport(fixture, 'roster', 'roster')).toEqual({
      added: 0,
      updated: 0,
      skipped: 12,
      invalid: 0,
    });
  });

  it('leaves the payroll unchanged', async () => {
    const fixture = await createOrgWithMembers(server);
    const namesake = await addMember(server, fixture.org, 'Ben Member');
    const grossItems = [{ label: 'Base', amountCents: 123_457 }];
    for (const { id: userId } of [fixture.member, namesake]) {
      await postRecord(fixture, 'salary-slips', {
        userId,
        month: MONTH,
        grossCents: 123_457,
        deductionsCents: 29,
        grossItems,
      });
    }
    await removeMember(fixture, namesake);

    expect(await importExport(fixture, 'payroll', 'salarySlips')).toEqual({
      added: 0,
      updated: 0,
      skipped: 2,
      invalid: 0,
    });
  });

  it('leaves the customers unchanged', async () => {
    const fixture = await createOrgWithCustomer(server);
    for (const text of UNUSUAL_TEXTS) {
      await postRecord(fixture, 'customers', {
        name: text,
        company: text,
        phone: text,
        tags: [text, 'a, b'],
      });
      await postRecord(fixture, 'customers', { name: 'Ann', tags: [text] });
    }

    expect(await importExport(fixture, 'customers', 'customers')).toEqual({
      added: 0,
      updated: 0,
      skipped: 17,
      invalid: 0,
    });
  });

  it('gives another org the same roster entry', async () => {
    const [fixture, otherFixture] = [
      await createOrgWithMembers(server),
      await createOrgWithMembers(server),
    ];
    await inviteUser(server, fixture);

    await importFile(otherFixture, 'roster', await exportFile(fixture, 'roster', { language }));

    expect(await exportRecords(otherFixture, 'roster')).toContainEqual(
      (await exportRecords(fixture, 'roster')).at(-1),
    );
  });
});
