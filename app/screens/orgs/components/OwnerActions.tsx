import { useState, type ReactElement } from 'react';
import { MemberPickerSheet } from '@/app/components/members/MemberPickerSheet';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { useTransferOwnershipMutation, type UserSummary } from '@/src/services/api/generated';

export function OwnerActions(): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const { confirmAction } = useWriteActions();
  const [transferOwnership] = useTransferOwnershipMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTransfer({ id: userId, displayName: name }: UserSummary): void {
    confirmAction(
      {
        icon: 'swap-horizontal',
        title: t('orgs.transfer.title', { name }),
        message: t('orgs.transfer.message'),
        confirmLabel: t('orgs.transfer.confirm'),
        isDestructive: true,
        successText: t('orgs.transfer.done', { name }),
      },
      () => transferOwnership({ orgId: org.id, body: { userId } }).unwrap(),
    );
  }

  return (
    <>
      <SectionTitle title={t('orgs.setup.ownership')} />
      <RowGroup>
        <ListRow
          icon="swap-horizontal"
          title={t('orgs.transfer.action')}
          subtitle={t('orgs.transfer.hint')}
          hasChevron
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          icon="trash-outline"
          title={t('orgs.delete.action')}
          isDestructive
          hasChevron
          onPress={() => navigation.navigate('DeleteOrg')}
        />
      </RowGroup>
      <MemberPickerSheet
        isSingle
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('orgs.transfer.action')}
        excludedIds={[org.ownerId]}
        onConfirm={([person]) => person && confirmTransfer(person)}
      />
    </>
  );
}
