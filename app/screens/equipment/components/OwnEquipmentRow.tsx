import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { ListRow } from '@/src/components/ListRow';
import { useEquipmentItems } from '@/src/features/equipment/useEquipment';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';

export function OwnEquipmentRow(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { totalCount } = useEquipmentItems({ holderId: useCurrentUser().id });
  return (
    <ListRow
      icon="cube-outline"
      title={t('equipment.own.title')}
      value={totalCount ? t('equipment.itemCount', { count: totalCount }) : undefined}
      hasChevron
      onPress={() => navigation.navigate('OwnEquipment')}
    />
  );
}
