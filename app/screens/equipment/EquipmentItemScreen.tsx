import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Avatar } from '@/src/components/Avatar';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { Notice } from '@/src/components/states/Notice';
import { QueryList } from '@/src/components/states/QueryList';
import { QueryView } from '@/src/components/states/QueryView';
import { useEquipmentEvents, useEquipmentItem } from '@/src/features/equipment/useEquipment';
import { useTranslation } from '@/src/i18n';
import type { EquipmentEvent } from '@/src/services/api/generated';
import { EquipmentActions } from './components/EquipmentActions';
import { EquipmentCard } from './components/EquipmentCard';
import { STATUS_STYLES } from './statusStyles';

function EventRow({ event }: { event: EquipmentEvent }): ReactElement {
  const { t, formatDay } = useTranslation();
  const { status, holder, actor, at } = event;
  return (
    <ListRow
      leading={
        holder ? <Avatar person={holder} /> : <IconTile isRound {...STATUS_STYLES[status]} />
      }
      title={t(`equipment.events.${status}`, { name: holder?.displayName ?? '' })}
      subtitle={`${formatDay(at)} · ${t('equipment.recordedBy', { name: actor.displayName })}`}
    />
  );
}

export function EquipmentItemScreen({
  route,
  navigation,
}: RootStackScreenProps<'EquipmentItem'>): ReactElement {
  const { itemId, listedItem } = route.params;
  const { t } = useTranslation();
  const itemQuery = useEquipmentItem(itemId, listedItem);
  const eventQuery = useEquipmentEvents(itemId);
  const editableItem = itemQuery.data?.canEdit ? itemQuery.data : undefined;

  return (
    <Screen
      title={t('equipment.title')}
      actions={[
        editableItem && {
          icon: 'create-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('EquipmentForm', { item: editableItem }),
        },
      ]}
      footer={editableItem && <EquipmentActions item={editableItem} />}
    >
      <QueryView query={itemQuery}>
        {(item) => (
          <QueryList
            query={eventQuery}
            header={<EquipmentCard item={item} />}
            getSectionTitle={() => t('equipment.history')}
            renderItem={({ item: event }) => <EventRow event={event} />}
            emptyState={
              <Notice tone="neutral" icon="time-outline" text={t('equipment.noHistory')} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
