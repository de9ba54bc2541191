import { useShareFile } from '@/app/hooks/useShareFile';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import {
  deleteEvent,
  respondToEvent,
  type InvitationResponse,
} from '@/src/features/events/eventWrites';
import {
  findEventWrite,
  type EventScope,
  type PendingEvent,
} from '@/src/features/events/pendingEvents';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { buildRequest } from '@/src/services/api/endpoints';
import { api } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

interface EventActions {
  openEditor: (event: PendingEvent) => void;
  showOwnerMenu: (event: PendingEvent) => void;
  shareEvent: (event: PendingEvent) => void;
  sendResponse: (event: PendingEvent, response: InvitationResponse) => void;
}

export function useEventActions(): EventActions {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const { t } = useTranslation();
  const { shareFile } = useShareFile();
  const { runAction, showActions } = useFeedback();
  const { confirmDeletion } = useWriteActions();

  /** Asks which occurrences are meant when the event repeats. */
  function chooseScope(
    event: PendingEvent,
    title: string,
    onChoose: (scope: EventScope) => void,
  ): void {
    if (!event.recurrence) return onChoose('single');
    showActions({
      title,
      actions: [
        {
          label: t('events.scopes.single'),
          icon: 'today-outline',
          onPress: () => onChoose('single'),
        },
        {
          label: t('events.scopes.following'),
          icon: 'repeat',
          onPress: () => onChoose('following'),
        },
      ],
    });
  }

  function openEditor(event: PendingEvent): void {
    const { outboxEntry } = event;
    const failedWrite = outboxEntry?.status === 'failed' ? findEventWrite(outboxEntry) : undefined;
    if (!failedWrite) {
      return chooseScope(event, t('events.edit'), (scope) =>
        navigation.navigate('EventForm', { event, scope }),
      );
    }

    // A correction replaces the failed write only when it has the same occurrence and scope.
    const { snapshot, scope } = failedWrite;
    navigation.navigate('EventForm', {
      event: snapshot.id === event.id ? event : { ...snapshot, outboxEntry },
      scope,
    });
  }

  function requestDeletion(event: PendingEvent): void {
    chooseScope(event, t('events.delete'), (scope) =>
      confirmDeletion({
        title: t('common.deleteTitle', { name: event.title }),
        message: t(`events.deleteMessages.${scope}`),
        deletion: deleteEvent(event, scope),
        onConfirm: navigation.goBack,
      }),
    );
  }

  return {
    openEditor,
    showOwnerMenu: (event) =>
      showActions({
        actions: [
          { label: t('events.edit'), icon: 'create-outline', onPress: () => openEditor(event) },
          {
            label: t('events.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => requestDeletion(event),
          },
        ],
      }),
    shareEvent: (event) =>
      chooseScope(event, t('events.share'), (scope) => {
        const endpoint =
          scope === 'single' ? api.endpoints.exportEvent : api.endpoints.exportFollowingEvents;
        const { url } = buildRequest(endpoint.name, { orgId: event.orgId, eventId: event.id });
        shareFile({ url, name: `${event.title}.ics`, mime: 'text/calendar' });
      }),
    sendResponse: (event, response) =>
      chooseScope(event, t(`events.respond.${response}`), (scope) =>
        runAction(
          () => dispatch(respondToEvent(event, scope, { user, response })),
          t(`events.responses.${response}`),
        ),
      ),
  };
}
