import type { ReactElement } from 'react';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import type { WebViewProps } from '@/src/services/device/types';

export function BrowserWebView({
  source,
  label,
  allowsScripts,
  onLinkPress,
  initialMessage,
  onMessage,
}: WebViewProps): ReactElement {
  const forwardMessage = useStableCallback(({ data }: MessageEvent<string>) => onMessage?.(data));

  /** Only an inline page is of this origin, so links in any other page are not intercepted. */
  function interceptLinks({ contentDocument }: HTMLIFrameElement): void {
    for (const link of Array.from(contentDocument?.links ?? [])) {
      link.addEventListener('click', (event) => {
        event.preventDefault();
        onLinkPress(link.getAttribute('href') ?? '');
      });
    }
  }

  /** A frame of another origin cannot be given `ReactNativeWebView`, so it replies through a port. */
  function postInitialMessage({ contentWindow, src }: HTMLIFrameElement): void {
    if (!initialMessage) return;
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = forwardMessage;
    contentWindow?.postMessage(initialMessage, src || window.origin, [port2]);
  }

  return (
    <iframe
      title={label}
      sandbox={allowsScripts ? 'allow-same-origin allow-scripts' : 'allow-same-origin'}
      {...('uri' in source ? { src: source.uri } : { srcDoc: source.html })}
      onLoad={({ currentTarget }) => {
        interceptLinks(currentTarget);
        postInitialMessage(currentTarget);
      }}
      style={{ flex: 1, border: 0, colorScheme: 'normal' }}
    />
  );
}
