import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { openDirectConversation } from '@/src/features/chat/conversationWrites';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import type { UserSummary } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { useRootNavigation } from '../navigation/useRootNavigation';

export function useOpenDirectChat(): (peer: UserSummary) => void {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { id: orgId } = useCurrentOrg();
  const { runAction } = useFeedback();

  return (peer) =>
    runAction(async () => {
      const conversationId = await dispatch(openDirectConversation(orgId, peer));
      navigation.navigate('Chat', { conversationId });
    });
}
