import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MessageCardProps } from '@/app/appFeature';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Icon, type IconName } from '@/src/components/Icon';
import { Column, Row } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII, RED_PACKET_COLORS, SPACING } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';
import { useGetRedPacketQuery, type RedPacket } from '@/src/services/api/generated';

const BASE_WIDTH = 240;
const STATUS_ICONS: Record<RedPacket['status'], IconName> = {
  claimable: 'gift',
  claimed: 'checkmark',
  exhausted: 'mail-open-outline',
  expired: 'time-outline',
};

function PacketCard({
  message,
  redPacketId,
  onLongPress,
}: MessageCardProps & { redPacketId: string }): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const width = BASE_WIDTH * useWindowDimensions().fontScale;
  // `currentData`, because the list recycles this component for other packets.
  const { currentData: packet } = useGetRedPacketQuery({ orgId: message.orgId, redPacketId });
  const status = packet?.status ?? 'claimable';

  function describeProgress(): string {
    if (!packet) return t('redPackets.title');
    const { count, claimedCount, refundedCents } = packet;
    const isOpen = claimedCount < count && status !== 'expired' && refundedCents === 0;
    return isOpen
      ? t('redPackets.card.remaining', { remainingCount: count - claimedCount, count })
      : t('redPackets.card.opened', { claimedCount, count });
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('RedPacket', { redPacketId })}
      onLongPress={onLongPress}
      style={[styles.card, { width }]}
    >
      <Row gap="md" style={styles.body}>
        <View style={[styles.icon, status === 'claimable' && styles.claimableIcon]}>
          <Icon
            name={STATUS_ICONS[status]}
            size={22}
            color={status === 'claimable' ? 'dangerFill' : 'onPrimary'}
          />
        </View>
        <Column isFlexible>
          <Typography weight="semibold" color="onPrimary" numberOfLines={2}>
            {message.text || t('redPackets.defaultGreeting')}
          </Typography>
          <Typography variant="secondary" color="onPrimary">
            {t(`redPackets.card.statuses.${status}`)}
          </Typography>
        </Column>
      </Row>
      <Typography variant="caption" color="onPrimary" style={styles.footer}>
        {describeProgress()}
      </Typography>
    </Touchable>
  );
}

export function RedPacketMessageCard(props: MessageCardProps): ReactElement | null {
  const { card } = props.message;
  return card?.kind === 'red_packet' ? (
    <PacketCard {...props} redPacketId={card.redPacketId} />
  ) : null;
}

const styles = StyleSheet.create({
  card: { maxWidth: '100%', backgroundColor: RED_PACKET_COLORS.body },
  body: { padding: SPACING.md },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: RED_PACKET_COLORS.footer,
  },
  claimableIcon: { backgroundColor: RED_PACKET_COLORS.gold },
  footer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    backgroundColor: RED_PACKET_COLORS.footer,
  },
});
