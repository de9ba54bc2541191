import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/src/hooks/useServices';
import type { UserSummary } from '@/src/services/api/generated';

const EMIT_INTERVAL_MS = 3000;
const DISPLAY_DURATION_MS = 5000;

/** The participant who most recently typed, until they send or stop. */
export function useTypingUser(conversationId: string): UserSummary | null {
  const { realtime } = useServices();
  const [typingUser, setTypingUser] = useState<UserSummary | null>(null);

  useEffect(
    () =>
      realtime.subscribe('typing:start', (event) => {
        if (event.conversationId === conversationId) setTypingUser(event.user);
      }),
    [realtime, conversationId],
  );

  useEffect(() => {
    if (!typingUser) return;
    const timer = setTimeout(() => setTypingUser(null), DISPLAY_DURATION_MS);
    const unsubscribe = realtime.subscribe('message:new', ({ senderId }) => {
      if (senderId === typingUser.id) setTypingUser(null);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [realtime, typingUser]);

  return typingUser;
}

/** Returns a function to call on each keystroke. */
export function useTypingReporter(conversationId: string): () => void {
  const { realtime } = useServices();
  const lastEmitMs = useRef(0);

  return function reportTyping() {
    if (Date.now() - lastEmitMs.current < EMIT_INTERVAL_MS) return;
    lastEmitMs.current = Date.now();
    // A lost typing event needs no retry and no message.
    realtime.emitEvent('typing:start', { conversationId }).catch(() => undefined);
  };
}
