import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenLink } from '@/app/hooks/useOpenLink';
import { ErrorState } from '@/src/components/states/ErrorState';
import { Skeleton, SkeletonBlock } from '@/src/components/states/Skeleton';
import { Tag } from '@/src/components/Tag';
import { RADII, SPACING } from '@/src/constants/theme';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { useOfflineCopy } from '@/src/features/preview/useOfflineCopy';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { NETWORK_ERROR, type ApiError } from '@/src/services/api/apiError';
import type { Attachment } from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';
import { FileDetails } from './FileDetails';

const VIEWER_PATH = '/pdf-viewer/page/index.html';
const LOAD_TIMEOUT_MS = 120_000;

const LOAD_ERRORS = {
  missing: { status: 404, code: 'not_found', detail: 'The upload was not found' },
  failed: { status: 0, code: 'unknown', detail: 'The PDF viewer did not load the upload' },
} satisfies Record<string, ApiError>;

/** Every state but `loading` is a message of the server's viewer page. */
type ViewerState =
  | { status: 'ready'; pageNumber: number; pageCount: number }
  | { status: 'loading' | 'encrypted' | 'damaged' | 'missing' | 'failed' };

/** Android's web view cannot show a PDF, so both platforms load pdf.js from the server. */
export function PdfPreview({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const { device, session, authHeaders } = useServices();
  const openLink = useOpenLink();
  const isOffline = useAppSelector(selectIsOffline);
  const [state, setState] = useState<ViewerState>({ status: 'loading' });
  const { status } = state;
  const hasOfflineCopy = useOfflineCopy(attachment.url, status === 'ready');

  useEffect(() => {
    if (status !== 'loading' || isOffline) return;
    const timer = setTimeout(() => setState({ status: 'failed' }), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isOffline]);

  function reloadViewer(): void {
    setState({ status: 'loading' });
  }

  if (status === 'encrypted' || status === 'damaged') {
    return <FileDetails attachment={attachment} reason={t(`media.preview.${status}`)} />;
  }
  if (isOffline && status !== 'ready') {
    return hasOfflineCopy ? (
      <FileDetails attachment={attachment} reason={t('media.preview.offlineCopy')} />
    ) : (
      <ErrorState error={NETWORK_ERROR} onRetry={reloadViewer} />
    );
  }
  if (status === 'missing' || status === 'failed') {
    return <ErrorState error={LOAD_ERRORS[status]} onRetry={reloadViewer} />;
  }

  return (
    <View style={styles.viewer}>
      <device.WebView
        allowsScripts
        source={{ uri: session.serverUrl + VIEWER_PATH }}
        label={attachment.name}
        initialMessage={JSON.stringify({ url: attachment.url, headers: authHeaders })}
        onMessage={(message) => setState(JSON.parse(message))}
        onLinkPress={openLink}
        onError={() => setState({ status: 'failed' })}
      />
      {state.status === 'ready' ? (
        <View style={styles.pageIndicator}>
          <Tag
            label={t('media.position', { position: state.pageNumber, total: state.pageCount })}
          />
        </View>
      ) : (
        <Skeleton style={StyleSheet.absoluteFill}>
          <SkeletonBlock height={440} radius={RADII.tag} />
        </Skeleton>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, marginHorizontal: SPACING.sm, marginTop: SPACING.md, overflow: 'hidden' },
  pageIndicator: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
});
