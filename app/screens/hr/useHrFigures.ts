import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import { useGetHeadcountQuery, useListJobOpeningsQuery } from '@/src/services/api/generated';

/** The texts "58 people" and "2 openings". Each is undefined until loaded, and for a non-admin. */
export function useHrFigures(): { peopleText?: string; openingsText?: string } {
  const { t } = useTranslation();
  const org = useCurrentOrg();
  const options = { skip: !isAdmin(org) };
  const { currentData: headcount } = useGetHeadcountQuery({ orgId: org.id }, options);
  const { currentData: openings } = useListJobOpeningsQuery({ orgId: org.id, limit: 1 }, options);

  return {
    peopleText: headcount && t('hr.peopleCount', { count: headcount.totalCount }),
    openingsText: openings && t('hr.openingCount', { count: openings.openCount }),
  };
}
