import { useState, type ReactElement } from 'react';
import { CommentSheet } from '@/app/screens/affairs/components/CommentSheet';
import { Button } from '@/src/components/Button';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { useTranslation } from '@/src/i18n';
import { useAppSelector } from '@/src/store/hooks';

interface DecisionButtonProps {
  action: 'approve' | 'reject' | 'revoke';
  sendRequest: (comment: string) => Promise<unknown>;
}

/** Opens a sheet that confirms `action` and takes an optional comment. */
export function DecisionButton({ action, sendRequest }: DecisionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const isOffline = useAppSelector(selectIsOffline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`approvals.${action}.action`);
  const isApproval = action === 'approve';

  async function submitDecision(comment: string): Promise<void> {
    await sendRequest(comment);
    showToast(t(`approvals.${action}.done`));
  }

  return (
    <>
      <Button
        isFlexible
        label={label}
        variant={isApproval ? 'primary' : 'dangerTinted'}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      <CommentSheet
        isOptional
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(`approvals.${action}.title`)}
        message={action === 'revoke' ? t('approvals.revoke.message') : undefined}
        submitButton={{ label, variant: isApproval ? 'primary' : 'danger' }}
        onSubmit={submitDecision}
      />
    </>
  );
}
