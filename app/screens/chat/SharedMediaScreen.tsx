import { useState, type ReactElement } from 'react';
import { AttachmentRow } from '@/app/components/media/AttachmentRow';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Screen } from '@/src/components/screen/Screen';
import { SegmentedControl } from '@/src/components/SegmentedControl';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import { api } from '@/src/services/api/generated';
import { PHOTO_COLUMN_COUNT, PhotoGridRow } from './components/PhotoGridRow';

const KINDS = ['image', 'file'] as const;

export function SharedMediaScreen({ route }: RootStackScreenProps<'SharedMedia'>): ReactElement {
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('image');
  const query = usePagedQuery(api.endpoints.listSharedMedia, {
    orgId,
    conversationId: route.params.conversationId,
    kind,
  });
  const attachments = query.data?.flatMap((message) => message.attachment ?? []) ?? [];
  const isGrid = kind === 'image';
  // In the grid each list item stands for the row of photos that starts with it.
  const data = query.data?.filter((_message, index) => !isGrid || index % PHOTO_COLUMN_COUNT === 0);

  return (
    <Screen title={t('chat.sharedMedia.title')}>
      <QueryList
        key={kind}
        query={{ ...query, data }}
        layout={isGrid ? 'cards' : 'rows'}
        header={
          <SegmentedControl
            options={KINDS.map((value) => ({ value, label: t(`chat.sharedMedia.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        }
        renderItem={({ item, index }) =>
          !isGrid && item.attachment ? (
            <AttachmentRow attachment={item.attachment} />
          ) : (
            <PhotoGridRow photos={attachments} rowIndex={index} />
          )
        }
        emptyState={
          <EmptyState
            icon={isGrid ? 'images' : 'documents'}
            title={t('chat.sharedMedia.emptyTitle')}
            hint={t('chat.sharedMedia.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
