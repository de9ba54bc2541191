import { useEffect, useRef, useState } from 'react';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { generateId } from '@/src/utils/ids';
import { useCurrentUser } from '../profile/profile';
import {
  formatNoteText,
  isWithinLimits,
  type LocalNote,
  type NoteContent,
  type NoteDraft,
} from './noteRules';
import { createNote, updateNote } from './noteWrites';

const AUTOSAVE_INTERVAL_MS = 1000;
const EMPTY_NOTE: NoteContent & Partial<NoteDraft> = { title: '', body: '', tags: [] };

export interface NoteEditor {
  content: NoteContent;
  isEdited: boolean;
  hasUnsavedInput: boolean;
  saveError: unknown;
  changeContent: (changes: Partial<NoteContent>) => void;
  cancelSave: () => void;
}

/** Follows `note` until the first edit. From then on it holds a draft and saves it periodically. */
export function useNoteEditor(noteId: string, note: LocalNote | undefined): NoteEditor {
  const dispatch = useAppDispatch();
  const { id: userId } = useCurrentUser();
  const isAppActive = useAppSelector((state) => state.connection.isAppActive);
  const [draft, setDraft] = useState<NoteDraft>();
  const [savedDraft, setSavedDraft] = useState<NoteDraft>();
  const [saveError, setSaveError] = useState<unknown>();
  const unsavedDraftRef = useRef<NoteDraft>(null);

  const saveDraft = useStableCallback(() => {
    const unsavedDraft = unsavedDraftRef.current;
    if (!unsavedDraft || !isWithinLimits(unsavedDraft)) return;
    const isCreated = note !== undefined || savedDraft !== undefined;
    if (!isCreated && formatNoteText(unsavedDraft) === '') return;

    unsavedDraftRef.current = null;
    setSaveError(undefined);
    const saveNote = isCreated ? updateNote : createNote;
    dispatch(saveNote(userId, unsavedDraft)).then(() => setSavedDraft(unsavedDraft), setSaveError);
  });

  // The cleanup also saves when the editor closes or the app leaves the foreground.
  useEffect(() => {
    const timer = setInterval(saveDraft, AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      saveDraft();
    };
  }, [saveDraft, isAppActive]);

  const content = draft ?? note ?? EMPTY_NOTE;

  function changeContent(changes: Partial<NoteContent>): void {
    // Continuing the session of an unsent save keeps the two saves from conflicting.
    const { title, body, tags, version = 1, editSessionId = generateId() } = content;
    const nextDraft = { id: noteId, title, body, tags, version, editSessionId, ...changes };
    unsavedDraftRef.current = nextDraft;
    setDraft(nextDraft);
  }

  return {
    content,
    isEdited: draft !== undefined,
    hasUnsavedInput: draft !== savedDraft,
    saveError,
    changeContent,
    cancelSave() {
      unsavedDraftRef.current = null;
    },
  };
}
