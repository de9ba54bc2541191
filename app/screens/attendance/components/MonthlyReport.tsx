import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { NoMatchingMembers } from '@/app/components/members/NoMatchingMembers';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { Column, Row } from '@/src/components/Layout';
import { RowFrame } from '@/src/components/ListRow';
import { SearchField } from '@/src/components/SearchField';
import { QueryList } from '@/src/components/states/QueryList';
import { Typography } from '@/src/components/Typography';
import { useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useSearchText } from '@/src/hooks/useSearchText';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';
import { TotalTags } from './CountTags';

interface MonthlyReportProps {
  month: string;
  departmentId: string | undefined;
  tabs: ReactNode;
  departmentFilter: ReactNode;
}

export function MonthlyReport({
  month,
  departmentId,
  tabs,
  departmentFilter,
}: MonthlyReportProps): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { formatDuration } = useAttendanceText();
  const { searchText, searchFieldProps } = useSearchText();
  const query = usePagedQuery(api.endpoints.listMonthlyAttendance, {
    orgId: useCurrentOrg().id,
    month,
    departmentId,
    searchText,
  });

  return (
    <QueryList
      query={query}
      header={
        <>
          {tabs}
          <SearchField {...searchFieldProps} placeholder={t('members.searchByName')} />
          <Row>{departmentFilter}</Row>
        </>
      }
      renderItem={({ item }) => (
        <RowFrame
          leading={<Avatar person={item.user} />}
          onPress={() => navigation.navigate('AttendanceCalendar', { person: item.user, month })}
        >
          <Column isFlexible gap="xs">
            <Row canWrap gap="xs">
              <Typography weight="semibold" numberOfLines={1} style={styles.title}>
                {item.user.displayName}
              </Typography>
              <Typography variant="secondary" color="secondaryText" isTabular>
                {formatDuration(item.workedMinutes)}
              </Typography>
            </Row>
            <TotalTags totals={item} />
          </Column>
        </RowFrame>
      )}
      emptyState={<NoMatchingMembers searchText={searchText} />}
    />
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
