import { useState, type ReactElement } from 'react';
import { MemberFilter } from '@/app/components/members/MemberFilter';
import { Avatar } from '@/src/components/Avatar';
import { FilterMenu } from '@/src/components/FilterMenu';
import { Row } from '@/src/components/Layout';
import { ListRow, UNLIMITED_LINE_COUNT } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { hasHrFeatures, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api, type AuditCategory, type UserSummary } from '@/src/services/api/generated';

const CATEGORIES: AuditCategory[] = [
  'membership',
  'organization',
  'approvals',
  'attendance',
  'payroll',
  'website',
  'export',
];
const HR_CATEGORIES: AuditCategory[] = ['attendance', 'payroll'];

export function AuditLogScreen(): ReactElement {
  const { t, language, formatDay, formatTime } = useTranslation();
  const org = useCurrentOrg();
  const [category, setCategory] = useState<AuditCategory>();
  const [actor, setActor] = useState<UserSummary>();
  const query = usePagedQuery(api.endpoints.listAuditEntries, {
    orgId: org.id,
    category,
    actorId: actor?.id,
  });
  const categories = CATEGORIES.filter(
    (value) => hasHrFeatures(org) || !HR_CATEGORIES.includes(value),
  );

  return (
    <Screen title={t('audit.title')}>
      <QueryList
        query={query}
        header={
          <Row canWrap>
            <FilterMenu
              label={t('audit.area')}
              clearLabel={t('audit.allAreas')}
              options={categories.map((value) => ({
                value,
                label: t(`audit.categories.${value}`),
              }))}
              value={category}
              onChange={setCategory}
            />
            <MemberFilter label={t('audit.person')} value={actor} onChange={setActor} />
          </Row>
        }
        getSectionTitle={({ createdAt }) => formatDay(createdAt)}
        renderItem={({ item }) => (
          <ListRow
            leading={<Avatar person={item.actor} />}
            title={item.actor.displayName}
            subtitle={item.summary[language]}
            subtitleLineCount={UNLIMITED_LINE_COUNT}
            value={formatTime(item.createdAt)}
          />
        )}
        emptyState={
          <EmptyState
            icon="shield-checkmark"
            title={t('audit.empty.title')}
            hint={t('audit.empty.hint')}
          />
        }
      />
    </Screen>
  );
}
