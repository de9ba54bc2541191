import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { isAdmin } from '@/src/features/orgs/currentOrg';
import type { Department } from '@/src/services/api/generated';
import { DepartmentFormScreen } from './DepartmentFormScreen';
import { DepartmentsScreen } from './DepartmentsScreen';

export type DepartmentsParamList = {
  Departments: undefined;
  DepartmentForm: { department?: Department; parentId?: string };
};

export const departmentsFeature: AppFeature = {
  screens: {
    Departments: {
      component: restrictToAdmins(DepartmentsScreen, 'departments.title'),
      path: 'departments',
    },
    DepartmentForm: { component: restrictToAdmins(DepartmentFormScreen, 'departments.title') },
  },
  managementTools: [
    {
      order: 20,
      labelKey: 'departments.title',
      icon: 'git-network',
      color: 'teal',
      isVisible: isAdmin,
      onPress: (navigation) => navigation.navigate('Departments'),
    },
  ],
};
