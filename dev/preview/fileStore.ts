import type { FileStore } from '@/src/services/device/types';

// Cache Storage outlasts a reload, as the document directory outlasts a restart.
function openCache(): Promise<Cache> {
  return caches.open('documents');
}

async function listPaths(directoryPath: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  const paths = requests.map((request) => new URL(request.url).pathname.slice(1));
  return paths.filter((path) => path.startsWith(`${directoryPath}/`));
}

async function readBlob(path: string): Promise<Blob | undefined> {
  return (await (await openCache()).match(`/${path}`))?.blob();
}

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return response.blob();
}

async function writeFile(path: string, content: Blob | string): Promise<void> {
  await (await openCache()).put(`/${path}`, new Response(content));
}

async function deleteFile(path: string): Promise<void> {
  await (await openCache()).delete(`/${path}`);
}

function getDownloadPath(url: string): string {
  return `downloads${new URL(url).pathname}`;
}

export const browserFileStore: FileStore = {
  async importFile(sourceUri, path) {
    await writeFile(path, await fetchBlob(sourceUri));
    return sourceUri;
  },
  async listFiles(directoryPath) {
    const paths = await listPaths(directoryPath);
    return Promise.all(
      paths.map(async (path) => ({
        name: path.slice(directoryPath.length + 1),
        uri: URL.createObjectURL((await readBlob(path)) ?? new Blob()),
      })),
    );
  },
  readText: async (path) => (await readBlob(path))?.text() ?? null,
  async readBase64(uri) {
    const bytes = new Uint8Array(await (await fetchBlob(uri)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  writeText: writeFile,
  deleteFile,
  async deleteDirectory(directoryPath) {
    await Promise.all((await listPaths(directoryPath)).map(deleteFile));
  },
  appendFilePart: async (form, { uri }) => form.append('file', await fetchBlob(uri)),
  cacheRemoteFile: async (url, headers) =>
    writeFile(getDownloadPath(url), await fetchBlob(url, headers)),
  isRemoteFileCached: async (url) => (await readBlob(getDownloadPath(url))) !== undefined,
  async shareRemoteFile(url, headers, { name }) {
    const blob = (await readBlob(getDownloadPath(url))) ?? (await fetchBlob(url, headers));
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  getCacheBytes: async () => 0,
  clearCaches: () => browserFileStore.deleteDirectory('downloads'),
};
