import { useCallback } from 'react';
import { usePagedQuery, type ListQuery, type QueryState } from '@/src/hooks/usePagedQuery';
import {
  api,
  useGetArticleQuery,
  type Article,
  type ArticleSummary,
  type ListArticlesApiArg,
  type Org,
} from '@/src/services/api/generated';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { PendingRecord } from '../outbox/pendingChanges';
import { usePendingList, usePendingRecord } from '../outbox/usePendingChanges';

export const MAX_ARTICLE_LENGTH = 100_000;

export type ArticleStatus = NonNullable<ListArticlesApiArg['status']>;

export function canWriteArticles(org: Org): boolean {
  return org.role !== 'member';
}

/** Repeats the server's filter and order, for a list that includes unsent changes. */
function arrangeArticles(articles: ArticleSummary[], status: ArticleStatus): ArticleSummary[] {
  if (status !== 'published') {
    return articles
      .filter((article) => status === 'all' || article.publishedAt === null)
      .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
  }
  return articles
    .filter((article) => article.publishedAt !== null)
    .sort(
      (first, second) =>
        Number(second.isPinned) - Number(first.isPinned) ||
        (second.publishedAt ?? '').localeCompare(first.publishedAt ?? ''),
    );
}

export function useArticleList(status: ArticleStatus): ListQuery<PendingRecord<ArticleSummary>> {
  const { id: orgId } = useCurrentOrg();
  const query = usePagedQuery(api.endpoints.listArticles, { orgId, status });
  const arrangeItems = useCallback(
    (articles: ArticleSummary[]) => arrangeArticles(articles, status),
    [status],
  );
  return usePendingList('articles', query, arrangeItems);
}

export function useArticle(articleId: string): QueryState<PendingRecord<Article>> {
  const { id: orgId } = useCurrentOrg();
  return usePendingRecord('articles', articleId, useGetArticleQuery({ orgId, articleId }));
}
