import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TEXT_STYLES } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import { Notice } from '../states/Notice';
import { TextField } from './TextField';
import { useFormField } from './useFormField';

interface CountedTextFieldProps {
  name: string;
  label: string;
  placeholder?: string;
  maxLength: number;
  describeExcess: (excessLength: number) => string;
}

/** A multiline field with a character count. Text over `maxLength` is kept and reported at once. */
export function CountedTextField({
  maxLength,
  describeExcess,
  ...fieldProps
}: CountedTextFieldProps): ReactElement {
  const { formatNumber } = useTranslation();
  const { length } = useFormField<string>(fieldProps.name).value.trim();

  return (
    <>
      {length > maxLength && <Notice tone="warning" text={describeExcess(length - maxLength)} />}
      <TextField
        {...fieldProps}
        multiline
        hint={`${formatNumber(length)} / ${formatNumber(maxLength)}`}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 200, lineHeight: TEXT_STYLES.body.lineHeight },
});
