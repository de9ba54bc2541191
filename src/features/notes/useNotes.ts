import { MAX_PAGE_SIZE } from '@/src/constants/limits';
import { usePagedQuery, type ListQuery, type QueryState } from '@/src/hooks/usePagedQuery';
import { api, useGetNoteQuery, useListNoteTagsQuery } from '@/src/services/api/generated';
import { mergeTags } from '@/src/utils/tags';
import { usePendingList, usePendingRecord } from '../outbox/usePendingChanges';
import { matchesFilter, type LocalNote, type NoteFilter } from './noteRules';

function sortNewestFirst(notes: LocalNote[]): LocalNote[] {
  return notes.sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
}

function useAllNotes(): ListQuery<LocalNote> {
  return usePendingList('notes', usePagedQuery(api.endpoints.listNotes, {}), sortNewestFirst);
}

/** Filters the loaded notes until the server's result arrives, so it works offline too. */
export function useNoteList(filter: NoteFilter): ListQuery<LocalNote> {
  const { searchText, tag } = filter;
  const isFiltered = searchText !== '' || tag !== undefined;
  const allNotes = useAllNotes();
  const storedMatches = usePagedQuery(api.endpoints.listNotes, filter, { skip: !isFiltered });
  const matches = usePendingList('notes', storedMatches, sortNewestFirst);
  if (!isFiltered) return allNotes;

  if (storedMatches.data) {
    return {
      ...matches,
      data: matches.data?.filter((note) => !note.outboxEntry || matchesFilter(note, filter)),
    };
  }
  return {
    ...allNotes,
    data: allNotes.data?.filter((note) => matchesFilter(note, filter)),
    fetchNextPage: undefined,
  };
}

/** The user's tags in alphabetical order, including those of unsent notes. */
export function useNoteTags(): string[] {
  const storedTags = useListNoteTagsQuery({ limit: MAX_PAGE_SIZE }).data?.items ?? [];
  return mergeTags(storedTags, useAllNotes().data ?? []);
}

/** Uses the list's copy unless the note's own response is newer, so every listed note opens offline. */
export function useNote(noteId: string, { isNew }: { isNew: boolean }): QueryState<LocalNote> {
  const query = useGetNoteQuery({ noteId }, { skip: isNew });
  const listedNote = usePagedQuery(api.endpoints.listNotes, {}).data?.find(
    ({ id }) => id === noteId,
  );
  const data =
    listedNote && listedNote.version >= (query.data?.version ?? 0) ? listedNote : query.data;
  return usePendingRecord('notes', noteId, { ...query, data });
}
