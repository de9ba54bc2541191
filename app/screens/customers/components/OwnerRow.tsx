import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MemberPickerSheet } from '@/app/components/members/MemberPickerSheet';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { DetailRow } from '@/src/components/DetailRow';
import { Icon } from '@/src/components/Icon';
import { Column, Row } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import { SPACING } from '@/src/constants/theme';
import { setCustomerOwner } from '@/src/features/customers/customerWrites';
import { useTranslation } from '@/src/i18n';
import type { Customer, UserSummary } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

export function OwnerRow({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirmAction } = useWriteActions();
  const [isPicking, setIsPicking] = useState(false);
  const ownerName = customer.owner.displayName;
  const detailRow = <DetailRow label={t('customers.owner.label')} value={ownerName} />;
  if (!customer.canEdit) return detailRow;

  function confirmOwner(owner: UserSummary): void {
    const names = { owner: owner.displayName, customer: customer.name };
    confirmAction(
      {
        icon: 'swap-horizontal',
        title: t('customers.owner.confirmTitle', names),
        message: t('customers.owner.confirmMessage', names),
        confirmLabel: t('common.change'),
        successText: t('customers.owner.changed'),
      },
      () => dispatch(setCustomerOwner(customer, owner)),
    );
  }

  return (
    <>
      <Touchable
        aria-label={t('customers.owner.change')}
        aria-valuetext={ownerName}
        onPress={() => setIsPicking(true)}
        style={styles.target}
      >
        <Row gap="xs" style={styles.content}>
          <Column isFlexible>{detailRow}</Column>
          <Icon name="chevron-forward" size={16} color="link" />
        </Row>
      </Touchable>
      <MemberPickerSheet
        isSingle
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('customers.owner.change')}
        excludedIds={[customer.ownerId]}
        onConfirm={([owner]) => owner && confirmOwner(owner)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Enlarges the touch target without changing the card's row spacing.
  target: { marginVertical: -SPACING.md, paddingVertical: SPACING.md },
  // The row's selectable text must not take the press.
  content: { pointerEvents: 'none' },
});
