import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MarkdownView } from '@/app/components/markdown/MarkdownView';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Column } from '@/src/components/Layout';
import { MediaImage } from '@/src/components/MediaImage';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { FeedSkeleton } from '@/src/components/states/FeedSkeleton';
import { QueryView } from '@/src/components/states/QueryView';
import { Typography } from '@/src/components/Typography';
import { RADII } from '@/src/constants/theme';
import { useArticle } from '@/src/features/news/articles';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { ArticleByline, ArticleTags } from './components/ArticleCard';
import { useArticleMenu } from './useArticleMenu';

export function ArticleScreen({
  navigation,
  route,
}: RootStackScreenProps<'Article'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const query = useArticle(route.params.articleId);
  const showMenu = useArticleMenu();
  const editableArticle = query.data?.canEdit ? query.data : undefined;

  return (
    <Column isFlexible style={styles.page}>
      <Screen
        title={t('news.article')}
        actions={
          editableArticle && [
            {
              icon: 'create-outline',
              label: t('common.edit'),
              onPress: () => navigation.navigate('ArticleForm', { article: editableArticle }),
            },
            {
              icon: 'ellipsis-horizontal',
              label: t('common.more'),
              onPress: () => showMenu(editableArticle),
            },
          ]
        }
      >
        <QueryView query={query} skeleton={<FeedSkeleton />}>
          {(article) => (
            <ScrollContent onRefresh={query.refetch}>
              {article.coverUrl && (
                <MediaImage url={article.coverUrl} isFullSize style={styles.cover} />
              )}
              <ArticleTags article={article} />
              <Typography role="heading" variant="title" style={styles.title}>
                {article.title}
              </Typography>
              <ArticleByline article={article} hasAvatar />
              <View style={styles.divider} />
              <MarkdownView markdown={article.bodyMarkdown} />
            </ScrollContent>
          )}
        </QueryView>
      </Screen>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.surface },
  cover: { aspectRatio: 2, borderRadius: RADII.card, backgroundColor: colors.fill },
  title: { fontSize: 26, lineHeight: 32 },
  divider: { height: 1, backgroundColor: colors.fill },
}));
