import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { RequestRow } from '@/app/screens/approvals/components/RequestRow';
import { Button } from '@/src/components/Button';
import { Card, RowGroup, SectionTitle } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { Row } from '@/src/components/Layout';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { isAccessError } from '@/src/components/states/ErrorState';
import { QueryView } from '@/src/components/states/QueryView';
import { CHECK_IN_KINDS } from '@/src/features/attendance/checkInRules';
import { CHECK_IN_RESOURCE } from '@/src/features/attendance/checkInWrites';
import { useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { applyPendingChanges } from '@/src/features/outbox/pendingChanges';
import { useOutboxEntries } from '@/src/features/outbox/usePendingChanges';
import { useAllPages } from '@/src/hooks/useAllPages';
import { useTranslation } from '@/src/i18n';
import {
  api,
  useGetAttendanceDayQuery,
  type AttendanceDayDetail,
  type GetAttendanceDayApiArg,
} from '@/src/services/api/generated';
import { CheckInCard, MissingCheckInCard } from './components/CheckInCard';
import { FlagTag } from './components/FlagTag';

function DaySummary({ day }: { day: AttendanceDayDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatWorkHours, formatDuration, describeDayType } = useAttendanceText();
  const { flags, rule, calendarException, workedMinutes } = day;

  return (
    <Card>
      {flags.length > 0 && (
        <Row canWrap gap="xs">
          {flags.map((flag) => (
            <FlagTag key={flag} flag={flag} />
          ))}
        </Row>
      )}
      <DetailRow
        label={t('attendance.day.type')}
        value={[describeDayType(day), calendarException?.name].filter(Boolean).join(' · ')}
      />
      <DetailRow
        label={t('attendance.rules.rule')}
        value={rule?.name ?? t('attendance.noRule.title')}
      />
      {rule && <DetailRow label={t('attendance.day.workHours')} value={formatWorkHours(rule)} />}
      {workedMinutes > 0 && (
        <DetailRow label={t('attendance.worked')} value={formatDuration(workedMinutes)} />
      )}
    </Card>
  );
}

function CurrentCheckIns({ day }: { day: AttendanceDayDetail }): (ReactElement | null)[] {
  const checkIns = applyPendingChanges(
    day.checkIns,
    useOutboxEntries(CHECK_IN_RESOURCE),
    CHECK_IN_RESOURCE,
  ).filter(({ userId, workDate }) => userId === day.user.id && workDate === day.date);

  return CHECK_IN_KINDS.map((kind) => {
    const checkIn = checkIns.findLast((candidate) => candidate.kind === kind);
    if (checkIn) {
      return <CheckInCard key={kind} checkIn={checkIn} memberName={day.user.displayName} />;
    }
    return day.missingKinds.includes(kind) ? <MissingCheckInCard key={kind} kind={kind} /> : null;
  });
}

function SupersededCheckIns({
  dayKey,
  memberName,
}: {
  dayKey: GetAttendanceDayApiArg;
  memberName: string;
}): ReactElement {
  const { t } = useTranslation();
  const { data: checkIns = [] } = useAllPages(api.endpoints.listCheckIns, {
    ...dayKey,
    status: 'superseded',
  });

  return (
    <>
      {checkIns.length > 0 && <SectionTitle title={t('attendance.day.superseded')} />}
      {checkIns.map((checkIn) => (
        <CheckInCard key={checkIn.id} checkIn={checkIn} memberName={memberName} />
      ))}
    </>
  );
}

export function AttendanceDayScreen({
  navigation,
  route,
}: RootStackScreenProps<'AttendanceDay'>): ReactElement {
  const { userId, date } = route.params;
  const { t, formatWithOptions } = useTranslation();
  const org = useCurrentOrg();
  const dayKey = { orgId: org.id, userId, date };
  const query = useGetAttendanceDayQuery(dayKey);
  const visibleDay = isAccessError(query.error) ? undefined : query.data;
  const correction = visibleDay?.suggestedCorrection;

  return (
    <Screen
      title={
        visibleDay
          ? formatWithOptions(visibleDay.date, { weekday: 'long', month: 'short', day: 'numeric' })
          : t('attendance.title')
      }
      subtitle={visibleDay?.user.displayName}
      footer={
        correction && (
          <Button
            label={t('attendance.day.requestCorrection')}
            onPress={() =>
              navigation.navigate('ApprovalForm', {
                templateId: correction.templateId,
                initialValues: correction.values,
              })
            }
          />
        )
      }
    >
      <QueryView query={query}>
        {(day) => (
          <ScrollContent onRefresh={query.refetch}>
            <DaySummary day={day} />
            <CurrentCheckIns day={day} />
            {day.requests.length > 0 && (
              <>
                <SectionTitle title={t('attendance.day.approvals')} />
                <RowGroup>
                  {day.requests.map((request) => (
                    <RequestRow key={request.id} request={request} />
                  ))}
                </RowGroup>
              </>
            )}
            {isAdmin(org) && (
              <SupersededCheckIns dayKey={dayKey} memberName={day.user.displayName} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
