import { useEffect, useState } from 'react';
import { useServices } from '@/src/hooks/useServices';
import { useAppSelector } from '@/src/store/hooks';

/** Checked again on every foreground, since the user changes it in the system settings. */
export function useIsPushDenied(): boolean {
  const { pushTokenProvider, crashReporter } = useServices().device;
  const isAppActive = useAppSelector((state) => state.connection.isAppActive);
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isAppActive) return;
    pushTokenProvider
      .getPermission()
      .then((permission) => setIsDenied(permission === 'denied'), crashReporter.reportError);
  }, [isAppActive, pushTokenProvider, crashReporter]);
  return isDenied;
}
