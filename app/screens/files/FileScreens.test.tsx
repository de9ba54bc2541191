import { fireEvent, screen } from '@testing-library/react-native';
import { rejectWith } from '@/dev/testing/fakeApi';
import { buildPage, ORG, ORG_PATH, PEER, PHOTO } from '@/dev/testing/fixtures';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressButton,
  SERVER_URL,
} from '@/dev/testing/testApp';

const LIST_PATH = `${ORG_PATH}/file-items`;
const FILE_PATH = `${LIST_PATH}/file-1`;
const FILE = {
  id: 'file-1',
  orgId: ORG.id,
  parentId: null,
  name: 'Plan.md',
  isFolder: false,
  version: 1,
  attachment: { id: 'media-1', url: '/files/media-1', mime: 'text/markdown', size: 6, width: null },
  content: { status: 'editable', text: '# Plan' },
  replacedVersion: null,
  lastEditor: PEER,
  updatedBy: PEER.id,
  updatedAt: '2027-01-07T10:00:00.000Z',
};

async function openFile(fields = {}) {
  const app = createTestApp();
  app.api.setResponse(`GET ${FILE_PATH}`, { ...FILE, ...fields });
  await app.launch(FILE_PATH);
  return app;
}

async function saveText(text) {
  await pressButton('Edit');
  await fillField('Content', text);
  await pressButton('Save');
}

async function uploadFiles(names, respondToUpload) {
  const app = createTestApp();
  app.api.setResponse(`GET ${LIST_PATH}`, buildPage([], { path: [] }));
  app.api.setResponse(`POST ${LIST_PATH}`, FILE);
  app.api.setResponse('POST /files', respondToUpload);
  app.device.mediaPicker.pickDocuments.mockResolvedValue(
    names.map((name) => ({ uri: `file:///${name}`, name, mime: 'text/plain', size: 10 })),
  );
  await app.launch();
  await pressButton('Me', 'tab');
  await pressButton('Files');
  await pressButton('Add files');
  await pressButton('Choose a file');
  await advanceTime(1000);
  return app;
}

it('closes the screens of deeper folders when the breadcrumb is pressed', async () => {
  const app = createTestApp();
  const folder = { ...FILE, name: 'Plans', isFolder: true, attachment: null, childCount: 1 };
  app.api.setResponse(`GET ${LIST_PATH}`, buildPage([folder]));
  await app.launch();
  await pressButton('Me', 'tab');
  for (const name of ['Files', /^Plans/, /^Plans/]) await pressButton(name);

  await pressButton(/All files/, 'link');
  await pressButton('Back');

  expect(screen.queryByLabelText('Search names and text')).toBeNull();
});

describe('uploads', () => {
  function stallUpload({ onUploadProgress }) {
    onUploadProgress({ progress: 0.64 });
    return new Promise(() => {});
  }

  it('shows the progress of one file while the next waits', async () => {
    await uploadFiles(['a.txt', 'b.txt'], stallUpload);

    expect(screen.getByText('64%')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  });

  it('aborts the request when the upload is cancelled', async () => {
    const app = await uploadFiles(['a.txt'], stallUpload);

    await pressButton('Cancel upload');

    expect(app.api.listRequests('POST /files')[0].signal.aborted).toBe(true);
  });

  it('adds the file when a failed upload is retried', async () => {
    const app = await uploadFiles(['a.txt'], rejectWith(400, 'invalid_request'));
    app.api.setResponse('POST /files', {});

    await pressButton('Retry');

    expect(app.api.listRequests(`POST ${LIST_PATH}`)).toHaveLength(1);
  });
});

describe('text', () => {
  it('previews an offline edit after a restart', async () => {
    const app = await openFile();
    await app.setOnline(false);
    await saveText('# Revised');

    await app.launch(FILE_PATH);

    expect(screen.getByLabelText('Plan.md').props.source.html).toContain('<h1>Revised</h1>');
  });

  it('previews an uploaded image offline once it has been shown', async () => {
    const app = createTestApp();
    const imageUrl = '/files/00000000-0000-4000-8000-0000000000b1';
    const content = { status: 'editable', text: `![](${imageUrl})` };
    app.api.setResponse(`GET ${FILE_PATH}`, { ...FILE, content });
    app.api.setResponse(`GET ${ORG_PATH}${imageUrl}/inline-image`, { dataUri: 'data:image/webp' });
    await app.launch(FILE_PATH);
    await app.setOnline(false);

    await app.launch(FILE_PATH);

    expect(screen.getByLabelText('Plan.md').props.source.html).toContain('src="data:image/webp"');
  });

  it('previews a photo that was inserted offline', async () => {
    const app = await openFile();
    app.device.mediaPicker.pickPhotos.mockResolvedValue([PHOTO]);
    await app.setOnline(false);

    for (const label of ['Edit', 'Insert image', 'Choose photos', 'Save']) await pressButton(label);

    expect(screen.getByLabelText('Plan.md').props.source.html).toContain(
      '<img src="data:image/jpeg;',
    );
  });

  it('warns when a queued save replaces the version of someone else', async () => {
    const app = await openFile();
    const replacedVersion = { version: 2, author: PEER };
    app.api.setResponse(`PUT ${FILE_PATH}/content`, { ...FILE, replacedVersion });
    await app.setOnline(false);
    await saveText('# Revised');

    await app.setOnline(true);

    expect(await screen.findByText(/replaced changes by Leo Martin/)).toBeOnTheScreen();
  });

  it('says why a file that is not UTF-8 cannot be edited', async () => {
    await openFile({ content: { status: 'not_utf8', text: '' } });

    expect(screen.getByText(/isn’t UTF-8 text/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});

describe('PDF', () => {
  it('passes the token in a message, not in the URL', async () => {
    await openFile({ name: 'Brief.pdf', content: null });

    expect(screen.getByLabelText('Brief.pdf').props).toMatchObject({
      source: { uri: `${SERVER_URL}/pdf-viewer/page/index.html` },
      initialMessage: '{"url":"/files/media-1","headers":{"Authorization":"Bearer token"}}',
    });
  });

  it('opens a previewed file in another app after a restart offline', async () => {
    const app = await openFile({ name: 'Brief.pdf', content: null });
    const message = '{"status":"ready","pageNumber":1,"pageCount":1}';
    fireEvent(screen.getByLabelText('Brief.pdf'), 'message', message);
    await app.setOnline(false);
    await app.launch(FILE_PATH);
    await screen.findByText(/This PDF is saved on your phone/);

    await pressButton('Open in another app');

    expect(app.device.fileStore.shareRemoteFile).toHaveBeenCalled();
  });

  it('says that an encrypted file needs a password', async () => {
    await openFile({ name: 'Brief.pdf', content: null });

    fireEvent(screen.getByLabelText('Brief.pdf'), 'message', '{"status":"encrypted"}');

    expect(screen.getByText(/needs a password/)).toBeOnTheScreen();
  });
});
