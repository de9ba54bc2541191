import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, type FieldProps } from '@/src/components/form/FieldFrame';
import { InputBox } from '@/src/components/form/InputBox';
import { useFormField } from '@/src/components/form/useFormField';
import { Icon } from '@/src/components/Icon';
import { Row } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import { RADII, SIZES, SPACING, TILE_COLORS } from '@/src/constants/theme';
import { COLOR_PATTERN } from '@/src/features/website/websiteRules';
import { useTranslation } from '@/src/i18n';

const PRESET_NAMES = ['blue', 'teal', 'green', 'amber', 'red', 'magenta'] as const;

/** A form field whose value is `#RRGGBB`: a preset or any typed code. */
export function ColorField({ name, label }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<string>(name);

  return (
    <FieldFrame label={label} error={error}>
      <Row role="radiogroup" aria-label={label} gap="xs" style={styles.presets}>
        {PRESET_NAMES.map((presetName) => {
          const color = TILE_COLORS[presetName];
          const isSelected = color === value.toUpperCase();
          return (
            <Touchable
              key={presetName}
              role="radio"
              aria-label={t(`website.color.names.${presetName}`)}
              aria-checked={isSelected}
              onPress={() => setValue(color)}
              style={[styles.preset, { backgroundColor: color }]}
            >
              {isSelected && <Icon name="checkmark" size={24} color="onPrimary" />}
            </Touchable>
          );
        })}
      </Row>
      <InputBox
        aria-label={t('website.color.code')}
        icon="color-palette-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        value={value}
        onChangeText={setValue}
        hasError={error !== undefined}
        trailing={
          COLOR_PATTERN.test(value) && <View style={[styles.sample, { backgroundColor: value }]} />
        }
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  presets: { justifyContent: 'space-between', marginBottom: SPACING.xs },
  preset: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  sample: { width: 28, height: 28, marginEnd: SPACING.md, borderRadius: RADII.tag },
});
