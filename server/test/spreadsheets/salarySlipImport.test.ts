import { beforeEach, expect, it } from 'vitest';
import { postRecord } from '../support/hr.js';
import { addMember, createOrgWithMembers } from '../support/orgs.js';
import { createWorkbook, importFile, listRecords, previewFile } from '../support/spreadsheets.js';
import { setUpTestServer } from '../support/testServer.js';
import { getBalance } from '../support/wallet.js';

const server = setUpTestServer();
const MONTH = '2027-01';
const GROSS_ITEMS = [{ label: 'Base', amountCents: 300_000 }];
let fixture;

beforeEach(async () => {
  fixture = await createOrgWithMembers(server);
});

function importSlips(content, settings = {}) {
  return importFile(fixture, 'salarySlips', content, { month: MONTH, ...settings });
}

function previewSlips(content) {
  return previewFile(fixture, 'salarySlips', content, { month: MONTH });
}

function listSlips(month = MONTH) {
  return listRecords(fixture, `payroll-months/${month}/slips`);
}

function createSlip(fields = {}) {
  const slip = {
    userId: fixture.member.id,
    month: MONTH,
    grossCents: 300_000,
    deductionsCents: 50_000,
  };
  return postRecord(fixture, 'salary-slips', { ...slip, ...fields });
}

async function createPublishedSlip() {
  await createSlip();
  await fixture.admin.post(`${fixture.org.path}/payroll-months/${MONTH}/publication`).expect(200);
}

it.each(['1.234,50', '1,234.50', '$1234.5'])('adds a draft for the amount %s', async (amount) => {
  await importSlips(['Email;Gross pay (USD)', `${fixture.member.email};${amount}`]);

  expect(await listSlips()).toMatchObject([
    { userId: fixture.member.id, grossCents: 123_450, publishedAt: null },
  ]);
});

it('rounds a number cell to the minor unit', async () => {
  await importSlips(
    await createWorkbook([
      ['Name', 'Gross'],
      ['Ben Member', 1.005],
    ]),
  );

  expect(await listSlips()).toMatchObject([{ grossCents: 101 }]);
});

it('asks whether 1.234 has a decimal point', async () => {
  const preview = await previewSlips(['Name;Gross', 'Ben Member;1.234']);

  expect(preview.question.options).toEqual([
    { answer: { decimalSeparator: 'point' }, value: 123.4 },
    { answer: { decimalSeparator: 'comma' }, value: 123_400 },
  ]);
});

it('takes the decimal separator from another column', async () => {
  await importSlips(['Name;Gross;Deductions', 'Ben Member;1.234;10,50']);

  expect(await listSlips()).toMatchObject([{ grossCents: 123_400, deductionsCents: 1050 }]);
});

it('prefers the month column to the default month', async () => {
  await importSlips(['姓名,月份,应发工资', 'Ben Member,2026年12月,100']);

  expect(await listSlips('2026-12')).toHaveLength(1);
});

it('derives the deductions from a net pay column', async () => {
  await importSlips(['Name,Gross,Net', 'Ben Member,100,80']);

  expect(await listSlips()).toMatchObject([{ deductionsCents: 2000 }]);
});

it('keeps the deductions for a blank cell', async () => {
  await createSlip();

  await importSlips(['Name,Gross,Deductions', 'Ben Member,3100,']);

  expect(await listSlips()).toMatchObject([{ grossCents: 310_000, deductionsCents: 50_000 }]);
});

it('keeps the items of an unchanged total', async () => {
  await createSlip({ grossItems: GROSS_ITEMS });

  await importSlips(['Name,Gross,Deductions', 'Ben Member,3000,600']);

  expect(await listSlips()).toMatchObject([{ grossItems: GROSS_ITEMS, deductionsCents: 60_000 }]);
});

it('refuses to change an itemized total', async () => {
  await createSlip({ grossItems: GROSS_ITEMS });

  const preview = await previewSlips(['Name,Gross', 'Ben Member,3100']);

  expect(preview.items).toMatchObject([{ outcome: 'invalid', reason: { code: 'slip_itemized' } }]);
});

it('warns before it corrects a published slip', async () => {
  await createPublishedSlip();

  const preview = await previewSlips(['Name,Gross', 'Ben Member,3100']);

  expect(preview.items).toMatchObject([{ outcome: 'updated', reason: { code: 'slip_published' } }]);
});

it('pays a correction once when its file is imported twice', async () => {
  await createPublishedSlip();

  await importSlips(['Name,Gross', 'Ben Member,3100']);
  await importSlips(['Name,Gross', 'Ben Member,3100']);

  expect(await getBalance(fixture.org, fixture.member)).toBe(260_000);
});

it.each([
  ['Ben Member,other@example.org,100,0,100', 'member_not_found'],
  ['Cleo Member,,100,0,100', 'duplicate'],
  ['Ben Member,,,0,', 'required'],
  ['Ben Member,,n/a,0,', 'amount_invalid'],
  ['Ben Member,,10.0001,0,', 'amount_too_precise'],
  ['Ben Member,,1e30,0,', 'amount_too_large'],
  ['Ben Member,,100,101,', 'deductions_exceed_gross'],
  ['Ben Member,,100,10,80', 'net_mismatch'],
  ['Total,,100,0,100', 'not_data'],
])('leaves out the row %s as %s', async (line, code) => {
  const preview = await previewSlips([
    'Name,Email,Gross,Deductions,Net',
    'Cleo Member,,100,0,100',
    line,
  ]);

  expect(preview).toMatchObject({
    counts: { added: 1 },
    items: [{ outcome: 'added' }, { reason: { code } }],
  });
});

it('refuses a name that two members have', async () => {
  await addMember(server, fixture.org, 'Ben Member');

  const preview = await previewSlips(['Name,Gross', 'Ben Member,100']);

  expect(preview.items[0].reason.code).toBe('member_ambiguous');
});
