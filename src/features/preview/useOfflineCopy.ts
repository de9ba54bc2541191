import { useEffect, useState } from 'react';
import { useServices } from '@/src/hooks/useServices';

/** Caches the upload at `url` once `shouldDownload` is set. Returns whether the phone has a copy. */
export function useOfflineCopy(url: string, shouldDownload: boolean): boolean {
  const { device, session, authHeaders } = useServices();
  const { fileStore, crashReporter } = device;
  const absoluteUrl = session.serverUrl + url;
  const [hasCopy, setHasCopy] = useState(false);

  useEffect(() => {
    async function updateCopy(): Promise<void> {
      if (shouldDownload) await fileStore.cacheRemoteFile(absoluteUrl, authHeaders);
      setHasCopy(await fileStore.isRemoteFileCached(absoluteUrl));
    }
    updateCopy().catch(crashReporter.reportError);
  }, [absoluteUrl, shouldDownload, authHeaders, fileStore, crashReporter]);

  return hasCopy;
}
