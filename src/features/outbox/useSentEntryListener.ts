import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useAppDispatch } from '@/src/store/hooks';
import { entrySent } from './outboxSlice';
import type { OutboxEntry } from './types';

/** Calls `onSent` with each entry that the server accepts, and with its response or null. */
export function useSentEntryListener(
  onSent: (entry: OutboxEntry, response: unknown) => void,
): void {
  const dispatch = useAppDispatch();
  const handleSentEntry = useStableCallback(onSent);

  useEffect(() => {
    const listener = {
      actionCreator: entrySent,
      effect({ payload }: ReturnType<typeof entrySent>): void {
        handleSentEntry(payload.entry, payload.response);
      },
    };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch, handleSentEntry]);
}
