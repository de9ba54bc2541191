import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AccessDenied } from '@/app/components/AccessDenied';
import { useContributions, useShortcuts, Widgets } from '@/app/components/Contributions';
import { SectionTitle } from '@/src/components/Card';
import { Row } from '@/src/components/Layout';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { ShortcutGrid } from '@/src/components/ShortcutGrid';
import { refreshTags } from '@/src/features/connection/invalidation';
import { useTranslation } from '@/src/i18n';
import { addTagTypes } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { TabScreen } from './components/TabScreen';

export function ManagementScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tools = useShortcuts('managementTools');
  const hasTiles = useContributions((feature) => feature.managementTiles).length > 0;

  return (
    <TabScreen>
      <ScrollContent onRefresh={() => dispatch(refreshTags(addTagTypes))}>
        <Widgets slot="managementCards" />
        {hasTiles && (
          <Row canWrap gap="md" style={styles.tiles}>
            <Widgets slot="managementTiles" />
          </Row>
        )}
        {tools.length > 0 && <SectionTitle title={t('orgs.organization')} />}
        <ShortcutGrid items={tools} />
        {!hasTiles && tools.length === 0 && <AccessDenied />}
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' } });
