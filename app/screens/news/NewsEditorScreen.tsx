import { useState, type ReactElement } from 'react';
import { AccessDenied } from '@/app/components/AccessDenied';
import { FilterChips } from '@/src/components/FilterChips';
import { Screen } from '@/src/components/screen/Screen';
import { canWriteArticles, type ArticleStatus } from '@/src/features/news/articles';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { ArticleList } from './components/ArticleList';

const STATUSES: ArticleStatus[] = ['all', 'draft', 'published'];

export function NewsEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const [status, setStatus] = useState<ArticleStatus>('all');
  const options = STATUSES.map((value) => ({ value, label: t(`news.filters.${value}`) }));

  return (
    <Screen title={t('news.editor')}>
      {canWriteArticles(org) ? (
        <ArticleList
          key={status}
          status={status}
          header={<FilterChips options={options} value={status} onChange={setStatus} />}
        />
      ) : (
        <AccessDenied />
      )}
    </Screen>
  );
}
