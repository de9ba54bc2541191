import { useState, type ReactElement } from 'react';
import { DepartmentFilter } from '@/app/components/departments/DepartmentFilter';
import { useExport } from '@/app/hooks/useExport';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { parsePickerValue } from '@/src/components/form/DateField';
import { MonthStepper } from '@/src/components/MonthStepper';
import { Screen } from '@/src/components/screen/Screen';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { WeekStrip } from '@/src/components/WeekStrip';
import { useAttendanceRules } from '@/src/features/attendance/rules';
import { useOrgClock } from '@/src/features/attendance/useOrgClock';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { toIsoDate } from '@/src/utils/dates';
import { DailyReport } from './components/DailyReport';
import { MonthlyReport } from './components/MonthlyReport';
import { RuleList } from './components/RuleList';

const TABS = ['daily', 'monthly', 'rules'] as const;

export function AttendanceReportScreen({
  route,
}: RootStackScreenProps<'AttendanceReport'>): ReactElement {
  const { t, formatMonth } = useTranslation();
  const { DatePicker } = useServices().device;
  const { today } = useOrgClock();
  const ruleQuery = useAttendanceRules();
  const { exportFile, progressDialog } = useExport();
  const [tab, setTab] = useState<(typeof TABS)[number]>('daily');
  const [selectedDate, setSelectedDate] = useState(route.params?.date);
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const [departmentId, setDepartmentId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = selectedDate ?? today;
  const month = selectedMonth ?? date.slice(0, 7);

  function exportReport(): void {
    if (tab === 'daily') exportFile({ kind: 'dailyAttendance', date, departmentId });
    else exportFile({ kind: 'monthlyAttendance', month, departmentId });
  }

  const tabs = (
    <SegmentedControl
      value={tab}
      onChange={setTab}
      options={TABS.map((value) => ({ value, label: t(`attendance.report.tabs.${value}`) }))}
    />
  );
  const reportProps = {
    tabs,
    departmentId,
    departmentFilter: <DepartmentFilter value={departmentId} onChange={setDepartmentId} />,
  };
  const headerContents = {
    daily: <WeekStrip date={date} onChange={setSelectedDate} />,
    monthly: <MonthStepper month={month} onChange={setSelectedMonth} />,
    rules: null,
  };

  return (
    <Screen
      title={t('attendance.title')}
      subtitle={tab === 'daily' ? formatMonth(date) : undefined}
      headerContent={headerContents[tab]}
      actions={[
        tab === 'daily' && {
          icon: 'calendar-outline',
          label: t('attendance.report.chooseDate'),
          onPress: () => setIsPickerOpen(true),
        },
        tab !== 'rules' && {
          icon: 'share-outline',
          label: t('exports.action'),
          onPress: exportReport,
        },
      ]}
    >
      {tab === 'daily' && (
        <DailyReport {...reportProps} date={date} hasNoRule={ruleQuery.data?.length === 0} />
      )}
      {tab === 'monthly' && <MonthlyReport {...reportProps} month={month} />}
      {tab === 'rules' && <RuleList tabs={tabs} query={ruleQuery} />}
      <DatePicker
        isVisible={isPickerOpen}
        mode="date"
        value={parsePickerValue(date, 'date')}
        onCancel={() => setIsPickerOpen(false)}
        onConfirm={(pickedDate) => {
          setIsPickerOpen(false);
          setSelectedDate(toIsoDate(pickedDate));
        }}
      />
      {progressDialog}
    </Screen>
  );
}
