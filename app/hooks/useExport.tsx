import { useState, type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import type { IconButtonProps } from '@/src/components/IconButton';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { ProgressDialog } from '@/src/components/overlays/ProgressDialog';
import { describeExportFile, type ExportRequest } from '@/src/features/exports/exportFiles';
import type { ImportSettings } from '@/src/features/imports/importApi';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { addMonths, getCurrentMonth } from '@/src/utils/months';
import { useShareFile } from './useShareFile';

const OFFERED_MONTH_COUNT = 12;

interface Exporting {
  /** Downloads the workbook and opens the system share sheet. */
  exportFile: (request: ExportRequest) => void;
  /** Asks for one of the recent months, then exports it. */
  chooseMonthAndExport: (kind: 'approvals' | 'payroll' | 'monthlyAttendance') => void;
  /** A title bar button that offers the export, and the import unless `importTarget` is false. */
  createMenuButton: (
    request: ExportRequest,
    importTarget: Pick<ImportSettings, 'kind' | 'month'> | false,
  ) => IconButtonProps;
  /** Render it in the screen. */
  progressDialog: ReactElement;
}

export function useExport(): Exporting {
  const navigation = useRootNavigation();
  const services = useServices();
  const localization = useTranslation();
  const { t, formatMonth } = localization;
  const org = useCurrentOrg();
  const { showActions } = useFeedback();
  const { isSharing, shareFile } = useShareFile();
  const [dialog, setDialog] = useState({ fileName: '', isDismissed: false });

  function exportFile(request: ExportRequest): void {
    const file = describeExportFile(services, localization, org, request);
    setDialog({ fileName: file.name, isDismissed: false });
    shareFile(file);
  }

  return {
    exportFile,
    chooseMonthAndExport(kind) {
      const monthActions = Array.from({ length: OFFERED_MONTH_COUNT }, (_, index) => {
        const month = addMonths(getCurrentMonth(), -index);
        return {
          label: formatMonth(month),
          icon: 'calendar-outline' as const,
          onPress: () => exportFile({ kind, month }),
        };
      });
      showActions({
        title: t(`exports.kinds.${kind}`),
        actions: [
          kind === 'approvals' && {
            label: t('exports.allMonths'),
            icon: 'albums-outline',
            onPress: () => exportFile({ kind }),
          },
          ...monthActions,
        ],
      });
    },
    createMenuButton: (request, importTarget) => ({
      icon: 'download-outline',
      label: t('exports.title'),
      onPress: () =>
        showActions({
          actions: [
            importTarget && {
              label: t('imports.action'),
              icon: 'download',
              color: 'green',
              onPress: () => navigation.navigate('ImportFile', importTarget),
            },
            {
              label: t('exports.action'),
              icon: 'share',
              color: 'blue',
              onPress: () => exportFile(request),
            },
          ],
        }),
    }),
    progressDialog: (
      <ProgressDialog
        isVisible={isSharing && !dialog.isDismissed}
        icon="share"
        title={t('exports.preparing')}
        message={dialog.fileName}
        onClose={() => setDialog({ ...dialog, isDismissed: true })}
      />
    ),
  };
}
