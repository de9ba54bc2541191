import type { ComponentType, ReactElement } from 'react';
import { Screen } from '@/src/components/screen/Screen';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import type { TranslationKey } from '@/src/i18n/translator';
import { AccessDenied } from './AccessDenied';

/** Replaces a screen by the access-denied state for anyone who is not, or no longer, an admin. */
export function restrictToAdmins<Props extends object>(
  Component: ComponentType<Props>,
  titleKey: TranslationKey,
): ComponentType<Props> {
  return function AdminScreen(props: Props): ReactElement {
    const { t } = useTranslation();
    if (isAdmin(useCurrentOrg())) return <Component {...props} />;
    return (
      <Screen title={t(titleKey)}>
        <AccessDenied />
      </Screen>
    );
  };
}
