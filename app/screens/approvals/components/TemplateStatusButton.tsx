import type { ReactElement } from 'react';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Button } from '@/src/components/Button';
import { deleteTemplate, setTemplateArchived } from '@/src/features/approvals/templates';
import { useTranslation } from '@/src/i18n';
import type { ApprovalTemplate } from '@/src/services/api/generated';
import { useAppDispatch } from '@/src/store/hooks';

const ACTION_ICONS = { restore: 'arrow-undo', archive: 'archive', delete: 'trash' } as const;

function getAvailableAction({
  isArchived,
  isUsed,
  kind,
}: ApprovalTemplate): keyof typeof ACTION_ICONS {
  if (isArchived) return 'restore';
  return isUsed || kind ? 'archive' : 'delete';
}

export function TemplateStatusButton({ template }: { template: ApprovalTemplate }): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { confirmAction } = useWriteActions();
  const action = getAvailableAction(template);
  const label = t(`approvals.templates.${action}.action`);
  const isDestructive = action !== 'restore';

  async function applyAction(): Promise<void> {
    await dispatch(
      action === 'delete'
        ? deleteTemplate(template)
        : setTemplateArchived(template, action === 'archive'),
    );
    navigation.goBack();
  }

  function handlePress(): void {
    confirmAction(
      {
        icon: ACTION_ICONS[action],
        title: t(`approvals.templates.${action}.title`),
        message: t(`approvals.templates.${action}.message`),
        confirmLabel: label,
        isDestructive,
        successText: t(`approvals.templates.${action}.done`),
      },
      applyAction,
    );
  }

  return (
    <Button
      variant={isDestructive ? 'dangerTinted' : 'tinted'}
      icon={ACTION_ICONS[action]}
      label={label}
      onPress={handlePress}
    />
  );
}
