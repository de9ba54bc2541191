import { PortalHost, PortalProvider } from '@gorhom/portal';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { useServices } from '@/src/hooks/useServices';
import { useTranslation } from '@/src/i18n';
import { isApiError } from '@/src/services/api/apiError';
import { ActionSheet, type ActionSheetOptions } from './ActionSheet';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { ToastMessage, type ToastOptions } from './ToastMessage';

const TOAST_DURATION_MS = { success: 2200, danger: 5000 };

export interface Feedback {
  showToast: (text: string, tone?: ToastOptions['tone']) => void;
  showActions: (options: ActionSheetOptions) => void;
  requestConfirmation: (options: ConfirmOptions) => Promise<boolean>;
  /** Runs the handler of a tap and shows its failure, or `successText`, as a toast. */
  runAction: (action: () => unknown, successText?: string) => void;
}

const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}

type Confirmation = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

/** Hosts every sheet, dialog and toast above `children`. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const { describeError } = useTranslation();
  const { crashReporter } = useServices().device;
  const [toast, setToast] = useState<ToastOptions | null>(null);
  // The options outlast `visibleOverlay`, so that an overlay keeps its content while it closes.
  const [sheet, setSheet] = useState<ActionSheetOptions | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [visibleOverlay, setVisibleOverlay] = useState<'sheet' | 'confirmation' | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    void notificationAsync(
      toast.tone === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo<Feedback>(
    () => ({
      showToast: (text, tone = 'success') => setToast({ text, tone }),
      showActions(options) {
        setSheet(options);
        setVisibleOverlay('sheet');
      },
      requestConfirmation: (options) =>
        new Promise((resolve) => {
          setConfirmation({ ...options, resolve });
          setVisibleOverlay('confirmation');
        }),
      async runAction(action, successText) {
        try {
          await action();
          if (successText) setToast({ text: successText, tone: 'success' });
        } catch (error) {
          if (!isApiError(error)) crashReporter.reportError(error);
          setToast({ text: describeError(error), tone: 'danger' });
        }
      },
    }),
    [describeError, crashReporter],
  );

  function answerConfirmation(isConfirmed: boolean): void {
    setVisibleOverlay(null);
    confirmation?.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <PortalProvider shouldAddRootHost={false}>
        {children}
        {sheet && (
          <ActionSheet
            {...sheet}
            isVisible={visibleOverlay === 'sheet'}
            onClose={() => setVisibleOverlay(null)}
            onSelect={(action) => {
              setVisibleOverlay(null);
              feedback.runAction(action.onPress);
            }}
          />
        )}
        {confirmation && (
          <ConfirmDialog
            {...confirmation}
            isVisible={visibleOverlay === 'confirmation'}
            onClose={() => answerConfirmation(false)}
            onConfirm={() => answerConfirmation(true)}
          />
        )}
        <PortalHost name="root" />
        {toast && <ToastMessage {...toast} />}
      </PortalProvider>
    </FeedbackContext>
  );
}
