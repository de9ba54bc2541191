import type { ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { OnlineActionButton } from '@/app/components/OnlineActionButton';
import { Row } from '@/src/components/Layout';
import { useTranslation } from '@/src/i18n';
import {
  useCancelCollectionMutation,
  useRemindPayersMutation,
  type Collection,
} from '@/src/services/api/generated';

export function CollectionActions({ collection }: { collection: Collection }): ReactElement {
  const { t } = useTranslation();
  const [remindPayers] = useRemindPayersMutation();
  const [cancelCollection] = useCancelCollectionMutation();
  const { id: collectionId, orgId, pendingCount: count } = collection;

  return (
    <>
      <ConnectionNotice />
      <Row canWrap gap="md">
        <OnlineActionButton
          isFlexible
          variant="dangerTinted"
          label={t('wallet.collection.stop')}
          confirmation={{
            icon: 'arrow-undo',
            title: t('wallet.collection.stopTitle'),
            message: t('wallet.collection.stopMessage', { count }),
            isDestructive: true,
          }}
          sendRequest={() => cancelCollection({ orgId, collectionId }).unwrap()}
          successText={t('wallet.states.cancelled')}
        />
        <OnlineActionButton
          isFlexible
          label={t('wallet.collection.remind')}
          sendRequest={() => remindPayers({ orgId, collectionId }).unwrap()}
          successText={t('wallet.collection.reminded', { count })}
        />
      </Row>
    </>
  );
}
