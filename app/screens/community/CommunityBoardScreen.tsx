import { useState, type ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FilterChips } from '@/src/components/FilterChips';
import { Screen } from '@/src/components/screen/Screen';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { useBoardReadMark } from '@/src/features/community/boardActivity';
import { useCommunityPosts, type PostFilter } from '@/src/features/community/communityPosts';
import { useTranslation } from '@/src/i18n';
import type { CommunityPost } from '@/src/services/api/generated';
import { CommunityPostCard } from './components/CommunityPostCard';
import { ReviewSwitch } from './components/ReviewSwitch';

const FILTERS: PostFilter[] = ['all', 'unreviewed', 'visible', 'hidden'];

export function CommunityBoardScreen({
  navigation,
}: RootStackScreenProps<'CommunityBoard'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<PostFilter>('all');
  const query = useCommunityPosts(filter);
  const initialSummary = useBoardReadMark(
    filter === 'all' ? query.data?.[0]?.createdAt : undefined,
  );
  const options = FILTERS.map((value) => ({ value, label: t(`community.statuses.${value}`) }));

  function getSectionTitle({ createdAt }: CommunityPost): string {
    if (!initialSummary?.newPostCount) return '';
    return t(createdAt > (initialSummary.lastReadAt ?? '') ? 'community.new' : 'community.earlier');
  }

  return (
    <Screen title={t('community.title')}>
      <QueryList
        key={filter}
        query={query}
        layout="cards"
        getSectionTitle={getSectionTitle}
        header={
          <>
            <ReviewSwitch />
            <FilterChips options={options} value={filter} onChange={setFilter} />
          </>
        }
        renderItem={({ item }) => <CommunityPostCard post={item} />}
        emptyState={
          <EmptyState
            icon="chatbubbles"
            title={t(`community.empty.${filter}.title`)}
            hint={t(`community.empty.${filter}.hint`)}
            action={
              filter === 'all' && {
                icon: 'share-outline',
                label: t('website.link.share'),
                onPress: () => navigation.navigate('WebsiteLink'),
              }
            }
          />
        }
      />
    </Screen>
  );
}
