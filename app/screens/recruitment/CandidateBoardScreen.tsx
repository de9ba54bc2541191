import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { FilterMenu } from '@/src/components/FilterMenu';
import { FloatingButton } from '@/src/components/FloatingButton';
import { Column, Row } from '@/src/components/Layout';
import { Screen } from '@/src/components/screen/Screen';
import { SearchField } from '@/src/components/SearchField';
import { EmptyState } from '@/src/components/states/EmptyState';
import { isAccessError } from '@/src/components/states/ErrorState';
import { QueryView } from '@/src/components/states/QueryView';
import { SPACING } from '@/src/constants/theme';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import { matchesScreeningFilter, RATINGS } from '@/src/features/recruitment/boardRules';
import { useCandidates, useJobOpening } from '@/src/features/recruitment/useRecruitment';
import { useTranslation } from '@/src/i18n';
import type { Candidate, JobOpening } from '@/src/services/api/generated';
import { StageBoard } from './components/StageBoard';

export function CandidateBoardScreen({
  route,
  navigation,
}: RootStackScreenProps<'CandidateBoard'>): ReactElement {
  const { t } = useTranslation();
  const { openingId } = route.params;
  const openingQuery = useJobOpening(openingId);
  const candidateQuery = useCandidates(openingId);
  const [searchText, setSearchText] = useState('');
  const [minRating, setMinRating] = useState<number>();
  const opening = isAccessError(openingQuery.error) ? undefined : openingQuery.data;
  const hiredCount = candidateQuery.data?.filter(({ stage }) => stage === 'hired').length ?? 0;
  const addButton = opening?.open === true && {
    label: t('recruitment.addCandidate'),
    onPress: () => navigation.navigate('CandidateForm', { openingId }),
  };

  function describeOpening({ open, headcount }: JobOpening): string {
    const progress = t('recruitment.hiredCount', { hiredCount, headcount });
    return open ? progress : `${t('recruitment.closed')} · ${progress}`;
  }

  function renderBoard(candidates: PendingRecord<Candidate>[]): ReactElement {
    if (candidates.length === 0) {
      return (
        <EmptyState
          icon="person-add"
          title={t('recruitment.noCandidates.title')}
          hint={t('recruitment.noCandidates.hint')}
          action={addButton}
        />
      );
    }
    return (
      <>
        <Row style={styles.filters}>
          <Column isFlexible>
            <SearchField
              value={searchText}
              onChange={setSearchText}
              placeholder={t('common.search')}
            />
          </Column>
          <FilterMenu
            label={t('recruitment.rating')}
            clearLabel={t('recruitment.anyRating')}
            options={RATINGS.map((value) => ({
              value,
              label: t('recruitment.minRating', { rating: value }),
            }))}
            value={minRating}
            onChange={setMinRating}
          />
        </Row>
        <StageBoard
          candidates={candidates.filter((candidate) =>
            matchesScreeningFilter(candidate, { searchText, minRating }),
          )}
          onRefresh={candidateQuery.refetch}
        />
        {addButton && <FloatingButton {...addButton} />}
      </>
    );
  }

  return (
    <Screen
      title={opening?.title ?? t('recruitment.opening')}
      subtitle={opening && describeOpening(opening)}
      actions={[
        opening && {
          icon: 'create-outline',
          label: t('recruitment.editOpening'),
          onPress: () => navigation.navigate('JobOpeningForm', { opening }),
        },
      ]}
    >
      <QueryView query={openingQuery}>
        {() => <QueryView query={candidateQuery}>{renderBoard}</QueryView>}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
