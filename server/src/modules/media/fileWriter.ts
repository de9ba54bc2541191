import type { FileHandle } from 'node:fs/promises';
import { Writable } from 'node:stream';

const closedPort = new MessageChannel().port1;
closedPort.close();

/** Transferring a buffer to a closed port frees it at once. */
function freeChunk({ buffer, byteLength }: Buffer<ArrayBuffer>): void {
  // A chunk that covers only part of its buffer shares it with data that may still be needed.
  if (byteLength === buffer.byteLength) closedPort.postMessage(null, [buffer]);
}

/**
 * Appends each chunk to `file` and then frees it, so the source must not read a chunk again. Left
 * to the garbage collector, about 32 MB of written chunks would accumulate.
 */
export function createFileWriter(file: FileHandle): Writable {
  return new Writable({
    write(chunk: Buffer<ArrayBuffer>, _encoding, callback) {
      file
        .appendFile(chunk)
        .then(() => freeChunk(chunk))
        .then(() => callback(), callback);
    },
  });
}
