import type { ReactElement } from 'react';
import { Button } from '@/src/components/Button';
import { MAX_PAGE_SIZE } from '@/src/constants/limits';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { useListMembersQuery, type UserSummary } from '@/src/services/api/generated';

interface SelectAllButtonProps {
  selection: UserSummary[];
  excludedIds?: string[];
  onChange: (selection: UserSummary[]) => void;
}

/** Hidden in an org with more members than one page, since no task, event or request takes more. */
export function SelectAllButton({
  selection,
  excludedIds,
  onChange,
}: SelectAllButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: page } = useListMembersQuery({ orgId: useCurrentOrg().id, limit: MAX_PAGE_SIZE });
  const members = page?.items.filter(({ id }) => !excludedIds?.includes(id)) ?? [];
  if (page?.nextCursor || members.length < 2) return null;

  const areAllSelected = members.every((member) => selection.some(({ id }) => id === member.id));
  return (
    <Button
      isFlexible
      variant="tinted"
      label={t(areAllSelected ? 'common.deselectAll' : 'common.selectAll')}
      onPress={() => onChange(areAllSelected ? [] : members)}
    />
  );
}
