import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, RADII } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One transparent input lies over the six boxes, so that autofill and paste work as usual. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, hasError && styles.invalid, index === code.length && styles.active]}
          >
            <Typography variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {code[index]}
            </Typography>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={(text) =>
          onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.fill,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.link },
  invalid: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
