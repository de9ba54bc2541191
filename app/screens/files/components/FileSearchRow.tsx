import type { ReactElement } from 'react';
import { HighlightedText } from '@/src/components/HighlightedText';
import { Column } from '@/src/components/Layout';
import { RowFrame } from '@/src/components/ListRow';
import { Typography } from '@/src/components/Typography';
import { useTranslation } from '@/src/i18n';
import type { FileItem, FileMatch } from '@/src/services/api/generated';
import { FileItemIcon } from './FileItemIcon';

interface FileSearchRowProps {
  item: FileItem;
  match: FileMatch;
  onPress: () => void;
}

export function FileSearchRow({ item, match, onPress }: FileSearchRowProps): ReactElement {
  const { t, formatDay } = useTranslation();
  const location = match.parentPath.map(({ name }) => name).join(' › ') || t('files.all');

  return (
    <RowFrame leading={<FileItemIcon item={item} />} onPress={onPress}>
      <Column isFlexible gap="xs">
        <HighlightedText excerpt={match.name} weight="semibold" numberOfLines={2} />
        {match.text && (
          <HighlightedText excerpt={match.text} variant="secondary" numberOfLines={2} />
        )}
        <Typography variant="caption" color="secondaryText" numberOfLines={1}>
          {location} · {formatDay(item.updatedAt)}
        </Typography>
      </Column>
    </RowFrame>
  );
}
