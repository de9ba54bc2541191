import { expect, it } from 'vitest';
import { createClient } from '../support/clients.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function requestAsset(assetPath) {
  return createClient(server).get(`/pdf-viewer/${assetPath}`);
}

it.each([
  ['page/index.html', 'text/html'],
  ['build/pdf.worker.min.mjs', 'text/javascript'],
  ['cmaps/UniGB-UCS2-H.bcmap', 'application/octet-stream'],
  ['standard_fonts/LiberationSans-Regular.ttf', 'font/ttf'],
  ['wasm/openjpeg.wasm', 'application/wasm'],
])('serves %s as %s', async (assetPath, expectedType) => {
  expect((await requestAsset(assetPath).expect(200)).type).toBe(expectedType);
});

it.each(['page/absent.js', 'web/images', 'types/pdf.d.ts', 'page/..%2F..%2Fpackage.json'])(
  'returns 404 for %s',
  (assetPath) => requestAsset(assetPath).expect(404),
);

it('restricts the page to its own origin', async () => {
  const { headers } = await requestAsset('page/index.html');

  expect(headers['content-security-policy']).toMatch(/^default-src 'self';/);
});
