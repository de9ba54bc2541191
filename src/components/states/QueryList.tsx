import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZES, SPACING } from '@/src/constants/theme';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import type { ListQuery } from '@/src/hooks/usePagedQuery';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { useTranslation } from '@/src/i18n';
import { Button } from '../Button';
import { RowGroup, SectionTitle } from '../Card';
import { ErrorState, isAccessError } from './ErrorState';
import { ListSkeleton } from './Skeleton';

const STATE_HEIGHT_FRACTION = 0.6;

interface QueryListProps<Item> {
  query: ListQuery<Item>;
  renderItem: (info: { item: Item; index: number }) => ReactElement;
  emptyState: ReactNode;
  /** Scrolls with the list, and stays in the loading and empty states. */
  header?: ReactNode;
  skeleton?: ReactElement;
  /** `rows` puts `ListRow`s in one card per section. With `cards` each item draws its own. */
  layout?: 'rows' | 'cards';
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
}

/** A virtualized list with every state, pull to refresh and further pages. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton = <ListSkeleton />,
  layout = 'rows',
  getSectionTitle,
}: QueryListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { data: items, error, refetch, fetchNextPage } = query;
  const refreshProps = usePullToRefresh(refetch);
  const minHeight = useWindowDimensions().height * STATE_HEIGHT_FRACTION;
  const paddingBottom = useBottomInset() + SIZES.floatingButton + SPACING.xxl;
  const errorState = <ErrorState error={error} onRetry={refetch} />;
  if (isAccessError(error)) return errorState;

  function findSectionTitle(index: number): string | undefined {
    const item = items?.[index];
    return item && (getSectionTitle?.(item) ?? '');
  }

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const title = findSectionTitle(index);
    const isStart = title !== findSectionTitle(index - 1);
    const isEnd = layout === 'cards' || title !== findSectionTitle(index + 1);
    const content = renderItem({ item, index });
    return (
      <View style={[styles.section, !isEnd && styles.unfinishedSection]}>
        {isStart && title ? <SectionTitle title={title} /> : null}
        {layout === 'rows' ? (
          <RowGroup isStart={isStart} isEnd={isEnd}>
            {content}
          </RowGroup>
        ) : (
          content
        )}
      </View>
    );
  }

  const nextPageIndicator = error ? (
    <Button variant="link" label={t('common.loadMore')} onPress={() => fetchNextPage?.()} />
  ) : (
    <ActivityIndicator />
  );

  return (
    <FlashList
      {...refreshProps}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      ListHeaderComponent={header ? <View style={styles.section}>{header}</View> : null}
      ListEmptyComponent={
        items || error ? (
          <View style={{ minHeight }}>{items ? emptyState : errorState}</View>
        ) : (
          skeleton
        )
      }
      ListFooterComponent={fetchNextPage ? nextPageIndicator : null}
      onEndReached={fetchNextPage}
      maintainVisibleContentPosition={{ disabled: layout === 'rows' }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingBottom: SPACING.md },
  unfinishedSection: { paddingBottom: 0 },
});
