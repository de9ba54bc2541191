import type { ReactElement, ReactNode } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { RowGroup } from '@/src/components/Card';
import { FloatingButton } from '@/src/components/FloatingButton';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { QueryList } from '@/src/components/states/QueryList';
import { useAttendanceText } from '@/src/features/attendance/useAttendanceText';
import { useDepartmentTree } from '@/src/features/departments/useDepartmentTree';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import type { ListQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import type { AttendanceRule } from '@/src/services/api/generated';
import { NoRuleState } from './NoRuleState';

interface RuleListProps {
  query: ListQuery<PendingRecord<AttendanceRule>>;
  tabs: ReactNode;
}

export function RuleList({ query, tabs }: RuleListProps): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { formatWorkHours, formatDistance } = useAttendanceText();
  const { data: departments = [] } = useDepartmentTree();

  function describeScope({ isDefault, departmentIds }: AttendanceRule): string {
    if (isDefault) return t('attendance.rules.default');
    if (departmentIds.length === 0) return t('departments.none');
    return departments
      .filter(({ id }) => departmentIds.includes(id))
      .map(({ name }) => name)
      .join(t('common.listSeparator'));
  }

  return (
    <>
      <QueryList
        query={query}
        header={
          <>
            {tabs}
            <RowGroup>
              <ListRow
                leading={<IconTile icon="sunny" tone="warning" />}
                title={t('attendance.exceptions.title')}
                hasChevron
                onPress={() => navigation.navigate('CalendarExceptions')}
              />
            </RowGroup>
          </>
        }
        getSectionTitle={() => t('attendance.rules.section')}
        renderItem={({ item: rule }) => (
          <ListRow
            leading={<IconTile icon={rule.endTime < rule.startTime ? 'moon' : 'business'} />}
            title={rule.name}
            subtitle={`${formatWorkHours(rule)} · ${formatDistance(rule.radiusM)}\n${describeScope(rule)}`}
            subtitleLineCount={4}
            tag={<SyncTag entry={rule.outboxEntry} />}
            hasChevron
            onPress={() =>
              navigation.navigate('AttendanceRuleForm', { rule, isDefault: rule.isDefault })
            }
          />
        )}
        emptyState={<NoRuleState />}
      />
      {Boolean(query.data?.length) && (
        <FloatingButton
          label={t('attendance.rules.add')}
          onPress={() => navigation.navigate('AttendanceRuleForm', { isDefault: false })}
        />
      )}
    </>
  );
}
