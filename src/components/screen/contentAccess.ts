import { createContext, useContext, useLayoutEffect, useMemo, useState } from 'react';

/** Whether a screen shows the denied or deleted state, in which case it offers no actions. */
interface ContentAccess {
  isUnavailable: boolean;
  setIsUnavailable: (isUnavailable: boolean) => void;
}

export const ContentAccessContext = createContext<ContentAccess | null>(null);

/** Creates the value that a screen's frame provides. */
export function useContentAccessState(): ContentAccess {
  const [isUnavailable, setIsUnavailable] = useState(false);
  return useMemo(() => ({ isUnavailable, setIsUnavailable }), [isUnavailable]);
}

/** Marks the content of the surrounding screen as unavailable while the caller is mounted. */
export function useReportUnavailableContent(): void {
  const setIsUnavailable = useContext(ContentAccessContext)?.setIsUnavailable;
  useLayoutEffect(() => {
    setIsUnavailable?.(true);
    return () => setIsUnavailable?.(false);
  }, [setIsUnavailable]);
}

export function useIsContentUnavailable(): boolean {
  return useContext(ContentAccessContext)?.isUnavailable ?? false;
}
