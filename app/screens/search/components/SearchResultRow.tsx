import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/src/components/Avatar';
import { HighlightedText } from '@/src/components/HighlightedText';
import type { IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { Column, StackingRow } from '@/src/components/Layout';
import { RowFrame } from '@/src/components/ListRow';
import { Typography } from '@/src/components/Typography';
import type { TileColor } from '@/src/constants/theme';
import { usePendingLink } from '@/src/features/links/usePendingLink';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { searchUsed } from '@/src/features/search/recentSearchesSlice';
import { useTranslation } from '@/src/i18n';
import type { SearchResult, SearchType } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

/** A result of any other type shows its person's avatar. */
const TILES: Partial<Record<SearchType, { icon: IconName; color: TileColor }>> = {
  tasks: { icon: 'checkbox', color: 'green' },
  articles: { icon: 'newspaper', color: 'steel' },
  files: { icon: 'folder', color: 'teal' },
  customers: { icon: 'briefcase', color: 'navy' },
  events: { icon: 'calendar', color: 'blue' },
  notes: { icon: 'reader', color: 'indigo' },
};

interface SearchResultRowProps {
  result: SearchResult;
  searchText: string;
}

export function SearchResultRow({ result, searchText }: SearchResultRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { formatDay } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const { openLink } = usePendingLink();
  const { type, title, text, person, at, link } = result;
  const tile = TILES[type];

  function openResult(): void {
    dispatch(searchUsed({ orgId, searchText }));
    openLink(link);
  }

  return (
    <RowFrame
      leading={person ? <Avatar person={person} /> : tile && <IconTile {...tile} />}
      onPress={openResult}
    >
      <Column isFlexible>
        <StackingRow style={styles.heading}>
          <HighlightedText
            excerpt={title}
            weight="semibold"
            numberOfLines={1}
            style={styles.title}
          />
          {at !== null && (
            <Typography variant="caption" color="secondaryText">
              {formatDay(at)}
            </Typography>
          )}
        </StackingRow>
        {text.length > 0 && (
          <HighlightedText
            excerpt={text}
            variant="secondary"
            color="secondaryText"
            numberOfLines={2}
          />
        )}
      </Column>
    </RowFrame>
  );
}

const styles = StyleSheet.create({ heading: { rowGap: 0 }, title: { flexGrow: 1, flexShrink: 1 } });
