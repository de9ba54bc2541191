import { accountModule } from './account/index.js';
import { approvalsModule } from './approvals/index.js';
import { articlesModule } from './articles/index.js';
import { attendanceModule } from './attendance/index.js';
import { auditModule } from './audit/index.js';
import { authModule } from './auth/index.js';
import { chatModule } from './chat/index.js';
import { circlesModule } from './circles/index.js';
import { communityModule } from './community/index.js';
import { customersModule } from './customers/index.js';
import { departmentsModule } from './departments/index.js';
import { devicesModule } from './devices/index.js';
import { employeeRecordsModule } from './employeeRecords/index.js';
import { employeesModule } from './employees/index.js';
import { equipmentModule } from './equipment/index.js';
import { eventsModule } from './events/index.js';
import { exportsModule } from './exports/index.js';
import { fileItemsModule } from './fileItems/index.js';
import { importsModule } from './imports/index.js';
import { invitationsModule } from './invitations/index.js';
import { mediaModule } from './media/index.js';
import { membersModule } from './members/index.js';
import { notesModule } from './notes/index.js';
import { notificationsModule } from './notifications/index.js';
import { orgsModule } from './orgs/index.js';
import { payrollModule } from './payroll/index.js';
import { pdfViewerModule } from './pdfViewer/index.js';
import { publicSiteModule } from './publicSite/index.js';
import { recruitmentModule } from './recruitment/index.js';
import { redPacketsModule } from './redPackets/index.js';
import { remindersModule } from './reminders/index.js';
import { roomsModule } from './rooms/index.js';
import { searchModule } from './search/index.js';
import type { ServerModule } from './serverModule.js';
import { systemModule } from './system/index.js';
import { tasksModule } from './tasks/index.js';
import { usersModule } from './users/index.js';
import { walletModule } from './wallet/index.js';
import { websiteModule } from './website/index.js';

export const serverModules: ServerModule[] = [
  accountModule,
  approvalsModule,
  articlesModule,
  attendanceModule,
  auditModule,
  authModule,
  chatModule,
  circlesModule,
  communityModule,
  customersModule,
  departmentsModule,
  devicesModule,
  employeeRecordsModule,
  employeesModule,
  equipmentModule,
  eventsModule,
  exportsModule,
  fileItemsModule,
  importsModule,
  invitationsModule,
  mediaModule,
  membersModule,
  notesModule,
  notificationsModule,
  orgsModule,
  payrollModule,
  pdfViewerModule,
  publicSiteModule,
  recruitmentModule,
  redPacketsModule,
  remindersModule,
  roomsModule,
  searchModule,
  systemModule,
  tasksModule,
  usersModule,
  walletModule,
  websiteModule,
];
