import type { Attachment } from '@/src/services/api/generated';
import { useRootNavigation } from '../navigation/useRootNavigation';

export function isImage(attachment: Attachment): boolean {
  return attachment.width !== null;
}

/** Opens a document, or an image together with the images among `siblings`. */
export function useOpenAttachment(): (attachment: Attachment, siblings?: Attachment[]) => void {
  const navigation = useRootNavigation();

  return (attachment, siblings = [attachment]) => {
    if (!isImage(attachment)) return navigation.navigate('Document', { attachment });

    const images = siblings.filter(isImage);
    navigation.navigate('ImageViewer', {
      images,
      initialIndex: Math.max(images.indexOf(attachment), 0),
    });
  };
}
