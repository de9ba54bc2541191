import { useCopyText } from '@/app/hooks/useCopyText';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { deletePost, dismissReports, reportPost } from '@/src/features/circles/postWrites';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import type { CirclePost } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

export function usePostMenu(post: CirclePost, onDelete?: () => void): () => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const org = useCurrentOrg();
  const copyText = useCopyText();
  const { confirmAction, confirmDeletion } = useWriteActions();
  const { showActions, runAction } = useFeedback();

  function confirmReport(): void {
    confirmAction(
      {
        icon: 'flag',
        title: t('circles.report.title'),
        message: t('circles.report.message'),
        confirmLabel: t('circles.report.confirm'),
        successText: t('circles.report.done'),
      },
      () => dispatch(reportPost(post)),
    );
  }

  return () =>
    showActions({
      actions: [
        post.text !== '' && {
          label: t('common.copy'),
          icon: 'copy-outline',
          onPress: () => copyText(post.text),
        },
        post.canEdit && {
          label: t('circles.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('CirclePostForm', { post }),
        },
        !post.canDelete && {
          label: t('circles.report.action'),
          icon: 'flag-outline',
          onPress: confirmReport,
        },
        post.isReported &&
          isAdmin(org) && {
            label: t('circles.report.dismiss'),
            icon: 'checkmark-circle-outline',
            onPress: () =>
              runAction(() => dispatch(dismissReports(post)), t('circles.report.dismissed')),
          },
        post.canDelete && {
          label: t('circles.delete.action'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            confirmDeletion({
              title: t('circles.delete.title'),
              message: t('circles.delete.message'),
              deletion: deletePost(post),
              onConfirm: onDelete,
            }),
        },
      ],
    });
}
