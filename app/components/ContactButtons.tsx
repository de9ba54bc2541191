import { openURL } from 'expo-linking';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/src/components/Button';
import type { IconName } from '@/src/components/Icon';
import { Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useTranslation } from '@/src/i18n';

interface ContactButtonsProps {
  phone: string | null;
  email: string | null;
}

function LinkButton({
  icon,
  label,
  url,
}: {
  icon: IconName;
  label: string;
  url: string;
}): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  return (
    <Button
      isFlexible
      variant="surface"
      icon={icon}
      label={label}
      onPress={() => openURL(url).catch(() => showToast(t('common.noAppForLink'), 'danger'))}
    />
  );
}

/** Call, Text and Email, for the details that are known. */
export function ContactButtons({ phone, email }: ContactButtonsProps): ReactNode {
  const { t } = useTranslation();
  const digits = phone?.replace(/[^\d+]/g, '');
  if (!digits && !email) return null;

  return (
    <Row canWrap>
      {digits ? <LinkButton icon="call" label={t('common.call')} url={`tel:${digits}`} /> : null}
      {digits ? <LinkButton icon="chatbox" label={t('common.text')} url={`sms:${digits}`} /> : null}
      {email ? (
        <LinkButton
          icon="mail"
          label={t('common.email')}
          url={`mailto:${encodeURIComponent(email).replace('%40', '@')}`}
        />
      ) : null}
    </Row>
  );
}
