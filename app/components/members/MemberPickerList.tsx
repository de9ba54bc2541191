import { useState, type ReactElement, type ReactNode } from 'react';
import { Avatar } from '@/src/components/Avatar';
import { ListRow } from '@/src/components/ListRow';
import { SearchField } from '@/src/components/SearchField';
import { SelectionMark } from '@/src/components/SelectionMark';
import { EmptyState } from '@/src/components/states/EmptyState';
import { NoResults } from '@/src/components/states/NoResults';
import { QueryList } from '@/src/components/states/QueryList';
import { useMemberSearch } from '@/src/features/members/useMemberSearch';
import { useTranslation } from '@/src/i18n';
import type { Member } from '@/src/services/api/generated';

interface MemberPickerListProps {
  onPress: (member: Member) => void;
  /** Turns the rows into checkboxes. */
  selectedIds?: string[];
  excludedIds?: string[];
  header?: ReactNode;
}

export function MemberPickerList({
  onPress,
  selectedIds,
  excludedIds = [],
  header,
}: MemberPickerListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useMemberSearch(searchText);

  return (
    <QueryList
      query={{ ...query, data: query.data?.filter((member) => !excludedIds.includes(member.id)) }}
      header={
        <>
          <SearchField
            value={searchText}
            onChange={setSearchText}
            placeholder={t('members.searchByName')}
          />
          {header}
        </>
      }
      renderItem={({ item }) => (
        <ListRow
          role={selectedIds ? 'checkbox' : 'button'}
          aria-checked={selectedIds?.includes(item.id)}
          leading={<Avatar person={item} />}
          title={item.displayName}
          subtitle={item.position}
          trailing={selectedIds && <SelectionMark isSelected={selectedIds.includes(item.id)} />}
          onPress={() => onPress(item)}
        />
      )}
      emptyState={
        searchText ? (
          <NoResults searchText={searchText} />
        ) : (
          <EmptyState
            icon="people"
            title={t('members.noOthers.title')}
            hint={t('members.noOthers.hint')}
          />
        )
      }
    />
  );
}
