import { useEffect, useState } from 'react';
import { useTranslation } from '@/src/i18n';
import {
  useGetCommunityBoardQuery,
  useMarkCommunityBoardReadMutation,
  type CommunityBoard,
} from '@/src/services/api/generated';
import { useAppSelector } from '@/src/store/hooks';
import { selectIsOnline } from '../connection/connectionSlice';
import { isAdmin, useCurrentOrg } from '../orgs/currentOrg';

function useBoardSummary(): CommunityBoard | undefined {
  const org = useCurrentOrg();
  return useGetCommunityBoardQuery({ orgId: org.id }, { skip: !isAdmin(org) }).currentData;
}

/** "3 new posts" and "1 to review", without those whose count is 0. */
export function useBoardActivityTexts(): string[] {
  const { t } = useTranslation();
  const summary = useBoardSummary();
  return (['newPostCount', 'unreviewedPostCount'] as const).flatMap((key) =>
    summary?.[key] ? t(`community.${key}`, { count: summary[key] }) : [],
  );
}

/** Advances the read mark to `newestPostTime`. Returns the summary as it was before that. */
export function useBoardReadMark(newestPostTime: string | undefined): CommunityBoard | undefined {
  const { id: orgId } = useCurrentOrg();
  const isOnline = useAppSelector(selectIsOnline);
  const [markRead] = useMarkCommunityBoardReadMutation();
  const summary = useBoardSummary();
  const [initialSummary, setInitialSummary] = useState(summary);
  if (summary && !initialSummary) setInitialSummary(summary);

  const hasNewPosts = Boolean(summary?.newPostCount);
  useEffect(() => {
    if (!isOnline || !hasNewPosts || !newestPostTime) return;
    void markRead({ orgId, body: { lastReadAt: newestPostTime } });
  }, [isOnline, hasNewPosts, newestPostTime, orgId, markRead]);

  return initialSummary;
}
