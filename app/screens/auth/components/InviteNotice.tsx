import type { ReactElement } from 'react';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Notice } from '@/src/components/states/Notice';
import { usePendingLink } from '@/src/features/links/usePendingLink';
import { formatServerAddress } from '@/src/features/session/serverAddress';
import { useSessionManager } from '@/src/features/session/useSessionManager';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';

/** Anyone can craft an invite link, so its server is used only after the user accepts it. */
export function InviteNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const sessionManager = useSessionManager();
  const { serverUrl } = useServices().session;
  const { pendingLink } = usePendingLink();
  if (pendingLink?.type !== 'invite') return null;

  if (pendingLink.serverUrl === serverUrl) {
    return <Notice tone="info" icon="mail-open-outline" text={t('auth.invite.signInFirst')} />;
  }
  return (
    <Notice
      tone="info"
      icon="mail-open-outline"
      text={t('auth.invite.server', { server: formatServerAddress(pendingLink.serverUrl) })}
      action={{
        label: t('auth.server.connect'),
        onPress: () => runAction(() => sessionManager.changeServer(pendingLink.serverUrl)),
      }}
    />
  );
}
