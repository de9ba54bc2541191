import { useState, type ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { useShareFile } from '@/app/hooks/useShareFile';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { IconButton } from '@/src/components/IconButton';
import { Row } from '@/src/components/Layout';
import { MediaImage } from '@/src/components/MediaImage';
import { Typography } from '@/src/components/Typography';
import { SIZES, SPACING } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';

export function ImageViewerScreen({
  route,
  navigation,
}: RootStackScreenProps<'ImageViewer'>): ReactElement {
  const { images, initialIndex } = route.params;
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { isSharing, shareFile } = useShareFile();
  const [index, setIndex] = useState(initialIndex);
  const currentImage = images[index];

  return (
    <View style={styles.screen}>
      <Gallery
        data={images}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
        renderItem={({ url, name }) => (
          <MediaImage
            isFullSize
            url={url}
            alt={name}
            contentFit="contain"
            style={{ width, height }}
          />
        )}
      />
      <Row style={[styles.toolbar, { paddingTop: top }]}>
        <IconButton
          icon="close"
          color="onPrimary"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <Typography weight="semibold" color="onPrimary" isTabular>
          {t('media.position', { position: index + 1, total: images.length })}
        </Typography>
        {isSharing || !currentImage ? (
          <ActivityIndicator style={styles.spinner} />
        ) : (
          <IconButton
            icon="share-outline"
            color="onPrimary"
            label={t('common.share')}
            onPress={() => shareFile(currentImage)}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewerBackground },
  toolbar: {
    position: 'absolute',
    start: 0,
    end: 0,
    zIndex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.scrim,
  },
  spinner: { width: SIZES.touchTarget },
}));
