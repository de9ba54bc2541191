import { useState, type ReactElement } from 'react';
import { RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { addTags, MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@/src/utils/tags';
import { containsSearchText } from '@/src/utils/text';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';

const MAX_SUGGESTION_COUNT = 3;

interface TagEditorProps {
  tags: string[];
  /** The source of suggestions. */
  knownTags: string[];
  onChange: (tags: string[]) => void;
  /** Reports text that is typed but not yet added, so that a form can save it too. */
  onInputChange?: (input: string) => void;
}

export function TagEditor({
  tags,
  knownTags,
  onChange,
  onInputChange,
}: TagEditorProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const suggestions = knownTags
    .filter((tag) => !tags.includes(tag) && containsSearchText(tag, input))
    .slice(0, Math.min(MAX_SUGGESTION_COUNT, MAX_TAG_COUNT - tags.length));
  const error = addTags(tags, input)
    ? undefined
    : t('common.tags.limit', { maxCount: MAX_TAG_COUNT, maxLength: MAX_TAG_LENGTH });

  function changeInput(text: string): void {
    setInput(text);
    onInputChange?.(text);
  }

  function submitTags(text: string): void {
    const nextTags = addTags(tags, text);
    if (!nextTags) return;
    changeInput('');
    if (nextTags.length > tags.length) onChange(nextTags);
  }

  return (
    <FieldFrame label={t('common.tags.title')} error={error}>
      <InputBox
        icon="pricetag-outline"
        aria-label={t('common.tags.add')}
        placeholder={t('common.tags.add')}
        value={input}
        onChangeText={changeInput}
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
