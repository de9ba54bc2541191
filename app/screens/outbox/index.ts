import type { AppFeature } from '@/app/appFeature';
import { UnsentChangesScreen } from './UnsentChangesScreen';

export type OutboxParamList = { UnsentChanges: undefined };

export const outboxFeature: AppFeature = {
  screens: { UnsentChanges: { component: UnsentChangesScreen } },
};
