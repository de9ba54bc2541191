import type { AppThunk } from '@/src/store/types';
import { timelinesCleared } from '../chat/chatSlice';

/** The size of what `clearCache` removes: saved responses, loaded messages, images and files. */
export function measureCacheBytes(): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { device, responseCache }) => {
    const timelines = Object.values(getState().chat.timelines);
    const messageBytes = timelines.reduce(
      (total, timeline) => total + JSON.stringify(timeline).length,
      0,
    );
    return responseCache.getTotalBytes() + messageBytes + (await device.fileStore.getCacheBytes());
  };
}

/** Leaves drafts, the outbox and its staged files untouched. */
export function clearCache(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, responseCache }) => {
    dispatch(timelinesCleared());
    await responseCache.remove(() => true);
    await device.fileStore.clearCaches();
  };
}
