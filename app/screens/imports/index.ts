import type { AppFeature } from '@/app/appFeature';
import type { ImportSettings } from '@/src/features/imports/importApi';
import { ImportColumnsScreen } from './ImportColumnsScreen';
import { ImportFileScreen } from './ImportFileScreen';
import { ImportPreviewScreen } from './ImportPreviewScreen';

export type ImportsParamList = {
  ImportFile: Pick<ImportSettings, 'kind' | 'month'>;
  ImportColumns: { settings: ImportSettings; fileName: string };
  ImportPreview: { settings: ImportSettings };
};

export const importsFeature: AppFeature = {
  screens: {
    ImportFile: { component: ImportFileScreen },
    ImportColumns: { component: ImportColumnsScreen },
    ImportPreview: { component: ImportPreviewScreen },
  },
};
