import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { updateWebsite } from '@/src/features/website/website';
import { useTranslation } from '@/src/i18n';
import type { Website } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

export function useSetPublished(): (website: Website, published: boolean) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, showToast } = useFeedback();

  return (website, published) =>
    runAction(async () => {
      const outcome = await dispatch(updateWebsite(website, { published }));
      const resultKey = published ? 'website.publish.published' : 'website.publish.unpublished';
      showToast(t(outcome === 'sent' ? resultKey : 'common.saved.queued'));
    });
}
