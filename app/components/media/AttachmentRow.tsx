import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isImage, useOpenAttachment } from '@/app/hooks/useOpenAttachment';
import { Column } from '@/src/components/Layout';
import { MediaImage } from '@/src/components/MediaImage';
import { Touchable, type TouchableProps } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII, SPACING } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import type { Attachment } from '@/src/services/api/generated';
import { FileTypeIcon } from './FileTypeIcon';
import { UploadProgress } from './UploadProgress';

interface AttachmentRowProps extends Pick<TouchableProps, 'onLongPress' | 'style'> {
  attachment: Attachment;
  siblings?: Attachment[];
}

/** A file's icon or thumbnail, name and size. Tapping it opens the file. */
export function AttachmentRow({
  attachment,
  siblings,
  style,
  onLongPress,
}: AttachmentRowProps): ReactElement {
  const { formatFileSize } = useTranslation();
  const openAttachment = useOpenAttachment();

  return (
    <Touchable
      onPress={() => openAttachment(attachment, siblings)}
      onLongPress={onLongPress}
      style={[styles.row, style]}
    >
      {isImage(attachment) ? (
        <MediaImage url={attachment.url} style={styles.thumbnail} />
      ) : (
        <FileTypeIcon fileName={attachment.name} size={40} />
      )}
      <Column isFlexible>
        <Typography variant="secondary" weight="semibold" numberOfLines={2}>
          {attachment.name}
        </Typography>
        <Typography variant="caption" color="secondaryText">
          {formatFileSize(attachment.size)}
        </Typography>
        <UploadProgress attachmentId={attachment.id} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
  },
  thumbnail: { width: 40, height: 40, borderRadius: RADII.control },
});
