import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { startReportRefresh } from '@/src/features/attendance/reportRefreshProcess';
import { hasHrFeatures, isAdmin } from '@/src/features/orgs/currentOrg';
import type { AttendanceRule, CalendarException, UserSummary } from '@/src/services/api/generated';
import { AttendanceCalendarScreen } from './AttendanceCalendarScreen';
import { AttendanceDayScreen } from './AttendanceDayScreen';
import { AttendanceReportScreen } from './AttendanceReportScreen';
import { CalendarExceptionFormScreen } from './CalendarExceptionFormScreen';
import { CalendarExceptionsScreen } from './CalendarExceptionsScreen';
import { CheckInScreen } from './CheckInScreen';
import { AttendanceTodayCard } from './components/AttendanceTodayCard';
import { CheckInStatusCard } from './components/CheckInStatusCard';
import { RuleFormScreen } from './RuleFormScreen';

export type AttendanceParamList = {
  CheckIn: undefined;
  /** Defaults to the user's own calendar and the current month. */
  AttendanceCalendar: { person: UserSummary; month: string } | undefined;
  AttendanceDay: { userId: string; date: string };
  AttendanceReport: { date: string } | undefined;
  AttendanceRuleForm: { isDefault: boolean; rule?: AttendanceRule };
  CalendarExceptions: undefined;
  CalendarExceptionForm: { exception?: CalendarException };
};

export const attendanceFeature: AppFeature = {
  screens: {
    CheckIn: { component: CheckInScreen, path: 'check-in' },
    AttendanceCalendar: { component: AttendanceCalendarScreen },
    AttendanceDay: { component: AttendanceDayScreen, path: 'attendance-days/:userId/:date' },
    AttendanceReport: {
      component: restrictToAdmins(AttendanceReportScreen, 'attendance.title'),
      path: 'attendance-reports/:date',
    },
    AttendanceRuleForm: { component: restrictToAdmins(RuleFormScreen, 'attendance.rules.rule') },
    CalendarExceptions: {
      component: restrictToAdmins(CalendarExceptionsScreen, 'attendance.exceptions.title'),
    },
    CalendarExceptionForm: {
      component: restrictToAdmins(CalendarExceptionFormScreen, 'attendance.exceptions.title'),
    },
  },
  sessionProcesses: [startReportRefresh],
  quickActions: [
    {
      order: 60,
      labelKey: 'attendance.in.action',
      icon: 'location',
      color: 'teal',
      isVisible: hasHrFeatures,
      onPress: (navigation) => navigation.navigate('CheckIn'),
    },
  ],
  managementCards: [
    {
      order: 10,
      isVisible: (org) => hasHrFeatures(org) && isAdmin(org),
      Component: AttendanceTodayCard,
    },
  ],
  meCards: [{ order: 10, isVisible: hasHrFeatures, Component: CheckInStatusCard }],
};
