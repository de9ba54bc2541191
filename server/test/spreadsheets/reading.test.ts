import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createOrgWithMembers } from '../support/orgs.js';
import { createWorkbook, previewFile, uploadSpreadsheet } from '../support/spreadsheets.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const MEGABYTE = 1024 * 1024;
const HEADER = 'Name,Phone,Email,Hire date';
const ROW = 'Zoë Li,,zoe@example.org,2024-03-15';
const CELLS = ['Zoë Li', null, 'zoe@example.org', new Date('2024-03-15')];
let fixture;

beforeAll(async () => {
  fixture = await createOrgWithMembers(server);
});

async function getLayoutResponse(content, name?) {
  return (await uploadSpreadsheet(fixture, 'roster', content, name)).getLayout();
}

async function editSheetXml(rows, editXml) {
  const parts = unzipSync(await createWorkbook(rows));
  return zipSync(
    { ...parts, [SHEET_PATH]: strToU8(editXml(strFromU8(parts[SHEET_PATH]))) },
    { level: 1 },
  );
}

describe('files as people save them', () => {
  it.each([
    ['commas', () => `${HEADER}\n${ROW}\n`],
    ['semicolons', () => `${HEADER}\n${ROW}`.replaceAll(',', ';')],
    ['tabs', () => `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['a byte-order mark', () => `\uFEFF"Name",Phone,Email,Hire date\n${ROW}`],
    ['CRLF', () => `${HEADER}\r\n${ROW}\r\n`],
    ['CR', () => `${HEADER}\r${ROW}\r`],
    ['a title', () => `Staff; March, 2024\n\n${HEADER}\n${ROW}`],
    ['empty rows', () => `${HEADER}\n\n,,,\n  \n${ROW}\n,,,`],
    ['200,000 trailing empty rows', () => `${HEADER}\n${ROW}${'\n,,,'.repeat(200_000)}`],
    ['header case and spaces', () => ` NAME , phone,E-Mail ,hire_date\n${ROW}`],
    [
      'Chinese headers',
      () => '姓 名,手机号,电子邮箱（必填）,入职日期\nZoë Li,无,zoe@example.org,2024年3月15日',
    ],
    ['decomposed accents', () => `${HEADER}\n${ROW}`.normalize('NFD')],
    ['invisible characters', () => `${HEADER}\n${ROW.replace(' Li', '\u00a0Li\0')}`],
    ['a date cell', () => createWorkbook([['Staff'], [], HEADER.split(','), CELLS])],
    [
      'a cover sheet',
      () =>
        writeXlsxFile([
          { sheet: 'Notes', data: [['Ask HR before editing']] },
          { sheet: 'Staff', data: [HEADER.split(','), ROW.split(',')] },
        ]).toBuffer(),
    ],
  ])('reads a file with %s', async (_description, createContent) => {
    const preview = await previewFile(fixture, 'roster', await createContent());

    expect(preview.items).toMatchObject([
      {
        outcome: 'added',
        title: 'Zoë Li',
        changes: [{ value: 'zoe@example.org' }, { value: '2024-03-15' }],
      },
    ]);
  });

  it('refuses a CSV file that is not UTF-8', async () => {
    const response = await getLayoutResponse(Buffer.from(`${HEADER}\n${ROW}`, 'latin1'));

    expect(response.body).toMatchObject({ status: 400, code: 'import_encoding_invalid' });
  });

  it.each([
    ['windows-1252', Buffer.from('Name\nZo\xeb O\x92Neil', 'latin1'), 'Zoë O’Neil'],
    ['gb18030', Buffer.from('d0d5c3fb0ad5c5c8fd', 'hex'), '张三'],
    ['utf-16le', Buffer.from('\uFEFFName\n张三', 'utf16le'), '张三'],
  ])('reads the chosen encoding %s', async (encoding, bytes, expectedName) => {
    const preview = await previewFile(fixture, 'customers', bytes, { encoding });

    expect(preview.items).toMatchObject([{ title: expectedName }]);
  });
});

describe('mapping', () => {
  it('proposes a field for each recognized header', async () => {
    const response = await getLayoutResponse(['Badge,Full name,Mobile', '7,Zoë Li,555']);

    expect(response.body.columns).toEqual([
      { letter: 'A', header: 'Badge', examples: ['7'], target: 'ignored' },
      { letter: 'B', header: 'Full name', examples: ['Zoë Li'], target: 'name' },
      { letter: 'C', header: 'Mobile', examples: ['555'], target: 'phone' },
    ]);
  });

  it('reads a file without a header by the given mapping', async () => {
    const preview = await previewFile(fixture, 'customers', ['Hana'], {
      headerRowNumber: 0,
      mapping: ['name'],
    });

    expect(preview.items).toMatchObject([{ rowNumber: 1, title: 'Hana' }]);
  });

  it.each([
    ['lacks a required field', ['company', 'ignored']],
    ['repeats a field', ['name', 'name']],
    ['has a field of another kind', ['name', 'gross']],
  ])('returns 400 for a mapping that %s', async (_description, mapping) => {
    const upload = await uploadSpreadsheet(fixture, 'customers', ['A,B', '1,2']);

    await upload.getPreview({ mapping }).expect(400);
  });
});

describe('row errors', () => {
  it('names the row, the column and the cause', async () => {
    const preview = await previewFile(fixture, 'roster', [
      'Staff',
      '',
      HEADER,
      '',
      ROW.replace('03-15', '02-30'),
    ]);

    expect(preview.items[0].reason).toEqual({
      code: 'date_invalid',
      field: 'hireDate',
      cell: { rowNumber: 5, letter: 'D', header: 'Hire date', text: '2024-02-30' },
    });
  });

  it('reports a row that an unquoted delimiter has shifted', async () => {
    const preview = await previewFile(fixture, 'customers', ['Name,Company', 'Novak, Hana,Harbor']);

    expect(preview.items[0].reason.code).toBe('extra_cells');
  });

  it.each([
    [ROW.replace('2024-03-15', '45366'), 'date_unformatted'],
    [ROW.replace('ë', '\uFFFD'), 'text_damaged'],
    ['---,---,---,---', 'not_data'],
    [HEADER, 'not_data'],
  ])('leaves out the row %s as %s', async (line, code) => {
    const preview = await previewFile(fixture, 'roster', [HEADER, line]);

    expect(preview.items[0].reason.code).toBe(code);
  });

  it('reports an error cell of a workbook', async () => {
    const workbook = await editSheetXml(
      [
        ['Name', 'Company'],
        ['Hana', 7],
      ],
      (xml) => xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><v>#REF!</v></c>'),
    );

    const preview = await previewFile(fixture, 'customers', workbook);

    expect(preview.items[0].reason.code).toBe('formula_error');
  });

  it('names the row of an unclosed quote', async () => {
    const response = await getLayoutResponse([HEADER, ROW, '"Ann,,,', ROW]);

    expect(response.body).toMatchObject({ code: 'import_quote_invalid', params: { rowNumber: 3 } });
  });
});

describe('refusals', () => {
  it.each([
    ['import_file_too_large', () => Buffer.alloc(10 * MEGABYTE + 1, 'a')],
    ['import_too_many_rows', () => `Name\n${'Ann\n'.repeat(20_001)}`],
    ['import_too_many_columns', () => 'a,'.repeat(201)],
    [
      'import_unpacked_too_large',
      () => editSheetXml([['Name']], (xml) => xml + ' '.repeat(50 * MEGABYTE)),
    ],
    [
      'import_too_many_cells',
      () => editSheetXml([['Name']], (xml) => xml.replace('r="A1"', 'r="Z1048576"')),
    ],
  ])('returns 413 %s', async (code, createContent) => {
    const response = await getLayoutResponse(await createContent());

    expect(response.body).toMatchObject({ status: 413, code });
  });

  it('returns 400 for a workbook that understates its unpacked size', async () => {
    const workbook = Buffer.from(
      await editSheetXml([['Name']], (xml) =>
        xml.replace('</sheetData>', `${' '.repeat(MEGABYTE)}</sheetData>`),
      ),
    );
    // A central directory record has the unpacked size 22 bytes before the entry's name.
    workbook.writeUInt32LE(5000, workbook.lastIndexOf(SHEET_PATH) - 22);

    const response = await getLayoutResponse(workbook);

    expect(response.body).toMatchObject({ status: 400, code: 'import_file_unreadable' });
  });

  it('accepts 20,000 rows', async () => {
    const response = await getLayoutResponse(`Staff\nName\n${'Ann\n'.repeat(20_000)}`);

    expect(response.body.rowCount).toBe(20_000);
  });

  it.each([
    ['empty.csv', '\n,,\n', 'import_file_empty'],
    ['old.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_file_unreadable'],
    ['damaged.xlsx', 'PK\x03\x04 damaged', 'import_file_unreadable'],
  ])('returns 400 for %s', async (name, content, code) => {
    const response = await getLayoutResponse(content, name);

    expect(response.body).toMatchObject({ status: 400, code });
  });

  it('returns 404 for another member’s upload', async () => {
    const { fileId } = await uploadSpreadsheet(fixture, 'customers', [HEADER, ROW]);

    await fixture.member
      .get(`${fixture.org.path}/imports/layout`)
      .query({ kind: 'customers', fileId })
      .expect(404);
  });
});
