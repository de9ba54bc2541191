import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { hasHrFeatures } from '@/src/features/orgs/currentOrg';
import type { Employee } from '@/src/services/api/generated';
import { HrTile } from './components/HrTile';
import { EmployeeFormScreen } from './EmployeeFormScreen';
import { HrHomeScreen } from './HrHomeScreen';
import { RosterScreen } from './RosterScreen';

export type HrParamList = {
  HrHome: undefined;
  Roster: undefined;
  EmployeeForm: { employee: Employee };
};

export const hrFeature: AppFeature = {
  screens: {
    HrHome: { component: restrictToAdmins(HrHomeScreen, 'hr.title') },
    Roster: { component: restrictToAdmins(RosterScreen, 'hr.roster.title'), path: 'employees' },
    EmployeeForm: { component: restrictToAdmins(EmployeeFormScreen, 'hr.roster.title') },
  },
  managementTiles: [{ order: 10, isVisible: hasHrFeatures, Component: HrTile }],
};
