import { useTranslation } from '@/src/i18n';
import { useRootNavigation } from '../navigation/useRootNavigation';

/** Opens the image viewer on photos of which a record stores only the urls. */
export function useOpenPhotos(): (urls: string[], initialIndex?: number) => void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (urls, initialIndex = 0) => {
    const images = urls.map((url) => ({
      url,
      name: `${t('media.photo')}.jpg`,
      mime: 'image/jpeg',
    }));
    navigation.navigate('ImageViewer', { images, initialIndex });
  };
}
