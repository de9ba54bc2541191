import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { RowGroup } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { QueryView } from '@/src/components/states/QueryView';
import { useCommunityPost } from '@/src/features/community/communityPosts';
import { useTranslation } from '@/src/i18n';
import { CommunityPostCard } from './components/CommunityPostCard';

export function CommunityPostScreen({
  navigation,
  route,
}: RootStackScreenProps<'CommunityPost'>): ReactElement {
  const { t } = useTranslation();
  const query = useCommunityPost(route.params.postId);

  return (
    <Screen title={t('community.post')}>
      <QueryView query={query}>
        {(post) => (
          <ScrollContent onRefresh={query.refetch}>
            <CommunityPostCard post={post} onDelete={navigation.goBack} />
            <RowGroup>
              <ListRow
                hasChevron
                icon="chatbubbles-outline"
                title={t('community.title')}
                onPress={() => navigation.replace('CommunityBoard')}
              />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
