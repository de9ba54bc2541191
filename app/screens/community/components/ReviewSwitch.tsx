import type { ReactElement } from 'react';
import { RowGroup } from '@/src/components/Card';
import { SwitchRow } from '@/src/components/form/SwitchField';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { updateWebsite, useWebsite } from '@/src/features/website/website';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';

export function ReviewSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const { data: website } = useWebsite();
  if (!website) return null;

  return (
    <RowGroup>
      <SwitchRow
        icon="shield-checkmark-outline"
        title={t('community.review.label')}
        subtitle={t('community.review.hint')}
        value={website.reviewsPosts}
        onChange={(reviewsPosts) =>
          runAction(() => dispatch(updateWebsite(website, { reviewsPosts })))
        }
      />
    </RowGroup>
  );
}
