import { shareAsync } from 'expo-sharing';
import { nativeFileStore } from './fileStore';

const FILE_URL = 'https://example.com/files/1';
const PDF = { name: 'a.pdf', mime: 'application/pdf' };
/** The metadata of each existing file, by URI. */
const mockFiles = new Map();
const mockDownload = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      Object.assign(this, mockFiles.get(this.uri));
    }
  }
  class File extends Entry {
    static createDownloadTask = (...args) => ({ downloadAsync: () => mockDownload(...args) });
    parentDirectory = { create: jest.fn() };
    copy = jest.fn();
    delete = () => mockFiles.delete(this.uri);
    move = ({ uri }) => mockFiles.set(uri, mockFiles.get(this.uri)).delete(this.uri);
  }
  class Directory extends Entry {
    create = jest.fn();
    list = () => [...mockFiles.keys()].map((uri) => new File(uri));
  }
  return { Paths: { cache: 'file:///cache', document: 'file:///documents' }, File, Directory };
});

beforeEach(() => {
  mockFiles.clear();
  mockDownload.mockReset().mockImplementation(async (_url, { uri }) => {
    mockFiles.set(uri, { exists: true, size: 50 * 1024 * 1024, lastModified: mockFiles.size });
  });
});

it('copies a picked file into the document directory', async () => {
  expect(await nativeFileStore.importFile('file:///cache/a', 'scope/uploads/1')).toBe(
    'file:///documents/scope/uploads/1',
  );
});

it('downloads a shared file with the given headers', async () => {
  await nativeFileStore.shareRemoteFile(FILE_URL, { Authorization: 'Bearer token' }, PDF);

  expect(mockDownload.mock.lastCall[2]).toMatchObject({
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
  await nativeFileStore.shareRemoteFile(FILE_URL, {}, { ...PDF, name: '../../考勤.pdf' });

  expect(shareAsync.mock.lastCall[0]).toMatch(
    /^file:\/\/\/cache\/SharedFiles\/[\w-]+\/[^/]*考勤\.pdf$/,
  );
});

describe('the download cache', () => {
  it('shares a cached file without a second download', async () => {
    await nativeFileStore.cacheRemoteFile(FILE_URL, {});

    await nativeFileStore.shareRemoteFile(FILE_URL, {}, PDF);

    expect(mockDownload).toHaveBeenCalledTimes(1);
  });

  it('ignores the partial file of a failed download', async () => {
    mockDownload.mockImplementation(async (_url, { uri }) => {
      mockFiles.set(uri, { exists: true });
      throw new Error('Connection reset');
    });

    await expect(nativeFileStore.cacheRemoteFile(FILE_URL, {})).rejects.toThrow();

    expect(await nativeFileStore.isRemoteFileCached(FILE_URL)).toBeFalsy();
  });

  it('evicts the oldest of five 50 MB files', async () => {
    const urls = [1, 2, 3, 4, 5].map((id) => `https://example.com/files/${id}`);

    for (const url of urls) await nativeFileStore.cacheRemoteFile(url, {});

    const results = await Promise.all(urls.map(nativeFileStore.isRemoteFileCached));
    expect(results.map(Boolean)).toEqual([false, true, true, true, true]);
  });
});
