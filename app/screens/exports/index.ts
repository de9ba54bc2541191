import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { isAdmin } from '@/src/features/orgs/currentOrg';
import { SpreadsheetsScreen } from './SpreadsheetsScreen';

export type ExportsParamList = { Spreadsheets: undefined };

export const exportsFeature: AppFeature = {
  screens: { Spreadsheets: { component: restrictToAdmins(SpreadsheetsScreen, 'exports.title') } },
  managementTools: [
    {
      order: 90,
      labelKey: 'exports.title',
      icon: 'swap-vertical',
      color: 'green',
      isVisible: isAdmin,
      onPress: (navigation) => navigation.navigate('Spreadsheets'),
    },
  ],
};
