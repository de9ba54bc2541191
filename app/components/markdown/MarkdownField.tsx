import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Card } from '@/src/components/Card';
import { FieldFrame, type FieldProps } from '@/src/components/form/FieldFrame';
import { InputBox } from '@/src/components/form/InputBox';
import { useFormField } from '@/src/components/form/useFormField';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { Typography } from '@/src/components/Typography';
import { TEXT_STYLES } from '@/src/constants/theme';
import type { TextSelection } from '@/src/features/markdown/markdownEditing';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useTranslation } from '@/src/i18n';
import { MarkdownToolbar, type TextTransform } from './MarkdownToolbar';
import { MarkdownView } from './MarkdownView';

interface MarkdownFieldProps extends FieldProps {
  /** The input scrolls instead of growing, so that the toolbar stays in view above the keyboard. */
  inputHeight?: number;
}

/** A form field whose value is Markdown, with a toolbar and a preview. The outbox uploads its images. */
export function MarkdownField({
  name,
  label,
  hint,
  inputHeight = 230,
}: MarkdownFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: text, error, setValue } = useFormField<string>(name);
  const [mode, setMode] = useState('write');
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection>(null);
  // Set only after a toolbar edit: a permanently controlled selection interrupts IME composition.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  const applyEdit = useStableCallback((transform: TextTransform) => {
    const selection = selectionRef.current ?? { start: text.length, end: text.length };
    const edited = transform({ text, selection });
    inputRef.current?.focus();
    selectionRef.current = edited.selection;
    setValue(edited.text);
    setRequestedSelection(edited.selection);
  });

  const modeOptions = [
    { value: 'write', label: t('markdown.write') },
    { value: 'preview', label: t('markdown.preview') },
  ];
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <SegmentedControl options={modeOptions} value={mode} onChange={setMode} />
      {mode === 'write' && (
        <>
          <MarkdownToolbar onEdit={applyEdit} />
          <InputBox
            ref={inputRef}
            multiline
            aria-label={label}
            placeholder={t('markdown.placeholder')}
            value={text}
            onChangeText={setValue}
            selection={requestedSelection}
            onSelectionChange={({ nativeEvent }) => {
              selectionRef.current = nativeEvent.selection;
              setRequestedSelection(undefined);
            }}
            hasError={error !== undefined}
            style={[styles.input, { height: inputHeight }]}
          />
        </>
      )}
      {mode === 'preview' && (
        <Card>
          {text.trim() ? (
            <MarkdownView markdown={text} />
          ) : (
            <Typography color="secondaryText">{t('markdown.emptyPreview')}</Typography>
          )}
        </Card>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { lineHeight: TEXT_STYLES.body.lineHeight },
});
