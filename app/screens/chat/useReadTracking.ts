import { useIsFocused } from '@react-navigation/native';
import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useState } from 'react';
import { markConversationRead } from '@/src/features/chat/messageWrites';
import type { Message } from '@/src/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';

/** Returns the list's `onViewableItemsChanged`. A message counts as read once the user can see it. */
export function useReadTracking(
  conversationId: string,
): (info: { viewableItems: ViewToken<Message>[] }) => void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useAppSelector(
    (state) => state.connection.isAppActive && !state.appLock.isLocked,
  );
  const [visibleSequenceNumber, setVisibleSequenceNumber] = useState(0);

  useEffect(() => {
    if (isFocused && isAppActive) {
      dispatch(markConversationRead(conversationId, visibleSequenceNumber));
    }
  }, [dispatch, conversationId, visibleSequenceNumber, isFocused, isAppActive]);

  return useCallback(({ viewableItems }) => {
    // The list reports after a delay, by which time a discarded message has no item.
    const sequenceNumbers = viewableItems.map((token) => token.item?.sequenceNumber ?? 0);
    setVisibleSequenceNumber((previous) => Math.max(previous, ...sequenceNumbers));
  }, []);
}
