import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { deflateSync } from 'node:zlib';
import { PDFDocument } from 'pdf-lib';
import { expect, it, onTestFinished } from 'vitest';
import { extractText, isDocumentError } from '../../src/modules/fileItems/extraction.js';

const MEGABYTE = 1024 * 1024;

async function writeTemporaryFile(content) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'teamhall-extraction-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'document');
  await writeFile(filePath, content);
  return filePath;
}

/** A small PDF whose only page decompresses to 200 MB of spaces. */
async function writeExpandingPdf() {
  const document = await PDFDocument.create();
  const content = deflateSync(Buffer.alloc(200 * MEGABYTE, ' '), { level: 1 });
  const stream = document.context.stream(content, { Filter: 'FlateDecode' });
  document.addPage().node.addContentStream(document.context.register(stream));
  return writeTemporaryFile(await document.save());
}

it('returns at most maxTextLength characters', async () => {
  const filePath = await writeTemporaryFile('abcdef');

  expect(await extractText(filePath, 'text', { maxTextLength: 4 })).toBe('abcd');
});

it('rejects a damaged PDF with an error that is not retried', async () => {
  const filePath = await writeTemporaryFile('%PDF-1.7 truncated');

  await expect(extractText(filePath, 'pdf')).rejects.toSatisfy(isDocumentError);
});

it('rejects past maxMemoryMegabytes', async () => {
  const filePath = await writeExpandingPdf();

  const extraction = extractText(filePath, 'pdf', { maxMemoryMegabytes: 150 });

  await expect(extraction).rejects.toThrow('exceeded maxMemoryMegabytes');
});

it('continues with the next document after one exceeds timeoutMs', async () => {
  const slowPath = await writeTemporaryFile('- *item*\n'.repeat(100_000));
  const nextPath = await writeTemporaryFile('text');

  const results = await Promise.allSettled([
    extractText(slowPath, 'markdown', { timeoutMs: 1 }),
    extractText(nextPath, 'text'),
  ]);

  expect(results).toMatchObject([
    { reason: { message: expect.stringContaining('exceeded timeoutMs 1') } },
    { value: 'text' },
  ]);
});
