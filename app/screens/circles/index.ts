import type { AppFeature } from '@/app/appFeature';
import type { CirclePost } from '@/src/services/api/generated';
import { CircleLikesScreen } from './CircleLikesScreen';
import { CirclePostFormScreen } from './CirclePostFormScreen';
import { CirclePostScreen } from './CirclePostScreen';
import { CirclesSection } from './CirclesSection';

export type CirclesParamList = {
  CirclePost: { postId: string; focusesComposer?: boolean };
  /** Edits `post`, or writes a new post that starts with `initialText`. */
  CirclePostForm: { post?: CirclePost; initialText?: string };
  CircleLikes: { postId: string };
};

export const circlesFeature: AppFeature = {
  screens: {
    CirclePost: { component: CirclePostScreen, path: 'circle-posts/:postId' },
    CirclePostForm: { component: CirclePostFormScreen },
    CircleLikes: { component: CircleLikesScreen },
  },
  collaborationSections: [{ order: 40, labelKey: 'circles.title', Component: CirclesSection }],
};
