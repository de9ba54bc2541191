import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { startCustomerCacheEviction } from '@/src/features/customers/cacheEviction';
import type { Customer, CustomerNote } from '@/src/services/api/generated';
import { ImportResultSheet } from './components/ImportResultSheet';
import { SalesTile } from './components/SalesTile';
import { ContactImportScreen } from './ContactImportScreen';
import { CustomerAccessScreen } from './CustomerAccessScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomerListScreen } from './CustomerListScreen';
import { CustomerNoteFormScreen } from './CustomerNoteFormScreen';
import { CustomerScreen } from './CustomerScreen';

export type CustomersParamList = {
  CustomerList: undefined;
  Customer: { customerId: string; listedCustomer?: Customer };
  CustomerForm: { customer?: Customer };
  CustomerNoteForm: { customer: Customer; note?: CustomerNote };
  CustomerAccess: undefined;
  ContactImport: undefined;
};

export const customersFeature: AppFeature = {
  screens: {
    CustomerList: { component: CustomerListScreen, path: 'customers' },
    Customer: { component: CustomerScreen, path: 'customers/:customerId' },
    CustomerForm: { component: CustomerFormScreen },
    CustomerNoteForm: { component: CustomerNoteFormScreen },
    CustomerAccess: { component: restrictToAdmins(CustomerAccessScreen, 'customers.access.title') },
    ContactImport: { component: ContactImportScreen },
  },
  sessionProcesses: [startCustomerCacheEviction],
  rootWidgets: [{ order: 60, Component: ImportResultSheet }],
  managementTiles: [{ order: 20, Component: SalesTile }],
};
