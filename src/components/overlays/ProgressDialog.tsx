import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useThemeColors } from '@/src/hooks/useTheme';
import { ProgressIndicator } from '../ProgressIndicator';
import { Dialog, type DialogContent } from './Dialog';

interface ProgressDialogProps extends DialogContent {
  isVisible: boolean;
  /** From 0 to 1. Without it the dialog shows a spinner. */
  fraction?: number;
  /** Without it the user cannot close the dialog. */
  onClose?: () => void;
  children?: ReactNode;
}

export function ProgressDialog({
  fraction,
  onClose,
  children,
  ...dialogProps
}: ProgressDialogProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Dialog {...dialogProps} onClose={() => onClose?.()}>
      {fraction === undefined ? (
        <ActivityIndicator color={colors.link} />
      ) : (
        <ProgressIndicator fraction={fraction} />
      )}
      {children}
    </Dialog>
  );
}
