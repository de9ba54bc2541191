import type { ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { OnlineActionButton } from '@/app/components/OnlineActionButton';
import { OrgLogo } from '@/app/screens/orgs/components/OrgLogo';
import { Card } from '@/src/components/Card';
import { Column, Row } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { useOwnInvitations } from '@/src/features/invitations/useOwnInvitations';
import { describeJob } from '@/src/features/members/memberText';
import { useTranslation } from '@/src/i18n';
import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
} from '@/src/services/api/generated';

/** One card for each org that has invited the user. */
export function OwnInvitationCards({ onAccept }: { onAccept?: () => void }): ReactElement[] {
  const { t } = useTranslation();
  const invitations = useOwnInvitations();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const [declineInvitation] = useDeclineInvitationMutation();

  return invitations.map(({ id: invitationId, orgName: org, orgType, ...job }) => (
    <Card key={invitationId}>
      <Row gap="md">
        <OrgLogo type={orgType} />
        <Column isFlexible>
          <Typography weight="semibold" numberOfLines={3}>
            {t('invitations.own.title', { org })}
          </Typography>
          <Typography variant="secondary" color="secondaryText" numberOfLines={2}>
            {describeJob(job) || t(`orgs.types.${orgType}`)}
          </Typography>
        </Column>
      </Row>
      <ConnectionNotice />
      <Row gap="md">
        <OnlineActionButton
          isFlexible
          isCompact
          variant="neutral"
          label={t('invitations.own.decline')}
          confirmation={{
            icon: 'close',
            title: t('invitations.own.declineTitle'),
            message: t('invitations.own.declineMessage', { org }),
            isDestructive: true,
          }}
          successText={t('invitations.own.declined')}
          sendRequest={() => declineInvitation({ invitationId }).unwrap()}
        />
        <OnlineActionButton
          isFlexible
          isCompact
          label={t('invitations.own.accept')}
          successText={t('orgs.join.joined', { org })}
          sendRequest={() => acceptInvitation({ invitationId }).unwrap().then(onAccept)}
        />
      </Row>
    </Card>
  ));
}
