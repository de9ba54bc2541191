import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { string, type StringSchema } from 'yup';
import { MarkdownField } from '@/app/components/markdown/MarkdownField';
import { TextField } from '@/src/components/form/TextField';
import { TEXT_STYLES } from '@/src/constants/theme';
import { isWithinTextLimit } from '@/src/features/files/fileRules';
import { useTranslation, type Translate } from '@/src/i18n';

/** The header, the field's label and toolbars, and the footer. */
const RESERVED_HEIGHT = 370;
const MIN_INPUT_HEIGHT = 180;

export function createFileTextSchema(t: Translate): StringSchema {
  return string().test('size', t('media.errors.text_too_large'), (text = '') =>
    isWithinTextLimit(text),
  );
}

/** The form's `text`. It fills the space above the keyboard and scrolls within it. */
export function FileTextField({ isMarkdown }: { isMarkdown: boolean }): ReactElement {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const freeHeight = useWindowDimensions().height - keyboardHeight - RESERVED_HEIGHT;
  const height = Math.max(freeHeight, MIN_INPUT_HEIGHT);
  const fieldProps = { name: 'text', label: t('files.content') };

  if (isMarkdown) return <MarkdownField {...fieldProps} inputHeight={height} />;
  return (
    <TextField
      {...fieldProps}
      multiline
      style={{ height, lineHeight: TEXT_STYLES.body.lineHeight }}
    />
  );
}
