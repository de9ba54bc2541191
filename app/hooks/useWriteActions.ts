import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import type { IconButtonProps } from '@/src/components/IconButton';
import type { ConfirmOptions } from '@/src/components/overlays/ConfirmDialog';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import type { WriteOutcome } from '@/src/features/outbox/submitWrite';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch } from '@/src/store/hooks';
import type { AppThunk } from '@/src/store/types';

type QueuedWrite = AppThunk<Promise<WriteOutcome>>;

interface WriteActions {
  /** For a form's `onSubmit`: a refusal rejects and the screen stays open. */
  saveAndClose: (write: QueuedWrite) => Promise<void>;
  /** Runs `action` once the user confirms, and shows its failure, or `successText`, as a toast. */
  confirmAction: (
    options: ConfirmOptions & { successText?: string },
    action: () => Promise<unknown>,
  ) => void;
  /** Dispatches `deletion` once the user confirms. `onConfirm` runs before the record disappears. */
  confirmDeletion: (options: {
    title: string;
    message: string;
    deletion: AppThunk<Promise<unknown>>;
    onConfirm?: () => void;
  }) => void;
  /** A title bar button that confirms, deletes and closes `screenCount` screens. */
  createDeleteButton: (options: {
    name: string;
    message: string;
    write: QueuedWrite;
    form: { setSubmitting: (isSubmitting: boolean) => void };
    screenCount?: number;
  }) => IconButtonProps;
}

export function useWriteActions(): WriteActions {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { showToast, requestConfirmation, runAction } = useFeedback();

  const confirmAction: WriteActions['confirmAction'] = ({ successText, ...options }, action) =>
    runAction(async () => {
      if (!(await requestConfirmation(options))) return;
      await action();
      if (successText) showToast(successText);
    });

  const confirmDeletion: WriteActions['confirmDeletion'] = ({ deletion, onConfirm, ...texts }) =>
    confirmAction(
      {
        ...texts,
        icon: 'trash',
        confirmLabel: t('common.delete'),
        isDestructive: true,
        successText: t('common.deleted'),
      },
      () => {
        onConfirm?.();
        return dispatch(deletion);
      },
    );

  return {
    confirmAction,
    confirmDeletion,
    async saveAndClose(write) {
      showToast(t(`common.saved.${await dispatch(write)}`));
      navigation.goBack();
    },
    createDeleteButton: ({ name, message, write, form, screenCount = 1 }) => ({
      icon: 'trash-outline',
      label: t('common.delete'),
      onPress: () =>
        confirmDeletion({
          title: t('common.deleteTitle', { name }),
          message,
          deletion: async () => {
            // A submitting form does not ask about its unsaved input when it closes.
            form.setSubmitting(true);
            try {
              await dispatch(write);
              navigation.pop(screenCount);
            } finally {
              form.setSubmitting(false);
            }
          },
        }),
    }),
  };
}
