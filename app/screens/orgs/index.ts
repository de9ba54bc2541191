import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { isAdmin } from '@/src/features/orgs/currentOrg';
import { LeaveOrgRow } from './components/LeaveOrgRow';
import { CreateOrgScreen } from './CreateOrgScreen';
import { DeleteOrgScreen } from './DeleteOrgScreen';
import { InviteScreen } from './InviteScreen';
import { JoinOrgScreen } from './JoinOrgScreen';
import { OrgDetailsScreen } from './OrgDetailsScreen';
import { OrgSetupScreen } from './OrgSetupScreen';

export type OrgsParamList = {
  CreateOrg: undefined;
  JoinOrg: { inviteCode: string } | undefined;
  Invite: undefined;
  OrgSetup: undefined;
  OrgDetails: undefined;
  DeleteOrg: undefined;
};

export const orgsFeature: AppFeature = {
  screens: {
    CreateOrg: { component: CreateOrgScreen },
    JoinOrg: { component: JoinOrgScreen },
    Invite: { component: InviteScreen },
    OrgSetup: { component: restrictToAdmins(OrgSetupScreen, 'orgs.setup.title'), path: 'setup' },
    OrgDetails: { component: restrictToAdmins(OrgDetailsScreen, 'orgs.setup.title') },
    DeleteOrg: { component: restrictToAdmins(DeleteOrgScreen, 'orgs.setup.title') },
  },
  managementTools: [
    {
      order: 10,
      labelKey: 'orgs.setup.title',
      icon: 'business',
      color: 'blue',
      isVisible: isAdmin,
      onPress: (navigation) => navigation.navigate('OrgSetup'),
    },
    {
      order: 50,
      labelKey: 'orgs.invite.title',
      icon: 'person-add',
      color: 'green',
      isVisible: isAdmin,
      onPress: (navigation) => navigation.navigate('Invite'),
    },
  ],
  meRows: [{ order: 95, Component: LeaveOrgRow }],
};
