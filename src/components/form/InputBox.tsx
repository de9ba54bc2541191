import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, RADII, SIZES, SPACING, TEXT_STYLES } from '@/src/constants/theme';
import { createThemedStyles, useThemeColors } from '@/src/hooks/useTheme';
import { Icon, type IconName } from '../Icon';

interface FieldBoxProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The outlined box that every input and picker shares. */
export function FieldBox({ isFocused, hasError, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
}

export function InputBox({
  icon,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldBox isFocused={isFocused} hasError={hasError}>
      {icon && <Icon name={icon} />}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </FieldBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
    borderWidth: 1.5,
    borderColor: colors.fill,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: SPACING.md,
    paddingStart: 0,
    paddingEnd: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 108, textAlignVertical: 'top' },
}));
