import type { AppFeature } from '@/app/appFeature';
import { AffairsSection } from './AffairsSection';
import { AffairsIndicator } from './components/AffairsIndicator';

export type AffairsParamList = Record<never, never>;

export const affairsFeature: AppFeature = {
  screens: {},
  collaborationSections: [
    {
      order: 20,
      labelKey: 'affairs.title',
      Component: AffairsSection,
      Indicator: AffairsIndicator,
    },
  ],
};
