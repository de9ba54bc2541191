import type { ReactElement } from 'react';
import { AccessDenied } from '@/app/components/AccessDenied';
import { Screen, type ScreenProps } from '@/src/components/screen/Screen';
import { isAdmin, useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import type { ImportKind } from '@/src/services/api/generated';

export const IMPORT_STEPS = ['file', 'columns', 'preview'] as const;

interface ImportStepScreenProps extends Pick<ScreenProps, 'footer' | 'children'> {
  kind: ImportKind;
  step: (typeof IMPORT_STEPS)[number];
}

export function ImportStepScreen({
  kind,
  step,
  footer,
  children,
}: ImportStepScreenProps): ReactElement {
  const { t } = useTranslation();
  const isAllowed = isAdmin(useCurrentOrg()) || kind === 'customers';

  return (
    <Screen
      title={t(`imports.kinds.${kind}.title`)}
      subtitle={t(`imports.steps.${step}`)}
      footer={isAllowed && footer}
    >
      {isAllowed ? children : <AccessDenied />}
    </Screen>
  );
}
