import { setStringAsync } from 'expo-clipboard';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useTranslation } from '@/src/i18n';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  return (text) => runAction(() => setStringAsync(text), t('common.copied'));
}
