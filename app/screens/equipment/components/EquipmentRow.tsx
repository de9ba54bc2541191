import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { MediaImage } from '@/src/components/MediaImage';
import { RADII, SIZES } from '@/src/constants/theme';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import type { EquipmentItem } from '@/src/services/api/generated';
import { EquipmentStatusTag } from './EquipmentStatusTag';

export function EquipmentRow({ item }: { item: PendingRecord<EquipmentItem> }): ReactElement {
  const navigation = useRootNavigation();
  const { id, name, photoUrl, tagNumber, category, holder } = item;
  const { outboxEntry, ...listedItem } = item;
  return (
    <ListRow
      leading={
        photoUrl ? <MediaImage url={photoUrl} style={styles.photo} /> : <IconTile icon="cube" />
      }
      title={name}
      subtitle={[tagNumber, holder?.displayName ?? category].filter(Boolean).join(' · ')}
      tag={<EquipmentStatusTag item={item} />}
      onPress={() => navigation.navigate('EquipmentItem', { itemId: id, listedItem })}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADII.control },
});
