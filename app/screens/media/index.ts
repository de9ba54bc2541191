import type { AppFeature } from '@/app/appFeature';
import type { Attachment } from '@/src/services/api/generated';
import { DocumentScreen } from './DocumentScreen';
import { ImageViewerScreen } from './ImageViewerScreen';

export type MediaParamList = {
  ImageViewer: { images: Pick<Attachment, 'url' | 'name' | 'mime'>[]; initialIndex: number };
  Document: { attachment: Attachment };
};

export const mediaFeature: AppFeature = {
  screens: {
    ImageViewer: {
      component: ImageViewerScreen,
      options: { animation: 'fade', gestureEnabled: false },
    },
    Document: { component: DocumentScreen },
  },
};
