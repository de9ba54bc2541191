import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import type { AppLink } from '@/src/features/links/links';
import { usePendingLink } from '@/src/features/links/usePendingLink';
import { orgSelected, selectCurrentOrg } from '@/src/features/orgs/orgsSlice';
import { formatServerAddress } from '@/src/features/session/serverAddress';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { findRoute } from './linkRoutes';
import { navigationRef } from './navigationRef';
import type { ScreenDefinitions } from './types';

/** Opens the pending link, after switching to its org. */
export function LinkOpener({ screens }: { screens: ScreenDefinitions }): null {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { serverUrl } = useServices().session;
  const { pendingLink, clearPendingLink } = usePendingLink();
  const orgs = useAppSelector((state) => state.orgs.orgs);
  const isLocked = useAppSelector((state) => state.appLock.isLocked);
  const currentOrgId = useAppSelector(selectCurrentOrg)?.id;

  const handleLink = useEffectEvent((link: AppLink) => {
    if (link.type === 'invite') {
      clearPendingLink();
      if (link.serverUrl === serverUrl) {
        return navigationRef.dispatch(
          StackActions.push('JoinOrg', { inviteCode: link.inviteCode }),
        );
      }
      return showToast(
        t('orgs.join.otherServer', { server: formatServerAddress(link.serverUrl) }),
        'danger',
      );
    }

    const isOwnOrg = orgs?.some((org) => org.id === link.orgId);
    if (isOwnOrg && link.orgId !== currentOrgId) return void dispatch(orgSelected(link.orgId));

    clearPendingLink();
    const route = isOwnOrg ? findRoute(screens, link.path) : undefined;
    if (route) navigationRef.dispatch(StackActions.push(route.name, route.params));
    else showToast(t('common.errors.not_found'), 'danger');
  });

  useEffect(() => {
    if (!pendingLink || isLocked) return;
    // The navigator applies a change of org or screens in its own effects, which must run first.
    const timer = setTimeout(() => handleLink(pendingLink));
    return () => clearTimeout(timer);
  }, [pendingLink, currentOrgId, isLocked]);

  return null;
}
