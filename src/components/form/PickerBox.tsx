import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import { ClearButton } from './ClearButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { FieldBox } from './InputBox';

interface PickerBoxProps extends Omit<FieldProps, 'name'> {
  icon?: IconName;
  /** The chosen value, or undefined to show the placeholder. */
  text: string | undefined;
  placeholder?: string;
  error?: string;
  onPress: () => void;
  onClear?: () => void;
}

/** A labelled box that opens a picker. */
export function PickerBox({
  label,
  hint,
  icon,
  text,
  placeholder,
  error,
  onPress,
  onClear,
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const canClear = onClear !== undefined && text !== undefined;

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldBox hasError={error !== undefined}>
        <Touchable aria-label={label} aria-valuetext={text} onPress={onPress} style={styles.button}>
          {icon && <Icon name={icon} />}
          <Typography color={text ? 'text' : 'secondaryText'} numberOfLines={1} style={styles.text}>
            {text ?? placeholder ?? t('common.choose')}
          </Typography>
          {!canClear && <Icon name="chevron-forward" size={18} />}
        </Touchable>
        {canClear && <ClearButton label={t('common.clearField', { label })} onPress={onClear} />}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingEnd: SPACING.md,
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
});
