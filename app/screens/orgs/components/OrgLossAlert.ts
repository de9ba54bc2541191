import { useEffect } from 'react';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { orgLossReported } from '@/src/features/orgs/orgsSlice';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';

/** Explains why an org disappeared. It reads the store, since losing the last org remounts it. */
export function OrgLossAlert(): null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const lostOrgName = useAppSelector((state) => state.orgs.lostOrgName);

  useEffect(() => {
    if (lostOrgName === undefined) return;
    showToast(t('orgs.accessLost', { org: lostOrgName }), 'danger');
    dispatch(orgLossReported());
  }, [lostOrgName, showToast, t, dispatch]);
  return null;
}
