import type { AppFeature } from '@/app/appFeature';
import { MemberProfileScreen } from './MemberProfileScreen';
import { MembersSection } from './MembersSection';

export type MembersParamList = { MemberProfile: { userId: string } };

export const membersFeature: AppFeature = {
  screens: { MemberProfile: { component: MemberProfileScreen, path: 'members/:userId' } },
  collaborationSections: [{ order: 50, labelKey: 'members.title', Component: MembersSection }],
};
