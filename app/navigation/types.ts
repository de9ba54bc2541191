import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParamList } from '../screens/account';
import type { AffairsParamList } from '../screens/affairs';
import type { AppLockParamList } from '../screens/appLock';
import type { ApprovalsParamList } from '../screens/approvals';
import type { AttendanceParamList } from '../screens/attendance';
import type { AuditParamList } from '../screens/audit';
import type { ChatParamList } from '../screens/chat';
import type { CirclesParamList } from '../screens/circles';
import type { CommunityParamList } from '../screens/community';
import type { CustomersParamList } from '../screens/customers';
import type { DepartmentsParamList } from '../screens/departments';
import type { EmployeeRecordsParamList } from '../screens/employeeRecords';
import type { EquipmentParamList } from '../screens/equipment';
import type { EventsParamList } from '../screens/events';
import type { ExportsParamList } from '../screens/exports';
import type { FilesParamList } from '../screens/files';
import type { HrParamList } from '../screens/hr';
import type { ImportsParamList } from '../screens/imports';
import type { InvitationsParamList } from '../screens/invitations';
import type { MediaParamList } from '../screens/media';
import type { MembersParamList } from '../screens/members';
import type { NewsParamList } from '../screens/news';
import type { NotesParamList } from '../screens/notes';
import type { NotificationsParamList } from '../screens/notifications';
import type { OrgsParamList } from '../screens/orgs';
import type { OutboxParamList } from '../screens/outbox';
import type { PayrollParamList } from '../screens/payroll';
import type { RecruitmentParamList } from '../screens/recruitment';
import type { RedPacketsParamList } from '../screens/redPackets';
import type { RoomsParamList } from '../screens/rooms';
import type { SearchParamList } from '../screens/search';
import type { SettingsParamList } from '../screens/settings';
import type { TasksParamList } from '../screens/tasks';
import type { WalletParamList } from '../screens/wallet';
import type { WebsiteParamList } from '../screens/website';
import type { TabName } from './PillTabBar';

type ShellParamList = {
  SignIn: undefined;
  SignInCode: { identifier: string };
  ServerAddress: undefined;
  AccountLoading: undefined;
  DisplayName: undefined;
  Welcome: undefined;
  Tabs: { screen: TabName } | undefined;
};

export type RootStackParamList = ShellParamList &
  AccountParamList &
  AffairsParamList &
  AppLockParamList &
  ApprovalsParamList &
  AttendanceParamList &
  AuditParamList &
  ChatParamList &
  CirclesParamList &
  CommunityParamList &
  CustomersParamList &
  DepartmentsParamList &
  EmployeeRecordsParamList &
  EquipmentParamList &
  EventsParamList &
  ExportsParamList &
  FilesParamList &
  HrParamList &
  ImportsParamList &
  InvitationsParamList &
  MediaParamList &
  MembersParamList &
  NewsParamList &
  NotesParamList &
  NotificationsParamList &
  OrgsParamList &
  OutboxParamList &
  PayrollParamList &
  RecruitmentParamList &
  RedPacketsParamList &
  RoomsParamList &
  SearchParamList &
  SettingsParamList &
  TasksParamList &
  WalletParamList &
  WebsiteParamList;

export type ScreenName = keyof RootStackParamList;
export type RootStackScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenDefinitions = {
  [Name in ScreenName]?: {
    component: ComponentType<RootStackScreenProps<Name>>;
    /** Opens the screen for the link `/orgs/{orgId}/<path>`. Link parameters arrive as strings. */
    path?: string;
    options?: NativeStackNavigationOptions;
  };
};
