import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { Button } from '@/src/components/Button';
import { DetailRow } from '@/src/components/DetailRow';
import { Column } from '@/src/components/Layout';
import type { OverlayProps } from '@/src/components/overlays/Overlay';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SPACING } from '@/src/constants/theme';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { useImportText } from '@/src/features/imports/useImportText';
import { useTranslation } from '@/src/i18n';
import {
  useWithdrawInvitationMutation,
  type ImportField,
  type Invitation,
} from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';

export function InvitationSheet({
  invitation,
  ...sheetProps
}: OverlayProps & { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const { formatValue } = useImportText();
  const { confirmAction } = useWriteActions();
  const isOffline = useAppSelector(selectIsOffline);
  const [withdrawInvitation] = useWithdrawInvitationMutation();
  const { id: invitationId, orgId, name } = invitation;
  const details: [ImportField, string | null][] = [
    ['email', invitation.email],
    ['phone', invitation.phone],
    ['department', invitation.departmentName],
    ['position', invitation.position],
    ['hireDate', invitation.hireDate],
    ['employmentType', invitation.employmentType],
    ['status', invitation.isOnProbation ? 'probation' : null],
  ];

  function confirmWithdrawal(): void {
    sheetProps.onClose();
    confirmAction(
      {
        icon: 'person-remove',
        title: t('invitations.withdrawal.title', { name }),
        message: t('invitations.withdrawal.message'),
        confirmLabel: t('invitations.withdrawal.confirm'),
        isDestructive: true,
        successText: t('invitations.withdrawal.done'),
      },
      () => withdrawInvitation({ orgId, invitationId }).unwrap(),
    );
  }

  return (
    <Sheet {...sheetProps} title={name}>
      <Column gap="lg" style={styles.content}>
        {details.map(([field, value]) =>
          value ? (
            <DetailRow
              key={field}
              label={t(`imports.fields.${field}`)}
              value={formatValue(field, value)}
            />
          ) : null,
        )}
        <ConnectionNotice />
        <Button
          variant="dangerTinted"
          label={t('invitations.withdrawal.action')}
          isDisabled={isOffline}
          onPress={confirmWithdrawal}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
