import type { ReactElement } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FloatingButton } from '@/src/components/FloatingButton';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePendingList } from '@/src/features/outbox/usePendingChanges';
import { sortJobOpenings } from '@/src/features/recruitment/boardRules';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api, type JobOpening } from '@/src/services/api/generated';

export function JobOpeningsScreen({
  navigation,
}: RootStackScreenProps<'JobOpenings'>): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const query = usePendingList(
    'job-openings',
    usePagedQuery(api.endpoints.listJobOpenings, { orgId }),
    sortJobOpenings,
  );
  const addButton = {
    label: t('recruitment.addOpening'),
    onPress: () => navigation.navigate('JobOpeningForm', {}),
  };

  function describeProgress({ candidateCount, hiredCount, headcount }: JobOpening): string {
    return [
      t('recruitment.candidateCount', { count: candidateCount }),
      t('recruitment.hiredCount', { hiredCount, headcount }),
    ].join(' · ');
  }

  return (
    <Screen title={t('recruitment.title')}>
      <QueryList
        query={query}
        getSectionTitle={(opening) => t(opening.open ? 'recruitment.open' : 'recruitment.closed')}
        renderItem={({ item }) => (
          <ListRow
            leading={<IconTile icon="briefcase" tone={item.open ? 'info' : 'neutral'} />}
            title={item.title}
            subtitle={describeProgress(item)}
            tag={<SyncTag entry={item.outboxEntry} />}
            hasChevron
            onPress={() => navigation.navigate('CandidateBoard', { openingId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="briefcase"
            title={t('recruitment.empty.title')}
            hint={t('recruitment.empty.hint')}
            action={addButton}
          />
        }
      />
      <FloatingButton {...addButton} listQuery={query} />
    </Screen>
  );
}
