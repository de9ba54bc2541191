import type { ReactElement } from 'react';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { appendLocation, describeEventTime } from '@/src/features/events/eventText';
import { useNextEvent } from '@/src/features/events/useEvents';
import { useTranslation } from '@/src/i18n';
import { useOpenEvent } from '../useOpenEvent';
import { EventStatusTag } from './EventStatusTag';

export function UpNextSection(): ReactElement | null {
  const localization = useTranslation();
  const openEvent = useOpenEvent();
  const event = useNextEvent();
  if (!event) return null;

  return (
    <>
      <SectionTitle title={localization.t('events.upNext')} />
      <RowGroup>
        <ListRow
          hasChevron
          leading={<IconTile icon="time-outline" />}
          title={event.title}
          subtitle={appendLocation(describeEventTime(localization, event), event)}
          subtitleLineCount={2}
          tag={<EventStatusTag event={event} />}
          onPress={() => openEvent(event)}
        />
      </RowGroup>
    </>
  );
}
