import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { string, type StringSchema } from 'yup';
import type { FieldProps } from '@/src/components/form/FieldFrame';
import { TextField } from '@/src/components/form/TextField';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, SPACING, TEXT_STYLES } from '@/src/constants/theme';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useTranslation } from '@/src/i18n';
import {
  formatAmountInput,
  getFractionDigitCount,
  MAX_AMOUNT_CENTS,
  parseAmount,
} from '@/src/utils/money';

const EXAMPLE_CENTS = 1250;

interface AmountRules {
  /** Accepts an amount of at least `minCents` (default 1), or no text unless `.required()` follows. */
  createAmountSchema: (minCents?: number) => StringSchema;
  /** Converts validated text to minor units. Empty text is 0. */
  parseCents: (text: string) => number;
  formatCents: (amountCents: number) => string;
}

/** Validates and converts an `AmountField`'s text, for the org's currency and the phone's locale. */
export function useAmountRules(): AmountRules {
  const { t, decimalSeparator, formatMoney } = useTranslation();
  const { currencyCode } = useCurrentOrg();

  function formatCents(amountCents: number): string {
    return formatAmountInput(amountCents, currencyCode, decimalSeparator);
  }

  function createAmountSchema(minCents = 1): StringSchema {
    return string()
      .trim()
      .test((text, { createError }) => {
        if (!text) return true;
        const amountCents = parseAmount(text, currencyCode, decimalSeparator);
        if (amountCents === null) {
          return createError({
            message: t('amount.invalid', { example: formatCents(EXAMPLE_CENTS) }),
          });
        }
        if (amountCents < minCents) {
          return createError({
            message: t('amount.tooSmall', { min: formatMoney(minCents, currencyCode) }),
          });
        }
        if (amountCents > MAX_AMOUNT_CENTS) {
          return createError({
            message: t('amount.tooLarge', { max: formatMoney(MAX_AMOUNT_CENTS, currencyCode) }),
          });
        }
        return true;
      });
  }

  return {
    createAmountSchema,
    formatCents,
    parseCents: (text) => parseAmount(text, currencyCode, decimalSeparator) ?? 0,
  };
}

interface AmountFieldProps extends FieldProps {
  autoFocus?: boolean;
  /** For the amount that a form is about. */
  isLarge?: boolean;
}

/** A money input in the org's currency. Its form value is the typed text. */
export function AmountField({ isLarge, ...props }: AmountFieldProps): ReactElement {
  const { currencyCode } = useCurrentOrg();
  const { formatCents } = useAmountRules();
  return (
    <TextField
      {...props}
      inputMode={getFractionDigitCount(currencyCode) > 0 ? 'decimal' : 'numeric'}
      placeholder={formatCents(0)}
      maxFontSizeMultiplier={isLarge ? MAX_BAR_FONT_SCALE : undefined}
      style={[styles.input, isLarge && styles.largeInput]}
      trailing={
        <Typography
          variant="secondary"
          weight="medium"
          color="secondaryText"
          style={styles.currency}
        >
          {currencyCode}
        </Typography>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { fontVariant: ['tabular-nums'] },
  largeInput: {
    fontSize: TEXT_STYLES.display.fontSize,
    fontFamily: TEXT_STYLES.display.fontFamily,
  },
  currency: { paddingEnd: SPACING.lg },
});
