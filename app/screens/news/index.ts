import type { AppFeature } from '@/app/appFeature';
import { canWriteArticles } from '@/src/features/news/articles';
import type { Article } from '@/src/services/api/generated';
import { ArticleFormScreen } from './ArticleFormScreen';
import { ArticleScreen } from './ArticleScreen';
import { NewsEditorScreen } from './NewsEditorScreen';
import { NewsSection } from './NewsSection';

export type NewsParamList = {
  Article: { articleId: string };
  ArticleForm: { article?: Article };
  NewsEditor: undefined;
};

export const newsFeature: AppFeature = {
  screens: {
    Article: { component: ArticleScreen, path: 'articles/:articleId' },
    ArticleForm: { component: ArticleFormScreen },
    NewsEditor: { component: NewsEditorScreen },
  },
  collaborationSections: [{ order: 30, labelKey: 'news.title', Component: NewsSection }],
  managementTools: [
    {
      order: 70,
      labelKey: 'news.editor',
      icon: 'newspaper',
      color: 'steel',
      isVisible: canWriteArticles,
      onPress: (navigation) => navigation.navigate('NewsEditor'),
    },
  ],
};
