import type { AppFeature } from './appFeature';
import { accountFeature } from './screens/account';
import { affairsFeature } from './screens/affairs';
import { appLockFeature } from './screens/appLock';
import { approvalsFeature } from './screens/approvals';
import { attendanceFeature } from './screens/attendance';
import { auditFeature } from './screens/audit';
import { chatFeature } from './screens/chat';
import { circlesFeature } from './screens/circles';
import { communityFeature } from './screens/community';
import { customersFeature } from './screens/customers';
import { departmentsFeature } from './screens/departments';
import { employeeRecordsFeature } from './screens/employeeRecords';
import { equipmentFeature } from './screens/equipment';
import { eventsFeature } from './screens/events';
import { exportsFeature } from './screens/exports';
import { filesFeature } from './screens/files';
import { hrFeature } from './screens/hr';
import { importsFeature } from './screens/imports';
import { invitationsFeature } from './screens/invitations';
import { mediaFeature } from './screens/media';
import { membersFeature } from './screens/members';
import { newsFeature } from './screens/news';
import { notesFeature } from './screens/notes';
import { notificationsFeature } from './screens/notifications';
import { orgsFeature } from './screens/orgs';
import { outboxFeature } from './screens/outbox';
import { payrollFeature } from './screens/payroll';
import { recruitmentFeature } from './screens/recruitment';
import { redPacketsFeature } from './screens/redPackets';
import { roomsFeature } from './screens/rooms';
import { searchFeature } from './screens/search';
import { settingsFeature } from './screens/settings';
import { tasksFeature } from './screens/tasks';
import { walletFeature } from './screens/wallet';
import { websiteFeature } from './screens/website';

export const APP_FEATURES: AppFeature[] = [
  accountFeature,
  affairsFeature,
  appLockFeature,
  approvalsFeature,
  attendanceFeature,
  auditFeature,
  chatFeature,
  circlesFeature,
  communityFeature,
  customersFeature,
  departmentsFeature,
  employeeRecordsFeature,
  equipmentFeature,
  eventsFeature,
  exportsFeature,
  filesFeature,
  hrFeature,
  importsFeature,
  invitationsFeature,
  mediaFeature,
  membersFeature,
  newsFeature,
  notesFeature,
  notificationsFeature,
  orgsFeature,
  outboxFeature,
  payrollFeature,
  recruitmentFeature,
  redPacketsFeature,
  roomsFeature,
  searchFeature,
  settingsFeature,
  tasksFeature,
  walletFeature,
  websiteFeature,
];
