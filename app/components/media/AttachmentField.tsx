import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaPicker } from '@/app/hooks/useMediaPicker';
import { isImage, useOpenAttachment } from '@/app/hooks/useOpenAttachment';
import { FieldFrame, type FieldProps } from '@/src/components/form/FieldFrame';
import { useFormField } from '@/src/components/form/useFormField';
import { Icon } from '@/src/components/Icon';
import { Row } from '@/src/components/Layout';
import { MediaImage } from '@/src/components/MediaImage';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { Attachment } from '@/src/services/api/generated';
import { FileTypeIcon } from './FileTypeIcon';
import { UploadProgress } from './UploadProgress';

interface AttachmentFieldProps extends FieldProps {
  maxCount: number;
  isPhotoOnly?: boolean;
}

/** A form field whose value is an `Attachment[]`. */
export function AttachmentField({
  name,
  label,
  hint,
  maxCount,
  isPhotoOnly,
}: AttachmentFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const showMediaPicker = useMediaPicker();
  const openAttachment = useOpenAttachment();
  const { value: attachments, error, setValue } = useFormField<Attachment[]>(name);

  function addAttachments(): void {
    const remainingCount = maxCount - attachments.length;
    if (remainingCount <= 0) {
      return showToast(t('media.limitReached', { count: maxCount }), 'danger');
    }
    showMediaPicker({
      maxCount: remainingCount,
      isPhotoOnly,
      onPick: (picked) => setValue([...attachments, ...picked]),
    });
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row canWrap>
        {attachments.map((attachment) => (
          <View key={attachment.id}>
            <Touchable
              aria-label={attachment.name}
              onPress={() => openAttachment(attachment, attachments)}
              style={[styles.tile, styles.file]}
            >
              {isImage(attachment) ? (
                <MediaImage url={attachment.url} style={StyleSheet.absoluteFill} />
              ) : (
                <>
                  <FileTypeIcon fileName={attachment.name} size={34} />
                  <Typography
                    variant="caption"
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={styles.fileName}
                  >
                    {attachment.name}
                  </Typography>
                </>
              )}
            </Touchable>
            <Touchable
              aria-label={t('common.removeItem', { name: attachment.name })}
              hitSlop={11}
              onPress={() => setValue(attachments.filter((other) => other !== attachment))}
              style={styles.removeButton}
            >
              <Icon name="close" size={16} color="onPrimary" />
            </Touchable>
          </View>
        ))}
        <Touchable
          aria-label={t('common.addTo', { label })}
          onPress={addAttachments}
          style={[styles.tile, styles.addButton]}
        >
          <Icon name="add" size={26} />
        </Touchable>
      </Row>
      {attachments.map(({ id }) => (
        <UploadProgress key={id} attachmentId={id} />
      ))}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  file: { gap: SPACING.xs, backgroundColor: colors.surface },
  fileName: { maxWidth: 72 },
  addButton: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.secondaryText },
  removeButton: {
    position: 'absolute',
    top: SPACING.xs,
    end: SPACING.xs,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
}));
