import { useEffect, useState, type ReactElement } from 'react';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { ListRow } from '@/src/components/ListRow';
import { clearCache, measureCacheBytes } from '@/src/features/settings/cache';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';

export function ClearCacheRow(): ReactElement {
  const { t, formatFileSize } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirmAction } = useWriteActions();
  const [byteCount, setByteCount] = useState<number>();
  useEffect(() => void dispatch(measureCacheBytes()).then(setByteCount), [dispatch]);

  function confirmClearing(): void {
    confirmAction(
      {
        icon: 'file-tray-full',
        title: t('settings.cache.title'),
        message: t('settings.cache.message'),
        confirmLabel: t('common.clear'),
        successText: t('settings.cache.cleared'),
      },
      async () => {
        await dispatch(clearCache());
        setByteCount(await dispatch(measureCacheBytes()));
      },
    );
  }

  return (
    <ListRow
      icon="file-tray-full-outline"
      title={t('settings.cache.action')}
      value={byteCount === undefined ? undefined : formatFileSize(byteCount)}
      hasChevron
      onPress={confirmClearing}
    />
  );
}
