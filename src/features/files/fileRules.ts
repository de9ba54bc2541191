import { MAX_EDITABLE_TEXT_BYTES } from '@/src/constants/limits';
import type { FileItem, FileItemDetail, ListFileItemsApiArg } from '@/src/services/api/generated';
import { normalizeSearchText } from '@/src/utils/text';
import type { PendingRecord } from '../outbox/pendingChanges';
import { getPreviewFormat, type TextFormat } from '../preview/previewFormat';

export const TRASH_RETENTION_DAYS = 30;
export const TEXT_EXTENSIONS: Record<TextFormat, string> = { markdown: '.md', text: '.txt' };
/** Android cannot read back an outbox row of 2 MB. */
const MAX_TEXT_JSON_BYTES = 1_900_000;

export type SortKey = NonNullable<ListFileItemsApiArg['sortBy']>;

/** Consecutive saves of one session do not conflict with each other. */
export interface EditSession {
  editSessionId: string;
  baseVersion: number;
}

/** `editSession` is set while the file has text that the server's copy lacks. */
export type LocalFileItem = PendingRecord<FileItem> & { editSession?: EditSession | null };
export type LocalFileDetail = LocalFileItem & FileItemDetail;

/** Follows the server's `build_sort_name`. */
function buildSortName({ name }: FileItem): string {
  return normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(10, '0'));
}

function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

const COMPARATORS: Record<SortKey, (first: FileItem, second: FileItem) => number> = {
  name: (first, second) => compareCodeUnits(buildSortName(first), buildSortName(second)),
  updatedAt: (first, second) => compareCodeUnits(second.updatedAt, first.updatedAt),
  size: (first, second) => second.size - first.size,
};

export function sortFileItems(items: LocalFileItem[], sortBy: SortKey): LocalFileItem[] {
  return [...items].sort(
    (first, second) =>
      Number(second.isFolder) - Number(first.isFolder) || COMPARATORS[sortBy](first, second),
  );
}

export function addMissingExtension(name: string, format: TextFormat): string {
  return getPreviewFormat({ name, mime: '' }) === format ? name : name + TEXT_EXTENSIONS[format];
}

export function isWithinTextLimit(text: string): boolean {
  const encoder = new TextEncoder();
  return (
    encoder.encode(text).length <= MAX_EDITABLE_TEXT_BYTES &&
    encoder.encode(JSON.stringify(text)).length <= MAX_TEXT_JSON_BYTES
  );
}
