import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenPhotos } from '@/app/hooks/useOpenPhotos';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { Row } from '@/src/components/Layout';
import { MediaImage } from '@/src/components/MediaImage';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII } from '@/src/constants/theme';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { useTranslation } from '@/src/i18n';
import type { EquipmentItem } from '@/src/services/api/generated';
import { EquipmentStatusTag } from './EquipmentStatusTag';

export function EquipmentCard({ item }: { item: PendingRecord<EquipmentItem> }): ReactElement {
  const { t } = useTranslation();
  const openPhotos = useOpenPhotos();
  const { name, photoUrl, tagNumber, category, holder } = item;

  return (
    <Card>
      {photoUrl !== null && (
        <Touchable aria-label={t('media.photo')} onPress={() => openPhotos([photoUrl])}>
          <MediaImage url={photoUrl} style={styles.photo} />
        </Touchable>
      )}
      <Row canWrap>
        <Typography role="heading" variant="title" style={styles.title}>
          {name}
        </Typography>
        <EquipmentStatusTag item={item} />
      </Row>
      {tagNumber !== null && <DetailRow label={t('equipment.tagNumber')} value={tagNumber} />}
      {category !== null && <DetailRow label={t('equipment.category')} value={category} />}
      {holder && <DetailRow label={t('equipment.holder')} value={holder.displayName} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  photo: { aspectRatio: 9 / 4, borderRadius: RADII.control },
});
