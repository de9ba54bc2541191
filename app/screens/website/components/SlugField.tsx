import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, type FieldProps } from '@/src/components/form/FieldFrame';
import { InputBox } from '@/src/components/form/InputBox';
import { useFormField } from '@/src/components/form/useFormField';
import { Icon } from '@/src/components/Icon';
import { SPACING } from '@/src/constants/theme';
import { useSlugStatus } from '@/src/features/website/useSlugStatus';
import { normalizeSlug } from '@/src/features/website/websiteRules';
import { useTranslation } from '@/src/i18n';
import type { Website } from '@/src/services/api/generated';

/** Unlike other fields, it shows its error while the user types. */
export function SlugField({
  name,
  label,
  website,
}: FieldProps & { website: Website }): ReactElement {
  const { t } = useTranslation();
  const { value, error: submitError, setValue } = useFormField<string>(name);
  const status = useSlugStatus(normalizeSlug(value), website.slug);
  const message = {
    unchanged: website.url,
    invalid: t('website.slug.invalid'),
    checking: t('website.slug.checking'),
    unchecked: t('website.slug.unchecked'),
    available: t('website.slug.available'),
    taken: t('website.errors.slug_taken'),
  }[status];
  const error = status === 'invalid' || status === 'taken' ? message : submitError;

  return (
    <FieldFrame label={label} hint={message} error={error}>
      <InputBox
        aria-label={label}
        icon="link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={setValue}
        hasError={error !== undefined}
        trailing={
          status === 'available' &&
          !error && (
            <View style={styles.statusIcon}>
              <Icon name="checkmark-circle" color="success" />
            </View>
          )
        }
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ statusIcon: { paddingEnd: SPACING.md } });
