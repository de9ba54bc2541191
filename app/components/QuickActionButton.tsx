import type { ReactElement } from 'react';
import { FloatingButton } from '@/src/components/FloatingButton';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useTranslation } from '@/src/i18n';
import { useShortcuts } from './Contributions';

export function QuickActionButton(): ReactElement {
  const { t } = useTranslation();
  const { showActions } = useFeedback();
  const actions = useShortcuts('quickActions');
  return (
    <FloatingButton label={t('common.quickActions')} onPress={() => showActions({ actions })} />
  );
}
