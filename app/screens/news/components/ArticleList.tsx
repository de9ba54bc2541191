import type { ReactElement, ReactNode } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { FloatingButton } from '@/src/components/FloatingButton';
import { EmptyState } from '@/src/components/states/EmptyState';
import { FeedSkeleton } from '@/src/components/states/FeedSkeleton';
import { QueryList } from '@/src/components/states/QueryList';
import { canWriteArticles, useArticleList, type ArticleStatus } from '@/src/features/news/articles';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useLastCreatedId } from '@/src/features/outbox/useLastCreatedId';
import { useTranslation } from '@/src/i18n';
import { ArticleCard, LeadArticleCard } from './ArticleCard';

interface ArticleListProps {
  status: ArticleStatus;
  header?: ReactNode;
  hasLeadArticle?: boolean;
}

export function ArticleList({ status, header, hasLeadArticle }: ArticleListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const canCreate = canWriteArticles(useCurrentOrg());
  const query = useArticleList(status);
  const lastCreatedId = useLastCreatedId('articles');
  const createButton = {
    label: t('news.create'),
    onPress: () => navigation.navigate('ArticleForm', {}),
  };
  const emptyKey = status === 'draft' ? 'noDrafts' : 'empty';

  return (
    <>
      <QueryList
        key={lastCreatedId}
        query={query}
        layout="cards"
        header={header}
        skeleton={<FeedSkeleton />}
        renderItem={({ item, index }) => {
          const ItemCard = hasLeadArticle && index === 0 ? LeadArticleCard : ArticleCard;
          return (
            <ItemCard
              article={item}
              onPress={() => navigation.navigate('Article', { articleId: item.id })}
            />
          );
        }}
        emptyState={
          <EmptyState
            icon="newspaper"
            title={t(`news.${emptyKey}.title`)}
            hint={t(`news.${emptyKey}.hint`)}
            action={canCreate && createButton}
          />
        }
      />
      {canCreate && <FloatingButton {...createButton} listQuery={query} />}
    </>
  );
}
