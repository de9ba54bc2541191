import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADII, SPACING, TEXT_STYLES } from '@/src/constants/theme';
import { createThemedStyles, useThemeColors } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ComposerInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  /** Longer text is kept, shows an error and cannot be submitted. */
  maxLength: number;
  leading?: ReactNode;
  submitButton: { icon: IconName; label: string; onPress: () => void };
}

/** A growing text input with a round submit button, for messages and comments. */
export function ComposerInput({
  label,
  maxLength,
  leading,
  submitButton,
  ...inputProps
}: ComposerInputProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const { t } = useTranslation();
  const textLength = inputProps.value.trim().length;
  const isTooLong = textLength > maxLength;
  const isDisabled = textLength === 0 || isTooLong;

  return (
    <>
      {isTooLong && (
        <Typography role="alert" variant="caption" color="danger" style={styles.error}>
          {t('common.tooLong', { max: maxLength })}
        </Typography>
      )}
      <View style={styles.row}>
        {leading}
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondaryText}
          style={styles.input}
          {...inputProps}
        />
        <Touchable
          aria-label={submitButton.label}
          disabled={isDisabled}
          hitSlop={2}
          onPress={submitButton.onPress}
          style={[styles.submit, isDisabled && styles.disabled]}
        >
          <Icon name={submitButton.icon} size={22} color="onPrimary" />
        </Touchable>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    maxHeight: 132,
    paddingHorizontal: 14,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: 22,
    color: colors.text,
    backgroundColor: colors.background,
  },
  submit: {
    width: 40,
    height: 40,
    margin: 2,
    marginStart: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  disabled: { opacity: 0.45 },
  error: { padding: SPACING.xs },
}));
