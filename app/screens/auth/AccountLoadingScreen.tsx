import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { BrandScreen } from '@/app/components/BrandScreen';
import { SignOutButton } from '@/app/components/SignOutButton';
import { Button } from '@/src/components/Button';
import { refreshTags } from '@/src/features/connection/invalidation';
import { ORG_LIST_ARGS } from '@/src/features/orgs/orgsProcess';
import { useTranslation } from '@/src/i18n';
import { useGetProfileQuery, useListOrgsQuery } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

/** Shown after signing in, until the profile and the org list have loaded once. */
export function AccountLoadingScreen(): ReactElement {
  const { t, describeError } = useTranslation();
  const dispatch = useAppDispatch();
  const profileQuery = useGetProfileQuery();
  const error = useListOrgsQuery(ORG_LIST_ARGS).error ?? profileQuery.error;

  return (
    <BrandScreen
      title={t(error ? 'common.loadFailed' : 'auth.loading.title')}
      hint={error ? describeError(error) : t('auth.loading.hint')}
      footer={error && <SignOutButton />}
    >
      {error ? (
        <Button
          label={t('common.tryAgain')}
          onPress={() => dispatch(refreshTags(['me', 'orgs']))}
        />
      ) : (
        <ActivityIndicator />
      )}
    </BrandScreen>
  );
}
