import type { AppFeature } from '@/app/appFeature';
import { ClaimablePacketsScreen } from './ClaimablePacketsScreen';
import { RedPacketMessageCard } from './components/RedPacketMessageCard';
import { RedPacketFormScreen } from './RedPacketFormScreen';
import { RedPacketScreen } from './RedPacketScreen';

export type RedPacketsParamList = {
  RedPacket: { redPacketId: string };
  /** Without a conversation the form asks for one. */
  RedPacketForm: { conversationId: string } | undefined;
  ClaimablePackets: undefined;
};

export const redPacketsFeature: AppFeature = {
  screens: {
    RedPacket: { component: RedPacketScreen, path: 'red-packets/:redPacketId' },
    RedPacketForm: { component: RedPacketFormScreen },
    ClaimablePackets: { component: ClaimablePacketsScreen },
  },
  messageCards: { red_packet: RedPacketMessageCard },
  composerActions: [
    {
      order: 10,
      labelKey: 'redPackets.title',
      icon: 'gift',
      color: 'red',
      onPress: (navigation, conversationId) =>
        navigation.navigate('RedPacketForm', { conversationId }),
    },
  ],
};
