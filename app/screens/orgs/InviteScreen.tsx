import type { ReactElement } from 'react';
import { Share, StyleSheet } from 'react-native';
import { AccessDenied } from '@/app/components/AccessDenied';
import { useCopyText } from '@/app/hooks/useCopyText';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { QrCode } from '@/src/components/QrCode';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { buildInviteLink } from '@/src/features/links/links';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { formatServerAddress } from '@/src/features/session/serverAddress';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { useReplaceInviteCodeMutation } from '@/src/services/api/generated';

export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const copyText = useCopyText();
  const { id: orgId, name, inviteCode } = useCurrentOrg();
  const { confirmAction } = useWriteActions();
  const [replaceInviteCode] = useReplaceInviteCodeMutation();
  const { serverUrl } = useServices().session;

  function confirmReplacement(): void {
    confirmAction(
      {
        icon: 'refresh',
        title: t('orgs.invite.replace.title'),
        message: t('orgs.invite.replace.message'),
        confirmLabel: t('orgs.invite.replace.confirm'),
        successText: t('orgs.invite.replace.done'),
      },
      () => replaceInviteCode({ orgId }).unwrap(),
    );
  }

  if (!inviteCode) {
    return (
      <Screen title={t('orgs.invite.title')}>
        <AccessDenied />
      </Screen>
    );
  }

  const link = buildInviteLink(serverUrl, inviteCode);
  const server = formatServerAddress(serverUrl);
  const message = t('orgs.invite.message', { org: name, server, code: inviteCode, link });
  return (
    <Screen
      title={t('orgs.invite.title')}
      footer={
        <Button
          icon="share-outline"
          label={t('orgs.invite.share')}
          onPress={() => runAction(() => Share.share({ message }))}
        />
      }
    >
      <ScrollContent>
        <Card style={styles.card}>
          <Typography variant="title" isCentered>
            {name}
          </Typography>
          <QrCode text={link} label={t('orgs.invite.qrCode')} />
          <Typography variant="secondary" color="secondaryText" isCentered>
            {t('orgs.invite.hint')}
          </Typography>
          <Typography selectable variant="display" isCentered style={styles.code}>
            {inviteCode.slice(0, 4)} {inviteCode.slice(4)}
          </Typography>
          <Button
            isCompact
            variant="tinted"
            icon="copy-outline"
            label={t('orgs.invite.copy')}
            onPress={() => copyText(inviteCode)}
          />
        </Card>
        <Card>
          <DetailRow label={t('auth.server.address')} value={server} />
        </Card>
        <Button
          variant="surface"
          icon="refresh"
          label={t('orgs.invite.replace.action')}
          onPress={confirmReplacement}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl },
  code: { letterSpacing: 2 },
});
