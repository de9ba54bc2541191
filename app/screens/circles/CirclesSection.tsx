import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Button } from '@/src/components/Button';
import { FloatingButton } from '@/src/components/FloatingButton';
import { Column } from '@/src/components/Layout';
import { EmptyState } from '@/src/components/states/EmptyState';
import { FeedSkeleton } from '@/src/components/states/FeedSkeleton';
import { QueryList } from '@/src/components/states/QueryList';
import { RADII, SHADOWS, SPACING } from '@/src/constants/theme';
import { usePostFeed } from '@/src/features/circles/usePosts';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import type { CirclePost } from '@/src/services/api/generated';
import { CommentPreview } from './components/CommentPreview';
import { PostCard } from './components/PostCard';

function PostFeed(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { query, newPostCount, showNewPosts, listKey } = usePostFeed();
  const createButton = {
    label: t('circles.create'),
    onPress: () => navigation.navigate('CirclePostForm', {}),
  };

  function openPost({ id: postId, commentCount }: CirclePost): void {
    navigation.navigate('CirclePost', { postId, focusesComposer: commentCount === 0 });
  }

  return (
    <Column isFlexible>
      <QueryList
        key={listKey}
        query={query}
        layout="cards"
        skeleton={<FeedSkeleton />}
        renderItem={({ item }) => (
          <PostCard post={item} onComment={() => openPost(item)}>
            <CommentPreview post={item} onPress={() => openPost(item)} />
          </PostCard>
        )}
        emptyState={
          <EmptyState
            icon="images"
            title={t('circles.empty.title')}
            hint={t('circles.empty.hint')}
            action={createButton}
          />
        }
      />
      {newPostCount > 0 && (
        <View style={styles.newPosts}>
          <Button
            isCompact
            icon="arrow-up"
            label={t('circles.newPosts', { count: newPostCount })}
            onPress={showNewPosts}
          />
        </View>
      )}
      <FloatingButton {...createButton} listQuery={query} />
    </Column>
  );
}

export function CirclesSection(): ReactElement {
  return <PostFeed key={useCurrentOrg().id} />;
}

const styles = StyleSheet.create({
  newPosts: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADII.control,
    boxShadow: SHADOWS.raised,
  },
});
