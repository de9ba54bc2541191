import type { ReactElement } from 'react';
import { EmptyState } from '@/src/components/states/EmptyState';
import { NoResults } from '@/src/components/states/NoResults';
import { useTranslation } from '@/src/i18n';

/** The empty state of a list of people that has a search field and filters. */
export function NoMatchingMembers({ searchText }: { searchText?: string }): ReactElement {
  const { t } = useTranslation();
  if (searchText) return <NoResults searchText={searchText} />;
  return (
    <EmptyState icon="people" title={t('members.noMatch.title')} hint={t('members.noMatch.hint')} />
  );
}
