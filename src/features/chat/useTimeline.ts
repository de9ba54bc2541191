import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { Conversation, Message } from '@/src/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import type { AppThunk } from '@/src/store/types';
import { selectIsOnline } from '../connection/connectionSlice';
import type { PendingRecord } from '../outbox/pendingChanges';
import { useOutboxEntries } from '../outbox/usePendingChanges';
import {
  fetchAdjacentMessages,
  fetchMessagesAround,
  fetchNewestMessages,
  type ConversationKey,
} from './chatFetching';
import { timelineReplaced } from './chatSlice';
import { listVisibleMessages } from './messageRows';

/** A message's sequence number, or the end of the conversation. */
export type TimelineTarget = number | 'newest';

export interface TimelineView {
  messages: PendingRecord<Message>[];
  /** Where the list starts. Null while loading. `key` changes whenever the list must start anew. */
  anchor: { target: TimelineTarget; key: number } | null;
  error: unknown;
  hasOlder: boolean;
  hasNewer: boolean;
  loadTarget: (target: TimelineTarget) => Promise<void>;
  loadAdjacent: (direction: 'older' | 'newer') => Promise<void>;
}

function fetchTargetIfMissing(
  key: ConversationKey,
  target: TimelineTarget,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { timelines, conversations } = getState().chat;
    const timeline = timelines[key.id];
    if (target !== 'newest') {
      const isLoaded = timeline?.messages.some((message) => message.sequenceNumber === target);
      if (!isLoaded) await dispatch(fetchMessagesAround(key, target));
    } else if (!timeline && !conversations[key.id]?.lastSequenceNumber) {
      // The conversation is empty and may exist only in the outbox, so there is nothing to fetch.
      const page = { items: [], nextCursor: null, revision: 0, lastSequenceNumber: 0 };
      dispatch(timelineReplaced({ conversationId: key.id, page, hasNewer: false }));
    } else if (!timeline || timeline.hasNewer) {
      await dispatch(fetchNewestMessages(key));
    }
  };
}

export function useTimeline(
  conversation: Conversation,
  initialTarget: TimelineTarget,
): TimelineView {
  const { id, orgId, firstSequenceNumber } = conversation;
  const dispatch = useAppDispatch();
  const timeline = useAppSelector((state) => state.chat.timelines[id]);
  const isOnline = useAppSelector(selectIsOnline);
  const entries = useOutboxEntries('messages');
  const [anchor, setAnchor] = useState<TimelineView['anchor']>(null);
  const [error, setError] = useState<unknown>();
  const loadingDirections = useRef(new Set<string>());

  const loadTarget = useCallback(
    (target: TimelineTarget) =>
      dispatch(fetchTargetIfMissing({ id, orgId }, target)).then(() =>
        setAnchor((previous) => ({ target, key: (previous?.key ?? 0) + 1 })),
      ),
    [dispatch, id, orgId],
  );

  const needsLoad = anchor === null || timeline === undefined;
  useEffect(() => {
    if (needsLoad) loadTarget(initialTarget).catch(setError);
  }, [needsLoad, isOnline, loadTarget, initialTarget]);

  async function loadAdjacent(direction: 'older' | 'newer'): Promise<void> {
    if (loadingDirections.current.has(direction)) return;
    loadingDirections.current.add(direction);
    await dispatch(fetchAdjacentMessages(conversation, direction)).finally(() =>
      loadingDirections.current.delete(direction),
    );
  }

  const storedMessages = timeline?.messages;
  const messages = useMemo(
    () => listVisibleMessages(id, storedMessages ?? [], entries),
    [id, storedMessages, entries],
  );
  // When the target cannot be loaded, whatever is cached or queued is shown instead.
  const fallbackAnchor =
    error && messages.length > 0 ? ({ target: 'newest', key: 0 } as const) : null;

  return {
    messages,
    anchor: anchor ?? fallbackAnchor,
    error,
    hasOlder: (storedMessages?.[0]?.sequenceNumber ?? 0) > firstSequenceNumber,
    hasNewer: timeline?.hasNewer ?? false,
    loadTarget,
    loadAdjacent,
  };
}
