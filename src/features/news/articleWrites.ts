import {
  api,
  type Article,
  type ArticleSummary,
  type UpdateArticleApiArg,
} from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';
import { generateId } from '@/src/utils/ids';
import { submitWrite, type WriteOutcome } from '../outbox/submitWrite';
import { selectCurrentUser, toUserSummary } from '../profile/profile';

export type ArticleChanges = UpdateArticleApiArg['body'];

export function createArticle(
  orgId: string,
  values: Required<Omit<ArticleChanges, 'isPinned'>>,
): AppThunk<Promise<WriteOutcome>> {
  return (dispatch, getState) => {
    const { title, bodyMarkdown, coverUrl, isPublished } = values;
    const id = generateId();
    const author = toUserSummary(selectCurrentUser(getState()));
    const updatedAt = new Date().toISOString();
    const article: Article = {
      id,
      orgId,
      title,
      bodyMarkdown,
      coverUrl,
      excerpt: '',
      authorId: author.id,
      author,
      publishedAt: isPublished ? updatedAt : null,
      isPinned: false,
      updatedAt,
      canEdit: true,
    };

    return dispatch(
      submitWrite(
        api.endpoints.createArticle,
        { orgId, body: { ...values, id } },
        {
          summary: { titleKey: 'news.article', text: `${title}\n\n${bodyMarkdown}` },
          change: { resource: 'articles', recordId: id, type: 'create', fields: article },
        },
      ),
    );
  };
}

export function updateArticle(
  article: Article,
  changes: ArticleChanges,
): AppThunk<Promise<WriteOutcome>> {
  const { id: articleId, orgId, title, bodyMarkdown, isPinned } = { ...article, ...changes };
  const { isPublished = article.publishedAt !== null } = changes;
  const updatedAt = new Date().toISOString();
  const fields: Partial<Article> = {
    ...changes,
    publishedAt: isPublished ? (article.publishedAt ?? updatedAt) : null,
    isPinned: isPublished && isPinned,
    updatedAt,
  };

  return submitWrite(
    api.endpoints.updateArticle,
    { orgId, articleId, body: changes },
    {
      summary: { titleKey: 'news.article', text: `${title}\n\n${bodyMarkdown}` },
      change: { resource: 'articles', recordId: articleId, type: 'update', fields },
    },
  );
}

export function deleteArticle({
  id: articleId,
  orgId,
  title,
}: ArticleSummary): AppThunk<Promise<WriteOutcome>> {
  return submitWrite(
    api.endpoints.deleteArticle,
    { orgId, articleId },
    {
      summary: { titleKey: 'news.delete.action', text: title },
      change: { resource: 'articles', recordId: articleId, type: 'delete' },
    },
  );
}
