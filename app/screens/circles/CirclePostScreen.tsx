import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Screen } from '@/src/components/screen/Screen';
import { QueryList } from '@/src/components/states/QueryList';
import { QueryView } from '@/src/components/states/QueryView';
import { Typography } from '@/src/components/Typography';
import { useComments, usePost } from '@/src/features/circles/usePosts';
import { useTranslation } from '@/src/i18n';
import type { CircleComment, CirclePost } from '@/src/services/api/generated';
import { CommentComposer } from './components/CommentComposer';
import { CommentRow } from './components/CommentRow';
import { PostCard } from './components/PostCard';

interface PostThreadProps {
  post: CirclePost;
  onComment: () => void;
  onEditComment: (comment: CircleComment) => void;
}

function PostThread({ post, onComment, onEditComment }: PostThreadProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useComments(post);

  return (
    <QueryList
      query={query}
      header={<PostCard post={post} onComment={onComment} onDelete={navigation.goBack} />}
      getSectionTitle={() => t('circles.comment.title')}
      renderItem={({ item }) => <CommentRow comment={item} onEdit={onEditComment} />}
      emptyState={
        <Typography variant="secondary" color="secondaryText" isCentered>
          {t('circles.comment.empty')}
        </Typography>
      }
    />
  );
}

export function CirclePostScreen({ route }: RootStackScreenProps<'CirclePost'>): ReactElement {
  const { t } = useTranslation();
  const query = usePost(route.params.postId);
  const inputRef = useRef<TextInput>(null);
  const [editedComment, setEditedComment] = useState<CircleComment | null>(null);

  const composer = query.data && (
    <CommentComposer
      ref={inputRef}
      autoFocus={route.params.focusesComposer}
      post={query.data}
      editedComment={editedComment}
      onEditedCommentChange={setEditedComment}
    />
  );
  return (
    <Screen title={t('circles.post')} footer={composer}>
      <QueryView query={query}>
        {(post) => (
          <PostThread
            post={post}
            onComment={() => inputRef.current?.focus()}
            onEditComment={setEditedComment}
          />
        )}
      </QueryView>
    </Screen>
  );
}
