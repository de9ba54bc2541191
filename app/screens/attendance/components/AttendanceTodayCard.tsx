import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Card } from '@/src/components/Card';
import { Row } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { useAttendanceRules } from '@/src/features/attendance/rules';
import { useOrgClock } from '@/src/features/attendance/useOrgClock';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { useGetDailyAttendanceCountsQuery } from '@/src/services/api/generated';
import { CountsChart } from './CountsChart';

export function AttendanceTodayCard(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const hasNoRule = useAttendanceRules().data?.length === 0;
  const { currentData, error, refetch } = useGetDailyAttendanceCountsQuery({
    orgId: useCurrentOrg().id,
    date: useOrgClock().today,
  });

  function openAttendance(): void {
    if (hasNoRule) navigation.navigate('AttendanceRuleForm', { isDefault: true });
    else navigation.navigate('AttendanceReport');
  }

  return (
    <Card>
      <Row canWrap>
        <Typography role="heading" weight="semibold" style={styles.title}>
          {t('attendance.report.today')}
        </Typography>
        <Touchable hitSlop={SPACING.md} onPress={openAttendance}>
          <Typography variant="secondary" weight="semibold" color="link">
            {t(hasNoRule ? 'attendance.rules.setUp' : 'attendance.report.tabs.daily')}
          </Typography>
        </Touchable>
      </Row>
      {hasNoRule ? (
        <Typography variant="secondary" color="secondaryText">
          {t('attendance.noRule.adminHint')}
        </Typography>
      ) : (
        <CountsChart data={currentData} error={error} refetch={refetch} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
