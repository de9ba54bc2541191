import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { Avatar } from '@/src/components/Avatar';
import { Column } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { ANIMATION_DURATION_MS, RADII, RED_PACKET_COLORS, SPACING } from '@/src/constants/theme';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useMoneyFormats } from '@/src/features/wallet/useMoneyFormats';
import { useTranslation } from '@/src/i18n';
import type { RedPacketDetail } from '@/src/services/api/generated';
import type { PacketOpening } from '../usePacketOpening';
import { OPEN_BUTTON_SIZE, OpenButton } from './OpenButton';

const FLAP_DIAMETER = 1000;

const STATUS_MESSAGE_KEYS = {
  claimed: 'redPackets.errors.packet_already_claimed',
  exhausted: 'redPackets.errors.packet_exhausted',
  expired: 'redPackets.errors.packet_expired',
} as const;

interface PacketCoverProps {
  packet: RedPacketDetail;
  opening: PacketOpening;
}

/** The Open button, the user's share, or the reason why they have none. */
function ClaimOutcome({ packet, opening }: PacketCoverProps): ReactElement {
  const { t, formatDateTime } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const user = useCurrentUser();
  const { status, claims } = packet;

  if (status === 'claimable' || opening.isOpening) {
    return (
      <Column gap="xxl" style={[styles.outcome, styles.buttonOnFlap]}>
        <OpenButton isOpening={opening.isOpening} onPress={opening.openPacket} />
        <Typography variant="secondary" color="onPrimary" isCentered>
          {t('redPackets.expiry', { time: formatDateTime(packet.expiresAt) })}
        </Typography>
      </Column>
    );
  }

  const ownClaim = claims.find((claim) => claim.user.id === user.id);
  return (
    <Animated.View entering={ZoomIn.duration(ANIMATION_DURATION_MS)} style={styles.outcome}>
      {ownClaim && (
        <Typography variant="display" isTabular style={styles.amount}>
          {formatAmount(ownClaim.amountCents)}
        </Typography>
      )}
      <Typography role="alert" weight="medium" color="onPrimary" isCentered>
        {t(opening.hasJustClaimed ? 'redPackets.added' : STATUS_MESSAGE_KEYS[status])}
      </Typography>
    </Animated.View>
  );
}

export function PacketCover({ packet, opening }: PacketCoverProps): ReactElement {
  const { t } = useTranslation();
  const isUnopened = packet.status === 'claimable' || opening.isOpening;

  return (
    <View style={styles.cover}>
      <Column gap="sm" style={[styles.heading, isUnopened && styles.unopenedHeading]}>
        <View style={styles.flap} />
        <View style={styles.avatarRing}>
          <Avatar person={packet.sender} size={52} />
        </View>
        <Typography variant="secondary" color="onPrimary" isCentered>
          {t('redPackets.sender', { name: packet.sender.displayName })}
        </Typography>
        <Typography variant="title" color="onPrimary" isCentered>
          {packet.greeting || t('redPackets.defaultGreeting')}
        </Typography>
      </Column>
      <ClaimOutcome packet={packet} opening={opening} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: RED_PACKET_COLORS.footer,
  },
  heading: { alignItems: 'center', padding: SPACING.xl, paddingBottom: SPACING.xxl },
  unopenedHeading: { paddingTop: 56, paddingBottom: OPEN_BUTTON_SIZE + SPACING.xl },
  flap: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: FLAP_DIAMETER,
    height: FLAP_DIAMETER,
    borderRadius: FLAP_DIAMETER / 2,
    backgroundColor: RED_PACKET_COLORS.body,
  },
  avatarRing: { padding: 2, borderRadius: RADII.pill, backgroundColor: RED_PACKET_COLORS.gold },
  outcome: { alignItems: 'center', padding: SPACING.lg, paddingBottom: SPACING.xl },
  buttonOnFlap: { marginTop: -OPEN_BUTTON_SIZE / 2, paddingTop: 0 },
  amount: { color: RED_PACKET_COLORS.gold },
});
