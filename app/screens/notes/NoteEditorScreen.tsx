import { useState, type ReactElement } from 'react';
import { Share } from 'react-native';
import { useCopyText } from '@/app/hooks/useCopyText';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { useDiscardGuard } from '@/src/components/form/FormScreen';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { isAccessError } from '@/src/components/states/ErrorState';
import { QueryView } from '@/src/components/states/QueryView';
import {
  formatNoteText,
  isWithinLimits,
  type LocalNote,
  type NoteContent,
} from '@/src/features/notes/noteRules';
import { deleteNote } from '@/src/features/notes/noteWrites';
import { useNoteEditor, type NoteEditor } from '@/src/features/notes/useNoteEditor';
import { useNote } from '@/src/features/notes/useNotes';
import type { QueryState } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { generateId } from '@/src/utils/ids';
import { NoteChatPicker } from './components/NoteChatPicker';
import { NoteFields } from './components/NoteFields';

function getSaveStatus(
  editor: NoteEditor,
  note: LocalNote | undefined,
): 'unsaved' | 'automatic' | 'saving' | 'queued' | 'saved' {
  if (editor.saveError !== undefined || !isWithinLimits(editor.content)) return 'unsaved';
  if (!note) return 'automatic';
  if (editor.hasUnsavedInput) return 'saving';
  return note.outboxEntry ? 'queued' : 'saved';
}

export function NoteEditorScreen({
  navigation,
  route,
}: RootStackScreenProps<'NoteEditor'>): ReactElement {
  const { t } = useTranslation();
  const { showActions } = useFeedback();
  const copyText = useCopyText();
  const { confirmDeletion } = useWriteActions();
  const isNew = route.params.noteId === undefined;
  const [noteId] = useState(() => route.params.noteId ?? generateId());
  const [isPickingChat, setIsPickingChat] = useState(false);
  const query = useNote(noteId, { isNew });
  const editor = useNoteEditor(noteId, query.data);
  const text = formatNoteText(editor.content);
  const saveStatus = getSaveStatus(editor, query.data);
  useDiscardGuard(saveStatus === 'unsaved');

  function showShareMenu(): void {
    showActions({
      title: t('common.share'),
      actions: [
        {
          label: t('notes.share.chat'),
          icon: 'chatbubble',
          color: 'blue',
          onPress: () => setIsPickingChat(true),
        },
        {
          label: t('notes.share.circles'),
          icon: 'images',
          color: 'magenta',
          onPress: () => navigation.navigate('CirclePostForm', { initialText: text }),
        },
        { label: t('common.copy'), icon: 'copy', color: 'teal', onPress: () => copyText(text) },
        {
          label: t('notes.share.otherApp'),
          icon: 'share',
          color: 'amber',
          onPress: () => Share.share({ message: text }),
        },
      ],
    });
  }

  function requestDeletion(): void {
    confirmDeletion({
      title: t('notes.delete.title'),
      message: t('notes.delete.message'),
      deletion: deleteNote(noteId, editor.content.title),
      onConfirm() {
        navigation.goBack();
        editor.cancelSave();
      },
    });
  }

  // Typed text stays on screen whatever happens to the stored note.
  const contentQuery: QueryState<NoteContent> =
    isNew || editor.isEdited ? { data: editor.content, refetch: query.refetch } : query;
  const hasContent = contentQuery.data !== undefined && !isAccessError(contentQuery.error);
  return (
    <Screen
      title={t('notes.note')}
      subtitle={hasContent ? t(`notes.status.${saveStatus}`) : undefined}
      actions={[
        query.data && {
          icon: 'trash-outline',
          label: t('notes.delete.action'),
          onPress: requestDeletion,
        },
        text !== '' && {
          icon: 'share-outline',
          label: t('common.share'),
          onPress: showShareMenu,
        },
      ]}
    >
      <QueryView query={contentQuery}>
        {() => (
          <NoteFields
            editor={editor}
            isNew={isNew}
            isConflictCopy={query.data?.isConflictCopy ?? false}
          />
        )}
      </QueryView>
      <NoteChatPicker
        isVisible={isPickingChat}
        onClose={() => setIsPickingChat(false)}
        note={editor.content}
      />
    </Screen>
  );
}
