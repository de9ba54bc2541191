import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useSignOut } from '@/app/hooks/useSignOut';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Card, RowGroup, SectionTitle } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { ListRow } from '@/src/components/ListRow';
import { OptionRow } from '@/src/components/OptionRow';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { preferencesChanged } from '@/src/features/preferences/preferencesSlice';
import { formatServerAddress } from '@/src/features/session/serverAddress';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { ClearCacheRow } from './components/ClearCacheRow';

const LANGUAGES = ['system', 'en', 'zh'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: RootStackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  const { serverUrl } = useServices().session;
  const preferences = useAppSelector((state) => state.preferences);
  const isLockEnabled = useAppSelector((state) => state.appLock.settings !== null);

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon="person-circle-outline"
            title={t('account.title')}
            hasChevron
            onPress={() => navigation.navigate('Account')}
          />
          <ListRow
            icon="phone-portrait-outline"
            title={t('settings.devices.title')}
            hasChevron
            onPress={() => navigation.navigate('Devices')}
          />
          <ListRow
            icon="lock-closed-outline"
            title={t('appLock.title')}
            value={t(isLockEnabled ? 'settings.on' : 'settings.off')}
            hasChevron
            onPress={() => navigation.navigate('AppLockSettings')}
          />
        </RowGroup>
        <SectionTitle title={t('settings.general')} />
        <RowGroup>
          <ListRow
            icon="notifications-outline"
            title={t('notifications.title')}
            hasChevron
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <OptionRow
            icon="language-outline"
            title={t('settings.language')}
            options={LANGUAGES.map((value) => ({ value, label: t(`settings.choices.${value}`) }))}
            value={preferences.language}
            onChange={(language) => dispatch(preferencesChanged({ language }))}
          />
          <OptionRow
            icon="contrast-outline"
            title={t('settings.appearance')}
            options={APPEARANCES.map((value) => ({ value, label: t(`settings.choices.${value}`) }))}
            value={preferences.appearance}
            onChange={(appearance) => dispatch(preferencesChanged({ appearance }))}
          />
          <ClearCacheRow />
        </RowGroup>
        <SectionTitle title={t('settings.about')} />
        <Card>
          <DetailRow label={t('settings.version')} value={Constants.expoConfig?.version ?? ''} />
          <DetailRow label={t('auth.server.title')} value={formatServerAddress(serverUrl)} />
        </Card>
        <RowGroup>
          <ListRow
            icon="log-out-outline"
            title={t('account.signOut.action')}
            isDestructive
            onPress={signOut}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
