import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FileTypeIcon } from '@/app/components/media/FileTypeIcon';
import { isImage } from '@/app/hooks/useOpenAttachment';
import { IconTile } from '@/src/components/IconTile';
import { MediaImage } from '@/src/components/MediaImage';
import { RADII } from '@/src/constants/theme';
import type { FileItem } from '@/src/services/api/generated';

export function FileItemIcon({ item: { name, attachment } }: { item: FileItem }): ReactElement {
  if (!attachment) return <IconTile icon="folder" tone="warning" />;
  if (isImage(attachment)) return <MediaImage url={attachment.url} style={styles.thumbnail} />;
  return <FileTypeIcon fileName={name} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: RADII.control },
});
