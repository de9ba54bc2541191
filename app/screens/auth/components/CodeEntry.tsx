import { useState, type ReactElement } from 'react';
import { Button } from '@/src/components/Button';
import { Introduction } from '@/src/components/Introduction';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { Notice } from '@/src/components/states/Notice';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { useTranslation } from '@/src/i18n';
import { toApiError } from '@/src/services/api/apiError';
import { useSendSignInCodeMutation } from '@/src/services/api/generated';
import { formatPhoneNumber } from '@/src/utils/phoneNumbers';
import { formatCountdown } from '@/src/utils/timers';
import { CODE_LENGTH, CodeInput } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

interface CodeEntryProps {
  /** The email address or phone number that a code has just been sent to. */
  identifier: string;
  /** For an irreversible action: the code is then submitted only by a button with this label. */
  destructiveLabel?: string;
  onSubmit: (code: string) => Promise<unknown>;
}

function getTimeAfter(seconds: number): number {
  return Date.now() + seconds * 1000;
}

/** Takes a one-time code and submits it with the last digit. */
export function CodeEntry({
  identifier,
  destructiveLabel,
  onSubmit,
}: CodeEntryProps): ReactElement {
  const { t, language, describeError } = useTranslation();
  const [sendSignInCode] = useSendSignInCodeMutation();
  const { showToast } = useFeedback();
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>();
  const [isBusy, setIsBusy] = useState(false);
  const [resendAtMs, setResendAtMs] = useState(() => getTimeAfter(RESEND_DELAY_SECONDS));
  const remainingSeconds = Math.round((resendAtMs - useCurrentTime(1000)) / 1000);

  async function runRequest(sendRequest: () => Promise<unknown>): Promise<void> {
    setError(undefined);
    setIsBusy(true);
    await sendRequest().catch((requestError: unknown) => {
      const { status, retryAfterSeconds } = toApiError(requestError);
      setError(requestError);
      // A code that never reached the server is kept for another try.
      if (status >= 400 && status < 500) setCode('');
      if (retryAfterSeconds) setResendAtMs(getTimeAfter(retryAfterSeconds));
    });
    setIsBusy(false);
  }

  function changeCode(nextCode: string): void {
    if (isBusy || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && !destructiveLabel) {
      void runRequest(() => onSubmit(nextCode));
    }
  }

  async function resendCode(): Promise<void> {
    await sendSignInCode({ body: { identifier, language } }).unwrap();
    setResendAtMs(getTimeAfter(RESEND_DELAY_SECONDS));
    showToast(t('auth.code.resent'));
  }

  return (
    <ScrollContent gap="lg">
      <Introduction
        icon={identifier.includes('@') ? 'mail-unread' : 'chatbox-ellipses'}
        title={t('auth.code.heading')}
        hint={t('auth.code.sentTo', { identifier: formatPhoneNumber(identifier) })}
      />
      <CodeInput code={code} hasError={error !== undefined && code === ''} onChange={changeCode} />
      {error !== undefined && <Notice tone="danger" text={describeError(error)} />}
      <Button
        variant={destructiveLabel ? 'danger' : 'primary'}
        label={destructiveLabel ?? t(error && code ? 'common.tryAgain' : 'common.continue')}
        isLoading={isBusy}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => runRequest(() => onSubmit(code))}
      />
      <Button
        variant="link"
        label={
          remainingSeconds > 0
            ? t('auth.code.resendIn', { time: formatCountdown(remainingSeconds) })
            : t('auth.code.resend')
        }
        isDisabled={remainingSeconds > 0 || isBusy}
        onPress={() => runRequest(resendCode)}
      />
    </ScrollContent>
  );
}
