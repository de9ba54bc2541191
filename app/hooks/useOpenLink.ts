import { openURL } from 'expo-linking';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useTranslation } from '@/src/i18n';
import { isOpenableUrl } from '@/src/utils/urls';

/** Opens a link in users' content in another app, or says why it cannot. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { showToast } = useFeedback();

  return (url) => {
    if (isOpenableUrl(url)) openURL(url).catch(() => showToast(t('common.noAppForLink'), 'danger'));
    else showToast(t('markdown.blockedLink'), 'danger');
  };
}
