import { useState, type ReactElement } from 'react';
import { MemberPickerSheet } from '@/app/components/members/MemberPickerSheet';
import { Button } from '@/src/components/Button';
import { Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { setEquipmentStatus } from '@/src/features/equipment/equipmentWrites';
import { useTranslation } from '@/src/i18n';
import type { EquipmentItem, EquipmentStatus, UserSummary } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { STATUS_STYLES } from '../statusStyles';

const UNISSUED_STATUSES = ['available', 'repair', 'retired'] as const;

export function EquipmentActions({ item }: { item: EquipmentItem }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction, showActions, showToast } = useFeedback();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeStatus(status: EquipmentStatus, holder: UserSummary | null): void {
    runAction(async () => {
      const outcome = await dispatch(setEquipmentStatus(item, status, holder));
      showToast(t(`common.saved.${outcome}`));
    });
  }

  function showStatusMenu(): void {
    showActions({
      title: item.name,
      actions: UNISSUED_STATUSES.filter((status) => status !== item.status).map((status) => ({
        label: t(`equipment.setStatus.${status}`),
        icon: STATUS_STYLES[status].icon,
        onPress: () => changeStatus(status, null),
      })),
    });
  }

  return (
    <Row canWrap gap="md">
      <Button
        isFlexible
        variant="tinted"
        label={t(item.holder ? 'equipment.takeBack' : 'equipment.changeStatus')}
        onPress={showStatusMenu}
      />
      <Button
        isFlexible
        label={t(item.holder ? 'equipment.reissue' : 'equipment.issue')}
        onPress={() => setIsPickerOpen(true)}
      />
      <MemberPickerSheet
        isSingle
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('equipment.issueTo')}
        excludedIds={item.holderId ? [item.holderId] : []}
        onConfirm={([holder]) => holder && changeStatus('issued', holder)}
      />
    </Row>
  );
}
