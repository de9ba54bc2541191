import type { ReactElement } from 'react';
import { useShareFile } from '@/app/hooks/useShareFile';
import { Button } from '@/src/components/Button';
import { useTranslation } from '@/src/i18n';
import type { Attachment } from '@/src/services/api/generated';

export function OpenInButton({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const { isSharing, shareFile } = useShareFile();
  return (
    <Button
      icon="share-outline"
      label={t('media.openIn')}
      isLoading={isSharing}
      onPress={() => shareFile(attachment)}
    />
  );
}
