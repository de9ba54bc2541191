import type { ReactElement } from 'react';
import { SyncTag } from '@/app/components/SyncTag';
import { Column, Row } from '@/src/components/Layout';
import { RowFrame } from '@/src/components/ListRow';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import type { LocalNote } from '@/src/features/notes/noteRules';
import { useTranslation } from '@/src/i18n';

const PREVIEW_LENGTH = 300;

export function NoteRow({ note, onPress }: { note: LocalNote; onPress: () => void }): ReactElement {
  const { t, formatRecentTime } = useTranslation();
  const { tags, isConflictCopy, outboxEntry } = note;
  const preview = note.body.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ').trim();

  return (
    <RowFrame onPress={onPress}>
      <Column isFlexible gap="xs">
        <Row>
          <Column isFlexible>
            <Typography weight="semibold" numberOfLines={1}>
              {note.title.trim() || t('notes.untitled')}
            </Typography>
          </Column>
          <Typography variant="caption" color="secondaryText">
            {formatRecentTime(note.updatedAt)}
          </Typography>
        </Row>
        {preview !== '' && (
          <Typography variant="secondary" color="secondaryText" numberOfLines={2}>
            {preview}
          </Typography>
        )}
        {(tags.length > 0 || isConflictCopy || outboxEntry) && (
          <Row canWrap gap="xs">
            {isConflictCopy && <Tag tone="warning" label={t('notes.conflict.tag')} />}
            {tags.map((tag) => (
              <Tag key={tag} tone="info" label={tag} />
            ))}
            <SyncTag entry={outboxEntry} />
          </Row>
        )}
      </Column>
    </RowFrame>
  );
}
