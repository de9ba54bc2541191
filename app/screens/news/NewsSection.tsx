import type { ReactElement } from 'react';
import { ArticleList } from './components/ArticleList';

export function NewsSection(): ReactElement {
  return <ArticleList status="published" hasLeadArticle />;
}
