import { generateId } from '@/src/utils/ids';
import type { Attachment } from '../api/generated';
import type { FileStore, PickedFile } from '../device/types';

/**
 * Picked files that await upload. Each gets its final `url` at once, because the app chooses the
 * upload's id, so a record can reference a file that the server has not seen yet.
 */
export interface StagedFiles {
  stageFile(file: PickedFile): Promise<Attachment>;
  /** Undefined once the file has been uploaded. */
  findLocalUri(url: string): string | undefined;
  /** The staged files whose `url` occurs in `text`. */
  findReferences(text: string): Attachment[];
  removeFile(attachment: Attachment): Promise<void>;
  /** Adopts the files of stored outbox entries and deletes the rest, which abandoned forms left. */
  restoreFiles(attachments: Attachment[]): Promise<void>;
}

export function createStagedFiles(scope: string, fileStore: FileStore): StagedFiles {
  const directoryPath = `${scope}/uploads`;
  const filesByUrl = new Map<string, { attachment: Attachment; uri: string }>();

  return {
    async stageFile({ uri: sourceUri, dimensions, ...properties }) {
      const id = generateId();
      const attachment: Attachment = {
        ...properties,
        id,
        url: `/files/${id}`,
        width: dimensions?.width ?? null,
        height: dimensions?.height ?? null,
        isPhoto: dimensions !== undefined,
      };
      // The system may purge the picker's cache before a queued upload is sent.
      const uri = await fileStore.importFile(sourceUri, `${directoryPath}/${id}`);
      filesByUrl.set(attachment.url, { attachment, uri });
      return attachment;
    },

    findLocalUri: (url) => filesByUrl.get(url)?.uri,

    findReferences: (text) =>
      [...filesByUrl.values()]
        .map((file) => file.attachment)
        .filter(({ url }) => text.includes(url)),

    async removeFile({ id, url }) {
      filesByUrl.delete(url);
      await fileStore.deleteFile(`${directoryPath}/${id}`);
    },

    async restoreFiles(attachments) {
      for (const { name, uri } of await fileStore.listFiles(directoryPath)) {
        const attachment = attachments.find(({ id }) => id === name);
        if (attachment) filesByUrl.set(attachment.url, { attachment, uri });
        else await fileStore.deleteFile(`${directoryPath}/${name}`);
      }
    },
  };
}
