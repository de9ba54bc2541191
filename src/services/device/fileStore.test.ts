import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeFileStore } from './fileStore';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache', document: 'file:///documents' },
  File: class {
    static downloadFileAsync = jest.fn();
    parentDirectory = { create: jest.fn() };
    copy = jest.fn();
    constructor(...segments) {
      this.uri = segments.join('/');
    }
  },
}));

it('copies a picked file into the document directory', async () => {
  expect(await nativeFileStore.importFile('file:///cache/a', 'scope/uploads/1')).toBe(
    'file:///documents/scope/uploads/1',
  );
});

it('downloads a shared file with the given headers', async () => {
  await nativeFileStore.shareRemoteFile(
    'https://example.com/files/1',
    { Authorization: 'Bearer token' },
    { name: 'a.pdf', mime: 'application/pdf' },
  );

  expect(File.downloadFileAsync.mock.lastCall[2]).toEqual({
    headers: { Authorization: 'Bearer token' },
  });
});

it.each([
  ['Plan [final].pdf', 'Plan _final_.pdf'],
  [`${'表'.repeat(190)}.pdf`, `${'表'.repeat(58)}.pdf`],
])('shares a file under a name that the file system accepts (%#)', async (name, expectedName) => {
  await nativeFileStore.shareRemoteFile('https://example.com/files/1', {}, { name });

  expect(shareAsync.mock.lastCall[0].split('/').at(-1)).toBe(expectedName);
});

it('keeps a file whose name has path segments inside its own directory', async () => {
  await nativeFileStore.shareRemoteFile(
    'https://example.com/files/1',
    {},
    { name: '../../考勤.pdf', mime: 'application/pdf' },
  );

  expect(shareAsync.mock.lastCall[0]).toMatch(
    /^file:\/\/\/cache\/SharedFiles\/[\w-]+\/[^/]*考勤\.pdf$/,
  );
});
