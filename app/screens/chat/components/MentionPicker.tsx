import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Avatar } from '@/src/components/Avatar';
import { RowGroup } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import {
  useListParticipantsQuery,
  type Conversation,
  type UserSummary,
} from '@/src/services/api/generated';
import { containsSearchText } from '@/src/utils/text';

interface MentionPickerProps {
  conversation: Conversation;
  /** Undefined while no mention is being typed. */
  query: string | undefined;
  onPick: (user: UserSummary) => void;
}

export function MentionPicker({
  conversation,
  query,
  onPick,
}: MentionPickerProps): ReactElement | null {
  const { id: userId } = useCurrentUser();
  const searchText = useDebouncedValue(query);
  const args = { orgId: conversation.orgId, conversationId: conversation.id };
  // The first page is loaded with the chat and works offline. Only a larger group needs a search.
  const { data: firstPage } = useListParticipantsQuery(args);
  const { currentData: searchPage } = useListParticipantsQuery(
    { ...args, searchText },
    { skip: !searchText || !firstPage?.nextCursor },
  );
  if (query === undefined) return null;

  const people = (searchPage ?? firstPage)?.items.filter(
    ({ id, displayName }) => id !== userId && containsSearchText(displayName, query),
  );
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      <RowGroup>
        {people?.map((person) => (
          <ListRow
            key={person.id}
            role="menuitem"
            leading={<Avatar person={person} size={28} />}
            title={person.displayName}
            onPress={() => onPick(person)}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 186 } });
