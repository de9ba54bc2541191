import { Image, type ImageLoadEventData } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useOpenPhotos } from '@/app/hooks/useOpenPhotos';
import { MediaImage } from '@/src/components/MediaImage';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';

const INITIAL_ASPECT_RATIO = 3 / 2;

interface MarkdownImageProps {
  url: string;
  alt: string;
  /** Inside a link the press belongs to the link. */
  isInLink: boolean;
}

/** An upload is requested with the bearer token and a web image without it. Any other url shows `alt`. */
export function MarkdownImage({ url, alt, isInLink }: MarkdownImageProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const openPhotos = useOpenPhotos();
  const [aspectRatio, setAspectRatio] = useState(INITIAL_ASPECT_RATIO);
  const label = alt || t('media.photo');
  const imageProps = {
    alt: label,
    style: [styles.image, { aspectRatio }],
    onLoad({ source }: ImageLoadEventData): void {
      if (source.height > 0) setAspectRatio(source.width / source.height);
    },
  };

  if (/^https?:\/\//i.test(url)) return <Image {...imageProps} source={{ uri: url }} />;
  if (!/^\/files\/[\w-]+$/.test(url)) return <Typography color="secondaryText">{label}</Typography>;

  const image = <MediaImage {...imageProps} url={url} isFullSize />;
  return isInLink ? (
    image
  ) : (
    <Touchable aria-label={label} onPress={() => openPhotos([url])}>
      {image}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { width: '100%', borderRadius: RADII.control, backgroundColor: colors.fill },
}));
