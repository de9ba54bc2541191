import type { ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import { useExport } from '@/app/hooks/useExport';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { RowGroup, SectionTitle } from '@/src/components/Card';
import { Icon, type IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import type { TileColor } from '@/src/constants/theme';
import { useOrgClock } from '@/src/features/attendance/useOrgClock';
import type { ExportRequest } from '@/src/features/exports/exportFiles';
import { hasHrFeatures, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import type { ImportKind } from '@/src/services/api/generated';
import { addDays } from '@/src/utils/dates';

const OFFERED_DAY_COUNT = 7;

interface Entry<Kind> {
  kind: Kind;
  icon: IconName;
  isHrFeature?: boolean;
}

const IMPORTS: (Entry<ImportKind> & { color: TileColor })[] = [
  { kind: 'roster', icon: 'people', color: 'navy', isHrFeature: true },
  { kind: 'salarySlips', icon: 'cash', color: 'steel', isHrFeature: true },
  { kind: 'customers', icon: 'briefcase', color: 'green' },
];

const EXPORTS: Entry<ExportRequest['kind']>[] = [
  { kind: 'roster', icon: 'people-outline', isHrFeature: true },
  { kind: 'dailyAttendance', icon: 'location-outline', isHrFeature: true },
  { kind: 'monthlyAttendance', icon: 'calendar-outline', isHrFeature: true },
  { kind: 'payroll', icon: 'cash-outline', isHrFeature: true },
  { kind: 'approvals', icon: 'checkmark-done-outline' },
  { kind: 'customers', icon: 'briefcase-outline' },
  { kind: 'ledger', icon: 'wallet-outline' },
];

export function SpreadsheetsScreen({
  navigation,
}: RootStackScreenProps<'Spreadsheets'>): ReactElement {
  const { t, formatDay } = useTranslation();
  const org = useCurrentOrg();
  const { today } = useOrgClock();
  const { showActions } = useFeedback();
  const { exportFile, chooseMonthAndExport, progressDialog } = useExport();

  function isAvailable({ isHrFeature }: Entry<string>): boolean {
    return !isHrFeature || hasHrFeatures(org);
  }

  function chooseDayAndExport(kind: 'dailyAttendance'): void {
    const actions = Array.from({ length: OFFERED_DAY_COUNT }, (_, index) => {
      const date = addDays(today, -index);
      return {
        label: formatDay(date),
        icon: 'calendar-outline' as const,
        onPress: () => exportFile({ kind, date }),
      };
    });
    showActions({ title: t(`exports.kinds.${kind}`), actions });
  }

  function startExport(kind: ExportRequest['kind']): void {
    if (kind === 'dailyAttendance') chooseDayAndExport(kind);
    else if (kind === 'roster' || kind === 'customers' || kind === 'ledger') exportFile({ kind });
    else chooseMonthAndExport(kind);
  }

  return (
    <Screen title={t('exports.title')}>
      <ScrollContent>
        <ConnectionNotice />
        <SectionTitle title={t('imports.action')} />
        <RowGroup>
          {IMPORTS.filter(isAvailable).map(({ kind, icon, color }) => (
            <ListRow
              key={kind}
              leading={<IconTile icon={icon} color={color} />}
              title={t(`imports.kinds.${kind}.title`)}
              subtitle={t(`imports.kinds.${kind}.summary`)}
              subtitleLineCount={2}
              hasChevron
              onPress={() => navigation.navigate('ImportFile', { kind })}
            />
          ))}
        </RowGroup>
        <SectionTitle title={t('exports.action')} />
        <RowGroup>
          {EXPORTS.filter(isAvailable).map(({ kind, icon }) => (
            <ListRow
              key={kind}
              icon={icon}
              title={t(`exports.kinds.${kind}`)}
              trailing={<Icon name="share-outline" size={20} />}
              onPress={() => startExport(kind)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      {progressDialog}
    </Screen>
  );
}
