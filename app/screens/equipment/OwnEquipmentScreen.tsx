import type { ReactElement } from 'react';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { useEquipmentItems } from '@/src/features/equipment/useEquipment';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { EquipmentRow } from './components/EquipmentRow';

export function OwnEquipmentScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useEquipmentItems({ holderId: useCurrentUser().id });
  return (
    <Screen title={t('equipment.own.title')}>
      <QueryList
        query={query}
        renderItem={({ item }) => <EquipmentRow item={item} />}
        emptyState={
          <EmptyState
            icon="cube"
            title={t('equipment.empty.title')}
            hint={t('equipment.own.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
