import { act, screen } from '@testing-library/react-native';
import { rejectWith } from '@/dev/testing/fakeApi';
import { buildPage, ORG_PATH } from '@/dev/testing/fixtures';
import { createTestApp, pressButton, SERVER_URL } from '@/dev/testing/testApp';

const LAYOUT_ROUTE = `GET ${ORG_PATH}/imports/layout`;
const PREVIEW_ROUTE = `GET ${ORG_PATH}/imports/preview`;
const IMPORT_ROUTE = `POST ${ORG_PATH}/imports`;
const FILE = { uri: 'file:///staff.csv', name: 'staff.csv', mime: 'text/csv', size: 100 };
const CELL = { rowNumber: 3, letter: 'D', header: 'Hired', text: '01/02/2024' };

const LAYOUT = {
  format: 'csv',
  sheetNames: [''],
  sheetIndex: 0,
  headerRowNumber: 1,
  leadingRows: [],
  rowCount: 2,
  columns: [
    { letter: 'A', header: 'Nickname', examples: ['Zo'], target: 'name' },
    { letter: 'B', header: 'Person', examples: ['Zoë Li'], target: 'ignored' },
  ],
  fields: ['name', 'email'],
  requiredFields: [['name']],
};

const PREVIEW = buildPage(
  [
    { rowNumber: 2, outcome: 'added', title: 'Zoë Li', changes: [] },
    {
      rowNumber: 3,
      outcome: 'invalid',
      title: 'Ann',
      changes: [],
      reason: { code: 'date_invalid', cell: { ...CELL, text: 'soon' } },
    },
  ],
  {
    question: null,
    counts: { added: 1, updated: 0, skipped: 0, invalid: 1 },
    newDepartmentCount: 0,
    digest: 'first',
  },
);

async function openRosterMenu() {
  const app = createTestApp();
  app.device.mediaPicker.pickDocuments.mockResolvedValue([FILE]);
  app.api.setResponse(`GET ${ORG_PATH}/employees`, buildPage([]));
  app.api.setResponse('POST /files', {});
  app.api.setResponse(LAYOUT_ROUTE, LAYOUT);
  app.api.setResponse(PREVIEW_ROUTE, PREVIEW);
  await app.launch(`${ORG_PATH}/employees`);
  await pressButton('Import and export');
  return app;
}

async function openColumns() {
  await pressButton(/Import a spreadsheet/);
  await pressButton('Choose a file');
}

async function openPreview() {
  await openColumns();
  await pressButton('Preview changes');
}

it('does not upload a file over 10 MB', async () => {
  const app = await openRosterMenu();
  app.device.mediaPicker.pickDocuments.mockResolvedValue([{ ...FILE, size: 10 * 1024 * 1024 + 1 }]);

  await openColumns();

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(app.api.listRequests('POST /files')).toEqual([]);
});

it('reads a file that is not UTF-8 in the encoding that the user chooses', async () => {
  const app = await openRosterMenu();
  app.api.setResponse(LAYOUT_ROUTE, ({ params }) =>
    params.encoding === 'gb18030' ? LAYOUT : rejectWith(400, 'import_encoding_invalid')(),
  );
  await openColumns();

  await pressButton('Choose encoding');
  await pressButton(/Simplified Chinese/, 'radio');

  expect(await screen.findByText('Nickname')).toBeOnTheScreen();
});

it('moves a field to the chosen column', async () => {
  const app = await openRosterMenu();
  await openColumns();

  await pressButton(/Person/);
  await pressButton('Name', 'radio');
  await pressButton('Preview changes');

  expect(app.api.listRequests(PREVIEW_ROUTE)[0].params.mapping).toEqual(['ignored', 'name']);
});

it('sends the answer about an ambiguous date', async () => {
  const app = await openRosterMenu();
  const options = [{ answer: { dateOrder: 'dayFirst' }, value: '2024-02-01' }];
  app.api.setResponse(PREVIEW_ROUTE, {
    ...PREVIEW,
    question: { field: 'hireDate', cell: CELL, options },
  });
  await openPreview();

  await pressButton(/February 1, 2024/);

  expect(app.api.listRequests(PREVIEW_ROUTE).at(-1).params.dateOrder).toBe('dayFirst');
});

it('shows an error with its row, column and cause', async () => {
  await openRosterMenu();

  await openPreview();

  expect(await screen.findByText('Row 3, column D (Hired)')).toBeOnTheScreen();
  expect(screen.getByText(/“soon” isn’t a date/)).toBeOnTheScreen();
});

it('shows the progress that the server reports', async () => {
  const app = await openRosterMenu();
  app.api.setResponse(IMPORT_ROUTE, () => new Promise(() => {}));
  await openPreview();
  await pressButton('Import 1 row');
  const { fileId } = app.api.listRequests(IMPORT_ROUTE)[0].body;

  await act(async () =>
    app.realtime.emitEvent('import:progress', { fileId, savedCount: 1, totalCount: 4 }),
  );

  expect(screen.getByText('25%')).toBeOnTheScreen();
});

it('imports with the digest of the reloaded preview after a conflict', async () => {
  const app = await openRosterMenu();
  app.api.setResponse(IMPORT_ROUTE, rejectWith(409, 'import_preview_outdated'));
  await openPreview();
  app.api.setResponse(PREVIEW_ROUTE, {
    ...PREVIEW,
    counts: { ...PREVIEW.counts, updated: 1 },
    digest: 'second',
  });

  await pressButton('Import 1 row');
  await pressButton('Import 2 rows');

  expect(app.api.listRequests(IMPORT_ROUTE).map(({ body }) => body.expectedDigest)).toEqual([
    'first',
    'second',
  ]);
});

it('needs a connection for an import', async () => {
  const app = await openRosterMenu();
  await openPreview();

  await app.setOnline(false);

  expect(await screen.findByRole('button', { name: 'Import 1 row' })).toBeDisabled();
});

it('shares an export in the app’s language', async () => {
  const app = await openRosterMenu();

  await pressButton(/Export to Excel/);

  expect(app.device.fileStore.shareRemoteFile).toHaveBeenCalledWith(
    `${SERVER_URL}${ORG_PATH}/exports/roster?language=en`,
    { Authorization: 'Bearer token' },
    expect.objectContaining({ name: expect.stringMatching(/^Roster .+\.xlsx$/) }),
  );
});
