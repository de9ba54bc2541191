import type { ReactElement } from 'react';
import { Screen } from '@/src/components/screen/Screen';
import { ScreenSlotsContext } from '@/src/components/screen/ScreenSlots';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { selectUnsentEntries } from '@/src/features/outbox/outboxSlice';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { useAppSelector } from '@/src/store/hooks';
import { UnsentChangeCard } from './components/UnsentChangeCard';

export function UnsentChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const { realtime } = useServices();
  const entries = useAppSelector(selectUnsentEntries);

  return (
    // The banner would link to this screen, so it is left out.
    <ScreenSlotsContext value={{}}>
      <Screen title={t('outbox.title')}>
        <QueryList
          layout="cards"
          query={{ data: entries, refetch: async () => realtime.connect() }}
          renderItem={({ item }) => <UnsentChangeCard entry={item} />}
          emptyState={
            <EmptyState
              icon="cloud-done"
              tone="success"
              title={t('outbox.empty.title')}
              hint={t('outbox.empty.hint')}
            />
          }
        />
      </Screen>
    </ScreenSlotsContext>
  );
}
