import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '@/app/hooks/useOpenLink';
import { Column } from '@/src/components/Layout';
import { Screen } from '@/src/components/screen/Screen';
import { ErrorState } from '@/src/components/states/ErrorState';
import { Notice } from '@/src/components/states/Notice';
import { QueryView } from '@/src/components/states/QueryView';
import { DetailSkeleton } from '@/src/components/states/Skeleton';
import { RADII, SPACING } from '@/src/constants/theme';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { useWebsite } from '@/src/features/website/website';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import type { ApiError } from '@/src/services/api/apiError';
import { useCreateWebsitePreviewMutation } from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';

const PAGE_LOAD_ERROR: ApiError = {
  status: 0,
  code: 'unknown',
  detail: 'The web view did not load the preview',
};

/** Requests a preview token when it mounts, and loads the public page with it. */
function PreviewPage({ orgId, onRetry }: { orgId: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { device, session } = useServices();
  const openLink = useOpenLink();
  const isOffline = useAppSelector(selectIsOffline);
  const [createPreview, { data: preview, error: requestError }] = useCreateWebsitePreviewMutation();
  const [pageError, setPageError] = useState<ApiError>();
  const error = requestError ?? pageError;

  // `isOffline` is a dependency so that a request that failed offline is repeated on reconnection.
  useEffect(() => {
    if (!preview) void createPreview({ orgId });
  }, [preview, isOffline, orgId, createPreview]);

  if (error) return <ErrorState error={error} onRetry={onRetry} />;
  if (!preview) return <DetailSkeleton />;
  return (
    <device.WebView
      source={{ uri: session.serverUrl + preview.path }}
      label={t('website.preview.label')}
      onLinkPress={openLink}
      onError={() => setPageError(PAGE_LOAD_ERROR)}
    />
  );
}

export function WebsitePreviewScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useWebsite();
  const marginBottom = useBottomInset();
  const [retryCount, setRetryCount] = useState(0);

  return (
    <Screen
      title={t('website.preview.title')}
      subtitle={query.data && t(query.data.published ? 'website.live' : 'website.unpublished')}
    >
      <QueryView query={query}>
        {({ orgId, updatedAt, outboxEntry }) => (
          <Column isFlexible gap="sm" style={[styles.frame, { marginBottom }]}>
            {outboxEntry && <Notice tone="warning" text={t('website.preview.unsent')} />}
            <PreviewPage
              key={`${updatedAt}/${retryCount}`}
              orgId={orgId}
              onRetry={() => setRetryCount(retryCount + 1)}
            />
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: SPACING.sm, borderRadius: RADII.card, overflow: 'hidden' },
});
