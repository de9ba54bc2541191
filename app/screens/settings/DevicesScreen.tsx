import type { ReactElement } from 'react';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { Button } from '@/src/components/Button';
import { IconButton } from '@/src/components/IconButton';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { QueryList } from '@/src/components/states/QueryList';
import { Tag } from '@/src/components/Tag';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import {
  api,
  useSignOutDeviceMutation,
  useSignOutOtherDevicesMutation,
  type Device,
} from '@/src/services/api/generated';

const PLATFORM_ICONS = { ios: 'logo-apple', android: 'logo-android', other: 'desktop' } as const;

export function DevicesScreen(): ReactElement {
  const { t, formatDateTime } = useTranslation();
  const { confirmAction } = useWriteActions();
  const query = usePagedQuery(api.endpoints.listDevices, {});
  const [signOutDevice] = useSignOutDeviceMutation();
  const [signOutOtherDevices] = useSignOutOtherDevicesMutation();

  function confirmSignOut(title: string, sendRequest: () => Promise<unknown>): void {
    confirmAction(
      {
        icon: 'log-out',
        title,
        message: t('settings.devices.signOutMessage'),
        confirmLabel: t('account.signOut.action'),
        isDestructive: true,
        successText: t('settings.devices.signedOut'),
      },
      sendRequest,
    );
  }

  function renderDevice({ id, name, platform, lastSeenAt, isCurrent }: Device): ReactElement {
    const title = name || t('settings.devices.unnamed');
    const platformName = t(`settings.devices.platforms.${platform}`);
    const signOutLabel = t('settings.devices.signOutOne', { name: title });
    return (
      <ListRow
        leading={<IconTile icon={PLATFORM_ICONS[platform]} tone={isCurrent ? 'info' : 'neutral'} />}
        title={title}
        subtitle={isCurrent ? platformName : `${platformName} · ${formatDateTime(lastSeenAt)}`}
        tag={isCurrent && <Tag tone="success" label={t('settings.devices.current')} />}
        action={
          !isCurrent && (
            <IconButton
              icon="log-out-outline"
              color="danger"
              background="dangerTint"
              label={signOutLabel}
              onPress={() =>
                confirmSignOut(signOutLabel, () => signOutDevice({ deviceId: id }).unwrap())
              }
            />
          )
        }
      />
    );
  }

  const signOutOthersLabel = t('settings.devices.signOutOthers');
  return (
    <Screen
      title={t('settings.devices.title')}
      footer={
        query.data?.some((device) => !device.isCurrent) && (
          <Button
            variant="dangerTinted"
            label={signOutOthersLabel}
            onPress={() => confirmSignOut(signOutOthersLabel, () => signOutOtherDevices().unwrap())}
          />
        )
      }
    >
      <QueryList
        query={query}
        getSectionTitle={(device) => (device.isCurrent ? '' : t('settings.devices.others'))}
        renderItem={({ item }) => renderDevice(item)}
        emptyState={null}
      />
    </Screen>
  );
}
