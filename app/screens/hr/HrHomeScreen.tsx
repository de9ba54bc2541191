import type { ReactElement } from 'react';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { RowGroup } from '@/src/components/Card';
import { IconTile } from '@/src/components/IconTile';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { refreshTags } from '@/src/features/connection/invalidation';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';
import { DepartmentChartCard } from './components/DepartmentChartCard';
import { HeadcountCard } from './components/HeadcountCard';
import { useHrFigures } from './useHrFigures';

export function HrHomeScreen({ navigation }: RootStackScreenProps<'HrHome'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { peopleText, openingsText } = useHrFigures();

  return (
    <Screen title={t('hr.title')}>
      <ScrollContent onRefresh={() => dispatch(refreshTags(['members', 'recruitment']))}>
        <HeadcountCard />
        <RowGroup>
          <ListRow
            leading={<IconTile icon="people" color="navy" />}
            title={t('hr.roster.title')}
            subtitle={peopleText}
            hasChevron
            onPress={() => navigation.navigate('Roster')}
          />
          <ListRow
            leading={<IconTile icon="briefcase" color="teal" />}
            title={t('recruitment.title')}
            subtitle={openingsText}
            hasChevron
            onPress={() => navigation.navigate('JobOpenings')}
          />
          <ListRow
            leading={<IconTile icon="location" color="green" />}
            title={t('attendance.title')}
            subtitle={t('attendance.caption')}
            hasChevron
            onPress={() => navigation.navigate('AttendanceReport')}
          />
          <ListRow
            leading={<IconTile icon="school" color="indigo" />}
            title={t('records.training.title')}
            subtitle={t('records.training.caption')}
            hasChevron
            onPress={() => navigation.navigate('TrainingRecords', {})}
          />
          <ListRow
            leading={<IconTile icon="trending-up" color="amber" />}
            title={t('records.performance.title')}
            subtitle={t('records.performance.caption')}
            hasChevron
            onPress={() => navigation.navigate('PerformanceRecords', {})}
          />
        </RowGroup>
        <DepartmentChartCard />
      </ScrollContent>
    </Screen>
  );
}
