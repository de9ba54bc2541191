import { useEffect, useState, type ReactElement } from 'react';
import { ListRow } from '@/src/components/ListRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { clearCache, measureCacheBytes } from '@/src/features/settings/cache';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';

export function ClearCacheRow(): ReactElement {
  const { t, formatFileSize } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, requestConfirmation, showToast } = useFeedback();
  const [byteCount, setByteCount] = useState<number>();
  useEffect(() => void dispatch(measureCacheBytes()).then(setByteCount), [dispatch]);

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'file-tray-full',
      title: t('settings.cache.title'),
      message: t('settings.cache.message'),
      confirmLabel: t('common.clear'),
    });
    if (!isConfirmed) return;

    await dispatch(clearCache());
    setByteCount(await dispatch(measureCacheBytes()));
    showToast(t('settings.cache.cleared'));
  }

  return (
    <ListRow
      icon="file-tray-full-outline"
      title={t('settings.cache.action')}
      value={byteCount === undefined ? undefined : formatFileSize(byteCount)}
      hasChevron
      onPress={() => runAction(confirmClearing)}
    />
  );
}
