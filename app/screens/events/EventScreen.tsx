import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { Row } from '@/src/components/Layout';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { QueryView } from '@/src/components/states/QueryView';
import type { PendingEvent } from '@/src/features/events/pendingEvents';
import { useEvent } from '@/src/features/events/useEvents';
import { useTranslation } from '@/src/i18n';
import { EventCard } from './components/EventCard';
import { EventParticipants } from './components/EventParticipants';
import { useEventActions } from './useEventActions';

function ResponseBar({ event }: { event: PendingEvent }): ReactElement {
  const { t } = useTranslation();
  const { sendResponse } = useEventActions();
  return (
    <Row canWrap gap="md">
      {event.ownResponse !== 'declined' && (
        <Button
          isFlexible
          variant="dangerTinted"
          label={t('events.respond.declined')}
          onPress={() => sendResponse(event, 'declined')}
        />
      )}
      {event.ownResponse !== 'accepted' && (
        <Button
          isFlexible
          label={t('events.respond.accepted')}
          onPress={() => sendResponse(event, 'accepted')}
        />
      )}
    </Row>
  );
}

export function EventScreen({ route }: RootStackScreenProps<'Event'>): ReactElement {
  const { t } = useTranslation();
  const { shareEvent, showOwnerMenu } = useEventActions();
  const query = useEvent(route.params.eventId, route.params.listedEvent);
  const loadedEvent = query.data;

  return (
    <Screen
      title={t('events.event')}
      actions={[
        // The server writes the file, so it would lack an unsent change.
        loadedEvent &&
          !loadedEvent.outboxEntry && {
            icon: 'share-outline',
            label: t('events.share'),
            onPress: () => shareEvent(loadedEvent),
          },
        loadedEvent?.canEdit && {
          icon: 'ellipsis-horizontal',
          label: t('common.more'),
          onPress: () => showOwnerMenu(loadedEvent),
        },
      ]}
      footer={loadedEvent && !loadedEvent.canEdit && <ResponseBar event={loadedEvent} />}
    >
      <QueryView query={query}>
        {(event) => (
          <ScrollContent onRefresh={query.refetch}>
            <EventCard event={event} />
            <EventParticipants event={event} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
