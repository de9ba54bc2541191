import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { CommunityBoardScreen } from './CommunityBoardScreen';
import { CommunityPostScreen } from './CommunityPostScreen';

export type CommunityParamList = {
  CommunityBoard: undefined;
  CommunityPost: { postId: string };
};

export const communityFeature: AppFeature = {
  screens: {
    CommunityBoard: {
      component: restrictToAdmins(CommunityBoardScreen, 'community.title'),
      path: 'community-posts',
    },
    CommunityPost: {
      component: restrictToAdmins(CommunityPostScreen, 'community.post'),
      path: 'community-posts/:postId',
    },
  },
};
