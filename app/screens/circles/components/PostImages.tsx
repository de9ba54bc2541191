import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useOpenPhotos } from '@/app/hooks/useOpenPhotos';
import { MediaImage } from '@/src/components/MediaImage';
import { Touchable } from '@/src/components/Touchable';
import { RADII } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';

const CELL_PADDING = 2;

function getCellSize(imageCount: number): ViewStyle {
  if (imageCount === 1) return { width: '100%', aspectRatio: 4 / 3 };
  return { width: imageCount === 4 ? '50%' : '33.33%', aspectRatio: 1 };
}

export function PostImages({ urls }: { urls: string[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const openPhotos = useOpenPhotos();

  return (
    <View style={styles.grid}>
      {urls.map((url, index) => (
        <Touchable
          key={index}
          aria-label={t('circles.photoLabel', { position: index + 1, total: urls.length })}
          onPress={() => openPhotos(urls, index)}
          style={[styles.cell, getCellSize(urls.length)]}
        >
          <MediaImage url={url} style={styles.image} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  image: { flex: 1, borderRadius: RADII.tag, backgroundColor: colors.fill },
}));
