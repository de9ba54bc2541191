import type { AppFeature } from '@/app/appFeature';
import type { PickedConversation } from '@/app/components/chat/ConversationPickerSheet';
import type { NoteText } from '@/src/features/notes/noteRules';
import { NoteConflictAlert } from './components/NoteConflictAlert';
import { NoteMessageCard } from './components/NoteMessageCard';
import { NoteEditorScreen } from './NoteEditorScreen';
import { NoteListScreen } from './NoteListScreen';
import { ShortenNoteScreen } from './ShortenNoteScreen';

export type NotesParamList = {
  NoteList: undefined;
  /** Without `noteId` it starts a new note. */
  NoteEditor: { noteId?: string };
  ShortenNote: { conversation: PickedConversation; note: NoteText };
};

export const notesFeature: AppFeature = {
  screens: {
    NoteList: { component: NoteListScreen },
    NoteEditor: { component: NoteEditorScreen, path: 'notes/:noteId' },
    ShortenNote: { component: ShortenNoteScreen },
  },
  rootWidgets: [{ order: 30, Component: NoteConflictAlert }],
  messageCards: { note: NoteMessageCard },
  meShortcuts: [
    {
      order: 40,
      labelKey: 'notes.title',
      icon: 'reader',
      color: 'indigo',
      onPress: (navigation) => navigation.navigate('NoteList'),
    },
  ],
};
