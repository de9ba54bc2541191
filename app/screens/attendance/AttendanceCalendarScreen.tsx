import { useState, type ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/Layout';
import { MonthStepper } from '@/src/components/MonthStepper';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { QueryView } from '@/src/components/states/QueryView';
import { Typography } from '@/src/components/Typography';
import { useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import { useOrgClock } from '@/src/features/attendance/useOrgClock';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { useGetAttendanceMonthQuery } from '@/src/services/api/generated';
import { AttendanceCalendar } from './components/AttendanceCalendar';
import { TotalTags } from './components/CountTags';

export function AttendanceCalendarScreen({
  navigation,
  route,
}: RootStackScreenProps<'AttendanceCalendar'>): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useAttendanceText();
  const { today } = useOrgClock();
  const user = useCurrentUser();
  const [selectedMonth, setSelectedMonth] = useState(route.params?.month);
  const month = selectedMonth ?? today.slice(0, 7);
  const userId = route.params?.person.id ?? user.id;
  const {
    currentData: data,
    error,
    refetch,
  } = useGetAttendanceMonthQuery({ orgId: useCurrentOrg().id, userId, month });
  const templateId = data?.leaveTemplateId;
  const initialValues = { startDate: today, endDate: today, portion: 'full' };

  return (
    <Screen
      title={route.params?.person.displayName ?? t('attendance.calendar.title')}
      headerContent={<MonthStepper month={month} onChange={setSelectedMonth} />}
      footer={
        templateId && (
          <Button
            label={t('attendance.calendar.requestLeave')}
            onPress={() => navigation.navigate('ApprovalForm', { templateId, initialValues })}
          />
        )
      }
    >
      <QueryView query={{ data, error, refetch }}>
        {({ days, totals }) => (
          <ScrollContent onRefresh={refetch}>
            <AttendanceCalendar
              month={month}
              today={today}
              days={days}
              onSelect={(date) => navigation.navigate('AttendanceDay', { userId, date })}
            />
            <Card>
              <Column accessible>
                <Typography variant="secondary" color="secondaryText">
                  {t('attendance.worked')}
                </Typography>
                <Typography variant="display">{formatDuration(totals.workedMinutes)}</Typography>
              </Column>
              <TotalTags totals={totals} />
            </Card>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
