import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/src/components/Button';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';

/** A button that is busy until `onPress` settles. A rejection is shown as a toast. */
export function WriteButton({
  onPress,
  ...buttonProps
}: Omit<ButtonProps, 'onPress'> & { onPress: () => Promise<void> }): ReactElement {
  const { runAction } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);

  function runWrite(): void {
    setIsRunning(true);
    runAction(() => onPress().finally(() => setIsRunning(false)));
  }

  return <Button {...buttonProps} isLoading={isRunning} onPress={runWrite} />;
}
