import { useWriteActions } from '@/app/hooks/useWriteActions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import type { SheetAction } from '@/src/components/overlays/ActionSheet';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import {
  deleteArticle,
  updateArticle,
  type ArticleChanges,
} from '@/src/features/news/articleWrites';
import { useTranslation } from '@/src/i18n';
import type { Article } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

export function useArticleMenu(): (article: Article) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const { showActions, showToast } = useFeedback();
  const { confirmDeletion } = useWriteActions();

  return (article) => {
    async function saveChanges(changes: ArticleChanges): Promise<void> {
      const outcome = await dispatch(updateArticle(article, changes));
      showToast(t(`common.saved.${outcome}`));
    }

    const publishActions: SheetAction[] = [
      {
        label: t('news.publishAndNotify'),
        icon: 'notifications-outline',
        onPress: () => saveChanges({ isPublished: true, notifiesMembers: true }),
      },
      {
        label: t('news.publishQuietly'),
        icon: 'paper-plane-outline',
        onPress: () => saveChanges({ isPublished: true, notifiesMembers: false }),
      },
    ];
    const draftActions = article.bodyMarkdown.trim() === '' ? [] : publishActions;
    const publishedActions: SheetAction[] = [
      {
        label: t(article.isPinned ? 'news.unpin' : 'news.pin'),
        icon: 'pin-outline',
        onPress: () => saveChanges({ isPinned: !article.isPinned }),
      },
      {
        label: t('news.unpublish'),
        icon: 'eye-off-outline',
        onPress: () => saveChanges({ isPublished: false }),
      },
    ];
    const deleteAction: SheetAction = {
      label: t('news.delete.action'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () =>
        confirmDeletion({
          title: t('news.delete.title'),
          message: t('news.delete.message'),
          deletion: deleteArticle(article),
          onConfirm: navigation.goBack,
        }),
    };
    showActions({
      actions: [...(article.publishedAt ? publishedActions : draftActions), deleteAction],
    });
  };
}
