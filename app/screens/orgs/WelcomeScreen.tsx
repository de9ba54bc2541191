import type { ReactElement } from 'react';
import { BrandScreen } from '@/app/components/BrandScreen';
import { SignOutButton } from '@/app/components/SignOutButton';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { OwnInvitationCards } from '@/app/screens/invitations/components/OwnInvitationCards';
import { Button } from '@/src/components/Button';
import { RowGroup } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';

export function WelcomeScreen({ navigation }: RootStackScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();

  return (
    <BrandScreen
      title={t('orgs.welcome.title', { name: displayName })}
      hint={t('orgs.welcome.hint')}
      footer={
        <>
          <Button
            variant="link"
            label={t('account.title')}
            onPress={() => navigation.navigate('Account')}
          />
          <SignOutButton />
        </>
      }
    >
      <OwnInvitationCards />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="add" color="blue" />}
          title={t('orgs.create.title')}
          subtitle={t('orgs.welcome.createHint')}
          hasChevron
          onPress={() => navigation.navigate('CreateOrg')}
        />
        <ListRow
          leading={<IconTile icon="enter" color="green" />}
          title={t('orgs.join.title')}
          subtitle={t('orgs.welcome.joinHint')}
          hasChevron
          onPress={() => navigation.navigate('JoinOrg')}
        />
      </RowGroup>
    </BrandScreen>
  );
}
