import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { hasHrFeatures, isAdmin } from '@/src/features/orgs/currentOrg';
import { PayrollTile } from './components/PayrollTile';
import { OwnSalarySlipScreen } from './OwnSalarySlipScreen';
import { OwnSalarySlipsScreen } from './OwnSalarySlipsScreen';
import { PayrollScreen } from './PayrollScreen';
import { SalarySlipFormScreen } from './SalarySlipFormScreen';

export type PayrollParamList = {
  /** `month` is `YYYY-MM` and defaults to the current month. */
  Payroll: { month?: string };
  /** Without `slipId` it creates a slip. */
  SalarySlipForm: { month: string; slipId?: string };
  OwnSalarySlips: undefined;
  OwnSalarySlip: { month: string };
};

export const payrollFeature: AppFeature = {
  screens: {
    Payroll: { component: restrictToAdmins(PayrollScreen, 'payroll.title') },
    SalarySlipForm: { component: restrictToAdmins(SalarySlipFormScreen, 'payroll.title') },
    OwnSalarySlips: { component: OwnSalarySlipsScreen },
    OwnSalarySlip: { component: OwnSalarySlipScreen, path: 'salary-slips/:month' },
  },
  managementTiles: [
    { order: 40, isVisible: (org) => hasHrFeatures(org) && isAdmin(org), Component: PayrollTile },
  ],
};
