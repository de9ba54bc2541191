import { useState, type ReactElement } from 'react';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { Button, type ButtonProps } from '@/src/components/Button';
import type { ConfirmOptions } from '@/src/components/overlays/ConfirmDialog';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { useAppSelector } from '@/src/store/hooks';

interface OnlineActionButtonProps extends Omit<
  ButtonProps,
  'onPress' | 'isLoading' | 'isDisabled'
> {
  sendRequest: () => Promise<unknown>;
  successText: string;
  /** A dialog to confirm first. Its button has this button's label. */
  confirmation?: Omit<ConfirmOptions, 'confirmLabel'>;
}

/** A button for a request that cannot be queued. It is disabled while offline and while it runs. */
export function OnlineActionButton({
  sendRequest,
  successText,
  confirmation,
  ...buttonProps
}: OnlineActionButtonProps): ReactElement {
  const { runAction } = useFeedback();
  const { confirmAction } = useWriteActions();
  const isOffline = useAppSelector(selectIsOffline);
  const [isLoading, setIsLoading] = useState(false);

  function runRequest(): Promise<unknown> {
    setIsLoading(true);
    return sendRequest().finally(() => setIsLoading(false));
  }

  function handlePress(): void {
    if (!confirmation) return runAction(runRequest, successText);
    confirmAction({ ...confirmation, confirmLabel: buttonProps.label, successText }, runRequest);
  }

  return (
    <Button {...buttonProps} isLoading={isLoading} isDisabled={isOffline} onPress={handlePress} />
  );
}
