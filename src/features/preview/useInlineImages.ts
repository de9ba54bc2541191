import { useEffect, useMemo, useState } from 'react';
import { useServices } from '@/src/hooks/useServices';
import { api } from '@/src/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import type { AppThunk } from '@/src/store/types';
import { selectIsOnline } from '../connection/connectionSlice';
import { useCurrentOrg } from '../orgs/currentOrg';
import type { InlineImages } from './documentHtml';

const UPLOAD_URL_PATTERN = /\/files\/[0-9a-f-]{36}/g;
const MAX_IMAGE_COUNT = 100;

/** Resolves to no image for an upload that is unreadable, or uncached while offline. */
function loadInlineImage(orgId: string, url: string): AppThunk<Promise<InlineImages>> {
  return async (dispatch, _getState, { device, stagedFiles }) => {
    const localUri = stagedFiles.findLocalUri(url);
    if (localUri) {
      return { [url]: `data:image/jpeg;base64,${await device.fileStore.readBase64(localUri)}` };
    }

    const args = { orgId, mediaId: url.replace('/files/', '') };
    const { data } = await dispatch(
      api.endpoints.getInlineImage.initiate(args, { subscribe: false }),
    );
    return data ? { [url]: data.dataUri } : {};
  };
}

/** Loads the uploads that `markdown` mentions, so that the web view never needs the token. */
export function useInlineImages(markdown: string): InlineImages {
  const dispatch = useAppDispatch();
  const { id: orgId } = useCurrentOrg();
  const { reportError } = useServices().device.crashReporter;
  const isOnline = useAppSelector(selectIsOnline);
  const [images, setImages] = useState<InlineImages>({});
  const missingUrls = useMemo(() => {
    const urls = [...new Set(markdown.match(UPLOAD_URL_PATTERN))].slice(0, MAX_IMAGE_COUNT);
    return urls.filter((url) => !images[url]);
  }, [markdown, images]);

  // `isOnline` makes it try again after a reconnect.
  useEffect(() => {
    async function loadMissingImages(): Promise<void> {
      const results = await Promise.all(
        missingUrls.map((url) => dispatch(loadInlineImage(orgId, url))),
      );
      // Every change reloads the page, so the images are added together.
      const loadedImages: InlineImages = Object.assign({}, ...results);
      if (Object.keys(loadedImages).length === 0) return;
      setImages((previousImages) => ({ ...previousImages, ...loadedImages }));
    }
    loadMissingImages().catch(reportError);
  }, [dispatch, orgId, missingUrls, isOnline, reportError]);

  return images;
}
