import { useState, type ReactElement } from 'react';
import { MemberPickerSheet } from '@/app/components/members/MemberPickerSheet';
import { Avatar } from '@/src/components/Avatar';
import { RowGroup } from '@/src/components/Card';
import { FieldFrame } from '@/src/components/form/FieldFrame';
import { useFormField } from '@/src/components/form/useFormField';
import { IconTile } from '@/src/components/IconTile';
import { ListRow, UNLIMITED_LINE_COUNT } from '@/src/components/ListRow';
import { OrderMenuButton } from '@/src/components/OrderMenuButton';
import { useTranslation } from '@/src/i18n';
import type { ApprovalTemplate } from '@/src/services/api/generated';

const MAX_CHAIN_LENGTH = 20;

/** A form field whose value is a template's `approvers`, where null is the department head. */
export function ChainEditor({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { value: approvers, error, setValue } = useFormField<ApprovalTemplate['approvers']>(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const canAddStep = approvers.length < MAX_CHAIN_LENGTH;

  return (
    <FieldFrame
      label={t('approvals.approvers')}
      hint={t('approvals.templates.approversHint')}
      error={error}
    >
      <RowGroup>
        {approvers.map((approver, index) => {
          const title = approver?.displayName ?? t('approvals.departmentHead.name');
          return (
            <ListRow
              key={index}
              leading={
                approver ? (
                  <Avatar person={approver} size={36} />
                ) : (
                  <IconTile isRound icon="git-network" color="teal" size={36} />
                )
              }
              title={title}
              subtitle={t('approvals.step', { number: index + 1 })}
              action={
                <OrderMenuButton
                  itemName={title}
                  items={approvers}
                  index={index}
                  onChange={setValue}
                />
              }
            />
          );
        })}
        {canAddStep && (
          <ListRow
            leading={<IconTile isRound icon="add" size={36} />}
            title={t('approvals.templates.addApprover')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {canAddStep && !approvers.includes(null) && (
          <ListRow
            leading={<IconTile isRound icon="git-network" size={36} />}
            title={t('approvals.departmentHead.add')}
            subtitle={t('approvals.departmentHead.hint')}
            subtitleLineCount={UNLIMITED_LINE_COUNT}
            onPress={() => setValue([...approvers, null])}
          />
        )}
      </RowGroup>
      <MemberPickerSheet
        isSingle
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('approvals.templates.addApprover')}
        excludedIds={approvers.flatMap((approver) => approver?.id ?? [])}
        onConfirm={(people) => setValue([...approvers, ...people])}
      />
    </FieldFrame>
  );
}
