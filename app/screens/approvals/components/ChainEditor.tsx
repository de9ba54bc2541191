import { useState, type ReactElement } from 'react';
import { MemberPickerSheet } from '@/app/components/members/MemberPickerSheet';
import { Avatar } from '@/src/components/Avatar';
import { RowGroup } from '@/src/components/Card';
import { FieldFrame } from '@/src/components/form/FieldFrame';
import { useFormField } from '@/src/components/form/useFormField';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { useTranslation } from '@/src/i18n';
import type { UserSummary } from '@/src/services/api/generated';
import { OrderMenuButton } from './OrderMenuButton';

const MAX_CHAIN_LENGTH = 20;

/** A form field whose value is an ordered `UserSummary[]`. */
export function ChainEditor({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { value: approvers, error, setValue } = useFormField<UserSummary[]>(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <FieldFrame
      label={t('approvals.approvers')}
      hint={t('approvals.templates.approversHint')}
      error={error}
    >
      <RowGroup>
        {approvers.map((approver, index) => (
          <ListRow
            key={index}
            leading={<Avatar person={approver} size={36} />}
            title={approver.displayName}
            subtitle={t('approvals.step', { number: index + 1 })}
            action={
              <OrderMenuButton
                itemName={approver.displayName}
                items={approvers}
                index={index}
                onChange={setValue}
              />
            }
          />
        ))}
        {approvers.length < MAX_CHAIN_LENGTH && (
          <ListRow
            leading={<IconTile isRound icon="add" size={36} />}
            title={t('approvals.templates.addApprover')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      <MemberPickerSheet
        isSingle
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('approvals.templates.addApprover')}
        excludedIds={approvers.map(({ id }) => id)}
        onConfirm={(people) => setValue([...approvers, ...people])}
      />
    </FieldFrame>
  );
}
