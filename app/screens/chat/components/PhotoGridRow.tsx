import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenAttachment } from '@/app/hooks/useOpenAttachment';
import { Row } from '@/src/components/Layout';
import { MediaImage } from '@/src/components/MediaImage';
import { Touchable } from '@/src/components/Touchable';
import { RADII } from '@/src/constants/theme';
import type { Attachment } from '@/src/services/api/generated';

export const PHOTO_COLUMN_COUNT = 3;

export function PhotoGridRow({
  photos,
  rowIndex,
}: {
  photos: Attachment[];
  rowIndex: number;
}): ReactElement {
  const openAttachment = useOpenAttachment();
  const cells = Array.from(
    { length: PHOTO_COLUMN_COUNT },
    (_, columnIndex) => photos[rowIndex * PHOTO_COLUMN_COUNT + columnIndex],
  );

  return (
    <Row gap="md">
      {cells.map((photo, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {photo && (
            <Touchable aria-label={photo.name} onPress={() => openAttachment(photo, photos)}>
              <MediaImage url={photo.url} style={styles.photo} />
            </Touchable>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  photo: { aspectRatio: 1, borderRadius: RADII.control },
});
