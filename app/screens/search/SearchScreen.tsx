import { useState, type ReactElement } from 'react';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useTranslation } from '@/src/i18n';
import { GroupedResults } from './components/GroupedResults';
import { RecentSearches } from './components/RecentSearches';
import { SearchFrame } from './components/SearchFrame';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());

  return (
    <SearchFrame
      title={t('common.search')}
      placeholder={t('search.inOrg', { org: org.name })}
      text={typedText}
      onChangeText={setTypedText}
    >
      {searchText ? (
        <GroupedResults searchText={searchText} />
      ) : (
        <RecentSearches onPick={setTypedText} />
      )}
    </SearchFrame>
  );
}
