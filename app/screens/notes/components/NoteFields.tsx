import { useEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Card } from '@/src/components/Card';
import { TagEditor } from '@/src/components/form/TagEditor';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { Notice } from '@/src/components/states/Notice';
import { MAX_NAME_LENGTH } from '@/src/constants/limits';
import { SPACING, TEXT_STYLES } from '@/src/constants/theme';
import { isWithinLimits, MAX_NOTE_LENGTH } from '@/src/features/notes/noteRules';
import type { NoteEditor } from '@/src/features/notes/useNoteEditor';
import { useNoteTags } from '@/src/features/notes/useNotes';
import { createThemedStyles, useThemeColors } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { addTags } from '@/src/utils/tags';

interface NoteFieldsProps {
  editor: NoteEditor;
  isNew: boolean;
  isConflictCopy: boolean;
}

export function NoteFields({ editor, isNew, isConflictCopy }: NoteFieldsProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const { t, describeError, formatNumber } = useTranslation();
  const bodyRef = useRef<TextInput>(null);
  const knownTags = useNoteTags();
  const navigation = useRootNavigation();
  const [tagInput, setTagInput] = useState('');
  const { content, changeContent, saveError } = editor;

  // Closing the editor also saves a tag that is typed but not yet added.
  useEffect(() => {
    const tags = addTags(content.tags, tagInput);
    if (!tags || tags.length === content.tags.length) return;
    return navigation.addListener('beforeRemove', () => changeContent({ tags }));
  }, [navigation, content.tags, tagInput, changeContent]);

  return (
    <ScrollContent>
      {isConflictCopy && <Notice tone="warning" text={t('notes.conflict.notice')} />}
      {!isWithinLimits(content) && (
        <Notice
          tone="danger"
          text={t('notes.tooLong', {
            maxTitle: MAX_NAME_LENGTH,
            maxBody: formatNumber(MAX_NOTE_LENGTH),
          })}
        />
      )}
      {saveError !== undefined && (
        <Notice
          tone="danger"
          text={describeError(saveError)}
          action={{ label: t('common.retry'), onPress: () => changeContent({}) }}
        />
      )}
      <Card style={styles.card}>
        <TextInput
          multiline
          scrollEnabled={false}
          autoFocus={isNew}
          aria-label={t('notes.titleField')}
          placeholder={t('notes.titleField')}
          placeholderTextColor={colors.secondaryText}
          value={content.title}
          onChangeText={(title) => changeContent({ title: title.replaceAll('\n', ' ') })}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => bodyRef.current?.focus()}
          style={styles.title}
        />
        <TextInput
          ref={bodyRef}
          multiline
          scrollEnabled={false}
          aria-label={t('notes.bodyField')}
          placeholder={t('notes.bodyPlaceholder')}
          placeholderTextColor={colors.secondaryText}
          value={content.body}
          onChangeText={(body) => changeContent({ body })}
          style={styles.body}
        />
      </Card>
      <TagEditor
        tags={content.tags}
        knownTags={knownTags}
        onChange={(tags) => changeContent({ tags })}
        onInputChange={setTagInput}
      />
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, gap: SPACING.xs, paddingTop: SPACING.sm },
  title: { ...TEXT_STYLES.title, padding: 0, paddingTop: 9, paddingBottom: 9, color: colors.text },
  body: {
    ...TEXT_STYLES.body,
    lineHeight: 24,
    flexGrow: 1,
    minHeight: 200,
    padding: 0,
    textAlignVertical: 'top',
    color: colors.text,
  },
}));
