import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { InvitationsScreen } from './InvitationsScreen';

export type InvitationsParamList = { Invitations: { searchText?: string } };

export const invitationsFeature: AppFeature = {
  screens: { Invitations: { component: restrictToAdmins(InvitationsScreen, 'invitations.title') } },
};
