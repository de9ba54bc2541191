import { openSettings, sendIntent } from 'expo-linking';
import type { ReactElement } from 'react';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Notice } from '@/src/components/states/Notice';
import type { PositionProblem } from '@/src/features/attendance/usePosition';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';

export function PositionNotice({ problem }: { problem: PositionProblem }): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { platform } = useServices().device;

  function openLocationSettings(): Promise<void> {
    // On Android the location switch is not in the app's own settings.
    const isServiceProblem = problem === 'disabled' || problem === 'stale';
    return platform === 'android' && isServiceProblem
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings();
  }

  return (
    <Notice
      tone="warning"
      icon="location-outline"
      text={t(`attendance.positionProblems.${problem}`)}
      action={{ label: t('common.openSettings'), onPress: () => runAction(openLocationSettings) }}
    />
  );
}
