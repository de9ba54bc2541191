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
  const { confirmDeletion } = useWriteActions();
  const { showActions, requestConfirmation, runAction } = useFeedback();

  async function confirmReport(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'flag',
      title: t('circles.report.title'),
      message: t('circles.report.message'),
      confirmLabel: t('circles.report.confirm'),
    });
    if (isConfirmed) runAction(() => dispatch(reportPost(post)), t('circles.report.done'));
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
