import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { isAdmin } from '@/src/features/orgs/currentOrg';
import type { Website } from '@/src/services/api/generated';
import { PromotionTile } from './components/PromotionTile';
import { PromotionScreen } from './PromotionScreen';
import { SectionFormScreen } from './SectionFormScreen';
import { WebsiteDetailsScreen } from './WebsiteDetailsScreen';
import { WebsiteLinkScreen } from './WebsiteLinkScreen';
import { WebsitePreviewScreen } from './WebsitePreviewScreen';

export type WebsiteParamList = {
  Promotion: undefined;
  WebsiteDetails: { website: Website };
  WebsiteSectionForm: { website: Website; sectionId?: string };
  WebsitePreview: undefined;
  WebsiteLink: undefined;
};

export const websiteFeature: AppFeature = {
  screens: {
    Promotion: {
      component: restrictToAdmins(PromotionScreen, 'website.promotion'),
      path: 'website',
    },
    WebsiteDetails: { component: restrictToAdmins(WebsiteDetailsScreen, 'website.title') },
    WebsiteSectionForm: { component: restrictToAdmins(SectionFormScreen, 'website.title') },
    WebsitePreview: { component: restrictToAdmins(WebsitePreviewScreen, 'website.title') },
    WebsiteLink: { component: restrictToAdmins(WebsiteLinkScreen, 'website.title') },
  },
  managementTiles: [{ order: 30, isVisible: isAdmin, Component: PromotionTile }],
};
