import type { ReactElement } from 'react';
import { useShareFile } from '@/app/hooks/useShareFile';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Avatar } from '@/src/components/Avatar';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { useGetSignInMethodsQuery } from '@/src/services/api/generated';
import { formatPhoneNumber } from '@/src/utils/phoneNumbers';

const PERSONAL_DATA_FILE = {
  url: '/me/export',
  name: 'teamhall-data.json',
  mime: 'application/json',
};

export function AccountScreen({ navigation }: RootStackScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { shareFile, isSharing } = useShareFile();
  const { data: methods } = useGetSignInMethodsQuery();

  return (
    <Screen title={t('account.title')}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<Avatar person={user} size={56} />}
            title={user.displayName}
            subtitle={t('account.profile.edit')}
            hasChevron
            onPress={() => navigation.navigate('EditProfile')}
          />
        </RowGroup>
        <SectionTitle title={t('account.identifier.title')} />
        <RowGroup>
          <ListRow
            icon="mail-outline"
            title={t('common.email')}
            subtitle={user.email ?? t('account.identifier.notSet')}
            hasChevron
            onPress={() => navigation.navigate('ChangeIdentifier', { method: 'email' })}
          />
          {methods?.phone && (
            <ListRow
              icon="call-outline"
              title={t('common.phone')}
              subtitle={user.phone ? formatPhoneNumber(user.phone) : t('account.identifier.notSet')}
              hasChevron
              onPress={() => navigation.navigate('ChangeIdentifier', { method: 'phone' })}
            />
          )}
        </RowGroup>
        <SectionTitle title={t('account.data.title')} />
        <RowGroup>
          <ListRow
            icon="download-outline"
            title={t('account.data.download')}
            subtitle={t(isSharing ? 'account.data.preparing' : 'account.data.hint')}
            onPress={isSharing ? undefined : () => shareFile(PERSONAL_DATA_FILE)}
          />
          <ListRow
            icon="trash-outline"
            title={t('account.deletion.title')}
            isDestructive
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
