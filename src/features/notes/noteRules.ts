import { MAX_NAME_LENGTH } from '@/src/constants/limits';
import type { Note } from '@/src/services/api/generated';
import { containsSearchText } from '@/src/utils/text';
import type { PendingRecord } from '../outbox/pendingChanges';

export const MAX_NOTE_LENGTH = 100_000;

export type NoteText = Pick<Note, 'title' | 'body'>;
export type NoteContent = Pick<Note, 'title' | 'body' | 'tags'>;

/** A note with an unsent save also carries that save's `editSessionId`. */
export type LocalNote = PendingRecord<Note> & { editSessionId?: string };

/** What the editor holds. `version` is the one from which its editing session started. */
export type NoteDraft = NoteContent & Pick<Note, 'id' | 'version'> & { editSessionId: string };

export interface NoteFilter {
  searchText: string;
  tag: string | undefined;
}

export function formatNoteText({ title, body }: NoteText): string {
  return `${title.trim()}\n\n${body}`.trim();
}

export function isWithinLimits({ title, body }: NoteText): boolean {
  return title.length <= MAX_NAME_LENGTH && body.length <= MAX_NOTE_LENGTH;
}

export function matchesFilter(note: Note, { searchText, tag }: NoteFilter): boolean {
  if (tag !== undefined && !note.tags.includes(tag)) return false;
  return searchText === '' || containsSearchText(`${note.title} ${note.body}`, searchText);
}
