import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { listAuditActions } from '../support/affairs.js';
import { connectSocket } from '../support/clients.js';
import { postRecord } from '../support/hr.js';
import { createOrgWithMembers } from '../support/orgs.js';
import {
  importFile,
  listRecords,
  previewFile,
  uploadSpreadsheet,
} from '../support/spreadsheets.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let fixture;

beforeEach(async () => {
  fixture = await createOrgWithMembers(server);
});

function importRoster(lines, settings?) {
  return importFile(fixture, 'roster', lines, settings);
}

function getEmployeePath() {
  return `${fixture.org.path}/employees/${fixture.member.id}`;
}

async function getEmployee() {
  return (await fixture.admin.get(getEmployeePath())).body;
}

function generateLines(rowCount) {
  return [
    'Name,Email',
    ...Array.from({ length: rowCount }, (_, index) => `Person ${index},p${index}@example.org`),
  ];
}

describe('members', () => {
  it('updates the member who has the row’s email address', async () => {
    await importRoster([
      'Email,Department,Position,Hire date,Type,Status',
      `${fixture.member.email.toUpperCase()},Design,Illustrator,2024-03-15,兼职,probation`,
    ]);

    expect(await getEmployee()).toMatchObject({
      departmentName: 'Design',
      position: 'Illustrator',
      hireDate: '2024-03-15',
      employmentType: 'part',
      status: 'probation',
    });
  });

  it('keeps stored values for blank cells and unmapped columns', async () => {
    await fixture.admin.patch(getEmployeePath(), { position: 'Illustrator', status: 'probation' });

    await importRoster(['Name,Position,Type', 'Ben Member,,Intern']);

    expect(await getEmployee()).toMatchObject({
      position: 'Illustrator',
      status: 'probation',
      employmentType: 'intern',
    });
  });

  it('changes neither the role nor the name', async () => {
    await importRoster([
      'Name,Email,Role,Position',
      `Benjamin,${fixture.member.email},admin,Admin`,
    ]);

    expect(await getEmployee()).toMatchObject({ role: 'member', displayName: 'Ben Member' });
  });

  it('does not remove a member whose status is "Left"', async () => {
    await importRoster(['Email,Status', `${fixture.member.email},Left`]);

    expect((await getEmployee()).status).toBe('active');
  });

  it('skips a former member', async () => {
    await fixture.admin.patch(getEmployeePath(), { status: 'left' });

    const preview = await previewFile(fixture, 'roster', [
      'Email,Status',
      `${fixture.member.email},Active`,
    ]);

    expect(preview.items).toMatchObject([
      { outcome: 'skipped', reason: { code: 'former_member' } },
    ]);
  });
});

describe('people who have not joined', () => {
  it('invites them with a normalized phone number', async () => {
    await importRoster(['Name,Phone', 'Zoë Li,(415) 555-0142']);

    expect(await listRecords(fixture, 'invitations')).toMatchObject([
      { name: 'Zoë Li', phone: '+14155550142' },
    ]);
  });

  it('edits an invitation on a later import', async () => {
    await importRoster(['Name,Email,Position', 'Zoe,zoe@example.org,Illustrator']);

    await importRoster(['Name,Email', 'Zoë Li,zoe@example.org']);

    expect(await listRecords(fixture, 'invitations')).toMatchObject([
      { name: 'Zoë Li', position: 'Illustrator' },
    ]);
  });

  it.each([
    ['Ann,,', { code: 'identifier_required' }],
    [',ann@example.org,', { code: 'required', field: 'name' }],
    ['Ann,ann@,', { code: 'email_invalid' }],
    ['Ann,,1.38E+10', { code: 'phone_invalid' }],
    ['Ann,ZOE@example.org,', { code: 'duplicate', otherRowNumber: 2 }],
  ])('reports the row %s', async (line, reason) => {
    const preview = await previewFile(fixture, 'roster', [
      'Name,Email,Phone',
      'Zoë,zoe@example.org,',
      line,
    ]);

    expect(preview.items[1]).toMatchObject({ outcome: 'invalid', reason });
  });
});

describe('departments', () => {
  it('creates the missing levels of a path', async () => {
    const design = await postRecord(fixture, 'departments', { name: 'Design' });

    await importRoster(['Name,Department', 'Ben Member,design / UI/UX']);

    expect(await listRecords(fixture, 'departments')).toMatchObject([
      { id: design.id },
      { name: 'UI/UX', parentId: design.id },
    ]);
  });

  it('finds a sub-department by its name alone', async () => {
    const design = await postRecord(fixture, 'departments', { name: 'Design' });
    const brand = await postRecord(fixture, 'departments', { name: 'Brand', parentId: design.id });

    await importRoster(['Name,Department', 'Ben Member,Brand']);

    expect((await getEmployee()).departmentId).toBe(brand.id);
  });

  it('reports a name that several departments have', async () => {
    await importRoster(['Name,Department', 'Ada Admin,East / Sales', 'Cleo Member,West / Sales']);

    const preview = await previewFile(fixture, 'roster', ['Name,Department', 'Ben Member,Sales']);

    expect(preview.items[0].reason.code).toBe('department_ambiguous');
  });
});

