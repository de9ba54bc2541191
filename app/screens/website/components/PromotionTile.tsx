import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { ManagementTile } from '@/src/components/ManagementTile';
import { useBoardActivityTexts } from '@/src/features/community/boardActivity';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useWebsite } from '@/src/features/website/website';
import { useTranslation } from '@/src/i18n';

export function PromotionTile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isLocked = !isAdmin(useCurrentOrg());
  const { data: website } = useWebsite();
  const [activityText] = useBoardActivityTexts();

  function getCaption(): string {
    if (isLocked) return t('hr.adminsOnly');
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
      isLocked={isLocked}
      onPress={() => navigation.navigate('Promotion')}
    />
  );
}
