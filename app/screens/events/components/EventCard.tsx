import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenLink } from '@/app/hooks/useOpenLink';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { IconTile } from '@/src/components/IconTile';
import { Column, Row } from '@/src/components/Layout';
import { Notice } from '@/src/components/states/Notice';
import { Typography } from '@/src/components/Typography';
import {
  describeEventTime,
  describeReminder,
  findLocationUrl,
} from '@/src/features/events/eventText';
import type { PendingEvent } from '@/src/features/events/pendingEvents';
import { describeRoomConflict, parseRoomConflict } from '@/src/features/rooms/roomConflict';
import { useTranslation } from '@/src/i18n';
import { useEventActions } from '../useEventActions';
import { EventStatusTag } from './EventStatusTag';
import { ReminderNotice } from './ReminderNotice';

function FailureNotice({ event }: { event: PendingEvent }): ReactElement | null {
  const localization = useTranslation();
  const { openEditor } = useEventActions();
  if (event.outboxEntry?.status !== 'failed') return null;

  const { error } = event.outboxEntry;
  const conflict = parseRoomConflict(error);
  return (
    <Notice
      tone="danger"
      text={
        conflict ? describeRoomConflict(localization, conflict) : localization.describeError(error)
      }
      action={
        event.canEdit && { label: localization.t('common.edit'), onPress: () => openEditor(event) }
      }
    />
  );
}

export function EventCard({ event }: { event: PendingEvent }): ReactElement {
  const localization = useTranslation();
  const { t, formatDate } = localization;
  const openLink = useOpenLink();
  const { roomName, location, recurrence, remindMinutes } = event;
  const locationUrl = findLocationUrl(location);

  return (
    <Card>
      <Row gap="md" style={styles.leading}>
        <IconTile icon="calendar" color="indigo" size={48} />
        <Column isFlexible gap="xs" style={styles.leading}>
          <Typography selectable variant="title" style={styles.title}>
            {event.title}
          </Typography>
          <Typography color="secondaryText">{describeEventTime(localization, event)}</Typography>
          <EventStatusTag event={event} />
        </Column>
      </Row>
      <FailureNotice event={event} />
      {roomName ? <DetailRow label={t('rooms.room')} value={roomName} /> : null}
      {location ? <DetailRow label={t('events.location')} value={location} /> : null}
      {recurrence && (
        <DetailRow
          label={t('events.repeat')}
          value={t('events.repeatsUntil', {
            frequency: t(`events.frequencies.${recurrence.frequency}`),
            date: formatDate(recurrence.until),
          })}
        />
      )}
      <DetailRow
        label={t('reminders.reminder')}
        value={describeReminder(localization, remindMinutes, event.allDay !== null)}
      />
      {remindMinutes !== null && event.ownResponse !== 'declined' && <ReminderNotice />}
      {locationUrl && (
        <Button
          variant="tinted"
          icon="open-outline"
          label={t('events.openLink')}
          onPress={() => openLink(locationUrl)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  leading: { alignItems: 'flex-start' },
  title: { alignSelf: 'stretch' },
});
