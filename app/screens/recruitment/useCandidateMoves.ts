import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import type { IconName } from '@/src/components/Icon';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { CANDIDATE_STAGES } from '@/src/features/recruitment/boardRules';
import { setCandidateStage } from '@/src/features/recruitment/recruitmentWrites';
import { useTranslation } from '@/src/i18n';
import type { Candidate, CandidateStage } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

const STAGE_ICONS: Record<CandidateStage, IconName> = {
  applied: 'mail-outline',
  screening: 'funnel-outline',
  interview: 'chatbubbles-outline',
  offer: 'document-text-outline',
  hired: 'checkmark-circle-outline',
  rejected: 'close-circle-outline',
};

interface CandidateMoves {
  moveCandidate: (candidate: Candidate, stage: CandidateStage) => void;
  showStageMenu: (candidate: Candidate) => void;
}

export function useCandidateMoves(): CandidateMoves {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { runAction, showActions, showToast, requestConfirmation } = useFeedback();

  async function offerInvite(name: string): Promise<void> {
    const isAccepted = await requestConfirmation({
      icon: 'person-add',
      title: t('recruitment.invite.title', { name }),
      message: t('recruitment.invite.message'),
      confirmLabel: t('recruitment.invite.confirm'),
      cancelLabel: t('recruitment.invite.later'),
    });
    if (isAccepted) navigation.navigate('Invite');
  }

  function moveCandidate(candidate: Candidate, stage: CandidateStage): void {
    runAction(async () => {
      await dispatch(setCandidateStage(candidate, stage));
      if (stage === 'hired') await offerInvite(candidate.name);
      else showToast(t('recruitment.moved', { stage: t(`recruitment.stages.${stage}`) }));
    });
  }

  function showStageMenu(candidate: Candidate): void {
    showActions({
      title: t('recruitment.moveCandidate', { name: candidate.name }),
      actions: CANDIDATE_STAGES.filter((stage) => stage !== candidate.stage).map((stage) => ({
        label: t(`recruitment.stages.${stage}`),
        icon: STAGE_ICONS[stage],
        onPress: () => moveCandidate(candidate, stage),
      })),
    });
  }

  return { moveCandidate, showStageMenu };
}
