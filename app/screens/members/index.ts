import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import type { Member, UserSummary } from '@/src/services/api/generated';
import { MemberAccessScreen } from './MemberAccessScreen';
import { MemberJobScreen } from './MemberJobScreen';
import { MemberProfileScreen } from './MemberProfileScreen';
import { MembersSection } from './MembersSection';
import { OffboardingScreen } from './OffboardingScreen';

export type MembersParamList = {
  MemberProfile: { userId: string };
  MemberJob: { member: Member };
  MemberAccess: undefined;
  Offboarding: { person: UserSummary };
};

export const membersFeature: AppFeature = {
  screens: {
    MemberProfile: { component: MemberProfileScreen, path: 'members/:userId' },
    MemberJob: { component: restrictToAdmins(MemberJobScreen, 'members.editJob') },
    MemberAccess: { component: restrictToAdmins(MemberAccessScreen, 'members.access.title') },
    Offboarding: { component: restrictToAdmins(OffboardingScreen, 'offboarding.title') },
  },
  collaborationSections: [{ order: 50, labelKey: 'members.title', Component: MembersSection }],
};
