import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { RowGroup } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { useListInvitationsQuery } from '@/src/services/api/generated';

/** The roster's entry for the invited people whose name matches `searchText`. */
export function InvitedPeopleRow({ searchText }: { searchText?: string }): ReactElement | null {
  const navigation = useRootNavigation();
  const { t, formatNumber } = useTranslation();
  const { currentData: page } = useListInvitationsQuery({
    orgId: useCurrentOrg().id,
    searchText,
    limit: 3,
  });
  if (!page?.totalCount) return null;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile isRound icon="mail" />}
        title={t('invitations.title')}
        subtitle={page.items.map(({ name }) => name).join(t('common.listSeparator'))}
        value={formatNumber(page.totalCount)}
        hasChevron
        onPress={() => navigation.navigate('Invitations', { searchText })}
      />
    </RowGroup>
  );
}
