import { useEffect, useState, type ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Introduction } from '@/src/components/Introduction';
import { Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { ProgressDialog } from '@/src/components/overlays/ProgressDialog';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { Notice } from '@/src/components/states/Notice';
import { Tag } from '@/src/components/Tag';
import { Typography } from '@/src/components/Typography';
import { runSystemActivity } from '@/src/features/appLock/appLockSlice';
import { selectIsOffline } from '@/src/features/connection/connectionSlice';
import { IMPORT_LIMITS } from '@/src/features/imports/importApi';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { uploadStagedFile } from '@/src/features/outbox/uploads';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import type { Attachment, ImportField, ImportKind } from '@/src/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { ImportStepScreen } from './components/ImportStepScreen';

const MAX_FILE_BYTES = IMPORT_LIMITS.maxMegabytes * 1024 * 1024;

const SUGGESTED_FIELDS: Record<ImportKind, ImportField[]> = {
  roster: [
    'name',
    'email',
    'phone',
    'department',
    'position',
    'hireDate',
    'employmentType',
    'status',
  ],
  salarySlips: ['name', 'email', 'phone', 'month', 'gross', 'deductions', 'net'],
  customers: ['name', 'company', 'phone', 'email', 'tags', 'owner'],
};

export function ImportFileScreen({
  navigation,
  route,
}: RootStackScreenProps<'ImportFile'>): ReactElement {
  const { kind } = route.params;
  const dispatch = useAppDispatch();
  const { t, formatNumber } = useTranslation();
  const { device, stagedFiles } = useServices();
  const { runAction, showToast } = useFeedback();
  const { id: orgId } = useCurrentOrg();
  const isOffline = useAppSelector(selectIsOffline);
  const [isBusy, setIsBusy] = useState(false);
  const [upload, setUpload] = useState<{ file: Attachment; controller: AbortController }>();
  const fraction = useAppSelector((state) => upload && state.outbox.uploadProgress[upload.file.id]);

  useEffect(() => () => upload?.controller.abort(), [upload]);

  async function uploadFile(file: Attachment): Promise<void> {
    const controller = new AbortController();
    setUpload({ file, controller });
    try {
      await dispatch(uploadStagedFile(file, orgId, controller.signal));
      navigation.navigate('ImportColumns', {
        settings: { ...route.params, fileId: file.id },
        fileName: file.name,
      });
    } catch (error) {
      await stagedFiles.removeFile(file);
      if (!controller.signal.aborted) throw error;
    }
  }

  async function chooseFile(): Promise<void> {
    const files = await dispatch(runSystemActivity(() => device.mediaPicker.pickDocuments(1)));
    if (files === 'denied') return showToast(t('media.denied.documents'), 'danger');

    const [file] = files;
    if (!file) return;
    if (file.size > MAX_FILE_BYTES) {
      return showToast(t('imports.errors.import_file_too_large', IMPORT_LIMITS), 'danger');
    }
    await uploadFile(await stagedFiles.stageFile(file));
  }

  function handlePress(): void {
    setIsBusy(true);
    runAction(() => chooseFile().finally(() => setIsBusy(false)));
  }

  return (
    <ImportStepScreen
      kind={kind}
      step="file"
      footer={
        <Button
          icon="document-outline"
          label={t('imports.file.choose')}
          isLoading={isBusy}
          isDisabled={isOffline}
          onPress={handlePress}
        />
      }
    >
      <ScrollContent>
        <ConnectionNotice />
        <Introduction
          icon="grid"
          title={t('imports.file.heading')}
          hint={t('imports.file.hint', {
            ...IMPORT_LIMITS,
            maxRowCount: formatNumber(IMPORT_LIMITS.maxRowCount),
          })}
        />
        <Card>
          <Typography role="heading" weight="semibold">
            {t('imports.file.columns')}
          </Typography>
          <Row canWrap>
            {SUGGESTED_FIELDS[kind].map((field) => (
              <Tag key={field} tone="info" label={t(`imports.fields.${field}`)} />
            ))}
          </Row>
          <Typography variant="secondary" color="secondaryText">
            {t(`imports.kinds.${kind}.rules`)}
          </Typography>
        </Card>
        <Notice tone="success" icon="shield-checkmark-outline" text={t('imports.file.assurance')} />
      </ScrollContent>
      <ProgressDialog
        isVisible={fraction !== undefined}
        icon="cloud-upload"
        title={t('imports.file.uploading')}
        message={upload?.file.name ?? ''}
        fraction={fraction}
      >
        <Button
          variant="plain"
          label={t('common.cancel')}
          onPress={() => upload?.controller.abort()}
        />
      </ProgressDialog>
    </ImportStepScreen>
  );
}
