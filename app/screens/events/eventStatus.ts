import type { IconName } from '@/src/components/Icon';
import type { Tone } from '@/src/constants/theme';
import type { PendingEvent } from '@/src/features/events/pendingEvents';
import type { TranslationKey } from '@/src/i18n';

interface EventStatus {
  labelKey: TranslationKey;
  tone: Tone;
  icon: IconName;
}

/** Returns undefined for an event that is confirmed and accepted. */
export function findEventStatus(event: PendingEvent): EventStatus | undefined {
  if (event.outboxEntry?.status === 'failed') {
    return { labelKey: 'outbox.notSent', tone: 'danger', icon: 'alert-circle-outline' };
  }
  if (event.isUnconfirmed && event.roomId) {
    return { labelKey: 'rooms.unconfirmed', tone: 'warning', icon: 'time-outline' };
  }
  if (event.ownResponse === 'declined') {
    return { labelKey: 'events.responses.declined', tone: 'neutral', icon: 'close-circle-outline' };
  }
  if (event.ownResponse === 'pending') {
    return { labelKey: 'events.responses.pending', tone: 'warning', icon: 'help-circle-outline' };
  }
  return event.outboxEntry && { labelKey: 'outbox.waiting', tone: 'info', icon: 'time-outline' };
}
