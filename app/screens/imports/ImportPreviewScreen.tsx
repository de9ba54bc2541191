import { useState, type ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Button } from '@/src/components/Button';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { ProgressDialog } from '@/src/components/overlays/ProgressDialog';
import { EmptyState } from '@/src/components/states/EmptyState';
import { QueryList } from '@/src/components/states/QueryList';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { refreshTags } from '@/src/features/connection/invalidation';
import { applyImport, importApi, type ImportSettings } from '@/src/features/imports/importApi';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useTranslation } from '@/src/i18n';
import type { ImportAnswers, ImportOutcome, ImportPreview } from '@/src/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { IMPORT_STEPS, ImportStepScreen } from './components/ImportStepScreen';
import { NotationQuestion } from './components/NotationQuestion';
import { PreviewRow } from './components/PreviewRow';
import { PreviewSummary } from './components/PreviewSummary';

interface ApplyButtonProps {
  settings: ImportSettings;
  preview: ImportPreview;
  onFailure: () => Promise<void>;
}

function ApplyButton({ settings, preview, onFailure }: ApplyButtonProps): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t, formatNumber } = useTranslation();
  const { runAction } = useFeedback();
  const { id: orgId } = useCurrentOrg();
  const isOffline = useAppSelector(selectIsOffline);
  const [progress, setProgress] = useState<{ fraction?: number } | null>(null);
  const { added, updated } = preview.counts;
  const count = added + updated;

  function closeSteps(): void {
    navigation.pop(IMPORT_STEPS.length);
  }

  async function runImport(): Promise<void> {
    setProgress({});
    try {
      const body = { ...settings, expectedDigest: preview.digest };
      await dispatch(applyImport({ orgId, body }, (fraction) => setProgress({ fraction })));
      closeSteps();
    } catch (error) {
      await onFailure();
      throw error;
    } finally {
      setProgress(null);
    }
  }

  if (count === 0) {
    return <Button variant="tinted" label={t('imports.preview.nothing')} onPress={closeSteps} />;
  }

  const successText = t('imports.preview.done', {
    added: formatNumber(added),
    updated: formatNumber(updated),
  });
  return (
    <>
      <Button
        label={t('imports.preview.apply', { count, countText: formatNumber(count) })}
        isLoading={progress !== null}
        isDisabled={isOffline}
        onPress={() => runAction(runImport, successText)}
      />
      <ProgressDialog
        isVisible={progress !== null}
        icon="download"
        title={t('imports.preview.applying')}
        message={t('imports.preview.applyingHint')}
        fraction={progress?.fraction}
      />
    </>
  );
}

interface PreviewStepProps {
  settings: ImportSettings;
  onAnswer: (answer: ImportAnswers) => void;
}

function PreviewStep({ settings, onAnswer }: PreviewStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { id: orgId } = useCurrentOrg();
  const [outcome, setOutcome] = useState<ImportOutcome>();
  const query = usePagedQuery(
    importApi.endpoints.previewImport,
    { ...settings, orgId, outcome },
    { keepsPreviousData: true },
  );
  const preview = query.firstPage;

  /** The preview may be outdated, or the import may have been saved although its response was lost. */
  function reloadPreview(): Promise<void> {
    setOutcome(undefined);
    return dispatch(refreshTags(['imports']));
  }

  if (preview?.question) {
    return (
      <ImportStepScreen kind={settings.kind} step="preview">
        <NotationQuestion question={preview.question} onAnswer={onAnswer} />
      </ImportStepScreen>
    );
  }
  return (
    <ImportStepScreen
      kind={settings.kind}
      step="preview"
      footer={
        preview && <ApplyButton settings={settings} preview={preview} onFailure={reloadPreview} />
      }
    >
      <QueryList
        query={{
          ...query,
          data: query.data?.map((row) => ({ ...row, id: String(row.rowNumber) })),
        }}
        header={
          preview && (
            <PreviewSummary preview={preview} outcome={outcome} onOutcomeChange={setOutcome} />
          )
        }
        renderItem={({ item }) => <PreviewRow row={item} />}
        emptyState={
          <EmptyState
            icon="grid"
            title={t('imports.preview.empty.title')}
            hint={t('imports.preview.empty.hint')}
          />
        }
      />
    </ImportStepScreen>
  );
}

export function ImportPreviewScreen({
  route,
}: RootStackScreenProps<'ImportPreview'>): ReactElement {
  const [answers, setAnswers] = useState<ImportAnswers>({});
  // The key replaces an answered question by the loading state.
  return (
    <PreviewStep
      key={Object.keys(answers).length}
      settings={{ ...route.params.settings, ...answers }}
      onAnswer={(answer) => setAnswers({ ...answers, ...answer })}
    />
  );
}
