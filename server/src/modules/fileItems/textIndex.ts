import { z } from 'zod';
import type { ServerContext } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { idSchema } from '../../http/schemas.js';
import { defineQueuedJob } from '../../jobs/job.js';
import { publishResourceChange } from '../../realtime/resourceChanges.js';
import { collapseWhitespace } from '../../search/excerpts.js';
import { getMediaPaths } from '../media/storage.js';
import { extractText, isDocumentError } from './extraction.js';
import { detectFormat, type DocumentFormat } from './formats.js';
import { listShortTerms, splitIntoChunks } from './textChunks.js';

interface IndexedFile {
  id: string;
  orgId: string;
  updatedBy: string;
  storageKey: string;
  format: DocumentFormat | null;
}

export async function replaceTextIndex(
  { db }: Pick<ServerContext, 'db'>,
  { id: fileItemId, orgId }: Pick<IndexedFile, 'id' | 'orgId'>,
  text: string,
): Promise<void> {
  await db.deleteFrom('fileTextChunks').where('fileItemId', '=', fileItemId).execute();
  await db.deleteFrom('fileShortTerms').where('fileItemId', '=', fileItemId).execute();

  const chunks = splitIntoChunks(collapseWhitespace(text));
  if (chunks.length === 0) return;

  const rows = await db
    .insertInto('fileTextChunks')
    .values(chunks.map((chunk, chunkIndex) => ({ orgId, fileItemId, chunkIndex, text: chunk })))
    .returning('searchText')
    .execute();
  const terms = listShortTerms(rows.map((row) => row.searchText));
  await db.insertInto('fileShortTerms').values({ orgId, fileItemId, terms }).execute();
}

async function findFile({ db }: ServerContext, id: string): Promise<IndexedFile | undefined> {
  const row = await db
    .selectFrom('fileItems')
    .innerJoin('media', 'media.id', 'fileItems.mediaId')
    .select(['fileItems.orgId', 'fileItems.name', 'updatedBy', 'mime', 'storageKey'])
    .where('fileItems.id', '=', id)
    .executeTakeFirst();
  return row && { ...row, id, format: detectFormat(row) };
}

/** A damaged, encrypted or excessive document has no text. Retrying would not change that. */
async function readFileText({ config, logger }: ServerContext, file: IndexedFile): Promise<string> {
  if (!file.format) return '';
  try {
    return await extractText(getMediaPaths(config, file.storageKey).contentPath, file.format);
  } catch (error) {
    if (!isDocumentError(error)) throw error;
    logger.warn({ error, fileItemId: file.id }, 'Text extraction failed');
    return '';
  }
}

export const indexFileTextJob = defineQueuedJob({
  name: 'index_file_text',
  payloadSchema: z.object({ fileItemId: idSchema }),
  priority: 10,
  async handler(serverContext, { fileItemId: id }) {
    const file = await findFile(serverContext, id);
    if (!file) return;

    const text = await readFileText(serverContext, file);
    await runInTransaction(serverContext, async (context) => {
      const itemQuery = context.db.selectFrom('fileItems').select('id').where('id', '=', id);
      await itemQuery.forNoKeyUpdate().execute();
      // A change during the extraction has enqueued its own job.
      const currentFile = await findFile(context, id);
      if (currentFile?.storageKey !== file.storageKey || currentFile.format !== file.format) return;

      await replaceTextIndex(context, file, text);
      const change = { orgId: file.orgId, resource: 'fileItems', id };
      publishResourceChange(context, [file.updatedBy], change);
    });
  },
});
