import type { ReactElement } from 'react';
import { useTranslation } from '@/src/i18n';
import { Button } from '../Button';
import { Dialog, type DialogContent } from './Dialog';
import type { OverlayProps } from './Overlay';

export interface ConfirmOptions extends DialogContent {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends OverlayProps, ConfirmOptions {
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps} tone={isDestructive ? 'danger' : 'info'}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="plain"
        onPress={dialogProps.onClose}
      />
    </Dialog>
  );
}
