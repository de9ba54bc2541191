import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { omitPendingState, type PendingEvent } from '@/src/features/events/pendingEvents';

export function useOpenEvent(): (event: PendingEvent) => void {
  const navigation = useRootNavigation();
  return (event) =>
    navigation.navigate('Event', { eventId: event.id, listedEvent: omitPendingState(event) });
}
