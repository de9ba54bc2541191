import { useEffect, useRef, type ReactElement } from 'react';
import type { WebViewProps } from '@/src/services/device/types';

export function BrowserWebView({
  source,
  label,
  allowsScripts,
  onMessage,
}: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function forwardMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) onMessage?.(event.data);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox={allowsScripts ? 'allow-same-origin allow-scripts' : 'allow-same-origin'}
      {...('uri' in source ? { src: source.uri } : { srcDoc: source.html })}
      style={{ flex: 1, border: 0 }}
    />
  );
}
