import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePhotoMenu } from '@/app/hooks/usePhotoMenu';
import { Button } from '@/src/components/Button';
import { FieldFrame, type FieldProps } from '@/src/components/form/FieldFrame';
import { useFormField } from '@/src/components/form/useFormField';
import { MediaImage } from '@/src/components/MediaImage';
import { Touchable } from '@/src/components/Touchable';
import { RADII } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';

interface PhotoFieldProps extends FieldProps {
  /** Shows the whole image, small, instead of cropping it to a banner. */
  isLogo?: boolean;
}

/** A form field whose value is the url of a photo, or null. */
export function PhotoField({ name, label, isLogo }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const showPhotoMenu = usePhotoMenu();
  const { value: url, error, setValue } = useFormField<string | null>(name);

  function pickPhoto(): void {
    showPhotoMenu({ url, removeLabel: t('media.photoField.remove'), onChange: setValue });
  }

  return (
    <FieldFrame label={label} error={error}>
      {url ? (
        <Touchable aria-label={t('media.photoField.change')} onPress={pickPhoto}>
          <MediaImage
            url={url}
            contentFit={isLogo ? 'contain' : 'cover'}
            style={isLogo ? styles.logo : styles.photo}
          />
        </Touchable>
      ) : (
        <Button
          variant="surface"
          icon="image-outline"
          label={t('media.photoField.add')}
          onPress={pickPhoto}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 9 / 4, borderRadius: RADII.control },
  logo: { width: 72, height: 72, borderRadius: RADII.control },
});
