import type { AppFeature } from '@/app/appFeature';
import { restrictToAdmins } from '@/app/components/restrictToAdmins';
import { hasHrFeatures } from '@/src/features/orgs/currentOrg';
import type { PendingRecord } from '@/src/features/outbox/pendingChanges';
import type { PerformanceRecord, TrainingRecord, UserSummary } from '@/src/services/api/generated';
import { PerformanceRow, TrainingRow } from './components/MeRows';
import { OwnPerformanceScreen } from './OwnPerformanceScreen';
import { OwnTrainingScreen } from './OwnTrainingScreen';
import { PerformanceFormScreen } from './PerformanceFormScreen';
import { PerformanceRecordsScreen } from './PerformanceRecordsScreen';
import { TrainingFormScreen } from './TrainingFormScreen';
import { TrainingRecordsScreen } from './TrainingRecordsScreen';

export type EmployeeRecordsParamList = {
  OwnTraining: undefined;
  OwnPerformance: undefined;
  TrainingRecords: { person?: UserSummary };
  TrainingForm: { person?: UserSummary; record?: PendingRecord<TrainingRecord> };
  PerformanceRecords: { person?: UserSummary };
  PerformanceForm: { person?: UserSummary; record?: PerformanceRecord };
};

export const employeeRecordsFeature: AppFeature = {
  screens: {
    OwnTraining: { component: OwnTrainingScreen, path: 'training' },
    OwnPerformance: { component: OwnPerformanceScreen, path: 'performance' },
    TrainingRecords: {
      component: restrictToAdmins(TrainingRecordsScreen, 'records.training.title'),
    },
    TrainingForm: { component: restrictToAdmins(TrainingFormScreen, 'records.training.title') },
    PerformanceRecords: {
      component: restrictToAdmins(PerformanceRecordsScreen, 'records.performance.title'),
    },
    PerformanceForm: {
      component: restrictToAdmins(PerformanceFormScreen, 'records.performance.title'),
    },
  },
  meRows: [
    { order: 10, isVisible: hasHrFeatures, Component: TrainingRow },
    { order: 20, isVisible: hasHrFeatures, Component: PerformanceRow },
  ],
};
