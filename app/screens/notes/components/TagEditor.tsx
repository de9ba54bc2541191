import { useState, type ReactElement } from 'react';
import { Button } from '@/src/components/Button';
import { FieldFrame } from '@/src/components/form/FieldFrame';
import { InputBox } from '@/src/components/form/InputBox';
import { Icon } from '@/src/components/Icon';
import { Row } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII, SPACING } from '@/src/constants/theme';
import { addTags, MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@/src/features/notes/noteRules';
import { useNoteTags } from '@/src/features/notes/useNotes';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { containsSearchText } from '@/src/utils/text';

const MAX_SUGGESTION_COUNT = 3;

export function TagEditor({
  tags,
  onChange,
}: {
  tags: string[];
  onChange: (tags: string[]) => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const suggestions = useNoteTags()
    .filter((tag) => !tags.includes(tag) && containsSearchText(tag, input))
    .slice(0, Math.min(MAX_SUGGESTION_COUNT, MAX_TAG_COUNT - tags.length));
  const error = addTags(tags, input)
    ? undefined
    : t('notes.tags.limit', { maxCount: MAX_TAG_COUNT, maxLength: MAX_TAG_LENGTH });

  function submitTags(text: string): void {
    const nextTags = addTags(tags, text);
    if (!nextTags) return;
    setInput('');
    if (nextTags.length > tags.length) onChange(nextTags);
  }

  return (
    <FieldFrame label={t('notes.tags.title')} error={error}>
      <InputBox
        icon="pricetag-outline"
        aria-label={t('notes.tags.add')}
        placeholder={t('notes.tags.add')}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={() => submitTags(input)}
        onEndEditing={() => submitTags(input)}
        submitBehavior="submit"
        returnKeyType="done"
        hasError={error !== undefined}
      />
      <Row canWrap>
        {tags.map((tag) => (
          <Touchable
            key={tag}
            aria-label={t('common.removeItem', { name: tag })}
            hitSlop={SPACING.xs}
            onPress={() => onChange(tags.filter((other) => other !== tag))}
            style={styles.chip}
          >
            <Typography
              variant="secondary"
              weight="semibold"
              color="link"
              numberOfLines={1}
              style={styles.chipLabel}
            >
              {tag}
            </Typography>
            <Icon name="close" size={16} color="link" />
          </Touchable>
        ))}
        {suggestions.map((tag) => (
          <Button
            key={tag}
            isCompact
            variant="plain"
            icon="add"
            label={tag}
            onPress={() => submitTags(tag)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  chipLabel: { flexShrink: 1 },
}));
