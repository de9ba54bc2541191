import type { AppFeature } from '@/app/appFeature';
import { isAdmin } from '@/src/features/orgs/currentOrg';
import { CreateOrgScreen } from './CreateOrgScreen';
import { InviteScreen } from './InviteScreen';
import { JoinOrgScreen } from './JoinOrgScreen';

export type OrgsParamList = {
  CreateOrg: undefined;
  JoinOrg: { inviteCode: string } | undefined;
  Invite: undefined;
};

export const orgsFeature: AppFeature = {
  screens: {
    CreateOrg: { component: CreateOrgScreen },
    JoinOrg: { component: JoinOrgScreen },
    Invite: { component: InviteScreen },
  },
  managementTools: [
    {
      order: 50,
      labelKey: 'orgs.invite.title',
      icon: 'person-add',
      color: 'green',
      isVisible: isAdmin,
      onPress: (navigation) => navigation.navigate('Invite'),
    },
  ],
};
