import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { refreshTags } from '@/src/features/connection/invalidation';
import { useClaimRedPacketMutation, type ClaimRedPacketApiArg } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { waitForTimeout } from '@/src/utils/timers';
import { ROTATION_DURATION_MS } from './components/OpenButton';

export interface PacketOpening {
  /** True until the claim's result has loaded and the button has rotated at least once. */
  isOpening: boolean;
  /** True when the claim was made on this screen. */
  hasJustClaimed: boolean;
  openPacket: () => void;
}

export function usePacketOpening(packetKey: ClaimRedPacketApiArg): PacketOpening {
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const [claimRedPacket, { isSuccess }] = useClaimRedPacketMutation();
  const [isOpening, setIsOpening] = useState(false);

  async function claimShare(): Promise<void> {
    await claimRedPacket(packetKey).unwrap();
    await dispatch(refreshTags(['red-packets']));
  }

  async function runOpening(): Promise<void> {
    setIsOpening(true);
    try {
      await Promise.all([claimShare(), waitForTimeout(ROTATION_DURATION_MS)]);
      void notificationAsync(NotificationFeedbackType.Success);
    } finally {
      setIsOpening(false);
    }
  }

  return { isOpening, hasJustClaimed: isSuccess, openPacket: () => runAction(runOpening) };
}
