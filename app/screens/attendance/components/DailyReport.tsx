import { useState, type ReactElement, type ReactNode } from 'react';
import { Card } from '@/src/components/Card';
import { FilterMenu } from '@/src/components/FilterMenu';
import { Row } from '@/src/components/Layout';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import {
  api,
  useGetDailyAttendanceCountsQuery,
  type AttendanceFlag,
} from '@/src/services/api/generated';
import { CountsChart } from './CountsChart';
import { CountTags } from './CountTags';
import { DailyReportRow } from './DailyReportRow';
import { ATTENDANCE_FLAGS } from './FlagTag';
import { NoRuleState } from './NoRuleState';

const UNCHARTED_FLAGS: AttendanceFlag[] = ['early', 'outside', 'unverified', 'incomplete', 'leave'];

interface DailyReportProps {
  date: string;
  departmentId: string | undefined;
  hasNoRule: boolean;
  tabs: ReactNode;
  departmentFilter: ReactNode;
}

export function DailyReport({
  date,
  departmentId,
  hasNoRule,
  tabs,
  departmentFilter,
}: DailyReportProps): ReactElement {
  const { t } = useTranslation();
  const [flag, setFlag] = useState<AttendanceFlag>();
  const scope = { orgId: useCurrentOrg().id, date, departmentId };
  const {
    currentData: counts,
    error,
    refetch: refetchCounts,
  } = useGetDailyAttendanceCountsQuery(scope);
  const rowQuery = usePagedQuery(api.endpoints.listDailyAttendance, { ...scope, flag });
  const isFiltered = Boolean(flag ?? departmentId);
  const emptyReason = isFiltered ? 'noMatch' : 'dayOff';
  // A filtered report keeps its header after a failure, so that the filter can be cleared.
  const hasLoadFailed = !isFiltered && !rowQuery.data && rowQuery.error !== undefined;

  return (
    <QueryList
      query={{ ...rowQuery, refetch: () => Promise.all([rowQuery.refetch(), refetchCounts()]) }}
      header={
        <>
          {tabs}
          {!hasNoRule && !hasLoadFailed && (
            <>
              <Card>
                <CountsChart data={counts} error={error} refetch={refetchCounts} />
                {counts && <CountTags counts={counts} flags={UNCHARTED_FLAGS} />}
              </Card>
              <Row canWrap>
                {departmentFilter}
                <FilterMenu
                  label={t('attendance.report.result')}
                  clearLabel={t('attendance.report.everyone')}
                  options={ATTENDANCE_FLAGS.map((value) => ({
                    value,
                    label: t(`attendance.flags.${value}`),
                  }))}
                  value={flag}
                  onChange={setFlag}
                />
              </Row>
            </>
          )}
        </>
      }
      getSectionTitle={({ section }) => t(`attendance.report.sections.${section}`)}
      renderItem={({ item }) => <DailyReportRow row={item} />}
      emptyState={
        hasNoRule ? (
          <NoRuleState />
        ) : (
          <EmptyState
            icon="cafe"
            title={t(`attendance.report.${emptyReason}.title`)}
            hint={t(`attendance.report.${emptyReason}.hint`)}
          />
        )
      }
    />
  );
}
