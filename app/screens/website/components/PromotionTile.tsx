import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { ManagementTile } from '@/src/components/ManagementTile';
import { useBoardActivityTexts } from '@/src/features/community/boardActivity';
import { useWebsite } from '@/src/features/website/website';
import { useTranslation } from '@/src/i18n';

export function PromotionTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: website } = useWebsite();
  const [activityText] = useBoardActivityTexts();

  function getCaption(): string {
    if (!website) return t('website.tile.caption');

    const statusText = t(website.published ? 'website.tile.live' : 'website.unpublished');
    return activityText ? `${statusText} · ${activityText}` : statusText;
  }

  return (
    <ManagementTile
      title={t('website.promotion')}
      caption={getCaption()}
      icon="globe-outline"
      color="indigo"
      onPress={() => navigation.navigate('Promotion')}
    />
  );
}
