import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UploadProgress } from '@/app/components/media/UploadProgress';
import { Icon } from '@/src/components/Icon';
import { MediaImage } from '@/src/components/MediaImage';
import { Touchable } from '@/src/components/Touchable';
import { RADII, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import type { Attachment } from '@/src/services/api/generated';

const MAX_SIZE = 210;
const MAX_ASPECT_RATIO = 2;

interface MessageImageProps {
  attachment: Attachment;
  onPress: () => void;
  onLongPress: () => void;
}

/** The size is known before the image loads, so the list does not shift. */
function calculateSize({ width, height }: Attachment): { width: number; height: number } {
  const aspectRatio = Math.min(
    Math.max((width ?? 1) / (height ?? 1), 1 / MAX_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return {
    width: Math.round(MAX_SIZE * Math.min(aspectRatio, 1)),
    height: Math.round(MAX_SIZE / Math.max(aspectRatio, 1)),
  };
}

export function MessageImage({ attachment, ...handlers }: MessageImageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Touchable
      {...handlers}
      aria-label={t('media.photo')}
      style={[styles.frame, calculateSize(attachment)]}
    >
      <Icon name="image-outline" size={32} />
      <MediaImage url={attachment.url} style={StyleSheet.absoluteFill} />
      <View style={styles.progress}>
        <UploadProgress attachmentId={attachment.id} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.fill },
  progress: {
    position: 'absolute',
    start: SPACING.sm,
    end: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tag,
    backgroundColor: colors.surface,
  },
}));
