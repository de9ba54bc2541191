import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import type { DocumentFormat } from './formats.js';

const PROCESS_PATH = path.join(import.meta.dirname, 'extractionProcess.js');
const MAX_BYTES_PER_CODE_UNIT = 3;

interface ExtractionLimits {
  timeoutMs: number;
  maxMemoryMegabytes: number;
  /** Later text is not returned. */
  maxTextLength: number;
}

export interface ExtractionTask extends ExtractionLimits {
  filePath: string;
  format: DocumentFormat;
}

const DEFAULT_LIMITS: ExtractionLimits = {
  timeoutMs: 30_000,
  maxMemoryMegabytes: 512,
  maxTextLength: 1024 * 1024,
};

let previousExtraction: Promise<unknown> = Promise.resolve();

// The worker thread gets its own process, because the memory that a terminated thread used for
// buffers stays with its process: each oversized document would grow the server by the limit.
async function runExtractionProcess(task: ExtractionTask): Promise<string> {
  const processArguments = [PROCESS_PATH, JSON.stringify(task)];
  const { stdout } = await promisify(execFile)(process.execPath, processArguments, {
    maxBuffer: (task.maxTextLength + 1) * MAX_BYTES_PER_CODE_UNIT,
  });
  return stdout;
}

/** False when the process could not start or was killed, which a later attempt may not repeat. */
export function isDocumentError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 1;
}

/**
 * Extracts a document's text without blocking requests. Documents are processed one at a time, so
 * the limits also bound the total. Rejects for an unreadable document or an exceeded limit.
 */
export function extractText(
  filePath: string,
  format: DocumentFormat,
  limitOverrides: Partial<ExtractionLimits> = {},
): Promise<string> {
  const task = { filePath, format, ...DEFAULT_LIMITS, ...limitOverrides };
  const extraction = previousExtraction.then(() => runExtractionProcess(task));
  previousExtraction = Promise.allSettled([extraction]);
  return extraction;
}
