import type { ReactElement } from 'react';
import { ContactButtons } from '@/app/components/ContactButtons';
import { AttachmentList } from '@/app/components/media/AttachmentList';
import { SyncTag } from '@/app/components/SyncTag';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { Card, SectionTitle } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { ProfileHeading } from '@/src/components/screen/ProfileHeading';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { isAccessError } from '@/src/components/states/ErrorState';
import { QueryView } from '@/src/components/states/QueryView';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { rateCandidate } from '@/src/features/recruitment/recruitmentWrites';
import { useCandidate, useJobOpening } from '@/src/features/recruitment/useRecruitment';
import { useTranslation } from '@/src/i18n';
import type { Candidate } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';
import { formatPhoneNumber } from '@/src/utils/phoneNumbers';
import { StarRatingInput } from './components/StarRating';
import { useCandidateMoves } from './useCandidateMoves';

function CandidateDetails({ candidate }: { candidate: PendingRecord<Candidate> }): ReactElement {
  const { t, formatDate } = useTranslation();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();
  const { data: opening } = useJobOpening(candidate.openingId);
  const { name, stage, phone, resume, notes } = candidate;

  return (
    <>
      <ProfileHeading
        name={name}
        subtitle={opening?.title}
        tags={
          <>
            <Tag tone="info" label={t(`recruitment.stages.${stage}`)} />
            <SyncTag entry={candidate.outboxEntry} />
          </>
        }
      />
      <ContactButtons phone={phone} email={null} />
      <Card>
        {phone ? <DetailRow label={t('common.phone')} value={formatPhoneNumber(phone)} /> : null}
        <DetailRow label={t('recruitment.added')} value={formatDate(candidate.createdAt)} />
        {resume && <AttachmentList attachments={[resume]} />}
      </Card>
      <SectionTitle title={t('recruitment.assessment')} />
      <Card>
        <StarRatingInput
          rating={candidate.rating}
          onChange={(rating) => runAction(() => dispatch(rateCandidate(candidate, rating)))}
        />
        <Typography selectable color={notes ? 'text' : 'secondaryText'}>
          {notes || t('recruitment.noNotes')}
        </Typography>
      </Card>
    </>
  );
}

export function CandidateScreen({
  route,
  navigation,
}: RootStackScreenProps<'Candidate'>): ReactElement {
  const { t } = useTranslation();
  const { showStageMenu } = useCandidateMoves();
  const { openingId, candidateId } = route.params;
  const query = useCandidate(openingId, candidateId);
  const candidate = isAccessError(query.error) ? undefined : query.data;

  return (
    <Screen
      title={t('recruitment.candidate')}
      headerPerson={candidate && { id: candidate.id, displayName: candidate.name }}
      actions={[
        candidate && {
          icon: 'create-outline',
          label: t('recruitment.editCandidate'),
          onPress: () => navigation.navigate('CandidateForm', { openingId, candidate }),
        },
      ]}
      footer={
        candidate && (
          <Button
            icon="arrow-forward"
            label={t('recruitment.changeStage')}
            onPress={() => showStageMenu(candidate)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(data) => (
          <ScrollContent onRefresh={query.refetch}>
            <CandidateDetails candidate={data} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
