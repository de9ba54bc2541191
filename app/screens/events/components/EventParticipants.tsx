import type { ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { Tag } from '@/src/components/Tag';
import { useTranslation } from '@/src/i18n';
import type { CalendarEvent } from '@/src/services/api/generated';

const RESPONSE_TONES = {
  owner: 'info',
  accepted: 'success',
  declined: 'danger',
  pending: 'neutral',
} as const;

export function EventParticipants({ event }: { event: CalendarEvent }): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const attendees = [...event.attendees].sort((first, second) =>
    first.user.displayName.localeCompare(second.user.displayName),
  );
  const participants = [{ user: event.owner, response: 'owner' as const }, ...attendees];

  return (
    <>
      <SectionTitle title={t('events.personCount', { count: participants.length })} />
      <RowGroup>
        {participants.map(({ user, response }) => (
          <ListRow
            key={user.id}
            leading={<Avatar person={user} size={32} />}
            title={user.displayName}
            tag={<Tag tone={RESPONSE_TONES[response]} label={t(`events.responses.${response}`)} />}
            onPress={() => navigation.navigate('MemberProfile', { userId: user.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
