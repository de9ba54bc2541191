import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/src/components/IconButton';
import { Row } from '@/src/components/Layout';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { RADII, SPACING } from '@/src/constants/theme';
import { PIN_LENGTH } from '@/src/features/appLock/pin';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';
import { useAppSelector } from '@/src/store/hooks';
import { formatCountdown } from '@/src/utils/timers';

const DIGIT_ROWS = ['123', '456', '789'];
const SHORT_SCREEN_HEIGHT = 740;

interface PinPadProps {
  prompt: string;
  /** Resolves to an error message, or to null when the PIN is accepted. */
  onSubmit: (pin: string) => Promise<string | null>;
  extraKey?: ReactNode;
}

export function PinPad({ prompt, onSubmit, extraKey }: PinPadProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string | null>(null);
  const retryAtMs = useAppSelector((state) => state.appLock.retryAtMs);
  const delaySeconds = Math.ceil((retryAtMs - useCurrentTime(500)) / 1000);
  const keySize = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 56 : 72;
  const cellStyle = [styles.cell, { width: keySize, height: keySize }];

  function appendDigit(digit: string): void {
    const nextPin = pin + digit;
    setPin(nextPin);
    setError(null);
    if (nextPin.length === PIN_LENGTH) {
      runAction(() =>
        onSubmit(nextPin)
          .then(setError)
          .finally(() => setPin('')),
      );
    }
  }

  function renderKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        disabled={delaySeconds > 0 || pin.length === PIN_LENGTH}
        onPress={() => appendDigit(digit)}
        style={[cellStyle, styles.key]}
      >
        <Typography
          variant="display"
          weight="regular"
          color={delaySeconds > 0 ? 'secondaryText' : 'text'}
          allowFontScaling={false}
        >
          {digit}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View style={styles.pad}>
      <Typography role="heading" variant="title" isCentered>
        {prompt}
      </Typography>
      <Row accessible gap="lg" aria-label={t('appLock.digitCount', { count: pin.length })}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </Row>
      <Typography role="alert" variant="secondary" color="danger" isCentered style={styles.error}>
        {delaySeconds > 0 ? t('appLock.retryIn', { time: formatCountdown(delaySeconds) }) : error}
      </Typography>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap="xl">
          {Array.from(digits, renderKey)}
        </Row>
      ))}
      <Row gap="xl">
        <View style={cellStyle}>{extraKey}</View>
        {renderKey('0')}
        <View style={cellStyle}>
          <IconButton
            icon="backspace-outline"
            size={28}
            label={t('common.delete')}
            onPress={() => setPin(pin.slice(0, -1))}
          />
        </View>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pad: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 14 },
  dot: {
    width: 14,
    height: 14,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.inactiveControl,
  },
  filledDot: { backgroundColor: colors.link },
  error: { minHeight: 20 },
  cell: { alignItems: 'center', justifyContent: 'center' },
  key: { borderRadius: RADII.pill, backgroundColor: colors.surface },
}));
