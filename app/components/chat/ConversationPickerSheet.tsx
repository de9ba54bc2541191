import { useState, type ReactElement } from 'react';
import { ListRow } from '@/src/components/ListRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import type { OverlayProps } from '@/src/components/overlays/Overlay';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SearchField } from '@/src/components/SearchField';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { NoResults } from '@/src/components/states/NoResults';
import { QueryList } from '@/src/components/states/QueryList';
import type { ConversationKey } from '@/src/features/chat/chatFetching';
import { getConversationTitle } from '@/src/features/chat/conversationRules';
import { openDirectConversation } from '@/src/features/chat/conversationWrites';
import { useConversationList } from '@/src/features/chat/useConversations';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import type { UserSummary } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { containsSearchText } from '@/src/utils/text';
import { MemberPickerList } from '../members/MemberPickerList';
import { ConversationAvatar } from './ConversationAvatar';

export type PickedConversation = ConversationKey & { title: string };

interface ConversationPickerSheetProps extends OverlayProps {
  title: string;
  /** The conversation may still be in the outbox, so queue writes to it under its id. */
  onPick: (conversation: PickedConversation) => unknown;
}

function ConversationPicker({ onPick, onClose }: ConversationPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const { id: orgId } = useCurrentOrg();
  const user = useCurrentUser();
  const query = useConversationList();
  const [searchText, setSearchText] = useState('');
  const [source, setSource] = useState('chats');
  const hasChats = Boolean(query.data?.length);

  function pickConversation(title: string, id: string | Promise<string>): void {
    onClose();
    runAction(async () => onPick({ id: await id, orgId, title }));
  }

  function pickPerson(person: UserSummary): void {
    pickConversation(person.displayName, dispatch(openDirectConversation(orgId, person)));
  }

  const options = [
    { value: 'chats', label: t('chat.chats') },
    { value: 'members', label: t('members.title') },
  ];
  const sourceControl = hasChats && (
    <SegmentedControl options={options} value={source} onChange={setSource} />
  );
  if (!hasChats || source === 'members') {
    return <MemberPickerList header={sourceControl} excludedIds={[user.id]} onPress={pickPerson} />;
  }

  const data = query.data?.filter(
    (item) => item.canSend && containsSearchText(getConversationTitle(item), searchText),
  );
  return (
    <QueryList
      query={{ ...query, data }}
      header={
        <>
          <SearchField
            value={searchText}
            onChange={setSearchText}
            placeholder={t('members.searchByName')}
          />
          {sourceControl}
        </>
      }
      renderItem={({ item }) => (
        <ListRow
          leading={<ConversationAvatar conversation={item} />}
          title={getConversationTitle(item)}
          onPress={() => pickConversation(getConversationTitle(item), item.id)}
        />
      )}
      emptyState={<NoResults searchText={searchText} />}
    />
  );
}

/** Chooses an existing chat, or a member with whom one is started. */
export function ConversationPickerSheet(props: ConversationPickerSheetProps): ReactElement {
  return (
    <Sheet {...props} isTall>
      <ConversationPicker {...props} />
    </Sheet>
  );
}
