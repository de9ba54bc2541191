import { Image, type ImageProps } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { useServices } from '@/src/hooks/useServices';

interface MediaImageProps extends Pick<ImageProps, 'style' | 'contentFit' | 'alt' | 'onLoad'> {
  /** The server-relative `url` of an upload. */
  url: string;
  isFullSize?: boolean;
}

/** Shows an upload, or its local copy while that awaits upload. */
export const MediaImage = memo(function MediaImage({
  url,
  isFullSize,
  ...imageProps
}: MediaImageProps): ReactElement | null {
  const { session, authHeaders, stagedFiles } = useServices();
  // Anything else appended to the server's origin could send the token to another host.
  if (!url.startsWith('/files/')) return null;

  const localUri = stagedFiles.findLocalUri(url);
  const remoteUri = `${session.serverUrl}${url}${isFullSize ? '' : '/thumbnail'}`;
  const source = localUri ? { uri: localUri } : { uri: remoteUri, headers: authHeaders };
  return <Image {...imageProps} source={source} recyclingKey={url} />;
});