describe('ambiguous dates', () => {
  const lines = ['Name,Hire date', 'Ben Member,01/02/2024'];

  it('asks for the order', async () => {
    const preview = await previewFile(fixture, 'roster', lines);

    expect(preview.question).toMatchObject({
      cell: { rowNumber: 2, text: '01/02/2024' },
      options: [
        { answer: { dateOrder: 'dayFirst' }, value: '2024-02-01' },
        { answer: { dateOrder: 'monthFirst' }, value: '2024-01-02' },
      ],
    });
  });

  it('refuses an import without the answer', async () => {
    const response = await (await uploadSpreadsheet(fixture, 'roster', lines)).postImport();

    expect(response.body).toMatchObject({ status: 400, code: 'import_ambiguous' });
  });

  it('uses the answer', async () => {
    await importRoster(lines, { dateOrder: 'monthFirst' });

    expect((await getEmployee()).hireDate).toBe('2024-01-02');
  });

  it('takes the order from another row that has only one reading', async () => {
    await importRoster([...lines, 'Cleo Member,12/25/2024']);

    expect((await getEmployee()).hireDate).toBe('2024-01-02');
  });
});

describe('pipeline', () => {
  const lines = [
    'Name,Email,Department',
    'Zoë,zoe@example.org,Design',
    'Ben Member,,Sales',
    'Cleo Member,,',
    'Ann,ann@,Legal',
  ];

  it('previews the outcome of each row', async () => {
    const preview = await previewFile(fixture, 'roster', lines);

    expect(preview).toMatchObject({
      items: [
        { outcome: 'added' },
        { outcome: 'updated' },
        { outcome: 'skipped' },
        { outcome: 'invalid' },
      ],
      newDepartmentCount: 2,
    });
  });

  it('stores nothing for a preview', async () => {
    await previewFile(fixture, 'roster', lines);

    expect(await listRecords(fixture, 'departments')).toEqual([]);
  });

  it('pages the preview', async () => {
    const upload = await uploadSpreadsheet(fixture, 'roster', lines);
    const { body: firstPage } = await upload.getPreview({ limit: 3 });

    const { body } = await upload.getPreview({ limit: 3, cursor: firstPage.nextCursor });

    expect(body).toMatchObject({ items: [{ rowNumber: 5 }], nextCursor: null });
  });

  it('changes nothing on a second import', async () => {
    await importRoster(lines);

    expect(await importRoster(lines)).toEqual({ added: 0, updated: 0, skipped: 3, invalid: 1 });
  });

  it('changes nothing on a second import when an invalid row shares an address', async () => {
    const sharedLines = [
      'Name,Email,Position',
      ',zoe@example.org,Lead',
      'Zoë,zoe@example.org,Intern',
    ];
    await importRoster(sharedLines);

    expect(await importRoster(sharedLines)).toMatchObject({ added: 0, updated: 0 });
  });

  it('applies one of two concurrent imports', async () => {
    const results = await Promise.all([importRoster(lines), importRoster(lines)]);

    expect(results.map(({ added }) => added).sort()).toEqual([0, 1]);
  });

  it('accepts the digest of a current preview', async () => {
    const upload = await uploadSpreadsheet(fixture, 'roster', lines);
    const { body: preview } = await upload.getPreview();

    await upload.postImport({ expectedDigest: preview.digest }).expect(200);
  });

  it('returns 409 when the records changed after the preview', async () => {
    const upload = await uploadSpreadsheet(fixture, 'roster', ['Name,Position', 'Ben Member,Lead']);
    const { body: preview } = await upload.getPreview();
    await fixture.admin.patch(getEmployeePath(), { position: 'Director' });

    const response = await upload.postImport({ expectedDigest: preview.digest });

    expect(response.body).toMatchObject({ status: 409, code: 'import_preview_outdated' });
  });

  it('rolls back earlier batches when a later one fails', async () => {
    await sql`alter table invitations add check (name <> 'Constraint violation')`.execute(
      server.db,
    );
    const upload = await uploadSpreadsheet(fixture, 'roster', [
      ...generateLines(250),
      'Constraint violation,last@example.org',
    ]);

    await upload.postImport().expect(400, /violates check constraint/);

    expect(await listRecords(fixture, 'invitations')).toEqual([]);
  });

  it('reports progress after each batch', async () => {
    const socket = await connectSocket(fixture.admin);

    await importRoster(generateLines(300));

    expect(await socket.listEvents('import:progress')).toMatchObject([
      { savedCount: 250, totalCount: 300 },
      { savedCount: 300, totalCount: 300 },
    ]);
  });

  it('writes one audit entry', async () => {
    await importRoster(lines);

    expect(await listAuditActions(server, fixture.org, 'membership')).toEqual(['roster_imported']);
  });
});

describe.each(['roster', 'salarySlips'])('access to kind %s', (kind) => {
  it.each(['getLayout', 'getPreview', 'postImport'])('%s refuses a member', async (method) => {
    const upload = await uploadSpreadsheet({ ...fixture, user: fixture.member }, kind, ['Name']);

    expect((await upload[method]()).body.code).toBe('role_required');
  });

  it('refuses a family org', async () => {
    const upload = await uploadSpreadsheet(
      await createOrgWithMembers(server, { type: 'family' }),
      kind,
      ['Name'],
    );

    expect((await upload.postImport()).body.code).toBe('feature_unavailable');
  });
});
